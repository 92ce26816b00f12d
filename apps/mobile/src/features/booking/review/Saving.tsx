import { isRefusal } from '@errand/contract';
import { needsReview } from '@errand/domain';
import { t } from '@errand/messages';
import { useIsFocused } from 'expo-router';
import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { currentDraft, updateDraft } from '@/data/bookingDraft';
import { useConnection } from '@/data/connection';
import { useCommand } from '@/data/useCommand';
import { Button, SkeletonRows } from '@/ui';
import { firstIncompleteStep, toDraftInput } from '../draft';
import { type StepProps, StepScreen } from '../StepScreen';
import { FixNotice, Problem } from './Problem';
import { Summary } from './Summary';

/** Review until the server has the draft as it stands. No price shows, since the last one may no longer hold. */
export function Saving({ draft }: StepProps): ReactNode {
  const { taskId } = draft;
  const isFocused = useIsFocused();
  const isOffline = useConnection((connection) => connection.isOffline);
  const incomplete = firstIncompleteStep(draft);

  const save = useCommand('saveDraft', {
    onSuccess(_task, sent) {
      const present = currentDraft(taskId);
      const hasUnsentEdits = present && JSON.stringify(toDraftInput(present)) !== JSON.stringify(sent);
      updateDraft(taskId, { isOnServer: true, hasUnsentEdits });
    },
    // It has been booked or submitted meanwhile, which the live task will show.
    onError(error) {
      if (isRefusal(error, 'not_allowed_now')) updateDraft(taskId, { isOnServer: true, hasUnsentEdits: false });
    },
  });
  const input = toDraftInput(draft);
  const inputKey = JSON.stringify(input);
  const send = (): void => save.mutate(input);

  const sendIfUseful = useEffectEvent((isLinkDown: boolean): void => {
    if (!incomplete && !(isLinkDown && isRefusal(save.error, 'offline'))) send();
  });
  useEffect(() => {
    if (isFocused && inputKey) sendIfUseful(isOffline);
  }, [isFocused, isOffline, inputKey]);

  const isStuck = Boolean(incomplete || save.error);
  const footer = (
    <>
      {incomplete ? (
        <FixNotice taskId={taskId} fix={incomplete} message={t('booking.review.incomplete')} />
      ) : (
        <Problem taskId={taskId} error={save.error} onRetry={send} />
      )}
      <Button
        label={t(needsReview(draft.category) ? 'booking.review.submit' : 'booking.review.payUnpriced')}
        busy={!isStuck}
        disabled={isStuck}
        onPress={send}
      />
    </>
  );
  return (
    <StepScreen draft={draft} step="review" footer={footer} canDiscard={!save.isPending}>
      <Summary draft={draft} />
      {isStuck ? null : <SkeletonRows />}
    </StepScreen>
  );
}
