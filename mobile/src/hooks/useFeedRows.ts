import type { FeedFilters } from '@contract/feed';
import { phaseOf } from '@contract/nights';
import type { Show } from '@contract/shows';
import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo } from 'react';
import { Platform } from 'react-native';
import { covers, narrowedTo } from '@/feed/lastFeed';
import { reaches, tonightAt } from '@/feed/listing';
import { type FeedRow, rowsOf } from '@/feed/rows';
import { type RowInView, steadyRows } from '@/feed/steadyRows';
import { chooseFilters } from '@/store/filterStore';
import { useLastFeed } from './useLastFeed';
import { useLiveFeed } from './useLiveFeed';
import { useNow } from './useNow';

export type FeedListHandle = FlashListRef<FeedRow>;

/** A browser abandons an animated scroll as soon as the list corrects its own offset. */
export const CAN_GLIDE = Platform.OS !== 'web';

function rowsInView(list: FeedListHandle | null): RowInView[] {
  if (!list?.getLayout(0)) return [];
  const { startIndex, endIndex } = list.computeVisibleIndices();
  const rows = list.props.data?.slice(startIndex, endIndex + 1) ?? [];
  return rows.map((row, index) => ({ row, height: list.getLayout(startIndex + index)?.height ?? 0 }));
}

function showScrolledTo(list: FeedListHandle | null): Show | undefined {
  if (!list?.getAbsoluteLastScrollOffset()) return undefined;
  return rowsInView(list)
    .flatMap(({ row }) => (row.kind === 'show' ? row.show : []))
    .at(-1);
}

/** The rows for a list at this moment: the live feed, or what the phone has kept until that has loaded. */
export function useFeedRows(
  filters: FeedFilters,
  list: FeedListHandle | null,
  { isUnfolded, isWatched }: { isUnfolded: boolean; isWatched: boolean },
) {
  const feed = useLiveFeed(filters, () => showScrolledTo(list));
  const { listing, isFetched } = feed;
  const lastFeed = useLastFeed(listing);
  const now = useNow();
  // A list with shows missing would pass for the answer, so it stands in only once the server has given none.
  const kept = lastFeed && (isFetched || covers(lastFeed, filters)) ? lastFeed : undefined;
  const source = useMemo(
    () => listing ?? (kept && narrowedTo(filters, kept, now)),
    [listing, kept, filters, now],
  );

  const rows = useMemo(() => {
    if (!source) return [];
    const { shows, window } = source;
    const markedIds = listing?.markedIds ?? [];
    const plain = rowsOf({
      shows,
      markedIds,
      hasMore: listing?.next !== null,
      tonight: tonightAt(window, now),
      now,
      isUnfolded,
    });
    if (!isWatched) return plain;
    // A kept show that lies past the loaded pages has not left the feed.
    const inView = rowsInView(list).filter(
      ({ row }) => row.kind !== 'show' || !listing || reaches(listing, row.show),
    );
    return steadyRows(inView, plain, shows, now);
  }, [source, listing, now, isUnfolded, isWatched, list]);

  const hasRangePassed =
    source !== undefined && filters.to !== undefined && filters.to < tonightAt(source.window, now);
  useEffect(() => {
    if (hasRangePassed) chooseFilters({ dates: 'any' });
  }, [hasRangePassed]);

  const waiting = listing?.waiting.filter((show) => phaseOf(show, now) !== 'past') ?? [];
  return { ...feed, rows, waiting };
}
