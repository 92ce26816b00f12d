import { basename } from 'node:path';
import type { Db } from '../../db/database';
import { changeGeography, loadAreaLocator } from './area-locator';
import type { ImportFile } from './import-file';
import { mapColumns } from './place-columns';
import { readPlaces } from './read-places';
import { checkSorted, type RejectedRow, sortPlaces, type UsablePlace } from './sort-places';
import { type PlaceChanges, type ReportProgress, storePlaces } from './store-places';

export interface PlacesImportOptions {
  /** Names for a CSV file's columns, in order. */
  columns?: string[];
  /** Builds the address from columns, as in "{number} {street}, {town}". */
  address?: string;
  /** The positions are rough, so these places rank below all others. */
  approximate?: boolean;
  onProgress?: ReportProgress;
}

/** Every row that is not empty is counted once, as imported, outside or rejected. */
export interface PlacesPreview {
  imported: number;
  outside: number;
  rejected: RejectedRow[];
}

export type PlacesReport = PlacesPreview & PlaceChanges;

const SAMPLE_SIZE = 20;

/** Imports a file of places in one transaction, or throws a `Refusal` and changes nothing. */
export function importPlaces(db: Db, file: ImportFile, options: PlacesImportOptions = {}): Promise<PlacesReport> {
  return changeGeography(db, async (tx) => {
    const { preview, usable, hasPlaceIds } = await examine(tx, file, options);
    const source = { name: basename(file.name), hasPlaceIds, approximate: options.approximate ?? false };
    return { ...preview, ...(await storePlaces(tx, usable, source, options.onProgress)) };
  });
}

/** What `importPlaces` would report or refuse, without writing. `sample` shows how the addresses come out. */
export async function previewPlaces(
  db: Db,
  file: ImportFile,
  options: PlacesImportOptions = {},
): Promise<PlacesPreview & { sample: UsablePlace[] }> {
  const { preview, usable } = await examine(db, file, options);
  return { ...preview, sample: usable.slice(0, SAMPLE_SIZE) };
}

async function examine(
  db: Db,
  file: ImportFile,
  options: PlacesImportOptions,
): Promise<{ preview: PlacesPreview; usable: UsablePlace[]; hasPlaceIds: boolean }> {
  const table = readPlaces(file, options.columns);
  const areaAt = await loadAreaLocator(db);
  const columns = mapColumns(table.columns, options.address);
  const sorted = sortPlaces(table.rows, columns, areaAt);
  checkSorted(file.name, sorted, columns);

  const { usable, outside, rejected } = sorted;
  return {
    preview: {
      imported: usable.length,
      outside: outside.length,
      rejected: rejected.map(({ row, reason }) => ({ row, reason })),
    },
    usable,
    hasPlaceIds: columns.hasPlaceIds,
  };
}
