import { clockField, dayField } from '@contract/fields';
import { useState } from 'react';
import { usePalette, useSchemeName } from '@/design-system';
import type { DayOrClockInputProps } from './DayOrClockInput';

// The fonts that react-native-web gives to text.
const SYSTEM_FONT = '-apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Helvetica, Arial, sans-serif';

export function DayOrClockInput({ mode, label, value, onChange, onClear }: DayOrClockInputProps) {
  // While it is being typed, a date is empty or in the year 2.
  const [typed, setTyped] = useState<string>();
  return (
    <input
      type={mode}
      aria-label={label}
      value={typed ?? value ?? ''}
      max={mode === 'date' ? '2199-12-31' : undefined}
      onChange={({ target }) => {
        const isWhole = (mode === 'date' ? dayField : clockField).safeParse(target.value).success;
        setTyped(isWhole ? undefined : target.value);
        if (isWhole) onChange(target.value);
        else if (target.value === '') onClear?.();
      }}
      onBlur={() => setTyped(undefined)}
      className="min-h-[52px] w-0 flex-1 border-0 bg-transparent p-0 text-[16px] outline-none"
      style={{
        fontFamily: SYSTEM_FONT,
        color: usePalette()[value ? 'ink' : 'muted'],
        colorScheme: useSchemeName(),
      }}
    />
  );
}
