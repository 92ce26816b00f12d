import type { ReactNode } from 'react';
import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';
import { TextField, type TextFieldProps } from '@/ui';

type Props<Values extends FieldValues, Parsed> = Omit<TextFieldProps, 'value'> & {
  control: Control<Values, unknown, Parsed>;
  name: FieldPath<Values>;
};

/** A text field that takes its value and its error from a form. */
export function ControlledTextField<Values extends FieldValues, Parsed>({
  control,
  name,
  ...rest
}: Props<Values, Parsed>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      ref={field.ref}
      value={field.value ?? ''}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
      {...rest}
    />
  );
}
