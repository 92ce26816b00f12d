import type { OutputOf, ParsedInputOf } from '@errand/contract';
import { sql } from 'kysely';
import type { Db } from '../../db/database';
import { PAGE_SIZE, toPage } from '../../db/paging';

export async function listAuditLog(
  db: Db,
  { taskId, partnerId, before }: ParsedInputOf<'listAuditLog'>,
): Promise<OutputOf<'listAuditLog'>> {
  let query = db
    .selectFrom('audit_log as entry')
    .innerJoin('users as staff', 'staff.id', 'entry.staff_id')
    .leftJoin('tasks', 'tasks.id', 'entry.task_id')
    .leftJoin('partner_profiles as partner', 'partner.user_id', 'entry.partner_id')
    .leftJoin('partner_applications as application', 'application.user_id', 'entry.partner_id')
    .select(['entry.id', 'action', 'entry.task_id as taskId', 'entry.partner_id as partnerId', 'entry.reason'])
    .select(['details', 'currency', 'at'])
    .select([
      sql<string>`coalesce(staff.email, staff.phone)`.as('staff'),
      sql<string | null>`tasks.number::text`.as('taskReference'),
      sql<string | null>`coalesce(partner.name, application.name)`.as('partnerName'),
      sql<string | null>`(select coalesce(email, phone) from users where id = (details ->> 'userId')::uuid)`.as(
        'account',
      ),
    ]);
  if (taskId) query = query.where('entry.task_id', '=', taskId);
  if (partnerId) query = query.where('entry.partner_id', '=', partnerId);
  if (before !== undefined) query = query.where('entry.id', '<', before);
  const { rows, next } = toPage(
    await query
      .orderBy('entry.id', 'desc')
      .limit(PAGE_SIZE + 1)
      .execute(),
    (entry) => entry.id,
  );
  return { entries: rows.map((entry) => ({ ...entry, at: entry.at.toISOString() })), next };
}
