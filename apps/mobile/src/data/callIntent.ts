import { create } from 'zustand';

export interface CallIntent {
  taskId: string;
  /** The call to answer or rejoin. Without one, the other side is rung. */
  meetingRef?: string;
  isAudioOnly?: boolean;
}

interface CallIntentState {
  /** Waits here for the call screen. It is not in the address, so that a link or a reload rings nobody. */
  intent: CallIntent | null;
  /** The task whose call this device is in. */
  liveTaskId: string | null;
}

export const useCallIntent = create<CallIntentState>(() => ({ intent: null, liveTaskId: null }));

export function requestCall(intent: CallIntent): void {
  useCallIntent.setState({ intent });
}
