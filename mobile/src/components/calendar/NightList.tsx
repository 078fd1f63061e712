import type { Show } from '@contract/shows';
import type { Day } from '@contract/time';
import { useState } from 'react';
import { View } from 'react-native';
import { Button, Text } from '@/design-system';
import { sayNight } from '@/utils/readerWords';
import { CalendarRow, type RowBehaviour } from './CalendarRow';
import { showsByNight } from './monthLayout';

// The list sits inside a scrolling page, so a festival's month is drawn in portions.
const SHOWS_AT_A_TIME = 60;

interface Props extends RowBehaviour {
  shows: Show[];
  /** Without it, the nights get no headings. */
  tonight?: Day;
}

export function NightList({ shows, tonight, ...rows }: Props) {
  const [limit, setLimit] = useState(SHOWS_AT_A_TIME);
  return (
    <View className="gap-3">
      {[...showsByNight(shows.slice(0, limit))].map(([night, own]) => (
        <View key={night}>
          {tonight !== undefined && (
            <View className="flex-row items-center gap-3">
              <Text
                role="heading"
                aria-level={3}
                variant="label"
                weight="semibold"
                tone={night === tonight ? 'accent' : 'ink'}
              >
                {sayNight(night, tonight)}
              </Text>
              <View className="h-px flex-1 bg-line" />
            </View>
          )}
          {own.map((show) => (
            <CalendarRow key={show.id} show={show} {...rows} />
          ))}
        </View>
      ))}
      {shows.length > limit && (
        <Button
          label="Show more"
          variant="secondary"
          size="compact"
          onPress={() => setLimit(limit + SHOWS_AT_A_TIME)}
        />
      )}
    </View>
  );
}
