import { isDeepStrictEqual } from 'node:util';
import type { ShowEdit, ShowFields } from '@contract/showInput';
import type { Scope, Work } from '../context';
import { showPlaceOf } from '../shows/placing';
import type { StoredShow } from '../shows/storedShow';
import { hoursOf, nightsBetween } from './hours';
import type { Hours } from './hours';

/** What can differ between the dates of a series: each field of an edit, and the night apart from the hours. */
export type Part = keyof ShowFields | 'night';

const HOUR_PARTS = ['startsAt', 'endsAt', 'doorsAt'] as const;

/** Each of the other parts, with the way to take it out of a show. */
export const DETAILS = {
  title: ({ title }) => ({ title }),
  description: ({ description }) => ({ description }),
  flyerUrl: ({ flyer }) => ({ flyer }),
  mediaUrls: ({ media }) => ({ media }),
  lineup: ({ lineup }) => ({ lineup }),
  venueName: ({ venueName }) => ({ venueName }),
  venueId: ({ venueId }) => ({ venueId }),
  placeId: showPlaceOf,
  ticketUrl: ({ ticketUrl }) => ({ ticketUrl }),
  price: ({ price }) => ({ price }),
  ageLimit: ({ ageLimit }) => ({ ageLimit }),
  genres: ({ genres }) => ({ genres }),
  soldOut: ({ soldOut }) => ({ soldOut }),
} satisfies Record<Exclude<keyof ShowFields, keyof Hours>, (show: StoredShow) => Partial<StoredShow>>;

export const DETAIL_PARTS = Object.keys(DETAILS) as (keyof typeof DETAILS)[];

export const partsNamed = (edit: ShowEdit): Part[] =>
  [...DETAIL_PARTS, ...HOUR_PARTS].filter((part) => edit[part] !== undefined);

/** An end or a doors time that only moved along with the start does not count. */
export function partsChanged(before: StoredShow, after: StoredShow, edit: ShowEdit): Part[] {
  const parts: Part[] = [
    ...DETAIL_PARTS.filter((part) => !isDeepStrictEqual(DETAILS[part](before), DETAILS[part](after))),
    ...HOUR_PARTS.filter(
      (part) => edit[part] !== undefined && hoursOf(before)[part] !== hoursOf(after)[part],
    ),
  ];
  return nightsBetween(before.startsAtLocal, after.startsAtLocal) === 0 ? parts : [...parts, 'night'];
}

export async function keepAsOwn({ db }: Work, show: StoredShow, parts: Part[]): Promise<void> {
  if (!show.seriesId || parts.length === 0) return;
  await db
    .insertInto('ownParts')
    .values(parts.map((part) => ({ showId: show.id, part })))
    .onConflict((known) => known.doNothing())
    .execute();
}

export async function shareWithSeries({ db }: Work, show: StoredShow, parts: Part[]): Promise<void> {
  // A date that was moved off its night stays off the pattern, however far the whole series is then shifted.
  const shared = parts.filter((part) => part !== 'night');
  if (shared.length === 0) return;
  await db.deleteFrom('ownParts').where('showId', '=', show.id).where('part', 'in', shared).execute();
}

export async function ownPartsIn({ db }: Scope, seriesId: string): Promise<Map<string, Part[]>> {
  const rows = await db
    .selectFrom('shows')
    .innerJoin('ownParts', 'ownParts.showId', 'shows.id')
    .select(['showId', 'part'])
    .where('seriesId', '=', seriesId)
    .execute();
  const parts = new Map<string, Part[]>();
  for (const { showId, part } of rows) parts.set(showId, [...(parts.get(showId) ?? []), part]);
  return parts;
}
