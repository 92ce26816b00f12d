import { router } from 'expo-router';
import { type CallIntent, requestCall, useCallIntent } from '@/data/callIntent';

/** A tapped notification can cover a call that is under way. This then leads back to it. */
export function openCall(intent: CallIntent): void {
  const { liveTaskId } = useCallIntent.getState();
  if (liveTaskId) {
    router.dismissTo(`/call/${liveTaskId}`);
    return;
  }
  requestCall(intent);
  router.navigate(`/call/${intent.taskId}`);
}
