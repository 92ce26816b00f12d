import type { TaskSummary } from '@errand/contract';
import { type TaskList, taskLists } from '@errand/domain';
import { t } from '@errand/messages';
import { router, useFocusEffect } from 'expo-router';
import { type ReactNode, useCallback, useEffectEvent, useState } from 'react';
import { OfflineBadge } from '@/components/OfflineBadge';
import { PagedList } from '@/components/PagedList';
import { TaskRow } from '@/components/TaskRow';
import { useTaskList } from '@/data/tasks';
import { Column, EmptyState, Screen, Segmented, space } from '@/ui';

const MOST_PRESSING_FIRST: TaskList[] = ['active', 'upcoming', 'past'];

export function MyTasksScreen(): ReactNode {
  const queries = { upcoming: useTaskList('upcoming'), active: useTaskList('active'), past: useTaskList('past') };
  const tasksIn = (list: TaskList): TaskSummary[] => queries[list].data?.pages.flatMap((page) => page.tasks) ?? [];
  const [chosen, choose] = useState<TaskList>();

  // A choice outlasts a look at one of its tasks, but nobody should come back to a list that has nothing in it.
  const isChosenEmpty = chosen !== undefined && tasksIn(chosen).length === 0;
  const forgetEmptyChoice = useEffectEvent(() => isChosenEmpty && choose(undefined));
  useFocusEffect(useCallback(() => void forgetEmptyChoice(), []));

  const filled = MOST_PRESSING_FIRST.find((list) => !queries[list].data || tasksIn(list).length > 0);
  const list = chosen ?? filled ?? 'active';
  const query = queries[list];
  return (
    <Screen title={t('myTasks.title')} scroll={false}>
      <Column style={{ paddingHorizontal: space.lg, paddingBottom: space.sm }}>
        <OfflineBadge updatedAtMs={query.dataUpdatedAt} />
        <Segmented
          label={t('myTasks.title')}
          options={taskLists.map((value) => ({ value, label: t(`myTasks.lists.${value}`) }))}
          value={chosen || !query.isPending ? list : null}
          onChange={choose}
        />
      </Column>
      <PagedList
        key={list}
        query={query}
        items={tasksIn(list)}
        keyOf={(task) => task.id}
        renderItem={(task) => <TaskRow task={task} />}
        empty={
          <EmptyState
            icon="list-checks"
            message={filled ? t(`myTasks.empty.${list}`) : t('myTasks.none')}
            action={{ label: t('myTasks.book'), onPress: () => router.navigate('/') }}
          />
        }
      />
    </Screen>
  );
}
