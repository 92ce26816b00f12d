import { t } from '@errand/messages';
import { Redirect, router, useFocusEffect, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useCallback } from 'react';
import { type BookingDraft, type BookingStep, bookingSteps, updateDraft, useDraft } from '@/data/bookingDraft';
import { Button, type ButtonProps, Screen } from '@/ui';
import { DiscardButton } from './DiscardButton';
import { type StepParams, stepHref } from './navigation';

export type StepProps = { draft: BookingDraft };

/** Gives a step the draft that its address names. One that this device lacks is fetched by the flow's entry. */
export function WithDraft({ step: Step }: { step: (props: StepProps) => ReactNode }): ReactNode {
  const { taskId } = useLocalSearchParams<StepParams>();
  const draft = useDraft(taskId);
  if (draft === undefined) return <Screen />;
  return draft ? <Step draft={draft} /> : <Redirect href={`/book?taskId=${taskId}`} />;
}

/** Leads to the next step, or back to Review when that opened this one. */
export function useGoOn(step: BookingStep): () => void {
  const { taskId, edit } = useLocalSearchParams<StepParams>();
  const next = bookingSteps[bookingSteps.indexOf(step) + 1] ?? 'review';
  return () => (edit ? router.dismissTo(stepHref(taskId, 'review')) : router.navigate(stepHref(taskId, next)));
}

export function ContinueButton({ label, ...button }: Omit<ButtonProps, 'label'> & { label?: string }): ReactNode {
  const { edit } = useLocalSearchParams<StepParams>();
  return <Button label={label ?? t(edit ? 'booking.backToReview' : 'booking.continue')} {...button} />;
}

interface Props extends StepProps {
  step: BookingStep;
  footer: ReactNode;
  canDiscard?: boolean;
  children: ReactNode;
}

export function StepScreen({ draft, step, footer, canDiscard = true, children }: Props): ReactNode {
  const { taskId } = draft;
  const { edit } = useLocalSearchParams<StepParams>();
  const index = bookingSteps.indexOf(step);
  useFocusEffect(useCallback(() => updateDraft(taskId, { step }), [taskId, step]));

  // A resumed booking has no earlier steps behind it, and `dismissTo` then opens the one that is missing.
  const previous = edit ? 'review' : bookingSteps[index - 1];
  return (
    <Screen
      title={t(`booking.${step}.title`)}
      back={previous ? () => router.dismissTo(stepHref(taskId, previous)) : true}
      step={{ current: index + 1, total: bookingSteps.length }}
      actions={canDiscard ? <DiscardButton draft={draft} /> : null}
      footer={footer}
    >
      {children}
    </Screen>
  );
}
