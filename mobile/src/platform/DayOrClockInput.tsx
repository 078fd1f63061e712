import { clockOf, dayOf, msToWallTime, wallTimeOf, wallTimeToMs } from '@contract/time';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Keyboard, Platform, Pressable, View } from 'react-native';
import { Button, Icon, joinClasses, PRESSED, Sheet, Text, usePalette, useSchemeName } from '@/design-system';
import { sayClock, sayDay } from '@/utils/readerWords';

export interface DayOrClockInputProps {
  mode: 'date' | 'time';
  label: string;
  value: string | null;
  /** Where the picker opens while there is no value. */
  suggested: string;
  onChange: (value: string) => void;
  onClear?: () => void;
}

// The pickers are held to UTC, so no zone or clock change can move what was chosen.
const MODES = {
  date: { icon: 'calendar', wallTime: (day: string) => wallTimeOf(day, '12:00'), read: dayOf, show: sayDay },
  time: {
    icon: 'clock',
    wallTime: (clock: string) => wallTimeOf('2000-01-01', clock),
    read: clockOf,
    show: sayClock,
  },
} as const;

export function DayOrClockInput({ mode, label, value, suggested, onChange }: DayOrClockInputProps) {
  const { icon, wallTime, read, show } = MODES[mode];
  const [turnedTo, setTurnedTo] = useState<string>();
  const scheme = useSchemeName();
  const palette = usePalette();

  const pickerAt = (start: string, onPick: (picked: string) => void) => ({
    mode,
    timeZoneName: 'UTC',
    value: new Date(wallTimeToMs(wallTime(start))),
    onValueChange: (_: unknown, date: Date) => onPick(read(msToWallTime(date.getTime()))),
  });

  function open() {
    Keyboard.dismiss();
    if (Platform.OS === 'android') DateTimePickerAndroid.open(pickerAt(value ?? suggested, onChange));
    else setTurnedTo(value ?? suggested);
  }

  function accept(picked: string) {
    setTurnedTo(undefined);
    onChange(picked);
  }

  return (
    <>
      <Pressable
        role="button"
        aria-label={label}
        aria-valuetext={value ? show(value) : 'Not set'}
        onPress={open}
        className={joinClasses('min-h-[52px] flex-1 flex-row items-center gap-2', PRESSED)}
      >
        {!value && <Icon name={icon} size={18} tone="muted" />}
        <Text variant="row" weight="regular" tone={value ? 'ink' : 'muted'} className="shrink">
          {value ? show(value) : 'Choose'}
        </Text>
      </Pressable>
      {turnedTo !== undefined && (
        <Sheet
          isOpen
          title={label}
          onClose={() => setTurnedTo(undefined)}
          footer={<Button label="Done" onPress={() => accept(turnedTo)} />}
        >
          <View className="items-center">
            <DateTimePicker
              {...pickerAt(turnedTo, setTurnedTo)}
              display={mode === 'date' ? 'inline' : 'spinner'}
              themeVariant={scheme}
              accentColor={palette.accentInk}
            />
          </View>
        </Sheet>
      )}
    </>
  );
}
