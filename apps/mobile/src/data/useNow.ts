import { useEffect, useReducer } from 'react';
import { nowMs } from './client';

/** The server's time, with a new render every `everyMs`. Use it in the smallest component that shows a time. */
export function useNow(everyMs: number): number {
  const [, tick] = useReducer((count: number) => count + 1, 0);
  useEffect(() => {
    const timer = setInterval(tick, everyMs);
    return () => clearInterval(timer);
  }, [everyMs]);
  return nowMs();
}
