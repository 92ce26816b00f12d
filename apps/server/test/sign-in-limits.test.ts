import { randomUUID } from 'node:crypto';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@errand/domain';
import { afterAll, describe, expect, test } from 'vitest';
import { startServer } from '../src/cli/start-server';
import { MAX_SOCKETS_PER_ACCOUNT, MAX_UNGREETED_PER_NETWORK } from '../src/transport/connection';
import { STRANGERS_PER_NETWORK } from '../src/transport/gate';
import { openSocket, requestFor, sendRaw } from './support/raw-http';
import { useWorld } from './support/use-world';

// As under `serve` behind one proxy, but with codes shown, so that no mail has to be read.
const world = await useWorld({ settings: { demo: null, proxyHops: 1 } });
const second = await startServer({ ...world.services }, { host: '127.0.0.1', port: 0 });
afterAll(() => second.stop());

const VICTIM = 'victim@errand.example';
const [HOME, ELSEWHERE] = ['192.0.2.1', '198.51.100.1'];
let turn = 0;

/** Requests go to each server in turn. The proxy appends the true address to whatever the caller claimed. */
function from(address: string) {
  const askerKey = randomUUID();
  async function call(name, input) {
    const request = requestFor(name, { askerKey, ...input });
    request.headers['x-forwarded-for'] = `203.0.113.${++turn % 250}, ${address}`;
    return sendRaw(turn % 2 ? world.url : `http://127.0.0.1:${second.port}`, request);
  }
  const outcome = async (name, input) => (await call(name, input)).code || 'accepted';
  return {
    ask: (identifier) => outcome('requestCode', { identifier }),
    guess: (identifier) => outcome('signIn', { identifier, code: '000000' }),
    async getCode(identifier) {
      const code = JSON.parse((await call('requestCode', { identifier })).text).demoCode;
      return () => outcome('signIn', { identifier, code });
    },
  };
}

/** How many of each outcome, when all are sent at once. */
async function tally(count: number, send) {
  const counts = {};
  for (const outcome of await Promise.all(Array.from({ length: count }, (_, index) => send(index))))
    counts[outcome] = (counts[outcome] ?? 0) + 1;
  return counts;
}

describe('across two servers and behind a proxy, code requests', () => {
  test('are limited for each identifier, and one address cannot use up its share or cancel its code', async () => {
    const enterCode = await from(HOME).getCode(VICTIM);
    expect(await tally(20, () => from(ELSEWHERE).ask(VICTIM))).toEqual({ accepted: 5, rate_limited: 15 });
    expect([await enterCode(), await from(HOME).ask(VICTIM)]).toEqual(['accepted', 'accepted']);
    expect(await tally(9, (n) => from(`10.0.0.${n}`).ask(VICTIM))).toEqual({ accepted: 5, rate_limited: 4 });
    await world.advance(15 * MINUTE_MS);
    expect(await from(ELSEWHERE).ask(VICTIM)).toBe('accepted');
  });

  test('are limited for each network, however its addresses are written, and in total', async () => {
    const ask = (address, n) => from(address).ask(`${n}@errand.example`);
    expect(await tally(104, (n) => ask(`2001:db8:1:${n}::${n}`, n))).toEqual({ accepted: 100, rate_limited: 4 });
    expect(await ask('2001:db8:2::1', 'neighbour')).toBe('accepted');
    expect(await tally(6, (n) => ask(n % 2 ? HOME : `::ffff:${HOME}`, 'mapped'))).toEqual({
      accepted: 5,
      rate_limited: 1,
    });

    // Only the 106 that were sent have counted toward the total.
    const { numUpdatedRows } = await world.db
      .updateTable('rate_limits')
      .set({ count: 2998 })
      .where('count', '=', 106)
      .executeTakeFirst();
    expect(numUpdatedRows).toBe(1n);
    expect(await tally(5, (n) => ask(`10.0.0.${n}`, `late-${n}`))).toEqual({ accepted: 2, rate_limited: 3 });
    await world.advance(HOUR_MS);
    expect(await ask('2001:db8:1::1', 'later')).toBe('accepted');
  });
});

describe('wrong guesses', () => {
  test('lock out the address that makes them, and not the owner', async () => {
    for (let round = 0; round < 3; round++) {
      expect(await tally(8, () => from(ELSEWHERE).guess(VICTIM))).toEqual({ sign_in_code_wrong: 5, sign_in_locked: 3 });
      await world.advance(15 * MINUTE_MS);
    }
    expect(await from(ELSEWHERE).guess(VICTIM)).toBe('sign_in_locked');
    expect(await (await from(HOME).getCode(VICTIM))()).toBe('accepted');
  });

  test('are limited for each address over all identifiers', async () => {
    const guesses = await tally(103, (n) => from(ELSEWHERE).guess(`${n}@errand.example`));
    expect(guesses).toEqual({ sign_in_code_wrong: 100, sign_in_locked: 3 });
  });

  test('are limited to 50 a day for each identifier over all addresses', async () => {
    expect(await tally(53, (n) => from(`10.0.0.${n}`).guess(VICTIM))).toEqual({
      sign_in_code_wrong: 50,
      sign_in_locked: 3,
    });
    expect(await (await from(HOME).getCode(VICTIM))()).toBe('sign_in_locked');
    await world.advance(DAY_MS);
    expect(await (await from(HOME).getCode(VICTIM))()).toBe('accepted');
  });
});

test('a flood without an account is limited by address, and spares those signed in there', async () => {
  const { token } = await world.customer();
  const get = async (path, address, headers = {}) =>
    (await sendRaw(world.url, { path, headers: { 'x-forwarded-for': address, ...headers } })).status;
  const flooder = '198.51.100.7';
  for (let sent = 0; sent < STRANGERS_PER_NETWORK.count; sent += 100)
    expect(await tally(100, (n) => get(n % 2 ? '/v1/account' : '/nothing', flooder))).toEqual({ 401: 50, 404: 50 });

  expect([await get('/v1/config', flooder), await get('/healthz', flooder)]).toEqual([429, 429]);
  expect(await openSocket(world.url, { 'x-forwarded-for': flooder }).ask({ type: 'hello', token })).toEqual({
    closed: 1006,
  });
  expect([
    await get('/v1/account', flooder, { authorization: `Bearer ${token}` }),
    await get('/v1/config', HOME),
  ]).toEqual([200, 200]);
});

test('sockets are limited by address until they say hello, and then by account', async () => {
  const hello = { type: 'hello', token: (await world.customer()).token };
  const open = (address) => openSocket(world.url, { 'x-forwarded-for': address });
  const silent = Array.from({ length: MAX_UNGREETED_PER_NETWORK }, () => open(ELSEWHERE));
  await Promise.all(silent.map(({ opened }) => opened));
  expect(await open(ELSEWHERE).ask(hello)).toEqual({ closed: 1006 });

  const answers = await tally(MAX_SOCKETS_PER_ACCOUNT, async (n) => (await silent[n].ask(hello)).type);
  expect(answers).toEqual({ welcome: MAX_SOCKETS_PER_ACCOUNT });
  expect(await open(ELSEWHERE).ask(hello)).toEqual({ closed: 1013 });
  for (const { socket } of silent) socket.terminate();
  await expect.poll(async () => (await open(ELSEWHERE).ask(hello)).type).toBe('welcome');
});
