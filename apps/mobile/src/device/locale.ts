import { getLocales } from 'expo-localization';

/** A two-letter country code such as "IN". */
export function deviceRegion(): string | null {
  return getLocales()[0].regionCode;
}
