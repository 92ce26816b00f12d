import type { ErrorCode } from '@errand/contract';
import { t } from '@errand/messages';
import { zodResolver } from '@hookform/resolvers/zod';
import { useFocusEffect, useLocalSearchParams } from 'expo-router';
import { useCallback, useEffect } from 'react';
import { type UseFormReturn, useForm } from 'react-hook-form';
import { type BookingDraft, currentDraft, editDraft } from '@/data/bookingDraft';
import { DescribeForm, describedPart } from '../draft';
import type { StepParams } from '../navigation';

export type Form = UseFormReturn<DescribeForm>;

const refusedFields = [
  ['phone_invalid', 'onSiteContactPhone'],
  ['family_member_missing', 'familyMemberId'],
  ['companion_terms_required', 'companionTermsAccepted'],
] as const satisfies [ErrorCode, keyof DescribeForm][];

function differs(taskId: string, values: DescribeForm): boolean {
  const stored = currentDraft(taskId);
  return stored !== undefined && JSON.stringify(describedPart(stored)) !== JSON.stringify(describedPart(values));
}

/** A form that writes each keystroke to the draft, and shows the server's refusal on the field that mends it. */
export function useDescribeForm(draft: BookingDraft): Form {
  const { taskId } = draft;
  const { edit } = useLocalSearchParams<StepParams>();
  const form = useForm<DescribeForm>({ resolver: zodResolver(DescribeForm), defaultValues: describedPart(draft) });
  const { subscribe, reset, getValues, setError, setFocus } = form;

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => {
          if (differs(taskId, values)) editDraft(taskId, describedPart(values));
        },
      }),
    [subscribe, taskId],
  );

  // Review opens a second copy of this step, whose edits the one lower in the stack has not seen.
  useFocusEffect(
    useCallback(() => {
      const stored = currentDraft(taskId);
      if (stored && differs(taskId, getValues())) reset(describedPart(stored));
    }, [taskId, getValues, reset]),
  );

  useEffect(() => {
    const refused = refusedFields.find(([code]) => code === edit);
    if (!refused) return;
    const [code, field] = refused;
    setError(field, { message: t(`errors.${code}`) });
    setFocus(field);
  }, [edit, setError, setFocus]);

  return form;
}
