import type { TaskView } from '@errand/contract';
import { type ReactNode, useMemo } from 'react';
import type { MapInsets, MapPartner } from '@/device';
import { AreaMap } from './AreaMap';

interface Props {
  task: TaskView;
  insets: MapInsets;
  partner: MapPartner | null;
}

export function TaskMap({ task, insets, partner }: Props): ReactNode {
  const stops = useMemo(
    () =>
      task.stops.map(({ lat, lng, address, arrivedAt }) => ({ lat, lng, label: address, done: arrivedAt !== null })),
    [task.stops],
  );
  return <AreaMap areaId={task.areaId} stops={stops} insets={insets} partner={partner} />;
}
