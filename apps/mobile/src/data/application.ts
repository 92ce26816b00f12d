import type { Application, OutputOf } from '@errand/contract';
import { SECOND_MS } from '@errand/domain';
import { type UseQueryResult, useQuery } from '@tanstack/react-query';
import { api } from './client';
import { queryClient } from './queryClient';
import { checkRole } from './session';

const applicationKey = ['application'] as const;

async function fetchApplication(): Promise<Application | null> {
  const { application } = await api.getApplication();
  if (application?.status === 'approved') checkRole();
  return application;
}

/** Null for someone who has never applied. */
export function useApplication(): UseQueryResult<Application | null> {
  return useQuery({
    queryKey: applicationKey,
    queryFn: fetchApplication,
    staleTime: 0,
    // No event announces a rejection.
    refetchInterval: ({ state }) => state.data?.status === 'pending' && 30 * SECOND_MS,
  });
}

export function cacheApplication({ application }: OutputOf<'applyAsPartner'>): void {
  queryClient.setQueryData(applicationKey, application);
}
