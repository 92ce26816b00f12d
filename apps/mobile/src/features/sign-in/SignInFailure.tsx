import { isRefusal } from '@errand/contract';
import { t } from '@errand/messages';
import type { ComponentProps, ReactNode } from 'react';
import { ErrorNotice } from '@/components/ErrorNotice';
import { SupportContact } from '@/components/SupportContact';
import { Notice } from '@/ui';

export function SignInFailure({ error, onRetry }: ComponentProps<typeof ErrorNotice>): ReactNode {
  if (isRefusal(error, 'partner_not_approved')) {
    return (
      <>
        <Notice tone="warning" icon="lock" title={t('signIn.inactiveTitle')} message={t('signIn.inactiveDetail')} />
        <SupportContact />
      </>
    );
  }
  if (!isRefusal(error, 'offline', 'unavailable', 'internal')) return <ErrorNotice error={error} />;
  return (
    <Notice
      tone="danger"
      icon="wifi-off"
      title={t('signIn.unreachable')}
      message={t('signIn.unreachableDetail')}
      action={onRetry && { label: t('common.retry'), onPress: onRetry }}
    />
  );
}
