import { t } from '@errand/messages';
import { type ReactNode, useState } from 'react';
import { Row } from '@/ui';
import { Removable, Thumbnail } from './PhotoTile';
import { PhotoViewer } from './PhotoViewer';

interface Props {
  photoIds: string[];
  onRemove?: (photoId: string) => void;
  /** More tiles for the end of the row. */
  children?: ReactNode;
}

/** Thumbnails that open on the whole screen. Nothing shows when there are none. */
export function PhotoStrip({ photoIds, onRemove, children }: Props): ReactNode {
  const [shownId, setShownId] = useState<string | null>(null);
  if (photoIds.length === 0 && !children) return null;
  return (
    <Row wrap gap="sm">
      {photoIds.map((photoId, index) => {
        const label = t('photos.numbered', { number: index + 1, total: photoIds.length });
        const thumbnail = <Thumbnail key={photoId} {...{ photoId, label }} onPress={() => setShownId(photoId)} />;
        if (!onRemove) return thumbnail;
        return (
          <Removable key={photoId} number={index + 1} onRemove={() => onRemove(photoId)}>
            {thumbnail}
          </Removable>
        );
      })}
      {children}
      {shownId ? <PhotoViewer photoIds={photoIds} shownId={shownId} onShow={setShownId} /> : null}
    </Row>
  );
}
