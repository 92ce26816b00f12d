import { parseAmountMinor } from '@errand/domain';
import { z } from 'zod';
import { formatMoney } from './format';
import { t } from './translate';

/** A form field that takes an amount as people type it, and gives minor units. */
export function typedAmount(currency: string, maxMinor: number): z.ZodType<number, string> {
  return z
    .string()
    .transform((typed) => parseAmountMinor(typed, currency))
    .pipe(
      z
        .number(t('task.amountInvalid'))
        .max(maxMinor, t('errors.amount_too_high', { amount: formatMoney(maxMinor, currency) })),
    );
}

export function currencySign(currency: string): string {
  return formatMoney(0, currency).replace(/[\d\s]/g, '');
}
