import Slider from '@react-native-community/slider';
import { useState } from 'react';
import { usePalette } from '@/design-system';

export interface RangeInputProps {
  label: string;
  min: number;
  max: number;
  value: number;
  valueText: string;
  onChange: (value: number) => void;
}

export function RangeInput({ label, min, max, value, valueText, onChange }: RangeInputProps) {
  const palette = usePalette();
  // Handing each step back to the slider during a drag makes its thumb stutter on Android.
  const [draggedFrom, setDraggedFrom] = useState<number>();
  return (
    <Slider
      accessibilityLabel={label}
      accessibilityValue={{ text: valueText }}
      minimumValue={min}
      maximumValue={max}
      step={1}
      tapToSeek
      value={draggedFrom ?? value}
      onSlidingStart={() => setDraggedFrom(value)}
      onValueChange={onChange}
      onSlidingComplete={() => setDraggedFrom(undefined)}
      minimumTrackTintColor={palette.accentInk}
      maximumTrackTintColor={palette.outline}
      thumbTintColor={palette.accentInk}
      style={{ height: 44 }}
    />
  );
}
