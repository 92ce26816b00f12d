import { type ParsedInputOf, Refusal } from '@errand/contract';
import { MATCH_RADIUS_KM } from '@errand/domain';
import { post } from '../../ledger/postings';
import { assertCanMove, type Change, record, tell } from '../../tasks/change';
import { handTo, takeBack } from '../../tasks/handover';
import {
  cancelAndRefund,
  completeAndPay,
  refund,
  refundableMinor,
  type Shares,
  usualPayoutMinor,
} from '../../tasks/settlement';
import { partnerShareMinor } from './task-file';

function assertAtMost({ task }: Change, field: string, amountMinor: number, maxMinor: number): void {
  if (amountMinor > maxMinor)
    throw new Refusal('amount_too_high', { field, amountMinor: maxMinor, currency: task.currency });
}

/** A slip of the keyboard cannot pay a partner more than the whole task would have. */
function assertPayout(change: Change, payoutMinor: number): void {
  assertAtMost(change, 'payoutMinor', payoutMinor, change.task.partner_id ? usualPayoutMinor(change.task) : 0);
}

function checkedShares(change: Change, { refundMinor, payoutMinor }: Shares): Shares {
  assertAtMost(change, 'refundMinor', refundMinor, refundableMinor(change.task));
  assertPayout(change, payoutMinor);
  return { refundMinor, payoutMinor };
}

async function closeProblems({ tx, task, now }: Change): Promise<void> {
  await tx
    .updateTable('problem_reports')
    .set({ resolved_at: now })
    .where('task_id', '=', task.id)
    .where('resolved_at', 'is', null)
    .execute();
}

export async function assignTask(change: Change, partnerId: string): Promise<void> {
  assertCanMove(change, 'assign');
  if (partnerId === change.task.customer_id) throw new Refusal('not_allowed_now');
  // Staff do not know where an idle partner is, so the time to set off allows for the longest usual ride.
  await handTo(change, partnerId, MATCH_RADIUS_KM);
  tell(change, partnerId, { type: 'assigned' });
}

export async function reassignTask(
  change: Change,
  { partnerId, payoutMinor }: ParsedInputOf<'reassignTask'>,
): Promise<void> {
  const { task } = change;
  assertCanMove(change, 'give_back');
  if (partnerId === task.partner_id) throw new Refusal('not_allowed_now');
  assertPayout(change, payoutMinor);
  await post(change, task, 'compensation', null, payoutMinor);
  tell(change, task.partner_id, { type: 'given_back' });
  await takeBack(change);
  await closeProblems(change);
  if (partnerId) await assignTask(change, partnerId);
}

export async function completeByStaff(change: Change, input: ParsedInputOf<'completeByStaff'>): Promise<void> {
  await completeAndPay(change, checkedShares(change, input));
  await closeProblems(change);
}

export async function cancelByStaff(change: Change, input: ParsedInputOf<'cancelByStaff'>): Promise<void> {
  await cancelAndRefund(change, { cause: 'staff', reason: input.reason, shares: checkedShares(change, input) });
  await closeProblems(change);
}

/** A live task's money is still held. An ended task's has been shared out, so it is first taken back from those shares. */
export async function refundInPart(
  change: Change,
  { amountMinor, fromPartnerMinor }: ParsedInputOf<'refundInPart'>,
): Promise<void> {
  const { tx, task } = change;
  assertAtMost(change, 'amountMinor', amountMinor, refundableMinor(task));
  const partnersMinor = task.ended_at ? await partnerShareMinor(tx, task) : 0;
  assertAtMost(change, 'fromPartnerMinor', fromPartnerMinor, Math.min(amountMinor, partnersMinor));
  if (task.ended_at) {
    await post(change, task, 'partner_refund', null, fromPartnerMinor);
    await post(change, task, 'platform_refund', null, amountMinor - fromPartnerMinor);
  }
  await refund(change, amountMinor);
  await record(change, 'refunded_in_part');
}

export async function liftCodeLock(change: Change): Promise<void> {
  if (change.task.status !== 'on_task' || change.task.code_failures === 0) throw new Refusal('not_allowed_now');
  await record(change, 'code_lock_lifted', { code_failures: 0 });
}

export async function resolveProblems(change: Change): Promise<void> {
  if (change.task.open_reports.length === 0) throw new Refusal('not_allowed_now');
  await closeProblems(change);
  await record(change, 'problems_resolved');
}
