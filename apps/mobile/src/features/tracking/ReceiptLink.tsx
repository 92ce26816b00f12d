import { t } from '@errand/messages';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ListRow } from '@/ui';

export function ReceiptLink({ taskId }: { taskId: string }): ReactNode {
  return (
    <ListRow icon="receipt" title={t('tracking.receipt')} onPress={() => router.push(`/task/${taskId}/receipt`)} />
  );
}
