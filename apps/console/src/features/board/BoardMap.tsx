import type { Board, BoardTask } from '@errand/contract';
import { t } from '@errand/messages';
import { tc } from '@errand/messages/console';
import { Group, Paper, Text } from '@mantine/core';
import { Fragment, type ReactNode } from 'react';
import { useNavigate } from 'react-router';
import { AreaOutline, outlinePoints } from '@/components/map/AreaOutline';
import { BaseMap } from '@/components/map/BaseMap';
import { PartnerPin } from '@/components/map/PartnerPin';
import { Pin, PinFace, partnerFace } from '@/components/map/Pin';
import { alertWords, statusTones, taskHref } from '@/components/taskParts';
import { useAreaChoice } from '@/data/areas';
import classes from './Board.module.css';

function Legend(): ReactNode {
  const faces = {
    task: <PinFace tone="neutral" size={14} />,
    alert: (
      <PinFace tone="danger" size={20}>
        !
      </PinFace>
    ),
    partner: <PinFace {...partnerFace} size={20} />,
    online: <PinFace tone="accent" look="haze" size={16} />,
  };
  return (
    <Group gap={12} px="sm" py={8} style={{ rowGap: 2, borderTop: '1px solid var(--line)' }}>
      {(['task', 'alert', 'partner', 'online'] as const).map((kind) => (
        <Group key={kind} gap={4}>
          {faces[kind]}
          <Text size="xs" c="dimmed">
            {tc(`board.legend.${kind}`)}
          </Text>
        </Group>
      ))}
    </Group>
  );
}

interface BoardMapProps {
  tasks: BoardTask[];
  localities: Board['localities'];
  markedId: string | null;
  onPoint(task: BoardTask | null): void;
}

export function BoardMap({ tasks, localities, markedId, onPoint }: BoardMapProps): ReactNode {
  const navigate = useNavigate();
  const { area, areas = [] } = useAreaChoice();
  const shownAreas = area ? [area] : areas;

  function pinsOf(task: BoardTask): ReactNode {
    const { id, firstStop, reference, status, alerts } = task;
    const isAlert = alerts.length > 0;
    return (
      <Fragment key={`${id} ${isAlert}`}>
        <PartnerPin task={task} isMarked={id === markedId} />
        {firstStop && (
          <Pin
            at={firstStop}
            label={tc('board.pin', { reference, state: isAlert ? alertWords(alerts) : t(`status.${status}`) })}
            tone={isAlert ? 'danger' : statusTones[status]}
            size={isAlert ? 24 : 16}
            level={isAlert ? 3 : 2}
            isMarked={id === markedId}
            onOpen={() => navigate(taskHref(task))}
            onPoint={(isPointing) => onPoint(isPointing ? task : null)}
          >
            {isAlert && '!'}
          </Pin>
        )}
      </Fragment>
    );
  }

  return (
    <Paper withBorder bg="var(--raised)" className={classes.map}>
      <BaseMap
        label={tc('board.map')}
        height="100%"
        zoomsOnScroll
        fit={shownAreas.flatMap(({ outline }) => outlinePoints(outline))}
        fitKey={area?.id}
      >
        {shownAreas.map(({ id, outline }) => (
          <AreaOutline key={id} outline={outline} />
        ))}
        {localities.map(({ name, partners: count, ...at }) => (
          <Pin
            key={`${name} ${at.lat}`}
            at={at}
            label={tc('board.onlineIn', { name, count })}
            tone="accent"
            look="haze"
            size={32}
          >
            {count}
          </Pin>
        ))}
        {tasks.map(pinsOf)}
      </BaseMap>
      <Legend />
    </Paper>
  );
}
