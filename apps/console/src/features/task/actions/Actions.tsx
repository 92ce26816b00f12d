import { Reason, type TaskFile } from '@errand/contract';
import { tc } from '@errand/messages/console';
import { Button } from '@mantine/core';
import { type ComponentType, type ReactNode, useState } from 'react';
import { z } from 'zod';
import { useValidForm } from '@/components/useValidForm';
import { useCommand } from '@/data/useCommand';
import { type Action, availableActions } from './available';
import { AssignForm, ReassignForm } from './handoverForms';
import { type Intervention, InterventionDialog, useIntervention } from './Intervention';
import { EndingForm, RefundForm } from './moneyForms';

function ReasonOnlyForm({ intervention }: { intervention: Intervention }): ReactNode {
  const command = useCommand(intervention.action === 'liftLock' ? 'liftCodeLock' : 'resolveProblems');
  const form = useValidForm(z.object({ reason: Reason }), { reason: '' }, (values) =>
    intervention.carryOut((seen) => command.mutateAsync({ ...seen, ...values })),
  );
  return <InterventionDialog intervention={intervention} form={form} />;
}

const forms: Record<Action, ComponentType<{ intervention: Intervention }>> = {
  assign: AssignForm,
  reassign: ReassignForm,
  complete: EndingForm,
  cancel: EndingForm,
  refund: RefundForm,
  liftLock: ReasonOnlyForm,
  resolve: ReasonOnlyForm,
};

/** These answer whatever brought staff here, so the first of them is the page's filled button. */
const REMEDIES: Action[] = ['liftLock', 'resolve', 'assign'];

function OpenAction({ action, file, onClose }: { action: Action; file: TaskFile; onClose(): void }): ReactNode {
  const Form = forms[action];
  return <Form intervention={useIntervention(action, file, onClose)} />;
}

export function Actions({ file }: { file: TaskFile }): ReactNode {
  const [open, setOpen] = useState<Action | null>(null);
  return (
    <>
      {availableActions(file).map((action, index) => (
        <Button
          key={action}
          px="sm"
          variant={index === 0 && REMEDIES.includes(action) ? 'filled' : 'default'}
          c={action === 'cancel' ? 'danger' : undefined}
          onClick={() => setOpen(action)}
        >
          {tc(`intervene.${action}.action`)}
        </Button>
      ))}
      {open && <OpenAction action={open} file={file} onClose={() => setOpen(null)} />}
    </>
  );
}
