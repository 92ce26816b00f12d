import { DraftInput, isRefusal, Point } from '@errand/contract';
import { type LatLng, MAX_MINUTES, MAX_STOPS, MINUTES_STEP, parsePosition, routeKm } from '@errand/domain';
import { parseInstant } from '@errand/domain/schedule';
import { describeError, formatKm, formatMoney } from '@errand/messages';
import type { Command } from 'commander';
import type { Db } from '../../db/database';
import { assertTiming } from '../../features/booking/rules';
import { type Area, areaDirectory } from '../../geography/area-directory';
import { priceIn } from '../../tasks/quotes';
import { withDatabase } from '../database';
import { printResult, refuseCommand } from '../output';

interface Options {
  stop: string[];
  minutes: string;
  at?: string;
  now?: string;
}

function readStop(text: string): LatLng {
  const stop = Point.safeParse(parsePosition(text)).data;
  if (stop) return stop;
  throw refuseCommand(
    'invalid_stop',
    `--stop ${text} is not a position. Give latitude (±90), then longitude (±180), as in 12.97,77.59.`,
  );
}

function readInstant(option: string, text: string, area: Area): Date {
  const instant = parseInstant(text, area.timezone);
  if (instant) return instant;
  throw refuseCommand(
    'invalid_instant',
    `${option} ${text} is not a time. Write it as 2027-01-12T10:00 (area time), or with Z or an offset.`,
  );
}

async function areaOf(db: Db, stops: LatLng[]): Promise<Area> {
  const directory = areaDirectory({ needsConfirmedRates: false });
  return directory.holding(db, stops).catch(async (error: unknown) => {
    if (!isRefusal(error, 'outside_area')) throw error;
    const areas = await directory.list(db);
    const index = Number(error.details.stopIndex);
    const { lat = 0, lng = 0 } = stops[index] ?? {};
    const isSwapped = areas.some((area) => area.contains({ lat: lng, lng: lat }));
    const cause = isSwapped
      ? `Stop ${index + 1} has latitude and longitude swapped: try ${lng},${lat}.`
      : `No one area holds stop ${index + 1} (${lat},${lng})${index > 0 ? ' and the stops before it' : ''}.`;
    const advice = areas.length === 0 ? 'There is no area yet: add one with "area import".' : cause;
    throw refuseCommand(error.code, `${describeError(error)}. ${advice}`);
  });
}

async function quote(options: Options): Promise<void> {
  const stops = options.stop.map(readStop);
  if (stops.length > MAX_STOPS) throw refuseCommand('too_many_stops', `A task has at most ${MAX_STOPS} stops.`);
  const minutes = DraftInput.shape.estimatedMinutes.safeParse(Number(options.minutes)).data;
  if (!minutes) {
    throw refuseCommand(
      'invalid_minutes',
      `--minutes goes in steps of ${MINUTES_STEP}, from ${MINUTES_STEP} to ${MAX_MINUTES}.`,
    );
  }

  const area = await withDatabase((db) => areaOf(db, stops));
  const now = options.now ? readInstant('--now', options.now, area) : new Date();
  assertTiming(area, options.at ? readInstant('--at', options.at, area) : null, now);

  const distanceKm = routeKm(stops);
  const price = priceIn(area, distanceKm, minutes);
  const row = (label: string, amountMinor: number): string =>
    label.padEnd(14) + formatMoney(amountMinor, area.currency).padStart(10);
  const table = [
    `${area.name}: ${formatKm(distanceKm)}, ${minutes} min`,
    row('Base fee', price.baseFee),
    row('Distance', price.distanceFee),
    row('Time', price.timeFee),
    row('Platform fee', price.platformFee),
    row('Total', price.total),
  ];
  printResult({ distanceKm, ...price, currency: area.currency }, table.join('\n'));
}

export function addQuoteCommand(program: Command): void {
  program
    .command('quote')
    .description('price an errand by the real booking rules, whether or not its area is taking bookings')
    .requiredOption(
      '--stop <lat,lng>',
      'a stop; repeat it for each, in order',
      (stop: string, stops: string[] = []) => [...stops, stop],
    )
    .requiredOption('--minutes <n>', 'the expected time')
    .option('--at <instant>', 'schedule it for this time; without it, as soon as possible')
    .option('--now <instant>', 'judge it as of this time')
    .action(quote);
}
