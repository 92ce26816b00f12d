import type { TaskView } from '@errand/contract';
import { t } from '@errand/messages';
import type { ReactNode } from 'react';
import { Card, Text } from '@/ui';

/** Our team's own words on why a task did not go ahead. */
export function StaffReason({ ending }: Pick<TaskView, 'ending'>): ReactNode {
  return ending?.cause === 'staff' ? <ReasonCard reason={ending.reason} /> : null;
}

export function ReasonCard({ reason }: { reason: string | null }): ReactNode {
  if (!reason) return null;
  return (
    <Card gap="xs">
      <Text variant="secondary" color="muted">
        {t('tracking.reason')}
      </Text>
      <Text>{reason}</Text>
    </Card>
  );
}
