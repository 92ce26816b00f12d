import type { LatLng } from '@errand/domain';
import L from 'leaflet';
import { type ReactNode, useEffect, useMemo } from 'react';
import { createPortal } from 'react-dom';
import { PartnerPin, partnerPinSize } from './pins';
import type { DeviceMapProps, MapPartner } from './types';
import { useGlide } from './useGlide';

export function useLayer(map: L.Map, layer: L.Layer | null): void {
  useEffect(() => {
    layer?.addTo(map);
    return () => void layer?.remove();
  }, [map, layer]);
}

type PinProps = { map: L.Map; at: LatLng; anchorX: number; anchorY: number; raised?: boolean; children: ReactNode };

/** React draws the pin's content, so an address can never become markup. */
export function LeafletPin({ map, at, anchorX, anchorY, raised = false, children }: PinProps): ReactNode {
  const { element, marker } = useMemo(() => {
    const html = document.createElement('div');
    const icon = L.divIcon({ html, className: '', iconSize: [anchorX * 2, 0], iconAnchor: [anchorX, anchorY] });
    const options = { icon, interactive: false, keyboard: false, zIndexOffset: raised ? 1000 : 0 };
    return { element: html, marker: L.marker([0, 0], options) };
  }, [anchorX, anchorY, raised]);
  useEffect(() => void marker.setLatLng([at.lat, at.lng]), [marker, at.lat, at.lng]);
  useLayer(map, marker);
  return createPortal(children, element);
}

type PartnerProps = Pick<DeviceMapProps, 'colors' | 'reducedMotion'> & { map: L.Map; partner: MapPartner };

export function LeafletPartner({ map, partner, colors, reducedMotion }: PartnerProps): ReactNode {
  const position = useGlide(partner, reducedMotion);
  return (
    <LeafletPin map={map} at={position} anchorX={partnerPinSize / 2} anchorY={partnerPinSize / 2} raised>
      <PartnerPin label={partner.label} colors={colors} />
    </LeafletPin>
  );
}
