import type { Pin } from '@contract/feed';
import { countWords } from '@contract/showWords';
import { useState } from 'react';
import { View } from 'react-native';
import { describeFailure } from '@/api/failures';
import { FiltersSheet } from '@/components/feed/FiltersSheet';
import { NO_MATCHES } from '@/components/feed/filterWords';
import { Callout, FLOATING_PANEL, joinClasses, Spinner, Text } from '@/design-system';
import { countShows } from './pinGroups';

function NoMatches() {
  const [isFiltering, setIsFiltering] = useState(false);
  return (
    <>
      <Callout
        icon="search"
        tone="secondary"
        message={NO_MATCHES}
        action={{ label: 'Widen', onPress: () => setIsFiltering(true) }}
      />
      {isFiltering && <FiltersSheet onClose={() => setIsFiltering(false)} />}
    </>
  );
}

interface Props {
  pins: Pin[] | undefined;
  error: Error | null;
  onRetry: () => unknown;
}

/** How many shows the map holds and what its orange means, or why it holds none. */
export function MapSummary({ pins, error, onRetry }: Props) {
  if (error && !pins)
    return (
      <Callout tone="danger" message={describeFailure(error)} action={{ label: 'Retry', onPress: onRetry }} />
    );
  if (pins?.length === 0) return <NoMatches />;
  return (
    <View
      className={joinClasses(
        FLOATING_PANEL,
        'min-h-11 max-w-full flex-row flex-wrap items-center gap-x-2 self-start px-4 py-3',
      )}
    >
      {!pins && <Spinner />}
      <Text role="status" variant="label" weight="semibold" tone="ink">
        {pins ? countWords(countShows(pins), 'show') : 'Finding shows'}
      </Text>
      {pins && (
        <>
          <View className="ml-2 h-2.5 w-2.5 rounded-full bg-warning" />
          <Text variant="label" weight="regular">
            Within 24 hours
          </Text>
        </>
      )}
    </View>
  );
}
