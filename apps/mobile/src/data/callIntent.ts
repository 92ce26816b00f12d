import { create } from 'zustand';

export interface CallIntent {
  taskId: string;
  /** The call to answer or rejoin. Without one, the other side is rung. */
  meetingRef?: string;
  isAudioOnly?: boolean;
}

interface CallIntentState {
  /** What the user has just asked for. It is not in the address, so that a link or a reload rings nobody. */
  intent: CallIntent | null;
  isInCall: boolean;
}

export const useCallIntent = create<CallIntentState>(() => ({ intent: null, isInCall: false }));
