import { COMPLETION_CODE_DIGITS, canMove, isAmong, searchDeadline, underWayStatuses } from '@errand/domain';
import { post } from '../../ledger/postings';
import { topics } from '../../providers/bus';
import { type Change, logMilestone, move, tell } from '../../tasks/change';
import { orderRefund } from '../../tasks/settlement';
import { isTipped, type PaymentRecord } from '../../tasks/task-record';

async function fundBooking(change: Change, payment: PaymentRecord): Promise<boolean> {
  const { task, now } = change;
  const isHeld = now <= new Date(payment.held_until ?? 0);
  const isAsQuoted = payment.pays_for === task.quote.id && !task.discarded_at;
  if (!isHeld || !isAsQuoted || !canMove(task.status, 'book', 'system')) return false;

  await move(change, 'book', {
    completion_code: change.random.digits(COMPLETION_CODE_DIGITS),
    booked_at: now,
    search_deadline: searchDeadline(task.scheduled_at, now),
    due_at: now,
  });
  change.hint(topics.due);
  tell(change, task.customer_id, { type: 'booked' });
  await logMilestone(change, 'task_booked');
  return true;
}

async function fundExtra(change: Change, payment: PaymentRecord): Promise<boolean> {
  const { tx, task } = change;
  const extra = task.extras.find(({ id }) => id === payment.pays_for);
  if (extra?.status !== 'approved' || extra.is_paid || !isAmong(task.status, underWayStatuses)) return false;

  await tx.updateTable('extra_charges').set({ is_paid: true }).where('id', '=', extra.id).execute();
  tell(change, task.partner_id, { type: 'extra_paid', amountMinor: payment.amount_minor });
  return true;
}

async function fundTip(change: Change, payment: PaymentRecord): Promise<boolean> {
  const { task } = change;
  if (isTipped(task)) return false;

  await post(change, task, 'tip', payment, payment.amount_minor);
  tell(change, task.partner_id, { type: 'tip', amountMinor: payment.amount_minor });
  return true;
}

/** Every capture funds exactly one thing that is still wanted, or goes back whole without anyone asking. */
export async function recordCapture(change: Change, payment: PaymentRecord, providerRef: string): Promise<void> {
  await post(change, change.task, 'capture', payment, payment.amount_minor);
  const fund = payment.kind === 'booking' ? fundBooking : payment.kind === 'extra' ? fundExtra : fundTip;
  const isApplied = await fund(change, payment);
  await change.tx
    .updateTable('payments')
    .set({ status: 'captured', provider_ref: providerRef, is_applied: isApplied, due_at: null })
    .where('id', '=', payment.id)
    .execute();
  if (!isApplied) await orderRefund(change, payment, payment.amount_minor);
}
