import { type RawBuilder, sql } from 'kysely';
import type { Actor } from '../runtime/actor';

/** A condition on `messages`, for one of a task's two people. A partner has only what was written to them. */
export function isUnreadBy({ role, userId }: Actor): RawBuilder<boolean> {
  return sql`messages.read_at is null and messages.sender_id <> ${userId}
    and ${role === 'customer' ? sql.lit(true) : sql`messages.partner_id = ${userId}`}`;
}

/** A column for a query on `tasks`. */
export function unreadCount(actor: Actor): RawBuilder<number> {
  return sql`(select count(*)::integer from messages where messages.task_id = tasks.id and ${isUnreadBy(actor)})`;
}
