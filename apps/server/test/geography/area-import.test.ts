import { defaultRates } from '@errand/domain';
import { describe, expect, it } from 'vitest';
import { compileBoundary } from '../../src/geography/boundary';
import { box, collection, feature, polygon, refusalOf, TOWN, useGeography } from './support';

const town = useGeography();
const storedArea = () => town.db.selectFrom('areas').selectAll().executeTakeFirstOrThrow();
const holds = async (lat, lng) => compileBoundary((await storedArea()).boundary).contains({ lat, lng });
const swapped = ({ coordinates }) => polygon(coordinates[0].map(([lng, lat]) => [lat, lng]));

describe('an area’s shape', () => {
  it.each([
    ['a bare geometry', TOWN],
    ['a feature', feature(TOWN)],
    ['a clockwise ring that is not closed', polygon(TOWN.coordinates[0].toReversed().slice(1))],
    [
      'a geometry collection',
      { type: 'GeometryCollection', geometries: [{ type: 'Point', coordinates: [1, 1] }, TOWN] },
    ],
    [
      'overlapping wards',
      collection(
        feature(polygon(box(77.5, 12.9, 77.65, 13.1))),
        feature({ type: 'multipolygon', coordinates: [[box(77.55, 12.9, 77.7, 13.1)]] }),
      ),
    ],
  ])('is read from %s', async (_, geojson) => {
    const report = await town.area(geojson);
    expect(report.sizeKm2).toBeCloseTo(481.9, 0);
    expect(report.centre).toEqual({ lat: expect.closeTo(13, 2), lng: expect.closeTo(77.6, 2) });
    expect((await storedArea()).boundary.coordinates.flat()).toHaveLength(1);
  });

  it('leaves out real holes, and takes in a detached part that is listed as one', async () => {
    const holes = [box(77.55, 12.95, 77.65, 13.05), box(77.51, 12.91, 77.52, 12.92)];
    const { centre } = await town.area(polygon(...TOWN.coordinates, ...holes, box(77.8, 12.9, 77.9, 13)));
    expect([await holds(13, 77.6), await holds(12.915, 77.515), await holds(12.95, 77.75)]).toEqual([
      false,
      false,
      false,
    ]);
    expect([await holds(12.95, 77.85), await holds(centre.lat, centre.lng)]).toEqual([true, true]);
  });

  it('holds both loops of a ring that crosses itself', async () => {
    await town.area(
      polygon([
        [77.5, 12.9],
        [77.7, 13.1],
        [77.7, 12.9],
        [77.5, 13.1],
        [77.5, 12.9],
      ]),
    );
    expect([await holds(13, 77.52), await holds(13, 77.68), await holds(13.08, 77.6)]).toEqual([true, true, false]);
  });

  it('keeps every vertex in the boundary and few in the outline', async () => {
    const ring = Array.from({ length: 5000 }, (_, i) => {
      const [angle, radius] = [(i / 5000) * 2 * Math.PI, 0.1 + 0.002 * Math.sin(i / 3)];
      return [77.6 + radius * Math.cos(angle), 13 + radius * Math.sin(angle)];
    });
    await town.area(polygon(ring));
    const { boundary, outline } = await storedArea();
    expect(boundary.coordinates.flat(2).length).toBeGreaterThan(4900);
    expect(outline.coordinates.flat(2).length).toBeLessThanOrEqual(400);
    expect(compileBoundary(outline).contains({ lat: 13.09, lng: 77.6 })).toBe(true);
  });

  it('takes only the features that --where chooses', async () => {
    const wards = collection(feature(TOWN, { Ward: 7 }), feature(polygon(box(78, 13, 78.1, 13.1)), { Ward: 8 }));
    await town.area(wards, { where: 'ward=8' });
    expect([await holds(13, 77.6), await holds(13.05, 78.05)]).toEqual([false, true]);
  });

  it('warns of features that it left out and of an unlikely time zone', async () => {
    const { warnings } = await town.area(collection(feature(TOWN), feature(null)), { timezone: 'Europe/Berlin' });
    expect(warnings).toEqual([expect.stringContaining('Asia/Kolkata'), expect.stringContaining('left out: 1')]);
  });
});

