import { alerts, type Board } from '@errand/contract';
import { sql } from 'kysely';
import { countIf } from '../../db/count-if';
import type { Services } from '../../runtime/services';
import { IS_LIVE, NEEDS_REVIEW } from '../../tasks/statuses';
import { alertRows } from './alerts';
import { boardTasks } from './board-tasks';
import { onlineByLocality } from './localities';

const MAX_ATTENTION = 100;

export async function readBoard(services: Services, areaId: string | undefined): Promise<Board> {
  const { db, clock } = services;
  const inArea = areaId ? sql<boolean>`tasks.area_id = ${areaId}` : sql.lit(true);

  const pressing = await db
    .selectFrom(alertRows(clock.now()).as('raised'))
    .innerJoin('tasks', 'tasks.id', 'raised.task_id')
    .select(['tasks.id', sql<number>`count(*) over ()`.as('total')])
    .where(inArea)
    .groupBy('tasks.id')
    .orderBy(sql`min(array_position(${alerts}::text[], alert))`)
    .orderBy('number')
    .limit(MAX_ATTENTION)
    .execute();

  const counts = await db
    .selectFrom('tasks')
    .select([
      countIf(sql`status = 'booked' and ${inArea}`).as('booked'),
      countIf(sql`status = 'assigned' and ${inArea}`).as('assigned'),
      countIf(sql`status = 'en_route' and ${inArea}`).as('en_route'),
      countIf(sql`status = 'on_task' and ${inArea}`).as('on_task'),
      // These two queues serve every area.
      countIf(NEEDS_REVIEW).as('to_review'),
      sql<number>`(select count(*) from partner_applications where status = 'pending')`.as('applicants'),
    ])
    .where(sql<boolean>`(${IS_LIVE} or status = 'pending_review')`)
    .executeTakeFirstOrThrow();

  return {
    attention: await boardTasks(
      services,
      pressing.map(({ id }) => id),
    ),
    attentionCount: pressing[0]?.total ?? 0,
    counts,
    localities: await onlineByLocality(services, areaId),
  };
}
