import type { Show } from '@contract/shows';
import { entryWords, genreWords, type ShowState } from '@contract/showWords';
import { Pressable, View } from 'react-native';
import { Badge, joinClasses, PRESSED, Text, type Tone } from '@/design-system';
import { sayDistance, sayNumber, sayWhen, type ShowTiming } from '@/utils/readerWords';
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

/** The figures line up down the right edge, where the eye can compare them and a long name cannot push them out. */
function FactLine({ fact, tone, figure }: { fact: string; tone: Tone; figure: string | false }) {
  return (
    <View className="flex-row gap-2.5">
      <Text
        variant="label"
        weight={tone === 'ink' ? 'medium' : 'regular'}
        tone={tone}
        numberOfLines={1}
        className="flex-1"
      >
        {fact}
      </Text>
      <Text variant="label" weight="regular" tone="muted">
        {figure}
      </Text>
    </View>
  );
}

function Billing({ show, distanceKm }: Pick<Props, 'show' | 'distanceKm'>) {
  const acts = show.lineup.map(({ name }) => name).join(', ');
  const sound = acts && acts !== show.title ? acts : show.genres.map(genreWords).join(', ');
  return (
    <View className="flex-1 justify-center gap-px">
      <Text
        variant="label"
        weight="semibold"
        tone={show.status === 'active' ? 'info' : 'muted'}
        numberOfLines={2}
      >
        {sayWhen(show)}
      </Text>
      <Text variant="cardTitle" numberOfLines={2} style={{ lineHeight: 22 }} className="my-0.5">
        {show.title}
      </Text>
      {sound !== '' && (
        <Text variant="label" numberOfLines={1}>
          {sound}
        </Text>
      )}
      <FactLine
        fact={show.venueName}
        tone="muted"
        figure={distanceKm !== undefined && sayDistance(distanceKm)}
      />
      <FactLine fact={entryWords(show)} tone="ink" figure={`${sayNumber(show.rsvpCount)} going`} />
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
      <Billing show={show} distanceKm={distanceKm} />
    </>
  );
  if (!onPress) return <View className={CARD_BOX}>{content}</View>;
  return (
    <Pressable role="button" testID="show-card" onPress={onPress} className={joinClasses(CARD_BOX, PRESSED)}>
      {content}
    </Pressable>
  );
}
