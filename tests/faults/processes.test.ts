import { once } from 'node:events';
import { connect } from 'node:net';
import { text } from 'node:stream/consumers';
import { sql } from 'kysely';
import { describe, expect, test } from 'vitest';
import { positionBook } from '../../apps/server/src/geography/position-book';
import { inProcessBus } from '../../apps/server/src/providers/bus';
import { testClock } from '../../apps/server/test/support/clock';
import { checkout, confirm, draftInput, kmFromMarket } from '../../apps/server/test/support/errands';
import { say } from '../../apps/server/test/support/messages';
import { testClient } from '../../apps/server/test/support/people';
import { spawnCli } from '../../apps/server/test/support/serve';
import { refusal } from '../../apps/server/test/support/use-world';
import { holdTask, until, useCluster } from './support/cluster';
import { watch } from './support/watch';

/** Each process rechecks by itself every 10 seconds, so this many rounds fit in this time only if it was told. */
const ROUNDS = 8;
const TOLD_WITHIN_MS = 60_000;

const cluster = await useCluster();
const { db, processes } = cluster;

async function assigned() {
  const [customer, partner] = await Promise.all([cluster.customer(), cluster.partner()]);
  return { customer, partner, taskId: (await cluster.bookUntil('assigned', customer, partner)).id };
}

async function expectToBeTold(playRound: (round: number) => Promise<void>) {
  const startedAtMs = Date.now();
  for (let round = 0; round < ROUNDS; round++) await playRound(round);
  expect(Date.now() - startedAtMs).toBeLessThan(TOLD_WITHIN_MS);
}

/** Opens the person's socket on the second process. Its function tells whether the server has since rejected them. */
async function connected(person) {
  let isRejected = false;
  person.on[1].session.onRejected = () => {
    isRejected = true;
  };
  const feed = watch(person.on[1], 'feed', person.id);
  await until(() => feed.latest);
  return () => isRejected;
}

test('four processes start together on an empty database', async () => {
  await cluster.query(sql`create database empty`);
  const settings = { ...cluster.settings, DATABASE_URL: cluster.postgres.url.replace(/postgres$/, 'empty') };
  const servers = [1, 2, 3, 4].map(() => spawnCli(['serve'], settings));
  const printed = await Promise.all(servers.map((server) => server.printed));
  expect(await Promise.all(servers.map((server) => server.stop()))).toEqual([0, 0, 0, 0]);
  expect(printed).toEqual(servers.map(() => ({ url: expect.any(String) })));
});

