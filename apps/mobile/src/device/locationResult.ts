import type { LocationResult } from './types';

export const fixTimeoutMs = 15_000;

export function located(fix: { coords: { latitude: number; longitude: number } }): LocationResult {
  return { ok: true, position: { lat: fix.coords.latitude, lng: fix.coords.longitude } };
}

export const denied: LocationResult = { ok: false, reason: 'denied' };
export const unavailable: LocationResult = { ok: false, reason: 'unavailable' };
