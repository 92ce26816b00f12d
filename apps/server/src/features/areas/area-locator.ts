import type { LatLng } from '@errand/domain';
import { sql } from 'kysely';
import type { Db } from '../../db/database';
import { compileBoundary } from '../../geography/boundary';

/** The smallest area that holds a point. */
export type AreaLocator = (point: LatLng) => { id: string; name: string } | undefined;

export async function loadAreaLocator(db: Db): Promise<AreaLocator> {
  const rows = await db
    .selectFrom('areas')
    .select(['id', 'name', 'boundary'])
    .orderBy('size_km2')
    .orderBy('id')
    .execute();
  const areas = rows.map(({ id, name, boundary }) => ({ id, name, boundary: compileBoundary(boundary) }));
  return (point) => areas.find(({ boundary }) => boundary.contains(point));
}

/**
 * Runs an import in the caller's transaction, or else in its own. Imports take turns until that ends,
 * so that no place is filed under a boundary that is being changed.
 */
export async function changeGeography<T>(db: Db, change: (tx: Db) => Promise<T>): Promise<T> {
  if (!db.isTransaction) return db.transaction().execute((tx) => changeGeography(tx, change));
  await sql`select pg_advisory_xact_lock(hashtext('errand geography'))`.execute(db);
  return change(db);
}
