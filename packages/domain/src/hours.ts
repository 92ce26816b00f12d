/** Minutes after local midnight. Open from `openMinute` until just before `closeMinute`; equal means always. */
export interface Hours {
  openMinute: number;
  closeMinute: number;
}

export const ALWAYS_OPEN: Hours = { openMinute: 0, closeMinute: 0 };
const MINUTES_PER_DAY = 24 * 60;

export function isAlwaysOpen(hours: Hours): boolean {
  return hours.openMinute === hours.closeMinute;
}

export function isWithinHours(hours: Hours, minuteOfDay: number): boolean {
  const sinceOpening = (minute: number): number => (minute - hours.openMinute + MINUTES_PER_DAY) % MINUTES_PER_DAY;
  return isAlwaysOpen(hours) || sinceOpening(minuteOfDay) < sinceOpening(hours.closeMinute);
}

export function crossesMidnight({ openMinute, closeMinute }: Hours): boolean {
  return closeMinute > 0 && closeMinute < openMinute;
}

/** Reads "07:00" as minutes after midnight, or gives null. */
export function parseTimeOfDay(text: string | undefined): number | null {
  const match = /^(\d{1,2})(?:[:.]([0-5]\d))?$/.exec(text?.trim() ?? '');
  const minute = match ? Number(match[1]) * 60 + Number(match[2] ?? 0) : Number.NaN;
  return minute <= MINUTES_PER_DAY ? minute % MINUTES_PER_DAY : null;
}

/** Reads "07:00-22:00", or gives null. */
export function parseHours(text: string): Hours | null {
  const times = text.split(/[-–—]/);
  const openMinute = parseTimeOfDay(times[0]);
  const closeMinute = parseTimeOfDay(times[1]);
  return times.length === 2 && openMinute !== null && closeMinute !== null ? { openMinute, closeMinute } : null;
}

export function isTimeZone(name: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone: name });
    return true;
  } catch {
    return false;
  }
}
