import { endpoints, type PartnerFile } from '@errand/contract';
import { tc } from '@errand/messages/console';
import { Button, Text, TextInput } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { type ReactNode, useState } from 'react';
import { ReasonDialog } from '@/components/FormDialog';
import { announce } from '@/components/states';
import { useValidForm } from '@/components/useValidForm';
import { useCommand } from '@/data/useCommand';

const Change = endpoints.setPartnerPayTo.input.pick({ payTo: true, reason: true });

function PayToDialog({ partner, onClose }: { partner: PartnerFile; onClose(): void }): ReactNode {
  // As it was when the dialog opened, so that a colleague's change is not overwritten unread.
  const [previous, setPrevious] = useState(partner.payTo);
  const command = useCommand('setPartnerPayTo');
  const form = useValidForm(Change, { payTo: previous, reason: '' }, async (change) => {
    await command.mutateAsync({ partnerId: partner.id, previous, ...change });
    announce(tc('partners.changePayTo.done'));
    onClose();
  });
  if (form.error && !form.isSending && previous !== partner.payTo) setPrevious(partner.payTo);
  return (
    <ReasonDialog
      title={tc('partners.changePayTo.title', { name: partner.name })}
      intro={tc('partners.changePayTo.intro')}
      confirmLabel={tc('partners.changePayTo.confirm')}
      form={form}
      onClose={onClose}
    >
      {previous && <Text>{tc('partners.changePayTo.now', { payTo: previous })}</Text>}
      <TextInput
        data-autofocus
        autoComplete="off"
        label={tc('partners.payTo')}
        description={tc('partners.changePayTo.hint')}
        {...form.fields.getInputProps('payTo')}
      />
    </ReasonDialog>
  );
}

export function ChangePayTo({ partner }: { partner: PartnerFile }): ReactNode {
  const [isOpen, dialog] = useDisclosure();
  return (
    <>
      <Button variant="default" size="compact-sm" onClick={dialog.open}>
        {tc('partners.changePayTo.open')}
      </Button>
      {isOpen && <PayToDialog partner={partner} onClose={dialog.close} />}
    </>
  );
}
