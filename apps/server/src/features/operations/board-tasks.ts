import type { Alert, BoardTask } from '@errand/contract';
import { zonedIso } from '@errand/domain/schedule';
import { anyOf } from '../../db/any-of';
import type { Services } from '../../runtime/services';
import { alertRows, byUrgency } from './alerts';

/** The board's rows for these tasks, in the order given. */
export async function boardTasks({ db, clock }: Services, taskIds: string[]): Promise<BoardTask[]> {
  if (taskIds.length === 0) return [];
  const rows = await db
    .selectFrom('tasks')
    .innerJoin('quotes', 'quotes.task_id', 'tasks.id')
    .leftJoin('stops', (join) => join.onRef('stops.task_id', '=', 'tasks.id').on('stops.seq', '=', 0))
    .leftJoin('customer_profiles as customer', 'customer.user_id', 'tasks.customer_id')
    .leftJoin('partner_profiles as partner', 'partner.user_id', 'tasks.partner_id')
    .leftJoin('partner_positions as seen', 'seen.partner_id', 'tasks.partner_id')
    .select(['tasks.id', 'version', 'status', 'category', 'description', 'locality', 'currency', 'area_id as areaId'])
    .select(['total as totalMinor', 'customer.name as customerName', 'partner.name as partnerName'])
    .select(['matched_exclusions as matchedExclusions', 'number', 'timezone', 'scheduled_at', 'created_at'])
    .select([
      'stops.lat',
      'stops.lng',
      'seen.lat as seenLat',
      'seen.lng as seenLng',
      'seen_at',
      'positions_from as sharedFrom',
    ])
    .where('tasks.id', '=', anyOf(taskIds))
    .execute();
  const raised = await db
    .selectFrom(alertRows(clock.now()).as('raised'))
    .selectAll()
    .where('task_id', '=', anyOf(taskIds))
    .execute();
  const alertsOf = (taskId: string): Alert[] =>
    raised.flatMap((row) => (row.task_id === taskId ? [row.alert] : [])).sort(byUrgency);

  return rows
    .map(
      ({
        number,
        timezone,
        scheduled_at,
        created_at,
        lat,
        lng,
        seenLat,
        seenLng,
        seen_at,
        sharedFrom,
        ...row
      }): BoardTask => {
        const isShared = sharedFrom !== null && seen_at !== null && seen_at >= sharedFrom;
        return {
          ...row,
          reference: String(number),
          scheduledAt: scheduled_at && zonedIso(scheduled_at, timezone),
          createdAt: zonedIso(created_at, timezone),
          firstStop: lat === null || lng === null ? null : { lat, lng },
          partnerPosition:
            isShared && seenLat !== null && seenLng !== null
              ? { lat: seenLat, lng: seenLng, at: seen_at.toISOString() }
              : null,
          alerts: alertsOf(row.id),
        };
      },
    )
    .sort((a, b) => taskIds.indexOf(a.id) - taskIds.indexOf(b.id));
}
