import type { ClashQuery } from '@contract/calendars';
import type { NewShow, ShowEdit } from '@contract/showInput';
import { replaceEqualDeep } from '@tanstack/react-query';
import type { Entries } from './entries';
import { scheduleOf, timesOf } from './times';

export const isSame = (one: unknown, other: unknown): boolean => replaceEqualDeep(one, other) === one;

/** The fields of `after` that differ from those of `before`. */
export function changedFields<Fields extends object>(before: Fields, after: Fields): Partial<Fields> {
  const changed: Partial<Fields> = {};
  for (const name in after) if (!isSame(before[name], after[name])) changed[name] = after[name];
  return changed;
}

export function lineupOf({ lineup, typedAct }: Entries): Entries['lineup'] {
  const name = typedAct.trim();
  return name ? [...lineup, { name, userId: null }] : lineup;
}

function untimedFieldsOf(entries: Entries) {
  const { flyer, media, place, venueId, ageLimit, genres, soldOut } = entries;
  return {
    title: entries.title.trim(),
    flyerUrl: flyer?.url ?? '',
    mediaUrls: media.map(({ url }) => url),
    venueName: entries.venueName.trim(),
    placeId: place?.placeId ?? '',
    lineup: lineupOf(entries),
    ticketUrl: entries.ticketUrl.trim() || null,
    price: entries.price.trim() || null,
    description: entries.description.trim(),
    venueId,
    ageLimit,
    genres,
    soldOut,
  };
}

export function postOf(entries: Entries): NewShow {
  const { repeat, skipNights } = scheduleOf(entries);
  return { ...untimedFieldsOf(entries), startsAt: '', ...timesOf(entries), repeat, skipNights };
}

/** Only what changed, so that an edit of a series leaves each date's own details alone. */
export function editOf(before: Entries, after: Entries): ShowEdit {
  const edit = changedFields(untimedFieldsOf(before), untimedFieldsOf(after));
  const isRetimed = before.start !== after.start || !isSame(timesOf(before), timesOf(after));
  // Left out, the other times would move with the start, and the venue would be guessed from the place.
  return {
    ...edit,
    ...(isRetimed && timesOf(after)),
    ...(edit.placeId !== undefined && { venueId: after.venueId }),
  };
}

export function clashQueryOf(entries: Entries): ClashQuery | undefined {
  const { placeId, startsAt, endsAt, venueId, repeat } = postOf(entries);
  if (!placeId || !startsAt) return undefined;
  return { placeId, startsAt, repeat, endsAt: endsAt ?? undefined, venueId: venueId ?? undefined };
}
