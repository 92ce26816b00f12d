import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';

export const say = (person, taskId, body, photoId?) =>
  person.api.sendMessage({ taskId, messageId: randomUUID(), body, photoId });

export const bodiesOf = ({ messages }) => messages.map((message) => message.body);

/** A customer and a partner who share a task, and the chat as the partner gets it. */
export async function twoOnATask(world, status = 'on_task', names = {}) {
  const customer = await world.customer({ name: names.customer });
  const partner = await world.partner({ name: names.partner });
  const { id: taskId } = await world.bookUntil(status, customer, partner);
  return { customer, partner, taskId, delivered: async () => bodiesOf(await partner.api.getChat({ taskId })) };
}

/** Fills an empty chat with "Message 1" onwards, from each side in turn, far quicker than sending them. */
export async function fillChat({ db, clock }, { customer, partner, taskId }, count: number) {
  await db.insertInto('chats').values({ task_id: taskId, seq: count }).execute();
  await sql`
    insert into messages (task_id, seq, changed_seq, id, partner_id, sender_id, body, sent_at)
    select ${taskId}, n, n, gen_random_uuid(), ${partner.id},
      case when n % 2 = 0 then ${partner.id}::uuid else ${customer.id}::uuid end, 'Message ' || n,
      ${clock.now()}::timestamptz - (${count} - n) * interval '2 minutes'
    from generate_series(1, ${count}::integer) n`.execute(db);
}
