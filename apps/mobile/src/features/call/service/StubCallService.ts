import { SignalledCallService } from './SignalledCallService';

/** For development without a camera or WebRTC: both sides see the test stream. Only a demo server lets it join. */
export class StubCallService extends SignalledCallService {
  protected readonly withTestStream = true;

  protected async openDevices(): Promise<null> {
    return null;
  }

  setMuted(isMuted: boolean): void {
    this.state.setState({ isMuted });
  }

  // It has no devices and makes no connection.
  protected connect(): void {}
  protected receive(): void {}
  protected release(): void {}
  setCameraOn(): void {}
  flipCamera(): void {}
}
