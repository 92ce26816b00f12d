import * as Location from 'expo-location';
import { denied, fixTimeoutMs, located, unavailable } from './locationResult';
import type { LocationResult, Permission } from './types';

const accuracy = Location.Accuracy.High;

/** Reads the permission without asking for it. */
export async function locationPermission(): Promise<Permission> {
  return (await Location.getForegroundPermissionsAsync()).status;
}

async function ask(): Promise<boolean> {
  return (await Location.requestForegroundPermissionsAsync()).granted;
}

/** Asks for permission if needed. Never throws. */
export async function currentPosition(): Promise<LocationResult> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  try {
    if (!(await ask())) return denied;
    const gaveUp = new Promise<LocationResult>((resolve) => {
      timer = setTimeout(() => resolve(unavailable), fixTimeoutMs);
    });
    return await Promise.race([Location.getCurrentPositionAsync({ accuracy }).then(located), gaveUp]);
  } catch {
    return unavailable;
  } finally {
    clearTimeout(timer);
  }
}

/** Asks for permission if needed. A phone at rest may report only once. Returns a function that stops watching. */
export function watchPosition(listener: (result: LocationResult) => void): () => void {
  let stopped = false;
  const report = (result: LocationResult): void => {
    if (!stopped) listener(result);
  };
  const start = async (): Promise<Location.LocationSubscription | undefined> => {
    if (!(await ask())) return void report(denied);
    return Location.watchPositionAsync(
      { accuracy, timeInterval: 5000, distanceInterval: 0 },
      (fix) => report(located(fix)),
      () => report(unavailable),
    );
  };
  const started = start().catch(() => void report(unavailable));
  return () => {
    stopped = true;
    void started.then((subscription) => subscription?.remove());
  };
}
