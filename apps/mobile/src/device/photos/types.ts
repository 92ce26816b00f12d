import { photoSidePx } from '@errand/contract';

export type PhotoSource = 'camera' | 'library';

export type PixelSize = { width: number; height: number };

/** Ready to upload. Its size is 0 by 0 when this device cannot decode it and the server has to. */
export type LocalPhoto = PixelSize & { bytes: Uint8Array };

/** Shrinking takes a moment, so it waits until the screen shows that it is busy. Throws a Refusal. */
export type PickedPhoto = { shrink(): Promise<LocalPhoto> };

export const JPEG_QUALITY = 0.8;

export function shrunkSize({ width, height }: PixelSize): PixelSize {
  const scale = Math.min(1, photoSidePx.full / Math.max(width, height));
  return { width: Math.ceil(width * scale), height: Math.ceil(height * scale) };
}
