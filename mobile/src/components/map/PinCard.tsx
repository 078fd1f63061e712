import type { FeedFilters } from '@contract/feed';
import { feedOrderFrom } from '@contract/feedRules';
import type { Coordinates } from '@contract/geo';
import { countWords } from '@contract/showWords';
import { FlatList, View } from 'react-native';
import { describeFailure } from '@/api/failures';
import { useShowsAt } from '@/api/mapQueries';
import { ShowRow } from '@/components/feed/ShowRow';
import { Button, Callout, FLOATING_PANEL, joinClasses, RoundButton, Skeleton, Text } from '@/design-system';
import { sayDistance } from '@/utils/readerWords';

interface Props {
  places: Coordinates[];
  count: number;
  listHeight: number;
  filters: FeedFilters;
  onClose: () => void;
}

export function PinCard({ places, count, listHeight, filters, onClose }: Props) {
  const { data, error, refetch, fetchNextPage, hasNextPage, isFetching } = useShowsAt(places, filters);
  const shows = data?.pages.flatMap((page) => page.shows).sort(feedOrderFrom(filters));
  const [first] = shows ?? [];
  const heading = [
    countWords(count, 'show'),
    places.length > 1
      ? countWords(places.length, 'place')
      : first?.approximate
        ? 'approximate spot'
        : first && sayDistance(first.distanceKm),
  ];
  const waiting = error ? (
    <Callout
      tone="danger"
      message={describeFailure(error)}
      action={{ label: 'Retry', onPress: refetch }}
      className="mb-2"
    />
  ) : (
    <Skeleton className="my-2 h-[70px]" />
  );

  return (
    <View
      role="region"
      aria-label="Shows at this pin"
      className={joinClasses(FLOATING_PANEL, 'overflow-hidden px-4 pb-2')}
    >
      <View className="flex-row items-center">
        <Text variant="label" weight="semibold" tone="accent" aria-live="polite" className="flex-1">
          {heading.filter(Boolean).join(' · ')}
        </Text>
        <RoundButton
          icon="x"
          label="Close"
          variant="bare"
          tone="secondary"
          className="-mr-3"
          onPress={onClose}
        />
      </View>
      <FlatList
        data={shows}
        renderItem={({ item }) => <ShowRow show={item} />}
        ListEmptyComponent={waiting}
        ListFooterComponent={
          hasNextPage ? (
            <Button
              label="More shows"
              variant="quiet"
              size="compact"
              isBusy={isFetching}
              onPress={fetchNextPage}
            />
          ) : null
        }
        onEndReached={() => hasNextPage && !isFetching && void fetchNextPage()}
        style={{ maxHeight: listHeight }}
      />
    </View>
  );
}
