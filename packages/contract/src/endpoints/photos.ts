import { z } from 'zod';
import { type Endpoint, SIGNED_IN } from '../endpoint';
import { Refusal } from '../errors';
import { Bytes, Id } from '../fields';

export const photoLimits = { megabytes: 20, megapixels: 65, uploadsPerDay: 200, unattachedDays: 7 } as const;
export const MAX_PHOTO_BYTES = photoLimits.megabytes * 1024 * 1024;

/** The longer side of each stored copy, in pixels. */
export const photoSidePx = { full: 1600, thumbnail: 480 } as const;
export type PhotoSize = keyof typeof photoSidePx;

export const Photo = z.object({ id: Id, width: z.int(), height: z.int() });
export type Photo = z.infer<typeof Photo>;

export function photoTooLarge(): Refusal {
  return new Refusal('photo_too_large', { megabytes: photoLimits.megabytes });
}

/** By the brand in the file's first box. Few browsers, and no prebuilt image library, can decode these. */
export function isHeic(bytes: Uint8Array): boolean {
  return /^ftyp(hei[cx]|hev[cx]|mif1|msf1)$/.test(String.fromCharCode(...bytes.subarray(4, 12)));
}

export const photoEndpoints = {
  uploadPhoto: {
    kind: 'action',
    method: 'PUT',
    path: '/v1/photos/:photoId',
    summary: `Store a JPEG, PNG, HEIC, WebP, AVIF or GIF photo of up to ${photoLimits.megabytes} MB, under an id that the client makes. A repeat changes nothing`,
    access: SIGNED_IN,
    upload: { maxBytes: MAX_PHOTO_BYTES, tooLarge: photoTooLarge },
    input: z.object({ photoId: Id, bytes: Bytes }),
    output: Photo,
  },
  getPhoto: {
    kind: 'query',
    method: 'GET',
    path: '/v1/photos/:photoId',
    summary:
      'A photo, for its owner, staff, the two people of a task or chat that has it, and the customers of a partner whose portrait it is',
    access: SIGNED_IN,
    download: 'image/jpeg',
    fileName: 'photo.jpg',
    input: z.object({ photoId: Id, size: z.enum(['full', 'thumbnail']).default('full') }),
    output: Bytes,
  },
} as const satisfies Record<string, Endpoint>;
