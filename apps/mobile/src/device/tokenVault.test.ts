import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { clearSecret, readSecret, writeSecret } from './tokenVault.web';

function newStorage() {
  const items = new Map();
  return {
    getItem: (key) => items.get(key) ?? null,
    setItem: (key, value) => items.set(key, value),
    removeItem: (key) => items.delete(key),
  };
}

function switchToTab(tab = newStorage()) {
  vi.stubGlobal('sessionStorage', tab);
  return tab;
}

beforeEach(() => void vi.stubGlobal('localStorage', newStorage()));
afterEach(() => void vi.unstubAllGlobals());

it('lets two tabs hold two accounts, and gives a new tab the last one', async () => {
  const first = switchToTab();
  await writeSecret('token', 'customer');
  switchToTab();
  await writeSecret('token', 'partner');

  switchToTab(first);
  expect(await readSecret('token')).toBe('customer');
  switchToTab();
  expect(await readSecret('token')).toBe('partner');
});

it('keeps a tab signed out while another signs in', async () => {
  const first = switchToTab();
  await writeSecret('token', 'customer');
  await clearSecret('token');
  switchToTab();
  expect(await readSecret('token')).toBeNull();
  await writeSecret('token', 'partner');

  switchToTab(first);
  expect(await readSecret('token')).toBeNull();
});
