import { randomUUID } from 'node:crypto';
import { applyChatUpdate } from '@errand/client';
import { MAX_MESSAGE_LENGTH } from '@errand/contract';
import { expect, test } from 'vitest';
import { kmFromMarket } from './support/errands';
import { bodiesOf, fillChat, say, twoOnATask } from './support/messages';
import { refusal, useWorld } from './support/use-world';

const world = await useWorld();
const chatOf = (heard) => heard.events.reduce(applyChatUpdate, undefined);

test('messages arrive live, count as unread until read, and the sender sees them read', async () => {
  const { customer, partner, taskId } = await twoOnATask(world);
  const [mine, theirs] = [customer.follow('chat', taskId), partner.follow('chat', taskId)];
  const first = await say(customer, taskId, '  Gate 2, please ');
  await say(customer, taskId, '<b>ಧನ್ಯವಾದ</b> 🙏');
  await expect.poll(() => chatOf(theirs)?.unreadCount).toBe(2);
  expect(bodiesOf(chatOf(theirs))).toEqual(['Gate 2, please', '<b>ಧನ್ಯವಾದ</b> 🙏']);
  expect((await partner.api.listTasks({ list: 'active' })).tasks[0].unreadCount).toBe(2);

  await customer.api.markChatRead({ taskId, seq: 100 });
  await partner.api.markChatRead({ taskId, seq: first.seq });
  await expect.poll(() => chatOf(mine)?.messages.map(({ readAt }) => readAt !== null)).toEqual([true, false]);
  await expect.poll(() => chatOf(theirs).unreadCount).toBe(1);
  expect(chatOf(mine).unreadCount).toBe(0);
});

test('the feed gets one item, with no text, for each run of unread messages', async () => {
  const { customer, partner, taskId } = await twoOnATask(world);
  const told = async () => (await customer.api.listFeed()).items.filter(({ event }) => event.type === 'message');
  await say(partner, taskId, 'No mangoes here');
  const { seq } = await say(partner, taskId, 'Trying next door');
  expect((await told()).map(({ event }) => event)).toEqual([{ type: 'message' }]);
  await customer.api.markChatRead({ taskId, seq });
  await say(partner, taskId, 'Found them');
  expect(await told()).toHaveLength(2);
});

test('sent at once from both sides, and repeated, each message gets one number', async () => {
  const { customer, partner, taskId } = await twoOnATask(world);
  const heard = partner.follow('chat', taskId);
  const sends = Array.from({ length: 10 }, (_, n) => ({ taskId, messageId: randomUUID(), body: `${n}` })).flatMap(
    (input, n) => [1, 2].map(() => (n % 2 ? customer : partner).api.sendMessage(input)),
  );
  const [first] = await Promise.all(sends);
  await expect.poll(() => chatOf(heard)?.messages.map(({ seq }) => seq)).toEqual([1, 2, 3, 4, 5, 6, 7, 8, 9, 10]);
  const reused = partner.api.sendMessage({ taskId, messageId: first.id, body: 'Other words' });
  expect(await refusal(reused)).toBe('message_id_reused');
});

test('a reader resumes by number, and one far behind gets the latest page and then pages back', async () => {
  const both = await twoOnATask(world);
  const { customer, taskId } = both;
  await fillChat(world, both, 120);
  const resumed = customer.follow('chat', taskId, 118);
  await expect.poll(() => resumed.events.map(bodiesOf)).toEqual([['Message 119', 'Message 120']]);

  let page = await customer.api.getChat({ taskId, after: 3 });
  expect(page).toMatchObject({ after: null, seq: 120, unreadCount: 60 });
  const bodies = bodiesOf(page);
  while (page.hasOlder) {
    page = await customer.api.listMessages({ taskId, before: page.messages[0].seq });
    bodies.unshift(...bodiesOf(page));
  }
  expect(bodies).toEqual(Array.from({ length: 120 }, (_, n) => `Message ${n + 1}`));
});

test('after a give-back neither partner reads the old conversation, and the customer and staff read all', async () => {
  const { customer, partner: first, taskId } = await twoOnATask(world, 'assigned');
  const second = await world.partner({ name: 'Second Partner', at: kmFromMarket(3) });
  await say(customer, taskId, 'For the first');
  await say(first, taskId, 'From the first');
  const firstHears = first.follow('chat', taskId);
  await expect.poll(() => firstHears.events).toHaveLength(1);
  await first.api.giveBack({ taskId });
  expect(await refusal(say(customer, taskId, 'Anyone?'))).toBe('chat_closed');
  await world.catchUp();
  await second.api.acceptOffer({ taskId });

  expect(await second.api.getChat({ taskId, after: 0 })).toMatchObject({ messages: [], unreadCount: 0 });
  await say(customer, taskId, 'For the second');
  await second.api.markChatRead({ taskId, seq: 100 });
  expect(bodiesOf(await second.api.listMessages({ taskId }))).toEqual(['For the second']);
  await expect.poll(() => firstHears.closed).toBe('not_found');
  expect(firstHears.events).toHaveLength(1);
  expect(await refusal(first.api.getChat({ taskId }))).toBe('not_found');
  expect(await refusal(say(first, taskId, 'Me again'))).toBe('not_found');

  for (const reader of [customer, await world.staff()]) {
    const { messages } = await reader.api.getChat({ taskId });
    expect(messages.map(({ body, partnerName, readAt }) => [body, partnerName, readAt !== null])).toEqual([
      ['For the first', 'Test Partner', false],
      ['From the first', 'Test Partner', false],
      ['For the second', 'Second Partner', true],
    ]);
  }
});

test('once the task ends nothing more is sent, a repeat is still answered, and only the customer reads on', async () => {
  const { customer, partner, taskId } = await twoOnATask(world, 'assigned');
  const sent = await say(customer, taskId, 'Sorry, cancelling');
  await customer.api.cancelTask({ taskId, feeMinor: 4900 });
  expect(await customer.api.sendMessage({ taskId, messageId: sent.id, body: sent.body })).toEqual(sent);
  for (const person of [customer, partner]) expect(await refusal(say(person, taskId, 'Late'))).toBe('chat_closed');
  expect(await refusal(partner.api.listMessages({ taskId }))).toBe('not_found');
  expect(bodiesOf(await customer.api.getChat({ taskId }))).toEqual(['Sorry, cancelling']);
});

test('another customer can neither read, follow, write nor mark a chat', async () => {
  const { taskId } = await twoOnATask(world);
  const other = await world.customer();
  const heard = other.follow('chat', taskId);
  const { getChat, listMessages, markChatRead } = other.api;
  const tries = [
    getChat({ taskId }),
    listMessages({ taskId }),
    markChatRead({ taskId, seq: 1 }),
    say(other, taskId, 'Hi'),
  ];
  expect(await Promise.all(tries.map(refusal))).toEqual(Array(4).fill('not_found'));
  await expect.poll(() => heard.closed).toBe('not_found');
});

test('a message has from 1 to 2,000 characters, or a photo', async () => {
  const { customer, taskId } = await twoOnATask(world);
  const longest = 'ಅ'.repeat(MAX_MESSAGE_LENGTH);
  expect((await say(customer, taskId, longest)).body).toBe(longest);
  for (const body of [`${longest}!`, '  ', null, 'a\0b']) {
    expect(await refusal(say(customer, taskId, body))).toBe('invalid_request');
  }
});
