import type { TaskView } from '@errand/contract';
import { isExtraUnpaid } from '@errand/domain';
import { formatMoney, t } from '@errand/messages';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { taskHref } from '@/components/taskHref';
import { Notice } from '@/ui';

/** An extra charge is usually talked over in chat, but answered on the tracking screen. */
export function ExtraNotice({ task }: { task: TaskView }): ReactNode {
  const extra = task.forCustomer && task.extras.findLast(isExtraUnpaid);
  if (!extra) return null;
  const amount = formatMoney(extra.amountMinor, task.currency);
  return (
    <Notice
      tone="warning"
      icon="banknote"
      message={t(extra.status === 'pending' ? 'tracking.extra.asked' : 'tracking.extra.unpaid', { amount })}
      action={{ label: t('chat.seeExtra'), onPress: () => router.dismissTo(taskHref('customer', task.id)) }}
    />
  );
}
