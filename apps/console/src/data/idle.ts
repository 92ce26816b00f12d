import { STAFF_IDLE_MS } from '@errand/contract';
import { MINUTE_MS, SECOND_MS } from '@errand/domain';
import { useEffect, useState } from 'react';
import { markAttended, signOut, unattendedMs } from './session';

const WARNING_MS = 2 * MINUTE_MS;
const CHECK_EVERY_MS = 5 * SECOND_MS;
const SIGNS_OF_LIFE = ['pointermove', 'pointerdown', 'keydown', 'wheel'] as const;

/**
 * The server takes the board's polling for use, so the console itself ends a session that nobody attends.
 * True when that is about to happen.
 */
export function useIdleSignOut(): boolean {
  const [isNear, setNear] = useState(false);

  useEffect(() => {
    function check(): void {
      const leftMs = STAFF_IDLE_MS - unattendedMs();
      setNear(leftMs <= WARNING_MS);
      if (leftMs <= 0) void signOut('idle');
    }

    function attend(): void {
      const awayMs = unattendedMs();
      if (awayMs < SECOND_MS) return;
      // Timers stand still while a computer sleeps, and the touch that wakes it is too late.
      if (awayMs < STAFF_IDLE_MS) markAttended();
      check();
    }

    check();
    const timer = setInterval(check, CHECK_EVERY_MS);
    const listening = new AbortController();
    for (const type of SIGNS_OF_LIFE)
      addEventListener(type, attend, { capture: true, passive: true, signal: listening.signal });
    return () => {
      clearInterval(timer);
      listening.abort();
    };
  }, []);

  return isNear;
}
