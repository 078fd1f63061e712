import { phaseOf } from '@contract/nights';
import type { Show } from '@contract/shows';
import { countWords } from '@contract/showWords';
import type { Day } from '@contract/time';
import { useState } from 'react';
import { View } from 'react-native';
import { Button, Text } from '@/design-system';
import { useNow } from '@/hooks/useNow';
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
  const [isUnfolded, setIsUnfolded] = useState(false);
  const firstComing = useNow((now) => shows.findIndex((show) => phaseOf(show, now) !== 'past'));
  // Late in the month, the shows that are over would push the coming ones off the screen.
  const folded = isUnfolded || !tonight ? 0 : Math.max(0, firstComing);
  return (
    <View className="gap-3">
      {folded > 0 && (
        <Button
          label={countWords(folded, 'earlier show')}
          icon="chevron-up"
          variant="secondary"
          size="compact"
          onPress={() => setIsUnfolded(true)}
        />
      )}
      {[...showsByNight(shows.slice(folded, folded + limit))].map(([night, own]) => (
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
      {shows.length > folded + limit && (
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
