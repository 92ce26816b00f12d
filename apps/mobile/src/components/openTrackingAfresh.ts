import { router } from 'expo-router';

/** Opens a task's tracking with only the tabs behind it, so that Back cannot return to a finished booking. */
export function openTrackingAfresh(taskId: string): void {
  if (router.canDismiss()) router.dismissAll();
  router.push(`/task/${taskId}`);
}
