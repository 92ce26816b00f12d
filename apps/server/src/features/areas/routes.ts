import type { LatLng } from '@errand/domain';
import { isOpenAt } from '@errand/domain/schedule';
import { nearestPlace, SEARCH_RESULTS, searchPlaces } from '../../geography/gazetteer';
import { type Route, route } from '../../transport/route';

function pointOf({ lat, lng }: Partial<LatLng>): LatLng | undefined {
  return lat === undefined || lng === undefined ? undefined : { lat, lng };
}

export const areaRoutes: Route[] = [
  route('listAreas', async ({ db, areas, clock }, { input }) => {
    const point = pointOf(input);
    return {
      areas: (await areas.list(db)).map((area) => ({
        id: area.id,
        name: area.name,
        timezone: area.timezone,
        currency: area.currency,
        hours: area.hours,
        isOpenNow: isOpenAt(area, clock.now()),
        isTakingBookings: area.isTakingBookings,
        holdsPoint: point ? area.contains(point) : null,
        centre: area.centre,
        outline: area.outline,
        exclusionKeywords: area.exclusionKeywords,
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
