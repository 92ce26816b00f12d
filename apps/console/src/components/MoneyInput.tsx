import { currencyExponent, minorPerUnit } from '@errand/domain';
import { currencySign } from '@errand/messages';
import { Text, TextInput, type TextInputProps } from '@mantine/core';
import type { ReactNode } from 'react';

/** An amount as a person would type it, to start a field with. */
export function amountText(amountMinor: number, currency: string): string {
  const unit = minorPerUnit(currency);
  return (amountMinor / unit).toFixed(amountMinor % unit === 0 ? 0 : currencyExponent(currency));
}

/** Holds text as typed. `typedAmount` in the form's schema turns it into minor units. */
export function MoneyInput({ currency, ...input }: TextInputProps & { currency: string }): ReactNode {
  const sign = currencySign(currency);
  return (
    <TextInput
      inputMode="decimal"
      autoComplete="off"
      leftSection={<Text c="dimmed">{sign}</Text>}
      leftSectionWidth={20 + sign.length * 10}
      leftSectionPointerEvents="none"
      {...input}
    />
  );
}
