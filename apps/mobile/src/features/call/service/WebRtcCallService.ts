import type { CallSignal, CallView, IceServer } from '@errand/contract';
import { client } from '@/data/client';
import { loadWebRtc, routeCallAudio } from '@/device';
import type { CallState, Obstacle } from './CallService';
import { PeerLink } from './PeerLink';
import { SignalledCallService } from './SignalledCallService';
import { SignalOutbox } from './SignalOutbox';

/** Enough to read a label. WebRTC sends less over a weak signal. */
const PICTURE = { width: 1280, height: 720, frameRate: 24 };

/** Browsers use the first name, and react-native-webrtc the second. */
function isPermissionRefusal(error: unknown): boolean {
  return ['NotAllowedError', 'SecurityError'].includes((error as Error).name);
}

/** Sound and picture go straight between the two devices. Only signals pass through our backend. */
export class WebRtcCallService extends SignalledCallService {
  protected readonly withTestStream = false;
  private readonly webRtc = loadWebRtc();
  private microphone: MediaStream | null = null;
  private camera: MediaStream | null = null;
  private cameraChanges = Promise.resolve();
  private link?: PeerLink;
  private outbox?: SignalOutbox;
  private stopRoutingAudio?: () => void;

  constructor(private readonly isAudioOnly: boolean) {
    super();
  }

  setMuted(isMuted: boolean): void {
    for (const track of this.microphone?.getAudioTracks() ?? []) track.enabled = !isMuted;
    this.state.setState({ isMuted });
    this.announceMedia();
  }

  setCameraOn(isOn: boolean): void {
    void this.changeCamera(isOn ? this.state.getState().facing : null);
  }

  flipCamera(): void {
    void this.changeCamera(this.state.getState().facing === 'user' ? 'environment' : 'user');
  }

  /** One at a time, so that a refused camera still leaves the microphone. */
  protected async openDevices(): Promise<Obstacle | null> {
    if (!this.webRtc) return 'unsupported';
    try {
      this.microphone = await this.webRtc.capture({ audio: true });
    } catch (error) {
      return isPermissionRefusal(error) ? 'microphone_refused' : 'microphone_missing';
    }
    if (this.isOver) {
      this.release();
      return null;
    }
    this.stopRoutingAudio = routeCallAudio();
    this.setMuted(this.state.getState().isMuted);
    if (!this.isAudioOnly) await this.changeCamera('user');
    return null;
  }

  protected connect(call: CallView, iceServers: IceServer[]): void {
    const { webRtc, microphone } = this;
    if (!webRtc || !microphone) return;
    this.disconnect();
    const outbox = new SignalOutbox(call, (error) => this.fail(error));
    this.outbox = outbox;
    this.announceMedia();
    this.link = new PeerLink({
      webRtc,
      iceServers,
      makesOffers: call.isCaller,
      microphone,
      camera: this.camera?.getVideoTracks()[0] ?? null,
      send: (signal) => outbox.send(signal),
      onTrack: (track) => {
        const stream = webRtc.createStream([track]);
        this.state.setState(track.kind === 'video' ? { otherVideo: stream } : { otherAudio: stream });
      },
      onPath: (isUp) => this.showPath(isUp),
      onError: (error) => this.fail(error),
    });
  }

  protected receive(signal: CallSignal): void {
    if (signal.type === 'media') this.state.setState({ other: signal });
    else this.link?.receive(signal);
  }

  protected release(): void {
    this.disconnect();
    this.stopRoutingAudio?.();
    this.stopRoutingAudio = undefined;
    this.releaseCamera();
    if (this.microphone) this.webRtc?.release(this.microphone);
    this.microphone = null;
  }

  private disconnect(): void {
    this.link?.close();
    this.outbox?.close();
    this.link = undefined;
  }

  private showPath(isUp: boolean): void {
    if (isUp) this.setPhase('connected');
    else if (this.state.getState().phase === 'connected') this.setPhase('reconnecting');
    // Whatever broke the path may have silently broken the socket, which the restart needs.
    if (!isUp) client.live.link.check();
  }

  private announceMedia(): void {
    this.outbox?.send({ type: 'media', isMuted: this.state.getState().isMuted, isCameraOn: this.camera !== null });
  }

  private releaseCamera(): void {
    if (this.camera) this.webRtc?.release(this.camera);
    this.camera = null;
  }

  /** Null turns it off. The old camera is closed first, since few phones can open two at once. */
  private changeCamera(facing: CallState['facing'] | null): Promise<void> {
    this.cameraChanges = this.cameraChanges.then(async () => {
      await this.link?.setCamera(null);
      this.releaseCamera();
      if (facing && !this.isOver) await this.openCamera(facing);
      if (this.isOver) return this.releaseCamera();
      this.state.setState({ ownVideo: this.camera });
      await this.link?.setCamera(this.camera?.getVideoTracks()[0] ?? null);
      this.announceMedia();
    });
    return this.cameraChanges;
  }

  private async openCamera(facing: CallState['facing']): Promise<void> {
    this.state.setState({ cameraProblem: null });
    try {
      this.camera = (await this.webRtc?.capture({ video: { ...PICTURE, facingMode: facing } })) ?? null;
      this.state.setState({ facing });
    } catch (error) {
      this.state.setState({ cameraProblem: isPermissionRefusal(error) ? 'refused' : 'missing' });
    }
  }
}
