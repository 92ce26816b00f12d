import { type AppConfig, defaultAppConfig } from '@errand/contract';
import { MINUTE_MS } from '@errand/domain';
import { type UseQueryResult, useQuery } from '@tanstack/react-query';
import { api } from './client';

export function useConfigQuery(): UseQueryResult<AppConfig> {
  return useQuery({ queryKey: ['config'], queryFn: () => api.getConfig(), staleTime: 5 * MINUTE_MS });
}

/** The server's gates and settings, or the defaults while it cannot be reached. */
export function useConfig(): AppConfig {
  return useConfigQuery().data ?? defaultAppConfig;
}
