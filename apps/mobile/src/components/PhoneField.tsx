import { t } from '@errand/messages';
import type { ReactNode } from 'react';
import { TextField, type TextFieldProps } from '@/ui';
import { CountryPicker } from './CountryPicker';

type Props = Omit<TextFieldProps, 'label'> & { country: string | undefined; onPickCountry: (country: string) => void };

/** A number that starts with its own country code shows no picker, which could only contradict it. */
export function PhoneField({ country, onPickCountry, ...field }: Props): ReactNode {
  const hasOwnCountry = /^\s*(\+|00)/.test(field.value);
  return (
    <TextField
      label={t('signIn.identifier.phone')}
      inputMode="tel"
      leading={hasOwnCountry ? null : <CountryPicker country={country} onPick={onPickCountry} />}
      {...field}
    />
  );
}
