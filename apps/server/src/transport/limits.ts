import { Refusal } from '@errand/contract';
import { addMs, MINUTE_MS } from '@errand/domain';
import { sql } from 'kysely';
import { LRUCache } from 'lru-cache';
import { keyedHash } from '../runtime/keyed-hash';
import type { Services } from '../runtime/services';

export interface Limit {
  name: string;
  count: number;
  windowMs: number;
}

export function minutesUntil(instant: Date, now: Date): number {
  return Math.max(1, Math.ceil((instant.getTime() - now.getTime()) / MINUTE_MS));
}

/** Counts in the database, so the limit holds across processes and restarts. For what is rare and costs money. */
export async function spendShared(services: Services, limit: Limit, subject = ''): Promise<void> {
  const now = services.clock.now();
  const isOver = sql`rate_limits.resets_at <= ${now}`;
  const spent = await services.db
    .insertInto('rate_limits')
    .values({ key: keyedHash(services, limit.name, subject), count: 1, resets_at: addMs(now, limit.windowMs) })
    .onConflict((conflict) =>
      conflict.column('key').doUpdateSet({
        count: sql`case when ${isOver} then 1 else rate_limits.count + 1 end`,
        resets_at: sql`case when ${isOver} then excluded.resets_at else rate_limits.resets_at end`,
      }),
    )
    .returning(['count', 'resets_at'])
    .executeTakeFirstOrThrow();
  if (spent.count > limit.count) throw new Refusal('rate_limited', { minutes: minutesUntil(spent.resets_at, now) });
}

/** Counts in this process only, for what is frequent and cheap. Tells whether the subject is within the limit. */
export function localLimiter({ count, windowMs }: Omit<Limit, 'name'>): (subject: string) => boolean {
  const spent = new LRUCache<string, number>({ max: 100_000, ttl: windowMs, noUpdateTTL: true });
  return (subject) => {
    const soFar = spent.get(subject) ?? 0;
    spent.set(subject, soFar + 1);
    return soFar < count;
  };
}
