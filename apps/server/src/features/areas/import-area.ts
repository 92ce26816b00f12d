import {
  defaultExclusionKeywords,
  defaultRates,
  type Hours,
  isCurrency,
  isTimeZone,
  type LatLng,
  parseHours,
} from '@errand/domain';
import { getAllTimezones } from 'countries-and-timezones';
import { sql } from 'kysely';
import type { Db } from '../../db/database';
import { changeGeography, loadAreaLocator } from './area-locator';
import { type AreaShape, shapeArea } from './area-shape';
import type { ImportFile } from './import-file';
import { importRefusal } from './import-refusal';
import { readPolygons } from './read-polygons';
import { refilePlaces } from './store-places';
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

interface AreaSettings {
  name: string;
  timezone: string;
  currency: string;
  hours: Hours | undefined;
}

export interface AreaPreview extends AreaShape, AreaSettings {
  polygons: number;
  warnings: string[];
}

export interface AreaReport {
  id: string;
  name: string;
  created: boolean;
  timezone: string;
  currency: string;
  hours: Hours;
  ratesConfirmed: boolean;
  polygons: number;
  sizeKm2: number;
  centre: LatLng;
  warnings: string[];
}

const MAX_NAME_LENGTH = 80;

/** Adds or updates an area in one transaction, or throws a `Refusal` and changes nothing. */
export async function importArea(db: Db, file: ImportFile, options: AreaImportOptions): Promise<AreaReport> {
  const area = previewArea(file, options);
  return changeGeography(db, async (tx) => {
    const report = await saveArea(tx, area, options.confirmRates ?? false);
    await refilePlaces(tx, await loadAreaLocator(tx));
    return report;
  });
}

async function saveArea(tx: Db, area: AreaPreview, confirmRates: boolean): Promise<AreaReport> {
  const { name, timezone, currency, hours, polygons, sizeKm2, centre } = area;
  const earlier = await tx
    .selectFrom('areas')
    .select(['id', 'currency'])
    .where(sql<boolean>`lower(name) = lower(${name})`)
    .forUpdate()
    .executeTakeFirst();

  // 49 rupees is not 49 euros: in a new currency, rates start again from the defaults and need confirming.
  const keepsRates = earlier?.currency === currency;
  const freshRates = { rates: JSON.stringify(defaultRates(currency)), rates_confirmed: confirmRates };
  const values = {
    name,
    timezone,
    currency,
    boundary: JSON.stringify(area.boundary),
    outline: JSON.stringify(area.outline),
    centre: JSON.stringify(centre),
    size_km2: sizeKm2,
    ...(hours && { open_minute: hours.openMinute, close_minute: hours.closeMinute }),
    ...(confirmRates && { rates_confirmed: true }),
  };
  const returned = ['id', 'open_minute', 'close_minute', 'rates_confirmed'] as const;
  const query = earlier
    ? tx
        .updateTable('areas')
        .set({ ...values, ...(!keepsRates && freshRates), revision: sql`revision + 1` })
        .where('id', '=', earlier.id)
        .returning(returned)
    : tx
        .insertInto('areas')
        .values({ ...values, ...freshRates, exclusion_keywords: [...defaultExclusionKeywords] })
        .returning(returned);
  const saved = await query.executeTakeFirstOrThrow();

  const resetWarning = `The currency changed from ${earlier?.currency}, so the rates are back at their defaults.`;
  return {
    id: saved.id,
    name,
    created: !earlier,
    timezone,
    currency,
    hours: { openMinute: saved.open_minute, closeMinute: saved.close_minute },
    ratesConfirmed: saved.rates_confirmed,
    polygons,
    sizeKm2,
    centre,
    warnings: earlier && !keepsRates ? [...area.warnings, resetWarning] : area.warnings,
  };
}

/** Checks everything that `importArea` checks and gives the shape that it would store, without a database. */
export function previewArea(file: ImportFile, options: AreaImportOptions): AreaPreview {
  const settings = checkSettings(options);
  const { polygons, featuresSkipped } = readPolygons(file, options.where);
  const shape = shapeArea(polygons);
  if (!shape) throw importRefusal('no_polygons', `The polygons of ${file.name} enclose no ground.`);
  const warnings = [
    checkAgainstZone(shape.centre, settings.timezone),
    featuresSkipped > 0 ? `Features with no polygon were left out: ${featuresSkipped}.` : null,
  ].filter((warning) => warning !== null);
  return { ...settings, ...shape, polygons: polygons.length, warnings };
}

function checkSettings(options: AreaImportOptions): AreaSettings {
  const name = options.name
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim()
    .normalize();
  if (name === '' || name.length > MAX_NAME_LENGTH) {
    throw importRefusal('invalid_option', `An area needs a name of 1 to ${MAX_NAME_LENGTH} characters.`);
  }
  // Abbreviations and offsets pass for zones, but "IST" is three of them and "+01:00" knows no summer time.
  const zoneKey = options.timezone.trim().toLowerCase();
  const timezone =
    Object.keys(getAllTimezones({ deprecated: true })).find((zone) => zone.toLowerCase() === zoneKey) ??
    options.timezone.trim();
  if (!isTimeZone(timezone) || !/\/|^UTC$/i.test(timezone)) {
    throw importRefusal('invalid_option', `Unknown time zone "${timezone}". Use an IANA name, such as Asia/Kolkata.`);
  }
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