describe('importing the same name again', () => {
  it('updates the area and keeps the settings that are not given', async () => {
    const first = await town.area(TOWN, { hours: '07:00-22:00', confirmRates: true });
    const rates = { ...defaultRates('INR'), baseFeeMinor: 6000 };
    await town.db
      .updateTable('areas')
      .set({ rates: JSON.stringify(rates) })
      .execute();

    const second = await town.area(polygon(box(77.5, 12.9, 77.6, 13)), {
      name: 'TOWN',
      timezone: 'asia/kolkata',
      currency: 'inr',
    });
    expect(second).toMatchObject({ id: first.id, created: false });
    expect(await storedArea()).toMatchObject({
      revision: 2,
      timezone: 'Asia/Kolkata',
      open_minute: 420,
      close_minute: 1320,
      rates,
      rates_confirmed: true,
    });
    expect(await holds(13.05, 77.65)).toBe(false);
  });

  it('starts the rates again, unconfirmed, in a new currency', async () => {
    await town.area(TOWN, { confirmRates: true });
    const { warnings } = await town.area(TOWN, { currency: 'JPY' });
    expect(await storedArea()).toMatchObject({ rates: { baseFeeMinor: 49 }, rates_confirmed: false });
    expect(warnings).toEqual([expect.stringContaining('currency changed from INR')]);
  });

  it('hides the places that fall outside, and finds them again when the boundary returns', async () => {
    await town.area();
    await town.places('name,lat,lng\nFar Mill,13.05,77.65');
    await town.area(polygon(box(77.5, 12.9, 77.6, 13)));
    expect(await town.search('mill')).toEqual([]);
    await town.area();
    expect(await town.search('mill')).toEqual(['Far Mill']);
  });
});

describe('a refused area changes nothing', () => {
  const named = collection(feature(TOWN, { nom: 'Essert' }));
  const nested = Array.from({ length: 20 }).reduce(
    (inner) => ({ type: 'GeometryCollection', geometries: [inner] }),
    TOWN,
  );

  it.each([
    ['an unknown zone', TOWN, { timezone: 'Asia/Bangalore' }, 'invalid_option', 'time zone "Asia/Bangalore"'],
    ['an abbreviated zone', TOWN, { timezone: 'IST' }, 'invalid_option', 'time zone "IST"'],
    ['an unknown currency', TOWN, { currency: 'RUPEES' }, 'invalid_option', 'currency "RUPEES"'],
    ['bad hours', TOWN, { hours: '07:00-25:00' }, 'invalid_option', 'hours "07:00-25:00"'],
    ['a blank name', TOWN, { name: ' ' }, 'invalid_option', 'name'],
    ['metres', polygon(box(780000, 1430000, 790000, 1440000)), {}, 'projected_coordinates', 'metres'],
    ['a swap that stays in range', swapped(TOWN), {}, 'swapped_coordinates', 'swapped'],
    ['a swap that does not', swapped(polygon(box(139, 35, 140, 36))), {}, 'swapped_coordinates', 'swapped'],
    ['points alone', feature({ type: 'Point', coordinates: [77.6, 13] }), {}, 'no_polygons', 'only Point'],
    ['a flat polygon', polygon(box(77.5, 13, 77.7, 13)), {}, 'no_polygons', 'no ground'],
    ['a ring without its brackets', polygon(...TOWN.coordinates[0]), {}, 'unreadable_file', 'list of rings'],
    ['an unknown property', named, { where: 'name=Essert' }, 'no_matching_feature', 'are: nom'],
    ['an unknown value', named, { where: 'nom=Delle' }, 'no_matching_feature', 'are: Essert'],
    ['--where with no value', named, { where: 'nom' }, 'invalid_option', 'KEY=VALUE'],
    ['a web page', '<!DOCTYPE html><p>Not found', {}, 'unreadable_file', 'a web page'],
    ['a file cut short', JSON.stringify(TOWN).slice(0, 40), {}, 'unreadable_file', 'not valid JSON'],
    ['other JSON', { type: 'Topology', arcs: [] }, {}, 'unreadable_file', 'not GeoJSON'],
    [
      'points out of order',
      polygon(Array.from({ length: 2000 }, (_, i) => [77 + Math.sin(i * 3), 13 + Math.cos(i * 3)])),
      {},
      'unreadable_file',
      'in order',
    ],
    ['deep nesting', nested, {}, 'unreadable_file', 'nested'],
  ])('%s', async (_, geojson, options, fault, cause) => {
    await town.area();
    const before = await storedArea();
    expect(await refusalOf(town.area(geojson, options))).toMatchObject({
      fault,
      reason: expect.stringContaining(cause),
    });
    expect(await storedArea()).toEqual(before);
  });
});
