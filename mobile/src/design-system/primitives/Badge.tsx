import { View } from 'react-native';
import { joinClasses, TONE_BORDERS } from '../recipes';
import type { Tone } from '../tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  label: string;
  /** `onAccent` gives the solid lime badge. */
  tone?: Tone;
  icon?: IconName;
  className?: string;
}

/** Opaque, so that it reads on a flyer as well as on the page. */
export function Badge({ label, tone = 'secondary', icon, className }: Props) {
  return (
    <View
      className={joinClasses(
        'max-w-full flex-row items-center gap-1 self-start rounded-full border px-2 py-0.5',
        tone === 'onAccent' ? 'bg-accent' : 'bg-raised',
        TONE_BORDERS[tone],
        className,
      )}
    >
      {icon && <Icon name={icon} size={12} tone={tone} />}
      <Text variant="caption" weight="semibold" tone={tone} numberOfLines={1} className="shrink">
        {label}
      </Text>
    </View>
  );
}
