import { endpoints } from '@errand/contract';
import { expect, it } from 'vitest';
import { areaRoutes } from '../../src/features/areas/routes';
import { areaDirectory } from '../../src/geography/area-directory';
import { TOWN, useGeography } from './support';

const town = useGeography();

async function call(name, input) {
  const clock = { now: () => new Date('2027-01-12T18:00:00Z') };
  const services = { db: town.db, areas: areaDirectory({ needsConfirmedRates: true }), clock };
  const reply = await areaRoutes.find((route) => route.name === name).handle(services, { input });
  expect(endpoints[name].output.parse(reply)).toEqual(reply);
  return reply;
}

it('lists areas with their state in their own time, and whether they hold a point', async () => {
  await town.area(TOWN, { hours: '07:00-22:00' });
  expect((await call('listAreas', {})).areas).toMatchObject([
    { name: 'Town', isOpenNow: false, isTakingBookings: false, holdsPoint: null },
  ]);
  expect((await call('listAreas', { lat: 13, lng: 77.6 })).areas).toMatchObject([{ holdsPoint: true }]);
  expect((await call('listAreas', { lat: 0, lng: 0 })).areas).toMatchObject([{ holdsPoint: false }]);
});

it('finds places by text and by position', async () => {
  await town.area();
  expect(await call('nearestPlace', { lat: 13, lng: 77.6 })).toEqual({ place: null });
  await town.places('id,name,lat,lng\ns,Mill,12.95,77.6\nn,Mill,13.05,77.6');
  const north = { lat: 13.05, lng: 77.6 };
  expect((await call('searchPlaces', { text: 'mil', ...north })).places).toMatchObject([
    { placeId: 'n' },
    { placeId: 's' },
  ]);
  expect(await call('nearestPlace', north)).toEqual({
    place: { address: 'Mill', placeId: 'n', ...north, distanceKm: 0 },
  });
});
