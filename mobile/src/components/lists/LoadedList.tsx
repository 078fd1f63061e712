import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { FailedState, GUTTER, showFailure, Skeleton, Spinner, useBottomClearance } from '@/design-system';
import { usePullControl } from './usePullControl';

/** As much of a query, paged or not, as a list needs. */
interface Source {
  data: unknown;
  error: unknown;
  isFetching: boolean;
  refetch: () => Promise<{ error: unknown }>;
  hasNextPage?: boolean;
  isFetchNextPageError?: boolean;
  fetchNextPage?: () => unknown;
}

interface Props<Item> extends Pick<
  FlashListProps<Item>,
  'data' | 'renderItem' | 'keyExtractor' | 'ListHeaderComponent'
> {
  source: Source;
  blank: ReactElement;
  skeleton?: ReactElement;
  onPull?: () => unknown;
}

const ROW_SKELETONS = (
  <View className="gap-4 pt-2">
    {[1, 2, 3, 4].map((row) => (
      <Skeleton key={row} className="h-12" />
    ))}
  </View>
);

function ListEnd({ source }: { source: Source }) {
  if (source.isFetchNextPageError && !source.isFetching)
    return <FailedState error={source.error} onRetry={() => source.fetchNextPage?.()} />;
  return source.hasNextPage ? (
    <View className="py-6">
      <Spinner />
    </View>
  ) : null;
}

/** A list from the server, with its waiting, empty and failed states, pull to refresh and further pages. */
export function LoadedList<Item>({ source, blank, skeleton = ROW_SKELETONS, onPull, ...list }: Props<Item>) {
  const clearance = useBottomClearance();
  const [isPulled, setPulled] = useState(false);
  const pull = async () => {
    setPulled(true);
    const [{ error }] = await Promise.all([source.refetch(), onPull?.()]);
    setPulled(false);
    if (error) showFailure(error);
  };
  const pullControl = usePullControl(isPulled, pull);
  // The list reports its end after every render. Asking again would cancel a refresh, or repeat a failure for ever.
  const wantsMore = source.hasNextPage && !source.isFetching && !source.isFetchNextPageError;
  const waiting = source.error ? <FailedState error={source.error} onRetry={source.refetch} /> : skeleton;
  return (
    <FlashList
      {...list}
      ListEmptyComponent={source.data ? blank : waiting}
      ListFooterComponent={<ListEnd source={source} />}
      onEndReached={() => wantsMore && source.fetchNextPage?.()}
      onEndReachedThreshold={1}
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={pullControl}
      contentContainerStyle={{ paddingHorizontal: GUTTER, paddingBottom: clearance }}
    />
  );
}
