import { isGoingAhead, type Show } from '@contract/shows';
import { marksOf, type ShowMark } from '@contract/showWords';
import type { Day } from '@contract/time';
import { Pressable, View } from 'react-native';
import { MARK_TONES } from '@/components/feed/ShowBadges';
import { SmallFlyer } from '@/components/feed/SmallFlyer';
import { ACCENT_FILL, Icon, type IconName, joinClasses, PRESSED, Text } from '@/design-system';
import { sayDay, sayTime } from '@/utils/readerWords';

const MARK_ICONS: Record<ShowMark, IconName> = {
  Hidden: 'eye-off',
  Cancelled: 'x',
  'Sold out': 'minus-circle',
  'On now': 'radio',
};
const SHOWS_SPOKEN = 3;
export const THUMBNAIL = 'aspect-[4/5] w-full';

export const MarkIcon = ({ mark }: { mark: ShowMark }) => (
  <Icon name={MARK_ICONS[mark]} size={14} tone={MARK_TONES[mark]} />
);

/** The show that stands for its night. Only its own marks go on its flyer, so a stand-in never looks cancelled. */
const coverOf = (shows: Show[], now: number) =>
  shows.find((show) => isGoingAhead(show, now)) ??
  shows.find(({ status }) => status === 'active') ??
  shows[0];

export function marksOnTile(shows: Show[], now: number): ShowMark[] {
  const cover = coverOf(shows, now);
  return cover ? marksOf(cover, now) : [];
}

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
  const cover = coverOf(shows, now);
  const marks = marksOnTile(shows, now);
  const isPast = night < tonight;
  const isLit = isChosen ?? night === tonight;
  return (
    <Pressable
      role="button"
      aria-label={labelOf(props)}
      accessibilityState={{ selected: isChosen }}
      disabled={!onPress}
      onPress={onPress}
      className={joinClasses('flex-1 gap-px p-0.5', onPress && PRESSED)}
    >
      <View className="h-5 flex-row items-center">
        <View
          className={joinClasses(
            'items-center rounded-full',
            isLit ? `min-w-6 px-1 ${ACCENT_FILL}` : 'px-0.5',
          )}
        >
          <Text
            variant="caption"
            weight="semibold"
            tone={isLit ? 'onAccent' : isPast ? 'muted' : 'ink'}
            maxFontSizeMultiplier={1.2}
          >
            {Number(night.slice(-2))}
          </Text>
        </View>
      </View>
      <View className={THUMBNAIL}>
        <View
          className={joinClasses(
            'absolute inset-0 items-center justify-center rounded-media bg-chip',
            isPast && 'opacity-60',
          )}
        >
          {cover ? (
            <SmallFlyer show={cover} className="absolute inset-0" />
          ) : (
            invitation && <Icon name="plus" size={15} tone="muted" />
          )}
        </View>
        {marks.length > 0 && (
          <View className="absolute inset-x-0 bottom-0 h-5 flex-row items-center justify-evenly rounded-b-[7px] bg-chip">
            {marks.map((mark) => (
              <MarkIcon key={mark} mark={mark} />
            ))}
          </View>
        )}
        {shows.length > 1 && (
          <View className="absolute right-0 top-0 rounded-bl-media rounded-tr-[7px] bg-chip px-1 py-0.5">
            <Text variant="caption" weight="bold" tone="ink" maxFontSizeMultiplier={1}>
              +{shows.length - 1}
            </Text>
          </View>
        )}
        {isLit && <View className="absolute inset-0 rounded-media border-2 border-accent-ink" />}
      </View>
    </Pressable>
  );
}
