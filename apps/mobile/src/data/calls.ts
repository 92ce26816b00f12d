import { CALL_RING_MS, type CallView } from '@errand/contract';
import { SECOND_MS } from '@errand/domain';
import { type UseQueryResult, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { api, client, nowMs } from './client';
import { useFeedEvents } from './feedEvents';
import { fetchAfresh, queryClient } from './queryClient';

const liveCallsKey = ['calls'] as const;
const RING_GRACE_MS = 5 * SECOND_MS;

function refreshLiveCalls(): void {
  void fetchAfresh(liveCallsKey);
}

/** The account's calls that are ringing or under way. Never kept on the device, where they would ring again. */
export function useLiveCalls(): UseQueryResult<CallView[]> {
  return useQuery({
    queryKey: liveCallsKey,
    queryFn: async () => (await api.listLiveCalls()).calls,
    staleTime: 0,
    meta: { isPassing: true },
  });
}

export function forgetLiveCall(meetingRef: string): void {
  queryClient.setQueryData<CallView[]>(liveCallsKey, (calls) =>
    calls?.filter((call) => call.meetingRef !== meetingRef),
  );
}

/** The call that is ringing for this account, until it is answered on any device, declined or given up. */
export function useIncomingCall(): CallView | undefined {
  const call = useLiveCalls().data?.find(({ status, isCaller }) => status === 'ringing' && !isCaller);
  const { meetingRef, startedAt } = call ?? {};

  useFeedEvents(({ event }) => event.type === 'incoming_call' && refreshLiveCalls());
  // A call that began before the feed was followed is not announced on it.
  useEffect(() => client.live.onStatus((status) => status === 'live' && refreshLiveCalls()), []);

  useEffect(() => {
    if (!meetingRef || !startedAt) return;
    const stopRinging = (): void => forgetLiveCall(meetingRef);
    // Without a signal, no word of its end would come.
    const timer = setTimeout(stopRinging, Date.parse(startedAt) + CALL_RING_MS + RING_GRACE_MS - nowMs());
    const stopFollowing = client.live.follow('call', meetingRef, {
      onEvent: (data) => data.call.status !== 'ringing' && stopRinging(),
    });
    return () => {
      clearTimeout(timer);
      stopFollowing();
    };
  }, [meetingRef, startedAt]);

  return call;
}
