import { clearSecret, readSecret, writeSecret } from './tokenVault';

const key = 'errand.token';

/** A locked or broken keychain must not stop the app: it reads as empty, and the person signs in again. */
export const tokenStore = {
  read: (): Promise<string | null> => readSecret(key).catch(() => null),
  write: (token: string): Promise<void> => writeSecret(key, token).catch(() => undefined),
  clear: (): Promise<void> => clearSecret(key).catch(() => undefined),
};
