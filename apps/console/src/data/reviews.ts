import type { TaskFile } from '@errand/contract';
import { isAmong, liveStatuses, needsReview } from '@errand/domain';

/** A request under review, or a paid booking that matched exclusion keywords and that staff have not cleared. */
export function awaitsReview({ task, summary, events }: TaskFile): boolean {
  if (needsReview(task.category)) return task.status === 'pending_review';
  const isCleared = events.some(({ type }) => type === 'booking_cleared');
  return isAmong(task.status, liveStatuses) && summary.matchedExclusions.length > 0 && !isCleared;
}
