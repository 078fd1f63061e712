import { Pressable } from 'react-native';
import { ACCENT_FILL, joinClasses, PRESSED } from '../recipes';
import type { Tone } from '../tokens';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';

const VARIANTS = {
  primary: { box: ACCENT_FILL, tone: 'onAccent' },
  secondary: { box: 'border border-line bg-chip', tone: 'ink' },
  quiet: { box: 'border border-transparent', tone: 'accent' },
  danger: { box: 'border border-danger', tone: 'danger' },
} satisfies Record<string, { box: string; tone: Tone }>;

/** The next step that a message or an empty state offers. */
export interface NextStep {
  label: string;
  onPress: () => unknown;
}

interface Props extends NextStep {
  variant?: keyof typeof VARIANTS;
  size?: 'main' | 'compact';
  icon?: IconName;
  isBusy?: boolean;
  disabled?: boolean;
  className?: string;
  'aria-label'?: string;
  testID?: string;
}

export function Button(props: Props) {
  const {
    label,
    onPress,
    variant = 'primary',
    size = 'main',
    icon,
    isBusy,
    disabled,
    className,
    ...rest
  } = props;
  const { box, tone } = VARIANTS[variant];
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isBusy}
      disabled={Boolean(disabled) || isBusy}
      onPress={() => onPress()}
      className={joinClasses(
        'flex-row items-center justify-center gap-2 rounded-control py-2',
        size === 'main' ? 'min-h-14 px-5' : 'min-h-11 px-3.5',
        box,
        PRESSED,
        disabled && 'opacity-40',
        className,
      )}
      {...rest}
    >
      {isBusy ? <Spinner tone={tone} /> : icon && <Icon name={icon} size={18} tone={tone} />}
      <Text variant="row" weight="semibold" tone={tone} className="shrink text-center">
        {label}
      </Text>
    </Pressable>
  );
}
