import type { LatLng } from '@errand/domain';
import zoneAt from '@photostructure/tz-lookup';
import { IANAZone } from 'luxon';
import { isOnEarth, mirrored } from './coordinates';
import { importRefusal } from './import-refusal';

/** One day in each half of the year, so that summer time counts. */
const SAMPLE_INSTANTS = [Date.UTC(2026, 0, 15), Date.UTC(2026, 6, 15)];

/**
 * Refuses a boundary that lies outside its time zone while its mirror image lies inside. Any other mismatch only
 * earns a warning, which is returned: the zone map is coarse, and an operator may have a reason.
 */
export function checkAgainstZone(centre: LatLng, timezone: string): string | null {
  const localZone = zoneAt(centre.lat, centre.lng);
  if (keepSameTime(localZone, timezone)) return null;

  const position = `latitude ${centre.lat.toFixed(2)}, longitude ${centre.lng.toFixed(2)}`;
  const mirror = mirrored(centre);
  const mirrorZone = isOnEarth(mirror) ? zoneAt(mirror.lat, mirror.lng) : null;
  if (mirrorZone && keepSameTime(mirrorZone, timezone) && regionOf(mirrorZone) === regionOf(timezone)) {
    throw importRefusal(
      'swapped_coordinates',
      `Latitude and longitude look swapped: the boundary lies at ${position}, far from ${timezone}, ` +
        'and would lie in that time zone the other way round. GeoJSON puts longitude first.',
    );
  }
  return `The boundary lies at ${position}, where clocks seem to follow ${localZone}, not ${timezone}.`;
}

function keepSameTime(a: string, b: string): boolean {
  return SAMPLE_INSTANTS.every((instant) => IANAZone.create(a).offset(instant) === IANAZone.create(b).offset(instant));
}

function regionOf(zone: string): string | undefined {
  return zone.toLowerCase().split('/')[0];
}
