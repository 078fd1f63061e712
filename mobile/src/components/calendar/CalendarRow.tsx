import { roleIn } from '@contract/calendars';
import { townName } from '@contract/places';
import type { Show } from '@contract/shows';
import { ShowRow } from '@/components/feed/ShowRow';
import { RoundButton } from '@/design-system';
import { useMe } from '@/store/sessionStore';

export interface RowBehaviour {
  /** False on the calendar of a venue whose shows are all at home. */
  namesPlace: boolean;
  onOpen: (show: Show) => void;
  onManage?: (show: Show) => void;
}

export const placeWords = (show: Show): string => `${show.venueName}, ${townName(show.town)}`;

function detailOf(show: Show, namesPlace: boolean): string {
  const acts = show.lineup.map(({ name }) => name).filter((name) => name !== show.title);
  return [
    show.venueId && !show.venueAccepted && 'Venue not confirmed',
    show.rsvpCount > 0 && `${show.rsvpCount} going`,
    show.seriesId && 'Repeats',
    namesPlace ? placeWords(show) : acts.join(', '),
  ]
    .filter(Boolean)
    .join(' · ');
}

export function CalendarRow({ show, namesPlace, onOpen, onManage }: RowBehaviour & { show: Show }) {
  const isInvolved = roleIn(show, useMe().id) !== undefined;
  return (
    <ShowRow
      show={show}
      hasDate={false}
      detail={detailOf(show, namesPlace)}
      onPress={() => onOpen(show)}
      trailing={
        isInvolved &&
        onManage && (
          <RoundButton icon="more-horizontal" label={`Manage ${show.title}`} onPress={() => onManage(show)} />
        )
      }
    />
  );
}
