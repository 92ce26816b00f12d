import { isRefusal } from '@errand/contract';
import { sql } from 'kysely';
import type { Services } from '../../runtime/services';
import { sendRefund, syncOrder } from './provider-sync';

const BATCH_SIZE = 20;

/**
 * Asks the provider about the orders and refunds that are due, and tells whether more may be waiting.
 * Claiming one sets its next time first, so a crash or a failure only means that it is asked about again.
 * The wait is a quarter of the payment's age, between 3 seconds and an hour, and an order is always asked about
 * just before its hold ends, so that a capture made in time is seen in time.
 */
export async function followUpPayments(services: Services): Promise<boolean> {
  const now = sql<Date>`${services.clock.now()}::timestamptz`;
  const lastCall = sql`held_until - interval '10 seconds'`;
  const claimed = await services.db
    .with('due', (db) =>
      db
        .selectFrom('payments')
        .select('id')
        .where('due_at', '<=', now)
        .orderBy('due_at')
        .orderBy('number')
        .limit(BATCH_SIZE)
        .forNoKeyUpdate()
        .skipLocked(),
    )
    .updateTable('payments')
    .from('due')
    .whereRef('payments.id', '=', 'due.id')
    .set({
      attempts: sql`attempts + 1`,
      due_at: sql`least(
        ${now} + greatest(interval '3 seconds', least(interval '1 hour', (${now} - created_at) / 4)),
        case when ${lastCall} > ${now} then ${lastCall} end)`,
    })
    .returningAll('payments')
    .execute();

  claimed.sort((a, b) => a.number - b.number);
  await Promise.all(
    claimed.map((row) =>
      (row.kind === 'refund' ? sendRefund(services, row) : syncOrder(services, row)).catch((err: unknown) => {
        if (!isRefusal(err)) services.log.error({ err, paymentId: row.id }, 'A payment could not be followed up');
      }),
    ),
  );
  return claimed.length > 0;
}
