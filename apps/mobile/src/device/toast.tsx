import { requireOptionalNativeModule } from 'expo';
import type { ReactNode } from 'react';
import { Alert, Platform } from 'react-native';
import type { ToastHostProps, ToastKind } from './types';

export function toast(title: string, kind: ToastKind = 'done'): void {
  // Expo Go on iOS lacks burnt's native half, and importing burnt there throws.
  if (Platform.OS === 'ios' && !requireOptionalNativeModule('Burnt')) {
    Alert.alert(title);
    return;
  }
  const burnt: typeof import('burnt') = require('burnt');
  burnt.toast({ title, preset: kind, duration: 3 });
}

/** Phones draw toasts natively. */
export function ToastHost(_props: ToastHostProps): ReactNode {
  return null;
}
