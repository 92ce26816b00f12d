import { tc } from '@errand/messages/console';
import { Button, Group, Modal, Stack, Text, Textarea } from '@mantine/core';
import { type ReactNode, useEffect, useState } from 'react';
import { ErrorNotice } from './states';
import type { FormValues, ValidForm } from './useValidForm';

export interface FormDialogProps<Values extends FormValues> {
  title: string;
  intro?: string;
  form: ValidForm<Values>;
  /** Worded as the result. */
  confirmLabel: string;
  isDanger?: boolean;
  isBlocked?: boolean;
  onClose(): void;
  children?: ReactNode;
}

/** Open for as long as it is rendered. Once something is typed, only its buttons close it. */
export function FormDialog<Values extends FormValues>(props: FormDialogProps<Values>): ReactNode {
  const { title, intro, form, confirmLabel, isDanger, isBlocked, onClose, children } = props;
  const isUntouched = !form.fields.isDirty();
  // The modal hands focus back when it is closed, but not when it is unmounted.
  const [opener] = useState(document.activeElement as HTMLElement | null);
  useEffect(() => () => opener?.focus({ preventScroll: true }), [opener]);
  return (
    <Modal
      opened
      size={500}
      title={title}
      onClose={onClose}
      closeOnEscape={isUntouched}
      closeOnClickOutside={isUntouched}
      closeButtonProps={{ 'aria-label': tc('common.close') }}
    >
      <form noValidate onSubmit={form.submit}>
        <Stack gap="md">
          {intro && <Text c="dimmed">{intro}</Text>}
          {children}
          <ErrorNotice error={form.error} />
          <Group justify="flex-end" gap="xs">
            <Button variant="default" onClick={onClose}>
              {tc('common.back')}
            </Button>
            <Button type="submit" color={isDanger ? 'danger' : 'accent'} loading={form.isSending} disabled={isBlocked}>
              {confirmLabel}
            </Button>
          </Group>
        </Stack>
      </form>
    </Modal>
  );
}

export interface ReasonDialogProps<Values extends FormValues> extends FormDialogProps<Values> {
  /** Who reads the reason. */
  reasonHint?: string;
  /** Between the reason and the buttons, such as the money that will move. */
  summary?: ReactNode;
}

/** A dialog whose form has a `reason`. */
export function ReasonDialog<Values extends { reason: string }>(props: ReasonDialogProps<Values>): ReactNode {
  const { reasonHint = tc('common.reasonHint'), summary, children, ...dialog } = props;
  return (
    <FormDialog {...dialog}>
      {children}
      <Textarea
        data-autofocus
        label={tc('common.reason')}
        description={reasonHint}
        rows={2}
        {...dialog.form.fields.getInputProps('reason')}
      />
      {summary}
    </FormDialog>
  );
}
