import { type RawBuilder, type SqlBool, sql } from 'kysely';

/** The tasks that ended before the cursor's, for a page ordered by `ended_at` and `id`, both descending. */
export function endedBefore(cursorTaskId: string | undefined): RawBuilder<SqlBool> {
  return cursorTaskId
    ? sql`(tasks.ended_at, tasks.id) < (select ended_at, id from tasks where id = ${cursorTaskId})`
    : sql`tasks.ended_at is not null`;
}
