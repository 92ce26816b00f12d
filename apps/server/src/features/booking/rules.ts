import { Refusal } from '@errand/contract';
import { timingProblem } from '@errand/domain/schedule';
import type { Area } from '../../geography/area-directory';

export function assertTiming(area: Area, scheduledAt: Date | null, now: Date): void {
  const problem = timingProblem(area, scheduledAt, now);
  if (problem) throw new Refusal(problem);
}

export function assertBookable(area: Area, scheduledAt: Date | null, now: Date): void {
  if (!area.isTakingBookings) throw new Refusal('area_not_taking_bookings', { area: area.name });
  assertTiming(area, scheduledAt, now);
}
