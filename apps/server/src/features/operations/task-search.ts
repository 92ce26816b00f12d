import type { BoardPage, ParsedInputOf } from '@errand/contract';
import { type RawBuilder, sql } from 'kysely';
import { anyOf } from '../../db/any-of';
import { PAGE_SIZE, toPage } from '../../db/paging';
import { peopleMatching } from '../../db/people-search';
import { readPhone } from '../../geography/phone';
import type { Services } from '../../runtime/services';
import { IS_LIVE, NEEDS_REVIEW } from '../../tasks/statuses';
import { boardTasks } from './board-tasks';

const FEW_PEOPLE = 200;

async function readPage(
  services: Services,
  conditions: RawBuilder<unknown>[],
  order: 'asc' | 'desc',
): Promise<BoardPage> {
  const found = await services.db
    .selectFrom('tasks')
    .select(['id', 'number'])
    .where('discarded_at', 'is', null)
    .where(sql<boolean>`${sql.join([sql`true`, ...conditions], sql` and `)}`)
    .orderBy('number', order)
    .limit(PAGE_SIZE + 1)
    .execute();
  const { rows, next } = toPage(found, (row) => row.number);
  return {
    tasks: await boardTasks(
      services,
      rows.map(({ id }) => id),
    ),
    next,
  };
}

/** The on-site contact's number counts too, since that is who calls support when a parent is waiting. */
async function matching({ db, areas }: Services, text: string): Promise<RawBuilder<unknown>> {
  const reference = Number(/^#?(\d{1,12})$/.exec(text)?.[1] ?? 0);
  const phone = readPhone(text, await areas.defaultCountry(db));
  const people = peopleMatching(text);
  const { rows } = await sql<{ id: string }>`select id from ${people} as people limit ${FEW_PEOPLE + 1}`.execute(db);
  const isFew = rows.length <= FEW_PEOPLE;
  const among = isFew ? sql`= ${anyOf(rows.map(({ id }) => id))}` : sql`in ${people}`;
  const ways = [
    sql`number = ${reference}`,
    sql`on_site_phone = ${phone}`,
    sql`customer_id ${among}`,
    sql`partner_id ${among}`,
  ];
  // A few people's tasks are gathered from the indexes. For many, walking back from the newest task fills a page sooner.
  return isFew
    ? sql`id in (${sql.join(
        ways.map((way) => sql`select id from tasks where ${way}`),
        sql` union all `,
      )})`
    : sql`(${sql.join(ways, sql` or `)})`;
}

export async function searchTasks(services: Services, input: ParsedInputOf<'searchTasks'>): Promise<BoardPage> {
  const { scope, text, areaId, partnerId, before } = input;
  const conditions: RawBuilder<unknown>[] = [];
  if (scope === 'ended') conditions.push(sql`ended_at is not null`);
  else if (scope === 'live') conditions.push(IS_LIVE);
  else if (scope !== 'all') conditions.push(sql`status = ${sql.lit(scope)}`);
  if (text) conditions.push(await matching(services, text));
  if (areaId) conditions.push(sql`area_id = ${areaId}`);
  if (partnerId) conditions.push(sql`partner_id = ${partnerId}`);
  if (before !== undefined) conditions.push(sql`number < ${before}`);
  return readPage(services, conditions, 'desc');
}

export function listReviews(services: Services, after = 0): Promise<BoardPage> {
  return readPage(services, [NEEDS_REVIEW, sql`number > ${after}`], 'asc');
}
