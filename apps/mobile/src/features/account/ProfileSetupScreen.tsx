import { t } from '@errand/messages';
import type { ReactNode } from 'react';
import { useSignOut } from '@/data/signIn';
import { Button, Divider, Screen } from '@/ui';
import { ApplicationRow } from './ApplicationRow';
import { ProfileFields, useProfileForm } from './ProfileFields';

export function ProfileSetupScreen(): ReactNode {
  const profile = useProfileForm();
  const signOut = useSignOut();
  return (
    <Screen
      title={t('profile.setupTitle')}
      subtitle={t('profile.setupDetail')}
      footer={<Button label={t('profile.finish')} busy={profile.save.isPending} onPress={profile.submit} />}
    >
      <ProfileFields {...profile} />
      <Divider />
      <ApplicationRow />
      <Button label={t('account.signOut')} variant="plain" compact busy={signOut.isPending} onPress={signOut.mutate} />
    </Screen>
  );
}
