import { type CardShow, ShowCard } from '@/components/feed/ShowCard';
import { Section, Text } from '@/design-system';
import type { Entries } from '@/posting/entries';
import { lineupOf } from '@/posting/requests';
import { timesOf } from '@/posting/times';
import { useEntries } from './Entry';

function cardOf(entries: Entries): Omit<CardShow, 'rsvpCount'> | undefined {
  const { flyer, title, venueName, genres, price, ageLimit, soldOut, start } = entries;
  const startsAtLocal = timesOf(entries)?.startsAt;
  if (!flyer || !startsAtLocal) return undefined;
  return {
    flyer,
    title,
    venueName,
    genres,
    price,
    ageLimit,
    soldOut,
    startsAtLocal,
    lineup: lineupOf(entries),
    status: 'active',
    timeTba: start === null,
    // Only the server knows the instant. Read in the phone's zone and given no length, it adds no zone and no badge.
    startsAt: startsAtLocal,
    endsAt: startsAtLocal,
    timeZone: entries.place?.timeZone ?? '',
  };
}

export function CardPreview({ rsvpCount = 0 }: { rsvpCount?: number }) {
  const card = useEntries(cardOf);
  return (
    <Section title="Preview">
      {card ? (
        <ShowCard show={{ ...card, rsvpCount }} />
      ) : (
        <Text>With a flyer and a date, you will see your card here.</Text>
      )}
      <Text variant="caption">That is all a show needs. The rest is optional.</Text>
    </Section>
  );
}
