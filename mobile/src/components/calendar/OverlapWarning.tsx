import type { ClashQuery } from '@contract/calendars';
import type { Show } from '@contract/shows';
import type { Day, WallTime } from '@contract/time';
import { useQuery } from '@tanstack/react-query';
import { clashesQuery } from '@/api/calendarQueries';
import { Callout } from '@/design-system';
import { sayWhen } from '@/utils/readerWords';

const SHOWS_NAMED = 3;

interface Props {
  query: ClashQuery | undefined;
  skipNights?: readonly Day[];
}

/** Only ever a warning, since some venues have two rooms. */
export function OverlapWarning({ query, skipNights }: Props) {
  const { data } = useQuery(clashesQuery(query));
  const overlaps = data?.overlaps.filter(({ night }) => !skipNights?.includes(night)) ?? [];
  if (overlaps.length === 0) return null;

  const lines = overlaps
    .slice(0, SHOWS_NAMED)
    .map((show) => `${sayWhen(show, { hasEnd: true })}: ${show.title}`);
  if (overlaps.length > SHOWS_NAMED) lines.push('and more');
  const title = overlaps.length === 1 ? 'Overlaps another show' : 'Overlaps other shows';
  return <Callout tone="warning" title={title} message={lines.join('\n')} />;
}

/** The warning for a posted show that is about to get these times. */
export function RetimingWarning({
  show,
  startsAt,
  endsAt,
}: {
  show: Show;
  startsAt: WallTime;
  endsAt: WallTime | null;
}) {
  const { id: exceptId, placeId, venueId } = show;
  return (
    <OverlapWarning
      query={{ exceptId, placeId, venueId: venueId ?? undefined, startsAt, endsAt: endsAt ?? undefined }}
    />
  );
}
