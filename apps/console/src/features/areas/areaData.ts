import type { ManagedArea, OutputOf } from '@errand/contract';
import { MINUTE_MS } from '@errand/domain';
import type { UseQueryResult } from '@tanstack/react-query';
import { useApi } from '@/data/useApi';

export interface AreaProps {
  area: ManagedArea;
}

export function useManagedAreas(): UseQueryResult<OutputOf<'listManagedAreas'>> {
  return useApi('listManagedAreas', {}, { refetchInterval: MINUTE_MS });
}

export interface AreaAsSeen {
  areaId: string;
  areaName: string;
  revision: number;
}

export function asSeen({ id, name, revision }: ManagedArea): AreaAsSeen {
  return { areaId: id, areaName: name, revision };
}

/** A preview reads a whole file on the server, so nothing but a new input repeats it. */
export const PREVIEW_QUERY = { staleTime: 'static', gcTime: 0 } as const;
