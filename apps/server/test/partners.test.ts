import { DAY_MS } from '@errand/domain';
import { expect, test } from 'vitest';
import { prunePhotos } from '../src/features/photos/erase';
import { kmFromMarket } from './support/errands';
import { signIn } from './support/people';
import { uploadPicture } from './support/pictures';
import { refusal, useWorld } from './support/use-world';

const world = await useWorld();

async function applicant() {
  const [person, staff] = [await signIn(world.client(), '+919876543210'), await world.staff()];
  const form = {
    name: 'Test Applicant',
    photoId: await uploadPicture(person),
    documentPhotoId: await uploadPicture(person),
  };
  await person.api.applyAsPartner(form);
  return { person, staff, form, partnerId: person.id };
}

test('an applicant works only once approved, and only staff see the document', async () => {
  const { person, staff, form, partnerId } = await applicant();
  expect(await refusal(person.api.goOnline(kmFromMarket(1)))).toBe('forbidden');
  expect((await staff.api.searchPartners({ standing: 'pending', text: 'applic' })).partners).toMatchObject([
    { id: partnerId },
  ]);
  await world.advance(8 * DAY_MS);
  await prunePhotos(world.services);

  await staff.api.approvePartner({ partnerId, application: 1 });
  expect(await person.api.getAccount()).toMatchObject({
    role: 'partner',
    partner: { name: 'Test Applicant', photoId: form.photoId },
  });
  await person.api.goOnline(kmFromMarket(1));
  const customer = await world.customer();
  await world.bookUntil('assigned', customer, person);
  const sees = (photoId) => Promise.all([staff, person, customer].map(({ api }) => refusal(api.getPhoto({ photoId }))));
  expect(await sees(form.photoId)).toEqual(['accepted', 'accepted', 'accepted']);
  expect(await sees(form.documentPhotoId)).toEqual(['accepted', 'not_found', 'not_found']);
});

test('a rejection gives its reason, and a decision holds only for the application that staff read', async () => {
  const { person, staff, form, partnerId } = await applicant();
  await staff.api.rejectPartner({ partnerId, application: 1, reason: 'The ID is blurred' });
  expect((await person.api.getApplication()).application).toMatchObject({
    status: 'rejected',
    reason: 'The ID is blurred',
  });
  await person.api.applyAsPartner({ ...form, documentPhotoId: await uploadPicture(person) });
  expect(await refusal(staff.api.approvePartner({ partnerId, application: 1 }))).toBe('application_changed');
  expect((await staff.api.approvePartner({ partnerId, application: 2 })).standing).toBe('approved');
});

test('approval waits while the applicant has a task open as a customer', async () => {
  const { person, staff, partnerId } = await applicant();
  await person.api.saveProfile({ name: 'Test Applicant', accountType: 'personal', businessName: null });
  await world.book(person);
  expect(await refusal(staff.api.approvePartner({ partnerId, application: 1 }))).toBe('applicant_has_open_task');
});

test('suspension ends tokens and sockets at once, bars sign-in, and puts held tasks before staff', async () => {
  const [customer, partner, staff] = [await world.customer(), await world.partner(), await world.staff()];
  await world.bookUntil('en_route', customer, partner);
  const feed = partner.follow('feed', partner.id);
  await expect.poll(() => feed.events).toHaveLength(1);

  const decision = { partnerId: partner.id, reason: 'Reported twice' };
  expect(await staff.api.suspendPartner(decision)).toMatchObject({
    standing: 'suspended',
    isOnline: false,
    tasks: { held: 1 },
  });
  await expect.poll(() => partner.live.link.status).toBe('stopped');
  expect(await refusal(partner.api.getDuty())).toBe('unauthenticated');
  expect(await refusal(signIn(world.client(), partner.identifier))).toBe('partner_not_approved');
  expect((await staff.api.getBoard()).attention).toMatchObject([{ alerts: ['partner_suspended'] }]);

  await staff.api.reinstatePartner(decision);
  expect((await signIn(world.client(), partner.identifier)).account.role).toBe('partner');
});

test('staff change where a partner is paid, as they saw it, and an open run follows', async () => {
  const { person, staff, partnerId } = await applicant();
  const change = { partnerId, previous: '', payTo: 'new@upi', reason: 'Changed banks' };
  expect(await refusal(staff.api.setPartnerPayTo(change))).toBe('application_changed');
  await staff.api.approvePartner({ partnerId, application: 1 });
  await person.api.goOnline(kmFromMarket(1));
  await world.bookUntil('completed', await world.customer(), person);
  const { runNumber } = await staff.api.makePayoutRun({ currency: 'INR' });

  expect((await staff.api.setPartnerPayTo(change)).payTo).toBe('new@upi');
  expect(await refusal(staff.api.setPartnerPayTo({ ...change, payTo: 'other@upi' }))).toBe('application_changed');
  expect((await staff.api.getPayoutRun({ runNumber })).payouts).toMatchObject([{ payTo: 'new@upi' }]);
});
