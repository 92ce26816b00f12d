import { isRefusal } from '@errand/contract';
import { t } from '@errand/messages';
import { Redirect } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { CodeStep } from '@/components/CodeStep';
import { ErrorNotice } from '@/components/ErrorNotice';
import { IdentifierField, useCodeRequest } from '@/components/IdentifierField';
import { refreshDevices } from '@/data/devices';
import { updateAccount } from '@/data/session';
import { useCommand } from '@/data/useCommand';
import { toast } from '@/device';
import { Button, goBack, Screen } from '@/ui';
import { useMissingMethod } from './missingMethod';
import { RecentSignIn } from './RecentSignIn';

function AddIdentifier(): ReactNode {
  // Held, so that the screen does not change while it closes.
  const [method] = useState(useMissingMethod());
  const request = useCodeRequest('add_identifier');
  const add = useCommand('addIdentifier', {
    onSuccess: (account) => {
      updateAccount(account);
      if (method) toast(t(`account.added.${method}`));
      goBack();
    },
    onError: (error) => isRefusal(error, 'recent_sign_in_required') && refreshDevices(),
  });
  if (!method) return <Redirect href="/" />;

  const { sent } = request;
  if (sent) {
    return (
      <CodeStep
        method={method}
        sent={sent}
        proof={add}
        onCode={(code) => add.mutate({ identifier: sent.identifier, code })}
        onChangeIdentifier={() => {
          add.reset();
          request.command.reset();
        }}
        Failure={ErrorNotice}
      />
    );
  }
  return (
    <Screen
      back
      title={t(`account.add.${method}`)}
      subtitle={t('account.addExplained')}
      footer={<Button label={t('signIn.sendCode')} busy={request.command.isPending} onPress={request.send} />}
    >
      <IdentifierField method={method} request={request} autoFocus />
      <ErrorNotice error={request.failure} onRetry={request.send} />
    </Screen>
  );
}

export function AddIdentifierScreen(): ReactNode {
  return (
    <RecentSignIn>
      <AddIdentifier />
    </RecentSignIn>
  );
}
