import type { FeedFilters, FeedWindow } from './feed';
import { haversineKm, isInArea } from './geo';
import type { Coordinates } from './geo';
import { phaseOf } from './nights';
import { hostOf, isFree, taggedBandIds } from './shows';
import type { Show } from './shows';
import { findableWords, searchWords } from './text';

const FREE_TERM = '#free';
const ALL_AGES_TERM = '#all-ages';
const genreTerm = (genre: string) => `#${genre}`;
const MAX_SEARCH_WORDS = 12;

/** Names such as "!!!" have no words, and are found as they are written. */
const symbolTerms = (text: string) =>
  text.split(/\s+/).flatMap((token) => (/^[^\p{L}\p{N}]+$/u.test(token) ? `~${token}` : []));

/** What a show is found by: the words of its names, and its traits. Each has a space before and after it. */
export function termsOfShow(
  show: Pick<Show, 'title' | 'venueName' | 'lineup' | 'price' | 'ageLimit' | 'genres'>,
): string {
  const names = [show.title, show.venueName, ...show.lineup.map((act) => act.name)].join(' ');
  const terms = [
    ...findableWords(names),
    ...symbolTerms(names),
    ...show.genres.map(genreTerm),
    ...(isFree(show.price) ? [FREE_TERM] : []),
    ...(show.ageLimit === 0 ? [ALL_AGES_TERM] : []),
  ];
  return ` ${terms.join(' ')} `;
}

/** A match's terms hold one text from each list. With no closing space, a typed word matches as a prefix. */
export function termsWanted(filters: FeedFilters): string[][] {
  const typed = filters.q ? searchWords(filters.q) : [];
  const words = (filters.q && typed.length === 0 ? symbolTerms(filters.q) : typed).slice(0, MAX_SEARCH_WORDS);
  const traits = [
    filters.free ? [FREE_TERM] : [],
    filters.allAges ? [ALL_AGES_TERM] : [],
    filters.genres?.map(genreTerm) ?? [],
  ];
  return [
    ...words.map((word) => [` ${word}`]),
    ...traits.filter((choice) => choice.length > 0).map((choice) => choice.map((term) => ` ${term} `)),
  ];
}

export const hasTerms = (terms: string, wanted: string[][]): boolean =>
  wanted.every((choice) => choice.some((text) => terms.includes(text)));

/** The accounts whose followers find a show: its owner, its host and its tagged bands. */
export const billedAccountIds = (
  show: Pick<Show, 'ownerId' | 'venueId' | 'venueAccepted' | 'lineup'>,
): string[] => [...new Set([show.ownerId, hostOf(show) ?? show.ownerId, ...taggedBandIds(show)])];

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
  if (filters.following && !billedAccountIds(show).some((id) => followedIds.includes(id))) return false;
  return hasTerms(termsOfShow(show), termsWanted(filters));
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
