import type { LatLng } from '@errand/domain';
import { t } from '@errand/messages';
import { type ReactNode, useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import MapView, { type LatLng as Coordinate, Marker, Polygon, Polyline } from 'react-native-maps';
import { areaPolygons, boundsToShow, describeStop, fitPadding, framingKey } from './geometry';
import { PartnerPin, StopPin } from './pins';
import { placePins } from './placePins';
import type { DeviceMapProps } from './types';
import { useGlide } from './useGlide';

function toCoordinate({ lat, lng }: LatLng): Coordinate {
  return { latitude: lat, longitude: lng };
}

const centre = { x: 0.5, y: 0.5 };

function Pins({
  stops,
  partner,
  colors,
  reducedMotion,
  lngPerPoint,
}: DeviceMapProps & { lngPerPoint: number | null }): ReactNode {
  const placed = placePins(stops, useGlide(partner, reducedMotion), lngPerPoint);
  return (
    <>
      {placed.stops.map(({ stop, at, side }, index) => (
        <Marker key={describeStop(stop, index)} coordinate={toCoordinate(at)} anchor={centre} zIndex={2}>
          <StopPin stop={stop} index={index} side={side} colors={colors} />
        </Marker>
      ))}
      {partner && placed.partner ? (
        <Marker coordinate={toCoordinate(placed.partner)} anchor={centre} zIndex={1}>
          <PartnerPin label={partner.label} colors={colors} />
        </Marker>
      ) : null}
    </>
  );
}

export function NativeMap(props: DeviceMapProps): ReactNode {
  const { route, area, partner, insets, interactive, onPress, dark, reducedMotion, colors } = props;
  const map = useRef<MapView>(null);
  const movedByHand = useRef(false);
  const [ready, setReady] = useState(false);
  const [width, setWidth] = useState<number | null>(null);
  const [lngSpan, setLngSpan] = useState<number | null>(null);

  const fit = useEffectEvent((): void => {
    const box = boundsToShow(props);
    if (!box) return;
    const corners = [
      { latitude: box.south, longitude: box.west },
      { latitude: box.north, longitude: box.east },
    ];
    // Google's map adds its own padding to the fit; Apple's does not.
    const covered = Platform.OS === 'android' ? { top: 0, bottom: 0 } : insets;
    map.current?.fitToCoordinates(corners, { edgePadding: fitPadding(covered), animated: !reducedMotion });
  });

  const framing = framingKey(props);
  useEffect(() => {
    if (ready && framing) fit();
  }, [ready, framing]);

  const partnerAt = partner && `${partner.lat},${partner.lng}`;
  useEffect(() => {
    if (ready && partnerAt && !movedByHand.current) fit();
  }, [ready, partnerAt]);

  const outline = useMemo(
    () =>
      areaPolygons(area).map(([outer = [], ...holes], index) => (
        <Polygon
          key={index}
          coordinates={outer.map(toCoordinate)}
          holes={holes.map((hole) => hole.map(toCoordinate))}
          strokeColor={`${colors.accent}80`}
          fillColor={`${colors.accent}0D`}
        />
      )),
    [area, colors.accent],
  );

  return (
    <MapView
      ref={map}
      aria-label={t('ui.map.label')}
      style={StyleSheet.absoluteFill}
      userInterfaceStyle={dark ? 'dark' : 'light'}
      // Android crashes on a padding that changes before the map is ready.
      mapPadding={ready ? { ...insets, left: 0, right: 0 } : undefined}
      scrollEnabled={interactive}
      zoomEnabled={interactive}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => setReady(true)}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      onRegionChangeComplete={({ longitudeDelta }) => setLngSpan(longitudeDelta)}
      onPanDrag={() => {
        movedByHand.current = true;
      }}
      onPress={({ nativeEvent: { coordinate } }) => onPress?.({ lat: coordinate.latitude, lng: coordinate.longitude })}
    >
      {outline}
      {route.length > 1 ? (
        <Polyline coordinates={route.map(toCoordinate)} strokeColor={colors.accent} strokeWidth={4} />
      ) : null}
      <Pins {...props} lngPerPoint={width && lngSpan && lngSpan / width} />
    </MapView>
  );
}
