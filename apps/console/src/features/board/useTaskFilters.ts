import { liveStatuses } from '@errand/domain';
import { useSearchParams } from 'react-router';

export const scopes = ['live', ...liveStatuses, 'ended', 'all'] as const;
export type Scope = (typeof scopes)[number];

export interface TaskFilters {
  scope: Scope;
  text: string | undefined;
  setScope(scope: string): void;
  clear(): void;
}

/** Kept in the address, so that Back returns to the same list. A search looks through every task by default. */
export function useTaskFilters(): TaskFilters {
  const [params, setParams] = useSearchParams();
  const text = params.get('q')?.trim() || undefined;
  return {
    text,
    scope: scopes.find((scope) => scope === params.get('show')) ?? (text ? 'all' : 'live'),
    setScope: (show) => setParams({ ...(text && { q: text }), show }, { replace: true, preventScrollReset: true }),
    clear: () => setParams({}),
  };
}
