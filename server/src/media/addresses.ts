import type { Media } from '@contract/media';
import type { MediaRow } from './tables';

const LETTERED_MARK = '-lettered';
const URL_PATTERN = new RegExp(`^/media/[0-9a-f]{32}(${LETTERED_MARK})?\\.(jpg|webp|mp4|webm)$`);

export const isMediaUrl = (url: string): boolean => URL_PATTERN.test(url);

export const mediaUrl = (fileName: string): string => `/media/${fileName}`;

export const letteredUrl = (id: string): string => mediaUrl(`${id}${LETTERED_MARK}.jpg`);

export const letteredIdOf = (url: string): string =>
  url.slice(mediaUrl('').length, url.indexOf(LETTERED_MARK));

/** A picture is a JPEG, and its card-sized copy is the WebP of the same name. */
export const cardUrlOf = (url: string): string => url.replace(/\.jpg$/, '.webp');
export const fullUrlOf = (url: string): string => url.replace(/\.webp$/, '.jpg');

export const mediaOf = ({ url, kind, placeholder, width, height }: MediaRow): Media => ({
  url,
  kind,
  cardUrl: kind === 'image' ? cardUrlOf(url) : null,
  placeholder,
  width,
  height,
  lettered: url.includes(LETTERED_MARK),
});
