import 'leaflet/dist/leaflet.css';
import './leafletMap.css';
import { t } from '@errand/messages';
import L from 'leaflet';
import { type ReactNode, useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { areaPolygons, boundsToShow, fitPadding, framingKey } from './geometry';
import { LeafletPins, useLayer } from './leafletLayers';
import type { DeviceMapProps } from './types';

type ContentProps = DeviceMapProps & { map: L.Map };

/** Fits the pins when they, the insets or the map's size change, and follows a partner who leaves the view. */
function useFraming(props: ContentProps): void {
  const { map, partner, insets } = props;
  const movedByHand = useRef(false);

  const fit = useEffectEvent((): void => {
    const box = boundsToShow(props);
    const { top, right, bottom, left } = fitPadding(insets);
    map.invalidateSize();
    // A screen hidden behind another has no size.
    if (!box || map.getSize().y <= top + bottom) return;
    map.fitBounds(L.latLngBounds([box.south, box.west], [box.north, box.east]), {
      paddingTopLeft: [left, top],
      paddingBottomRight: [right, bottom],
      animate: false,
    });
  });

  const framing = framingKey(props);
  useEffect(() => {
    if (framing) fit();
  }, [framing]);

  useEffect(() => {
    const observer = new ResizeObserver(() => fit());
    observer.observe(map.getContainer());
    map.once('dragstart', () => {
      movedByHand.current = true;
    });
    return () => observer.disconnect();
  }, [map]);

  useEffect(() => {
    if (!partner || movedByHand.current) return;
    const visible = L.bounds([0, insets.top], map.getSize().subtract([0, insets.bottom]));
    if (!visible.contains(map.latLngToContainerPoint(partner))) fit();
  }, [map, partner, insets.top, insets.bottom]);
}

function MapContent(props: ContentProps): ReactNode {
  const { map, route, area, onPress, tileUrl, colors } = props;
  useFraming(props);

  const tiles = useMemo(() => (tileUrl ? L.tileLayer(tileUrl, { referrerPolicy: 'origin' }) : null), [tileUrl]);
  useLayer(map, tiles);

  const outline = useMemo(() => {
    const style = { color: colors.accent, opacity: 0.5, weight: 1.5, fillOpacity: 0.05, dashArray: '6 5' };
    return area ? L.polygon(areaPolygons(area), { ...style, interactive: false }) : null;
  }, [area, colors.accent]);
  useLayer(map, outline);

  const line = useMemo(
    () => L.polyline([...route], { color: colors.accent, weight: 4, interactive: false }),
    [route, colors.accent],
  );
  useLayer(map, line);

  useEffect(() => {
    const report = ({ latlng }: L.LeafletMouseEvent): void => onPress?.({ lat: latlng.lat, lng: latlng.wrap().lng });
    map.on('click', report);
    return () => void map.off('click', report);
  }, [map, onPress]);

  return <LeafletPins {...props} />;
}

export function LeafletMap(props: DeviceMapProps): ReactNode {
  const { interactive, tileUrl, attribution, insets, colors } = props;
  const container = useRef<HTMLElement>(null);
  const [map, setMap] = useState<L.Map | null>(null);

  useEffect(() => {
    if (!container.current) return;
    const created = L.map(container.current, {
      center: [0, 0],
      zoom: 2,
      maxZoom: 18,
      zoomSnap: 0.25,
      zoomControl: false,
      attributionControl: false,
      // Leaflet throws when a map is removed in the middle of an animated zoom.
      zoomAnimation: false,
      trackResize: false,
    });
    setMap(created);
    return () => void created.remove();
  }, []);

  useEffect(() => {
    if (!map) return;
    for (const gesture of [map.dragging, map.scrollWheelZoom, map.touchZoom, map.doubleClickZoom, map.keyboard]) {
      if (interactive) gesture.enable();
      else gesture.disable();
    }
  }, [map, interactive]);

  const grid = `linear-gradient(${colors.grid} 1px, transparent 0), linear-gradient(90deg, ${colors.grid} 1px, transparent 0)`;
  return (
    <>
      <section
        ref={container}
        aria-label={t('ui.map.label')}
        className="errand-map"
        style={{ backgroundColor: colors.ground, backgroundImage: grid, backgroundSize: '32px 32px' }}
      />
      {map ? <MapContent {...props} map={map} /> : null}
      {tileUrl && attribution ? (
        <small
          className="errand-map-credit"
          style={{ bottom: insets.bottom + 4, color: colors.muted, background: colors.background }}
        >
          {attribution}
        </small>
      ) : null}
    </>
  );
}
