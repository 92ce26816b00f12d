import type { PhotoSize } from '@errand/contract';
import { tc } from '@errand/messages/console';
import { Image, Modal, Skeleton, UnstyledButton } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { type ReactNode, useEffect, useState } from 'react';
import { useApi } from '@/data/useApi';

interface PhotoUrl {
  url: string | null;
  /** Set when the photo failed to load. */
  retry: (() => void) | null;
}

/** A photo needs the token, which an image's address cannot carry, so it is fetched and shown from memory. */
export function usePhotoUrl(photoId: string | null, size: PhotoSize): PhotoUrl {
  const { data, isError, refetch } = useApi(
    'getPhoto',
    { photoId: photoId ?? '', size },
    { enabled: photoId !== null, staleTime: 'static' },
  );
  const [url, setUrl] = useState<string | null>(null);
  useEffect(() => {
    const made = data && URL.createObjectURL(new Blob([data as Uint8Array<ArrayBuffer>], { type: 'image/jpeg' }));
    setUrl(made ?? null);
    return () => void (made && URL.revokeObjectURL(made));
  }, [data]);
  return { url, retry: isError ? () => void refetch() : null };
}

interface PhotoProps {
  photoId: string;
  /** What it shows. */
  name: string;
  width?: number | string;
  height?: number;
  fit?: 'cover' | 'contain';
}

/** A thumbnail that opens large. */
export function Photo({ photoId, name, width = 88, height = 88, fit = 'cover' }: PhotoProps): ReactNode {
  const [isOpen, { open, close }] = useDisclosure();
  const small = usePhotoUrl(photoId, 'thumbnail');
  const large = usePhotoUrl(isOpen ? photoId : null, 'full');
  const frame = { w: width, h: height, bg: 'var(--surface)', bdrs: 'md', flex: 'none' };
  if (small.retry) {
    return (
      <UnstyledButton {...frame} fz="xs" ta="center" p={4} onClick={small.retry}>
        {tc('common.photoFailed')}
      </UnstyledButton>
    );
  }
  if (!small.url) return <Skeleton {...frame} />;
  return (
    <>
      <UnstyledButton {...frame} aria-label={tc('common.openPhoto', { name })} onClick={open}>
        <Image src={small.url} alt={name} h={height} fit={fit} radius="md" />
      </UnstyledButton>
      <Modal
        opened={isOpen}
        onClose={close}
        title={name}
        size="auto"
        closeButtonProps={{ 'aria-label': tc('common.close') }}
      >
        <Image src={large.url ?? small.url} alt={name} mah="76vh" fit="contain" />
      </Modal>
    </>
  );
}
