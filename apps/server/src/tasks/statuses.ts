import { heldStatuses, liveStatuses, underWayStatuses } from '@errand/domain';
import { type RawBuilder, sql } from 'kysely';

/** Literal, so that the planner can use the partial indexes. */
function statusIn(statuses: readonly string[]): RawBuilder<boolean> {
  return sql`tasks.status in (${sql.join(statuses.map(sql.lit))})`;
}

export const IS_LIVE = statusIn(liveStatuses);
export const IS_HELD = statusIn(heldStatuses);
export const IS_UNDER_WAY = statusIn(underWayStatuses);

/** A request under review, or a paid booking that matched exclusion keywords and that staff have not cleared. */
export const NEEDS_REVIEW = sql<boolean>`(tasks.status = 'pending_review'
  or (${IS_LIVE} and tasks.matched_exclusions <> '{}' and not tasks.is_approved))`;
