import { Directory, File, Paths } from 'expo-file-system';

function folder(): Directory {
  const held = new Directory(Paths.document, 'held');
  held.create({ idempotent: true });
  return held;
}

/** A colon would read as the end of a scheme in a file's address. */
function fileName(key: string): string {
  return key.replaceAll(':', '_');
}

/** Bytes that must outlive the app, and are too large for `storage`. */
export const heldFiles = {
  async write(key: string, bytes: Uint8Array): Promise<void> {
    await new File(folder(), fileName(key)).write(bytes);
  },
  async read(key: string): Promise<Uint8Array | undefined> {
    const file = new File(folder(), fileName(key));
    return file.exists ? file.bytes() : undefined;
  },
  async removeStartingWith(prefix: string): Promise<void> {
    for (const file of folder().list()) if (file.name.startsWith(fileName(prefix))) file.delete();
  },
};
