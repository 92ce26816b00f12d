import type { OutputOf } from '@errand/contract';
import { type UseQueryResult, useQuery } from '@tanstack/react-query';
import { api, client } from './client';
import { queryClient } from './queryClient';

type Devices = OutputOf<'listSessions'> & { isRecent: boolean };

const queryKey = ['devices'];

async function readDevices(): Promise<Devices> {
  const reply = await api.listSessions();
  return { ...reply, isRecent: client.session.nowMs() < Date.parse(reply.recentUntil) };
}

/** Where the account is signed in, and whether it signed in here recently enough to change that. */
export function useDevices(): UseQueryResult<Devices> {
  return useQuery({ queryKey, queryFn: readDevices, staleTime: 0, gcTime: 0, meta: { isPassing: true } });
}

export function refreshDevices(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey });
}
