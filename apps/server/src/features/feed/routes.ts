import { sql } from 'kysely';
import { PAGE_SIZE, toPage } from '../../db/paging';
import { type Route, route } from '../../transport/route';

export const feedRoutes: Route[] = [
  route('listFeed', async ({ db }, { actor, input }) => {
    const feed = await db.selectFrom('feeds').selectAll().where('user_id', '=', actor.userId).executeTakeFirstOrThrow();
    const found = await db
      .selectFrom('feed_items')
      .select(['seq', 'item'])
      .where('user_id', '=', actor.userId)
      .where('seq', '<', input.before ?? feed.seq + 1)
      .where(sql<boolean>`item -> 'event' ->> 'type' <> 'offer_closed'`)
      .orderBy('seq', 'desc')
      .limit(PAGE_SIZE + 1)
      .execute();
    const { rows, next } = toPage(found, (row) => row.seq);
    return { items: rows.map(({ seq, item }) => ({ ...item, seq })), readSeq: feed.read_seq, next };
  }),

  route('markFeedRead', async ({ db }, { actor, input }) => {
    await db
      .updateTable('feeds')
      .set({ read_seq: sql`greatest(read_seq, least(seq, ${input.seq}))` })
      .where('user_id', '=', actor.userId)
      .execute();
    return {};
  }),
];
