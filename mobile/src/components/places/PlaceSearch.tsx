import type { Coordinates } from '@contract/geo';
import { MAX_ADDRESS_LENGTH, type Place } from '@contract/places';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSuggestions } from '@/api/placeQueries';
import { FailedState, SearchField, Skeleton, Text } from '@/design-system';
import { useDebounced } from '@/hooks/useDebounced';
import { useOriginStore } from '@/store/originStore';
import { SuggestionRow } from './SuggestionRow';

const WORDING = {
  towns: {
    label: 'Search for a city',
    nothing: 'No town of that name. Check the spelling, or try a larger one nearby.',
  },
  addresses: {
    label: 'Search for an address or venue',
    nothing: 'Nothing found. Add a comma and the town, and you can pin the address yourself.',
  },
};

interface Props {
  finds: keyof typeof WORDING;
  text: string;
  onChangeText: (text: string) => void;
  onPick: (place: Place) => void;
  /** Places near this come first. By default it is the origin. */
  near?: Coordinates | null;
  /** Shown until something is typed. */
  children?: ReactNode;
}

export function PlaceSearch({ finds, text, onChangeText, onPick, near, children }: Props) {
  const origin = useOriginStore((state) => state.origin);
  const { lat, lng } = near ?? origin ?? {};
  const q = useDebounced(text.trim());
  const { data: places, error, refetch } = useSuggestions({ q, lat, lng, townsOnly: finds === 'towns' });

  function results() {
    if (!text.trim()) return children;
    if (error) return <FailedState error={error} onRetry={refetch} />;
    if (!places || !q)
      return ['w-3/4', 'w-1/2', 'w-2/3'].map((width) => (
        <Skeleton key={width} className={`my-2 h-10 ${width}`} />
      ));
    if (places.length === 0) return <Text role="status">{WORDING[finds].nothing}</Text>;
    return places.map((place) => <SuggestionRow key={place.placeId} place={place} onPick={onPick} />);
  }

  return (
    <View className="gap-3">
      <SearchField
        label={WORDING[finds].label}
        value={text}
        onChangeText={onChangeText}
        maxLength={MAX_ADDRESS_LENGTH}
        autoCapitalize="words"
        autoFocus
      />
      <View>{results()}</View>
    </View>
  );
}
