import { lazy, type ReactNode, Suspense } from 'react';
import { StyleSheet, View } from 'react-native';
import { StopsWithoutMap } from './StopsWithoutMap';
import type { DeviceMapProps } from './types';

// A weak signal can fail the download, and the screen around the map must go on working.
const LeafletMap = lazy(() =>
  import('./LeafletMap').then(
    (loaded) => ({ default: loaded.LeafletMap }),
    () => ({ default: StopsWithoutMap }),
  ),
);

export function DeviceMap(props: DeviceMapProps): ReactNode {
  return (
    <View style={[StyleSheet.absoluteFill, { backgroundColor: props.colors.ground }]}>
      <Suspense>
        <LeafletMap {...props} />
      </Suspense>
    </View>
  );
}
