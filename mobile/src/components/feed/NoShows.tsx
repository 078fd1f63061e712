import { isPoster } from '@contract/accounts';
import { DISTANCE_KM, type FeedFilters, type Widening } from '@contract/feed';
import { router } from 'expo-router';
import { View } from 'react-native';
import { useWidening } from '@/api/feedQueries';
import { BlankState, type NextStep } from '@/design-system';
import { chooseFilters, hasTraits, NO_TRAITS, useFilterStore } from '@/store/filterStore';
import { useMe } from '@/store/sessionStore';
import { sayDistance } from '@/utils/readerWords';
import { NO_MATCHES, sayMatches } from './filterWords';

const WIDER_DATES = { same: '', week: 'in the next 7 days', any: 'on any date' };
const FARTHEST = sayDistance(DISTANCE_KM.max);

interface Help {
  message?: string;
  action?: NextStep;
}

function wideningStep({ count, km, dates }: Widening, filters: FeedFilters): NextStep {
  const words = [
    'See',
    sayMatches(count),
    km > filters.km && `within ${sayDistance(km)}`,
    WIDER_DATES[dates],
  ];
  return {
    label: words.filter(Boolean).join(' '),
    onPress: () => chooseFilters(dates === 'same' ? { km } : { km, dates }),
  };
}

const WITHOUT_TRAITS: Help = {
  message: `Nothing within ${FARTHEST} passes these filters.`,
  action: { label: 'Clear filters', onPress: () => chooseFilters(NO_TRAITS) },
};
const POSTER_INVITATION: Help = {
  message: `Nothing is listed within ${FARTHEST} yet. Put up the first flyer.`,
  action: { label: 'Post a show', onPress: () => router.navigate('/post') },
};
const FAN_INVITATION: Help = {
  message: `Nothing is listed within ${FARTHEST} yet. In a band, or running a venue? Put up the first flyer.`,
  action: { label: 'Become a band or venue', onPress: () => router.navigate('/settings') },
};

function useHelp(filters: FeedFilters): Help {
  const { data: widening } = useWidening(filters);
  const canPost = isPoster(useMe());
  const isNarrowed = useFilterStore(({ choices }) => hasTraits(choices));
  if (widening === undefined) return {};
  if (widening) return { action: wideningStep(widening, filters) };
  if (isNarrowed) return WITHOUT_TRAITS;
  if (filters.q)
    return { message: `Nothing within ${FARTHEST} has that name. Try fewer letters, or another city.` };
  return canPost ? POSTER_INVITATION : FAN_INVITATION;
}

export function NoShows({ filters }: { filters: FeedFilters }) {
  return <BlankState icon="music" title={NO_MATCHES} {...useHelp(filters)} />;
}

/** For an empty list whose first shows wait behind the banner. */
export function JustPosted() {
  return (
    <View className="pt-4">
      <BlankState icon="zap" title="Something has just come in" message="Tap the banner to see it." />
    </View>
  );
}
