import { heldStatuses, plannedTime, underWayStatuses } from '@errand/domain';
import { type Expression, type RawBuilder, type SqlBool, sql } from 'kysely';
import type { Change } from './change';

/** Literal, so that the planner can use the partial indexes. */
function statusList(statuses: readonly string[]): RawBuilder<unknown> {
  return sql.join(statuses.map(sql.lit));
}

export function isUnderWay(partnerId: Expression<string>): RawBuilder<SqlBool> {
  return sql`exists (select from tasks where partner_id = ${partnerId} and status in (${statusList(underWayStatuses)}))`;
}

/** Whether a partner has no room for this task: one overlaps it on planned times, or it is for now and they are out. */
export function isBusyFor({ task, now }: Change, partnerId: Expression<string>): RawBuilder<SqlBool> {
  const { start, end } = plannedTime(task.scheduled_at, task.estimated_minutes, now);
  const overlaps = sql<SqlBool>`exists (
    select from tasks where partner_id = ${partnerId} and status in (${statusList(heldStatuses)})
      and tstzrange(planned_start, planned_end) && tstzrange(${start}, ${end}))`;
  return task.scheduled_at ? overlaps : sql`(${overlaps} or ${isUnderWay(partnerId)})`;
}

/** Locks the partner and only then evaluates the condition, so that it sees whatever the lock waited for. */
export async function checkPartner(
  { tx }: Change,
  partnerId: string,
  condition: (partnerId: Expression<string>) => RawBuilder<SqlBool>,
): Promise<boolean> {
  await tx.selectFrom('partner_profiles').select('user_id').where('user_id', '=', partnerId).forNoKeyUpdate().execute();
  const { holds } = await tx.selectNoFrom(condition(sql.val(partnerId)).as('holds')).executeTakeFirstOrThrow();
  return Boolean(holds);
}
