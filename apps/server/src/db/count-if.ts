import { type RawBuilder, sql } from 'kysely';

export function countIf(condition: RawBuilder<unknown>): RawBuilder<number> {
  return sql`count(*) filter (where ${condition})`;
}
