import { formatMoney, t } from '@errand/messages';
import type { ReactNode } from 'react';
import { useAreas } from '@/data/areas';
import { useTodaysEarnings } from '@/data/earnings';
import { Card, Column, Icon, Row, Skeleton, Text } from '@/ui';
import { ErrorNotice } from './ErrorNotice';

/** With `onPress` it is a smaller card that leads to the details. */
export function TodaysEarnings({ onPress }: { onPress?: () => void }): ReactNode {
  const { data: today, error, refetch } = useTodaysEarnings();
  const localCurrency = useAreas().data?.[0]?.currency;
  if (!today) return error ? <ErrorNotice error={error} onRetry={refetch} /> : <Skeleton height={88} rounded="card" />;

  // A partner who has never earned has no currency of their own yet.
  const currency = today.currency ?? localCurrency;
  const money = (amountMinor: number): string => (currency ? formatMoney(amountMinor, currency) : String(amountMinor));
  const amount = money(today.amountMinor);
  const tasks = t('earnings.tasks', { count: today.taskCount });
  const tips = today.tipsMinor > 0 && t('earnings.tips', { amount: money(today.tipsMinor) });
  const link = onPress ? { onPress, label: [t('earnings.today'), amount, tasks].join(', ') } : {};
  return (
    <Card {...link}>
      <Row gap="sm">
        <Column grow gap="none">
          <Text variant="secondary" color="muted">
            {t('earnings.today')}
          </Text>
          <Text variant={onPress ? 'title' : 'display'} role="none" tabular>
            {amount}
          </Text>
          {onPress ? null : <Text color="muted">{[tasks, tips].filter(Boolean).join(' · ')}</Text>}
        </Column>
        {onPress ? (
          <>
            <Text color="muted">{tasks}</Text>
            <Icon name="chevron-right" color="muted" />
          </>
        ) : null}
      </Row>
    </Card>
  );
}
