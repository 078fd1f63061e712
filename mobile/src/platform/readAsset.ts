import { MEDIA_LIMITS } from '@contract/media';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import type { ImagePickerAsset } from 'expo-image-picker';

export interface ReadAsset {
  uri: string;
  bytes?: number;
  seconds?: number;
}

/** An iPhone's photos are HEIC, whatever their names say, so every image becomes a JPEG of the size that is stored. */
async function asJpeg(uri: string): Promise<string> {
  const editor = ImageManipulator.manipulate(uri);
  const original = await editor.renderAsync();
  const { width, height } = MEDIA_LIMITS.storedSize;
  const scale = Math.min(width / original.width, height / original.height);
  const image =
    scale < 1 ? await editor.resize({ width: Math.round(original.width * scale) }).renderAsync() : original;
  const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.92 });
  for (const held of new Set([editor, original, image])) held.release();
  return saved.uri;
}

export async function readAsset({ type, uri, fileSize, duration }: ImagePickerAsset): Promise<ReadAsset> {
  return type === 'video'
    ? { uri, bytes: fileSize, seconds: (duration ?? 0) / 1000 }
    : { uri: await asJpeg(uri) };
}

/** A picked file is a copy in the cache, which the system may empty while a draft waits. */
export const isAssetGone = (uri: string): boolean => !new File(uri).exists;
