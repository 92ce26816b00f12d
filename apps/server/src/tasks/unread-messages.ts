import { type RawBuilder, sql } from 'kysely';

/** How many messages of a task wait for one of its two people. A partner counts only those written to them. */
export function unreadCount(taskId: string | RawBuilder<unknown>, readerId: string): RawBuilder<number> {
  return sql<number>`(
    select count(*)::integer from messages m
    where m.task_id = ${taskId} and m.read_at is null and m.sender_id <> ${readerId}
      and (m.sender_id = m.partner_id or m.partner_id = ${readerId}))`;
}
