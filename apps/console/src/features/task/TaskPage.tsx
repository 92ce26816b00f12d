import { Id, isRefusal, type TaskFile } from '@errand/contract';
import { formatMoney, t } from '@errand/messages';
import { tc } from '@errand/messages/console';
import { Button, Flex, Stack } from '@mantine/core';
import { SearchX } from 'lucide-react';
import type { ReactNode } from 'react';
import { Link, useParams } from 'react-router';
import { Errand } from '@/components/Errand';
import { Page, Panel } from '@/components/Page';
import { EmptyState, Loaded } from '@/components/states';
import { StatusBadge } from '@/components/taskParts';
import { POLL_MS } from '@/data/client';
import { useApi } from '@/data/useApi';
import { Actions } from './actions/Actions';
import { Chat } from './Chat';
import { StaffActions, TaskTimeline } from './History';
import { Money } from './Money';
import { People } from './People';
import { Problems, Standing } from './Standing';

function OpenTask({ file }: { file: TaskFile }): ReactNode {
  const { reference, status, category, locality, currency } = file.task;
  const facts = [t(`category.${category}`), locality, formatMoney(file.summary.totalMinor, currency)];
  return (
    <Page
      title={tc('taskFile.title', { reference })}
      badges={<StatusBadge status={status} />}
      description={facts.filter(Boolean).join(' · ')}
      actions={<Actions file={file} />}
    >
      <Standing file={file} />
      <Flex gap="md" direction={{ base: 'column', lg: 'row' }}>
        <Stack gap="md" flex={1} miw={0}>
          <Problems problems={file.problems} />
          <Panel title={tc('request.title')}>
            <Errand file={file} />
          </Panel>
          <Chat file={file} />
          <Money file={file} />
        </Stack>
        <Stack gap="md" w={{ lg: 310 }}>
          <People file={file} />
          <TaskTimeline file={file} />
          <StaffActions task={file.task} />
        </Stack>
      </Flex>
    </Page>
  );
}

export function TaskPage(): ReactNode {
  const taskId = Id.safeParse(useParams().id).data ?? '';
  const query = useApi('getTaskFile', { taskId }, { enabled: taskId !== '', refetchInterval: POLL_MS });
  if (!taskId || isRefusal(query.error, 'not_found')) {
    return (
      <EmptyState icon={SearchX} title={t('task.missingTitle')}>
        <Button component={Link} to="/">
          {tc('shell.toBoard')}
        </Button>
      </EmptyState>
    );
  }
  return <Loaded query={query}>{(file) => <OpenTask key={taskId} file={file} />}</Loaded>;
}
