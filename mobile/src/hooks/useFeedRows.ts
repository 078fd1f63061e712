import type { FeedFilters } from '@contract/feed';
import { phaseOf } from '@contract/nights';
import type { Show } from '@contract/shows';
import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo } from 'react';
import { Platform } from 'react-native';
import { narrowedTo } from '@/feed/lastFeed';
import { tonightAt } from '@/feed/listing';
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
  const { listing } = feed;
  const lastFeed = useLastFeed(listing);
  const now = useNow();
  const source = useMemo(
    () => listing ?? (lastFeed && narrowedTo(filters, lastFeed, now)),
    [listing, lastFeed, filters, now],
  );

  const rows = useMemo(() => {
    if (!source) return [];
    const { shows, window } = source;
    const markedIds = listing?.markedIds ?? [];
    const plain = rowsOf({
      shows,
      markedIds,
      hasMore: Boolean(listing?.next),
      tonight: tonightAt(window, now),
      now,
      isUnfolded,
    });
    return isWatched ? steadyRows(rowsInView(list), plain, shows, now) : plain;
  }, [source, listing, now, isUnfolded, isWatched, list]);

  const hasRangePassed =
    source !== undefined && filters.to !== undefined && filters.to < tonightAt(source.window, now);
  useEffect(() => {
    if (hasRangePassed) chooseFilters({ dates: 'any' });
  }, [hasRangePassed]);

  const waiting = listing?.waiting.filter((show) => phaseOf(show, now) !== 'past') ?? [];
  return { ...feed, rows, waiting };
}
