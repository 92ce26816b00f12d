import type { AreaView } from '@errand/contract';
import L from 'leaflet';
import { type ReactNode, useMemo } from 'react';
import { type LatLng, useLayer } from './BaseMap';

type Outline = AreaView['outline'];

export function outlinePoints(outline: Outline): LatLng[] {
  return L.GeoJSON.coordsToLatLngs(outline.flat(2));
}

export function AreaOutline({ outline }: { outline: Outline }): ReactNode {
  useLayer(
    useMemo(
      () => L.polygon(L.GeoJSON.coordsToLatLngs(outline, 2), { className: 'area-outline', interactive: false }),
      [outline],
    ),
  );
  return null;
}
