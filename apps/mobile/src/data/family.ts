import type { FamilyMember } from '@errand/contract';
import { type UseQueryResult, useQuery } from '@tanstack/react-query';
import { api } from './client';
import { queryClient } from './queryClient';

const familyKey = ['family'] as const;

export function useFamily(): UseQueryResult<FamilyMember[]> {
  return useQuery({ queryKey: familyKey, queryFn: async () => (await api.listFamily()).members });
}

/** Takes the reply to a save or a delete, which carries the whole family. */
export function cacheFamily({ members }: { members: FamilyMember[] }): void {
  queryClient.setQueryData(familyKey, members);
}
