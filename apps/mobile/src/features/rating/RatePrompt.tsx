import { router, usePathname } from 'expo-router';
import { useEffect } from 'react';
import { noteRatingShown, promptForRating, useRatePrompt } from '@/data/feedback';
import { useFeedEvents } from '@/data/feedEvents';

/** Screens with nothing to type or pay. A finished task's own chat takes no more messages, so it counts too. */
function isAtRest(pathname: string, taskId: string): boolean {
  const isReading = /^\/(tasks|updates|account|task\/[^/]+(\/receipt)?)?$/.test(pathname);
  return isReading || pathname === `/chat/${taskId}`;
}

/** Opens Rate & tip when a task is completed, once, and waits while that would interrupt the customer. */
export function RatePrompt(): null {
  const pathname = usePathname();
  const { dueTaskId } = useRatePrompt();

  useFeedEvents(({ event, taskId }) => {
    if (event.type === 'completed') void promptForRating(taskId);
  });

  useEffect(() => {
    if (!dueTaskId || !isAtRest(pathname, dueTaskId)) return;
    noteRatingShown(dueTaskId);
    router.push(`/task/${dueTaskId}/rate`);
  }, [dueTaskId, pathname]);

  useEffect(() => () => useRatePrompt.setState({ dueTaskId: null }), []);
  return null;
}
