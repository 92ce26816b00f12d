import { type OutputOf, type ParsedInputOf, Refusal } from '@errand/contract';
import { cancellationFeeMinor } from '@errand/domain';
import { assertCanMove, type Change } from '../../tasks/change';
import { cancelAndRefund, refundableMinor } from '../../tasks/settlement';

export function cancellationTerms(change: Pick<Change, 'task' | 'actor' | 'now'>): OutputOf<'getCancellation'> {
  const { task, now } = change;
  assertCanMove(change, 'cancel');
  const feeMinor = cancellationFeeMinor(
    { status: task.status, baseFeeMinor: task.quote.base_fee, setOffBy: task.set_off_by },
    now,
  );
  // Staff may already have refunded so much that the fee cannot be met.
  const refundMinor = Math.max(0, refundableMinor(task) - feeMinor);
  return { feeMinor: refundableMinor(task) - refundMinor, refundMinor };
}

export async function cancelTask(change: Change, input: ParsedInputOf<'cancelTask'>): Promise<void> {
  const { feeMinor, refundMinor } = cancellationTerms(change);
  if (feeMinor !== input.feeMinor) {
    throw new Refusal('cancellation_fee_changed', { amountMinor: feeMinor, currency: change.task.currency });
  }
  await cancelAndRefund(change, {
    cause: 'customer',
    reason: input.reason,
    shares: { refundMinor, payoutMinor: feeMinor },
  });
}
