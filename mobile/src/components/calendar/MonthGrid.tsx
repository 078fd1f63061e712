import { monthOf } from '@contract/calendars';
import type { Show } from '@contract/shows';
import type { Day } from '@contract/time';
import type { ComponentProps } from 'react';
import { View } from 'react-native';
import { GUTTER, Skeleton, Text, usePageWidth } from '@/design-system';
import { useNow } from '@/hooks/useNow';
import { firstWeekday } from '@/platform/firstWeekday';
import { DayTile, MarkIcon, marksOnTile, THUMBNAIL } from './DayTile';
import { sayWeekday, showsByNight, weeksOf } from './monthLayout';
import type { MonthPages } from './useMonthPages';

const NARROWEST_WEEK = 7 * 44;
const TILE_PADDING = 2;

interface Props extends Pick<MonthPages, 'month' | 'tonight' | 'shows'> {
  tileFor: (
    night: Day,
    shows: Show[],
  ) => Pick<ComponentProps<typeof DayTile>, 'onPress' | 'invitation' | 'isChosen'>;
}

export function MonthGrid({ month, tonight, shows, tileFor }: Props) {
  const now = useNow();
  const weeks = weeksOf(month, firstWeekday());
  const nights = showsByNight(shows ?? []);
  const marks = [...new Set([...nights.values()].flatMap((own) => marksOnTile(own, now)))];
  // On a small phone the grid spreads into the gutters, so that each day stays wide enough for a thumb.
  const overhang = Math.max(TILE_PADDING, GUTTER - (usePageWidth() - NARROWEST_WEEK) / 2);

  const tileOf = (night: Day) => {
    if (monthOf(night) !== month || !shows) {
      return (
        <View key={night} className="flex-1 p-0.5">
          {monthOf(night) === month && <Skeleton className={`mt-[21px] ${THUMBNAIL}`} />}
        </View>
      );
    }
    const own = nights.get(night) ?? [];
    return <DayTile key={night} {...{ night, now, tonight }} shows={own} {...tileFor(night, own)} />;
  };

  return (
    <View className="gap-2">
      <View className="gap-1" style={{ marginHorizontal: -Math.min(overhang, GUTTER) }}>
        <View aria-hidden className="flex-row">
          {weeks[0]?.map((day) => (
            <Text
              key={day}
              variant="caption"
              weight="medium"
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}
              className="flex-1 px-1"
            >
              {sayWeekday(day)}
            </Text>
          ))}
        </View>
        {weeks.map((week) => (
          <View key={week[0]} className="flex-row">
            {week.map(tileOf)}
          </View>
        ))}
      </View>
      {marks.length > 0 && (
        <View aria-hidden className="flex-row flex-wrap gap-x-4 gap-y-1">
          {marks.map((mark) => (
            <View key={mark} className="flex-row items-center gap-1.5">
              <MarkIcon mark={mark} />
              <Text variant="caption">{mark}</Text>
            </View>
          ))}
        </View>
      )}
    </View>
  );
}
