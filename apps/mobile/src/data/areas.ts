import type { AreaView } from '@errand/contract';
import { type LatLng, MINUTE_MS } from '@errand/domain';
import { keepPreviousData, type UseQueryResult, useQuery } from '@tanstack/react-query';
import { api } from './client';

/** With a point, each area also says whether it holds it. */
export function useAreas(point?: LatLng): UseQueryResult<AreaView[]> {
  return useQuery({
    queryKey: ['areas', point],
    queryFn: async () => (await api.listAreas(point)).areas,
    staleTime: MINUTE_MS,
    placeholderData: keepPreviousData,
    meta: { isPassing: point !== undefined },
  });
}

export function useArea(areaId: string | undefined): AreaView | undefined {
  return useAreas().data?.find((area) => area.id === areaId);
}
