import { expect, test } from 'vitest';
import { pathOf, press, see, useStage } from '../support/stage';

const { world, open } = await useStage();

test('a new customer signs in with a number from another country and a code that starts with zero', async () => {
  const page = await open(null, '/tasks');
  await page.getByLabel('Phone number').fill('123');
  await press(page, 'Send code');
  await see(page, 'Enter a valid phone number.');

  await press(page, 'Country: India');
  await page.getByLabel('Search by name or code').fill('united k');
  await press(page, 'United Kingdom', 'radio');
  await page.getByLabel('Phone number').fill('07400 123456');
  world.nextCodes.push('012345');
  await press(page, 'Send code');
  await see(page, '+447400123456');
  await see(page, 'Your code is 012345');

  await page.getByLabel('6-digit code').fill('12345');
  await press(page, 'Continue');
  await see(page, 'Enter all 6 digits.');
  await page.getByLabel('6-digit code').fill('123450');
  await see(page, 'That code is wrong or has expired.');
  await page.getByLabel('6-digit code').fill('012345');

  await page.getByLabel('Your name').fill('Test Owner');
  await press(page, 'Business', 'radio');
  await press(page, 'Save and continue');
  await see(page, 'This can’t be empty.');
  await page.getByLabel('Business name').fill('Test Stores');
  await press(page, 'Save and continue');
  await press(page, 'Account', 'tab');
  await see(page, 'Test Stores');
});

test('an unreachable server offers a retry that keeps the address, and staff are turned away', async () => {
  const staff = await world.staff();
  const page = await open(null, '/', { prepare: (page) => page.route('**/v1/**', (route) => route.abort()) });
  await see(page, "Can't sign in right now");
  await press(page, 'E-mail', 'tab');
  await page.getByLabel('E-mail address').fill(staff.identifier);
  await page.unroute('**/v1/**');
  await press(page, 'Try again');
  await press(page, 'Send code');
  await press(page, 'Use this code');
  await see(page, 'This app is for customers and partners');
  expect(await page.getByLabel('E-mail address').inputValue()).toBe('');
  expect(await page.evaluate(() => localStorage.getItem('errand.token'))).toBeNull();
});

test('a deleted account’s token and a store that throws both end at Sign in', async () => {
  const gone = await world.customer();
  await gone.api.deleteAccount();
  const breakStore = (page) =>
    page.addInitScript(() => {
      Storage.prototype.getItem = () => {
        throw new Error('locked');
      };
    });
  for (const page of [await open(gone), await open(await world.customer(), '/', { prepare: breakStore })]) {
    await see(page, 'Send code');
    await expect.poll(() => pathOf(page)).toBe('/sign-in');
  }
});

test('a second demo window becomes the partner while the first stays the customer', async () => {
  await world.addDemoAccounts();
  const first = await open(null);
  await press(first, 'Demo customer');
  await see(first, 'What do you need done?');

  const second = await first.context().newPage();
  await second.goto('/');
  await press(second, 'Be the partner');
  await expect.poll(() => pathOf(second)).toBe('/partner');

  await first.goto('/family/new');
  await first.getByLabel('Name').fill('Test Parent');
  await first.getByLabel('Relation').fill('Father');
  await first.getByLabel('Phone number').fill('98765 43210');
  await press(first, 'Save');
  await see(first, 'What do you need done?');
});

test('each role lands on its own home, and a deep link stays where it is', async () => {
  const landings = [
    [await world.customer(), { '/partner/earnings': '/', '/sign-in': '/', '/family': '/family' }, 'Family members'],
    [
      await world.partner({ at: null }),
      { '/': '/partner', '/family': '/partner', '/partner/account': '/partner/account' },
      'Sign out',
    ],
  ] as const;
  for (const [person, paths, lastScreen] of landings) {
    const page = await open(person, '/nowhere');
    await press(page, 'Back to Home');
    await page.getByRole('tab', { name: 'Updates' }).waitFor();
    for (const [from, to] of Object.entries(paths)) {
      await page.goto(from);
      await page.getByRole('button').first().waitFor();
      await expect.poll(() => pathOf(page)).toBe(to);
    }
    await see(page, lastScreen);
  }
});
