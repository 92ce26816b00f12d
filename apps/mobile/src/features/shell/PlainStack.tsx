import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

/** Each screen draws its own header. */
export function PlainStack(): ReactNode {
  return <Stack screenOptions={{ headerShown: false }} />;
}
