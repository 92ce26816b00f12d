import { SECOND_MS } from '@errand/domain';
import { t } from '@errand/messages';
import type { ReactNode } from 'react';
import { useNow } from '@/data/useNow';
import { Text } from '@/ui';
import type { CallState } from './service/CallService';

/** As on a stopwatch: 0:07, 12:40, 75:03. */
export function formatCallLength(lengthMs: number): string {
  const seconds = Math.max(0, Math.floor(lengthMs / SECOND_MS));
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

function Timer({ since }: { since: string }): ReactNode {
  return (
    <Text role="timer" tabular>
      {formatCallLength(useNow(SECOND_MS / 2) - Date.parse(since))}
    </Text>
  );
}

export function CallStatus({ phase, call }: Pick<CallState, 'phase' | 'call'>): ReactNode {
  if (phase === 'over') return null;
  if (phase === 'connected') return call?.answeredAt ? <Timer since={call.answeredAt} /> : null;
  return (
    <Text color={phase === 'reconnecting' ? 'warning' : 'muted'} aria-live="polite">
      {t(`call.phase.${phase}`)}
    </Text>
  );
}
