import type { LatLng } from '@errand/domain';

export type Permission = 'granted' | 'denied' | 'undetermined';

export type LocationResult = { ok: true; position: LatLng } | { ok: false; reason: 'denied' | 'unavailable' };

export type LocalNotification = { title: string; body?: string; taskId?: string };

export type ToastKind = 'done' | 'error' | 'none';

export type ToastHostProps = { dark: boolean };
