import { sql } from 'kysely';
import type { Db } from '../db/database';

export interface LedgerFault {
  taskId: string;
  problem: string;
}

/** Compares each task's ledger with its payments and its state. A sound ledger gives no faults. */
export async function auditLedger(db: Db): Promise<LedgerFault[]> {
  const { rows } = await sql<LedgerFault>`
    with posted as (
      select task_id,
        sum(amount_minor) filter (where reason = 'capture') as captured,
        sum(amount_minor) filter (where reason = 'refund_ordered') as ordered,
        sum(amount_minor) filter (where reason = 'refund_sent') as sent,
        sum(case when to_account = 'held' then amount_minor when from_account = 'held' then -amount_minor end) as held
      from ledger_entries group by task_id
    ), paid as (
      select task_id,
        sum(amount_minor) filter (where kind <> 'refund' and status in ('captured', 'refunded')) as captured,
        sum(amount_minor) filter (where kind = 'refund') as ordered,
        sum(amount_minor) filter (where kind = 'refund' and status = 'refunded') as sent,
        sum(amount_minor - refunded_minor) filter (where kind <> 'refund' and status = 'captured') as kept
      from payments group by task_id
    )
    select tasks.id as "taskId", problem
    from tasks
      left join posted on posted.task_id = tasks.id
      left join paid on paid.task_id = tasks.id
      cross join lateral (values
        ('captures differ from the payments', posted.captured is distinct from paid.captured),
        ('refunds ordered differ from the payments', posted.ordered is distinct from paid.ordered),
        ('refunds sent differ from the payments', posted.sent is distinct from paid.sent),
        ('the money held does not fit the task''s state', coalesce(posted.held, 0) <>
          case when tasks.status in ('booked', 'assigned', 'en_route', 'on_task') then coalesce(paid.kept, 0) else 0 end)
      ) as checks (problem, is_faulty)
    where is_faulty`.execute(db);
  return rows;
}
