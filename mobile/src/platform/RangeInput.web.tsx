import { usePalette, useSchemeName } from '@/design-system';
import type { RangeInputProps } from './RangeInput';

/** The browser's own slider, since the library's cannot be moved from a keyboard. */
export function RangeInput({ label, valueText, onChange, ...range }: RangeInputProps) {
  return (
    <input
      type="range"
      aria-label={label}
      aria-valuetext={valueText}
      onChange={({ target }) => onChange(target.valueAsNumber)}
      style={{ height: 44, margin: 0, accentColor: usePalette().accentInk, colorScheme: useSchemeName() }}
      {...range}
    />
  );
}
