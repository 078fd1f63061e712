import { SAME_PLACE_KM, haversineKm } from '@contract/geo';
import type { Place } from '@contract/places';
import { SHOW_LIMITS } from '@contract/showInput';
import type { Show } from '@contract/shows';
import { dayOf, isoOf, shiftDay } from '@contract/time';
import type { UserRow } from '../accounts/tables';
import { findUsers, placeOfUser, publicPlaceOf, toProfile } from '../accounts/users';
import { calendarEntries } from '../calendars/entries';
import type { Scope } from '../context';
import { batchesOf } from '../db/batches';
import { findShows } from '../shows/queries';
import { toShow } from '../shows/storedShow';
import type { StoredShow } from '../shows/storedShow';

type Street = Pick<Place, 'address' | 'lat' | 'lng' | 'approximate'>;

/** A show as it may be told to someone with no account. The pages never see the rest. */
export interface PublicShow extends Omit<Show, keyof Street | 'placeId' | 'rsvpCount'> {
  /** Null unless the show is at an address that a venue has made public. */
  street: Street | null;
}

const NOBODY = { id: '', isModerator: 0 } as const;
const NIGHTS_READ_FIRST = 30;
const LAST_NIGHT = '2200-01-01';

function toPublicShow(stored: StoredShow, publicPlaces: (Place | null)[]): PublicShow {
  const { address, lat, lng, approximate, placeId, rsvpCount, ...show } = toShow(stored);
  // A venue may have corrected its pin since the show was posted. Only the public pin is ever given.
  const place = publicPlaces.find(
    (known) => known?.address === address && haversineKm(known, stored) <= SAME_PLACE_KM,
  );
  return {
    ...show,
    street: place ? { address, lat: place.lat, lng: place.lng, approximate: place.approximate } : null,
  };
}

const isListedVenue = (user: UserRow) => user.accountType === 'venue' && !user.hidden;

function toPublicVenue(user: UserRow) {
  const home = placeOfUser(user);
  return { ...toProfile(user), town: home?.town ?? user.homeCity, timeZone: home?.timeZone };
}
export type PublicVenue = ReturnType<typeof toPublicVenue>;

export async function findPublicVenue(scope: Scope, id: string): Promise<PublicVenue | undefined> {
  const user = (await findUsers(scope, [id])).get(id);
  return user && isListedVenue(user) ? toPublicVenue(user) : undefined;
}

/** The show, with the venue on whose calendar it sits. */
export async function findPublicShow(scope: Scope, id: string) {
  const show = (await findShows(scope, [id])).get(id);
  if (!show || show.hidden) return undefined;
  const accounts = await findUsers(scope, [show.ownerId, show.venueId ?? show.ownerId]);
  const venues = [...accounts.values()].filter(isListedVenue);
  const host = venues.find((venue) => venue.id === (show.venueAccepted ? show.venueId : show.ownerId));
  return { show: toPublicShow(show, venues.map(publicPlaceOf)), venue: host && toPublicVenue(host) };
}

/** What is on a venue's calendar that was not yet over at `since`, in order. It stops reading once it has `wanted`. */
export async function entriesSince(scope: Scope, venue: PublicVenue, since: number, wanted = Infinity) {
  const today = dayOf(isoOf(since));
  const entries = [];
  let first = shiftDay(today, -SHOW_LIMITS.days - 1);
  const stops = wanted === Infinity ? [LAST_NIGHT] : [shiftDay(today, NIGHTS_READ_FIRST), LAST_NIGHT];
  for (const last of stops) {
    for (const entry of await calendarEntries(scope, NOBODY, venue.id, { first, last }))
      if (entry.overAt >= since) entries.push(entry);
    if (entries.length >= wanted) break;
    first = shiftDay(last, 1);
  }
  return entries;
}

const SHOWS_PER_TURN = 25;

/** Writes each of a venue's shows, a few at a time so that a long calendar holds no other request up. */
export async function writeShows<Written>(
  scope: Scope,
  venue: PublicVenue,
  entries: { id: string }[],
  write: (show: PublicShow) => Written,
): Promise<Written[]> {
  const written: Written[] = [];
  for await (const batch of batchesOf(entries, SHOWS_PER_TURN)) {
    const shows = await findShows(
      scope,
      batch.map(({ id }) => id),
    );
    for (const { id } of batch) {
      const show = shows.get(id);
      if (show && !show.hidden) written.push(write(toPublicShow(show, [venue.place])));
    }
  }
  return written;
}
