import type { Lettering } from '@contract/lettering';
import type { Media } from '@contract/media';
import { queryOptions } from '@tanstack/react-query';
import { create } from 'zustand';
import { fileOf, uploadFailureOf } from '@/platform/pickMedia';
import { letterFlyer, uploadMedia } from './mediaCalls';

// These are queries so that a tile and the Publish button share one call, which stops when its tile goes.
// They are writes all the same, and so are repeated only when the user asks.
const ONCE = { staleTime: Infinity, retry: false, refetchOnReconnect: false, refetchOnWindowFocus: false };

/** The fraction sent of each file, by its address on the phone. */
export const useUploadProgress = create<Partial<Record<string, number>>>(() => ({}));

export const isUploaded = ({ url }: Media): boolean => url.startsWith('/media/');

export const uploadQuery = ({ url }: Media) =>
  queryOptions({
    queryKey: ['upload', url],
    queryFn: ({ signal }) => {
      const onProgress = (fraction: number) => useUploadProgress.setState({ [url]: fraction });
      onProgress(0);
      return uploadMedia(fileOf(url), { signal, onProgress }).catch((error: unknown) => {
        throw uploadFailureOf(url, error);
      });
    },
    ...ONCE,
  });

export const letteredFlyerQuery = (lettering: Lettering) =>
  queryOptions({ queryKey: ['lettered flyer', lettering], queryFn: () => letterFlyer(lettering), ...ONCE });
