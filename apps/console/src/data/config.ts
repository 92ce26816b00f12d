import { type AppConfig, defaultAppConfig } from '@errand/contract';
import { MINUTE_MS } from '@errand/domain';
import { useApi } from './useApi';

export function useConfig(): AppConfig {
  return useApi('getConfig', {}, { staleTime: MINUTE_MS }).data ?? defaultAppConfig;
}
