import { MINUTE_MS } from '@errand/domain';
import { expect, test } from 'vitest';
import { pathOf, press, see, useStage } from '../support/stage';

const { world, openConsole } = await useStage();

async function signInAs(page, identifier) {
  await page.getByLabel('E-mail address or phone number').fill(identifier);
  await press(page, 'Send the code');
  const [code] = (await page.getByRole('note').innerText()).match(/\d{6}/);
  await page.getByLabel('Code', { exact: true }).fill(code);
  await press(page, /^Sign in$/);
}

test('only staff get in, and a link into the console survives signing in', async () => {
  const [customer, staff] = [await world.customer(), await world.staff()];
  const page = await openConsole(null, '/reviews');
  const stored = () => page.evaluate(() => Object.keys(localStorage).filter((key) => /session|token/.test(key)));

  await signInAs(page, customer.identifier);
  await see(page, 'This isn’t a staff account');
  expect(await stored()).toEqual([]);

  await signInAs(page, staff.identifier);
  await see(page, 'Nothing to review');
  expect(pathOf(page)).toBe('/console/reviews');
  expect(await stored()).toEqual(['errand.console.session']);

  await press(page, 'Sign out');
  await see(page, 'Sign in to the console');
  expect(await stored()).toEqual([]);
});

test('a console that nobody touches for an hour warns, then signs out, although it keeps polling', async () => {
  const staff = await world.staff();
  const page = await openConsole(staff, '/', { prepare: (tab) => tab.clock.install() });
  await see(page, 'Nothing needs a person');
  await page.clock.fastForward(58 * MINUTE_MS);
  await see(page, 'Still there?');
  await page.keyboard.press('Shift');
  await page.getByText('Still there?').waitFor({ state: 'hidden' });

  await page.clock.fastForward(58 * MINUTE_MS);
  await see(page, 'Still there?');
  await page.clock.fastForward(2 * MINUTE_MS);
  await see(page, 'the console went untouched for an hour');
  await expect(staff.api.getAccount()).rejects.toMatchObject({ code: 'unauthenticated' });
});

test('the console is served under the app’s policy, with its hashed files kept for good', async () => {
  const get = (path) => fetch(world.url + path, { headers: { accept: 'text/html' }, redirect: 'manual' });
  expect((await get('/console')).headers.get('location')).toBe('/console/');

  const deepLink = await get('/console/tasks/anything');
  expect(deepLink.headers.get('content-security-policy')).toContain("script-src 'self'");
  expect(deepLink.headers.get('cache-control')).toBe('no-cache');
  const [script] = (await deepLink.text()).match(/\/console\/assets\/[^"]+\.js/);
  expect((await get(script)).headers.get('cache-control')).toContain('immutable');
});
