import type { Earning, OutputOf } from '@errand/contract';
import { startOfDay, zonedIso } from '@errand/domain/schedule';
import { type RawBuilder, sql } from 'kysely';
import type { Db } from '../../db/database';
import { PAGE_SIZE, toPage } from '../../db/paging';
import type { LedgerReason } from '../../db/tables/money';
import type { Services } from '../../runtime/services';
import { endedBefore } from '../../tasks/history';

function sumFor(...reasons: LedgerReason[]): RawBuilder<number> {
  return sql`coalesce(sum(amount_minor) filter (where reason in (${sql.join(reasons.map(sql.lit))})), 0)`;
}

export async function todaysEarnings(
  { db, areas, clock }: Services,
  partnerId: string,
): Promise<OutputOf<'getTodaysEarnings'>> {
  const own = db
    .selectFrom('ledger_entries as entry')
    .where('entry.partner_id', '=', partnerId)
    .where('to_account', '=', 'partner');
  const lastWorked = await own
    .innerJoin('tasks', 'tasks.id', 'entry.task_id')
    .select(['tasks.timezone', 'entry.currency'])
    .orderBy('entry.at', 'desc')
    .limit(1)
    .executeTakeFirst();
  if (!lastWorked)
    return { amountMinor: 0, tipsMinor: 0, taskCount: 0, currency: (await areas.list(db))[0]?.currency ?? null };

  const today = await own
    .select([
      sumFor('payout', 'cancellation_fee', 'extra', 'tip').as('amountMinor'),
      sumFor('tip').as('tipsMinor'),
      sql<number>`count(*) filter (where reason = 'payout')`.as('taskCount'),
    ])
    .where('at', '>=', startOfDay(clock.now(), lastWorked.timezone))
    .where('currency', '=', lastWorked.currency)
    .executeTakeFirstOrThrow();
  return { ...today, currency: lastWorked.currency };
}

export async function listEarnings(
  db: Db,
  partnerId: string,
  before: string | undefined,
): Promise<OutputOf<'listEarnings'>> {
  const found = await db
    .selectFrom('tasks')
    .crossJoinLateral((task) =>
      task
        .selectFrom('ledger_entries')
        .select([
          sumFor('payout', 'cancellation_fee').as('payoutMinor'),
          sumFor('extra').as('extrasMinor'),
          sumFor('tip').as('tipMinor'),
        ])
        .whereRef('task_id', '=', 'tasks.id')
        .having(sql<boolean>`bool_or(to_account = 'partner')`)
        .as('earned'),
    )
    .select(['tasks.id as taskId', 'category', 'locality', 'currency', 'status', 'timezone', 'ended_at'])
    .selectAll('earned')
    .where('tasks.partner_id', '=', partnerId)
    .where(endedBefore(before))
    .orderBy('ended_at', 'desc')
    .orderBy('tasks.id', 'desc')
    .limit(PAGE_SIZE + 1)
    .$narrowType<{ ended_at: Date }>()
    .execute();
  const { rows, next } = toPage(found, (row) => row.taskId);
  const earnings = rows.map(
    ({ status, timezone, ended_at, ...row }): Earning => ({
      ...row,
      wasCancelled: status === 'cancelled',
      endedAt: zonedIso(ended_at, timezone),
    }),
  );
  return { earnings, next };
}
