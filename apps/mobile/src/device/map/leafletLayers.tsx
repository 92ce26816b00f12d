import type { LatLng } from '@errand/domain';
import L from 'leaflet';
import { type ReactNode, useCallback, useEffect, useMemo, useSyncExternalStore } from 'react';
import { createPortal } from 'react-dom';
import { describeStop } from './geometry';
import { PartnerPin, StopPin, stopPinSize } from './pins';
import { pinSize, placePins } from './placePins';
import type { DeviceMapProps } from './types';
import { useGlide } from './useGlide';

export function useLayer(map: L.Map, layer: L.Layer | null): void {
  useEffect(() => {
    layer?.addTo(map);
    return () => void layer?.remove();
  }, [map, layer]);
}

type PinProps = { map: L.Map; at: LatLng; width: number; height: number; raised?: boolean; children: ReactNode };

/** React draws the pin's content, so an address can never become markup. */
function LeafletPin({ map, at, width, height, raised = false, children }: PinProps): ReactNode {
  const { element, marker } = useMemo(() => {
    const html = document.createElement('div');
    const icon = L.divIcon({ html, className: '', iconSize: [width, height] });
    const options = { icon, interactive: false, keyboard: false, zIndexOffset: raised ? 1000 : 0 };
    return { element: html, marker: L.marker([0, 0], options) };
  }, [width, height, raised]);
  useEffect(() => void marker.setLatLng([at.lat, at.lng]), [marker, at.lat, at.lng]);
  useLayer(map, marker);
  return createPortal(children, element);
}

function useLngPerPoint(map: L.Map): number {
  const subscribe = useCallback(
    (onZoom: () => void) => {
      map.on('zoomend', onZoom);
      return () => void map.off('zoomend', onZoom);
    },
    [map],
  );
  return 360 / L.CRS.EPSG3857.scale(useSyncExternalStore(subscribe, () => map.getZoom()));
}

export function LeafletPins({
  map,
  stops,
  partner,
  colors,
  reducedMotion,
}: DeviceMapProps & { map: L.Map }): ReactNode {
  const placed = placePins(stops, useGlide(partner, reducedMotion), useLngPerPoint(map));
  return (
    <>
      {placed.stops.map(({ stop, at, side }, index) => (
        <LeafletPin key={describeStop(stop, index)} map={map} at={at} {...stopPinSize} raised>
          <StopPin stop={stop} index={index} side={side} colors={colors} />
        </LeafletPin>
      ))}
      {partner && placed.partner ? (
        <LeafletPin map={map} at={placed.partner} width={pinSize.partner} height={pinSize.partner}>
          <PartnerPin label={partner.label} colors={colors} />
        </LeafletPin>
      ) : null}
    </>
  );
}
