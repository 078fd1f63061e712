import { Pressable, View } from 'react-native';
import { ACCENT_FILL, CHIP_FILL, joinClasses, PRESSED } from '../recipes';
import type { Tone } from '../tokens';
import type { NextStep } from './Button';
import { Icon, type IconName } from './Icon';

const FILLS = {
  chip: CHIP_FILL,
  bare: 'border border-transparent',
  floating: 'border border-line bg-raised',
  accent: ACCENT_FILL,
};

interface Props extends NextStep {
  icon: IconName;
  variant?: keyof typeof FILLS;
  tone?: Tone;
  /** Marks that something waits behind the button. Say what in the label too. */
  hasDot?: boolean;
  disabled?: boolean;
  className?: string;
}

export function RoundButton({
  icon,
  label,
  onPress,
  variant = 'chip',
  tone,
  hasDot,
  disabled,
  className,
}: Props) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      className={joinClasses(
        'h-11 w-11 items-center justify-center rounded-full',
        FILLS[variant],
        PRESSED,
        disabled && 'opacity-40',
        className,
      )}
    >
      <Icon name={icon} tone={tone ?? (variant === 'accent' ? 'onAccent' : 'ink')} />
      {hasDot && <View className={joinClasses('absolute right-0 top-0 h-3 w-3 rounded-full', ACCENT_FILL)} />}
    </Pressable>
  );
}
