import { type PartnerFile, Reason, type Standing } from '@errand/contract';
import { tc } from '@errand/messages/console';
import { Alert, Button } from '@mantine/core';
import { TriangleAlert } from 'lucide-react';
import { type ComponentType, type ReactNode, useState } from 'react';
import { z } from 'zod';
import { FormDialog, ReasonDialog, type ReasonDialogProps } from '@/components/FormDialog';
import { announce } from '@/components/states';
import { useValidForm } from '@/components/useValidForm';
import { useCommand } from '@/data/useCommand';

type Decision = 'approve' | 'reject' | 'suspend' | 'reinstate';

const decisionsOn: Record<Standing, Decision[]> = {
  pending: ['reject', 'approve'],
  approved: ['suspend'],
  suspended: ['reinstate'],
  rejected: [],
};

interface Opened {
  decision: Decision;
  /** As staff saw it, so that an application sent since then is not decided unread. */
  partner: PartnerFile;
}

function DecisionDialog({ decision, partner, onClose }: Opened & { onClose(): void }): ReactNode {
  const { id: partnerId, name, application, tasks } = partner;
  const command = useCommand(`${decision}Partner`);
  const needsReason = decision !== 'approve';
  const form = useValidForm(
    z.object({ reason: needsReason ? Reason : z.string() }),
    { reason: '' },
    async ({ reason }) => {
      await command.mutateAsync({ partnerId, application: application ?? 0, reason });
      announce(tc(`partners.${decision}.done`, { name }));
      onClose();
    },
  );
  const Dialog: ComponentType<ReasonDialogProps<{ reason: string }>> = needsReason ? ReasonDialog : FormDialog;
  return (
    <Dialog
      title={tc(`partners.${decision}.title`, { name })}
      intro={tc(`partners.${decision}.intro`)}
      confirmLabel={tc(`partners.${decision}.confirm`)}
      reasonHint={decision === 'reject' ? tc('partners.reject.hint') : undefined}
      isDanger={decision === 'reject' || decision === 'suspend'}
      form={form}
      onClose={onClose}
    >
      {decision === 'suspend' && tasks.held > 0 && (
        <Alert color="warning" icon={<TriangleAlert size={18} />} p="sm">
          {tc('partners.suspend.holding', { count: tasks.held })}
        </Alert>
      )}
    </Dialog>
  );
}

export function Decisions({ partner }: { partner: PartnerFile }): ReactNode {
  const [opened, setOpened] = useState<Opened | null>(null);
  return (
    <>
      {decisionsOn[partner.standing].map((decision) => (
        <Button
          key={decision}
          variant={decision === 'approve' ? 'filled' : 'default'}
          onClick={() => setOpened({ decision, partner })}
        >
          {tc(`partners.${decision}.open`)}
        </Button>
      ))}
      {opened && <DecisionDialog {...opened} onClose={() => setOpened(null)} />}
    </>
  );
}
