import { randomUUID } from 'node:crypto';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import sharp from 'sharp';

/** 320 by 240, red on the left and blue on the right. Drawn with ImageMagick. */
export const HEIC = readFileSync(new URL('../fixtures/red-then-blue.heic', import.meta.url));

/** Red on the left and blue on the right. */
export function picture(width = 64, height = 48) {
  const red = { create: { width: width / 2, height, channels: 3, background: 'red' } };
  return sharp(red).extend({ right: width / 2, background: 'blue' });
}

/** As a phone held upright writes it: on its side, with EXIF that says so, and where it was taken. */
export function phonePhoto() {
  const exif = { IFD0: { Make: 'Test Phone' }, IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '12/1 58/1 12/1' } };
  return picture(4000, 3000).withMetadata({ orientation: 6 }).withExifMerge(exif).jpeg().toBuffer();
}

export async function uploadPicture(person) {
  const bytes = await picture().jpeg().toBuffer();
  return (await person.api.uploadPhoto({ photoId: randomUUID(), bytes })).id;
}

export function storedFiles({ dataDir }) {
  const folder = join(dataDir, 'photos');
  return existsSync(folder) ? readdirSync(folder, { recursive: true }).filter((name) => name.endsWith('.jpg')) : [];
}
