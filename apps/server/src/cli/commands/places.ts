import type { Place } from '@errand/contract';
import type { Command } from 'commander';
import { importPlaces, type PlacesReport, splitColumnNames } from '../../features/areas/import-places';
import { SEARCH_RESULTS, searchPlaces } from '../../geography/gazetteer';
import { withDatabase } from '../database';
import { readInputFile } from '../input-file';
import { printResult } from '../output';

/** From these sizes an import takes more than a moment, so it shows progress. */
const LONG_FILE_BYTES = 1_000_000;
const LONG_IMPORT_PLACES = 5000;
const REJECTIONS_SHOWN = 25;

export function addPlacesCommand(program: Command): void {
  const places = program.command('places').description('manage the addresses that people can search for');

  places
    .command('import')
    .description('add places to the areas that they lie in')
    .argument('<file>', 'CSV, GeoJSON points, or JSON records with address, placeId, lat and lng')
    .option('--columns <names>', 'name the columns of a file with no header, such as id,name,lat,lon', splitColumnNames)
    .option('--address <template>', 'build the address from columns, such as "{number} {street}, {town}"')
    .action(async (path: string, options: { columns?: string[]; address?: string }) => {
      const file = await readInputFile(path);
      if (file.bytes.length > LONG_FILE_BYTES) process.stderr.write(`Reading ${path}…\n`);
      const report = await withDatabase((db) => importPlaces(db, file, { ...options, onProgress: showProgress }));
      printResult(report, describeImport(report));
    });

  places
    .command('search')
    .description('search the places as the app does, best first')
    .argument('<text...>', 'a name or address, or the start of one')
    .action(async (words: string[]) => {
      const found = await withDatabase((db) => searchPlaces(db, words.join(' '), { limit: SEARCH_RESULTS }));
      printResult(found, found.map(describePlace).join('\n') || 'Address not found');
    });
}

function count(amount: number): string {
  return amount.toLocaleString('en');
}

function showProgress(stored: number, total: number): void {
  if (total <= LONG_IMPORT_PLACES) return;
  const ending = process.stderr.isTTY && stored < total ? '\r' : '\n';
  process.stderr.write(`Storing places: ${count(stored)} of ${count(total)}${ending}`);
}

function describeImport({ imported, added, replaced, outside, rejected }: PlacesReport): string {
  const unshown = rejected.length - REJECTIONS_SHOWN;
  return [
    `Imported: ${count(imported)} (${count(added)} new or changed, ${count(replaced)} earlier versions replaced)`,
    `Outside every area: ${count(outside)}`,
    `Rejected: ${count(rejected.length)}`,
    ...rejected.slice(0, REJECTIONS_SHOWN).map(({ row, reason }) => `  Row ${row}: ${reason}`),
    ...(unshown > 0 ? [`  and ${count(unshown)} more, which --json lists`] : []),
  ].join('\n');
}

function describePlace({ address, placeId, lat, lng }: Place): string {
  return `${address}\t${lat},${lng}\t${placeId}`;
}
