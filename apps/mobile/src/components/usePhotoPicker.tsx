import { isRefusal } from '@errand/contract';
import { MAX_PHOTOS } from '@errand/domain';
import { describeError, t } from '@errand/messages';
import { type ComponentProps, type ReactNode, useState } from 'react';
import { type LocalPhoto, openSettings, type PhotoSource, type PickedPhoto, pickPhotos } from '@/device';
import { Notice } from '@/ui';
import { PhotoTile } from './PhotoTile';

interface PhotoPicker {
  pick(source: PhotoSource): void;
  isBusy: boolean;
  hasRoom: boolean;
  /** A tile for each photo that is still being shrunk or taken. */
  busyTiles: ReactNode;
  /** What went wrong with the latest pick, if anything did. */
  notice: ReactNode;
}

type Problem = ComponentProps<typeof Notice>;

/** Picks photos up to the limit, and hands each to `take` once shrunk. One that fails does not stop the others. */
export function usePhotoPicker(
  heldCount: number,
  take: (photo: LocalPhoto) => Promise<void> | void,
  max: number = MAX_PHOTOS,
): PhotoPicker {
  const [busyCount, setBusyCount] = useState(0);
  const [problem, setProblem] = useState<Problem | null>(null);
  const room = max - heldCount - busyCount;

  async function takeAll(picked: PickedPhoto[]): Promise<void> {
    const wanted = picked.slice(0, room);
    const unsent: PickedPhoto[] = [];
    setProblem(picked.length > room ? { tone: 'warning', message: t('photos.tooMany', { max }) } : null);
    setBusyCount((count) => count + wanted.length);
    for (const photo of wanted) {
      try {
        await take(await photo.shrink());
      } catch (error) {
        // A photo from the camera is in no gallery, so it must not be lost to a weak signal.
        if (isRefusal(error, 'offline', 'unavailable', 'internal')) unsent.push(photo);
        const retry = { label: t('common.retry'), onPress: () => void takeAll(unsent) };
        setProblem({ tone: 'danger', message: describeError(error), action: unsent.length > 0 ? retry : undefined });
      }
      setBusyCount((count) => count - 1);
    }
  }

  async function pick(source: PhotoSource): Promise<void> {
    const picked = await pickPhotos(source, room).catch(() => null);
    if (picked === null) return setProblem({ tone: 'danger', message: t('photos.pickerFailed') });
    if (picked !== 'denied') return picked.length > 0 ? takeAll(picked) : undefined;
    const action = { label: t('photos.openSettings'), onPress: openSettings };
    setProblem({ tone: 'warning', message: t('photos.cameraDenied'), action });
  }

  return {
    pick: (source) => void pick(source),
    isBusy: busyCount > 0,
    hasRoom: room > 0,
    busyTiles: Array.from({ length: busyCount }, (_, tile) => tile).map((tile) => <PhotoTile key={tile} isLoading />),
    notice: problem && <Notice {...problem} action={busyCount > 0 ? undefined : problem.action} />,
  };
}
