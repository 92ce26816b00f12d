import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { TOWN } from '../../apps/server/test/geography/support';
import { createTestLocation } from '../../apps/server/test/support/database';
import { checkout, confirm, draftInput } from '../../apps/server/test/support/errands';
import { testClient } from '../../apps/server/test/support/people';
import { runCli, serveSettings, signInByMail, spawnCli, startMailbox } from '../../apps/server/test/support/serve';
import { refusal } from '../../apps/server/test/support/use-world';

test('serve signs people in by e-mail, has none of the demo’s shortcuts, and waits for confirmed rates', async () => {
  const [place, mailbox] = await Promise.all([createTestLocation(), startMailbox()]);
  const settings = serveSettings(place.location.url, mailbox.url, place.dataDir);
  const serving = spawnCli(['serve'], settings);
  onTestFinished(() => serving.stop().then(place.remove));
  const url = (await serving.printed).url.replace('localhost', '127.0.0.1');
  const { api } = testClient(url);
  expect(await api.getConfig()).toMatchObject({ demo: null, signInMethods: ['email'] });
  expect(await api.listAreas()).toEqual({ areas: [] });
  expect(await refusal(api.requestCode({ identifier: '+919876543210' }))).toBe('sign_in_method_unavailable');
  expect((await api.requestCode({ identifier: 'Someone@Example.org' })).demoCode).toBeNull();

  const customer = await signInByMail(testClient(url), mailbox, 'someone@example.org');
  await customer.api.saveProfile({ name: 'Test Customer', accountType: 'personal', businessName: null });
  const file = join(place.dataDir, 'town.geojson');
  writeFileSync(file, JSON.stringify(TOWN));
  const importTown = ['area', 'import', file, '--name', 'Town', '--timezone', 'Asia/Kolkata', '--currency', 'INR'];
  await runCli(importTown, settings);
  expect(await refusal(customer.api.saveDraft(draftInput()))).toBe('area_not_taking_bookings');
  await runCli([...importTown, '--confirm-rates'], settings);
  const task = await confirm(customer, await checkout(customer, await customer.api.saveDraft(draftInput())));
  expect(task).toMatchObject({ status: 'booked', locality: 'Town' });

  expect(await runCli(['staff', 'add', 'someone@example.org'], settings)).toMatchObject([
    1,
    { code: 'identifier_taken' },
  ]);
  expect(await runCli(['staff', 'add', 'Desk@Example.org'], settings)).toMatchObject([
    0,
    { identifier: 'desk@example.org' },
  ]);
  const staff = await signInByMail(testClient(url), mailbox, 'desk@example.org');
  await staff.api.rejectBooking({ taskId: task.id, reason: 'Excluded work' });
  await expect
    .poll(() => customer.api.getReceipt({ taskId: task.id }))
    .toMatchObject({ totalMinor: 0, lines: [{ kind: 'booking' }, { kind: 'refund', isPending: false }] });

  await mailbox.stop();
  expect(await refusal(api.requestCode({ identifier: 'other@example.org' }))).toBe('code_not_sent');
  expect(await serving.stop()).toBe(0);
});
