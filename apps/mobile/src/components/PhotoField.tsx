import { MAX_PHOTOS } from '@errand/domain';
import { t } from '@errand/messages';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { uploadPhoto } from '@/data/photos';
import type { LocalPhoto } from '@/device';
import { Field, Icon, type IconName, radius, space, Text, Touchable, useTheme } from '@/ui';
import { PhotoStrip } from './PhotoStrip';
import { TILE_SIDE } from './PhotoTile';
import { usePhotoPicker } from './usePhotoPicker';

type AddTileProps = { icon: IconName; caption: string; label: string; onPress: () => void };

function AddTile({ icon, caption, label, onPress }: AddTileProps): ReactNode {
  const backgroundColor = useTheme().colors.surface;
  return (
    <Touchable label={`${caption}: ${label}`} onPress={onPress} style={[styles.add, { backgroundColor }]}>
      <Icon name={icon} color="accent" size={24} />
      <Text variant="secondary">{caption}</Text>
    </Touchable>
  );
}

interface Props {
  /** The ids of uploaded photos. */
  value: string[];
  /** Also called after the field has gone, when an upload outlasts its screen. */
  onAdd: (photoId: string) => void;
  onRemove: (photoId: string) => void;
  /** Names the field for `useIsAddingPhotos`. */
  pickerKey: string;
  /** Makes it a field for one required picture, in these words. */
  single?: { label: string; hint: string; error?: string };
}

/** A task's photos by default, with its own label. */
export function PhotoField({ value, onAdd, onRemove, pickerKey, single }: Props): ReactNode {
  const upload = (photo: LocalPhoto): Promise<void> => uploadPhoto(photo).then(onAdd);
  const picker = usePhotoPicker(pickerKey, value.length, upload, single ? 1 : MAX_PHOTOS);

  const hint = t(value.length < MAX_PHOTOS ? 'photos.hint' : 'photos.full', { max: MAX_PHOTOS });
  const words = single ?? { label: t('photos.field'), optional: true, hint: picker.isBusy ? t('photos.adding') : hint };
  return (
    <Field {...words}>
      <PhotoStrip photoIds={value} onRemove={onRemove}>
        {picker.busyTiles}
        {picker.hasRoom ? (
          <>
            <AddTile
              icon="camera"
              caption={t('photos.camera')}
              label={t('photos.take')}
              onPress={() => picker.pick('camera')}
            />
            <AddTile
              icon="image"
              caption={t('photos.library')}
              label={t('photos.choose')}
              onPress={() => picker.pick('library')}
            />
          </>
        ) : null}
      </PhotoStrip>
      {picker.notice}
    </Field>
  );
}

const styles = StyleSheet.create({
  add: {
    minWidth: TILE_SIDE,
    minHeight: TILE_SIDE,
    padding: space.sm,
    gap: space.xs,
    borderRadius: radius.card,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
