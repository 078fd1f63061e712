import { setImmediate } from 'node:timers/promises';
import { SAME_PLACE_KM, haversineKm } from '@contract/geo';
import { groupBy } from '@contract/lists';
import { TOWN_REACH_KM } from '@contract/places';
import { nightOf } from '@contract/nights';
import { DAY_MS, HOUR_MS } from '@contract/time';
import type { Scope } from '../../context';
import { showIdsAt } from '../../feed/samePlace';
import { findShows } from '../../shows/queries';
import type { StoredShow } from '../../shows/storedShow';
import type { Draft } from './drafts';
import { areAlike } from './likeness';

/** Doors and show times differ by less; an early and a late set by more. */
const SAME_SET_MS = 1.5 * HOUR_MS;
const MOST_COMPARED = 30;

export interface Lookalike {
  title: string;
  /** The owner's calendar or profile has this very gig. Another account's listing never keeps a row out. */
  isOwnTwin: boolean;
}

/** The coming shows that an account has posted, hosts or is billed on. */
export async function findOwnShows(scope: Scope, userId: string): Promise<Map<string, StoredShow>> {
  const coming = scope.db.selectFrom('shows').select('id').where('startsAt', '>', scope.now());
  const billed = scope.db
    .selectFrom('showBands')
    .select('showId as id')
    .where('userId', '=', userId)
    .where('startsAt', '>', scope.now());
  const hosted = coming.where('venueId', '=', userId).where('venueAccepted', '=', 1);
  const found = await coming.where('ownerId', '=', userId).union(hosted).union(billed).execute();
  return findShows(
    scope,
    found.map(({ id }) => id),
  );
}

async function findNeighbours(scope: Scope, drafts: Draft[], own: Map<string, StoredShow>) {
  const ids = new Set<string>();
  for (const group of groupBy(drafts, ({ terms }) => terms.place?.placeId).values()) {
    const place = group[0]?.terms.place;
    if (!place || place.approximate) continue;
    const starts = group.flatMap(({ startsAt }) => startsAt ?? []);
    const near = await showIdsAt(scope.db, place, Math.min(...starts) - DAY_MS, Math.max(...starts) + DAY_MS);
    for (const id of near) if (!own.has(id)) ids.add(id);
    await setImmediate();
  }
  return (await findShows(scope, [...ids])).values();
}

/** For each entry that would be a new show, a listed one that may be the same gig. */
export async function findLookalikes(
  scope: Scope,
  ownerId: string,
  drafts: Draft[],
  own: Map<string, StoredShow>,
) {
  const fresh = drafts.filter(({ live, startsAt }) => !live && startsAt !== null && startsAt > scope.now());
  const ofThisFile = new Set(drafts.map(({ show }) => show?.id));
  const listed = [...own.values(), ...(await findNeighbours(scope, fresh, own))].filter(
    (show) => !show.cancelled && !ofThisFile.has(show.id) && (!show.hidden || show.ownerId === ownerId),
  );
  const byNight = groupBy(listed, (show) => nightOf(show.startsAtLocal));

  const lookalikes = new Map<Draft, Lookalike>();
  for (const draft of fresh) {
    const { night, clock, place, title } = draft.terms;
    const thatNight = byNight.get(night ?? '');
    if (!place || !thatNight) continue;
    await setImmediate();
    for (const show of thatNight.slice(0, MOST_COMPARED)) {
      const km = haversineKm(place, show);
      if (km > (own.has(show.id) ? TOWN_REACH_KM : SAME_PLACE_KM)) continue;
      const gap = Math.abs(show.startsAt - (draft.startsAt ?? 0));
      const isTwin = (gap <= SAME_SET_MS || show.timeTba || !clock) && areAlike(title, show.title);
      if (isTwin || (gap === 0 && clock && km <= SAME_PLACE_KM)) {
        lookalikes.set(draft, { title: show.title, isOwnTwin: isTwin && own.has(show.id) });
      }
      if (isTwin) break;
    }
  }
  return lookalikes;
}
