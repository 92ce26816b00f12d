import { Refusal } from '@errand/contract';
import { isAmong, liveStatuses } from '@errand/domain';
import { type Change, move, record, tell } from '../../tasks/change';
import { requote } from '../../tasks/quotes';
import { cancelAndRefund } from '../../tasks/settlement';

export async function approveRequest(change: Change): Promise<void> {
  await move(change, 'approve', { is_approved: true });
  await requote(change);
  tell(change, change.task.customer_id, { type: 'review_result', isApproved: true });
}

/** With no reason, it is the system that rejects a request which nobody reviewed in time. */
export async function rejectRequest(change: Change, reason: string | null): Promise<void> {
  await move(change, 'reject', { end_cause: reason ? 'staff' : 'not_reviewed', end_reason: reason });
  tell(change, change.task.customer_id, { type: 'review_result', isApproved: false });
}

/** Of two staff who decide on one booking at once, this refuses the second. */
function assertUndecided({ task }: Change): void {
  const wasCleared = task.is_approved && task.category !== 'other';
  if (wasCleared || !isAmong(task.status, liveStatuses)) throw new Refusal('task_changed');
}

export async function approveBooking(change: Change): Promise<void> {
  assertUndecided(change);
  await record(change, 'booking_cleared', { is_approved: true });
}

export async function rejectBooking(change: Change, reason: string): Promise<void> {
  assertUndecided(change);
  await cancelAndRefund(change, { cause: 'staff', reason });
}
