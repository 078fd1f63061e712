import { nightOf } from '@contract/nights';
import type { WallTime } from '@contract/time';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { ACCENT_FILL, Icon, type IconName, joinClasses, PRESSED, Text } from '@/design-system';
import { READER_LOCALE } from '@/utils/readerWords';

const weekdays = new Intl.DateTimeFormat(READER_LOCALE, { weekday: 'short', timeZone: 'UTC' });

interface Tick {
  label: string;
  state: boolean | 'mixed';
  onChange: (isTicked: boolean) => void;
}

function TickBox({ label, state, onChange }: Tick) {
  return (
    <Pressable
      role="checkbox"
      aria-label={label}
      aria-checked={state}
      onPress={() => onChange(!state)}
      className={joinClasses('-mr-3 min-h-11 w-12 items-center justify-center', PRESSED)}
    >
      <View
        className={joinClasses(
          'h-6 w-6 items-center justify-center rounded-media',
          state ? ACCENT_FILL : 'border-2 border-outline',
        )}
      >
        {state && <Icon name={state === 'mixed' ? 'minus' : 'check'} size={16} tone="onAccent" />}
      </View>
    </Pressable>
  );
}

function NightTile({ start, icon }: { start: WallTime | null | undefined; icon: IconName }) {
  const night = start ? new Date(nightOf(start)) : undefined;
  return (
    <View className="min-h-12 min-w-11 items-center justify-center self-start rounded-media bg-chip px-1">
      {night ? (
        <>
          <Text variant="caption">{weekdays.format(night)}</Text>
          <Text variant="cardTitle">{night.getUTCDate()}</Text>
        </>
      ) : (
        <Icon name={icon} size={18} tone="secondary" />
      )}
    </View>
  );
}

interface Props {
  title: string;
  start?: WallTime | null;
  /** Stands in for the date. */
  icon?: IconName;
  isFaded?: boolean;
  isOpen?: boolean;
  tick: Tick | undefined;
  onPress?: () => void;
  children: ReactNode;
}

const BODY = 'flex-1 flex-row items-center gap-3 py-2.5';

export function PreviewLineFrame({
  title,
  start,
  icon = 'help-circle',
  isFaded,
  isOpen,
  tick,
  onPress,
  children,
}: Props) {
  const body = (
    <>
      <NightTile start={start} icon={icon} />
      <View className="flex-1 gap-0.5">
        <Text variant="row" tone={isFaded ? 'muted' : 'ink'} numberOfLines={2}>
          {title}
        </Text>
        {children}
      </View>
      {isOpen !== undefined && <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={18} tone="muted" />}
    </>
  );
  return (
    <View className="flex-row">
      {onPress ? (
        <Pressable
          role="button"
          aria-expanded={isOpen}
          onPress={onPress}
          className={joinClasses(BODY, PRESSED)}
        >
          {body}
        </Pressable>
      ) : (
        <View className={BODY}>{body}</View>
      )}
      {tick && <TickBox {...tick} />}
    </View>
  );
}
