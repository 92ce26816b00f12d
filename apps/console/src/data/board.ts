import type { Board } from '@errand/contract';
import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';
import { useAreaChoice } from './areas';
import { POLL_MS } from './client';
import { useApi } from './useApi';

export function useBoard(): UseQueryResult<Board> {
  const { area } = useAreaChoice();
  return useApi('getBoard', { areaId: area?.id }, { refetchInterval: POLL_MS, placeholderData: keepPreviousData });
}
