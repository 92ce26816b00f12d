import type { PartnerFile } from '@errand/contract';
import { t } from '@errand/messages';
import { tc } from '@errand/messages/console';
import { Anchor, Rating, SimpleGrid, Text } from '@mantine/core';
import { ListChecks } from 'lucide-react';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { type Column, DataTable } from '@/components/DataTable';
import { Figure } from '@/components/Figure';
import { formatOwnDate } from '@/components/ownClock';
import { Panel } from '@/components/Page';
import { EmptyState, Loaded } from '@/components/states';
import { TaskTable } from '@/components/TaskTable';
import { taskHref } from '@/components/taskParts';
import { usePages } from '@/data/useApi';

export function WorkFigures({ partner: { tasks, ratingAvg, ratingCount } }: { partner: PartnerFile }): ReactNode {
  return (
    <SimpleGrid cols={{ base: 2, md: 4 }}>
      <Figure
        label={tc('partners.rating')}
        value={ratingAvg?.toFixed(1) ?? tc('dashboard.none')}
        detail={ratingCount > 0 ? tc('partners.ratingCount', { count: ratingCount }) : t('task.noRating')}
      />
      <Figure label={tc('partners.completed')} value={tasks.completed} />
      <Figure label={tc('partners.held')} value={tasks.held} />
      <Figure label={tc('partners.givenBack')} value={tasks.givenBack} />
    </SimpleGrid>
  );
}

export function TaskHistory({ partnerId }: { partnerId: string }): ReactNode {
  const { query, paging } = usePages('searchTasks', (before) => ({ partnerId, before }));
  const label = tc('partners.tasks');
  const empty = <EmptyState icon={ListChecks} title={tc('partners.noTasks')} />;
  return (
    <Panel title={label} isFlush>
      <Loaded query={query}>
        {({ tasks }) => <TaskTable label={label} rows={tasks} paging={paging} empty={empty} />}
      </Loaded>
    </Panel>
  );
}

const ratingColumns: Column<PartnerFile['ratings'][number] & { id: string }>[] = [
  {
    title: tc('partners.rating'),
    width: 130,
    cell: ({ stars }) => (
      <Rating readOnly role="img" aria-label={tc('partners.stars', { stars })} value={stars} color="warning" />
    ),
  },
  { title: t('rating.comment'), cell: ({ comment }) => comment || <Text c="dimmed">{tc('partners.noComment')}</Text> },
  { title: tc('audit.when'), width: 120, cell: ({ at }) => formatOwnDate(at) },
  {
    title: tc('tasks.task'),
    width: 100,
    cell: (rating) => (
      <Anchor component={Link} to={taskHref(rating)}>
        {tc('partners.openTask')}
      </Anchor>
    ),
  },
];

export function Ratings({ ratings }: Pick<PartnerFile, 'ratings'>): ReactNode {
  if (ratings.length === 0) return null;
  const label = tc('partners.ratings');
  return (
    <Panel title={label} isFlush>
      <DataTable
        label={label}
        columns={ratingColumns}
        rows={ratings.map((rating) => ({ ...rating, id: rating.taskId }))}
      />
    </Panel>
  );
}
