import type { Api } from '@errand/client';
import { AmountMinor, AreaRates, areaAdminEndpoints, areaLimits, rateLimits } from '@errand/contract';
import { defaultRates, MAX_MINUTES, priceErrand } from '@errand/domain';
import { beforeEach, describe, expect, test } from 'vitest';
import { collection, feature } from './geography/support';
import { checkout, confirm, draftInput } from './support/errands';
import { box, polygon } from './support/shapes';
import { refusal, useWorld } from './support/use-world';

const world = await useWorld();
const RATES = defaultRates('INR');
let staff: Api;
beforeEach(async () => {
  staff = (await world.staff()).api;
});

const latest = async () => (await staff.listManagedAreas()).areas[0];
const asSeen = ({ id, name, revision }) => ({ areaId: id, areaName: name, revision });
const set = async (endpoint, fields) => staff[endpoint]({ ...asSeen(await latest()), ...fields });
const upload = (fileName, content) => ({
  fileName,
  bytes: Buffer.from(typeof content === 'string' ? content : JSON.stringify(content)),
});
const detailsOf = (call) => call.catch((error) => error.details);

test('only staff manage areas', async () => {
  for (const { api } of [await world.customer(), await world.partner()]) {
    for (const name of Object.keys(areaAdminEndpoints)) {
      expect(await refusal(api[name]({ ...asSeen(await latest()), ...upload('a.csv', 'a') }))).toBe('forbidden');
    }
  }
});

describe('settings', () => {
  test('of two staff who edit at once, one wins, and the log names the area', async () => {
    const seen = asSeen(await latest());
    const other = (await world.staff()).api;
    const outcomes = await Promise.all([
      refusal(staff.setAreaHours({ ...seen, openMinute: 60, closeMinute: 600 })),
      refusal(other.setAreaHours({ ...seen, openMinute: 120, closeMinute: 600 })),
    ]);
    expect(outcomes.toSorted()).toEqual(['accepted', 'area_changed']);
    const openMinute = outcomes[0] === 'accepted' ? 60 : 120;
    expect((await latest()).hours.openMinute).toBe(openMinute);
    expect((await staff.listAuditLog()).entries).toMatchObject([
      { action: 'setAreaHours', details: { areaName: 'Bengaluru', openMinute } },
    ]);
  });

  test('the pause switch and the keywords reach customers at once', async () => {
    const { api } = await world.customer();
    await set('setAreaKeywords', { keywords: ['Tree felling', 'tree felling', 'मिस्त्री'] });
    expect((await api.listAreas()).areas[0].exclusionKeywords).toEqual(['tree felling', 'मिस्त्री']);
    expect(await refusal(set('setAreaKeywords', { keywords: ['!!'] }))).toBe('invalid_request');
    await set('setAreaPaused', { isPaused: true });
    expect(await refusal(api.saveDraft(draftInput()))).toBe('area_not_taking_bookings');
    await set('setAreaPaused', { isPaused: false });
    expect(await refusal(api.saveDraft(draftInput()))).toBe('accepted');
  });
});

describe('rates', () => {
  test('never touch a quote already given', async () => {
    const customer = await world.customer();
    const quoted = await customer.api.saveDraft(draftInput());
    await set('setAreaRates', { rates: { ...RATES, baseFeeMinor: 9900 } });
    const booked = await confirm(customer, await checkout(customer, quoted));
    expect(booked).toMatchObject({ status: 'booked', forCustomer: { quote: { baseFee: 4900, total: 11700 } } });
    expect((await customer.api.saveDraft(draftInput())).forCustomer.quote.total).toBe(16900);
  });

  test('are confirmed only when asked', async () => {
    await world.editArea({ rates_confirmed: false });
    expect((await set('setAreaRates', { rates: RATES })).areRatesConfirmed).toBe(false);
    expect((await set('setAreaRates', { rates: RATES, confirm: true })).areRatesConfirmed).toBe(true);
  });

  test.each([
    ['baseFeeMinor', 49],
    ['perKmMinor', -1],
    ['perMinuteMinor', rateLimits.perMinuteMinor + 1],
    ['includedKm', 0.25],
    ['roundingStepMinor', 3],
    ['averageSpeedKmh', 0],
  ])('refuse %s of %d by name', async (name, value) => {
    const details = await detailsOf(set('setAreaRates', { rates: { ...RATES, [name]: value } }));
    expect(details.field).toBe(`rates.${name}`);
  });

  test('at their highest still give an amount that can be stored', () => {
    const highest = AreaRates.parse({ ...RATES, ...rateLimits, includedKm: 0, includedMinutes: 0 });
    expect(AmountMinor.parse(priceErrand(highest, 1000, MAX_MINUTES).total)).toBe(1_876_000_000);
  });
});

