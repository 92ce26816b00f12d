import { endedStatuses, heldStatuses, isAmong, type TaskStatus, underWayStatuses, unpaidStatuses } from './lifecycle';
import { POSITION_FRESH_MS } from './matching';
import { addMs, HOUR_MS, latest } from './time';

export const taskLists = ['upcoming', 'active', 'past'] as const;
export type TaskList = (typeof taskLists)[number];

/** A scheduled task wakes this long before its slot: it turns Active, and its partner's position shows. */
export const WAKE_BEFORE_SLOT_MS = HOUR_MS;

interface Timed {
  status: TaskStatus;
  scheduledAt: Date | null;
}

function wakesAt({ status, scheduledAt }: Timed): Date {
  return scheduledAt && !isAmong(status, underWayStatuses) ? addMs(scheduledAt, -WAKE_BEFORE_SLOT_MS) : new Date(0);
}

export function listOf(task: Timed, now: Date): TaskList {
  if (isAmong(task.status, endedStatuses)) return 'past';
  return isAmong(task.status, unpaidStatuses) || now < wakesAt(task) ? 'upcoming' : 'active';
}

/** From when the customer may see the partner's position, or null while nobody holds the task. */
export function positionSharedFrom(task: Timed): Date | null {
  return isAmong(task.status, heldStatuses) ? wakesAt(task) : null;
}

/**
 * The oldest position that a task may show, for one that has just come to this state. A partner's last position from
 * some earlier day, most likely their home, is not the customer's to see.
 */
export function oldestSharedPosition(task: Timed, now: Date): Date {
  return latest(wakesAt(task), addMs(now, -POSITION_FRESH_MS));
}
