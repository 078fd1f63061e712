import type { Lettering } from '@contract/lettering';
import type { Media } from '@contract/media';
import type { LocalFile } from '@/platform/appendFile';
import { callApi } from './client';
import { uploadFile } from './upload';

export const uploadMedia = (file: LocalFile, options?: Parameters<typeof uploadFile>[2]) =>
  uploadFile<Media>('/media', file, options);

export const letterFlyer = (body: Lettering) => callApi<Media>('POST', '/media/lettered', { body });
