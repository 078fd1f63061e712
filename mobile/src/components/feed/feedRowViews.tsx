import { type Coordinates, haversineKm } from '@contract/geo';
import type { Show } from '@contract/shows';
import { countWords } from '@contract/showWords';
import { memo } from 'react';
import { Pressable, View } from 'react-native';
import { Icon, joinClasses, PRESSED, Text } from '@/design-system';
import type { FeedRow } from '@/feed/rows';
import { openShow } from '@/utils/openShow';
import { sayNight, sayWhen } from '@/utils/readerWords';
import { CARD_BOX, ShowCard } from './ShowCard';
import { SmallFlyer } from './SmallFlyer';

const FLYERS_ON_FOLD = 3;

type RowOf<Kind> = { row: Extract<FeedRow, { kind: Kind }> };

export function NightHeading({ row: { night, tonight }, isStuck }: RowOf<'heading'> & { isStuck: boolean }) {
  return (
    <View aria-hidden={isStuck} className="bg-page px-5 pb-1.5 pt-3">
      <Text variant="section">{night === 'onNow' ? 'On now' : sayNight(night, tonight)}</Text>
    </View>
  );
}

export const ListedCard = memo(function ListedCard({
  show,
  isNew,
  lat,
  lng,
}: { show: Show; isNew: boolean } & Coordinates) {
  return (
    <View className="px-5">
      <ShowCard
        show={show}
        isNew={isNew}
        distanceKm={haversineKm({ lat, lng }, show)}
        onPress={() => openShow(show.id)}
      />
    </View>
  );
});

export function OnNowFold({
  row: { shows, hasMore, isOpen },
  onPress,
}: RowOf<'fold'> & { onPress: () => void }) {
  const playing = shows.filter(({ status }) => status !== 'cancelled');
  const cancelledCount = shows.length - playing.length;
  const count = hasMore ? `${playing.length}+ shows` : countWords(playing.length, 'show');
  const latest = playing.slice(-FLYERS_ON_FOLD).reverse();
  return (
    <Pressable
      role="button"
      aria-expanded={isOpen}
      onPress={onPress}
      className={joinClasses('flex-row items-center gap-3.5 px-5 py-1.5', PRESSED)}
    >
      <View className="w-[100px] flex-row">
        {latest.map((show) => (
          <SmallFlyer key={show.id} show={show} className="-mr-4 h-[55px] w-11 border border-page" />
        ))}
      </View>
      <View className="flex-1 gap-0.5">
        <Text variant="row" weight="semibold">
          {`${count} on now${cancelledCount > 0 ? `, ${cancelledCount} cancelled` : ''}`}
        </Text>
        <Text variant="label" weight="regular" tone="muted" numberOfLines={1}>
          {[...new Set(latest.map(({ venueName }) => venueName))].join(', ')}
        </Text>
      </View>
      <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} tone="secondary" />
    </Pressable>
  );
}

export function CardGap({ row: { height, movedTo } }: RowOf<'gap'>) {
  return (
    <View className={joinClasses(CARD_BOX, 'px-5')} style={{ height }}>
      <View className="flex-1 items-center justify-center rounded-media border border-dashed border-line px-4">
        <Text variant="label" tone="muted" className="text-center">
          {movedTo ? `This show has moved to ${sayWhen(movedTo)}` : 'This show is no longer listed here'}
        </Text>
      </View>
    </View>
  );
}
