import { isHeic, type PhotoSize, Refusal } from '@errand/contract';
import { MINUTE_MS } from '@errand/domain';
import { skipToken, type UseQueryResult, useQuery } from '@tanstack/react-query';
import { fromByteArray } from 'base64-js';
import { type LocalPhoto, newId } from '@/device';
import { api } from './client';
import { loadQueuedPhoto } from './outbox';

/** A photo needs the token, which an image's address cannot carry, so it is fetched and shown from memory. */
export function photoUri(bytes: Uint8Array): string {
  return `data:image/jpeg;base64,${fromByteArray(bytes)}`;
}

async function fetchPhoto(photoId: string, size: PhotoSize): Promise<string> {
  const queued = await loadQueuedPhoto(photoId);
  if (queued && isHeic(queued)) throw new Refusal('photo_unreadable');
  return photoUri(queued ?? (await api.getPhoto({ photoId, size })));
}

/** The address to give an image. A photo that is still in the outbox comes from there. */
export function usePhoto(photoId: string | null, size: PhotoSize): UseQueryResult<string> {
  return useQuery({
    queryKey: ['photo', photoId, size],
    queryFn: photoId ? () => fetchPhoto(photoId, size) : skipToken,
    // A photo never changes. One that failed to load has no data, and is fetched again on reconnecting.
    staleTime: ({ state }) => (state.data ? 'static' : 0),
    gcTime: 10 * MINUTE_MS,
    meta: { isPassing: true },
  });
}

/** Resolves to the photo's id. */
export async function uploadPhoto({ bytes }: LocalPhoto): Promise<string> {
  return (await api.uploadPhoto({ photoId: newId(), bytes })).id;
}
