import type { TaskView } from '@errand/contract';
import { SECOND_MS } from '@errand/domain';
import { useEffect, useState } from 'react';
import { useCommand } from '@/data/useCommand';
import { useNow } from '@/data/useNow';

const CHECK_EVERY_MS = 5 * SECOND_MS;

interface FreshQuote {
  /** The total that the customer saw first, when it has changed since. */
  earlierTotalMinor: number | null;
  error: Error | null;
  refresh: () => void;
}

/** Has a draft quoted again when its quote runs out while it is in view. */
export function useFreshQuote(
  task: TaskView,
  quote: { total: number; validUntil: string },
  isInView: boolean,
): FreshQuote {
  const [firstTotalMinor] = useState(quote.total);
  const { mutate, error } = useCommand('refreshQuote');
  const hasRunOut = useNow(CHECK_EVERY_MS) >= Date.parse(quote.validUntil);
  const isDue = hasRunOut && isInView && task.status === 'draft';
  useEffect(() => {
    if (isDue) mutate({ taskId: task.id });
  }, [isDue, mutate, task.id]);

  return {
    earlierTotalMinor: firstTotalMinor === quote.total ? null : firstTotalMinor,
    error: hasRunOut ? error : null,
    refresh: () => mutate({ taskId: task.id }),
  };
}
