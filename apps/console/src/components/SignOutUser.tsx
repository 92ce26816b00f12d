import { Reason } from '@errand/contract';
import { tc } from '@errand/messages/console';
import { Button, type ButtonProps } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { useCommand } from '@/data/useCommand';
import { ReasonDialog } from './FormDialog';
import { announce } from './states';
import { useValidForm } from './useValidForm';

interface User {
  id: string;
  name: string | null;
}

function SignOutDialog({ user, onClose }: { user: User; onClose(): void }): ReactNode {
  const name = user.name ?? tc('signOutUser.thisAccount');
  const command = useCommand('signOutUser');
  const form = useValidForm(z.object({ reason: Reason }), { reason: '' }, async ({ reason }) => {
    await command.mutateAsync({ userId: user.id, reason });
    announce(tc('signOutUser.done'));
    onClose();
  });
  return (
    <ReasonDialog
      title={tc('signOutUser.title', { name })}
      intro={tc('signOutUser.intro')}
      confirmLabel={tc('signOutUser.confirm')}
      form={form}
      onClose={onClose}
    />
  );
}

export function SignOutUser({ user, ...look }: { user: User } & ButtonProps): ReactNode {
  const [isOpen, dialog] = useDisclosure();
  return (
    <>
      <Button variant="default" {...look} onClick={dialog.open}>
        {tc('signOutUser.open')}
      </Button>
      {isOpen && <SignOutDialog user={user} onClose={dialog.close} />}
    </>
  );
}
