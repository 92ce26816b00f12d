import type { TaskView } from '@errand/contract';
import { heldStatuses, isAmong } from '@errand/domain';
import { t } from '@errand/messages';
import type { ReactNode } from 'react';
import { useConfig } from '@/data/config';
import { IconButton } from '@/ui';
import { openCall } from './openCall';

export function useCanCall(task: TaskView | undefined): boolean {
  const { flags } = useConfig();
  return flags.video_calls_enabled && task !== undefined && isAmong(task.status, heldStatuses);
}

/** Opens the call screen and rings the other side. Nothing shows while calls are off or no partner holds the task. */
export function CallButton({ task }: { task: TaskView }): ReactNode {
  if (!useCanCall(task)) return null;
  return (
    <IconButton icon="video" variant="tonal" label={t('call.start')} onPress={() => openCall({ taskId: task.id })} />
  );
}
