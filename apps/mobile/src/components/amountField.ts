import { currencySign, formatMoney, t } from '@errand/messages';
import type { TextFieldProps } from '@/ui';

/** The keypad, the currency's sign and the limit. */
export function amountFieldProps(
  currency: string,
  maxMinor: number,
): Pick<TextFieldProps, 'autoFocus' | 'inputMode' | 'prefix' | 'hint'> {
  return {
    autoFocus: true,
    inputMode: 'decimal',
    prefix: currencySign(currency),
    hint: t('task.amountCap', { amount: formatMoney(maxMinor, currency) }),
  };
}
