import { router } from 'expo-router';
import { type CallIntent, useCallIntent } from '@/data/callIntent';

export function openCall(intent: CallIntent): void {
  useCallIntent.setState({ intent });
  router.navigate(`/call/${intent.taskId}`);
}
