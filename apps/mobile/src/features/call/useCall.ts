import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { type CallIntent, requestCall, useCallIntent } from '@/data/callIntent';
import { useLiveCalls } from '@/data/calls';
import type { CallService } from './service/CallService';
import { StubCallService } from './service/StubCallService';
import { WebRtcCallService } from './service/WebRtcCallService';

function createService({ isAudioOnly = false }: CallIntent): CallService {
  const wantsStub = __DEV__ && process.env.EXPO_PUBLIC_CALLS === 'stub';
  return wantsStub ? new StubCallService() : new WebRtcCallService(isAudioOnly);
}

async function begin(service: CallService, intent: CallIntent): Promise<void> {
  const meetingRef = intent.meetingRef ?? (await service.createSession(intent.taskId));
  if (meetingRef) await service.join(meetingRef);
}

interface TaskCall {
  /** Null until there is a call to make, answer or rejoin. */
  service: CallService | null;
  isLoading: boolean;
}

/** Carries out each request to call or answer for this task, and hangs up when the screen closes. */
export function useCall(taskId: string): TaskCall {
  const [service, setService] = useState<CallService | null>(null);
  const isFocused = useIsFocused();
  const intent = useCallIntent((state) => (isFocused && state.intent?.taskId === taskId ? state.intent : null));

  useEffect(() => {
    if (!intent) return;
    const next = createService(intent);
    const stopWatching = next.state.subscribe(({ phase }) => {
      if (phase !== 'over') return;
      stopWatching();
      useCallIntent.setState({ liveTaskId: null });
    });
    setService(next);
    useCallIntent.setState({ intent: null, liveTaskId: intent.taskId });
    void begin(next, intent);
  }, [intent]);

  useEffect(() => () => service?.leave(), [service]);

  // After a reload, go back into the call that was under way.
  const { data: calls, isFetchedAfterMount } = useLiveCalls();
  const isIdle = useCallIntent((state) => !state.intent && !state.liveTaskId) && !service;
  const interrupted = calls?.find((call) => call.taskId === taskId && call.ownRound > 0);
  const meetingRef = isIdle && isFetchedAfterMount ? interrupted?.meetingRef : undefined;
  useEffect(() => {
    if (meetingRef) requestCall({ taskId, meetingRef });
  }, [taskId, meetingRef]);

  return { service, isLoading: intent !== null || !isFetchedAfterMount || meetingRef !== undefined };
}
