import type { TaskView } from '@errand/contract';
import { Stack, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useTask } from '@/data/tasks';
import { CallStage } from './CallStage';
import { LiveCall } from './LiveCall';
import { NoCall } from './NoCall';
import type { CallService } from './service/CallService';
import { useCall } from './useCall';

function Call({ service, taskId, task }: { service: CallService; taskId: string; task?: TaskView }): ReactNode {
  const state = useStore(service.state);
  if (state.phase === 'over') return <NoCall taskId={taskId} task={task} last={state} />;
  return <LiveCall service={service} task={task} />;
}

export function CallScreen(): ReactNode {
  const { taskId } = useLocalSearchParams<{ taskId: string }>();
  const { data: task, isPending } = useTask(taskId);
  const { service, isLoading } = useCall(taskId);
  const idle = isLoading || isPending ? <CallStage /> : <NoCall taskId={taskId} task={task} />;
  return (
    <>
      {/* A stray swipe must not hang up. */}
      <Stack.Screen options={{ gestureEnabled: false }} />
      {service ? <Call service={service} taskId={taskId} task={task} /> : idle}
    </>
  );
}
