import { describeFailure } from '@/api/failures';
import { Callout, Text } from '@/design-system';
import type { Listing } from '@/feed/listing';
import { sayDistance } from '@/utils/readerWords';
import { CardSkeletons } from './CardSkeletons';

interface Props {
  /** Undefined while the list shows only what the phone has kept. */
  listing: Listing | undefined;
  isLoading: boolean;
  error: unknown;
  onRetry: () => unknown;
}

export function FeedEnd({ listing, isLoading, error, onRetry }: Props) {
  if (listing?.next === null) {
    return (
      <Text variant="caption" className="px-5 pt-5 text-center">
        {`That is every match within ${sayDistance(listing.filters.km)}`}
      </Text>
    );
  }
  if (isLoading) return <CardSkeletons count={1} />;
  if (!error) return null;
  return (
    <Callout
      tone="muted"
      title="There may be more shows"
      message={describeFailure(error)}
      action={{ label: 'Retry', onPress: onRetry }}
      className="mx-5 mt-3"
    />
  );
}
