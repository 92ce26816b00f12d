import { beforeEach, describe, expect, it } from 'vitest';
import { loadBoundaries } from '../../src/features/areas/area-locator';
import { examinePlaces, storeExaminedPlaces } from '../../src/features/areas/import-places';
import { box, collection, feature, file, polygon, refusalOf, TOWN, useGeography } from './support';

const town = useGeography();
beforeEach(() => town.area());

const MILL = { address: 'Old Mill, East', lat: 12.95, lng: 77.55 };
const CAFE = { address: 'Café', lat: 13.05, lng: 77.65 };
const CLEAN = 'name,lat,lng\n"Old Mill, East",12.95,77.55\nCafé,13.05,77.65\n';
const point = (lng, lat, properties) => feature({ type: 'Point', coordinates: [lng, lat] }, properties);

describe('the same places come from', () => {
  it.each([
    ['a clean file', CLEAN],
    ['a BOM and CRLF', `\ufeff${CLEAN.replaceAll('\n', '\r\n')}`],
    ['semicolons and decimal commas', 'Name;Latitude;Longitude\nOld Mill, East;12,95;77,55\nCafé;13,05;77,65'],
    ['tabs, X and Y', 'X\tY\tSTANDORT\n77.55\t12.95\tOld Mill, East\n77.65\t13.05\tCafé'],
    ['title rows and empty rows', `Our places, 2026\n\n${CLEAN.replace('\nCafé', '\n,,\n\nCafé')}\n\n`],
    ['ragged rows', 'stop_name,stop_lat,stop_lon,zone\n"Old Mill, East",12.95,77.55\nCafé,13.05,77.65,,,'],
    [
      'stray spaces and marks',
      'name, lat (°), lon (°)\n "Old  Mill, East", 12.95° N, 77.55 E\n\u200bCafe\u0301 ,１３.05,77.65',
    ],
    ['a name and a locality', 'name,suburb,lat,lng\nOld Mill,East,12.95,77.55\nCafé,,13.05,77.65'],
    ['records', [MILL, CAFE]],
    [
      'GeoJSON points',
      collection(point(77.55, 12.95, { 'tags/name': MILL.address }), point(77.65, 13.05, { 'tags/name': 'Café' })),
    ],
    [
      'a file with no header',
      'Places\nOld Mill;East;77,55;12,95\nCafé;;77,65;13,05',
      { columns: ['a', 'b', 'lon', 'lat'], address: '{a}, {B}' },
    ],
    ['a header that --columns replaces', CLEAN.replace('name,lat,lng', 'a,b,c'), { columns: ['name', 'lat', 'lon'] }],
  ])('%s', async (_, content, options = {}) => {
    expect(await town.places(content, options)).toMatchObject({ imported: 2, outside: 0, rejected: [] });
    expect(await town.stored()).toEqual([MILL, CAFE]);
  });
});

describe('the report', () => {
  const rows = [
    'Places',
    'name,lat,lng',
    'Joe\'s "Best" Tea,13,77.6',
    '',
    'Far,20,77.6',
    ',13,77.6',
    'A,n/a,77.6',
    'B,13,',
    'C,77.6,13',
    'D,13,01,77,61',
    'E,130.1,77.6',
    `${'F'.repeat(201)},13,77.6`,
  ].join('\n');

  it('accounts for each row, numbered as in a spreadsheet', async () => {
    const { imported, outside, rejected } = await town.places(rows);
    expect({ imported, outside }).toEqual({ imported: 1, outside: 1 });
    expect(rejected).toEqual(
      [
        [6, 'no name'],
        [7, 'latitude "n/a"'],
        [8, 'longitude is missing'],
        [9, 'swapped'],
        [10, 'decimal comma'],
        [11, 'out of range'],
        [12, 'longer than 200'],
      ].map(([row, cause]) => ({ row, reason: expect.stringContaining(cause) })),
    );
  });

  it('can be previewed without a change', async () => {
    const { usable, preview } = examinePlaces(file('places.csv', rows), {}, await loadBoundaries(town.db));
    expect(usable).toMatchObject([{ address: 'Joe\'s "Best" Tea' }]);
    expect(await town.stored()).toEqual([]);
    expect(await town.places(rows)).toMatchObject(preview);
  });

  it('names a quote that swallows later rows', async () => {
    const { rejected } = await town.places('name,lat,lng\nA,13.01,77.6\n"B,13.02,77.6\nC",13.03,77.6');
    expect(rejected).toEqual([{ row: 3, reason: expect.stringContaining('quote') }]);
  });
});

it('files places by the boundaries of the moment they are stored, not read', async () => {
  const csv = file('places.csv', 'name,lat,lng\nMill,12.95,77.55\nMill Gate,13.05,77.65');
  const examined = examinePlaces(csv, {}, await loadBoundaries(town.db));
  await town.area(polygon(box(77.6, 13, 77.7, 13.1)));
  await storeExaminedPlaces(town.db, examined);
  expect(await town.search('mill')).toEqual(['Mill Gate']);
});

