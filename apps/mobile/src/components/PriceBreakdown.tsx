import type { QuoteView } from '@errand/contract';
import { formatKm, formatMinutes, formatMoney, t } from '@errand/messages';
import type { ReactNode } from 'react';
import { AmountRow, Column, Divider, Notice } from '@/ui';

interface Props {
  quote: QuoteView;
  currency: string;
  distanceKm: number;
  minutes: number;
}

/** What a quote's total is made of. */
export function PriceLines({ quote, currency, distanceKm, minutes }: Props): ReactNode {
  return (
    <>
      <AmountRow label={t('price.base')} amount={formatMoney(quote.baseFee, currency)} />
      <AmountRow
        label={t('price.distance')}
        detail={t('price.included', { used: formatKm(distanceKm), included: formatKm(quote.includedKm) })}
        amount={formatMoney(quote.distanceFee, currency)}
      />
      <AmountRow
        label={t('price.time')}
        detail={t('price.included', { used: formatMinutes(minutes), included: formatMinutes(quote.includedMinutes) })}
        amount={formatMoney(quote.timeFee, currency)}
      />
      <AmountRow label={t('price.platform')} amount={formatMoney(quote.platformFee, currency)} />
    </>
  );
}

export function ShopCostNote(): ReactNode {
  return <Notice message={t('common.shopCostNote')} />;
}

export function PriceBreakdown(props: Props): ReactNode {
  return (
    <Column>
      <PriceLines {...props} />
      <Divider />
      <AmountRow total label={t('price.total')} amount={formatMoney(props.quote.total, props.currency)} />
      <ShopCostNote />
    </Column>
  );
}
