import { useEffect, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { Pill } from '@/design-system';
import { chooseFilters, type NightRange, useFilterStore } from '@/store/filterStore';
import { sayDay } from '@/utils/readerWords';
import { comingFortnight } from './DateFilter';
import { FiltersSheet } from './FiltersSheet';
import { DATE_CHOICES } from './filterWords';

const sayRange = ({ from, to }: NightRange) =>
  from === to ? sayDay(from) : `${sayDay(from)} – ${sayDay(to)}`;

/** Runs from edge to edge, and sets its own gutters. */
export function DateChips() {
  const dates = useFilterStore(({ choices }) => choices.dates);
  const range = typeof dates === 'object' ? dates : undefined;
  const [rangeToEdit, setRangeToEdit] = useState<NightRange>();

  const strip = useRef<ScrollView>(null);
  const isChoiceAtEnd = dates === 'week' || range !== undefined;
  const showChoice = (animated: boolean) =>
    isChoiceAtEnd ? strip.current?.scrollToEnd({ animated }) : strip.current?.scrollTo({ x: 0, animated });
  useEffect(() => showChoice(true));

  return (
    <View>
      <ScrollView
        ref={strip}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        onContentSizeChange={() => showChoice(false)}
      >
        <View role="radiogroup" aria-label="Dates" className="flex-row gap-2 px-5">
          {DATE_CHOICES.map(({ value, label }) => (
            <Pill
              key={value}
              role="radio"
              label={label}
              isSelected={dates === value}
              onPress={() => chooseFilters({ dates: value })}
            />
          ))}
          <Pill
            role="radio"
            icon="calendar"
            label={range ? sayRange(range) : 'Pick dates'}
            isSelected={range !== undefined}
            onPress={() => setRangeToEdit(range ?? comingFortnight())}
          />
        </View>
      </ScrollView>
      {rangeToEdit && (
        <FiltersSheet suggested={{ dates: rangeToEdit }} onClose={() => setRangeToEdit(undefined)} />
      )}
    </View>
  );
}
