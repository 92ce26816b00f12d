import 'leaflet/dist/leaflet.css';
import './map.css';
import { tc } from '@errand/messages/console';
import L from 'leaflet';
import { createContext, type ReactNode, use, useEffect, useEffectEvent, useRef, useState } from 'react';
import { useConfig } from '@/data/config';

export interface LatLng {
  lat: number;
  lng: number;
}

const MapContext = createContext<L.Map | null>(null);

/** The Leaflet map, for a child of `BaseMap`. */
export function useMap(): L.Map {
  const map = use(MapContext);
  if (!map) throw new Error('useMap needs a BaseMap above it');
  return map;
}

/** Keeps a layer on the map. Memoise it, since a new one replaces it. */
export function useLayer(layer: L.Layer): void {
  const map = useMap();
  useEffect(() => {
    layer.addTo(map);
    return () => void layer.remove();
  }, [map, layer]);
}

/** Leaflet reads a string as markup, so anything that people wrote goes to it as a node. */
export function textNode(text: string): HTMLElement {
  return Object.assign(document.createElement('span'), { textContent: text });
}

interface BaseMapProps {
  label: string;
  height: number | string;
  /** What to bring into view: at first, and again only when `fitKey` changes, so a view that staff chose stays. */
  fit: LatLng[];
  fitKey?: string;
  /** Off by default, so that a map within a long page does not catch its scrolling. */
  zoomsOnScroll?: boolean;
  children?: ReactNode;
}

export function BaseMap({ label, height, fit, fitKey, zoomsOnScroll = false, children }: BaseMapProps): ReactNode {
  const container = useRef<HTMLElement>(null);
  const [map, setMap] = useState<L.Map | null>(null);
  const { tiles } = useConfig();

  useEffect(() => {
    if (!container.current) return;
    const made = L.map(container.current, {
      center: [20, 0],
      zoom: 2,
      maxZoom: 19,
      zoomSnap: 0.25,
      zoomControl: false,
      // Its closing step throws when the map has gone in the meantime.
      zoomAnimation: false,
      scrollWheelZoom: zoomsOnScroll,
    });
    made.attributionControl.setPrefix(false);
    L.control.zoom({ zoomInTitle: tc('common.zoomIn'), zoomOutTitle: tc('common.zoomOut') }).addTo(made);
    const resizing = new ResizeObserver(() => made.invalidateSize());
    resizing.observe(container.current);
    setMap(made);
    return () => {
      resizing.disconnect();
      made.remove();
    };
  }, [zoomsOnScroll]);

  useEffect(() => {
    if (!map || !tiles) return;
    const attribution = textNode(tiles.attribution).innerHTML;
    const layer = L.tileLayer(tiles.url, { attribution, maxZoom: 19 }).addTo(map);
    return () => void layer.remove();
  }, [map, tiles]);

  const showAll = useEffectEvent(() =>
    map?.fitBounds(L.latLngBounds(fit), { padding: [24, 24], maxZoom: 15, animate: false }),
  );
  const view = map && fit.length > 0 ? `view ${fitKey}` : null;
  useEffect(() => void (view && showAll()), [view]);

  return (
    <>
      <section ref={container} className="console-map" aria-label={label} style={{ height }} />
      {map && <MapContext value={map}>{children}</MapContext>}
    </>
  );
}
