import type { FeedFilters } from '@contract/feed';
import type { Show } from '@contract/shows';
import { MINUTE_MS } from '@contract/time';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useIsOnline } from '@/api/connection';
import { applyLiveChanges, catchUp, changeListing, listingQuery } from '@/api/feedCache';
import { useLiveEvents, useLiveStore } from '@/live';
import { useNow } from './useNow';

/** The feed for these filters, kept true. A first load reaches as far as the reader has `scrolledTo`. */
export function useLiveFeed(filters: FeedFilters, scrolledTo: () => Show | undefined) {
  const { data: listing, error, refetch, isFetched } = useQuery(listingQuery(filters, scrolledTo));
  useLiveEvents({
    onShows: (changes) => applyLiveChanges(filters, changes),
    // If the server's database was rolled back, event ids begin again from a lower number.
    onMissed: (cause) =>
      cause === 'reset' && changeListing(filters, (stale) => ({ ...stale, lastEventId: -1 })),
  });

  const unbrokenSince = useLiveStore((state) => state.unbrokenSince);
  const hasNightTurned = useNow(
    (now) => listing !== undefined && now >= Date.parse(listing.window.tonightEndsAt),
  );
  const hasMissed = listing !== undefined && listing.lastEventId < unbrokenSince;

  const { mutate: catchUpUntil } = useMutation({
    mutationFn: (signal: AbortSignal) => catchUp(filters, signal),
  });
  const mend = useEffectEvent((signal: AbortSignal) => {
    if (hasMissed || hasNightTurned) catchUpUntil(signal);
    else if (error && !listing) void refetch();
  });
  // What could not be loaded is tried again whenever the connection changes, and each minute.
  const isOnline = useIsOnline();
  const isLive = useLiveStore((state) => state.status === 'live');
  const minute = useNow((now) => Math.floor(now / MINUTE_MS));
  useEffect(() => {
    const attempt = new AbortController();
    if (isOnline) mend(attempt.signal);
    return () => attempt.abort();
  }, [hasMissed, hasNightTurned, unbrokenSince, isOnline, isLive, minute]);

  return { listing, error, refetch, isFetched, isUpToDate: listing !== undefined && !hasMissed };
}
