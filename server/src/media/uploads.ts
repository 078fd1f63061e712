import { randomBytes } from 'node:crypto';
import { stat, writeFile } from 'node:fs/promises';
import type { Media } from '@contract/media';
import type { Context } from '../context';
import { invalid } from '../http/failure';
import { mediaOf, mediaUrl } from './addresses';
import { keepBytes, keepPicture, withScratchFile } from './files';
import type { Picture } from './pictures';
import { checkSize, unsupported } from './refusals';
import type { MediaRow } from './tables';

type Upload = Pick<MediaRow, 'ownerId' | 'kind' | 'placeholder' | 'width' | 'height'>;

/** The row comes before the files, so the sweep finds whatever a crash leaves. Nobody knows its address yet. */
async function recordUpload(context: Context, extension: string, upload: Upload): Promise<Media> {
  const url = mediaUrl(randomBytes(16).toString('hex') + extension);
  const row = { ...upload, url, title: null, unusedSince: context.now() };
  await context.write(({ db }) => db.insertInto('media').values(row).execute());
  return mediaOf(row);
}

async function storePicture(context: Context, ownerId: string, picture: Picture) {
  const { placeholder, width, height } = picture;
  const media = await recordUpload(context, '.jpg', { ownerId, kind: 'image', placeholder, width, height });
  await keepPicture(context.settings.mediaDir, media.url, picture);
  return media;
}

// The picture and video libraries are large, so an idle server does not load them.
async function storeIfPicture(context: Context, ownerId: string, path: string) {
  const { size } = await stat(path);
  if (size === 0) throw invalid({ file: 'This file is empty' });
  const { openPicture } = await import('./pictures');
  const decode = await openPicture(path);
  if (!decode) return undefined;
  checkSize('image', size);
  return storePicture(context, ownerId, await decode());
}

async function storeIfVideo(context: Context, ownerId: string, path: string) {
  const { readVideo } = await import('./videos');
  const video = await readVideo(path);
  if (!video) return undefined;
  const { bytes, extension, ...size } = video;
  const media = await recordUpload(context, extension, {
    ownerId,
    kind: 'video',
    placeholder: null,
    ...size,
  });
  await keepBytes(context.settings.mediaDir, media.url, bytes);
  return media;
}

const IMAGE_KINDS = 'a JPEG, PNG, WebP, GIF or AVIF image';

/** Judges a file by its bytes alone, and returns once it is safely on disk. */
export async function storeUpload(context: Context, ownerId: string, path: string): Promise<Media> {
  const media =
    (await storeIfPicture(context, ownerId, path)) ?? (await storeIfVideo(context, ownerId, path));
  if (!media) throw unsupported(`This file is not ${IMAGE_KINDS}, nor an MP4, MOV or WebM video`);
  return media;
}

/** Call it outside `context.write`. Anything but a good image throws a Refusal. */
export const storeImage = (context: Context, ownerId: string, bytes: Uint8Array): Promise<Media> =>
  withScratchFile(context.settings.mediaDir, async (path) => {
    await writeFile(path, bytes);
    const media = await storeIfPicture(context, ownerId, path);
    if (!media) throw unsupported(`This file is not ${IMAGE_KINDS}`);
    return media;
  });
