import { DAY_MS } from '@errand/domain';
import { formatOwnDay, formatOwnTime, locale, t } from '@errand/messages';
import { nowMs } from '@/data/client';

const dateFormat = new Intl.DateTimeFormat(locale, { dateStyle: 'medium' });
const RECENT_MS = 7 * DAY_MS;

/** By the reader's calendar, for what belongs to no area. Records go back years, so older days carry theirs. */
export function formatOwnDate(instant: string): string {
  const isRecent = nowMs() - Date.parse(instant) < RECENT_MS;
  return isRecent ? formatOwnDay(instant, nowMs()) : dateFormat.format(Date.parse(instant));
}

export function formatOwnMoment(instant: string): string {
  return t('common.dayAndTime', { day: formatOwnDate(instant), time: formatOwnTime(Date.parse(instant)) });
}
