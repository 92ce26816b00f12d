import type { LatLng } from '@errand/domain';

export type Permission = 'granted' | 'denied' | 'undetermined';

export type LocationResult = { ok: true; position: LatLng } | { ok: false; reason: 'denied' | 'unavailable' };

/** `href` is the route that a tap opens. */
export type LocalNotification = { title: string; body?: string; href: string };

export type ToastKind = 'done' | 'error' | 'none';

export type ToastHostProps = { dark: boolean };
