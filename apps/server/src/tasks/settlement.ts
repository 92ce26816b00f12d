import { bookingPayoutMinor, type CancelCause, sumMinor } from '@errand/domain';
import { post } from '../ledger/postings';
import { topics } from '../providers/bus';
import { type Change, move, tell } from './change';
import { withdrawOffers } from './offers';
import { type PaymentRecord, priceOf, type TaskRecord } from './task-record';

/** The captures whose money is held until the task ends: the booking and paid extras. */
function heldPayments(task: TaskRecord): PaymentRecord[] {
  return task.payments.filter((payment) => payment.is_applied && payment.kind !== 'tip' && keptMinor(payment) > 0);
}

function keptMinor(payment: PaymentRecord): number {
  return payment.amount_minor - payment.refunded_minor;
}

export function heldMinor(task: TaskRecord): number {
  return sumMinor(heldPayments(task).map(keptMinor));
}

/** Commits the intent to refund. The sweep then asks the provider until it has been done. */
export async function orderRefund(change: Change, capture: PaymentRecord, amountMinor: number): Promise<void> {
  if (amountMinor === 0) return;
  const { tx, task, now } = change;
  const id = change.random.id();
  await tx
    .updateTable('payments')
    .set((row) => ({ refunded_minor: row('refunded_minor', '+', amountMinor) }))
    .where('id', '=', capture.id)
    .execute();
  await tx
    .insertInto('payments')
    .values({
      id,
      task_id: task.id,
      kind: 'refund',
      status: 'created',
      amount_minor: amountMinor,
      currency: capture.currency,
      pays_for: capture.id,
      created_at: now,
      due_at: now,
    })
    .execute();
  await post(change, task, 'refund_ordered', { id, currency: capture.currency }, amountMinor);
  change.hint(topics.due);
}

async function lapseUnpaidExtras({ tx, task }: Change): Promise<void> {
  await tx
    .updateTable('extra_charges')
    .set({ status: 'lapsed' })
    .where('task_id', '=', task.id)
    .where('status', 'in', ['pending', 'approved'])
    .where('is_paid', '=', false)
    .execute();
}

export async function refundExtras(change: Change): Promise<void> {
  await lapseUnpaidExtras(change);
  for (const payment of heldPayments(change.task)) {
    if (payment.kind === 'extra') await orderRefund(change, payment, keptMinor(payment));
  }
}

/** Shares out a completed task's money between the partner and the platform. */
export async function shareOut(change: Change): Promise<void> {
  const { task } = change;
  await lapseUnpaidExtras(change);
  for (const payment of heldPayments(task)) {
    if (payment.kind === 'extra') {
      await post(change, task, 'extra', payment, keptMinor(payment));
    } else {
      await post(change, task, 'payout', payment, bookingPayoutMinor(priceOf(task)));
      await post(change, task, 'platform_fee', payment, task.quote.platform_fee);
    }
  }
}

interface Cancellation {
  cause: CancelCause;
  reason?: string;
  /** Left to the partner. Everything else goes back to the customer. */
  feeMinor?: number;
}

export async function cancelAndRefund(change: Change, { cause, reason, feeMinor = 0 }: Cancellation): Promise<void> {
  const { task } = change;
  await move(change, 'cancel', { end_cause: cause, end_reason: reason ?? null });
  await withdrawOffers(change);
  for (const booking of heldPayments(task).filter((payment) => payment.kind === 'booking')) {
    await post(change, task, 'cancellation_fee', booking, feeMinor);
    await orderRefund(change, booking, keptMinor(booking) - feeMinor);
  }
  await refundExtras(change);
  tell(change, task.customer_id, { type: 'cancelled', cause });
  tell(change, task.partner_id, { type: 'cancelled', cause });
}
