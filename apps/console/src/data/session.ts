import type { Account } from '@errand/contract';
import { useSyncExternalStore } from 'react';
import { api, client, queryClient } from './client';

export interface StaffSession {
  token: string;
  account: Account;
}

/** Not the app's key, so one browser can be a customer and staff at once. */
const STORAGE_KEY = 'errand.console.session';
/** When someone last touched the console, in any tab. */
const ATTENDED_KEY = 'errand.console.attended';
const listeners = new Set<() => void>();
let current: StaffSession | null = null;
let endedBy: 'idle' | undefined;

function adoptStored(): void {
  current = JSON.parse(localStorage.getItem(STORAGE_KEY) ?? 'null');
  client.session.token = current?.token ?? null;
  if (!current) queryClient.clear();
  for (const listener of listeners) listener();
}

export function markAttended(): void {
  localStorage.setItem(ATTENDED_KEY, String(Date.now()));
}

export function unattendedMs(): number {
  if (localStorage.getItem(ATTENDED_KEY) === null) markAttended();
  return Date.now() - Number(localStorage.getItem(ATTENDED_KEY));
}

export const wasLeftIdle = (): boolean => endedBy === 'idle';

export function startSession(session: StaffSession): void {
  endedBy = undefined;
  markAttended();
  localStorage.setItem(STORAGE_KEY, JSON.stringify(session));
  adoptStored();
}

function endSession(): void {
  localStorage.removeItem(STORAGE_KEY);
  adoptStored();
}

/** With no connection the token cannot be revoked, but it still leaves this browser. */
export async function signOut(cause?: 'idle'): Promise<void> {
  endedBy = cause;
  await api.signOut().catch(() => {});
  endSession();
}

export function useSession(): StaffSession | null {
  return useSyncExternalStore(subscribe, () => current);
}

function subscribe(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

client.session.onRejected = endSession;
// Signing in or out in one tab does so in all.
addEventListener('storage', ({ key }) => key === STORAGE_KEY && adoptStored());
adoptStored();
