import { View } from 'react-native';
import { joinClasses, TONE_BORDERS } from '../recipes';
import type { Tone } from '../tokens';
import { Button, type NextStep } from './Button';
import { Icon, type IconName } from './Icon';
import { RoundButton } from './RoundButton';
import { Text } from './Text';

export interface CalloutProps {
  message: string;
  title?: string;
  tone?: Exclude<Tone, 'onAccent'>;
  icon?: IconName;
  action?: NextStep;
  /** Adds a cross, which takes the icon's room. */
  onPutAway?: () => void;
  className?: string;
}

const ICONS: Partial<Record<Tone, IconName>> = {
  accent: 'check-circle',
  warning: 'alert-triangle',
  danger: 'alert-circle',
};

export function Callout({ message, title, tone = 'info', icon, action, onPutAway, className }: CalloutProps) {
  return (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      aria-live="polite"
      className={joinClasses(
        'min-h-[52px] flex-row items-center gap-3 rounded-control border bg-raised px-4',
        TONE_BORDERS[tone],
        className,
      )}
    >
      {!onPutAway && <Icon name={icon ?? ICONS[tone] ?? 'info'} size={18} tone={tone} />}
      <View className="flex-1 gap-0.5 py-3">
        {Boolean(title) && <Text variant="row">{title}</Text>}
        <Text variant="label" tone={title ? 'secondary' : 'ink'}>
          {message}
        </Text>
      </View>
      {action && <Button {...action} variant="quiet" size="compact" className="-mr-3 max-w-[55%]" />}
      {onPutAway && (
        <RoundButton
          icon="x"
          label="Put away"
          variant="bare"
          tone="muted"
          className="-ml-1.5 -mr-3"
          onPress={onPutAway}
        />
      )}
    </View>
  );
}
