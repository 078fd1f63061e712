import type { Show } from '@contract/shows';
import { ageWords, genreWords, priceWords, type ShowState } from '@contract/showWords';
import { Pressable, View } from 'react-native';
import { Badge, joinClasses, PRESSED, Text } from '@/design-system';
import { sayDistance, sayWhen, type ShowTiming } from '@/utils/readerWords';
import { ShowBadges } from './ShowBadges';
import { type FlyerOwner, SmallFlyer } from './SmallFlyer';

export type CardShow = ShowTiming &
  ShowState &
  FlyerOwner &
  Pick<Show, 'title' | 'lineup' | 'genres' | 'venueName' | 'price' | 'ageLimit' | 'rsvpCount'>;

interface Props {
  show: CardShow;
  distanceKm?: number;
  isNew?: boolean;
  onPress?: () => void;
}

// The flyer is as tall as the fullest text, so that an edit does not move the cards below.
export const CARD_FLYER = 'h-[125px] w-[100px]';
export const CARD_BOX = 'flex-row gap-3.5 py-[7px]';

function Billing({ show, distanceKm }: Pick<Props, 'show' | 'distanceKm'>) {
  const acts = show.lineup.map(({ name }) => name).join(', ');
  const sound = acts && acts !== show.title ? acts : show.genres.map(genreWords).join(', ');
  return (
    <View className="gap-px">
      <Text
        variant="label"
        weight="semibold"
        tone={show.status === 'active' ? 'info' : 'muted'}
        numberOfLines={2}
      >
        {sayWhen(show)}
      </Text>
      <Text variant="cardTitle" numberOfLines={2} style={{ lineHeight: 22 }} className="my-px">
        {show.title}
      </Text>
      {sound !== '' && (
        <Text variant="label" numberOfLines={1}>
          {sound}
        </Text>
      )}
      <View className="flex-row gap-1">
        <Text variant="label" weight="regular" tone="muted" numberOfLines={1} className="shrink">
          {show.venueName}
        </Text>
        {distanceKm !== undefined && (
          <Text variant="label" weight="regular" tone="muted" className="shrink-0">
            {`· ${sayDistance(distanceKm)}`}
          </Text>
        )}
      </View>
    </View>
  );
}

function AtTheDoor({ show: { price, ageLimit, rsvpCount } }: Pick<Props, 'show'>) {
  const terms = [price && priceWords(price), ageLimit !== null && ageWords(ageLimit)].filter(Boolean);
  return (
    <View className="flex-row items-center gap-2.5">
      {terms.length > 0 && (
        <Text variant="label" tone="ink" numberOfLines={1} className="shrink">
          {terms.join(' · ')}
        </Text>
      )}
      <Text variant="label" weight="regular" tone="muted" className="shrink-0">
        {`${rsvpCount} going`}
      </Text>
    </View>
  );
}

export function ShowCard({ show, distanceKm, isNew, onPress }: Props) {
  const content = (
    <>
      <View className="self-start">
        <SmallFlyer show={show} className={CARD_FLYER} />
        {isNew && <Badge label="New" tone="onAccent" className="absolute left-1.5 top-1.5" />}
        <ShowBadges show={show} className="absolute inset-x-1.5 bottom-1.5" />
      </View>
      <View className="flex-1 justify-center gap-1">
        <Billing show={show} distanceKm={distanceKm} />
        <AtTheDoor show={show} />
      </View>
    </>
  );
  if (!onPress) return <View className={CARD_BOX}>{content}</View>;
  return (
    <Pressable role="button" testID="show-card" onPress={onPress} className={joinClasses(CARD_BOX, PRESSED)}>
      {content}
    </Pressable>
  );
}
