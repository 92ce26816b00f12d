import { isHeic, MAX_PHOTO_BYTES, photoTooLarge, Refusal } from '@errand/contract';
import { JPEG_QUALITY, type LocalPhoto, type PhotoSource, type PickedPhoto, shrunkSize } from './types';

async function bytesOf(blob: Blob): Promise<Uint8Array> {
  return new Uint8Array(await blob.arrayBuffer());
}

async function redraw(file: File): Promise<LocalPhoto> {
  const bitmap = await createImageBitmap(file);
  const { width, height } = shrunkSize(bitmap);
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d');
  if (!context) throw new Error('No canvas');
  // JPEG has no transparency, which would otherwise turn black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(bitmap, 0, 0, width, height);
  bitmap.close();
  const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
  return { bytes: await bytesOf(jpeg), width, height };
}

async function leaveToServer(file: File): Promise<LocalPhoto> {
  if (file.size > MAX_PHOTO_BYTES) throw photoTooLarge();
  const bytes = await bytesOf(file);
  if (!isHeic(bytes)) throw new Refusal('photo_unreadable');
  return { bytes, width: 0, height: 0 };
}

/** Expo's picker throws on a file whose type the browser does not know, which HEIC often is. */
export function pickPhotos(source: PhotoSource, max: number): Promise<PickedPhoto[] | 'denied'> {
  const input = document.createElement('input');
  Object.assign(input, { type: 'file', accept: 'image/*,.heic,.heif', multiple: max > 1, hidden: true });
  if (source === 'camera') input.setAttribute('capture', 'environment');
  return new Promise((resolve) => {
    const finish = (): void => {
      const files = Array.from(input.files ?? []);
      resolve(files.map((file) => ({ shrink: () => redraw(file).catch(() => leaveToServer(file)) })));
      input.remove();
    };
    input.addEventListener('change', finish);
    input.addEventListener('cancel', finish);
    document.body.append(input);
    input.click();
  });
}
