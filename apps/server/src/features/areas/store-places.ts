import { createHash } from 'node:crypto';
import { sql } from 'kysely';
import type { Db } from '../../db/database';
import { positionOf, searchTermsOf } from '../../geography/gazetteer-entry';
import { canBeMisspelt, stemsOf } from '../../geography/gazetteer-words';
import type { AreaLocator } from './area-locator';
import type { UsablePlace } from './sort-places';

export interface PlaceSource {
  /** The file's name, without its folder. */
  name: string;
  hasPlaceIds: boolean;
  approximate: boolean;
}

export interface StoredPlaces {
  /** Places that were not there before. */
  added: number;
  /** Earlier versions of moved or renamed places, now gone. */
  replaced: number;
}

export type ReportProgress = (done: number, total: number) => void;

const BATCH_SIZE = 5000;

/** Stores places so that importing a file again, corrected or not, doubles none. Call it inside a transaction. */
export async function storePlaces(
  tx: Db,
  places: UsablePlace[],
  source: PlaceSource,
  onProgress?: ReportProgress,
): Promise<StoredPlaces> {
  const distinct = [...new Map(places.map((place) => [fingerprintOf(place), place]))].map(([fingerprint, place]) => ({
    ...place,
    fingerprint,
  }));

  await sql`
    create temporary table incoming
      (fingerprint text, "areaId" uuid, "sourceId" text, address text, lat float8, lng float8, locality text)
  `.execute(tx);
  for (const batch of batchesOf(distinct)) {
    await sql`
      insert into incoming select * from json_populate_recordset(null::incoming, ${JSON.stringify(batch)}::text::json)
    `.execute(tx);
  }
  await sql`analyze incoming`.execute(tx);

  const replaced = await removeEarlierVersions(tx, source);
  const known = await refreshKnown(tx, source);
  await sql`drop table incoming`.execute(tx);

  const fresh = distinct.filter(({ fingerprint }) => !known.has(fingerprint));
  await insertPlaces(tx, fresh, source, onProgress);
  return { added: fresh.length, replaced };
}

/** Two rows are one place when they have the same address within about a metre. */
function fingerprintOf({ address, lat, lng }: UsablePlace): string {
  const identity = `${address.toLowerCase()}|${lat.toFixed(5)}|${lng.toFixed(5)}`;
  return createHash('sha256').update(identity).digest('hex').slice(0, 20);
}

/**
 * Ids repeat within files and between them, so an id alone identifies nothing unless the file calls it `placeId`.
 * A moved place keeps its id and address. A renamed one keeps its id and position, and its file's name too,
 * which tells it from a translation of the same list.
 */
async function removeEarlierVersions(tx: Db, source: PlaceSource): Promise<number> {
  const moved = sql`i."sourceId" <> '' and p.source_id = i."sourceId" and p.address = i.address and p.area_id = i."areaId"`;
  const renamed = sql`p.source = ${source.name} and p.source_id = i."sourceId" and p.lat = i.lat and p.lng = i.lng`;
  const sameId = sql`p.source_id = i."sourceId" and p.has_place_id and (p.approximate or p.area_id = i."areaId")`;

  let removed = 0;
  for (const isEarlierVersion of source.hasPlaceIds ? [sameId, renamed] : [moved, renamed]) {
    const { numAffectedRows } = await sql`
      delete from places p
      where exists (select from incoming i where ${isEarlierVersion})
        and not exists (select from incoming i where i.fingerprint = p.fingerprint)`.execute(tx);
    removed += Number(numAffectedRows ?? 0);
  }
  return removed;
}

/** Brings the places that are already stored up to date, and returns their fingerprints. */
async function refreshKnown(tx: Db, { approximate }: PlaceSource): Promise<Set<string>> {
  await sql`
    update places p set address = i.address, locality = i.locality, approximate = ${approximate}
    from incoming i
    where i.fingerprint = p.fingerprint
      and (p.address, p.locality, p.approximate) <> (i.address, i.locality, ${approximate})`.execute(tx);
  const { rows } = await sql<{ fingerprint: string }>`
    select fingerprint from places join incoming using (fingerprint)`.execute(tx);
  return new Set(rows.map(({ fingerprint }) => fingerprint));
}

