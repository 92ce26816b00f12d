import { addMs, MINUTE_MS } from './time';

export const COMPLETION_CODE_DIGITS = 4;
const TRIES_PER_LOCK = 5;
const LOCK_MS = 10 * MINUTE_MS;
const LOCKS_BEFORE_STAFF = 3;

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
  const sinceLock = failures % TRIES_PER_LOCK;
  const needsStaff = failures >= TRIES_PER_LOCK * LOCKS_BEFORE_STAFF;
  const isTimedLock = failures > 0 && sinceLock === 0 && !needsStaff;
  return {
    triesLeft: needsStaff ? 0 : TRIES_PER_LOCK - sinceLock,
    lockedUntil: isTimedLock && lastFailureAt ? addMs(lastFailureAt, LOCK_MS) : null,
    needsStaff,
  };
}

export function isCodeLocked({ lockedUntil, needsStaff }: Omit<CodeEntry, 'triesLeft'>, now: Date): boolean {
  return needsStaff || (lockedUntil !== null && now < lockedUntil);
}
