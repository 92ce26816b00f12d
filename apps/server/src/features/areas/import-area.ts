import { isCurrency, isTimeZone, parseHours } from '@errand/domain';
import { getAllTimezones } from 'countries-and-timezones';
import type { Db } from '../../db/database';
import { type AreaShape, shapeArea } from './area-shape';
import type { ImportFile } from './import-file';
import { importRefusal } from './import-refusal';
import { type FeatureProperty, readPolygons } from './read-polygons';
import { type AreaReport, type AreaSettings, type AreaToStore, storeArea } from './store-area';
import { checkAgainstZone } from './zone-check';

export interface AreaImportOptions {
  /** An area that already has this name, in any letter case, is updated. */
  name: string;
  timezone: string;
  currency: string;
  /** As "07:00-22:00". Left out, a new area is always open and an updated one keeps its hours. */
  hours?: string;
  /** KEY=VALUE: takes only the features with that property. */
  where?: string;
  confirmRates?: boolean;
}

export interface BoundaryPreview extends AreaShape {
  polygons: number;
  warnings: string[];
  properties: FeatureProperty[];
}

const MAX_NAME_LENGTH = 80;

/** Adds or updates an area in one transaction, or throws a `Refusal` and changes nothing. */
export async function importArea(db: Db, file: ImportFile, options: AreaImportOptions): Promise<AreaReport> {
  return storeArea(db, previewArea(file, options), options.confirmRates);
}

/** Checks everything that `importArea` checks and gives the shape that it would store, without a database. */
export function previewArea(file: ImportFile, options: AreaImportOptions): AreaToStore {
  return { ...checkSettings(options), ...previewBoundary(file, options) };
}

/** The part of that which concerns the file. */
export function previewBoundary(file: ImportFile, options: { timezone?: string; where?: string }): BoundaryPreview {
  const { polygons, featuresSkipped, properties } = readPolygons(file, options.where);
  const shape = shapeArea(polygons);
  if (!shape) throw importRefusal('no_polygons', `The polygons of ${file.name} enclose no ground.`);
  const warnings = [
    options.timezone === undefined ? null : checkAgainstZone(shape.centre, checkTimezone(options.timezone)),
    featuresSkipped > 0 ? `Features with no polygon were left out: ${featuresSkipped}.` : null,
  ].filter((warning) => warning !== null);
  return { ...shape, polygons: polygons.length, warnings, properties };
}

function checkTimezone(typed: string): string {
  // Abbreviations and offsets pass for zones, but "IST" is three of them and "+01:00" knows no summer time.
  const zoneKey = typed.trim().toLowerCase();
  const timezone =
    Object.keys(getAllTimezones({ deprecated: true })).find((zone) => zone.toLowerCase() === zoneKey) ?? typed.trim();
  if (!isTimeZone(timezone) || !/\/|^UTC$/i.test(timezone)) {
    throw importRefusal('invalid_option', `Unknown time zone "${timezone}". Use an IANA name, such as Asia/Kolkata.`);
  }
  return timezone;
}

function checkSettings(options: AreaImportOptions): AreaSettings {
  const name = options.name
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim()
    .normalize();
  if (name === '' || name.length > MAX_NAME_LENGTH) {
    throw importRefusal('invalid_option', `An area needs a name of 1 to ${MAX_NAME_LENGTH} characters.`);
  }
  const timezone = checkTimezone(options.timezone);
  const currency = options.currency.trim().toUpperCase();
  if (!isCurrency(currency)) {
    throw importRefusal('invalid_option', `Unknown currency "${options.currency}". Use an ISO 4217 code, such as INR.`);
  }
  const hours = options.hours === undefined ? undefined : parseHours(options.hours);
  if (hours === null) {
    throw importRefusal('invalid_option', `Cannot read the hours "${options.hours}". Write them as 07:00-22:00.`);
  }
  return { name, timezone, currency, hours };
}
