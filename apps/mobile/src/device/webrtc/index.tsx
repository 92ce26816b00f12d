import type { ReactNode } from 'react';
import { NativeModules, StyleSheet, Vibration, View } from 'react-native';
import InCallManager from 'react-native-incall-manager';
import type * as Native from 'react-native-webrtc';
import type { AudioOutputProps, VideoViewProps, WebRtc } from './types';

const RING_PATTERN_MS = [0, 800, 1200];

/** Expo Go lacks the native half, and importing the package there throws. */
function nativeWebRtc(): typeof Native | null {
  return NativeModules.WebRTCModule ? require('react-native-webrtc') : null;
}

function asNative(stream: MediaStream): Native.MediaStream {
  return stream as unknown as Native.MediaStream;
}

/** Null where calls cannot be made. The package follows the standard under types of its own, hence the casts. */
export function loadWebRtc(): WebRtc | null {
  const native = nativeWebRtc();
  if (!native) return null;
  const Peer = native.RTCPeerConnection as unknown as typeof RTCPeerConnection;
  const Stream = native.MediaStream as unknown as typeof MediaStream;
  const devices = native.mediaDevices as unknown as MediaDevices;
  return {
    createPeer: (configuration) => new Peer(configuration),
    createStream: (tracks) => new Stream(tracks),
    capture: (constraints) => devices.getUserMedia(constraints),
    release: (stream) => asNative(stream).release(),
  };
}

export function VideoView({ stream, label, isPreview, isMirrored }: VideoViewProps): ReactNode {
  const RTCView = nativeWebRtc()?.RTCView;
  if (!RTCView) return null;
  return (
    <View accessible role="img" aria-label={label} style={StyleSheet.absoluteFill}>
      <RTCView
        streamURL={asNative(stream).toURL()}
        mirror={isMirrored}
        objectFit={isPreview ? 'cover' : 'contain'}
        zOrder={isPreview ? 1 : 0}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

/** A phone plays received sound by itself. */
export function AudioOutput(_props: AudioOutputProps): ReactNode {
  return null;
}

/** Uses the loudspeaker, or a headset, instead of the earpiece, until the result is called. */
export function routeCallAudio(): () => void {
  InCallManager.start({ media: 'video' });
  return () => InCallManager.stop();
}

/** Rings and vibrates until the result is called. Expo Go can only vibrate. */
export function ring(): () => void {
  const ringer = NativeModules.InCallManager ? InCallManager : null;
  ringer?.startRingtone('_DEFAULT_', 0, 'default', -1);
  Vibration.vibrate(RING_PATTERN_MS, true);
  return () => {
    ringer?.stopRingtone();
    Vibration.cancel();
  };
}
