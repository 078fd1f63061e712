import type { FeedFilters } from '@contract/feed';
import type { Show } from '@contract/shows';
import { queryOptions } from '@tanstack/react-query';
import {
  caughtUpTo,
  type Listing,
  reaches,
  type Reader,
  startListing,
  withLiveChanges,
  withPage,
} from '@/feed/listing';
import { listenLive, type ShowChange } from '@/live';
import { useSessionStore } from '@/store/sessionStore';
import { fetchFeedPage } from './feedCalls';
import { followedIdsQuery } from './profileQueries';
import { queryClient } from './queryClient';

export const LONG_PAGE = 100;
const MOST_PAGES_AT_ONCE = 30;

const feedKey = (filters: FeedFilters) => ['feed', filters];
const readListing = (filters: FeedFilters) => queryClient.getQueryData<Listing>(feedKey(filters));
const readerNow = (): Reader => ({ id: useSessionStore.getState().me?.id, now: Date.now() });

export function changeListing(filters: FeedFilters, change: (listing: Listing) => Listing): void {
  queryClient.setQueryData<Listing>(feedKey(filters), (listing) => listing && change(listing));
}

export function applyLiveChanges(filters: FeedFilters, changes: ShowChange[]): void {
  changeListing(filters, (listing) => withLiveChanges(listing, changes, readerNow()));
}

/** An answer may be older than changes heard while it travelled. `replay` lays those over it again. */
async function whileListening<Answer>(load: () => Promise<Answer>) {
  const heard: ShowChange[] = [];
  const answer = await load().finally(listenLive({ onShows: (changes) => heard.push(...changes) }));
  return { answer, replay: (listing: Listing) => withLiveChanges(listing, heard, readerNow()) };
}

/** The first page, and further ones until they reach the show that `target` names. */
async function loadListing(filters: FeedFilters, target: () => Show | undefined, signal: AbortSignal) {
  const [firstPage, followedIds] = await Promise.all([
    fetchFeedPage(filters, signal),
    filters.following ? queryClient.fetchQuery({ ...followedIdsQuery, staleTime: 0 }) : [],
  ]);
  let listing = startListing(filters, followedIds, firstPage);
  for (let pages = 1; pages < MOST_PAGES_AT_ONCE; pages++) {
    const show = target();
    if (!listing.next || !show || reaches(listing, show)) break;
    listing = withPage(
      listing,
      await fetchFeedPage({ ...filters, cursor: listing.next.cursor, limit: LONG_PAGE }, signal),
    );
  }
  return listing;
}

/** The stream keeps a listing true while it is in use, and it is dropped as soon as it is not. */
export const listingQuery = (filters: FeedFilters, scrolledTo: () => Show | undefined) =>
  queryOptions({
    queryKey: feedKey(filters),
    queryFn: async ({ signal }): Promise<Listing> => {
      const { answer, replay } = await whileListening(() => loadListing(filters, scrolledTo, signal));
      return replay({ ...answer, markedIds: readListing(filters)?.waiting.map(({ id }) => id) ?? [] });
    },
    staleTime: 0,
    gcTime: 0,
    refetchOnReconnect: false,
    refetchOnWindowFocus: false,
    // It compares by position, so one insertion would copy every later show and render every card.
    structuralSharing: false,
  });

export async function loadNextPage(filters: FeedFilters, limit?: number): Promise<void> {
  const cursor = readListing(filters)?.next?.cursor;
  if (!cursor) return;
  const { answer, replay } = await whileListening(() => fetchFeedPage({ ...filters, cursor, limit }));
  changeListing(filters, (listing) =>
    listing.next?.cursor === cursor ? replay(withPage(listing, answer)) : listing,
  );
}

export async function loadPagesUpTo(filters: FeedFilters, show: Show): Promise<void> {
  for (let pages = 0; pages < MOST_PAGES_AT_ONCE; pages++) {
    const listing = readListing(filters);
    if (!listing || reaches(listing, show)) return;
    await loadNextPage(filters, LONG_PAGE);
  }
}

/** Loads again all that was loaded and swaps it in at once, so that the list never shrinks under its reader. */
export async function catchUp(filters: FeedFilters, signal: AbortSignal): Promise<void> {
  const lastListed = () => readListing(filters)?.shows.at(-1);
  const { answer, replay } = await whileListening(() => loadListing(filters, lastListed, signal));
  changeListing(filters, (listing) => replay(caughtUpTo(listing, answer, readerNow())));
}
