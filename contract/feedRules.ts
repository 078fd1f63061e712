import type { FeedFilters, FeedWindow } from './feed';
import { haversineKm, isInArea } from './geo';
import type { Coordinates } from './geo';
import { phaseOf } from './nights';
import { hostOf, isFree, taggedBandIds } from './shows';
import type { Show } from './shows';
import { findableWords, searchWords } from './text';

// A show is found by its terms: the words of its names, `#` and a trait, or `@` and an account.
export const ACCOUNT_MARK = '@';
const FREE_TERM = '#free';
const ALL_AGES_TERM = '#all-ages';
const genreTerm = (genre: string) => `#${genre}`;
const MAX_SEARCH_WORDS = 12;

type Findable = Pick<
  Show,
  'title' | 'venueName' | 'lineup' | 'price' | 'ageLimit' | 'genres' | 'ownerId' | 'venueId' | 'venueAccepted'
>;

export function termsOfShow(show: Findable): string[] {
  const names = [show.title, show.venueName, ...show.lineup.map((act) => act.name)];
  const accounts = new Set([show.ownerId, hostOf(show) ?? show.ownerId, ...taggedBandIds(show)]);
  return [
    ...findableWords(names.join(' ')),
    ...[...accounts].map((id) => ACCOUNT_MARK + id),
    ...show.genres.map(genreTerm),
    ...(isFree(show.price) ? [FREE_TERM] : []),
    ...(show.ageLimit === 0 ? [ALL_AGES_TERM] : []),
  ];
}

/** A match has a term that starts with each prefix, and one term from each choice. */
export function termsWanted(filters: FeedFilters): { prefixes: string[]; choices: string[][] } {
  const choices = [
    filters.free ? [FREE_TERM] : [],
    filters.allAges ? [ALL_AGES_TERM] : [],
    [...new Set(filters.genres)].map(genreTerm),
  ];
  return {
    prefixes: filters.q ? [...new Set(searchWords(filters.q))].slice(0, MAX_SEARCH_WORDS) : [],
    choices: choices.filter((terms) => terms.length > 0),
  };
}

export interface FeedCriteria {
  filters: FeedFilters;
  window: Pick<FeedWindow, 'from' | 'before'>;
  followedIds: readonly string[];
  now: number;
}

/** Whether the server would list this show: the app asks it of each live event. */
export function matchesFeed(show: Show, { filters, window, followedIds, now }: FeedCriteria): boolean {
  if (phaseOf(show, now) === 'past' || !isInArea(filters, show)) return false;
  if (window.from !== null && show.startsAt < window.from) return false;
  if (window.before !== null && show.startsAt >= window.before) return false;

  const terms = termsOfShow(show);
  const { prefixes, choices } = termsWanted(filters);
  if (filters.following) choices.push(followedIds.map((id) => ACCOUNT_MARK + id));
  return (
    prefixes.every((prefix) => terms.some((term) => term.startsWith(prefix))) &&
    choices.every((choice) => choice.some((term) => terms.includes(term)))
  );
}

type Sortable = Pick<Show, 'id' | 'startsAt' | 'lat' | 'lng'>;
const compareText = (a: string, b: string) => Number(a > b) - Number(a < b);

/** The feed's order: soonest, then nearest, then by id. */
export const feedOrderFrom =
  (origin: Coordinates) =>
  (a: Sortable, b: Sortable): number =>
    compareText(a.startsAt, b.startsAt) ||
    haversineKm(origin, a) - haversineKm(origin, b) ||
    compareText(a.id, b.id);
