import { t } from '@errand/messages';
import type { ReactNode } from 'react';
import { DiscardGuard } from '@/components/DiscardGuard';
import { toast } from '@/device';
import { Button, Screen } from '@/ui';
import { ProfileFields, useProfileForm } from './ProfileFields';

export function EditProfileScreen(): ReactNode {
  const profile = useProfileForm(() => toast(t('profile.saved')));
  return (
    <Screen
      back
      title={t('profile.editTitle')}
      footer={<Button label={t('profile.save')} busy={profile.save.isPending} onPress={profile.submit} />}
    >
      <ProfileFields {...profile} />
      <DiscardGuard isDirty={profile.form.formState.isDirty} isSaved={profile.save.isSuccess} />
    </Screen>
  );
}
