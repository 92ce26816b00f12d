import { isAmong, type TaskStatus, underWayStatuses } from './lifecycle';
import { DAY_MS } from './time';

export const MAX_EXTRAS = 3;
const MAX_EXTRA_TIMES_TOTAL = 10;
/** How long after completion the customer can rate and tip. */
export const FEEDBACK_WINDOW_MS = 7 * DAY_MS;

export const extraStatuses = ['pending', 'approved', 'declined', 'lapsed'] as const;
export type ExtraStatus = (typeof extraStatuses)[number];

export function maxExtraMinor(bookingTotalMinor: number): number {
  return bookingTotalMinor * MAX_EXTRA_TIMES_TOTAL;
}

export function maxTipMinor(bookingTotalMinor: number): number {
  return bookingTotalMinor;
}

export type ExtraProblem = 'not_allowed_now' | 'extra_limit_reached' | 'extra_pending';

/** Why the partner cannot ask for another extra charge, or null when they can. Every earlier request counts. */
export function extraProblem(status: TaskStatus, earlier: readonly { status: ExtraStatus }[]): ExtraProblem | null {
  if (!isAmong(status, underWayStatuses)) return 'not_allowed_now';
  if (earlier.length >= MAX_EXTRAS) return 'extra_limit_reached';
  return earlier.some((extra) => extra.status === 'pending') ? 'extra_pending' : null;
}

/** Asked for, not turned down, and not yet paid: it lapses if the task ends now. */
export function isExtraUnpaid(extra: { status: ExtraStatus; isPaid: boolean }): boolean {
  return extra.status === 'pending' || (extra.status === 'approved' && !extra.isPaid);
}
