import type { LedgerAccount, LedgerReason } from '../db/tables/money';
import type { Work } from '../events/work';

/** Every way that money can move. */
const flows: Record<LedgerReason, [from: LedgerAccount, to: LedgerAccount]> = {
  capture: ['provider', 'held'],
  refund_ordered: ['held', 'refunding'],
  refund_sent: ['refunding', 'provider'],
  payout: ['held', 'partner'],
  extra: ['held', 'partner'],
  tip: ['held', 'partner'],
  cancellation_fee: ['held', 'partner'],
  platform_fee: ['held', 'platform'],
};

interface PostedTask {
  id: string;
  partner_id: string | null;
}

/** A payment can be posted once for each reason, which the table enforces. */
export async function post(
  work: Work,
  task: PostedTask,
  reason: LedgerReason,
  payment: { id: string; currency: string },
  amountMinor: number,
): Promise<void> {
  if (amountMinor === 0) return;
  const [from, to] = flows[reason];
  await work.tx
    .insertInto('ledger_entries')
    .values({
      task_id: task.id,
      payment_id: payment.id,
      partner_id: to === 'partner' ? task.partner_id : null,
      reason,
      from_account: from,
      to_account: to,
      amount_minor: amountMinor,
      currency: payment.currency,
      at: work.now,
    })
    .execute();
}
