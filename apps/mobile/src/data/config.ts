import { type AppConfig, defaultAppConfig } from '@errand/contract';
import { MINUTE_MS } from '@errand/domain';
import { useQuery } from '@tanstack/react-query';
import { api } from './client';

/** The server's gates and settings, or the defaults while it cannot be reached. */
export function useConfig(): AppConfig {
  const config = useQuery({ queryKey: ['config'], queryFn: () => api.getConfig(), staleTime: 5 * MINUTE_MS });
  return config.data ?? defaultAppConfig;
}
