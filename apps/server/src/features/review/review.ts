import { Refusal } from '@errand/contract';
import { type Change, move, tell } from '../../tasks/change';
import { requote } from '../../tasks/quotes';

/** `seenVersion` makes sure that staff approve the words they read, and not an edit made since. */
export async function approveRequest(change: Change, seenVersion: number): Promise<void> {
  const { task } = change;
  if (task.version !== seenVersion) throw new Refusal('task_changed');
  await move(change, 'approve', { is_approved: true });
  await requote(change);
  tell(change, task.customer_id, { type: 'review_result', isApproved: true });
}

/** With no reason, it is the system that rejects a request which nobody reviewed in time. */
export async function rejectRequest(change: Change, reason: string | null): Promise<void> {
  await move(change, 'reject', { end_cause: reason ? 'staff' : 'not_reviewed', end_reason: reason });
  tell(change, change.task.customer_id, { type: 'review_result', isApproved: false });
}