describe('between processes', () => {
  test('steps, messages and positions reach a customer on the other one', async () => {
    const { customer, partner, taskId } = await assigned();
    const [task, chat, map] = ['task', 'chat', 'partner_location'].map((kind) => watch(customer.on[0], kind, taskId));
    partner.on[1].live.link.start();
    await until(() => map.latest && partner.on[1].live.link.status === 'live');

    await expectToBeTold(async (round) => {
      await say(partner.on[1], taskId, `Message ${round}`);
      await expect.poll(() => chat.latest?.messages.length).toBe(round + 1);
      await partner.on[1].reportPosition(kmFromMarket(round));
      await expect.poll(() => map.latest.position).toMatchObject(kmFromMarket(round));
    });
    await partner.on[1].api.setOff({ taskId });
    await expect.poll(() => task.latest.status).toBe('en_route');
    await partner.on[1].api.giveBack({ taskId });
    await expect.poll(() => map.latest.position).toBeNull();
  });

  test('the newest position counts, whichever process heard it', async () => {
    const partner = await cluster.partner();
    const clock = testClock(new Date(), false);
    const [earlier, later] = [0, 1].map(() => positionBook(inProcessBus(), clock));
    earlier.report(partner.id, kmFromMarket(2));
    clock.advance(1);
    later.report(partner.id, kmFromMarket(3));
    for (const book of [later, earlier]) {
      await book.flush(db);
      expect(await earlier.latest(db, partner.id)).toMatchObject(kmFromMarket(3));
    }
  });

  test('a timer set by a process that has died is served by the other', async () => {
    const [customer, partner] = await Promise.all([cluster.customer(), cluster.partner()]);
    const feed = watch(partner.on[1], 'feed', partner.id);
    await until(() => feed.latest);
    const order = await checkout(customer.on[0], await customer.on[0].api.saveDraft(draftInput()));
    await confirm(customer.on[0], order, 'capture_late', 2);
    await processes[0].stop('SIGKILL');

    await expect.poll(() => feed.latest.items).toMatchObject([{ taskId: order.task.id, event: { type: 'offer' } }]);
    const task = watch(customer.on[0], 'task', order.task.id);
    await cluster.start(0);
    await partner.on[1].api.acceptOffer({ taskId: order.task.id });
    await expect.poll(() => task.latest?.status).toBe('assigned');
  });

  test('signing out, deletion and suspension on one end tokens and sockets on the other', async () => {
    const staff = await cluster.staff();
    const endings = [
      [cluster.customer, (person) => person.on[0].api.signOut()],
      [cluster.customer, (person) => person.on[0].api.deleteAccount()],
      [cluster.partner, ({ id }) => staff.on[0].api.suspendPartner({ partnerId: id, reason: 'A complaint' })],
    ];
    await expectToBeTold(async (round) => {
      const [enrol, end] = endings[round % endings.length];
      const person = await enrol();
      const isRejected = await connected(person);
      await end(person);
      await expect.poll(isRejected).toBe(true);
      expect(await refusal(person.on[1].api.getAccount())).toBe('unauthenticated');
    });
  });

  test('a bus that reconnects rechecks numbers and tokens at once', async () => {
    const { customer, taskId } = await assigned();
    const task = watch(customer.on[1], 'task', taskId);
    await expectToBeTold(async (round) => {
      const leaver = await cluster.customer();
      const isRejected = await connected(leaver);
      // Changes of which no hint is sent.
      const description = `Edition ${round}`;
      await db.updateTable('tasks').set({ description, version: sql`version + 1` }).where('id', '=', taskId).execute();
      await db.deleteFrom('sessions').where('user_id', '=', leaver.id).execute();
      await cluster.query(
        sql`select pg_terminate_backend(pid) from pg_stat_activity where application_name = 'errand-bus'`,
      );
      await expect.poll(() => [task.latest?.description, isRejected()]).toEqual([description, true]);
    });
  });

  test('one that freezes while it holds a task loses it, and carries on when it thaws', async () => {
    const { customer, partner, taskId } = await assigned();
    const held = await holdTask(cluster, taskId);
    const frozenStep = refusal(partner.on[0].api.setOff({ taskId }));
    await held.untilWaitedOn();
    processes[0].child.kill('SIGSTOP');
    await held.release();

    const cancel = () => refusal(customer.on[1].api.cancelTask({ taskId, feeMinor: 4900 }));
    await expect
      .poll(cancel)
      .toBe('accepted')
      .finally(() => processes[0].child.kill('SIGCONT'));
    expect(['offline', 'unavailable', 'not_allowed_now']).toContain(await frozenStep);
    expect((await customer.on[0].api.getTask({ taskId })).timeline.map(({ move }) => move)).toEqual([
      'book',
      'assign',
      'cancel',
    ]);
  });
});

describe('SIGTERM', () => {
  /** A request whose headers are not yet finished, so its connection is neither idle nor being answered. */
  async function begunRequest({ port }) {
    const socket = connect(port, '127.0.0.1');
    await once(socket, 'connect');
    socket.write('GET /v1/config HTTP/1.1\r\nHost: localhost\r\n');
    return socket;
  }

  test('finishes requests under way, turns new ones away, moves sockets on and keeps positions', async () => {
    const { customer, partner, taskId } = await assigned();
    const [stopping] = processes;
    const task = watch(customer, 'task', taskId);
    const feed = watch(partner.on[0], 'feed', partner.id);
    await until(() => feed.latest && task.latest);
    const late = await begunRequest(stopping);
    // With no second try to hide a failure.
    const direct = testClient(stopping.url);
    direct.session.token = partner.token;
    const held = await holdTask(cluster, taskId);
    const underWay = direct.api.setOff({ taskId });
    await held.untilWaitedOn();
    await direct.api.reportPosition(kmFromMarket(0.25));

    const exited = stopping.stop('SIGTERM');
    await expect.poll(() => partner.on[0].live.link.status).toBe('offline');
    late.write('\r\n');
    expect(await text(late)).toMatch(/^HTTP\/1.1 503.*"code":"unavailable"/s);
    await held.release();
    expect((await underWay).status).toBe('en_route');
    expect(await exited).toBe(0);
    expect(stopping.log()).not.toContain('without waiting');

    await expect.poll(() => task.latest.status).toBe('en_route');
    expect((await customer.on[1].api.getPartnerPosition({ taskId })).position).toMatchObject(kmFromMarket(0.25));
    await cluster.start(0);
    await expect.poll(() => partner.on[0].live.link.status).toBe('live');
  });

  test('does not wait for ever on a client that stalls', async () => {
    const stalled = await begunRequest(processes[0]);
    stalled.on('error', () => {});
    expect(await processes[0].stop('SIGTERM')).toBe(0);
    expect(processes[0].log()).not.toContain('without waiting');
    await cluster.start(0);
  });
});
