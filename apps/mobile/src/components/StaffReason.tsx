import type { TaskView } from '@errand/contract';
import { t } from '@errand/messages';
import type { ReactNode } from 'react';
import { Card, Text } from '@/ui';

/** Our team's own words on why a task did not go ahead. */
export function StaffReason({ ending }: Pick<TaskView, 'ending'>): ReactNode {
  if (ending?.cause !== 'staff' || !ending.reason) return null;
  return (
    <Card gap="xs">
      <Text variant="secondary" color="muted">
        {t('tracking.reason')}
      </Text>
      <Text>{ending.reason}</Text>
    </Card>
  );
}
