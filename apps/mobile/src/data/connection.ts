import { SECOND_MS } from '@errand/domain';
import { create } from 'zustand';
import { onForegroundChange, onNetworkChange } from '@/device';
import { client } from './client';
import { queryClient } from './queryClient';

const OFFLINE_POLL_MS = 30 * SECOND_MS;

interface Connection {
  isOffline: boolean;
  /** When the socket was last up, by this phone's clock. Null if it has not been since the app started. */
  lastLiveMs: number | null;
}

export const useConnection = create<Connection>(() => ({ isOffline: false, lastLiveMs: null }));

function refreshScreens(): void {
  void queryClient.invalidateQueries();
}

export function refreshStale(): void {
  void queryClient.refetchQueries({ stale: true, type: 'active' }, { cancelRefetch: false });
}

/** Keeps the socket up, and polls while it is down. Returns the function that stops both. */
export function stayConnected(): () => void {
  const { live } = client;
  let wasLive = false;
  const polling = setInterval(() => useConnection.getState().isOffline && refreshScreens(), OFFLINE_POLL_MS);
  const stops = [
    live.onStatus((status) => {
      if (status === 'live' && useConnection.getState().isOffline) refreshScreens();
      useConnection.setState({ isOffline: status === 'offline', ...(wasLive ? { lastLiveMs: Date.now() } : null) });
      wasLive = status === 'live';
    }),
    onForegroundChange((isInFront) => {
      if (!isInFront) return;
      live.link.check();
      refreshStale();
    }),
  ];
  live.link.start();
  stops.push(onNetworkChange((isOnline) => (isOnline ? live.link.check() : live.link.drop())));

  return () => {
    clearInterval(polling);
    live.link.stop();
    for (const stop of stops) stop();
  };
}
