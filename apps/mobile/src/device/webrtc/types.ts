/** What a call needs of WebRTC, in the standard's terms on every platform. */
export interface WebRtc {
  createPeer(configuration: RTCConfiguration): RTCPeerConnection;
  createStream(tracks: MediaStreamTrack[]): MediaStream;
  /** Asks for permission the first time. */
  capture(constraints: MediaStreamConstraints): Promise<MediaStream>;
  /** Gives a captured stream's camera or microphone back to the system. */
  release(stream: MediaStream): void;
}

export interface VideoViewProps {
  stream: MediaStream;
  label: string;
  /** The own picture, which is cropped to its tile and lies over the other. */
  isPreview?: boolean;
  isMirrored?: boolean;
}

export type AudioOutputProps = { stream: MediaStream };
