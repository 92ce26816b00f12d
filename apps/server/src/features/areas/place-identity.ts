import { createHash } from 'node:crypto';
import type { UsablePlace } from './sort-places';

export interface PlaceSource {
  /** The file's name, without its folder. */
  name: string;
  /** The file calls its ids `placeId`, so each one stands for one place of an area. */
  hasPlaceIds: boolean;
  approximate: boolean;
}

export interface StoredPlace extends Omit<UsablePlace, 'areaId'> {
  placeId: string;
  areaId: string | null;
  fingerprint: string;
  source: string;
  hasPlaceId: boolean;
  approximate: boolean;
}

/** Two rows are one place when they have the same address and the same position to five decimals, about a metre. */
export function fingerprintOf({ address, lat, lng }: UsablePlace): string {
  const identity = `${address.toLowerCase()}|${lat.toFixed(5)}|${lng.toFixed(5)}`;
  return createHash('sha256').update(identity).digest('hex').slice(0, 20);
}

/**
 * Tells whether a stored place, which the file no longer has as it is, has been moved or renamed by the file.
 * Ids repeat within files and between them, so an id alone identifies nothing unless both files call it `placeId`.
 */
export function earlierVersionTest(incoming: UsablePlace[], source: PlaceSource): (stored: StoredPlace) => boolean {
  type Keyed = Pick<StoredPlace, 'sourceId' | 'areaId' | 'address' | 'lat' | 'lng'>;
  const matcher = (keyOf: (place: Keyed) => string): ((stored: Keyed) => boolean) => {
    let keys: Set<string> | undefined;
    return (stored) => {
      keys ??= new Set(incoming.map(keyOf));
      return keys.has(keyOf(stored));
    };
  };
  const sameId = matcher(({ sourceId }) => sourceId);
  const sameIdAndArea = matcher(({ sourceId, areaId }) => `${areaId}\n${sourceId}`);
  const sameIdAndAddress = matcher(({ sourceId, areaId, address }) => `${areaId}\n${sourceId}\n${address}`);
  const sameIdAndPosition = matcher(({ sourceId, lat, lng }) => `${sourceId}\n${lat}\n${lng}`);

  return (stored) => {
    // A demo place gives up its id wherever it lies.
    if (source.hasPlaceIds && stored.hasPlaceId) return stored.approximate ? sameId(stored) : sameIdAndArea(stored);
    const wasMoved = stored.sourceId !== '' && sameIdAndAddress(stored);
    // A translation also repeats ids and positions, but comes in a file of its own.
    const wasRenamed = stored.source === source.name && sameIdAndPosition(stored);
    return wasMoved || wasRenamed;
  };
}
