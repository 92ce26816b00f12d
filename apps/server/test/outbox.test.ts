import { randomUUID } from 'node:crypto';
import { applyChatUpdate, memoryOutboxStore, Outbox } from '@errand/client';
import { expect, onTestFinished, test } from 'vitest';
import WebSocket from 'ws';
import { bodiesOf, say, twoOnATask } from './support/messages';
import { picture } from './support/pictures';
import { useWorld } from './support/use-world';

const world = await useWorld();

/** The app of `person` on a link that the test can spoil. Give it an earlier run's store to restart it. */
async function openApp(person, { store = memoryOutboxStore(), signal = 'good', heartbeatMs = undefined } = {}) {
  const link = { signal, lostReplies: 0 };
  class Socket extends WebSocket {
    /** With no signal a socket stays open and hears nothing, as on a phone. */
    emit(event, ...args) {
      return event === 'message' && link.signal === 'none' ? false : super.emit(event, ...args);
    }
  }
  async function flakyFetch(...request) {
    if (link.signal === 'none') throw new TypeError('No network');
    const response = await fetch(...request);
    if (link.signal === 'good') return response;
    link.lostReplies++;
    throw new TypeError('The reply was lost');
  }
  const client = world.client({ fetch: flakyFetch, WebSocket: Socket, heartbeatMs });
  client.session.token = person.token;
  const outbox = new Outbox(client, { store, newId: randomUUID });
  await outbox.start();
  client.live.link.start();
  const close = () => {
    outbox.stop();
    client.live.link.stop();
  };
  onTestFinished(close);
  async function reconnect() {
    client.live.link.drop();
    client.live.link.check();
    await expect.poll(() => client.live.link.status).toBe('live');
  }
  return { client, outbox, store, link, close, reconnect };
}

test('a message whose reply is lost arrives once, and the same text sent on purpose is a second one', async () => {
  const { customer, taskId, delivered } = await twoOnATask(world);
  const { outbox, link, reconnect } = await openApp(customer, { signal: 'loses replies' });
  await outbox.add({ taskId, body: 'hi' });
  for (const times of [1, 2, 3]) {
    await reconnect();
    await expect.poll(() => link.lostReplies).toBeGreaterThanOrEqual(times);
  }
  expect(outbox.messages).toHaveLength(1);
  link.signal = 'good';
  await reconnect();
  await expect.poll(() => outbox.messages).toEqual([]);
  const bothSides = async () => [bodiesOf(await customer.api.getChat({ taskId })), await delivered()];
  expect(await bothSides()).toEqual([['hi'], ['hi']]);

  await outbox.add({ taskId, body: 'hi' });
  await expect.poll(bothSides).toEqual([
    ['hi', 'hi'],
    ['hi', 'hi'],
  ]);
});

test('text and photos written offline outlive a restart and arrive in order, as does what the partner did', async () => {
  const { customer, partner, taskId, delivered } = await twoOnATask(world);
  const before = await openApp(customer, { signal: 'none' });
  const photo = { bytes: await picture().jpeg().toBuffer(), width: 64, height: 48 };
  await Promise.all(
    [{ body: '1' }, { body: '2', photo }, { body: '3' }].map((one) => before.outbox.add({ taskId, ...one })),
  );
  before.close();
  await say(partner, taskId, 'They only have the large box');
  await partner.api.requestExtra({ taskId, amountMinor: 5000, reason: 'A longer queue' });

  const { client, link, store, reconnect } = await openApp(customer, { store: before.store, signal: 'none' });
  let [chat, task] = [];
  client.live.follow('chat', taskId, { onEvent: (update) => (chat = applyChatUpdate(chat, update)) });
  client.live.follow('task', taskId, { onEvent: (view) => (task = view) });
  link.signal = 'good';
  await reconnect();

  const all = ['They only have the large box', '1', '2', '3'];
  await expect.poll(() => chat && bodiesOf(chat)).toEqual(all);
  expect(await delivered()).toEqual(all);
  expect(task.extras).toMatchObject([{ amountMinor: 5000, status: 'pending' }]);
  const photoId = chat.messages[2].photo.id;
  expect((await partner.api.getPhoto({ photoId })).length).toBeGreaterThan(0);
  await expect.poll(() => store.load()).toEqual([]);
  expect(await store.loadPhoto(photoId)).toBeUndefined();
});

test('a message refused for good keeps its text and reason, holds up nothing, and can be tried again', async () => {
  const { customer, partner, taskId, delivered } = await twoOnATask(world);
  const unheld = await world.book(customer);
  const { outbox, store } = await openApp(customer);
  await outbox.add({ taskId: unheld.id, body: 'Too early' });
  await outbox.add({ taskId, body: 'Not a photo', photo: { bytes: Buffer.from('text'), width: 0, height: 0 } });
  await outbox.add({ taskId, body: 'Still here' });
  await expect.poll(delivered).toEqual(['Still here']);
  await expect
    .poll(async () => (await store.load()).map(({ body, refusal }) => [body, refusal?.code]))
    .toEqual([
      ['Too early', 'chat_closed'],
      ['Not a photo', 'photo_unreadable'],
    ]);

  const { completionCode: code } = (await customer.api.getTask({ taskId })).forCustomer;
  await partner.api.completeTask({ taskId, code });
  const next = await world.partner();
  await partner.api.goOffline();
  await world.advance(60_000);
  await next.api.acceptOffer({ taskId: unheld.id });
  await outbox.retry(outbox.messages[0].id);
  await expect.poll(async () => bodiesOf(await next.api.getChat({ taskId: unheld.id }))).toEqual(['Too early']);
});

test('a message that cannot be stored is not queued, and the next one is', async () => {
  const { customer, taskId, delivered } = await twoOnATask(world);
  const store = { ...memoryOutboxStore(), savePhoto: () => Promise.reject(new Error('Disk full')) };
  const { outbox } = await openApp(customer, { store });
  await expect(outbox.add({ taskId, photo: { bytes: new Uint8Array(1), width: 1, height: 1 } })).rejects.toThrow(
    'full',
  );
  await outbox.add({ taskId, body: 'Words instead' });
  await expect.poll(delivered).toEqual(['Words instead']);
});

test('the heartbeat notices a link that has gone silent, and what was missed comes on reconnecting', async () => {
  const { customer, partner, taskId } = await twoOnATask(world);
  const { client, link } = await openApp(customer, { heartbeatMs: 500 });
  const updates = [];
  client.live.follow('chat', taskId, { onEvent: (update) => updates.push(update) });
  await expect.poll(() => updates).toHaveLength(1);

  link.signal = 'none';
  await say(partner, taskId, 'Into the silence');
  await expect.poll(() => client.live.link.status).toBe('offline');
  link.signal = 'good';
  await expect.poll(() => updates.flatMap(bodiesOf)).toEqual(['Into the silence']);
});
