import type { LatLng } from '@errand/domain';
import { nearestPlace, SEARCH_RESULTS, searchPlaces } from '../../geography/gazetteer';
import { type Route, route } from '../../transport/route';
import { viewArea } from './area-view';
import { areaSettingsRoutes } from './settings-routes';
import { areaUploadRoutes } from './upload-routes';

function pointOf({ lat, lng }: Partial<LatLng>): LatLng | undefined {
  return lat === undefined || lng === undefined ? undefined : { lat, lng };
}

export const areaRoutes: Route[] = [
  ...areaSettingsRoutes,
  ...areaUploadRoutes,

  route('listAreas', async ({ db, areas, clock }, { input }) => {
    const point = pointOf(input);
    return {
      areas: (await areas.list(db)).map((area) => ({
        ...viewArea(area, clock.now()),
        holdsPoint: point ? area.contains(point) : null,
      })),
    };
  }),

  route('searchPlaces', async ({ db }, { input }) => ({
    places: await searchPlaces(db, input.text, { near: pointOf(input), limit: SEARCH_RESULTS }),
  })),

  route('nearestPlace', async ({ db }, { input }) => {
    const nearest = await nearestPlace(db, input);
    if (!nearest) return { place: null };
    const { locality: _, ...place } = nearest;
    return { place };
  }),
];
