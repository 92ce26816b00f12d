import { getCalendars, getLocales } from 'expo-localization';

/** An IANA name such as "Asia/Kolkata". */
export function deviceTimeZone(): string {
  return getCalendars()[0].timeZone ?? 'UTC';
}

/** A two-letter country code such as "IN". */
export function deviceRegion(): string | null {
  return getLocales()[0].regionCode;
}
