import { NativeModules, View } from 'react-native';
import { phone } from './phone';

/** Expo Go is a phone with neither module. */
export function installCallModules(isInstalled) {
  NativeModules.WebRTCModule = isInstalled ? {} : null;
  NativeModules.InCallManager = isInstalled ? {} : null;
}

class MediaStream {
  constructor(tracks) {
    this.tracks = tracks;
  }
  getAudioTracks = () => this.tracks.filter(({ kind }) => kind === 'audio');
  getVideoTracks = () => this.tracks.filter(({ kind }) => kind === 'video');
  toURL = () => 'stream';
  release() {
    for (const track of this.tracks) phone.capturing.delete(track);
  }
}

async function getUserMedia({ video }) {
  if (!(video ? phone.cameraAllowed : phone.microphoneAllowed)) throw { name: 'SecurityError' };
  const track = { kind: video ? 'video' : 'audio', enabled: true, facingMode: video?.facingMode };
  phone.capturing.add(track);
  return new MediaStream([track]);
}

/** Carries nothing. It counts as connected once it has both descriptions. */
class RTCPeerConnection {
  connectionState = 'new';
  listeners = {};
  descriptions = {};
  video = { direction: 'sendrecv', receiver: { track: { kind: 'video' } }, sender: { replaceTrack: async () => {} } };

  addEventListener(type, listener) {
    this.listeners[type] = listener;
  }
  addTrack() {}
  addTransceiver() {}
  close() {}
  getTransceivers = () => [this.video];
  addIceCandidate = async () => {};
  createOffer = async () => ({ type: 'offer', sdp: 'v=0\r\n' });
  createAnswer = async () => ({ type: 'answer', sdp: 'v=0\r\n' });
  setLocalDescription = async (description) => this.describe(description);
  setRemoteDescription = async (description) => {
    for (const kind of ['audio', 'video']) this.listeners.track({ track: { kind } });
    this.describe(description);
  };

  describe({ type, sdp }) {
    this.descriptions[type] = sdp;
    if (!this.descriptions.offer || !this.descriptions.answer) return;
    this.connectionState = 'connected';
    this.listeners.connectionstatechange();
  }
}

export const webrtc = { MediaStream, RTCPeerConnection, RTCView: View, mediaDevices: { getUserMedia } };

export const inCallManager = {
  start: () => Object.assign(phone, { isOnLoudspeaker: true }),
  stop: () => Object.assign(phone, { isOnLoudspeaker: false }),
  startRingtone: () => Object.assign(phone, { isRinging: true }),
  stopRingtone: () => Object.assign(phone, { isRinging: false }),
};
