import { tc } from '@errand/messages/console';
import { Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { formatAreaMoment } from '@/components/taskParts';

export function Byline({ who, at }: { who: string; at: string }): ReactNode {
  return (
    <Text size="xs" c="dimmed">
      {tc('taskFile.byAt', { who, time: formatAreaMoment(at) })}
    </Text>
  );
}

/** The same instant on the clock of `reference`, for times that the server gives in UTC. */
export function onClockOf(reference: string, instant: string): string {
  const offset = reference.match(/Z$|[+-]\d\d:\d\d$/)?.[0] ?? 'Z';
  const offsetMs = -Date.parse(`1970-01-01T00:00:00${offset}`);
  return new Date(Date.parse(instant) + offsetMs).toISOString().replace('Z', offset);
}
