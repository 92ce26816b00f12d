import { type LatLng, POSITION_INTERVAL_MS, SECOND_MS } from '@errand/domain';
import { create } from 'zustand';
import { currentPosition, type LocationResult, locationPermission, watchPosition } from '@/device';
import { api, client } from './client';

/** A watch falls silent both when the phone rests and when it loses its position. After this long, ask which. */
const QUIET_WATCH_MS = 30 * SECOND_MS;
/** The demo does not wait on a permission prompt that nobody answers. */
const DEMO_PATIENCE_MS = 3 * SECOND_MS;

interface Whereabouts {
  position: LatLng | null;
  /** The position is the demo's, in place of the device's. */
  isStandIn: boolean;
  problem: 'denied' | 'unavailable' | null;
}

const unknown: Whereabouts = { position: null, isStandIn: false, problem: null };

/** Where the signed-in partner is. */
export const useWhereabouts = create<Whereabouts>(() => unknown);

let latest: { fix: LocationResult; atMs: number } | null = null;

function hear(fix: LocationResult): LocationResult {
  latest = { fix, atMs: Date.now() };
  return fix;
}

async function askDevice(isDemo: boolean): Promise<LocationResult> {
  if (!isDemo) return hear(await currentPosition());
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(hear({ ok: false, reason: 'unavailable' })), DEMO_PATIENCE_MS);
    void currentPosition().then((fix) => {
      clearTimeout(timer);
      resolve(hear(fix));
    });
  });
}

async function isInsideAnArea(position: LatLng): Promise<boolean> {
  return (await api.listAreas(position)).areas.some((area) => area.holdsPoint);
}

async function whereaboutsAt(fix: LocationResult, isDemo: boolean): Promise<Whereabouts> {
  if (fix.ok && (!isDemo || (await isInsideAnArea(fix.position)))) return { ...unknown, position: fix.position };
  if (isDemo) return { ...unknown, position: await api.getDemoPosition(), isStandIn: true };
  return { ...unknown, problem: fix.ok ? null : fix.reason };
}

/** Asks for permission if needed. Gives null when there is no position, and `useWhereabouts` then says why. */
export async function locatePartner(isDemo: boolean): Promise<LatLng | null> {
  const found = await whereaboutsAt(await askDevice(isDemo), isDemo);
  useWhereabouts.setState(found);
  return found.position;
}

function isDenial(fix: LocationResult): boolean {
  return !fix.ok && fix.reason === 'denied';
}

/** Tells the server the partner's position at every interval. Returns the function that stops it. */
export function keepReportingPosition(isDemo: boolean): () => void {
  let isStopped = false;
  let isReporting = false;
  let stopWatching: (() => void) | undefined;

  function onWatched(fix: LocationResult): void {
    const isLostOrFound = fix.ok !== latest?.fix.ok;
    if (isDenial(hear(fix))) {
      stopWatching?.();
      stopWatching = undefined;
    }
    if (isLostOrFound) void tick();
  }

  async function freshFix(): Promise<LocationResult> {
    if (latest && isDenial(latest.fix)) {
      // Asking again would put the system's prompt up at every interval.
      return (await locationPermission()) === 'granted' ? askDevice(isDemo) : latest.fix;
    }
    return latest && Date.now() - latest.atMs < QUIET_WATCH_MS ? latest.fix : askDevice(isDemo);
  }

  async function report(): Promise<void> {
    const fix = await freshFix();
    const found = await whereaboutsAt(fix, isDemo);
    if (isStopped) return;
    if (fix.ok) stopWatching ??= watchPosition(onWatched);
    useWhereabouts.setState(found);
    if (found.position) await client.reportPosition(found.position);
  }

  async function tick(): Promise<void> {
    if (isReporting) return;
    isReporting = true;
    // A position that cannot be sent is replaced by the next, and the offline badge tells the partner.
    await report().catch(() => {});
    isReporting = false;
  }

  void tick();
  const timer = setInterval(tick, POSITION_INTERVAL_MS);
  return () => {
    isStopped = true;
    clearInterval(timer);
    stopWatching?.();
    useWhereabouts.setState(unknown);
  };
}
