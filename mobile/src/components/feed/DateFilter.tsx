import { nightOf } from '@contract/nights';
import { shiftDay } from '@contract/time';
import { View } from 'react-native';
import { DateField } from '@/components/fields/dateFields';
import { ChoiceGroup } from '@/design-system';
import type { FilterChoices, NightRange } from '@/store/filterStore';
import { readerWallTime } from '@/utils/readerWords';
import { DATE_CHOICES } from './filterWords';

type Dates = FilterChoices['dates'];

const OPTIONS = [...DATE_CHOICES, { value: 'custom', label: 'Custom range', icon: 'calendar' }] as const;

export function comingFortnight(): NightRange {
  const from = nightOf(readerWallTime(Date.now()));
  return { from, to: shiftDay(from, 13) };
}

export const rangeProblem = (dates: Dates): string | undefined =>
  typeof dates === 'object' && dates.to < dates.from ? 'The range must not end before it starts' : undefined;

export function DateFilter({ dates, onChange }: { dates: Dates; onChange: (dates: Dates) => void }) {
  const range = typeof dates === 'object' ? dates : undefined;
  return (
    <>
      <ChoiceGroup<(typeof OPTIONS)[number]['value']>
        label="Date"
        options={OPTIONS}
        value={typeof dates === 'object' ? 'custom' : dates}
        onChange={(choice) => onChange(choice === 'custom' ? (range ?? comingFortnight()) : choice)}
      />
      {range && (
        <View className="flex-row flex-wrap gap-3">
          <DateField
            label="From"
            value={range.from}
            onChange={(from) => onChange({ from, to: from > range.to ? from : range.to })}
            className="min-w-40 flex-1"
          />
          <DateField
            label="To"
            value={range.to}
            onChange={(to) => onChange({ ...range, to })}
            error={rangeProblem(range)}
            className="min-w-40 flex-1"
          />
        </View>
      )}
    </>
  );
}
