import { DISTANCE_KM } from '@contract/feed';
import { GENRES } from '@contract/shows';
import { genreWords } from '@contract/showWords';
import { useState } from 'react';
import { View } from 'react-native';
import { useMatchCount } from '@/api/feedQueries';
import { Button, FieldFrame, Pill, Sheet, Text } from '@/design-system';
import { useDebounced } from '@/hooks/useDebounced';
import { useFeedFilters } from '@/hooks/useFeedFilters';
import { RangeInput } from '@/platform/RangeInput';
import {
  chooseFilters,
  type FilterChoices,
  filtersAround,
  useFilterStore,
  USUAL_CHOICES,
} from '@/store/filterStore';
import { READS_MILES, sayDistance } from '@/utils/readerWords';
import { DateFilter, rangeProblem } from './DateFilter';
import { sayMatches } from './filterWords';

const SLIDING_PAUSE_MS = 150;

const TRAITS = [
  { trait: 'free', label: 'Free' },
  { trait: 'allAges', label: 'All ages' },
  { trait: 'following', label: 'Accounts I follow' },
] as const;

interface FieldProps {
  draft: FilterChoices;
  onChange: (changes: Partial<FilterChoices>) => void;
}

function DistanceFilter({ draft: { km }, onChange }: FieldProps) {
  const distance = READS_MILES ? `${km} km (${sayDistance(km)})` : `${km} km`;
  return (
    <FieldFrame
      label="Distance"
      aside={
        <Text variant="row" weight="semibold">
          {distance}
        </Text>
      }
    >
      <RangeInput
        label="Distance"
        min={DISTANCE_KM.min}
        max={DISTANCE_KM.max}
        value={km}
        valueText={distance}
        onChange={(value) => onChange({ km: value })}
      />
    </FieldFrame>
  );
}

function TraitFilters({ draft, onChange }: FieldProps) {
  return (
    <>
      <FieldFrame label="Only">
        <View className="flex-row flex-wrap gap-2">
          {TRAITS.map(({ trait, label }) => (
            <Pill
              key={trait}
              label={label}
              isSelected={draft[trait]}
              onPress={() => onChange({ [trait]: !draft[trait] })}
            />
          ))}
        </View>
      </FieldFrame>
      <FieldFrame label="Genre">
        <View className="flex-row flex-wrap gap-2">
          {GENRES.map((genre) => (
            <Pill
              key={genre}
              label={genreWords(genre)}
              isSelected={draft.genres.includes(genre)}
              onPress={() =>
                onChange({
                  genres: GENRES.filter((each) => draft.genres.includes(each) !== (each === genre)),
                })
              }
            />
          ))}
        </View>
      </FieldFrame>
    </>
  );
}

function ApplyButton({ draft, onPress }: { draft: FilterChoices; onPress: () => void }) {
  const origin = useFeedFilters();
  const { data: count } = useMatchCount(filtersAround(origin, useDebounced(draft, SLIDING_PAUSE_MS)));
  return (
    <Button
      label={count === undefined ? 'Apply' : `Apply · ${sayMatches(count)}`}
      disabled={rangeProblem(draft.dates) !== undefined}
      onPress={onPress}
      className="flex-1"
    />
  );
}

/** Works on a draft, which only Apply keeps. */
export function FiltersSheet({
  suggested,
  onClose,
}: {
  suggested?: Partial<FilterChoices>;
  onClose: () => void;
}) {
  const [draft, setDraft] = useState(() => ({ ...useFilterStore.getState().choices, ...suggested }));
  const change = (changes: Partial<FilterChoices>) => setDraft((before) => ({ ...before, ...changes }));
  const apply = () => {
    chooseFilters(draft);
    onClose();
  };
  return (
    <Sheet
      isOpen
      title="Filters"
      onClose={onClose}
      footer={
        <View className="flex-row gap-2">
          <Button label="Reset" variant="secondary" onPress={() => setDraft(USUAL_CHOICES)} />
          <ApplyButton draft={draft} onPress={apply} />
        </View>
      }
    >
      <DateFilter dates={draft.dates} onChange={(dates) => change({ dates })} />
      <DistanceFilter draft={draft} onChange={change} />
      <TraitFilters draft={draft} onChange={change} />
    </Sheet>
  );
}
