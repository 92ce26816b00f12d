import { parseAmountMinor } from '@errand/domain';
import { formatMoney, t } from '@errand/messages';
import { z } from 'zod';
import type { TextFieldProps } from '@/ui';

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

/** The keypad, the currency's sign and the limit. */
export function amountFieldProps(
  currency: string,
  maxMinor: number,
): Pick<TextFieldProps, 'autoFocus' | 'inputMode' | 'prefix' | 'hint'> {
  return {
    autoFocus: true,
    inputMode: 'decimal',
    prefix: formatMoney(0, currency).replace(/[\d\s]/g, ''),
    hint: t('task.amountCap', { amount: formatMoney(maxMinor, currency) }),
  };
}
