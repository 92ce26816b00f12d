import type { LatLng } from '@errand/domain';

export const CONVERT_TO_DEGREES = 'Convert the file to WGS 84 (EPSG:4326) latitude and longitude.';

export function mirrored({ lat, lng }: LatLng): LatLng {
  return { lat: lng, lng: lat };
}

export function isOnEarth({ lat, lng }: LatLng): boolean {
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180;
}

/** No slip of a digit makes both numbers this large; a national grid in metres or feet does. */
export function looksProjected({ lat, lng }: LatLng): boolean {
  return Math.abs(lat) > 360 && Math.abs(lng) > 360;
}