async function insertPlaces(
  tx: Db,
  places: (UsablePlace & { fingerprint: string })[],
  source: PlaceSource,
  onProgress?: ReportProgress,
): Promise<void> {
  const usedIds = new Set<string>();
  const vocabulary = new Set<string>();
  let done = 0;
  for (const batch of batchesOf(places)) {
    const records = batch.map((place) => {
      const { nameKey, nameWords, words } = searchTermsOf(place.address);
      for (const word of words) vocabulary.add(word);
      const wantedId = usedIds.has(place.sourceId) ? '' : place.sourceId;
      usedIds.add(place.sourceId);
      const terms = { nameKey, nameWords: nameWords.join(' '), words: words.join(' ') };
      return { ...place, ...terms, wantedId, position: positionOf(place) };
    });
    // A place keeps the id that its file gave it, unless another place has that id already.
    await sql`
      insert into places (place_id, fingerprint, area_id, source, source_id, has_place_id, approximate,
        address, locality, lat, lng, position, name_key, name_words, words)
      select
        case when "wantedId" = '' or (select true from places where place_id = "wantedId")
          then 'place-' || fingerprint else "wantedId" end,
        fingerprint, "areaId", ${source.name}, "sourceId", ${source.hasPlaceIds} and "sourceId" <> '', ${source.approximate},
        address, locality, lat, lng, position, "nameKey", "nameWords", words
      from json_to_recordset(${JSON.stringify(records)}::text::json) as r("wantedId" text, fingerprint text,
        "areaId" uuid, "sourceId" text, address text, locality text, lat float8, lng float8, position point,
        "nameKey" text, "nameWords" tsvector, words tsvector)`.execute(tx);
    done += batch.length;
    onProgress?.(done, places.length);
  }
  await addToVocabulary(tx, [...vocabulary]);

  // The embedded database has no background process to do either of these.
  if (done > 0) {
    await sql`select gin_clean_pending_list('places_words')`.execute(tx);
    await sql`analyze places, place_words`.execute(tx);
  }
}

async function addToVocabulary(tx: Db, words: string[]): Promise<void> {
  const entries = words.filter(canBeMisspelt).flatMap((word) => stemsOf(word).map((stem) => ({ stem, word })));
  for (const batch of batchesOf(entries)) {
    await sql`
      insert into place_words (stem, word)
      select * from json_to_recordset(${JSON.stringify(batch)}::text::json) as r(stem text, word text)
      on conflict do nothing`.execute(tx);
  }
}

/**
 * Files every place under the area that now holds it. One that no area holds is kept but not found,
 * so that a boundary imported by mistake loses nothing.
 */
export async function refilePlaces(tx: Db, areaAt: AreaLocator): Promise<void> {
  let after = '';
  for (;;) {
    const places = await tx
      .selectFrom('places')
      .select(['place_id', 'area_id', 'lat', 'lng'])
      .where('place_id', '>', after)
      .orderBy('place_id')
      .limit(BATCH_SIZE)
      .execute();
    const last = places.at(-1);
    if (!last) return;
    after = last.place_id;

    const moves = places.flatMap((place) => {
      const areaId = areaAt(place)?.id ?? null;
      return areaId === place.area_id ? [] : [{ placeId: place.place_id, areaId }];
    });
    if (moves.length === 0) continue;
    await sql`
      update places set area_id = "areaId"
      from json_to_recordset(${JSON.stringify(moves)}::text::json) as r("placeId" text, "areaId" uuid)
      where place_id = "placeId"`.execute(tx);
  }
}

function* batchesOf<T>(items: T[]): Generator<T[]> {
  for (let start = 0; start < items.length; start += BATCH_SIZE) yield items.slice(start, start + BATCH_SIZE);
}
