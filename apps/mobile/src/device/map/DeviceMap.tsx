import { isRunningInExpoGo } from 'expo';
import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { NativeMap } from './NativeMap';
import { StopsWithoutMap } from './StopsWithoutMap';
import type { DeviceMapProps } from './types';

/** A phone's map is part of the app. */
export function preloadMap(): void {}

export function DeviceMap(props: DeviceMapProps): ReactNode {
  // Google's map crashes an Android build that has no key. Expo Go brings its own.
  const hasMap = Platform.OS !== 'android' || isRunningInExpoGo() || Constants.expoConfig?.extra?.hasGoogleMapsKey;
  // Android reads the colour scheme only when the map is created.
  return hasMap ? <NativeMap key={String(props.dark)} {...props} /> : <StopsWithoutMap {...props} />;
}
