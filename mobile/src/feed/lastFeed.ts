import type { FeedFilters } from '@contract/feed';
import { feedOrderFrom, matchesFeed } from '@contract/feedRules';
import { nightsOfPreset } from '@contract/nights';
import { type ShowChange, withChanges } from '@/live/changes';
import { type Listing, tonightAt, withWaitingMerged } from './listing';

const SHOWS_KEPT = 100;
const ANY_DATE = { from: null, before: null };

/** The start of the feed that was loaded last, which stays on the phone. */
export type LastFeed = Pick<Listing, 'filters' | 'shows' | 'window' | 'followedIds'>;

export function lastFeedOf(listing: Listing): LastFeed {
  const { filters, shows, window, followedIds } = withWaitingMerged({
    ...listing,
    shows: listing.shows.slice(0, SHOWS_KEPT),
  });
  return { filters, shows: shows.slice(0, SHOWS_KEPT), window, followedIds };
}

export function amended(last: LastFeed, changes: ShowChange[]): LastFeed {
  const staying = last.shows.filter(({ id }) => !changes.some((change) => change.id === id && !change.show));
  return { ...last, shows: withChanges(staying, changes) };
}

/** Whether the kept feed left out nothing that these filters ask for. */
export function covers({ filters: kept }: LastFeed, wanted: FeedFilters): boolean {
  const { lat, lng, km, ...narrowing } = kept;
  const names = Object.keys(narrowing) as (keyof typeof narrowing)[];
  return km >= wanted.km && names.every((name) => String(kept[name]) === String(wanted[name]));
}

/** The kept shows that pass these filters. */
export function narrowedTo(filters: FeedFilters, last: LastFeed, now: number): LastFeed {
  const tonight = tonightAt(last.window, now);
  const nights = filters.when
    ? nightsOfPreset(filters.when, tonight)
    : { first: filters.from ?? tonight, last: filters.to };
  const shows = last.shows.filter(
    (show) =>
      (nights.first <= tonight || show.night >= nights.first) &&
      show.night <= (nights.last ?? show.night) &&
      matchesFeed(show, { filters, window: ANY_DATE, followedIds: last.followedIds, now }),
  );
  return { ...last, shows: shows.sort(feedOrderFrom(filters)) };
}
