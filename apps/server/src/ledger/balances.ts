import { type RawBuilder, sql } from 'kysely';
import type { LedgerAccount, LedgerReason } from '../db/tables/money';

/** Over some ledger entries: what came into an account, less what left it. */
export function balanceOf(account: LedgerAccount): RawBuilder<number> {
  const name = sql.lit(account);
  return sql`coalesce(sum(case when to_account = ${name} then amount_minor when from_account = ${name} then -amount_minor end), 0)::bigint`;
}

export function sumFor(...reasons: LedgerReason[]): RawBuilder<number> {
  return sql`coalesce(sum(amount_minor) filter (where reason in (${sql.join(reasons.map(sql.lit))})), 0)::bigint`;
}
