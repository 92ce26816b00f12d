import type { LatLng } from '@errand/domain';
import { t } from '@errand/messages';
import type { DraftStop } from '@/data/bookingDraft';
import { findNearestPlace } from '@/data/planning';

export type Spot = Omit<DraftStop, 'key' | 'note'>;

/** Beyond this, a known place would mislead more than it helps. */
const NEAR_KM = 2;

/** Names a bare position after the known place beside it, keeping the position itself. */
export async function spotAt(point: LatLng): Promise<Spot> {
  const place = await findNearestPlace(point);
  const address =
    place && place.distanceKm <= NEAR_KM
      ? t('booking.locations.near', { address: place.address })
      : t('booking.locations.pin', { latitude: point.lat.toFixed(4), longitude: point.lng.toFixed(4) });
  return { ...point, address, placeId: null };
}

export function moveStop(stops: readonly DraftStop[], from: number, to: number): DraftStop[] {
  const moved = [...stops];
  moved.splice(to, 0, ...moved.splice(from, 1));
  return moved;
}

export function toPins(stops: readonly Spot[]): (LatLng & { label: string })[] {
  return stops.map(({ lat, lng, address }) => ({ lat, lng, label: address }));
}
