import { PAGE_SIZE } from '@contract/paging';
import { skipToken, useQuery } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { useEffect, useState } from 'react';
import { queryClient } from '@/api/queryClient';
import { serverUrl } from '@/api/serverAddress';
import { amended, type LastFeed, lastFeedOf } from '@/feed/lastFeed';
import type { Listing } from '@/feed/listing';
import { useLiveEvents } from '@/live';
import { onSignOut } from '@/store/sessionStore';

const LAST_FEED_KEY = ['last-feed'];
const SETTLED_MS = 8000;

onSignOut(() => Image.clearDiskCache());

/** Keeps the latest feed that is not a search on the phone, and returns the best stand-in for a missing listing. */
export function useLastFeed(current: Listing | undefined): LastFeed | undefined {
  const { data } = useQuery<LastFeed>({
    queryKey: LAST_FEED_KEY,
    queryFn: skipToken,
    structuralSharing: false,
    meta: { offline: true },
  });
  const listing = current?.filters.q ? undefined : current;
  useEffect(() => {
    if (listing) queryClient.setQueryData(LAST_FEED_KEY, lastFeedOf(listing));
  }, [listing]);
  useLiveEvents({
    onShows(changes) {
      if (!listing)
        queryClient.setQueryData<LastFeed>(LAST_FEED_KEY, (last) => last && amended(last, changes));
    },
  });

  // A flyer is kept once it has been on screen. The rest of the first page follow when the reader has stayed a while.
  const flyerUrls = listing?.shows
    .slice(0, PAGE_SIZE)
    .map(({ flyer }) => serverUrl(flyer.cardUrl ?? flyer.url))
    .join(' ');
  useEffect(() => {
    if (!flyerUrls) return undefined;
    const timer = setTimeout(() => void Image.prefetch(flyerUrls.split(' '), 'disk'), SETTLED_MS);
    return () => clearTimeout(timer);
  }, [flyerUrls]);

  // "Near me" loads afresh after a journey, and its reader may be further down than the kept feed goes.
  const [latest, setLatest] = useState(current);
  if (current && current !== latest) setLatest(current);
  return latest ?? data;
}
