import { SECOND_MS } from '@errand/domain';
import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { markChatRead } from '@/data/chat';
import { onForegroundChange } from '@/device';

const RETRY_MS = 10 * SECOND_MS;

/** Marks messages read up to `seq`, but only while someone can see them: the screen on top and the app in front. */
export function useMarkRead(taskId: string, seq: number | null): void {
  const isFocused = useIsFocused();
  const [isInFront, setIsInFront] = useState(true);
  useEffect(() => onForegroundChange(setIsInFront), []);

  useEffect(() => {
    if (seq === null || !isFocused || !isInFront) return;
    // Success clears the unread count, which ends this effect.
    const mark = (): void => void markChatRead(taskId, seq).catch(() => {});
    const retrying = setInterval(mark, RETRY_MS);
    mark();
    return () => clearInterval(retrying);
  }, [taskId, seq, isFocused, isInFront]);
}
