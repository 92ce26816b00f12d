import type { OutputOf, Receipt } from '@errand/contract';
import { type UseQueryResult, useQuery } from '@tanstack/react-query';
import { api } from './client';
import { taskKey } from './tasks';

export function useReceipt(taskId: string): UseQueryResult<Receipt> {
  return useQuery({
    queryKey: [...taskKey(taskId), 'receipt'],
    queryFn: () => api.getReceipt({ taskId }),
    staleTime: 0,
  });
}

/** Asked afresh on mount and then held still, so that the amounts never change under the customer's thumb. */
export function useCancellationTerms(taskId: string): UseQueryResult<OutputOf<'getCancellation'>> {
  return useQuery({
    queryKey: ['cancellation', taskId],
    queryFn: () => api.getCancellation({ taskId }),
    staleTime: 'static',
    gcTime: 0,
    meta: { isPassing: true },
  });
}
