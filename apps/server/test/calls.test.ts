import { describe, expect, test } from 'vitest';
import { answerCalls } from '../src/demo/answer-calls';
import { refusal, useWorld } from './support/use-world';

const iceServers = [{ urls: ['stun:127.0.0.1:3478'] }];
const world = await useWorld({ settings: { iceServers } });

const offer = (length = 100) => ({ type: 'offer', sdp: `${'v'.repeat(length - 2)}\r\n` });
const storedSignals = () => world.db.selectFrom('call_signals').selectAll().execute();
const signalsIn = (heard) => heard.events.flatMap(({ signals }) => signals);
const feedOf = async (person) => (await person.api.listFeed()).items.map(({ event }) => event.type);
const endReason = async () =>
  (await world.db.selectFrom('call_sessions').selectAll().executeTakeFirstOrThrow()).end_reason;

async function heldTask(status = 'en_route') {
  const [customer, partner] = [await world.customer(), await world.partner()];
  const task = await world.bookUntil(status, customer, partner);
  return { customer, partner, task, taskId: task.id };
}

async function ringing(status?: string) {
  const held = await heldTask(status);
  return { ...held, meetingRef: (await held.customer.api.startCall({ taskId: held.taskId })).meetingRef };
}

async function answered(status?: string) {
  const call = await ringing(status);
  const { customer, partner, meetingRef } = call;
  await customer.api.joinCall({ meetingRef });
  const { round } = (await partner.api.joinCall({ meetingRef })).call;
  const send = (person, signals, options?) => person.api.sendCallSignals({ meetingRef, round, signals }, options);
  return { ...call, send };
}

describe('ringing', () => {
  test('the callee is told, finds the call again, and answers by joining', async () => {
    const { customer, partner, meetingRef } = await ringing();
    expect((await customer.api.joinCall({ meetingRef })).call.status).toBe('ringing');
    expect(await feedOf(partner)).toContain('incoming_call');
    expect((await partner.api.listLiveCalls()).calls).toMatchObject([
      { meetingRef, status: 'ringing', isCaller: false },
    ]);
    expect(await partner.api.joinCall({ meetingRef })).toMatchObject({ call: { status: 'active' }, iceServers });
  });

  test('both calling at once makes one call', async () => {
    const { customer, partner, taskId } = await heldTask();
    const [first, second] = await Promise.all([customer, partner].map(({ api }) => api.startCall({ taskId })));
    expect(first.meetingRef).toBe(second.meetingRef);
    expect(first.isCaller).toBe(!second.isCaller);
  });

  test('a call rings out after 45 seconds, across a restart, and the callee is told once', async () => {
    const { partner, meetingRef } = await ringing();
    await world.advance(44_000);
    expect(await endReason()).toBeNull();
    await world.restart();
    await world.advance(1000);
    await world.advance(1000);
    expect((await partner.api.joinCall({ meetingRef })).call).toMatchObject({ endReason: 'missed', answeredAt: null });
    expect((await feedOf(partner)).filter((type) => type === 'missed_call')).toHaveLength(1);
  });

  test('a declined call is not a missed one, but one that the caller gave up is', async () => {
    const { customer, partner, taskId, meetingRef } = await ringing();
    expect((await partner.api.endCall({ meetingRef, how: 'decline' })).endReason).toBe('declined');
    expect(await feedOf(partner)).not.toContain('missed_call');
    const again = await customer.api.startCall({ taskId });
    expect((await customer.api.endCall({ meetingRef: again.meetingRef, how: 'hang_up' })).endReason).toBe('cancelled');
    expect(await feedOf(partner)).toContain('missed_call');
  });

  test('declining on a second device leaves an answered call alone', async () => {
    const { partner, meetingRef } = await answered();
    expect((await partner.api.endCall({ meetingRef, how: 'decline' })).status).toBe('active');
  });

  test('one person rings at most ten times in five minutes', async () => {
    const { customer, taskId } = await heldTask();
    for (let rings = 0; rings < 10; rings++) {
      const { meetingRef } = await customer.api.startCall({ taskId });
      await customer.api.endCall({ meetingRef, how: 'hang_up' });
    }
    expect(await refusal(customer.api.startCall({ taskId }))).toBe('rate_limited');
    await world.advance(5 * 60_000);
    expect(await refusal(customer.api.startCall({ taskId }))).toBe('accepted');
  });
});

