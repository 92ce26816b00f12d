import type { BoardTask } from '@errand/contract';
import { tc } from '@errand/messages/console';
import { Badge, Group, Text, UnstyledButton } from '@mantine/core';
import { ClipboardCheck } from 'lucide-react';
import { type ReactNode, useState } from 'react';
import { useSearchParams } from 'react-router';
import { Pager } from '@/components/DataTable';
import { Page, Panel } from '@/components/Page';
import { EmptyState, Loaded } from '@/components/states';
import { formatAreaMoment } from '@/components/taskParts';
import { POLL_MS } from '@/data/client';
import { type Paging, usePages } from '@/data/useApi';
import { Review } from './Review';
import classes from './Reviews.module.css';

function QueueItem({ task, isOpen, onOpen }: { task: BoardTask; isOpen: boolean; onOpen(): void }): ReactNode {
  const isRequest = task.status === 'pending_review';
  return (
    <UnstyledButton className={classes.item} aria-current={isOpen} onClick={onOpen}>
      <Group justify="space-between" wrap="nowrap" gap="xs">
        <Text fw={600} truncate>
          {tc('tasks.reference', { reference: task.reference })} {task.customerName}
        </Text>
        <Badge flex="none" color={isRequest ? 'info' : 'warning'}>
          {tc(isRequest ? 'reviews.request' : 'reviews.booking')}
        </Badge>
      </Group>
      <Text lineClamp={2}>{task.description}</Text>
      <Text size="xs" c="dimmed" truncate>
        {formatAreaMoment(task.createdAt)} · {task.locality}
      </Text>
    </UnstyledButton>
  );
}

function Desk({ tasks, paging }: { tasks: BoardTask[]; paging: Paging }): ReactNode {
  const [params] = useSearchParams();
  // Held here, so that the queue moving up never swaps what staff are reading.
  const [openId, setOpenId] = useState(params.get('task'));
  if (!openId && tasks[0]) setOpenId(tasks[0].id);

  function openNext(): void {
    const following = tasks[tasks.findIndex(({ id }) => id === openId) + 1];
    setOpenId((following ?? tasks.find(({ id }) => id !== openId))?.id ?? null);
  }

  if (!openId) {
    return (
      <Panel isFlush>
        <EmptyState icon={ClipboardCheck} title={tc('reviews.noneTitle')} text={tc('reviews.none')} />
        <Pager paging={paging} />
      </Panel>
    );
  }
  return (
    <div className={classes.layout}>
      <Panel isFlush>
        <nav className={classes.queue} aria-label={tc('reviews.queue')}>
          {tasks.length === 0 && <EmptyState icon={ClipboardCheck} title={tc('reviews.noneTitle')} />}
          {tasks.map((task) => (
            <QueueItem key={task.id} task={task} isOpen={task.id === openId} onOpen={() => setOpenId(task.id)} />
          ))}
        </nav>
        <Pager paging={paging} />
      </Panel>
      <Review key={openId} taskId={openId} onDone={openNext} />
    </div>
  );
}

export function ReviewsPage(): ReactNode {
  const { query, paging } = usePages('listReviews', (after) => ({ after }), { refetchInterval: POLL_MS });
  return (
    <Page title={tc('nav.reviews')} description={tc('reviews.intro')}>
      <Loaded query={query}>{({ tasks }) => <Desk tasks={tasks} paging={paging} />}</Loaded>
    </Page>
  );
}
