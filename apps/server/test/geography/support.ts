import { afterAll, beforeAll, beforeEach } from 'vitest';
import type { Db } from '../../src/db/database';
import { importArea } from '../../src/features/areas/import-area';
import { importPlaces } from '../../src/features/areas/import-places';
import { searchPlaces } from '../../src/geography/gazetteer';
import { openTestDatabase } from '../support/database';
import { box, polygon } from '../support/shapes';

export { box, polygon };
export const feature = (geometry, properties = {}) => ({ type: 'Feature', properties, geometry });
export const collection = (...features) => ({ type: 'FeatureCollection', features });

export const TOWN = polygon(box(77.5, 12.9, 77.7, 13.1));

export function file(name, content) {
  const isRaw = typeof content === 'string' || content instanceof Uint8Array;
  return { name, bytes: Buffer.from(isRaw ? content : JSON.stringify(content)) };
}

/** The fault and reason of a refused import. */
export const refusalOf = (attempt) =>
  attempt.then(
    () => 'accepted',
    (error) => error.details ?? Promise.reject(error),
  );

/** One real database for the test file, with no areas or places at the start of each test. */
export function useGeography() {
  let database: Awaited<ReturnType<typeof openTestDatabase>>;
  const town = {
    db: undefined as unknown as Db,
    area: (geojson = TOWN, options = {}) =>
      importArea(town.db, file('area.geojson', geojson), {
        name: 'Town',
        timezone: 'Asia/Kolkata',
        currency: 'INR',
        ...options,
      }),
    places: (content, options = {}, name = typeof content === 'string' ? 'places.csv' : 'places.json') =>
      importPlaces(town.db, file(name, content), options),
    search: async (text, options = {}) =>
      (await searchPlaces(town.db, text, { limit: 10, ...options })).map(({ address }) => address),
    stored: () =>
      town.db.selectFrom('places').select(['address', 'lat', 'lng']).orderBy('lat').orderBy('lng').execute(),
  };
  beforeAll(async () => {
    database = await openTestDatabase();
    town.db = database.db;
  });
  beforeEach(async () => {
    for (const table of ['places', 'place_words', 'areas'] as const) await town.db.deleteFrom(table).execute();
  });
  afterAll(() => database.close());
  return town;
}
