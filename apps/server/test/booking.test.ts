import { rateLimits } from '@errand/contract';
import { DAY_MS, defaultRates, HOUR_MS, MINUTE_MS } from '@errand/domain';
import { describe, expect, test } from 'vitest';
import { box, polygon } from './geography/support';
import { checkout, draftInput, LAKE, MARKET } from './support/errands';
import { refusal, useWorld } from './support/use-world';
import { START } from './support/world';

const world = await useWorld();
const later = (ms) => new Date(START.getTime() + ms).toISOString();
const { addArea } = world;

describe('a quote', () => {
  test('prices 6 route km and 45 minutes at 117, and 6 straight km at 131', async () => {
    const { api } = await world.customer();
    const task = await api.saveDraft(draftInput());
    expect(task).toMatchObject({ status: 'draft', distanceKm: 6, currency: 'INR' });
    expect(task.forCustomer.quote).toMatchObject({
      baseFee: 4900,
      distanceFee: 3200,
      timeFee: 3000,
      platformFee: 600,
      total: 11700,
    });
    const further = await api.saveDraft(draftInput({ stops: [MARKET, { ...LAKE, lat: 13.02396 }] }));
    expect([further.distanceKm, further.forCustomer.quote.total]).toEqual([7.8, 13100]);
  });

  test('keeps its rates for 10 minutes, after which a changed price must be seen before it is paid', async () => {
    const customer = await world.customer();
    const task = await customer.api.saveDraft(draftInput());
    await world.editArea({ rates: JSON.stringify({ ...defaultRates('INR'), baseFeeMinor: 5900 }) });
    await world.advance(10 * MINUTE_MS - 1);
    expect((await customer.api.refreshQuote({ taskId: task.id })).forCustomer.quote.total).toBe(11700);

    await world.advance(1);
    await expect(checkout(customer, task)).rejects.toMatchObject({
      code: 'price_changed',
      details: { amountMinor: 12700 },
    });
    const requoted = await customer.api.refreshQuote({ taskId: task.id });
    expect((await checkout(customer, requoted)).task.forCustomer.payments).toMatchObject([{ amountMinor: 12700 }]);
  });

  test('ends with an edit, but not with saving the same again', async () => {
    const customer = await world.customer();
    const input = draftInput({ scheduledAt: later(DAY_MS) });
    const task = await customer.api.saveDraft(input);
    expect(await customer.api.saveDraft(input)).toEqual(task);
    await customer.api.saveDraft({ ...input, estimatedMinutes: 60 });
    expect(await refusal(checkout(customer, task))).toBe('price_changed');
  });
});

