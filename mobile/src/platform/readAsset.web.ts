import type { ImagePickerAsset } from 'expo-image-picker';
import type { ReadAsset } from './readAsset';

/** A browser's file goes up as it is. Its picker counts a video's length in seconds, where a phone's counts milliseconds. */
export const readAsset = ({ uri, fileSize, duration }: ImagePickerAsset): Promise<ReadAsset> =>
  // A recording made in a browser claims to be endless; the server measures it.
  Promise.resolve({ uri, bytes: fileSize, seconds: duration && Number.isFinite(duration) ? duration : 0 });

export const isAssetGone = (): boolean => false;
