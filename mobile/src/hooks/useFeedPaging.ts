import type { FeedFilters } from '@contract/feed';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useIsOnline } from '@/api/connection';
import { loadNextPage, LONG_PAGE } from '@/api/feedCache';
import type { Listing } from '@/feed/listing';
import { useLiveStore } from '@/live';
import type { FeedListHandle } from './useFeedRows';

const ROWS_IN_HAND = 10;

/** While all that has loaded is on now, each page doubles it, to reach what has yet to start sooner. */
function pageSizeFor(list: FeedListHandle | null): number | undefined {
  const last = list?.props.data?.at(-1);
  return last?.kind === 'fold' ? Math.min(last.shows.length, LONG_PAGE) : undefined;
}

/** Keeps some rows loaded below the screen. The list's own `onEndReached` misses a page that adds no row to a fold. */
export function useFeedPaging(
  filters: FeedFilters,
  listing: Listing | undefined,
  list: FeedListHandle | null,
) {
  const { mutate, isPending, error } = useMutation({
    mutationFn: () => loadNextPage(filters, pageSizeFor(list)),
  });

  function loadIfNearEnd() {
    if (!listing?.next || isPending) return;
    const lastInView = list?.getLayout(0) ? list.computeVisibleIndices().endIndex : 0;
    if ((list?.props.data?.length ?? 0) - lastInView <= ROWS_IN_HAND) mutate();
  }
  const onScroll = () => !error && loadIfNearEnd();

  const afterRender = useEffectEvent(onScroll);
  useEffect(() => void afterRender());

  const isOnline = useIsOnline();
  const isLive = useLiveStore((state) => state.status === 'live');
  const retry = useEffectEvent(() => error && loadIfNearEnd());
  useEffect(() => void retry(), [isOnline, isLive]);

  return { onScroll, isPending, error, retry: () => mutate() };
}
