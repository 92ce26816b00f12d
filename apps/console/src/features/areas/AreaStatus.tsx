import { tc } from '@errand/messages/console';
import { Badge } from '@mantine/core';
import type { ReactNode } from 'react';
import type { AreaProps } from './areaData';

export function AreaStatus({ area }: AreaProps): ReactNode {
  if (area.isPaused) return <Badge color="warning">{tc('areas.status.paused')}</Badge>;
  if (!area.isTakingBookings) return <Badge color="warning">{tc('areas.status.unconfirmed')}</Badge>;
  if (!area.isOpenNow) return <Badge color="neutral">{tc('areas.status.closed')}</Badge>;
  return <Badge>{tc('areas.status.open')}</Badge>;
}
