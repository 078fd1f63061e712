import { Pressable } from 'react-native';
import { ACCENT_FILL, CHIP_FILL, joinClasses, PRESSED } from '../recipes';
import type { NextStep } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props extends NextStep {
  isSelected?: boolean;
  /** By default a pill that can be selected is a checkbox, and any other a button. */
  role?: 'button' | 'checkbox' | 'radio';
  icon?: IconName;
  trailingIcon?: IconName;
  disabled?: boolean;
  className?: string;
  'aria-label'?: string;
}

export function Pill({ label, onPress, isSelected, role, icon, trailingIcon, className, ...rest }: Props) {
  const spokenRole = role ?? (isSelected === undefined ? 'button' : 'checkbox');
  const tone = isSelected ? 'onAccent' : 'ink';
  return (
    <Pressable
      role={spokenRole}
      aria-label={label}
      aria-checked={spokenRole === 'button' ? undefined : Boolean(isSelected)}
      onPress={() => onPress()}
      className={joinClasses(
        'min-h-11 min-w-11 max-w-full flex-row items-center justify-center gap-1.5 rounded-full px-4',
        isSelected ? ACCENT_FILL : CHIP_FILL,
        PRESSED,
        rest.disabled && 'opacity-40',
        className,
      )}
      {...rest}
    >
      {icon && <Icon name={icon} size={15} tone={tone} />}
      <Text variant="label" weight="semibold" tone={tone} numberOfLines={1} className="shrink">
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={15} tone={tone} />}
    </Pressable>
  );
}
