import './drawing.css';
import type { BoundaryPreview } from '@errand/contract';
import type { LatLng } from '@errand/domain';
import { tc } from '@errand/messages/console';
import L from 'leaflet';
import { type ReactNode, useEffect, useEffectEvent, useMemo } from 'react';
import { useLayer, useMap } from '@/components/map/BaseMap';
import { formatPosition } from '../describe';

const DRAFT_STYLE = { className: 'boundary-draft', interactive: false };
/** A town fits in the view. */
const TOWN_ZOOM = 12;

export function ProposedOutline({ outline }: Pick<BoundaryPreview, 'outline'>): ReactNode {
  useLayer(useMemo(() => L.polygon(L.GeoJSON.coordsToLatLngs(outline, 2), DRAFT_STYLE), [outline]));
  return null;
}

/** A scale and the position under the pointer, so that a map with no tiles can still be read. */
export function Bearings(): ReactNode {
  const map = useMap();
  useEffect(() => {
    const readout = L.DomUtil.create('div', 'pointer-position');
    const position = Object.assign(new L.Control({ position: 'topright' }), { onAdd: () => readout });
    const controls = [position, L.control.scale({ imperial: false })].map((control) => control.addTo(map));
    const show = ({ latlng }: L.LeafletMouseEvent): void => readout.replaceChildren(formatPosition(latlng.wrap()));
    map.on('mousemove', show);
    return () => {
      map.off('mousemove', show);
      for (const control of controls) control.remove();
    };
  }, [map]);
  return null;
}

interface DrawingProps {
  corners: LatLng[];
  onChange(corners: LatLng[]): void;
  /** The map goes here whenever it is given anew. */
  destination: LatLng | null;
}

function cornerAt(point: L.LatLng): LatLng {
  const { lat, lng } = point.wrap();
  return { lat, lng };
}

export function Drawing({ corners, onChange, destination }: DrawingProps): ReactNode {
  const map = useMap();
  const add = useEffectEvent(({ latlng }: L.LeafletMouseEvent) => onChange([...corners, cornerAt(latlng)]));
  const move = useEffectEvent((index: number, to: L.LatLng) => onChange(corners.with(index, cornerAt(to))));

  useEffect(() => {
    const onClick = (event: L.LeafletMouseEvent): void => add(event);
    map.on('click', onClick).doubleClickZoom.disable();
    map.getContainer().classList.add('is-drawing');
    return () => {
      map.off('click', onClick).doubleClickZoom.enable();
      map.getContainer().classList.remove('is-drawing');
    };
  }, [map]);

  useEffect(() => {
    if (destination) map.setView(destination, Math.max(TOWN_ZOOM, map.getZoom()), { animate: false });
  }, [map, destination]);

  useEffect(() => {
    const shape = L.polygon(corners, DRAFT_STYLE);
    const handles = corners.map((corner, index) => {
      const className = `boundary-corner ${index === corners.length - 1 ? 'last' : ''}`;
      const handle = L.marker(corner, {
        icon: L.divIcon({ className, iconSize: [16, 16] }),
        title: tc('areas.boundary.corner', { number: index + 1 }),
        draggable: true,
        keyboard: false,
      });
      return handle
        .on('click', L.DomEvent.stopPropagation)
        .on('drag', () => shape.setLatLngs(corners.with(index, handle.getLatLng())))
        .on('dragend', () => move(index, handle.getLatLng()));
    });
    const group = L.layerGroup([shape, ...handles]).addTo(map);
    return () => void group.remove();
  }, [map, corners]);
  return null;
}
