import { type CodePurpose, endpoints, isRefusal, type OutputOf } from '@errand/contract';
import { t } from '@errand/messages';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { type ControllerRenderProps, useController, useForm } from 'react-hook-form';
import type { SignInMethod } from '@/data/signIn';
import { type Command, useCommand } from '@/data/useCommand';
import { TextField } from '@/ui';
import { useCountryChoice } from './CountryPicker';
import { PhoneField } from './PhoneField';

const Typed = endpoints.requestCode.input.pick({ identifier: true });

export interface CodeRequest {
  field: ControllerRenderProps<{ identifier: string }, 'identifier'>;
  isInvalid: boolean;
  country: ReturnType<typeof useCountryChoice>;
  command: Command<'requestCode'>;
  /** A failure that is not about what was typed. */
  failure: Error | null;
  /** Set once a code is on its way. */
  sent: OutputOf<'requestCode'> | undefined;
  send: () => void;
  clear: () => void;
}

/** The first half of proving a phone or e-mail address: typing it and asking for a code. */
export function useCodeRequest(purpose: CodePurpose = 'sign_in'): CodeRequest {
  const form = useForm({ resolver: zodResolver(Typed), defaultValues: { identifier: '' } });
  const { field, fieldState } = useController({ control: form.control, name: 'identifier' });
  const country = useCountryChoice();
  const isAboutField = (error: unknown): boolean => isRefusal(error, 'identifier_invalid', 'phone_invalid');
  const command = useCommand('requestCode', {
    onError: (error) => isAboutField(error) && form.setError('identifier', { type: 'server' }),
  });
  const submit = form.handleSubmit(({ identifier }) => command.mutate({ identifier, country: country[0], purpose }));
  return {
    field,
    country,
    command,
    isInvalid: fieldState.invalid,
    failure: isAboutField(command.error) ? null : command.error,
    sent: command.data,
    send: () => void (command.isPending || submit()),
    clear: () => {
      form.reset();
      command.reset();
    },
  };
}

interface Props {
  method: SignInMethod;
  request: CodeRequest;
  hint?: string;
  autoFocus?: boolean;
}

export function IdentifierField({ method, request, ...rest }: Props): ReactNode {
  const [country, pickCountry] = request.country;
  const shared = {
    ...rest,
    value: request.field.value,
    onChangeText: request.field.onChange,
    onSubmitEditing: request.send,
    error: request.isInvalid ? t(`signIn.invalid.${method}`) : null,
    enterKeyHint: 'send',
  } as const;
  if (method === 'phone') {
    return <PhoneField {...shared} autoComplete="tel" country={country} onPickCountry={pickCountry} />;
  }
  return (
    <TextField
      {...shared}
      label={t('signIn.identifier.email')}
      icon="mail"
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
    />
  );
}
