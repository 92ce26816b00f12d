import type { TaskFile } from '@errand/contract';
import { tc } from '@errand/messages/console';
import { Alert, Anchor, Badge, Box, Group, Stack, Text } from '@mantine/core';
import { ClipboardCheck, Info, Radar, TriangleAlert } from 'lucide-react';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { Panel } from '@/components/Page';
import { formatAreaMoment } from '@/components/taskParts';
import { awaitsReview } from '@/data/reviews';
import { Byline } from './Byline';

const banner = { role: 'note', p: 'sm', px: 'md', radius: 12 };

/** What staff should know before anything else. */
export function Standing({ file }: { file: TaskFile }): ReactNode {
  const { id, status, ending, searchDeadline } = file.task;
  const { alerts } = file.summary;
  return (
    <>
      {alerts.length > 0 && (
        <Alert {...banner} color="danger" icon={<TriangleAlert size={18} />}>
          {alerts.map((alert) => (
            <Text key={alert}>
              <Text span fw={600} c="danger">
                {tc(`alert.${alert}`)}.
              </Text>{' '}
              {tc(`taskFile.advice.${alert}`)}
            </Text>
          ))}
        </Alert>
      )}
      {awaitsReview(file) && (
        <Alert {...banner} color="warning" icon={<ClipboardCheck size={18} />}>
          {tc('taskFile.awaitsReview')}{' '}
          <Anchor component={Link} to={`/reviews?task=${id}`} fw={600}>
            {tc('taskFile.review')}
          </Anchor>
        </Alert>
      )}
      {status === 'booked' && searchDeadline && (
        <Alert {...banner} color="info" icon={<Radar size={18} />}>
          {tc('taskFile.searching', { time: formatAreaMoment(searchDeadline) })}
        </Alert>
      )}
      {ending && (
        <Alert {...banner} color="neutral" icon={<Info size={18} />} title={tc(`taskFile.ended.${ending.cause}`)}>
          {ending.reason}
        </Alert>
      )}
    </>
  );
}

export function Problems({ problems }: Pick<TaskFile, 'problems'>): ReactNode {
  if (problems.length === 0) return null;
  return (
    <Panel title={tc('taskFile.problems')}>
      <Stack gap="sm">
        {problems.map(({ id, by, reason, note, isOpen, at }) => (
          <Box key={id}>
            <Group gap="xs">
              <Text fw={600}>{tc(`taskFile.problem.${reason}`)}</Text>
              <Badge color={isOpen ? 'danger' : 'neutral'}>
                {tc(isOpen ? 'taskFile.problemOpen' : 'taskFile.problemClosed')}
              </Badge>
            </Group>
            <Text style={{ whiteSpace: 'pre-wrap' }}>{note}</Text>
            <Byline who={tc(`taskFile.by.${by}`)} at={at} />
          </Box>
        ))}
      </Stack>
    </Panel>
  );
}
