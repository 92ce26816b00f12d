import { t } from '@errand/messages';
import { useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { type ReactNode, useEffect, useState } from 'react';
import { ConfirmDialog, goBack } from '@/ui';

/** Asks before a form with changes is left, and leaves it once they are saved. */
export function DiscardGuard({ isDirty, isSaved }: { isDirty: boolean; isSaved: boolean }): ReactNode {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  usePreventRemove(isDirty && !isSaved, ({ data }) => setLeaving(data.action));
  useEffect(() => void (isSaved && goBack()), [isSaved]);
  return (
    <ConfirmDialog
      visible={leaving !== null}
      title={t('account.discardTitle')}
      message={t('account.discardDetail')}
      confirmLabel={t('account.discard')}
      cancelLabel={t('account.keepEditing')}
      danger
      onClose={() => setLeaving(null)}
      onConfirm={() => {
        setLeaving(null);
        if (leaving) navigation.dispatch(leaving);
      }}
    />
  );
}
