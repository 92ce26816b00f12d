import { type ChatUpdate, MESSAGES_PER_PAGE, type Message, type MessagePage, Refusal } from '@errand/contract';
import { heldStatuses, isAmong } from '@errand/domain';
import { type Expression, type SqlBool, sql } from 'kysely';
import type { Db } from '../../db/database';
import type { Actor } from '../../runtime/actor';
import { authorise, type TaskRecord } from '../../tasks/task-record';
import { unreadCount } from '../../tasks/unread-messages';

type Parties = Pick<TaskRecord, 'customer_id' | 'partner_id' | 'discarded_at' | 'status'>;

export interface Reader {
  db: Db;
  actor: Actor;
  taskId: string;
}

/** The customer keeps the history. A partner has the chat only while holding the task. */
export function authoriseReader(task: Parties, actor: Actor): void {
  authorise(task, actor);
  if (actor.role === 'partner' && !isAmong(task.status, heldStatuses)) throw new Refusal('not_found');
}

async function openChat({ db, actor, taskId }: Reader): Promise<Pick<ChatUpdate, 'seq' | 'unreadCount'>> {
  const task = await db
    .selectFrom('tasks')
    .leftJoin('chats', 'chats.task_id', 'tasks.id')
    .select(['customer_id', 'partner_id', 'discarded_at', 'status', 'chats.seq'])
    .select(unreadCount(actor).as('unread'))
    .where('tasks.id', '=', taskId)
    .executeTakeFirstOrThrow(() => new Refusal('not_found'));
  authoriseReader(task, actor);
  return { seq: task.seq ?? 0, unreadCount: task.unread };
}

/** The newest page of those that match. No partner ever gets what passed between the customer and another. */
export async function selectMessages({ db, actor, taskId }: Reader, match: Expression<SqlBool>): Promise<MessagePage> {
  const rows = await db
    .selectFrom('messages')
    .innerJoin('partner_profiles as partner', 'partner.user_id', 'messages.partner_id')
    .leftJoin('photos', 'photos.id', 'messages.photo_id')
    .selectAll('messages')
    .select(['partner.name', 'photos.width', 'photos.height'])
    .where('task_id', '=', taskId)
    .where(match)
    .$if(actor.role === 'partner', (query) => query.where('partner_id', '=', actor.userId))
    .orderBy('seq', 'desc')
    .limit(MESSAGES_PER_PAGE + 1)
    .execute();
  const messages = rows.slice(0, MESSAGES_PER_PAGE).map(
    (row): Message => ({
      id: row.id,
      seq: row.seq,
      from: row.sender_id === row.partner_id ? 'partner' : 'customer',
      partnerName: row.name,
      body: row.body,
      photo: row.photo_id ? { id: row.photo_id, width: row.width ?? 0, height: row.height ?? 0 } : null,
      sentAt: row.sent_at.toISOString(),
      readAt: row.read_at?.toISOString() ?? null,
    }),
  );
  return { messages: messages.reverse(), hasOlder: rows.length > MESSAGES_PER_PAGE };
}

export async function readPage(reader: Reader, before: number | undefined): Promise<MessagePage> {
  const { seq } = await openChat(reader);
  return selectMessages(reader, sql`seq < ${before ?? seq + 1}`);
}

/** The changes since `after`, or the latest page for a reader who has none or is more than a page behind. */
export async function readChat(reader: Reader, after: number | undefined): Promise<ChatUpdate> {
  const head = await openChat(reader);
  if (after === head.seq) return { ...head, after, messages: [], hasOlder: false };
  if (after !== undefined && after < head.seq) {
    const changed = await selectMessages(reader, sql`changed_seq > ${after} and seq <= ${head.seq}`);
    if (!changed.hasOlder) return { ...head, ...changed, after };
  }
  return { ...head, ...(await selectMessages(reader, sql`seq <= ${head.seq}`)), after: null };
}
