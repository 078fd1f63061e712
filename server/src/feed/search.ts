import type { FeedFilters, FeedQuery } from '@contract/feed';
import { termsWanted } from '@contract/feedRules';
import type { Scope } from '../context';
import type { Looker } from '../shows/visibility';
import { listFollowedIds } from '../social/follows';
import { cellOf, cellsAround, gapOfKm, vectorOf } from './globe';
import { signatureTests } from './signature';
import { windowOf } from './window';

/** A request's filters, in the terms of the feed's index. */
export async function searchFor(scope: Scope, viewer: Looker, filters: FeedFilters & Pick<FeedQuery, 'at'>) {
  const now = scope.now();
  const window = windowOf(filters, now);
  const pin = filters.at && { lat: filters.at[0], lng: filters.at[1] };
  const wanted = termsWanted(filters);
  const followedIds = filters.following ? new Set(await listFollowedIds(scope, viewer.id)) : undefined;
  return {
    viewer,
    now,
    window,
    pin,
    cells: pin ? [cellOf(pin)] : cellsAround(filters),
    origin: vectorOf(filters),
    maxGap: gapOfKm(filters.km),
    from: window.from === null ? -Infinity : Date.parse(window.from),
    before: window.before === null ? Infinity : Date.parse(window.before),
    wanted,
    followedIds,
    tests: signatureTests(wanted, followedIds),
  };
}
export type Search = Awaited<ReturnType<typeof searchFor>>;
