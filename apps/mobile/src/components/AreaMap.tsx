import type { ComponentProps, ReactNode } from 'react';
import { useArea } from '@/data/areas';
import { useConfig } from '@/data/config';
import { MapView } from '@/ui';

type Props = Omit<ComponentProps<typeof MapView>, 'area' | 'tileUrl' | 'attribution'> & { areaId: string | undefined };

/** A map with the service area's outline, on the operator's tiles. */
export function AreaMap({ areaId, ...map }: Props): ReactNode {
  const { tiles } = useConfig();
  const area = useArea(areaId);
  return <MapView {...map} area={area?.outline} tileUrl={tiles?.url} attribution={tiles?.attribution} />;
}
