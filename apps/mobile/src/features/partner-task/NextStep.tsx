import type { StopView, TaskView } from '@errand/contract';
import { canMove, WAKE_BEFORE_SLOT_MS } from '@errand/domain';
import { t } from '@errand/messages';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { ErrorNotice } from '@/components/ErrorNotice';
import { formatStart } from '@/components/TaskDetails';
import { nowMs } from '@/data/client';
import { useCommand } from '@/data/useCommand';
import { Button, ConfirmDialog } from '@/ui';

export function nextStopOf({ stops }: TaskView): { stop: StopView; index: number } | null {
  const index = stops.findIndex((stop) => !stop.arrivedAt);
  const stop = stops[index];
  return stop ? { stop, index } : null;
}

export function openCodeEntry(taskId: string): void {
  router.push(`/partner/task/${taskId}/complete`);
}

function isLongBeforeSlot({ forPartner }: TaskView): boolean {
  return Boolean(forPartner?.setOffBy && nowMs() < Date.parse(forPartner.setOffBy) - WAKE_BEFORE_SLOT_MS);
}

function SetOff({ task }: { task: TaskView }): ReactNode {
  const [isAsking, setAsking] = useState(false);
  const setOff = useCommand('setOff');
  function go(): void {
    setAsking(false);
    setOff.mutate({ taskId: task.id });
  }
  return (
    <>
      <ErrorNotice error={setOff.error} />
      <Button
        icon="bike"
        label={t('partnerTask.setOff')}
        busy={setOff.isPending}
        onPress={() => (isLongBeforeSlot(task) ? setAsking(true) : go())}
      />
      <ConfirmDialog
        visible={isAsking}
        title={t('partnerTask.early.title')}
        message={t('partnerTask.early.message', { when: formatStart(task.scheduledAt) })}
        confirmLabel={t('partnerTask.early.confirm')}
        cancelLabel={t('partnerTask.early.wait')}
        onConfirm={go}
        onClose={() => setAsking(false)}
      />
    </>
  );
}

function Arrive({ taskId, stopIndex }: { taskId: string; stopIndex: number }): ReactNode {
  const arrive = useCommand('arriveAtStop');
  return (
    <>
      <ErrorNotice error={arrive.error} />
      <Button
        icon="map-pin"
        label={t('partnerTask.arrive', { number: stopIndex + 1 })}
        busy={arrive.isPending}
        onPress={() => arrive.mutate({ taskId, stopIndex })}
      />
    </>
  );
}

/** The one thing to do next. */
export function NextStep({ task }: { task: TaskView }): ReactNode {
  if (canMove(task.status, 'set_off', 'partner')) return <SetOff task={task} />;
  const next = nextStopOf(task);
  if (next) return <Arrive key={next.index} taskId={task.id} stopIndex={next.index} />;
  return <Button icon="key-round" label={t('partnerTask.complete')} onPress={() => openCodeEntry(task.id)} />;
}
