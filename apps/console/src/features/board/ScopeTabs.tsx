import type { Board } from '@errand/contract';
import { liveStatuses } from '@errand/domain';
import { t } from '@errand/messages';
import { tc } from '@errand/messages/console';
import { Tabs, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { type Scope, scopes, type TaskFilters } from './useTaskFilters';

function describe(scope: Scope, counts: Board['counts'] | undefined): { label: string; count?: number } {
  if (scope === 'ended' || scope === 'all') return { label: tc(`board.scope.${scope}`) };
  if (scope !== 'live') return { label: t(`status.${scope}`), count: counts?.[scope] };
  const count = counts && liveStatuses.reduce((sum, status) => sum + counts[status], 0);
  return { label: tc('board.scope.live'), count };
}

interface ScopeTabsProps {
  filters: TaskFilters;
  counts: Board['counts'] | undefined;
  children: ReactNode;
}

export function ScopeTabs({ filters, counts, children }: ScopeTabsProps): ReactNode {
  return (
    <Tabs value={filters.scope} onChange={(scope) => scope && filters.setScope(scope)}>
      <Tabs.List aria-label={tc('board.filter')} px={6}>
        {scopes.map((scope) => {
          const { label, count } = describe(scope, counts);
          const isShown = scope === filters.scope;
          return (
            <Tabs.Tab key={scope} value={scope} px={10} fw={500} c={isShown ? undefined : 'dimmed'}>
              {label}{' '}
              <Text span inherit fw={700} c={isShown ? 'accent' : undefined}>
                {count}
              </Text>
            </Tabs.Tab>
          );
        })}
      </Tabs.List>
      <Tabs.Panel value={filters.scope}>{children}</Tabs.Panel>
    </Tabs>
  );
}
