import { DAY_MS, MINUTE_MS } from '@errand/domain';
import { decodeJwt, SignJWT, UnsecuredJWT } from 'jose';
import { describe, expect, test } from 'vitest';
import { signIn } from './support/people';
import { refusal, useWorld } from './support/use-world';

const world = await useWorld();
const SPELLINGS = ['+91 98765 43210', '0091 9876543210', '098765 43210'];

describe('signing in', () => {
  test('gives one customer account to every spelling of a number or an address', async () => {
    const ids = async (spellings) => {
      const found = new Set();
      for (const identifier of spellings) found.add((await signIn(world.client(), identifier)).id);
      return found.size;
    };
    expect([await ids(SPELLINGS), await ids(['Someone@Example.org', ' someone@example.ORG '])]).toEqual([1, 1]);
    expect((await signIn(world.client(), '(98765) 43210')).account).toMatchObject({
      role: 'customer',
      phone: '+919876543210',
      profile: null,
    });
    expect((await signIn(world.client(), '(213) 373-4253', 'US')).account.phone).toBe('+12133734253');
    expect((await signIn(world.client(), '0091 9876543210', 'US')).account.phone).toBe('+919876543210');
    expect(await refusal(world.client().api.requestCode({ identifier: '12345' }))).toBe('identifier_invalid');
  });

  test('counts failures across spellings and new codes, and forgets them after 15 minutes', async () => {
    const { api } = world.client();
    for (let failure = 0; failure < 5; failure++) {
      const identifier = SPELLINGS[failure % 3];
      world.nextCodes.push('111111');
      await api.requestCode({ identifier });
      expect(await refusal(api.signIn({ identifier, code: '222222' }))).toBe('sign_in_code_wrong');
    }
    expect(await refusal(signIn(world.client(), SPELLINGS[0]))).toBe('sign_in_locked');
    await world.advance(15 * MINUTE_MS);
    expect(await refusal(signIn(world.client(), SPELLINGS[0]))).toBe('accepted');
  });

  test('takes a code whole, once, for 10 minutes, though a lost reply can be asked for again', async () => {
    const { api } = world.client();
    const proof = { identifier: SPELLINGS[0], code: '012345' };
    world.nextCodes.push('012345', '012345');
    expect((await api.requestCode(proof)).demoCode).toBe('012345');
    await world.advance(10 * MINUTE_MS);
    expect(await refusal(api.signIn(proof))).toBe('sign_in_code_wrong');

    await api.requestCode(proof);
    expect(await refusal(api.signIn({ ...proof, code: '12345' }))).toBe('invalid_request');
    const intent = { idempotencyKey: 'one-tap-on-sign-in' };
    expect(await api.signIn(proof, intent)).toEqual(await api.signIn(proof, intent));
    expect(await refusal(api.signIn(proof))).toBe('sign_in_code_wrong');
  });

  test('never lets a client pick its role', async () => {
    const { api } = world.client();
    const { demoCode: code } = await api.requestCode({ identifier: 'someone@example.org' });
    expect((await api.signIn({ identifier: 'someone@example.org', code, role: 'staff' })).account.role).toBe(
      'customer',
    );
  });
});

describe('a token', () => {
  test('names the account’s subject, and is useless forged or after 90 days', async () => {
    const person = await world.customer();
    const claims = decodeJwt(person.token);
    expect(await world.db.selectFrom('users').select('auth_subject').execute()).toEqual([{ auth_subject: claims.sub }]);

    const forged = await new SignJWT(claims).setProtectedHeader({ alg: 'HS256' }).sign(Buffer.from('x'.repeat(32)));
    for (const token of [forged, new UnsecuredJWT(claims).encode(), 'nonsense']) {
      const forger = world.client();
      forger.session.token = token;
      expect(await refusal(forger.api.getAccount())).toBe('unauthenticated');
    }
    await world.advance(90 * DAY_MS);
    expect(await refusal(person.api.getAccount())).toBe('unauthenticated');
  });

  test('ends with its socket on signing out, leaving other devices signed in', async () => {
    const phone = await world.customer();
    const laptop = await signIn(world.client(), phone.identifier);
    const feeds = [phone, laptop].map((device) => device.follow('feed', device.id));
    await expect.poll(() => feeds.map(({ events }) => events.length)).toEqual([1, 1]);

    await phone.api.signOut();
    await expect.poll(() => phone.live.link.status).toBe('stopped');
    expect([await refusal(phone.api.getAccount()), await refusal(laptop.api.getAccount())]).toEqual([
      'unauthenticated',
      'accepted',
    ]);
    expect(laptop.live.link.status).toBe('live');
  });
});

test('the second identifier is added by proving it, unless it is someone else’s', async () => {
  const [person] = [await world.customer(), await world.customer({ identifier: '+919876543211' })];
  const add = async (identifier) =>
    person.api.addIdentifier({
      identifier,
      code: (await person.api.requestCode({ identifier, purpose: 'add_identifier' })).demoCode,
    });
  expect([await refusal(add('98765 43211')), await refusal(add('other@example.org'))]).toEqual([
    'identifier_taken',
    'identifier_already_set',
  ]);
  expect(await add('98765 43210')).toMatchObject({ phone: '+919876543210', email: person.identifier });
  expect((await signIn(world.client(), SPELLINGS[0])).id).toBe(person.id);
});

test('a business profile needs its name', async () => {
  const { api } = await world.customer();
  const business = { name: 'Test Owner', accountType: 'business', businessName: ' ' };
  await expect(api.saveProfile(business)).rejects.toMatchObject({ details: { field: 'businessName' } });
  expect((await api.saveProfile({ ...business, businessName: 'Test Stores' })).profile.businessName).toBe(
    'Test Stores',
  );
});
