import { isRefusal, type TaskFile } from '@errand/contract';
import { t } from '@errand/messages';
import { tc } from '@errand/messages/console';
import { Alert } from '@mantine/core';
import { RefreshCw } from 'lucide-react';
import { type ReactNode, useState } from 'react';
import { ReasonDialog } from '@/components/FormDialog';
import { type Gains, MoneyMoves } from '@/components/MoneyMoves';
import { announce } from '@/components/states';
import type { ValidForm } from '@/components/useValidForm';
import { api } from '@/data/client';
import { eventWords } from '../events';
import { type Action, availableActions } from './available';

export interface Intervention {
  action: Action;
  /** The task as staff saw it: when they opened the dialog, or when it last asked them again. */
  seen: TaskFile;
  hasChanged: boolean;
  /** Sends with the version seen, and closes. If the task has changed since, it shows how and asks again. */
  carryOut(send: (seen: { taskId: string; version: number }) => Promise<unknown>): Promise<void>;
  close(): void;
}

export function useIntervention(action: Action, file: TaskFile, close: () => void): Intervention {
  const [{ seen, hasChanged }, setState] = useState({ seen: file, hasChanged: false });
  const { id: taskId, version } = seen.task;
  return {
    action,
    seen,
    hasChanged,
    close,
    async carryOut(send) {
      try {
        await send({ taskId, version });
        announce(tc(`intervene.${action}.done`));
        close();
      } catch (error) {
        if (!isRefusal(error, 'task_changed')) throw error;
        setState({ seen: await api.getTaskFile({ taskId }), hasChanged: true });
      }
    },
  };
}

function WhatChanged({ file, isPossible }: { file: TaskFile; isPossible: boolean }): ReactNode {
  // A refund's own progress follows a decision within moments, and must not hide it.
  const latest = file.events.map(({ type }) => eventWords(type)).findLast(Boolean) ?? '';
  return (
    <Alert color="warning" icon={<RefreshCw size={18} />} title={tc('intervene.changedTitle')} p="sm">
      {tc('intervene.changed', { status: t(`status.${file.task.status}`), event: latest })}{' '}
      {tc(isPossible ? 'intervene.askAgain' : 'intervene.tooLate')}
    </Alert>
  );
}

interface InterventionDialogProps<Values extends { reason: string }> {
  intervention: Intervention;
  form: ValidForm<Values>;
  gains?: Gains;
  children?: ReactNode;
}

export function InterventionDialog<Values extends { reason: string }>(
  props: InterventionDialogProps<Values>,
): ReactNode {
  const { intervention, form, gains, children } = props;
  const { action, seen, hasChanged, close } = intervention;
  const { reference, currency } = seen.task;
  const isPossible = availableActions(seen).includes(action);
  return (
    <ReasonDialog
      title={tc('intervene.title', { action: tc(`intervene.${action}.action`), reference })}
      intro={tc(`intervene.${action}.intro`)}
      confirmLabel={tc(`intervene.${action}.confirm`)}
      reasonHint={action === 'cancel' ? tc('common.reasonForCustomer') : undefined}
      isDanger={action === 'cancel'}
      isBlocked={!isPossible}
      form={form}
      onClose={close}
      summary={
        <>
          {gains && isPossible && <MoneyMoves currency={currency} gains={gains} />}
          {hasChanged && <WhatChanged file={seen} isPossible={isPossible} />}
        </>
      }
    >
      {children}
    </ReasonDialog>
  );
}
