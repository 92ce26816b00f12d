import { type Hours, isAlwaysOpen, type LatLng } from '@errand/domain';
import { formatTimeOfDay, locale } from '@errand/messages';
import { tc } from '@errand/messages/console';

export function formatCount(count: number): string {
  return count.toLocaleString(locale);
}

export function formatSize(sizeKm2: number): string {
  return tc('areas.size', { size: sizeKm2.toLocaleString(locale, { maximumFractionDigits: sizeKm2 < 1 ? 3 : 1 }) });
}

export function formatPosition({ lat, lng }: LatLng): string {
  return `${lat.toFixed(4)}, ${lng.toFixed(4)}`;
}

export function formatHours(hours: Hours): string {
  if (isAlwaysOpen(hours)) return tc('areas.alwaysOpen');
  return tc('areas.hoursRange', { open: formatTimeOfDay(hours.openMinute), close: formatTimeOfDay(hours.closeMinute) });
}
