import { phaseOf } from '@contract/nights';
import { townName } from '@contract/places';
import type { Show } from '@contract/shows';
import { Pressable, View } from 'react-native';
import { ShowBadges } from '@/components/feed/ShowBadges';
import { SmallFlyer } from '@/components/feed/SmallFlyer';
import { joinClasses, PRESSED, Skeleton, Text } from '@/design-system';
import { openShow } from '@/utils/openShow';
import { sayWhen } from '@/utils/readerWords';

const TILE_SHAPE = 'aspect-[4/5] w-full';

interface GridLine {
  heading?: string;
  left: Show;
  right?: Show;
}

const pairUp = (heading: string, shows: Show[]): GridLine[] =>
  shows.flatMap((left, index) =>
    index % 2 ? [] : { left, right: shows[index + 1], heading: index ? undefined : heading },
  );

export function gridLinesOf(shows: Show[], now: number): GridLine[] {
  const isPast = (show: Show) => phaseOf(show, now) === 'past';
  return [
    ...pairUp(
      'Upcoming',
      shows.filter((show) => !isPast(show)),
    ),
    ...pairUp('Past', shows.filter(isPast)),
  ];
}

function ShowTile({ show }: { show: Show }) {
  return (
    <Pressable
      role="button"
      onPress={() => openShow(show.id)}
      className={joinClasses('flex-1 gap-0.5', PRESSED)}
    >
      <SmallFlyer show={show} className={TILE_SHAPE} />
      <Text variant="row" weight="semibold" numberOfLines={2} className="mt-1.5">
        {show.title}
      </Text>
      <Text variant="caption" weight="semibold" tone={show.status === 'active' ? 'info' : 'muted'}>
        {sayWhen(show)}
      </Text>
      <Text variant="caption" numberOfLines={2}>
        {[townName(show.town), show.venueName].filter(Boolean).join(' · ')}
      </Text>
      <ShowBadges show={show} className="absolute inset-x-2 top-2" />
    </Pressable>
  );
}

export function ShowGridLine({ heading, left, right }: GridLine) {
  return (
    <View className="gap-3 pb-5">
      {heading && <Text variant="section">{heading}</Text>}
      <View className="flex-row gap-3">
        <ShowTile show={left} />
        {right ? <ShowTile show={right} /> : <View className="flex-1" />}
      </View>
    </View>
  );
}

export function ShowGridSkeleton() {
  return (
    <View className="flex-row gap-3">
      {['left', 'right'].map((side) => (
        <View key={side} className="flex-1">
          <Skeleton className={TILE_SHAPE} />
        </View>
      ))}
    </View>
  );
}
