import type { CallEndReason, CallView } from '@errand/contract';
import type { StoreApi } from 'zustand';

/** Why this device cannot take part in a call. */
export type Obstacle = 'unsupported' | 'microphone_refused' | 'microphone_missing';

/** `moved`: the account joined from another device. `refused`: the server would not have it, and `error` says why. */
export type Outcome = CallEndReason | Obstacle | 'moved' | 'refused';

export interface CallState {
  phase: 'starting' | 'calling' | 'connecting' | 'connected' | 'reconnecting' | 'over';
  outcome: Outcome | null;
  error: unknown;
  call: CallView | null;
  isMuted: boolean;
  /** Null while the camera is off. */
  ownVideo: MediaStream | null;
  facing: 'user' | 'environment';
  cameraProblem: 'refused' | 'missing' | null;
  otherAudio: MediaStream | null;
  otherVideo: MediaStream | null;
  other: { isMuted: boolean; isCameraOn: boolean };
}

export const initialCallState: CallState = {
  phase: 'starting',
  outcome: null,
  error: null,
  call: null,
  isMuted: false,
  ownVideo: null,
  facing: 'user',
  cameraProblem: null,
  otherAudio: null,
  otherVideo: null,
  other: { isMuted: false, isCameraOn: true },
};

/** One device's part in one call. Nothing here throws: whatever goes wrong ends the call, and `state` says how. */
export interface CallService {
  readonly state: StoreApi<CallState>;
  /** Rings the other side, or finds the task's present call. Gives the meeting's reference, or null on failure. */
  createSession(taskId: string): Promise<string | null>;
  /** For the callee, this answers. */
  join(meetingRef: string): Promise<void>;
  leave(): void;
  setMuted(isMuted: boolean): void;
  setCameraOn(isOn: boolean): void;
  flipCamera(): void;
}
