import { describeError, t } from '@errand/messages';
import type { ReactNode } from 'react';
import { Notice } from '@/ui';

interface Props {
  /** A query's or a command's error. Nothing shows while there is none. */
  error: unknown;
  onRetry?: () => void;
}

export function ErrorNotice({ error, onRetry }: Props): ReactNode {
  if (!error) return null;
  const action = onRetry && { label: t('common.retry'), onPress: () => onRetry() };
  return <Notice tone="danger" message={describeError(error)} action={action} />;
}
