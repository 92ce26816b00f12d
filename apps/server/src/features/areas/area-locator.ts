import type { LatLng } from '@errand/domain';
import { sql } from 'kysely';
import type { Db } from '../../db/database';
import { type Boundary, compileBoundary } from '../../geography/boundary';

/** The smallest area that holds a point. */
export type AreaLocator = (point: LatLng) => { id: string; name: string } | undefined;

export interface AreaBoundary {
  id: string;
  name: string;
  revision: number;
  boundary: Boundary;
}

/** The smallest first. */
export function loadBoundaries(db: Db): Promise<AreaBoundary[]> {
  return db
    .selectFrom('areas')
    .select(['id', 'name', 'revision', 'boundary'])
    .orderBy('size_km2')
    .orderBy('id')
    .execute();
}

export async function loadAreaLocator(db: Db): Promise<AreaLocator> {
  return locatorOf(await loadBoundaries(db));
}

export function locatorOf(rows: AreaBoundary[]): AreaLocator {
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
