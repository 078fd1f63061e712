import type { FeedFilters } from '@contract/feed';
import { FlashList, type ListRenderItem } from '@shopify/flash-list';
import { useMutation } from '@tanstack/react-query';
import { useIsFocused, useScrollToTop } from 'expo-router';
import { type ReactElement, useCallback, useMemo, useState } from 'react';
import { Platform, View } from 'react-native';
import { refreshWidening } from '@/api/feedQueries';
import { usePullControl } from '@/components/lists/usePullControl';
import { FailedState, showFailure, useBottomClearance } from '@/design-system';
import type { FeedRow } from '@/feed/rows';
import { useFeedPaging } from '@/hooks/useFeedPaging';
import { CAN_GLIDE, type FeedListHandle, useFeedRows } from '@/hooks/useFeedRows';
import { useGoToNewShows } from '@/hooks/useGoToNewShows';
import { reconnectNow } from '@/live';
import { CardSkeletons } from './CardSkeletons';
import { FeedEnd } from './FeedEnd';
import { CardGap, ListedCard, NightHeading, OnNowFold } from './feedRowViews';
import { FeedSignals } from './FeedSignals';
import { JustPosted, NoShows } from './NoShows';

const keyOf = (row: FeedRow) => row.key;
const kindOf = (row: FeedRow) => row.kind;

export function FeedList({ filters, header }: { filters: FeedFilters; header?: ReactElement }) {
  const [list, setList] = useState<FeedListHandle | null>(null);
  const [isUnfolded, setIsUnfolded] = useState(false);
  const scrollToTop = useCallback(() => list?.scrollToTop({ animated: CAN_GLIDE }), [list]);
  useScrollToTop(useMemo(() => ({ current: { scrollToTop } }), [scrollToTop]));

  const refreshing = useMutation({
    mutationFn: (reload: () => Promise<unknown>) => Promise.all([reload(), refreshWidening()]),
    onError: (failure) => showFailure(failure),
  });
  const isWatched = useIsFocused() && !refreshing.isPending;
  const { listing, rows, waiting, error, refetch, isUpToDate } = useFeedRows(filters, list, {
    isUnfolded,
    isWatched,
  });
  const paging = useFeedPaging(filters, listing, list);
  const merging = useGoToNewShows({ filters, listing, list, unfold: () => setIsUnfolded(true) });

  function refresh() {
    reconnectNow();
    if (Platform.OS === 'web') scrollToTop();
    refreshing.mutate(() => refetch({ throwOnError: true }));
  }

  const { lat, lng } = filters;
  const renderRow = useCallback<ListRenderItem<FeedRow>>(
    ({ item: row, target }) => {
      if (row.kind === 'show') return <ListedCard show={row.show} isNew={row.isNew} lat={lat} lng={lng} />;
      if (row.kind === 'heading') return <NightHeading row={row} isStuck={target === 'StickyHeader'} />;
      if (row.kind === 'fold') return <OnNowFold row={row} onPress={() => setIsUnfolded(!row.isOpen)} />;
      return row.kind === 'gap' ? <CardGap row={row} /> : <View className="h-0.5" />;
    },
    [lat, lng],
  );
  const headingIndices = useMemo(
    () => rows.flatMap((row, index) => (row.kind === 'heading' ? index : [])),
    [rows],
  );

  const pullControl = usePullControl(refreshing.isPending, refresh);
  const clearance = useBottomClearance();
  const ending = listing ? { error: paging.error, onRetry: paging.retry } : { error, onRetry: refetch };

  function withoutRows() {
    if (listing?.next === null) return waiting.length === 0 ? <NoShows filters={filters} /> : <JustPosted />;
    return ending.error ? <FailedState {...ending} /> : <CardSkeletons count={5} hasHeading />;
  }

  return (
    <View className="flex-1">
      <FlashList
        ref={setList}
        testID="feed"
        data={rows}
        renderItem={renderRow}
        keyExtractor={keyOf}
        getItemType={kindOf}
        stickyHeaderIndices={headingIndices}
        drawDistance={200}
        onScroll={paging.onScroll}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={{ paddingBottom: clearance }}
        ListHeaderComponent={header}
        ListFooterComponent={
          rows.length > 0 ? (
            <FeedEnd listing={listing} isLoading={listing ? paging.isPending : !error} {...ending} />
          ) : (
            withoutRows()
          )
        }
        refreshControl={pullControl}
      />
      <FeedSignals
        newCount={waiting.length}
        isMerging={merging.isPending}
        onMerge={() => waiting[0] && merging.mutate(waiting[0])}
        isUpToDate={isUpToDate || rows.length === 0}
        isRefreshing={refreshing.isPending}
        onRefresh={refresh}
      />
    </View>
  );
}
