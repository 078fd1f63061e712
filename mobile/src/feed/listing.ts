import type { FeedFilters, FeedPage, FeedWindow } from '@contract/feed';
import { feedOrderFrom, matchesFeed } from '@contract/feedRules';
import type { Show } from '@contract/shows';
import { type Day, DAY_MS, shiftDay } from '@contract/time';
import type { ShowChange } from '@/live';

/** The part of one feed that the app has loaded. Both of its lists are in the feed's order. */
export interface Listing {
  filters: FeedFilters;
  window: FeedWindow;
  followedIds: string[];
  shows: Show[];
  /** The new shows behind the banner. */
  waiting: Show[];
  markedIds: string[];
  /** Where the next page starts, or null when there is none. */
  next: { cursor: string; after: Show | undefined } | null;
  /** It holds every change up to this event. */
  lastEventId: number;
}

const idsOf = (shows: Show[]) => new Set(shows.map(({ id }) => id));
const sorted = ({ filters }: Listing, shows: Show[]) => shows.sort(feedOrderFrom(filters));

/** Whether the pages loaded so far reach as far as this show. */
export const reaches = ({ filters, next }: Listing, show: Show): boolean =>
  next === null || (next.after !== undefined && feedOrderFrom(filters)(show, next.after) <= 0);

/** The server's word for as long as it holds, and a count of days from there when it cannot be asked again. */
export function tonightAt({ tonight, tonightEndsAt }: FeedWindow, now: number): Day {
  return shiftDay(tonight, Math.max(0, Math.floor((now - Date.parse(tonightEndsAt)) / DAY_MS) + 1));
}

/** A waiting show that the reader has scrolled down to takes its place, marked. */
export function withPage(listing: Listing, { shows, nextCursor }: FeedPage): Listing {
  const onPage = idsOf(shows);
  return {
    ...listing,
    shows: sorted(listing, [...listing.shows.filter(({ id }) => !onPage.has(id)), ...shows]),
    waiting: listing.waiting.filter(({ id }) => !onPage.has(id)),
    markedIds: [...listing.markedIds, ...idsOf(listing.waiting.filter(({ id }) => onPage.has(id)))],
    next: nextCursor === null ? null : { cursor: nextCursor, after: shows.at(-1) ?? listing.next?.after },
  };
}

export function startListing(filters: FeedFilters, followedIds: string[], page: FeedPage): Listing {
  const blank = { shows: [], waiting: [], markedIds: [], next: null };
  return withPage(
    { ...blank, filters, followedIds, window: page.window, lastEventId: Number(page.lastEventId) },
    page,
  );
}

export interface Reader {
  id: string | undefined;
  now: number;
}

function withChange(
  listing: Listing,
  { id, show, isNew, eventId = Infinity }: ShowChange,
  reader: Reader,
): Listing {
  if (eventId <= listing.lastEventId) return listing;
  const listed = listing.shows.find((each) => each.id === id);
  const held = listed ?? listing.waiting.find((each) => each.id === id);
  if (held && show && show.version < held.version) return listing;

  const from = listed ? 'shows' : 'waiting';
  const without = held ? { ...listing, [from]: listing[from].filter((each) => each !== held) } : listing;
  if (!show || !matchesFeed(show, { ...listing, now: reader.now })) return without;

  const isInReach = reaches(listing, show);
  if (listed || show.ownerId === reader.id)
    return isInReach ? { ...without, shows: sorted(listing, [...without.shows, show]) } : without;
  // Past the loaded pages, an edit is of a show that was there all along.
  const isNews = isInReach || held || (isNew && !listing.markedIds.includes(id));
  return isNews ? { ...without, waiting: sorted(listing, [...without.waiting, show]) } : without;
}

/** Listed shows change in place and the reader's own join at once. Any other that joins waits behind the banner. */
export const withLiveChanges = (listing: Listing, changes: ShowChange[], reader: Reader): Listing =>
  changes.reduce((soFar, change) => withChange(soFar, change, reader), listing);

export function withWaitingMerged(listing: Listing): Listing {
  const { shows, waiting, markedIds } = listing;
  return {
    ...listing,
    shows: sorted(listing, [...shows, ...waiting.filter((show) => reaches(listing, show))]),
    waiting: [],
    markedIds: [...markedIds, ...idsOf(waiting)],
  };
}

/** A fresh load that the reader did not ask for, arranged as if each change had come live. */
export function caughtUpTo(before: Listing, fresh: Listing, reader: Reader): Listing {
  const listed = idsOf(before.shows);
  const isSameFeed =
    before.window.tonight === fresh.window.tonight && fresh.shows.some(({ id }) => listed.has(id));
  if (!isSameFeed) return fresh;
  const waited = idsOf(before.waiting);
  const isNews = (show: Show) =>
    waited.has(show.id) || (!listed.has(show.id) && show.ownerId !== reader.id && reaches(before, show));
  return {
    ...fresh,
    shows: fresh.shows.filter((show) => !isNews(show)),
    waiting: fresh.shows.filter(isNews),
    markedIds: before.markedIds,
  };
}
