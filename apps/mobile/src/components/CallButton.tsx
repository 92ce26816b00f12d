import type { TaskView } from '@errand/contract';
import { heldStatuses, isAmong } from '@errand/domain';
import { t } from '@errand/messages';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useCallIntent } from '@/data/callIntent';
import { useConfig } from '@/data/config';
import { IconButton } from '@/ui';

/** Opens the call screen and rings the other side. Nothing shows while calls are off or no partner holds the task. */
export function CallButton({ task }: { task: TaskView }): ReactNode {
  const { flags } = useConfig();
  if (!flags.video_calls_enabled || !isAmong(task.status, heldStatuses)) return null;
  return <IconButton icon="video" variant="tonal" label={t('call.start')} onPress={() => openCall(task.id)} />;
}

export function openCall(taskId: string): void {
  useCallIntent.setState({ taskId });
  router.push(`/call/${taskId}`);
}
