import { t } from '@errand/messages';
import type { ReactNode } from 'react';
import { ActivityIndicator, Image, StyleSheet, View, type ViewStyle } from 'react-native';
import { usePhoto } from '@/data/photos';
import { Icon, radius, space, Touchable, useTheme } from '@/ui';

/** Four fit across a small phone. */
export const TILE_SIDE = 76;

type TileProps = { uri?: string; isLoading?: boolean; style?: ViewStyle };

/** A square picture, or a stand-in while there is none. */
export function PhotoTile({ uri, isLoading, style }: TileProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[styles.tile, { backgroundColor: colors.line }, style]}>
      {isLoading ? <ActivityIndicator color={colors.muted} /> : <Icon name="image" color="muted" size={24} />}
      {uri ? <Image source={{ uri }} resizeMethod="resize" style={StyleSheet.absoluteFill} /> : null}
    </View>
  );
}

type ThumbnailProps = { photoId: string; label: string; onPress: () => void; style?: ViewStyle };

export function Thumbnail({ photoId, label, onPress, style }: ThumbnailProps): ReactNode {
  const { data, isFetching } = usePhoto(photoId, 'thumbnail');
  return (
    <Touchable label={label} onPress={onPress}>
      <PhotoTile uri={data} isLoading={isFetching} style={style} />
    </Touchable>
  );
}

type RemovableProps = { number: number; onRemove: () => void; children: ReactNode };

/** Puts a remove button on a tile's corner. */
export function Removable({ number, onRemove, children }: RemovableProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View>
      {children}
      <Touchable label={t('photos.remove', { number })} onPress={onRemove} style={styles.corner}>
        <View style={[styles.cross, { backgroundColor: colors.text }]}>
          <Icon name="x" color="background" size={14} />
        </View>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: TILE_SIDE,
    height: TILE_SIDE,
    borderRadius: radius.card,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
  },
  corner: { position: 'absolute', top: 0, right: 0, padding: space.xs, alignItems: 'flex-end' },
  cross: { padding: space.xs, borderRadius: radius.round },
});
