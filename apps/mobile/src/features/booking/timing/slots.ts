import { DAY_MS } from '@errand/domain';
import { areaWallClock } from '@errand/messages';

/** Today, the seven days that can be booked, and one more that shows where the limit lies. */
const DAYS_SHOWN = 9;

export const partsOfDay = ['night', 'morning', 'afternoon', 'evening'] as const;
export type PartOfDay = (typeof partsOfDay)[number];

export function partOfDay(slot: string): PartOfDay {
  return partsOfDay[Math.floor(areaWallClock(slot).getUTCHours() / 6)] ?? 'evening';
}

/** The area's date, as "2027-01-12". */
export function dateOf(instant: string): string {
  return instant.slice(0, 10);
}

export interface Day {
  date: string;
  /** An instant on that day, to name it by. */
  instant: string;
  slots: string[];
}

export function slotsByDay(now: string, slots: readonly string[]): Day[] {
  return Array.from({ length: DAYS_SHOWN }, (_, daysAhead) => {
    const date = dateOf(new Date(areaWallClock(now).getTime() + daysAhead * DAY_MS).toISOString());
    return { date, instant: date + now.slice(10), slots: slots.filter((slot) => dateOf(slot) === date) };
  });
}
