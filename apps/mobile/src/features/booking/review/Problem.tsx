import { type ErrorCode, isRefusal } from '@errand/contract';
import { describeError, t } from '@errand/messages';
import type { ReactNode } from 'react';
import { ErrorNotice } from '@/components/ErrorNotice';
import type { BookingStep } from '@/data/bookingDraft';
import { Notice } from '@/ui';
import { editStep } from '../navigation';

const fixes = {
  describe: { step: 'describe', label: 'booking.review.editTask' },
  contact: { step: 'describe', label: 'booking.review.editContact' },
  photos: { step: 'describe', label: 'booking.review.editPhotos' },
  locations: { step: 'locations', label: 'booking.review.editStops' },
  timing: { step: 'timing', label: 'booking.review.editTiming' },
} as const satisfies Record<string, { step: BookingStep; label: string }>;
type Fix = keyof typeof fixes;

const fixFor: Partial<Record<ErrorCode, Fix>> = {
  companion_terms_required: 'describe',
  family_member_missing: 'describe',
  phone_invalid: 'contact',
  photo_missing: 'photos',
  outside_area: 'locations',
  closed_now: 'timing',
  slot_too_soon: 'timing',
  slot_too_far: 'timing',
  slot_outside_hours: 'timing',
};

interface FixProps {
  taskId: string;
  fix: Fix;
  message: string;
  refusal?: ErrorCode;
}

export function FixNotice({ taskId, fix, message, refusal }: FixProps): ReactNode {
  const { step, label } = fixes[fix];
  const action = { label: t(label), onPress: () => editStep(taskId, step, refusal) };
  return <Notice tone="danger" message={message} action={action} />;
}

interface Props {
  taskId: string;
  error: unknown;
  onRetry?: () => void;
}

/** Why the booking cannot go ahead, with the way to the field that mends it. */
export function Problem({ taskId, error, onRetry }: Props): ReactNode {
  if (isRefusal(error, 'offline')) {
    const action = onRetry && { label: t('common.retry'), onPress: onRetry };
    return <Notice tone="warning" icon="wifi-off" message={t('booking.review.offline')} action={action} />;
  }
  const refusal = isRefusal(error) ? error.code : undefined;
  const fix = refusal && fixFor[refusal];
  if (!fix) return <ErrorNotice error={error} onRetry={onRetry} />;
  return <FixNotice taskId={taskId} fix={fix} message={describeError(error)} refusal={refusal} />;
}
