import type { LatLng } from '@errand/domain';
import { t } from '@errand/messages';
import { type ReactNode, useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import MapView, { type LatLng as Coordinate, Marker, Polygon, Polyline } from 'react-native-maps';
import { areaPolygons, boundsToShow, describeStop, fitPadding, framingKey } from './geometry';
import { PartnerPin, StopPin, stopPinSize } from './pins';
import type { DeviceMapProps, MapPartner } from './types';
import { useGlide } from './useGlide';

function toCoordinate({ lat, lng }: LatLng): Coordinate {
  return { latitude: lat, longitude: lng };
}

type PartnerMarkerProps = Pick<DeviceMapProps, 'colors' | 'reducedMotion'> & { partner: MapPartner };

function PartnerMarker({ partner, colors, reducedMotion }: PartnerMarkerProps): ReactNode {
  const position = useGlide(partner, reducedMotion);
  return (
    <Marker coordinate={toCoordinate(position)} anchor={{ x: 0.5, y: 0.5 }} zIndex={10}>
      <PartnerPin label={partner.label} colors={colors} />
    </Marker>
  );
}

export function NativeMap(props: DeviceMapProps): ReactNode {
  const { stops, route, area, partner, insets, interactive, onPress, dark, reducedMotion, colors } = props;
  const map = useRef<MapView>(null);
  const movedByHand = useRef(false);
  const [readyScheme, setReadyScheme] = useState<boolean>();
  const ready = readyScheme === dark;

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
      // Android reads the colour scheme only when the map is created.
      key={String(dark)}
      ref={map}
      aria-label={t('ui.map.label')}
      style={StyleSheet.absoluteFill}
      userInterfaceStyle={dark ? 'dark' : 'light'}
      mapPadding={{ ...insets, left: 0, right: 0 }}
      scrollEnabled={interactive}
      zoomEnabled={interactive}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => setReadyScheme(dark)}
      onPanDrag={() => {
        movedByHand.current = true;
      }}
      onPress={({ nativeEvent: { coordinate } }) => onPress?.({ lat: coordinate.latitude, lng: coordinate.longitude })}
    >
      {outline}
      {route.length > 1 ? (
        <Polyline coordinates={route.map(toCoordinate)} strokeColor={colors.accent} strokeWidth={4} />
      ) : null}
      {stops.map((stop, index) => (
        <Marker
          key={describeStop(stop, index)}
          coordinate={toCoordinate(stop)}
          anchor={{ x: 0.5, y: stopPinSize.dot / 2 / stopPinSize.height }}
          centerOffset={{ x: 0, y: (stopPinSize.height - stopPinSize.dot) / 2 }}
        >
          <StopPin stop={stop} index={index} colors={colors} />
        </Marker>
      ))}
      {partner ? <PartnerMarker partner={partner} colors={colors} reducedMotion={reducedMotion} /> : null}
    </MapView>
  );
}
