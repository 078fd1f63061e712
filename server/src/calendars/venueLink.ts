import type { Person } from '@contract/accounts';
import { nightOf } from '@contract/nights';
import type { ShowEdit } from '@contract/showInput';
import { findUsers } from '../accounts/users';
import type { Scope, Work } from '../context';
import { invalid } from '../http/failure';
import { findPlace } from '../places/findPlace';
import { saveShows } from '../shows/save';
import type { ShowWrite } from '../shows/save';
import type { StoredShow } from '../shows/storedShow';
import { sendLetter } from './letters';
import type { Letter } from './letters';

type Owner = Pick<Person, 'id' | 'accountType'>;
type VenueLink = Pick<StoredShow, 'venueId' | 'venueAccepted'>;

/** A show asks the venue account that it names. Naming none, a venue's own show is simply on its calendar. */
export function venueLinkFor(owner: Owner, namedVenueId: string | null): VenueLink {
  const venueId = namedVenueId ?? (owner.accountType === 'venue' ? owner.id : null);
  return { venueId, venueAccepted: venueId === owner.id };
}

async function requireVenue(scope: Scope, id: string) {
  const venue = (await findUsers(scope, [id])).get(id);
  if (venue?.accountType !== 'venue' || venue.hidden) throw invalid({ venueId: 'Pick a venue account' });
}

/** A drafted post or edit with its venue: the one that the fields name, or else the one at a new place. */
export async function withVenue(
  scope: Scope,
  owner: Owner,
  { before, after }: { before?: StoredShow; after: StoredShow },
  { venueId }: ShowEdit,
): Promise<StoredShow> {
  if (venueId === undefined) {
    if (after.placeId === before?.placeId) return after;
    const place = await findPlace(scope, after.placeId, owner.id);
    return { ...after, ...venueLinkFor(owner, place?.venueId ?? null) };
  }
  if (venueId === before?.venueId) return after;
  if (venueId) await requireVenue(scope, venueId);
  return { ...after, ...venueLinkFor(owner, venueId) };
}

/** A venue agrees to one night at one address. If the owner changes either, the show asks again. */
export function withConsent(before: StoredShow, after: StoredShow): StoredShow {
  const termsOf = (show: StoredShow) =>
    [show.venueId, nightOf(show.startsAtLocal), show.lat, show.lng].join();
  const isStillAgreed = before.venueAccepted && termsOf(before) === termsOf(after);
  return { ...after, venueAccepted: after.venueId === after.ownerId || isStillAgreed };
}

const NEWS_FOR_VENUES = {
  request: (shows: string) => `asks to put ${shows} on your calendar`,
  withdrawn: (shows: string) => `took ${shows} off your calendar`,
  cancelled: (shows: string) => `cancelled ${shows}`,
  retimed: (shows: string) => `changed the time of ${shows}`,
};
type News = [venueId: string, kind: keyof typeof NEWS_FOR_VENUES];

function newsOf(before: StoredShow | undefined, after: StoredShow): News[] {
  const wasWaiting = before?.venueId === after.venueId && !before.venueAccepted;
  const news: News[] =
    after.venueId && !after.venueAccepted && !after.cancelled && !wasWaiting
      ? [[after.venueId, 'request']]
      : [];
  if (!before?.venueId || !before.venueAccepted || before.venueId === before.ownerId) return news;

  const hostId = before.venueId;
  if (after.venueId !== hostId) news.push([hostId, 'withdrawn']);
  else if (after.cancelled && !before.cancelled) news.push([hostId, 'cancelled']);
  else if (after.venueAccepted && after.startsAtLocal !== before.startsAtLocal)
    news.push([hostId, 'retimed']);
  return news;
}

async function tellVenues(work: Work, writes: ShowWrite[]) {
  const letters = new Map<string, Letter>();
  for (const { before, after } of writes) {
    if (!after) continue;
    for (const [to, news] of newsOf(before, after)) {
      const kind = news === 'request' ? 'request' : 'news';
      const letter = letters.get(to + news) ?? {
        from: after.ownerId,
        to,
        kind,
        shows: [],
        deed: NEWS_FOR_VENUES[news],
      };
      letter.shows.push(after);
      letters.set(to + news, letter);
    }
  }
  for (const letter of letters.values()) await sendLetter(work, letter);
}

/** `saveShows` for what one owner does to its shows. Each venue concerned hears once, however many dates there are. */
export async function saveListings(
  work: Work,
  writes: ShowWrite[],
  options?: Parameters<typeof saveShows>[2],
): Promise<StoredShow[]> {
  const agreed = writes.map((write) =>
    write.before && write.after
      ? { before: write.before, after: withConsent(write.before, write.after) }
      : write,
  );
  const saved = await saveShows(work, agreed, options);
  await tellVenues(work, agreed);
  return saved;
}
