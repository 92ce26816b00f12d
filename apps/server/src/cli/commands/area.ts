import { type Hours, isAlwaysOpen } from '@errand/domain';
import { formatTimeOfDay } from '@errand/messages';
import type { Command } from 'commander';
import type { AreaImportOptions } from '../../features/areas/import-area';
import type { AreaReport } from '../../features/areas/store-area';
import { withDatabase } from '../database';
import { readInputFile } from '../input-file';
import { printResult } from '../output';

export function addAreaCommand(program: Command): void {
  program
    .command('area')
    .description('manage service areas')
    .command('import')
    .description('add a service area from GeoJSON, or update the one with that name')
    .argument('<file>', 'GeoJSON polygons, which together form the area')
    .requiredOption('--name <name>', 'the name that people see')
    .requiredOption('--timezone <zone>', 'an IANA time zone, such as Asia/Kolkata')
    .requiredOption('--currency <code>', 'an ISO 4217 currency, such as INR')
    .option('--hours <hours>', 'such as 07:00-22:00; a new area is always open without it')
    .option('--where <key=value>', 'take only the features with this property')
    .option('--confirm-rates', 'accept the area’s rates in its currency, so that it takes real bookings')
    .action(async (path: string, options: AreaImportOptions) => {
      // Loaded only here, to keep geometry and the time zone map out of a running server.
      const { importArea } = await import('../../features/areas/import-area');
      const file = await readInputFile(path);
      const report = await withDatabase((db) => importArea(db, file, options));
      printResult(report, describeArea(report));
    });
}

function describeArea(area: AreaReport): string {
  const polygons = area.polygons === 1 ? '1 polygon' : `${area.polygons} polygons`;
  return [
    `${area.created ? 'Added' : 'Updated'} ${area.name}: ${area.sizeKm2.toFixed(1)} km² from ${polygons}, ` +
      `around ${area.centre.lat.toFixed(4)},${area.centre.lng.toFixed(4)}.`,
    `${describeHours(area.hours)} (${area.timezone}). Prices are in ${area.currency}.`,
    ...area.warnings.map((warning) => `Warning: ${warning}`),
    ...(area.ratesConfirmed
      ? []
      : [
          'Outside the demo it takes no bookings yet: confirm its rates in the console, or import with --confirm-rates.',
        ]),
  ].join('\n');
}

function describeHours(hours: Hours): string {
  return isAlwaysOpen(hours)
    ? 'Always open'
    : `Open ${formatTimeOfDay(hours.openMinute)} to ${formatTimeOfDay(hours.closeMinute)}`;
}