describe('timing', () => {
  test.each([
    [HOUR_MS - 1, 'slot_too_soon'],
    [HOUR_MS, 'accepted'],
    [168 * HOUR_MS, 'accepted'],
    [168 * HOUR_MS + 1, 'slot_too_far'],
  ])('%i ms ahead is %s', async (ms, result) => {
    const { api } = await world.customer();
    expect(await refusal(api.saveDraft(draftInput({ scheduledAt: later(ms) })))).toBe(result);
  });

  test('hours may cross midnight', async () => {
    await world.editArea({ open_minute: 15 * 60, close_minute: 3 * 60 });
    const { api } = await world.customer();
    const results = [];
    for (const time of ['11T23:30', '12T01:00', '12T03:00', '12T04:00', '12T14:59']) {
      world.clock.set(`2027-01-${time}+05:30`);
      results.push(await refusal(api.saveDraft(draftInput())));
    }
    expect(results).toEqual(['accepted', 'accepted', 'closed_now', 'closed_now', 'closed_now']);

    const { slots, isOpenNow } = await api.listSlots({ areaId: (await api.listAreas()).areas[0].id });
    expect(isOpenNow).toBe(false);
    expect(slots).toContain('2027-01-13T01:00:00.000+05:30');
    expect(slots).not.toContain('2027-01-13T03:00:00.000+05:30');
    expect(await refusal(api.saveDraft(draftInput({ scheduledAt: '2027-01-13T04:00:00+05:30' })))).toBe(
      'slot_outside_hours',
    );
  });

  test('slots follow the area’s clocks through a change to summer time', async () => {
    const { id: areaId } = await addArea('New York', polygon(box(-74.1, 40.6, -73.8, 40.9)), {
      timezone: 'America/New_York',
      currency: 'USD',
    });
    world.clock.set('2027-03-12T15:00:00Z');
    const { api } = await world.customer();
    const { slots } = await api.listSlots({ areaId });
    expect(slots.filter((slot) => slot.startsWith('2027-03-14T02'))).toEqual([]);

    const scheduledAt = slots.find((slot) => slot.startsWith('2027-03-15T10:00'));
    await api.saveDraft(draftInput({ scheduledAt, stops: [{ address: 'A shop', lat: 40.75, lng: -73.99 }] }));
    const stored = await world.db.selectFrom('tasks').select('scheduled_at').executeTakeFirst();
    expect(stored.scheduled_at.toISOString()).toBe('2027-03-15T14:00:00.000Z');
  });

  test('a time sent from another zone reads as the area’s time to both people', async () => {
    const [customer, partner] = [await world.customer(), await world.partner()];
    const task = await world.bookUntil('assigned', customer, partner, { scheduledAt: '2027-01-11T20:30:00-08:00' });
    expect(new Date(task.scheduledAt).toISOString()).toBe('2027-01-12T04:30:00.000Z');
    expect(task.scheduledAt).toBe('2027-01-12T10:00:00.000+05:30');
    expect((await partner.api.getTask({ taskId: task.id })).scheduledAt).toBe(task.scheduledAt);
  });
});

describe('areas', () => {
  test('a stop in an area’s second hole is not served', async () => {
    await addArea(
      'Mysuru',
      polygon(box(76.5, 12.2, 76.8, 12.4), box(76.55, 12.25, 76.6, 12.3), box(76.7, 12.3, 76.75, 12.35)),
    );
    const { api } = await world.customer();
    const stops = [
      { address: 'Inside', lat: 12.3, lng: 76.65 },
      { address: 'In the hole', lat: 12.32, lng: 76.72 },
    ];
    await expect(api.previewRoute({ stops })).rejects.toMatchObject({
      code: 'outside_area',
      details: { stopIndex: 1 },
    });
    expect(await refusal(api.saveDraft(draftInput({ stops })))).toBe('outside_area');
    expect(await refusal(api.saveDraft(draftInput({ stops: [stops[0], MARKET] })))).toBe('outside_area');
  });

  test('the smallest area that holds every stop applies', async () => {
    const inner = await addArea('Market quarter', polygon(box(77.58, 12.96, 77.6, 12.98)));
    const { api } = await world.customer();
    expect((await api.previewRoute({ stops: [MARKET] })).areaId).toBe(inner.id);
    expect((await api.previewRoute({ stops: [MARKET, LAKE] })).areaId).not.toBe(inner.id);
  });

  test('a paused area takes no bookings and no payments', async () => {
    const customer = await world.customer();
    const task = await customer.api.saveDraft(draftInput());
    await world.editArea({ is_paused: true });
    expect(await refusal(customer.api.saveDraft(draftInput()))).toBe('area_not_taking_bookings');
    expect(await refusal(checkout(customer, task))).toBe('area_not_taking_bookings');
  });
});

