import { useEffect, useState } from 'react';
import { accountStorageKey, useSession } from '@/data/session';
import { storage } from '@/device';

/** The composer's text, which outlives leaving the screen and closing the app. */
export function useTypedText(taskId: string): [text: string, setText: (text: string) => void] {
  const key = useSession(({ account }) => accountStorageKey(account?.id ?? '', `typed:${taskId}`));
  const [text, setText] = useState('');
  useEffect(() => {
    void storage.getItem(key).then((stored) => setText((typed) => typed || (stored ?? '')));
  }, [key]);

  function type(typed: string): void {
    setText(typed);
    // A full device is reported on sending, when it matters.
    (typed ? storage.setItem(key, typed) : storage.removeItem(key)).catch(() => {});
  }
  return [text, type];
}
