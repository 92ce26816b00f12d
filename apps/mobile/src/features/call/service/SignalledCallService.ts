import {
  CALL_HEARTBEAT_MS,
  CALL_RING_MS,
  type CallSignal,
  type CallView,
  type ChannelData,
  type IceServer,
  isRefusal,
} from '@errand/contract';
import { SECOND_MS } from '@errand/domain';
import { createStore } from 'zustand';
import { api, client } from '@/data/client';
import { type CallService, type CallState, initialCallState, type Obstacle, type Outcome } from './CallService';

/** How long a phase may last before the call counts as failed. The server ends an unanswered call before that. */
const PATIENCE_MS: Partial<Record<CallState['phase'], number>> = {
  calling: CALL_RING_MS + 15 * SECOND_MS,
  connecting: 20 * SECOND_MS,
  reconnecting: 40 * SECOND_MS,
};

/** A call's life on our backend. What carries its sound and picture is left to the subclass. */
export abstract class SignalledCallService implements CallService {
  readonly state = createStore<CallState>(() => initialCallState);
  private meetingRef: string | null = null;
  private joined: { round: number; iceServers: IceServer[] } | null = null;
  /** Events can overtake the reply to the join. */
  private readonly earlyEvents: ChannelData<'call'>[] = [];
  private connectedRound = 0;
  private opening?: Promise<boolean>;
  private patience?: ReturnType<typeof setTimeout>;
  private heartbeat?: ReturnType<typeof setInterval>;
  private stopFollowing?: () => void;

  protected abstract readonly withTestStream: boolean;
  protected abstract openDevices(): Promise<Obstacle | null>;
  /** Called for each round, whose connection replaces the last one's. */
  protected abstract connect(call: CallView, iceServers: IceServer[]): void;
  protected abstract receive(signal: CallSignal): void;
  protected abstract release(): void;
  abstract setMuted(isMuted: boolean): void;
  abstract setCameraOn(isOn: boolean): void;
  abstract flipCamera(): void;

  async createSession(taskId: string): Promise<string | null> {
    // Devices come first, so that nobody is rung by someone who cannot speak.
    if (!(await this.open())) return null;
    try {
      this.meetingRef = (await api.startCall({ taskId })).meetingRef;
    } catch (error) {
      this.fail(error);
    }
    if (!this.isOver) return this.meetingRef;
    this.tellServer('decline');
    return null;
  }

  async join(meetingRef: string): Promise<void> {
    this.meetingRef = meetingRef;
    if (!(await this.open())) return;
    this.stopFollowing = client.live.follow('call', meetingRef, {
      onEvent: (event) => this.apply(event),
      onClosed: () => this.fail(),
    });
    try {
      const { call, iceServers } = await api.joinCall({ meetingRef, withTestStream: this.withTestStream });
      this.joined = { round: call.ownRound, iceServers };
      if (this.isOver) return this.tellServer('hang_up');
      this.heartbeat = setInterval(() => api.stayInCall({ meetingRef }).catch(() => {}), CALL_HEARTBEAT_MS);
      for (const event of [{ call, signals: [] }, ...this.earlyEvents.splice(0)]) this.apply(event);
    } catch (error) {
      this.fail(error);
    }
  }

  leave(): void {
    this.quit('hung_up');
  }

  protected get isOver(): boolean {
    return this.state.getState().phase === 'over';
  }

  protected setPhase(phase: CallState['phase']): void {
    if (this.isOver || phase === this.state.getState().phase) return;
    clearTimeout(this.patience);
    const patienceMs = PATIENCE_MS[phase];
    if (patienceMs) this.patience = setTimeout(() => this.fail(), patienceMs);
    this.state.setState({ phase });
  }

  protected fail(error?: unknown): void {
    const isRefused = isRefusal(error) && !isRefusal(error, 'offline', 'internal', 'unavailable', 'call_limit_reached');
    this.quit(isRefused ? 'refused' : 'failed', error);
  }

  private open(): Promise<boolean> {
    this.opening ??= this.openDevices().then((obstacle) => {
      if (obstacle) this.quit(obstacle);
      return obstacle === null;
    });
    return this.opening.then((isOpen) => isOpen && !this.isOver);
  }

  private apply(event: ChannelData<'call'>): void {
    if (this.isOver) return;
    if (!this.joined) {
      this.earlyEvents.push(event);
      return;
    }
    const known = this.state.getState().call;
    if (!known || event.call.version > known.version) this.update(event.call, this.joined);
    if (event.call.round === this.connectedRound) for (const signal of event.signals) this.receive(signal);
  }

  private update(call: CallView, joined: { round: number; iceServers: IceServer[] }): void {
    this.state.setState({ call });
    if (call.endReason) this.finish(call.endReason);
    else if (call.ownRound > joined.round) this.finish('moved');
    else if (call.status === 'ringing') this.setPhase('calling');
    else if (call.hasTestStream) this.setPhase('connected');
    else if (call.round > this.connectedRound) {
      this.setPhase(this.state.getState().phase === 'connected' ? 'reconnecting' : 'connecting');
      this.connectedRound = call.round;
      this.connect(call, joined.iceServers);
    }
  }

  private quit(outcome: Outcome, error?: unknown): void {
    if (this.isOver) return;
    this.finish(outcome, error);
    if (!this.joined) this.tellServer('decline');
    else this.tellServer(outcome === 'hung_up' ? 'hang_up' : 'failure');
  }

  /** If this is lost, the other side's connection fails, or the server ends the call by itself. */
  private tellServer(how: 'hang_up' | 'decline' | 'failure'): void {
    if (this.meetingRef) api.endCall({ meetingRef: this.meetingRef, how }).catch(() => {});
  }

  private finish(outcome: Outcome, error: unknown = null): void {
    clearTimeout(this.patience);
    clearInterval(this.heartbeat);
    this.stopFollowing?.();
    this.state.setState({ phase: 'over', outcome, error, ownVideo: null, otherAudio: null, otherVideo: null });
    this.release();
  }
}
