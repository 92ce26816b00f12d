import { checks } from '../../../tests/acceptance/checks';
import { eventually, open } from './support/driver';
import { phone } from './support/phone';
import { useWorld } from './support/world';

const world = useWorld();

for (const [title, check] of checks) test(title, () => check({ world, open, expect, eventually }));

test('a secure store that throws leads to Sign in, and signing in still works', async () => {
  const customer = await world.customer();
  phone.isKeychainBroken = true;
  const app = await open(customer, '/tasks');
  await app.press('E-mail', 'tab');
  await app.type('E-mail address', customer.identifier);
  await app.press('Send code');
  await app.press('Use this code');
  await app.see('What do you need done?');
});

test('a deleted account’s token leads to Sign in, and is erased', async () => {
  const customer = await world.customer();
  await customer.api.deleteAccount();
  const app = await open(customer, '/tasks');
  await app.see('Send code');
  await eventually(() => phone.keychain.size, 0);
});
