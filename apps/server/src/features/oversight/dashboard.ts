import type { Dashboard } from '@errand/contract';
import { startsOfLastDays, zonedIso } from '@errand/domain/schedule';
import { sql } from 'kysely';
import { countIf } from '../../db/count-if';
import { balanceOf } from '../../ledger/balances';
import type { Services } from '../../runtime/services';

type Figures = Dashboard['total'];

const NO_BOOKINGS: Figures = {
  bookings: 0,
  matched: 0,
  searching: 0,
  completed: 0,
  cancelled: 0,
  medianSecondsToAssign: null,
  revenueMinor: 0,
};

export async function readDashboard(
  { db, areas, clock }: Services,
  areaId: string,
  dayCount: number,
): Promise<Dashboard> {
  const { timezone, currency } = await areas.get(db, areaId);
  const dayStarts = startsOfLastDays(clock.now(), timezone, dayCount);
  // `day` counts from 1, and is null on the row for the whole period.
  const { rows } = await sql<Figures & { day: number | null }>`
    with revenue as (
      select task_id, ${balanceOf('platform')} as amount from ledger_entries
      where 'platform' in (from_account, to_account) and at >= ${dayStarts[0]} and currency = ${currency}
      group by task_id
    ), booked as (
      select width_bucket(booked_at, ${dayStarts}::timestamptz[]) as day, status, first_assigned_at, amount,
        case when scheduled_at is null then date_part('epoch', first_assigned_at - booked_at) end as seconds_to_assign
      from tasks left join revenue on revenue.task_id = tasks.id
      where area_id = ${areaId} and booked_at >= ${dayStarts[0]}
    )
    select day, count(*) as bookings, count(first_assigned_at) as matched,
      ${countIf(sql`status = 'booked' and first_assigned_at is null`)} as searching,
      ${countIf(sql`status = 'completed'`)} as completed,
      ${countIf(sql`status = 'cancelled'`)} as cancelled,
      percentile_cont(0.5) within group (order by seconds_to_assign) as "medianSecondsToAssign",
      coalesce(sum(amount), 0)::bigint as "revenueMinor"
    from booked group by rollup (day)`.execute(db);

  const figures = new Map(rows.map(({ day, ...ofDay }) => [day, ofDay]));
  return {
    currency,
    total: figures.get(null) ?? NO_BOOKINGS,
    days: dayStarts.map((start, index) => ({
      date: zonedIso(start, timezone).slice(0, 10),
      ...(figures.get(index + 1) ?? NO_BOOKINGS),
    })),
  };
}
