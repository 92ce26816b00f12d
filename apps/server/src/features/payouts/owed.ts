import type { OutputOf } from '@errand/contract';
import { sumMinor } from '@errand/domain';
import type { Db } from '../../db/database';
import { toNumberedPage } from '../../db/paging';
import { balanceOf } from '../../ledger/balances';

type Balance = OutputOf<'listOwed'>['balances'][number];

/** Every partner's balance that is not zero, or one partner's, largest first. */
export function partnerBalances(db: Db, partnerId?: string): Promise<Balance[]> {
  const entries = db.selectFrom('ledger_entries').where('partner_id', partnerId ? '=' : 'is not', partnerId ?? null);
  const sums = entries
    .select(['partner_id', 'currency', balanceOf('partner').as('owedMinor')])
    .groupBy(['partner_id', 'currency']);
  return db
    .selectFrom(sums.as('sums'))
    .innerJoin('partner_profiles', 'partner_profiles.user_id', 'sums.partner_id')
    .select(['user_id as partnerId', 'name', 'currency', 'owedMinor'])
    .where('owedMinor', '<>', 0)
    .orderBy('owedMinor', 'desc')
    .orderBy('user_id')
    .execute();
}

export async function listOwed(db: Db, page: number): Promise<OutputOf<'listOwed'>> {
  const balances = await partnerBalances(db);
  const payable = balances.filter(({ owedMinor }) => owedMinor > 0);
  const totals = [...new Set(payable.map(({ currency }) => currency))].map((currency) => {
    const amounts = payable.filter((balance) => balance.currency === currency).map(({ owedMinor }) => owedMinor);
    return { currency, owedMinor: sumMinor(amounts), partnerCount: amounts.length };
  });
  const { rows, pageCount } = toNumberedPage(balances, page);
  return { totals, balances: rows, pageCount };
}
