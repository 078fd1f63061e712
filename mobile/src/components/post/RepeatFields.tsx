import { patternsFrom, type RepeatChoices } from '@contract/repeatChoices';
import { type Day, shiftDay, weekdayOf } from '@contract/time';
import { View } from 'react-native';
import { sayWeekday } from '@/components/calendar/monthLayout';
import { DateField } from '@/components/fields/dateFields';
import { ChoiceGroup, FieldFrame, Pill, SwitchRow, TextField } from '@/design-system';
import { toggled } from '@/posting/entries';
import { firstNightOf } from '@/posting/times';
import { ComingDates } from './ComingDates';
import { Entry, useChangeEntries, useEntries } from './Entry';

const EVERY_WEEK: RepeatChoices = { pattern: 'weekly', weekdays: [], ending: { kind: 'never' } };
const SHORTEST_MONTH = 28;
const ENDINGS = [
  { value: 'never', label: 'Never' },
  { value: 'onDate', label: 'On a date' },
  { value: 'afterCount', label: 'After a count' },
] as const;

interface Props {
  night: Day;
  choices: RepeatChoices;
  onChange: (changes: Partial<RepeatChoices>) => void;
}

function FurtherNights({ night, choices: { weekdays }, onChange }: Props) {
  return (
    <FieldFrame label={`On ${sayWeekday(night)}, and also on`}>
      <View className="flex-row flex-wrap gap-2">
        {[1, 2, 3, 4, 5, 6]
          .map((ahead) => shiftDay(night, ahead))
          .map((day) => (
            <Pill
              key={day}
              label={sayWeekday(day)}
              className="grow basis-[30%]"
              isSelected={weekdays.includes(weekdayOf(day))}
              onPress={() => onChange({ weekdays: toggled(weekdays, weekdayOf(day)) })}
            />
          ))}
      </View>
    </FieldFrame>
  );
}

function Ending({ night, choices: { ending }, onChange }: Props) {
  const suggested = {
    never: { kind: 'never' },
    onDate: { kind: 'onDate', lastNight: shiftDay(night, 12 * 7) },
    afterCount: { kind: 'afterCount', count: 6 },
  } as const;
  return (
    <>
      <ChoiceGroup
        label="Stops"
        options={ENDINGS}
        value={ending.kind}
        onChange={(kind) => kind !== ending.kind && onChange({ ending: suggested[kind] })}
      />
      {ending.kind === 'onDate' && (
        <DateField
          label="Last night"
          value={ending.lastNight}
          onChange={(lastNight) => onChange({ ending: { ...ending, lastNight } })}
        />
      )}
      {ending.kind === 'afterCount' && (
        <TextField
          label="Number of shows"
          inputMode="numeric"
          maxLength={3}
          value={ending.count ? String(ending.count) : ''}
          onChangeText={(text) => onChange({ ending: { ...ending, count: Number(text.replace(/\D/g, '')) } })}
        />
      )}
    </>
  );
}

function Pattern(props: Props) {
  const { night, choices, onChange } = props;
  const skipsMonths = choices.pattern === 'monthlyDate' && Number(night.slice(-2)) > SHORTEST_MONTH;
  return (
    <>
      <ChoiceGroup
        label="How often"
        options={patternsFrom(night)}
        value={choices.pattern}
        hint={skipsMonths ? 'A month without that date is skipped.' : undefined}
        onChange={(pattern) => onChange({ pattern })}
      />
      {['weekly', 'fortnightly'].includes(choices.pattern) && <FurtherNights {...props} />}
      <Ending {...props} />
      <Entry name="repeat">{(error) => <ComingDates error={error} />}</Entry>
    </>
  );
}

export function RepeatFields() {
  const choices = useEntries(({ repeat }) => repeat);
  const night = useEntries(firstNightOf);
  const change = useChangeEntries();
  return (
    <View className="gap-4">
      <SwitchRow
        title="Repeats"
        detail={night || !choices ? 'A weekly or monthly night' : 'Choose the first date above'}
        icon="repeat"
        value={choices !== null}
        onChange={(repeats) => change({ repeat: repeats ? EVERY_WEEK : null })}
      />
      {choices && night && (
        <Pattern
          night={night}
          choices={choices}
          onChange={(changes) => change({ repeat: { ...choices, ...changes } })}
        />
      )}
    </View>
  );
}
