import type { Position, TaskView } from '@errand/contract';
import { heldStatuses, isAmong, MINUTE_MS } from '@errand/domain';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { api, client } from './client';
import { queryClient } from './queryClient';
import { taskKey } from './tasks';

/** Counts the task's partners, so that one's position is never shown for the next. Null while nobody holds it. */
function holderNumber({ status, timeline }: TaskView): number | null {
  return isAmong(status, heldStatuses) ? timeline.filter(({ move }) => move === 'assign').length : null;
}

function positionKey(taskId: string, holder: number | null): readonly unknown[] {
  return [...taskKey(taskId), 'position', holder];
}

/** A slow reply must not move the marker back. */
function orNewerKnown(key: readonly unknown[], arrived: Position | null): Position | null {
  const known = queryClient.getQueryData<Position | null>(key);
  return known && arrived && Date.parse(known.at) > Date.parse(arrived.at) ? known : arrived;
}

/** Where the task's partner last was. It changes every few seconds, so use it in the smallest component that can. */
export function usePartnerPosition(task: TaskView): Position | null {
  const taskId = task.id;
  const holder = holderNumber(task);

  useEffect(() => {
    if (holder === null) return;
    const key = positionKey(taskId, holder);
    return client.live.follow('partner_location', taskId, {
      onEvent: ({ position }) => queryClient.setQueryData(key, orNewerKnown(key, position)),
    });
  }, [taskId, holder]);

  const { data } = useQuery({
    queryKey: positionKey(taskId, holder),
    queryFn: async ({ queryKey }) => orNewerKnown(queryKey, (await api.getPartnerPosition({ taskId })).position),
    enabled: holder !== null,
    gcTime: MINUTE_MS,
    meta: { isPassing: true },
  });
  return data ?? null;
}