describe('signals', () => {
  test('reach only the other party, whole, once and in order, across a drop', async () => {
    const { customer, partner, meetingRef, send } = await answered();
    const [own, heard] = [customer.follow('call', meetingRef), partner.follow('call', meetingRef)];
    await send(customer, [offer(20_000)]);
    await expect.poll(() => signalsIn(heard)).toHaveLength(1);

    partner.live.link.stop();
    const retried = { idempotencyKey: 'the reply was lost' };
    await send(customer, [{ type: 'restart' }], retried);
    await send(customer, [{ type: 'restart' }], retried);
    await send(customer, [offer(50)]);
    partner.live.link.start();
    await send(partner, [{ type: 'answer', sdp: 'v' }]);

    await expect.poll(() => signalsIn(heard)).toEqual([offer(20_000), { type: 'restart' }, offer(50)]);
    await expect.poll(() => signalsIn(own)).toEqual([{ type: 'answer', sdp: 'v' }]);
  });

  test('of an earlier round, or an ended call, are not kept', async () => {
    const { customer, partner, meetingRef, send } = await answered();
    await send(customer, [offer()]);
    const { round } = (await partner.api.joinCall({ meetingRef })).call;
    await send(customer, [offer()]);
    expect(await storedSignals()).toEqual([]);

    await customer.api.sendCallSignals({ meetingRef, round, signals: [offer()] });
    expect(await storedSignals()).toHaveLength(1);
    await partner.api.endCall({ meetingRef, how: 'hang_up' });
    await customer.api.sendCallSignals({ meetingRef, round, signals: [offer()] });
    expect(await storedSignals()).toEqual([]);
  });

  test('are limited in size and in all', async () => {
    const { customer, partner, send } = await answered();
    expect(await refusal(send(customer, [offer(32_001)]))).toBe('invalid_request');
    for (let sent = 0; sent < 16; sent++) await send(customer, [offer(32_000)]);
    expect(await refusal(send(customer, [offer(32_000)]))).toBe('call_limit_reached');
    expect(await refusal(send(partner, [offer(32_000)]))).toBe('accepted');
  });
});

describe('access', () => {
  test('a third account cannot call, join, signal, end or listen', async () => {
    const { customer, taskId, meetingRef, send } = await answered();
    await send(customer, [offer()]);
    for (const stranger of [await world.customer(), await world.partner({ at: null })]) {
      const heard = stranger.follow('call', meetingRef);
      const attempts = [
        stranger.api.startCall({ taskId }),
        stranger.api.joinCall({ meetingRef }),
        stranger.api.stayInCall({ meetingRef }),
        stranger.api.endCall({ meetingRef, how: 'hang_up' }),
        send(stranger, [offer()]),
      ];
      expect(await Promise.all(attempts.map(refusal))).toEqual(attempts.map(() => 'not_found'));
      expect((await stranger.api.listLiveCalls()).calls).toEqual([]);
      await expect.poll(() => heard).toMatchObject({ closed: 'not_found', events: [] });
    }
    expect(await refusal((await world.staff()).api.joinCall({ meetingRef }))).toBe('forbidden');
  });

  test('with the gate off, nobody starts or joins a call, but it can still be ended', async () => {
    const { customer, partner, taskId, meetingRef } = await ringing();
    await world.db.insertInto('flags').values({ name: 'video_calls_enabled', is_on: false }).execute();
    expect(await refusal(partner.api.joinCall({ meetingRef }))).toBe('calls_disabled');
    expect((await customer.api.endCall({ meetingRef, how: 'hang_up' })).status).toBe('ended');
    expect(await refusal(customer.api.startCall({ taskId }))).toBe('calls_disabled');
  });

  test('a simulated partner answers with the test stream, which only a demo allows', async () => {
    const { customer, partner, meetingRef } = await ringing();
    await world.advance(5000);
    const { settings } = world.services;
    const { demo } = settings;
    settings.demo = null;
    const outsideDemo = await refusal(answerCalls(partner));
    settings.demo = demo;
    expect(outsideDemo).toBe('forbidden');

    await answerCalls(partner);
    expect((await customer.api.joinCall({ meetingRef })).call).toMatchObject({ status: 'active', hasTestStream: true });
  });
});

describe('ending', () => {
  test('a call lasts while either side is there, and ends 90 seconds after both have gone', async () => {
    const { customer, partner, meetingRef, send } = await answered();
    await send(customer, [offer()]);
    await world.advance(80_000);
    await partner.api.stayInCall({ meetingRef });
    await world.advance(89_000);
    expect(await endReason()).toBeNull();
    await world.advance(1000);
    expect(await endReason()).toBe('abandoned');
    expect(await storedSignals()).toEqual([]);
  });

  test('a call goes on as its task does', async () => {
    const { partner, taskId } = await answered('assigned');
    await partner.api.setOff({ taskId });
    expect(await endReason()).toBeNull();
  });

  test.each([
    [
      'completed',
      'on_task',
      ({ partner, taskId, task }) => partner.api.completeTask({ taskId, code: task.forCustomer.completionCode }),
    ],
    ['cancelled', 'en_route', ({ customer, taskId }) => customer.api.cancelTask({ taskId, feeMinor: 4900 })],
    ['given back', 'en_route', ({ partner, taskId }) => partner.api.giveBack({ taskId })],
  ])('a call ends when its task is %s, and no other can start', async (_, status, endTask) => {
    const call = await answered(status);
    const { customer, partner, taskId, meetingRef, send } = call;
    const heard = partner.follow('call', meetingRef);
    await send(customer, [offer()]);
    await endTask(call);
    await expect.poll(() => heard.events.at(-1)?.call.endReason).toBe('task_ended');
    expect(await storedSignals()).toEqual([]);
    expect(await refusal(customer.api.startCall({ taskId }))).toBe('not_allowed_now');
  });
});
