import { isDeepStrictEqual } from 'node:util';
import { nightOf } from '@contract/nights';
import type { ShowEdit } from '@contract/showInput';
import { shiftDay } from '@contract/time';
import type { Work } from '../context';
import { letteredFlyers } from '../media/letteredFlyers';
import type { StoredShow } from '../shows/storedShow';
import { checkTimes } from '../shows/timing';
import { invalid } from '../http/failure';
import { hoursOf, nightsBetween, timesOfDate, typedWallTimes, wallTimesOn } from './hours';
import type { Hours } from './hours';
import { DETAILS, DETAIL_PARTS, ownPartsIn, partsChanged, partsNamed, shareWithSeries } from './parts';
import type { Part } from './parts';
import type { Reach } from './reach';

interface Edited {
  before: StoredShow;
  after: StoredShow;
}

/** An edit of one date, in the form in which it is carried to others. */
interface Carried {
  source: StoredShow;
  edit: ShowEdit;
  parts: Part[];
  hours: Hours;
  nights: number;
}

function toCarry({ before, after }: Edited, edit: ShowEdit): Carried {
  const changed = partsChanged(before, after, edit);
  return {
    source: after,
    edit,
    // An edit that changes nothing here asks for the later dates to be made like this one.
    parts: changed.length > 0 ? changed : partsNamed(edit),
    hours: hoursOf(typedWallTimes(after, edit)),
    nights: nightsBetween(before.startsAtLocal, after.startsAtLocal),
  };
}

/** The parts that a date keeps: those that were changed on it alone, and those that go with them. */
function partsKept(date: StoredShow, own: Part[], { source, parts }: Carried): Part[] {
  const kept = [...own];
  if (own.includes('night') || own.includes('startsAt')) kept.push('night', 'startsAt', 'endsAt', 'doorsAt');
  if (own.includes('placeId')) kept.push('venueId', 'venueName');
  const hasOtherTitle = date.title !== source.title && (own.includes('title') || !parts.includes('title'));
  if (source.flyer.lettered && hasOtherTitle) kept.push('flyerUrl');
  return kept;
}

function carryHours(own: Hours, kept: Part[], { edit, parts, hours }: Carried): Hours {
  const takes = (part: Part) => parts.includes(part) && !kept.includes(part);
  const startsAt = takes('startsAt') ? hours.startsAt : own.startsAt;
  const beside = (part: 'endsAt' | 'doorsAt', isInOrder: (time: number) => boolean) => {
    const time = own[part];
    const movedAlong = time === null ? null : time + startsAt - own.startsAt;
    const stays = kept.includes(part) || edit[part] !== undefined;
    const wanted = takes(part) ? hours[part] : stays ? time : movedAlong;
    return wanted === null || isInOrder(wanted) ? wanted : movedAlong;
  };
  return {
    startsAt,
    endsAt: beside('endsAt', (end) => end > startsAt),
    doorsAt: beside('doorsAt', (doors) => doors <= startsAt),
  };
}

/** The result has its wall times only; its instants are still the old ones. */
function carryTo(date: StoredShow, own: Part[], carried: Carried): StoredShow {
  const kept = partsKept(date, own, carried);
  const night = shiftDay(nightOf(date.startsAtLocal), kept.includes('night') ? 0 : carried.nights);
  const result = { ...date, ...wallTimesOn(night, carryHours(hoursOf(date), kept, carried)) };
  for (const part of DETAIL_PARTS) {
    if (carried.parts.includes(part) && !kept.includes(part))
      Object.assign(result, DETAILS[part](carried.source));
  }
  if (carried.parts.includes('startsAt') && !kept.includes('startsAt')) result.timeTba = false;
  return result;
}

function withInstants(before: StoredShow, after: StoredShow): StoredShow {
  const clockOn = (show: StoredShow) => [
    show.timeZone,
    show.startsAtLocal,
    show.endsAtLocal,
    show.doorsAtLocal,
  ];
  return isDeepStrictEqual(clockOn(before), clockOn(after))
    ? after
    : { ...after, ...timesOfDate(after.timeZone, after) };
}

/** Shifting a series must not put one of its dates on the night of another that stays, such as a cancelled one. */
async function refuseDoubles({ db }: Work, seriesId: string, writes: Edited[]) {
  const moves = writes.filter(
    ({ before, after }) => nightsBetween(before.startsAtLocal, after.startsAtLocal) !== 0,
  );
  if (moves.length === 0) return;
  const newNights = new Map(moves.map(({ after }) => [after.id, nightOf(after.startsAtLocal)]));
  const arrivals = new Set(newNights.values());
  const dates = await db
    .selectFrom('shows')
    .select(['id', 'night'])
    .where('seriesId', '=', seriesId)
    .execute();
  const taken = dates.find(({ id, night }) => !newNights.has(id) && arrivals.has(night));
  if (taken)
    throw invalid({
      startsAt: `That would give the series two dates on ${taken.night}. Move or delete that one first`,
    });
}

async function carryToTemplate(work: Work, before: StoredShow, carried: Carried): Promise<StoredShow> {
  const after = carryTo(before, [], carried);
  if (!after.flyer.lettered || after.title === before.title) return after;
  return { ...after, flyer: (await letteredFlyers(work, [after.title])).get(after.title) ?? after.flyer };
}

/** What an edit of one date makes of the others in reach, and of the template of those to come. The caller saves them. */
export async function carryEdit(
  work: Work,
  seriesId: string,
  { dates, series }: Reach,
  edited: Edited,
  edit: ShowEdit,
): Promise<{ writes: Edited[]; template?: StoredShow }> {
  const carried = toCarry(edited, edit);
  await shareWithSeries(work, edited.before, carried.parts);
  const ownParts = await ownPartsIn(work, seriesId);

  const writes = dates.map((before) => {
    if (before.id === edited.before.id) return edited;
    const after = withInstants(before, carryTo(before, ownParts.get(before.id) ?? [], carried));
    checkTimes(after, work.now(), before);
    return { before, after };
  });
  await refuseDoubles(work, seriesId, writes);
  return { writes, template: series && (await carryToTemplate(work, series.template, carried)) };
}
