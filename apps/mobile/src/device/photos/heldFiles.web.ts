import { delMany, get, keys, set } from 'idb-keyval';

export const heldFiles = {
  write: (key: string, bytes: Uint8Array): Promise<void> => set(key, bytes),
  read: (key: string): Promise<Uint8Array | undefined> => get(key),
  async removeStartingWith(prefix: string): Promise<void> {
    await delMany((await keys<string>()).filter((key) => key.startsWith(prefix)));
  },
};
