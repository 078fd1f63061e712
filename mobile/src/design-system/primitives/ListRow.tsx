import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { joinClasses, PRESSED } from '../recipes';
import type { Tone } from '../tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  title: string;
  detail?: string;
  icon?: IconName;
  tone?: Tone;
  leading?: ReactNode;
  /** Replaces the chevron of a row that can be pressed; `null` leaves it out. */
  trailing?: ReactNode;
  onPress?: () => unknown;
  disabled?: boolean;
  'aria-label'?: string;
}

const ROW = 'min-h-[52px] flex-row items-center gap-3.5 py-2';

export function ListRow({ title, detail, icon, tone, leading, trailing, onPress, ...rest }: Props) {
  const content = (
    <>
      {leading}
      {icon && <Icon name={icon} tone={tone ?? 'secondary'} />}
      <View className="flex-1 gap-0.5">
        <Text variant="row" tone={tone} numberOfLines={2}>
          {title}
        </Text>
        {Boolean(detail) && (
          <Text variant="label" weight="regular" tone="muted">
            {detail}
          </Text>
        )}
      </View>
      {trailing === undefined && onPress ? <Icon name="chevron-right" size={18} tone="muted" /> : trailing}
    </>
  );
  if (!onPress) return <View className={ROW}>{content}</View>;
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className={joinClasses(ROW, PRESSED, rest.disabled && 'opacity-40')}
      {...rest}
    >
      {content}
    </Pressable>
  );
}
