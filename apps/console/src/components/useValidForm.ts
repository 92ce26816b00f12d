import { isRefusal } from '@errand/contract';
import { describeError } from '@errand/messages';
import { schemaResolver, type UseFormReturnType, useForm } from '@mantine/form';
import { type SyntheticEvent, useState } from 'react';
import type { z } from 'zod';

export type FormValues = Record<string, unknown>;

export interface ValidForm<Values extends FormValues> {
  fields: UseFormReturnType<Values>;
  submit(event?: SyntheticEvent<HTMLFormElement>): void;
  isSending: boolean;
  /** A failure that is no one field's. */
  error: unknown;
}

/**
 * A form that `schema` checks before `send` gets its parsed values. A refusal that names a field is shown beside it,
 * so name the fields as the contract does. What was typed stays.
 */
export function useValidForm<Values extends FormValues, Parsed>(
  schema: z.ZodType<Parsed, Values>,
  initialValues: NoInfer<Values>,
  send: (parsed: Parsed) => Promise<unknown>,
): ValidForm<Values> {
  const fields = useForm<Values>({ initialValues, validate: schemaResolver(schema, { sync: true }) });
  const [error, setError] = useState<unknown>(null);
  const focus = (field = ''): void => fields.getInputNode(field)?.focus();

  function showFailure(failure: unknown): void {
    const { field, problem } = isRefusal(failure) ? failure.details : {};
    if (typeof field === 'string' && fields.getInputNode(field)) {
      fields.setFieldError(field, problem || describeError(failure));
      focus(field);
    } else setError(failure);
  }

  const submit = fields.onSubmit(
    async (values) => {
      setError(null);
      await send(schema.parse(values)).catch(showFailure);
    },
    (errors) => focus(Object.keys(errors)[0]),
  );
  return { fields, submit, isSending: fields.submitting, error };
}
