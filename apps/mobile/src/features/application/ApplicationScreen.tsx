import type { Application } from '@errand/contract';
import { formatOwnDay, t } from '@errand/messages';
import { Redirect } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { ErrorNotice } from '@/components/ErrorNotice';
import { Outcome } from '@/components/Outcome';
import { ReasonCard } from '@/components/StaffReason';
import { SupportContact } from '@/components/SupportContact';
import { useApplication } from '@/data/application';
import { nowMs } from '@/data/client';
import { useSession } from '@/data/session';
import { Badge, Button, goBack, Notice, Screen, SkeletonRows } from '@/ui';
import { ApplicationForm } from './ApplicationForm';

function Pending({ application: { name, submittedAt } }: { application: Application }): ReactNode {
  return (
    <Screen back gap="lg" footer={<Button label={t('application.done')} onPress={goBack} />}>
      <Outcome
        name="hourglass"
        tint="accent"
        title={t('application.pendingTitle')}
        message={t('application.pending', { name })}
      />
      <Badge icon="check" label={t('application.sent', { day: formatOwnDay(submittedAt, nowMs()) })} />
      <Notice icon="bike" title={t('application.nextTitle')} message={t('application.next')} />
      <SupportContact />
    </Screen>
  );
}

function Rejected({ reason, onAgain }: { reason: string | null; onAgain: () => void }): ReactNode {
  return (
    <Screen back gap="lg" footer={<Button label={t('application.again')} onPress={onAgain} />}>
      <Outcome name="circle-x" title={t('application.rejectedTitle')} message={t('application.rejected')} />
      <ReasonCard reason={reason} />
      <SupportContact />
    </Screen>
  );
}

export function ApplicationScreen(): ReactNode {
  const account = useSession((session) => session.account);
  const { data: application, error, refetch } = useApplication();
  const [isReapplying, setReapplying] = useState(false);

  if (account?.role === 'partner') return <Redirect href="/partner" />;
  if (application === undefined) {
    return (
      <Screen back title={t('application.title')}>
        {error ? <ErrorNotice error={error} onRetry={refetch} /> : <SkeletonRows />}
      </Screen>
    );
  }
  if (application === null || isReapplying) {
    const name = application?.name ?? account?.profile?.name ?? '';
    return <ApplicationForm name={name} onSent={() => setReapplying(false)} />;
  }
  if (application.status !== 'rejected') return <Pending application={application} />;
  return <Rejected reason={application.reason} onAgain={() => setReapplying(true)} />;
}
