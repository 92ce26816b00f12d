import type { AreaView } from '@errand/contract';
import { MINUTE_MS } from '@errand/domain';
import { useLocalStorage } from '@mantine/hooks';
import { useApi } from './useApi';

export interface AreaChoice {
  /** Undefined until loaded. */
  areas: AreaView[] | undefined;
  /** The area picked, or the only one. Null means all. */
  area: AreaView | null;
  choose(areaId: string | null): void;
}

export function useAreaChoice(): AreaChoice {
  const areas = useApi('listAreas', {}, { staleTime: MINUTE_MS, refetchInterval: MINUTE_MS }).data?.areas;
  const [areaId, choose] = useLocalStorage<string | null>({
    key: 'errand.console.area',
    defaultValue: null,
    getInitialValueInEffect: false,
  });
  return { areas, area: areas?.find(({ id }) => id === areaId || areas.length === 1) ?? null, choose };
}
