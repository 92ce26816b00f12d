import { type ReactNode, type RefObject, useEffect, useRef } from 'react';
import type { AudioOutputProps, VideoViewProps, WebRtc } from './types';

const RING = { everyMs: 2000, lengthMs: 800, pitchHz: 440, volume: 0.15 };

/** Null where calls cannot be made: a page served over plain http is given no camera or microphone. */
export function loadWebRtc(): WebRtc | null {
  if (!navigator.mediaDevices || !window.RTCPeerConnection) return null;
  return {
    createPeer: (configuration) => new RTCPeerConnection(configuration),
    createStream: (tracks) => new MediaStream(tracks),
    capture: (constraints) => navigator.mediaDevices.getUserMedia(constraints),
    release(stream) {
      for (const track of stream.getTracks()) track.stop();
    },
  };
}

function usePlayer<Player extends HTMLMediaElement>(stream: MediaStream): RefObject<Player | null> {
  const player = useRef<Player>(null);
  useEffect(() => {
    if (player.current) player.current.srcObject = stream;
  }, [stream]);
  return player;
}

export function VideoView({ stream, label, isPreview, isMirrored }: VideoViewProps): ReactNode {
  return (
    <video
      ref={usePlayer<HTMLVideoElement>(stream)}
      aria-label={label}
      autoPlay
      playsInline
      muted
      style={{
        position: 'absolute',
        width: '100%',
        height: '100%',
        objectFit: isPreview ? 'cover' : 'contain',
        transform: isMirrored ? 'scaleX(-1)' : undefined,
      }}
    />
  );
}

/** Apart from the picture, since a video element plays no sound until its first frame has come. */
export function AudioOutput({ stream }: AudioOutputProps): ReactNode {
  // biome-ignore lint/a11y/useMediaCaption: a live call has no captions; chat is its written form.
  return <audio ref={usePlayer<HTMLAudioElement>(stream)} autoPlay />;
}

/** The browser chooses the speaker. */
export function routeCallAudio(): () => void {
  return () => undefined;
}

/** Rings and vibrates until the result is called. A page may do neither before it has been touched. */
export function ring(): () => void {
  if (!navigator.userActivation?.hasBeenActive) return () => undefined;
  const audio = new AudioContext();
  const volume = new GainNode(audio, { gain: RING.volume });
  volume.connect(audio.destination);
  function ringOnce(): void {
    const tone = new OscillatorNode(audio, { frequency: RING.pitchHz });
    tone.connect(volume);
    tone.start();
    tone.stop(audio.currentTime + RING.lengthMs / 1000);
    navigator.vibrate?.(RING.lengthMs);
  }
  ringOnce();
  const timer = setInterval(ringOnce, RING.everyMs);
  return () => {
    clearInterval(timer);
    navigator.vibrate?.(0);
    void audio.close();
  };
}
