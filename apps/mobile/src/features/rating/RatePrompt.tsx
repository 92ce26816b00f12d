import { router, usePathname } from 'expo-router';
import { useEffect } from 'react';
import { noteRatingShown, promptForRating, useRatePrompt } from '@/data/feedback';
import { useFeedEvents } from '@/data/feedEvents';
import { goBack } from '@/ui';

/** Screens with nothing to type or pay. */
const AT_REST = /^\/(tasks|updates|account|task\/[^/]+(\/receipt)?)?$/;

/** Opens Rate & tip when a task is completed, once, and waits while that would interrupt the customer. */
export function RatePrompt(): null {
  const pathname = usePathname();
  const { dueTaskId } = useRatePrompt();

  useFeedEvents(({ event, taskId }) => {
    if (event.type === 'completed') void promptForRating(taskId);
  });

  useEffect(() => {
    if (!dueTaskId) return;
    // The code is often given in the task's chat, which takes no more messages now. This runs again behind it.
    if (pathname === `/chat/${dueTaskId}`) return goBack();
    if (!AT_REST.test(pathname)) return;
    noteRatingShown(dueTaskId);
    router.push(`/task/${dueTaskId}/rate`);
  }, [dueTaskId, pathname]);

  useEffect(() => () => useRatePrompt.setState({ dueTaskId: null }), []);
  return null;
}