describe('a draft', () => {
  test('names the field that is wrong', async () => {
    const { api } = await world.customer();
    const details = (overrides) => api.saveDraft(draftInput(overrides)).catch((error) => error.details);
    expect(await details({ description: 'Too short' })).toEqual({
      field: 'description',
      problem: 'Use at least 20 characters.',
    });
    expect(await details({ description: `${'x'.repeat(20)}\0` })).toMatchObject({ field: 'description' });
    expect(await details({ stops: Array(6).fill(MARKET) })).toEqual({ field: 'stops', problem: 'Add at most 5.' });
    expect(await details({ estimatedMinutes: 40 })).toMatchObject({ field: 'estimatedMinutes' });
    expect(await refusal(api.saveDraft(draftInput({ onSiteContactPhone: '12345' })))).toBe('phone_invalid');
  });

  test('stores the exclusion warning’s acknowledgement and needs the companion terms', async () => {
    const { api } = await world.customer();
    const warned = await api.saveDraft(
      draftInput({ description: 'Buy PLUMBING tape at the corner shop.', exclusionAcknowledged: true }),
    );
    expect(warned.forCustomer.exclusionAcknowledged).toBe(true);
    expect(await refusal(api.saveDraft(draftInput({ category: 'companion' })))).toBe('companion_terms_required');
    const outing = await api.saveDraft(draftInput({ category: 'companion', companionTermsAccepted: true }));
    expect(outing.forCustomer.companionTermsAccepted).toBe(true);
  });

  test('for a family member takes their contact, and outlives their entry', async () => {
    const [{ api }, stranger] = [await world.customer(), await world.customer()];
    const memberId = crypto.randomUUID();
    await api.saveFamilyMember({ memberId, name: 'Test Father', relation: 'Father', phone: '98765 43210' });
    const forFamily = { forWhom: 'family', familyMemberId: memberId };
    expect(await refusal(stranger.api.saveDraft(draftInput(forFamily)))).toBe('family_member_missing');
    expect(
      await refusal(stranger.api.saveFamilyMember({ memberId, name: 'X', relation: 'X', phone: '9876543211' })),
    ).toBe('not_found');

    const { id: taskId } = await api.saveDraft(draftInput(forFamily));
    expect(await api.deleteFamilyMember({ memberId })).toEqual({ members: [] });
    expect(await api.getTask({ taskId })).toMatchObject({
      forName: 'Test Father',
      onSiteContact: { name: 'Test Father', phone: '+919876543210' },
    });
  });

  test('cannot be written over by someone else, or once it is paid', async () => {
    const [customer, stranger] = [await world.customer(), await world.customer()];
    const { id: taskId } = await world.book(customer);
    expect(await refusal(stranger.api.saveDraft(draftInput({ taskId })))).toBe('not_found');
    expect(await refusal(customer.api.saveDraft(draftInput({ taskId, estimatedMinutes: 480 })))).toBe(
      'not_allowed_now',
    );
  });
});

test('My tasks sorts drafts, scheduled, active and past tasks', async () => {
  const [customer, partner] = [await world.customer(), await world.partner()];
  const done = await world.bookUntil('completed', customer, partner);
  const scheduled = await world.bookUntil('assigned', customer, partner, { scheduledAt: later(3 * HOUR_MS) });
  const asap = await world.bookUntil('en_route', customer, partner);
  const draft = await customer.api.saveDraft(draftInput());
  await customer.api.discardDraft({ taskId: (await customer.api.saveDraft(draftInput())).id });
  const ids = async (list) => (await customer.api.listTasks({ list })).tasks.map(({ id }) => id);

  expect([await ids('upcoming'), await ids('active'), await ids('past')]).toEqual([
    [draft.id, scheduled.id],
    [asap.id],
    [done.id],
  ]);
  await world.advance(2 * HOUR_MS);
  expect(await ids('active')).toEqual([asap.id, scheduled.id]);
});

test('a route that would cost more than can be paid is refused, and leaves no draft', async () => {
  const customer = await world.customer();
  await world.addArea('Plain', polygon(box(74, 20, 78, 24)));
  const rates = JSON.stringify({ ...defaultRates('INR'), perKmMinor: rateLimits.perKmMinor });
  await world.db.updateTable('areas').set({ rates, revision: 9 }).where('name', '=', 'Plain').execute();
  const [here, there] = [
    { address: 'South-west corner', lat: 20.1, lng: 74.1 },
    { address: 'North-east corner', lat: 23.9, lng: 77.9 },
  ];
  const tooLong = draftInput({ stops: [here, there, here, there] });
  expect(await refusal(customer.api.saveDraft(tooLong))).toBe('price_too_high');
  expect(await refusal(customer.api.getTask({ taskId: tooLong.taskId }))).toBe('not_found');
  expect(await refusal(customer.api.saveDraft({ ...tooLong, stops: [here, there, here] }))).toBe('accepted');
});
