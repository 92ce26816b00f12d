import type { TaskFile, TaskView } from '@errand/contract';
import { tc } from '@errand/messages/console';
import { Box, Stack, Text, Timeline } from '@mantine/core';
import type { ReactNode } from 'react';
import { Pager } from '@/components/DataTable';
import { describeAudit } from '@/components/describeAudit';
import { Panel } from '@/components/Page';
import { Loaded } from '@/components/states';
import { POLL_MS } from '@/data/client';
import { usePages } from '@/data/useApi';
import { Byline, onClockOf } from './Byline';
import { eventWords } from './events';

export function TaskTimeline({ file: { task, events } }: { file: TaskFile }): ReactNode {
  const story = [
    { seq: -1, words: tc('taskFile.started'), by: 'customer' as const, at: task.createdAt },
    ...events.map((event) => ({ ...event, words: eventWords(event.type) })).filter(({ words }) => words),
  ];
  return (
    <Panel title={tc('taskFile.timeline')}>
      <Timeline active={story.length} bulletSize={10} lineWidth={2} mt={6}>
        {story.map(({ seq, words, by, at }, index) => (
          <Timeline.Item key={seq} mt={index === 0 ? 0 : 8}>
            <Box pos="relative" top={-5} ml={4}>
              <Text fw={index === story.length - 1 ? 600 : 400}>{words}</Text>
              <Byline who={tc(`taskFile.by.${by}`)} at={at} />
            </Box>
          </Timeline.Item>
        ))}
      </Timeline>
    </Panel>
  );
}

export function StaffActions({ task }: { task: TaskView }): ReactNode {
  const { query, paging } = usePages('listAuditLog', (before) => ({ taskId: task.id, before }), {
    refetchInterval: POLL_MS,
  });
  return (
    <Panel title={tc('taskFile.staffActions')} isFlush>
      <Loaded query={query}>
        {({ entries }) => (
          <Stack gap="sm" px="md" pb="md">
            {entries.length === 0 && <Text c="dimmed">{tc('taskFile.noStaffActions')}</Text>}
            {entries.map((entry) => (
              <Box key={entry.id}>
                <Text fw={600}>{describeAudit(entry).sentence}</Text>
                <Text c="dimmed">{describeAudit(entry).facts.join(' · ')}</Text>
                <Text>{entry.reason}</Text>
                <Byline who={entry.staff} at={onClockOf(task.createdAt, entry.at)} />
              </Box>
            ))}
          </Stack>
        )}
      </Loaded>
      <Pager paging={paging} />
    </Panel>
  );
}
