import { Refusal } from '@errand/contract';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchCameraAsync, launchImageLibraryAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { JPEG_QUALITY, type LocalPhoto, type PhotoSource, type PickedPhoto, shrunkSize } from './types';

async function shrink(uri: string): Promise<LocalPhoto> {
  // Measured once decoded, since a picker may give the size from before the photo is turned upright.
  const upright = await ImageManipulator.manipulate(uri).renderAsync();
  const shrunk = await ImageManipulator.manipulate(upright).resize(shrunkSize(upright)).renderAsync();
  upright.release();
  const saved = await shrunk.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  shrunk.release();
  const file = new File(saved.uri);
  const bytes = await file.bytes();
  file.delete();
  return { bytes, width: saved.width, height: saved.height };
}

/** Empty when the person backs out. The system's own picker needs no permission. */
export async function pickPhotos(source: PhotoSource, max: number): Promise<PickedPhoto[] | 'denied'> {
  if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted) return 'denied';
  const { assets } = await (source === 'camera'
    ? launchCameraAsync({ mediaTypes: 'images' })
    : launchImageLibraryAsync({ mediaTypes: 'images', allowsMultipleSelection: max > 1, selectionLimit: max }));
  return (assets ?? []).map(({ uri }) => ({
    shrink: () => shrink(uri).catch(() => Promise.reject(new Refusal('photo_unreadable'))),
  }));
}
