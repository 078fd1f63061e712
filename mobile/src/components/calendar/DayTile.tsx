import type { Show } from '@contract/shows';
import { marksOf, type ShowMark } from '@contract/showWords';
import type { Day } from '@contract/time';
import { Pressable, View } from 'react-native';
import { MARK_TONES } from '@/components/feed/ShowBadges';
import { SmallFlyer } from '@/components/feed/SmallFlyer';
import { Icon, type IconName, joinClasses, PRESSED, Text } from '@/design-system';
import { sayDay, sayTime } from '@/utils/readerWords';

const MARK_ICONS: Record<ShowMark, IconName> = {
  Hidden: 'eye-off',
  Cancelled: 'x-circle',
  'Sold out': 'minus-circle',
  'On now': 'radio',
};
const SHOWS_SPOKEN = 3;

export const MarkIcon = ({ mark }: { mark: ShowMark }) => (
  <Icon name={MARK_ICONS[mark]} size={14} tone={MARK_TONES[mark]} />
);

export const marksAmong = (shows: Show[], now: number): ShowMark[] => [
  ...new Set(shows.flatMap((show) => marksOf(show, now))),
];

interface Props {
  night: Day;
  shows: Show[];
  now: number;
  tonight: Day;
  /** What a press on an empty day does, for a screen reader. Without it the day has no plus sign. */
  invitation?: string;
  isChosen?: boolean;
  onPress?: () => void;
}

function labelOf({ night, shows, now, tonight, invitation }: Props): string {
  const listed = shows
    .slice(0, SHOWS_SPOKEN)
    .map((show) => [show.title, sayTime(show), ...marksOf(show, now)].join(', '));
  if (shows.length > SHOWS_SPOKEN) listed.push(`${shows.length - SHOWS_SPOKEN} more`);
  const date = `${sayDay(night, { isLong: true })}${night === tonight ? ', tonight' : ''}`;
  return `${date}: ${listed.join('; ') || (invitation ?? 'no shows')}`;
}

export function DayTile(props: Props) {
  const { night, shows, now, tonight, invitation, isChosen, onPress } = props;
  const cover = shows.find(({ status }) => status === 'active') ?? shows[0];
  const marks = marksAmong(shows, now).slice(0, 2);
  const isLit = isChosen ?? night === tonight;
  return (
    <Pressable
      role="button"
      aria-label={labelOf(props)}
      accessibilityState={{ selected: isChosen }}
      disabled={!onPress}
      onPress={onPress}
      className={joinClasses('flex-1 p-0.5', onPress && PRESSED)}
    >
      <View
        className={joinClasses('aspect-[3/4] max-h-28 w-full rounded-media', night >= tonight && 'bg-chip')}
      >
        {cover && <SmallFlyer show={cover} className="absolute inset-0" />}
        {isLit && <View className="absolute inset-0 rounded-media border-2 border-accent-ink" />}
        <View
          className={joinClasses(
            'min-w-[22px] items-center self-start rounded-br-media rounded-tl-[7px] px-1 py-0.5',
            isLit ? 'bg-accent' : cover && 'bg-chip',
          )}
        >
          <Text
            variant="caption"
            weight="semibold"
            tone={isLit ? 'onAccent' : cover ? 'ink' : 'muted'}
            maxFontSizeMultiplier={1.3}
          >
            {Number(night.slice(-2))}
          </Text>
        </View>
        {!cover && invitation && (
          <View className="flex-1 items-center justify-center pb-1.5 opacity-60">
            <Icon name="plus" size={15} tone="muted" />
          </View>
        )}
        {(marks.length > 0 || shows.length > 1) && (
          <View className="absolute bottom-0 right-0 min-h-5 flex-row items-center gap-0.5 rounded-br-[7px] rounded-tl-media bg-chip px-1">
            {marks.map((mark) => (
              <MarkIcon key={mark} mark={mark} />
            ))}
            {shows.length > 1 && marks.length < 2 && (
              <Text variant="caption" weight="bold" tone="ink" maxFontSizeMultiplier={1}>
                +{shows.length - 1}
              </Text>
            )}
          </View>
        )}
      </View>
    </Pressable>
  );
}