it('files each place under the smallest area that holds it', async () => {
  await town.area(polygon(box(77.6, 13, 77.7, 13.1)), { name: 'Ward' });
  await town.places(CLEAN);
  const filed = await town.db
    .selectFrom('places')
    .innerJoin('areas', 'id', 'area_id')
    .select('name')
    .orderBy('lat')
    .execute();
  expect(filed).toEqual([{ name: 'Town' }, { name: 'Ward' }]);
});

describe('importing again', () => {
  const REPEATS =
    'id,name,lat,lng\n1,Stop,13.01,77.6\n1,Stop,13.02,77.6\n1,Gate,13.03,77.6\n2,Stop,13.04,77.6\n2,Stop,13.04,77.6';
  const ids = async () =>
    (await town.db.selectFrom('places').select('place_id').orderBy('lat').execute()).map((row) => row.place_id);

  it('keeps places that share an id or a name, and doubles none under any file name', async () => {
    expect(await town.places(REPEATS)).toMatchObject({ imported: 5, added: 4 });
    const before = await ids();
    expect(before).toEqual(['1', expect.stringMatching(/^place-/), expect.stringMatching(/^place-/), '2']);
    expect(await town.places(REPEATS, {}, 'copy.csv')).toMatchObject({ imported: 5, added: 0, replaced: 0 });
    expect(await ids()).toEqual(before);
  });

  it('replaces a place that was moved or renamed', async () => {
    await town.places('id,name,lat,lng\n1,Mill,13.01,77.6\n2,Gate,13.02,77.6');
    expect(await town.places('id,name,lat,lng\n1,Mill,13.011,77.6\n2,North Gate,13.02,77.6')).toMatchObject({
      replaced: 2,
    });
    expect(await town.stored()).toMatchObject([{ address: 'Mill', lat: 13.011 }, { address: 'North Gate' }]);
    expect(await ids()).toEqual(['1', '2']);
  });

  it('replaces the record with the same placeId', async () => {
    await town.places([{ ...MILL, placeId: 'a' }]);
    await town.places([{ ...CAFE, placeId: 'a' }], {}, 'newer.json');
    expect(await town.stored()).toEqual([CAFE]);
  });

  it('keeps a translation, and another list with the same ids, beside the first', async () => {
    await town.places('id,name,lat,lng\n1,Lake,13.01,77.6');
    await town.places('id,name,lat,lng\n1,ಕೆರೆ,13.01,77.6', {}, 'kannada.csv');
    await town.places('id,name,lat,lng\n1,Gate,13.02,77.6');
    expect(await town.stored()).toHaveLength(3);
  });

  it('loses and doubles nothing across batches', async () => {
    const many = ['name,lat,lng', ...Array.from({ length: 5001 }, (_, i) => `Hut,${13 + i / 1e5},77.6`)].join('\n');
    const progress = [];
    await town.places(many, { onProgress: (stored) => progress.push(stored) });
    expect(progress).toEqual([5000, 5001]);
    expect(await town.places(many)).toMatchObject({ imported: 5001, added: 0 });
  }, 30_000);
});

describe('a refused file changes nothing', () => {
  it.each([
    ['swapped columns', CLEAN.replace('lat,lng', 'lng,lat'), 'swapped_coordinates', 'swapped'],
    ['swapped points', point(13, 77.6, { name: 'A' }), 'swapped_coordinates', 'swapped'],
    ['metres', 'Via;CoordX;CoordY\nRoma;1470000.5;4970000.5', 'projected_coordinates', 'metres, not degrees'],
    ['the North Pole', point(-100, 90, { a: 'A' }), 'no_usable_places', 'North Pole'],
    ['another town', 'name,lat,lng\nA,50.9,6.9', 'no_usable_places', 'outside every area'],
    ['a header alone', 'name,lat,lng\n', 'no_usable_places', 'no rows'],
    ['no header', 'Mill,12.95,77.55', 'missing_columns', 'Name its 3 columns'],
    ['no column of names', 'shop,lat,lng\nMill,12.95,77.55', 'missing_columns', 'which columns'],
    ['--address with an unknown column', CLEAN, 'missing_columns', '{shop}', { address: '{shop}' }],
    ['--columns without coordinates', CLEAN, 'missing_columns', 'lat and lon', { columns: ['name'] }],
    ['a boundary', TOWN, 'unreadable_file', 'as an area'],
    ['a quote that never closes', `${CLEAN}"Gate,13,77.6`, 'unreadable_file', 'row 4, a quote'],
    ['prose', 'Dear all, here it is.', 'unreadable_file', 'is not CSV'],
    ['a workbook', 'PK\x03\x04', 'unreadable_file', 'workbook'],
    ['JSON named as CSV', JSON.stringify([MILL]), 'unreadable_file', 'holds JSON'],
    ['another encoding', Buffer.from(CLEAN, 'latin1'), 'unreadable_file', 'not UTF-8'],
    ['too many rows', CLEAN + '\n'.repeat(1_000_000), 'file_too_large', '1,000,000 rows'],
    ['an empty file', '', 'unreadable_file', 'empty'],
  ])('%s', async (_, content, fault, cause, options = {}) => {
    expect(await refusalOf(town.places(content, options))).toMatchObject({
      fault,
      reason: expect.stringContaining(cause),
    });
    expect(await town.stored()).toEqual([]);
  });
});
