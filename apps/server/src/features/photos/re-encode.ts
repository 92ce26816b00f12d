import { isHeic, isRefusal, type PhotoSize, photoLimits, photoSidePx, Refusal } from '@errand/contract';
import pLimit from 'p-limit';
import type { Sharp } from 'sharp';
import { decodeHeic } from './decode-heic';

export interface CleanPhoto {
  width: number;
  height: number;
  copies: Record<PhotoSize, Uint8Array>;
}

const MAX_PIXELS = photoLimits.megapixels * 1_000_000;
/** sharp also reads SVG and TIFF, which are not photos. `heif` here is AVIF. */
const FORMATS = ['jpeg', 'png', 'webp', 'gif', 'heif'];
const JPEG_QUALITY = 80;

/** A decoded photo can take a quarter of a gigabyte. */
const inTurn = pLimit(2);
const MAX_WAITING = 32;

function tooManyPixels(): Refusal {
  return new Refusal('photo_too_many_pixels', { megapixels: photoLimits.megapixels });
}

async function open(sharp: typeof import('sharp'), bytes: Uint8Array): Promise<Sharp> {
  if (isHeic(bytes)) {
    const { pixels, width, height } = await decodeHeic(bytes, MAX_PIXELS);
    if (!pixels) throw tooManyPixels();
    return sharp(pixels, { raw: { width, height, channels: 4 } });
  }
  // Many phones write JPEGs with harmless flaws, which the default would refuse.
  const image = sharp(bytes, { failOn: 'error', limitInputPixels: false });
  const { format, width, height } = await image.metadata();
  if (!FORMATS.includes(format)) throw new Refusal('photo_unreadable');
  if (width * height > MAX_PIXELS) throw tooManyPixels();
  return image.autoOrient();
}

function toJpeg(image: Sharp, size: PhotoSize): Sharp {
  const sidePx = photoSidePx[size];
  return image
    .resize(sidePx, sidePx, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: JPEG_QUALITY });
}

/** Only the pixels carry over: upright, shrunk, and with no EXIF or other metadata. */
export async function reEncode(bytes: Uint8Array): Promise<CleanPhoto> {
  // Loaded on first use, since no other command needs its native code.
  const { default: sharp } = await import('sharp');
  if (inTurn.pendingCount >= MAX_WAITING) throw new Refusal('unavailable');
  return inTurn(async () => {
    const { data: full, info } = await toJpeg(await open(sharp, bytes), 'full').toBuffer({ resolveWithObject: true });
    const thumbnail = await toJpeg(sharp(full), 'thumbnail').toBuffer();
    return { width: info.width, height: info.height, copies: { full, thumbnail } };
  }).catch((error: unknown) => Promise.reject(isRefusal(error) ? error : new Refusal('photo_unreadable')));
}
