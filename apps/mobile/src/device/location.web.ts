import { denied, fixTimeoutMs, located, unavailable } from './locationResult';
import type { LocationResult, Permission } from './types';

function refused(error: GeolocationPositionError): LocationResult {
  return error.code === error.PERMISSION_DENIED ? denied : unavailable;
}

export async function locationPermission(): Promise<Permission> {
  const { state } = await navigator.permissions.query({ name: 'geolocation' });
  return state === 'prompt' ? 'undetermined' : state;
}

export function currentPosition(): Promise<LocationResult> {
  return new Promise((resolve) => {
    navigator.geolocation.getCurrentPosition(
      (fix) => resolve(located(fix)),
      (error) => resolve(refused(error)),
      { enableHighAccuracy: true, timeout: fixTimeoutMs, maximumAge: 5000 },
    );
  });
}

export function watchPosition(listener: (result: LocationResult) => void): () => void {
  const watchId = navigator.geolocation.watchPosition(
    (fix) => listener(located(fix)),
    (error) => listener(refused(error)),
    { enableHighAccuracy: true, maximumAge: 5000 },
  );
  return () => navigator.geolocation.clearWatch(watchId);
}
