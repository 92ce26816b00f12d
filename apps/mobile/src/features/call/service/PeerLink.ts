import type { CallSignal, IceServer } from '@errand/contract';
import { SECOND_MS } from '@errand/domain';
import type { WebRtc } from '@/device';

/** A path often comes back by itself, so the first restart waits a little. */
const FIRST_RESTART_MS = 2 * SECOND_MS;
const RESTART_EVERY_MS = 8 * SECOND_MS;

interface PeerLinkOptions {
  webRtc: WebRtc;
  iceServers: IceServer[];
  /** One side makes every offer, so that two never cross. */
  makesOffers: boolean;
  microphone: MediaStream;
  camera: MediaStreamTrack | null;
  send(signal: CallSignal): void;
  onTrack(track: MediaStreamTrack): void;
  onPath(isUp: boolean): void;
  onError(error: unknown): void;
}

/** One WebRTC connection and its negotiation, the same on phones and in browsers. */
export class PeerLink {
  private readonly peer: RTCPeerConnection;
  private camera: MediaStreamTrack | null;
  private steps = Promise.resolve();
  private awaitsAnswer = false;
  private isClosed = false;
  private restartTimer?: ReturnType<typeof setTimeout>;

  constructor(private readonly options: PeerLinkOptions) {
    const { webRtc, iceServers, microphone, camera, makesOffers } = options;
    const peer = webRtc.createPeer({ iceServers, bundlePolicy: 'max-bundle' });
    this.peer = peer;
    this.camera = camera;
    peer.addEventListener('icecandidate', ({ candidate: found }) => {
      if (!found?.candidate) return;
      const { candidate, sdpMid, sdpMLineIndex } = found;
      // As a step, so that it never overtakes the description that it belongs to.
      this.step(() => options.send({ type: 'candidate', candidate, sdpMid, sdpMLineIndex }));
    });
    peer.addEventListener('track', ({ track }) => this.step(() => options.onTrack(track)));
    peer.addEventListener('connectionstatechange', () => this.watchPath());

    this.step(async () => {
      // Both tracks are sent as one stream, which keeps lips and sound together.
      for (const track of microphone.getAudioTracks()) peer.addTrack(track, microphone);
      if (camera) peer.addTrack(camera, microphone);
      // Video is negotiated even with no camera, to see the other side and to let the camera come on later.
      else if (makesOffers) peer.addTransceiver('video', { direction: 'sendrecv', streams: [microphone] });
      if (makesOffers) await this.offer();
    });
  }

  receive(signal: Exclude<CallSignal, { type: 'media' }>): void {
    this.step(async () => {
      if (signal.type === 'restart') await this.offer({ iceRestart: true });
      // One unusable candidate, such as one from before a restart, spoils nothing.
      else if (signal.type === 'candidate') await this.peer.addIceCandidate(signal).catch(() => {});
      else {
        await this.peer.setRemoteDescription(signal);
        this.awaitsAnswer = false;
        if (signal.type === 'offer') await this.answer();
      }
    });
  }

  setCamera(camera: MediaStreamTrack | null): Promise<void> {
    this.camera = camera;
    return this.step(() => this.videoTransceiver()?.sender.replaceTrack(camera));
  }

  close(): void {
    this.isClosed = true;
    clearTimeout(this.restartTimer);
    this.peer.close();
  }

  private step(run: () => unknown): Promise<void> {
    this.steps = this.steps.then(async () => {
      try {
        if (!this.isClosed) await run();
      } catch (error) {
        if (!this.isClosed) this.options.onError(error);
      }
    });
    return this.steps;
  }

  private videoTransceiver(): RTCRtpTransceiver | undefined {
    return this.peer.getTransceivers().find(({ receiver }) => receiver.track?.kind === 'video');
  }

  /** Signals are never lost, so an offer that is still unanswered will do. */
  private async offer(options?: RTCOfferOptions): Promise<void> {
    if (this.awaitsAnswer) return;
    this.awaitsAnswer = true;
    await this.describe('offer', await this.peer.createOffer(options));
  }

  private async answer(): Promise<void> {
    const video = this.videoTransceiver();
    if (video && video.direction !== 'sendrecv') {
      video.direction = 'sendrecv';
      await video.sender.replaceTrack(this.camera);
    }
    await this.describe('answer', await this.peer.createAnswer());
  }

  private async describe(type: 'offer' | 'answer', { sdp = '' }: RTCSessionDescriptionInit): Promise<void> {
    await this.peer.setLocalDescription({ type, sdp });
    this.options.send({ type, sdp });
  }

  private watchPath(): void {
    if (this.isClosed) return;
    const { connectionState } = this.peer;
    if (connectionState === 'connected') {
      clearTimeout(this.restartTimer);
      this.restartTimer = undefined;
      this.options.onPath(true);
    } else if (connectionState === 'disconnected' || connectionState === 'failed') {
      if (this.restartTimer === undefined) this.restartAfter(FIRST_RESTART_MS);
      this.options.onPath(false);
    }
  }

  private restartAfter(delayMs: number): void {
    this.restartTimer = setTimeout(() => {
      if (this.options.makesOffers) this.step(() => this.offer({ iceRestart: true }));
      else this.options.send({ type: 'restart' });
      this.restartAfter(RESTART_EVERY_MS);
    }, delayMs);
  }
}
