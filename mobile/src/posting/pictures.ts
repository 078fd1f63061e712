import type { Media } from '@contract/media';
import { isUploaded, letteredFlyerQuery, uploadQuery } from '@/api/mediaQueries';
import { queryClient } from '@/api/queryClient';
import { pickMedia } from '@/platform/pickMedia';
import type { Entries } from './entries';

/** Files from the phone, in the shape that they will have once uploaded. */
export async function pickForShow(kind: Media['kind'], atMost?: number): Promise<Media[]> {
  const files = await pickMedia(kind, atMost);
  return files.map(({ uri }) => ({
    url: uri,
    kind,
    cardUrl: null,
    placeholder: null,
    width: 0,
    height: 0,
    lettered: false,
  }));
}

const uploaded = async (media: Media) =>
  isUploaded(media) ? media : queryClient.fetchQuery(uploadQuery(media));

async function finishedFlyer({ flyer, look, title }: Entries) {
  if (look !== null) return queryClient.fetchQuery(letteredFlyerQuery({ title: title.trim(), look }));
  return flyer && uploaded(flyer);
}

/** Waits for the uploads under way, and tries again those that failed. */
export async function withPicturesUploaded(entries: Entries): Promise<Entries> {
  const [flyer, media] = await Promise.all([
    finishedFlyer(entries),
    Promise.all(entries.media.map(uploaded)),
  ]);
  return { ...entries, flyer, media };
}
