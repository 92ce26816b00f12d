import { MINUTE_MS } from '@errand/domain';
import { expect, test } from 'vitest';
import { signIn } from '../../apps/server/test/support/people';
import { refusal } from '../../apps/server/test/support/use-world';
import { press, see, useStage } from '../support/stage';

const { world, open } = await useStage();

test('other devices are signed out after a fresh code, and this one stays in under a new token', async () => {
  const here = await world.customer();
  const lost = await signIn(world.client(), here.identifier);
  await world.advance(20 * MINUTE_MS);
  const page = await open(here, '/account');
  await press(page, 'Signed-in devices');
  await see(page, 'Another device');
  await press(page, 'Sign out other devices');
  await see(page, 'Confirm it’s you');
  await press(page, 'Send code');
  await press(page, 'Use this code');
  await press(page, 'Sign out other devices');
  await see(page, 'You’re signed in on this device only.');
  for (const { api } of [here, lost]) expect(await refusal(api.getAccount())).toBe('unauthenticated');

  await page.goto('/add-identifier');
  await page.getByRole('textbox', { name: 'Phone number' }).waitFor();
});
