import type { TaskView } from '@errand/contract';
import { describeError, t } from '@errand/messages';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { returnHome } from '@/components/LiveTask';
import { OfflineBadge } from '@/components/OfflineBadge';
import { Outcome } from '@/components/Outcome';
import { StopList } from '@/components/StopList';
import { TaskDetails, TaskReference } from '@/components/TaskDetails';
import { forgetTask } from '@/data/tasks';
import { useCommand } from '@/data/useCommand';
import { Button, ConfirmDialog, Divider, Screen } from '@/ui';

export function UnderReview({ task, updatedAtMs }: { task: TaskView; updatedAtMs: number }): ReactNode {
  const [isWithdrawing, setWithdrawing] = useState(false);
  const withdraw = useCommand('discardDraft', {
    onSuccess: () => {
      returnHome();
      forgetTask(task.id);
    },
  });
  const footer = (
    <>
      <Button
        variant="tonal"
        icon="pencil"
        label={t('tracking.review.edit')}
        onPress={() => router.replace(`/book?taskId=${task.id}`)}
      />
      <Button variant="plain" compact label={t('tracking.review.withdraw')} onPress={() => setWithdrawing(true)} />
    </>
  );
  return (
    <Screen back actions={<OfflineBadge updatedAtMs={updatedAtMs} />} footer={footer}>
      <Outcome
        name="hourglass"
        tint="warning"
        title={t('tracking.review.title')}
        message={t('tracking.review.message')}
      />
      <Divider />
      <TaskDetails task={task} />
      <StopList stops={task.stops} />
      <TaskReference task={task} />
      <ConfirmDialog
        danger
        visible={isWithdrawing}
        title={t('tracking.review.withdrawTitle')}
        message={t('tracking.review.withdrawMessage')}
        confirmLabel={t('tracking.review.withdrawConfirm')}
        cancelLabel={t('tracking.review.keep')}
        busy={withdraw.isPending}
        error={withdraw.error && describeError(withdraw.error)}
        onConfirm={() => withdraw.mutate({ taskId: task.id })}
        onClose={() => setWithdrawing(false)}
      />
    </Screen>
  );
}
