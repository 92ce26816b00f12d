import { addMs, MINUTE_MS } from './time';

export const COMPLETION_CODE_DIGITS = 4;
export const CODE_LOCK = { tries: 5, ms: 10 * MINUTE_MS, locksBeforeStaff: 3 } as const;

export interface CodeGuard {
  /** Every wrong entry since the task began, or since staff lifted a lock. */
  failures: number;
  lastFailureAt: Date | null;
}

export interface CodeEntry {
  /** Tries before the next lock, counted from when the present one ends. */
  triesLeft: number;
  /** The end of the latest timed lock, which may have passed. */
  lockedUntil: Date | null;
  needsStaff: boolean;
}

export function codeEntry({ failures, lastFailureAt }: CodeGuard): CodeEntry {
  const sinceLock = failures % CODE_LOCK.tries;
  const needsStaff = failures >= CODE_LOCK.tries * CODE_LOCK.locksBeforeStaff;
  const isTimedLock = failures > 0 && sinceLock === 0 && !needsStaff;
  return {
    triesLeft: needsStaff ? 0 : CODE_LOCK.tries - sinceLock,
    lockedUntil: isTimedLock && lastFailureAt ? addMs(lastFailureAt, CODE_LOCK.ms) : null,
    needsStaff,
  };
}

export function isCodeLocked({ lockedUntil, needsStaff }: Omit<CodeEntry, 'triesLeft'>, now: Date): boolean {
  return needsStaff || (lockedUntil !== null && now < lockedUntil);
}
