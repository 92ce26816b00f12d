import type { Duty, FeedItem, Offer, TaskSummary } from '@errand/contract';
import { type UseQueryResult, useQuery } from '@tanstack/react-query';
import { useEffect, useReducer } from 'react';
import { api, nowMs } from './client';
import { fetchAfresh, queryClient } from './queryClient';
import { useTaskList } from './tasks';

const dutyKey = ['duty'] as const;

export function useDuty(): UseQueryResult<Duty> {
  return useQuery({ queryKey: dutyKey, queryFn: () => api.getDuty() });
}

export function refreshDuty(): Promise<void> {
  return fetchAfresh(dutyKey);
}

/** Takes a command's reply. The feed may have overtaken it with an offer, so the server is asked once more. */
export function cacheDuty(duty: Duty): void {
  queryClient.setQueryData(dutyKey, duty);
  void refreshDuty();
}

function replaceOffer(taskId: string, replacement: Offer[]): void {
  queryClient.setQueryData<Duty>(
    dutyKey,
    (duty) => duty && { ...duty, offers: [...duty.offers.filter((offer) => offer.taskId !== taskId), ...replacement] },
  );
  if (queryClient.isFetching({ queryKey: dutyKey })) void refreshDuty();
}

export function dropOffer(taskId: string): void {
  replaceOffer(taskId, []);
}

export function applyOfferEvent({ taskId, event }: FeedItem): void {
  if (event.type === 'offer') replaceOffer(taskId, [event.offer]);
  if (event.type === 'offer_closed') dropOffer(taskId);
}

/** Each leaves when its time is up, whether or not the server can be heard. */
export function useOpenOffers(): Offer[] {
  const [, redraw] = useReducer((count: number) => count + 1, 0);
  const offers = useDuty().data?.offers.filter((offer) => Date.parse(offer.expiresAt) > nowMs()) ?? [];
  useEffect(() => {
    const timers = offers.map((offer) => setTimeout(redraw, Date.parse(offer.expiresAt) - nowMs()));
    return () => timers.forEach(clearTimeout);
  });
  return offers;
}

export interface HeldTasks {
  active: TaskSummary[];
  upcoming: TaskSummary[];
  /** Set only when nothing is known of them. */
  error: Error | null;
}

export function useHeldTasks(): HeldTasks {
  const active = useTaskList('active');
  const upcoming = useTaskList('upcoming');
  return {
    active: active.data?.pages.flatMap((page) => page.tasks) ?? [],
    upcoming: upcoming.data?.pages.flatMap((page) => page.tasks) ?? [],
    error: [active, upcoming].find((list) => list.isLoadingError)?.error ?? null,
  };
}