describe('a holiday', () => {
  const at = (time) => `2027-01-${time}:00+05:30`;

  test('closes the day for ASAP tasks and slots, and moves the next opening', async () => {
    const { api } = await world.customer();
    await set('setAreaHours', { openMinute: 420, closeMinute: 1320 });
    const area = await set('setAreaHolidays', { holidays: ['2027-01-12', '2027-01-11', '2027-01-12'] });
    expect(area.holidays).toEqual(['2027-01-11', '2027-01-12']);
    const opensAt = '2027-01-13T07:00:00.000+05:30';
    expect((await api.listAreas()).areas[0]).toMatchObject({ isOpenNow: false, opensAt });
    expect((await api.listSlots({ areaId: area.id })).slots[0]).toBe(opensAt);
    expect(await refusal(api.saveDraft(draftInput()))).toBe('closed_now');
    expect(await refusal(api.saveDraft(draftInput({ scheduledAt: at('12T10:00') })))).toBe('slot_outside_hours');
    expect(await refusal(set('setAreaHolidays', { holidays: ['2027-02-30'] }))).toBe('invalid_request');
  });

  test.each([
    ['its own night, with hours that cross midnight', 900, 180, '13T02:30', '14T15:00'],
    ['midnight to midnight, where the area never closes', 600, 600, '12T23:30', '14T00:00'],
  ])('takes %s', async (_, openMinute, closeMinute, before, after) => {
    await set('setAreaHours', { openMinute, closeMinute });
    const { id: areaId } = await set('setAreaHolidays', { holidays: ['2027-01-13'] });
    const { slots } = await (await world.customer()).api.listSlots({ areaId });
    const times = slots.map((slot) => slot.slice(8, 16));
    expect(times[times.indexOf(before) + 1]).toBe(after);
  });
});

describe('uploads', () => {
  const towns = collection(
    feature(polygon(box(6.8, 47.6, 6.9, 47.7)), { nom: 'Belfort' }),
    feature(polygon(box(6.9, 47.6, 7.1, 47.7)), { nom: 'Évette & Salbert' }),
  );
  const belfort = { ...upload('towns.geojson', towns), areaName: 'Belfort', timezone: 'Europe/Paris', currency: 'EUR' };

  test('make an area, fill it with places and redraw it', async () => {
    expect(await staff.previewBoundary({ ...belfort, where: 'nom=Évette & Salbert' })).toMatchObject({
      polygons: 1,
      properties: [{ key: 'nom', values: ['Belfort', 'Évette & Salbert'] }],
    });
    expect((await latest()).name).toBe('Bengaluru');
    const area = await staff.createArea({ ...belfort, where: 'nom=Belfort' });
    expect(area).toMatchObject({ name: 'Belfort', areRatesConfirmed: false, placeCount: 0 });

    const csv = upload('streets.csv', '2,Rue Saussot,47.65,6.85\n3,Rue Loin,47.65,7.0\n4,Rue Nulle,,6.85');
    expect(await detailsOf(staff.previewPlaces(csv))).toMatchObject({
      option: 'columns',
      reason: expect.not.stringContaining('--'),
    });
    const places = { ...csv, columns: 'no, road, lat, lon', address: '{no} {road}' };
    const counts = { imported: 1, outside: 1, rejected: 1 };
    expect(await staff.previewPlaces(places)).toMatchObject({
      ...counts,
      rejectedRows: [{ row: 3, reason: 'The latitude is missing' }],
      sample: [{ address: '2 Rue Saussot' }],
    });
    expect((await latest()).placeCount).toBe(0);

    const once = { idempotencyKey: 'one-import' };
    expect(await staff.importPlaces(places, once)).toEqual({ ...counts, added: 1, replaced: 0 });
    const otherFile = { ...places, bytes: Buffer.from('9,Rue Autre,47.65,6.85') };
    expect(await refusal(staff.importPlaces(otherFile, once))).toBe('idempotency_key_reused');
    expect((await latest()).placeCount).toBe(1);

    const east = { ...asSeen(area), ...upload('towns.geojson', towns), where: 'nom=Évette & Salbert' };
    expect(await staff.replaceAreaBoundary(east)).toMatchObject({ id: area.id, placeCount: 0 });
    expect(await refusal(staff.replaceAreaBoundary(east))).toBe('area_changed');
  });

  test('never replace an area of the same name', async () => {
    const before = await latest();
    expect(await refusal(staff.createArea({ ...belfort, areaName: ' BENGALURU ' }))).toBe('area_name_taken');
    expect(await latest()).toEqual(before);
  });

  test('are refused past the size limit', async () => {
    const bytes = new Uint8Array(areaLimits.fileMegabytes * 1_000_000 + 1);
    expect(await refusal(staff.previewPlaces({ fileName: 'all.csv', bytes }))).toBe('import_too_large');
  });
});
