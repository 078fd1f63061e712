import { View } from 'react-native';
import { FieldFrame, type FieldFrameProps } from './FieldFrame';
import type { IconName } from './Icon';
import { Pill } from './Pill';

interface Props<Value> extends FieldFrameProps {
  options: readonly { value: Value; label: string; icon?: IconName }[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

/** One choice among a few, as a labelled row of pills that wraps. */
export function ChoiceGroup<Value>({ options, value, onChange, ...frame }: Props<Value>) {
  return (
    <FieldFrame {...frame}>
      <View role="radiogroup" aria-label={frame.label} className="flex-row flex-wrap gap-2">
        {options.map((option) => (
          <Pill
            key={option.label}
            role="radio"
            label={option.label}
            icon={option.icon}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
    </FieldFrame>
  );
}
