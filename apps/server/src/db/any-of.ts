import { type RawBuilder, sql } from 'kysely';

/** For `where(column, '=', anyOf(ids))`: one statement for any number of values, where `in` makes one for each number. */
export function anyOf<Value>(values: readonly Value[]): RawBuilder<Value> {
  return sql<Value>`any(${values})`;
}
