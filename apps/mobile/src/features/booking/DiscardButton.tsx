import { isRefusal } from '@errand/contract';
import { describeError, t } from '@errand/messages';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { type BookingDraft, dropDraft } from '@/data/bookingDraft';
import { refreshTaskLists } from '@/data/tasks';
import { useCommand } from '@/data/useCommand';
import { toast } from '@/device';
import { ConfirmDialog, IconButton } from '@/ui';

export function DiscardButton({ draft }: { draft: BookingDraft }): ReactNode {
  const [isAsking, setIsAsking] = useState(false);
  const discard = useCommand('discardDraft', {
    onSuccess: finish,
    onError: (error) => isRefusal(error, 'not_found') && finish(),
  });

  function finish(): void {
    setIsAsking(false);
    router.dismissAll();
    dropDraft(draft.taskId);
    refreshTaskLists();
    toast(t('booking.discard.done'));
  }

  return (
    <>
      <IconButton icon="trash" label={t('booking.discard.action')} onPress={() => setIsAsking(true)} />
      <ConfirmDialog
        danger
        visible={isAsking}
        title={t('booking.discard.title')}
        message={t('booking.discard.message')}
        confirmLabel={t('booking.discard.confirm')}
        cancelLabel={t('booking.discard.keep')}
        busy={discard.isPending}
        error={discard.error && describeError(discard.error)}
        onConfirm={() => (draft.isOnServer ? discard.mutate({ taskId: draft.taskId }) : finish())}
        onClose={() => setIsAsking(false)}
      />
    </>
  );
}
