import type { LatLng } from '@errand/domain';
import type { Db } from '../db/database';
import type { Area } from './area-directory';
import { nearestPlace } from './gazetteer';

/** Further than this, the nearest known place says nothing about a point. */
const REACH_KM = 2;

/** Roughly where a point is: from the gazetteer and never from a typed address, which may hold a door number. */
export async function localityOf(db: Db, point: LatLng, area: Area): Promise<LatLng & { name: string }> {
  const place = await nearestPlace(db, point);
  return place?.locality && place.distanceKm <= REACH_KM
    ? { name: place.locality, lat: place.lat, lng: place.lng }
    : { name: area.name, ...area.centre };
}
