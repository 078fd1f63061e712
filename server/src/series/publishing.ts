import { v7 as newId } from 'uuid';
import { nightOf } from '@contract/nights';
import { fillHorizonOf, planSeries } from '@contract/series';
import type { NewShow } from '@contract/showInput';
import { namesInstant } from '@contract/time';
import type { Day } from '@contract/time';
import type { Work } from '../context';
import { invalid } from '../http/failure';
import { newShow } from '../shows/storedShow';
import type { StoredShow } from '../shows/storedShow';
import { wallTimeAt } from '../zones';
import { hoursOf, timesOfDate, typedWallTimes, wallTimesOn } from './hours';
import { saveOpenSeries } from './openSeries';

/** Copies of a show, each at its wall times on another night. */
export function datesOn(nights: Day[], template: StoredShow, now: number): StoredShow[] {
  const hours = hoursOf(template);
  return nights.map((night) =>
    newShow(now, { ...template, ...timesOfDate(template.timeZone, wallTimesOn(night, hours)) }),
  );
}

/** Begins a series, and gives its first dates for the caller to save. */
export async function beginSeries(
  work: Work,
  draft: StoredShow,
  repeat: string,
  post: NewShow,
): Promise<StoredShow[]> {
  const id = newId();
  const template = { ...draft, ...typedWallTimes(draft, post), seriesId: id };
  const { timeZone, ownerId, startsAtLocal: firstStart } = template;
  const tonight = nightOf(wallTimeAt(work.now(), timeZone));
  const plan = planSeries(repeat, firstStart, tonight, (time) =>
    namesInstant(time) ? wallTimeAt(Date.parse(time), timeZone) : time,
  );
  if (plan.problem !== undefined) throw invalid({ repeat: plan.problem });

  const { skipNights = [] } = post;
  const nights = plan.nights.filter((night) => !skipNights.includes(night));
  if (nights.length === 0) throw invalid({ skipNights: 'Keep at least one date' });

  const firstNight = nightOf(firstStart);
  if (plan.isOpenEnded) {
    const filledThrough = firstNight > fillHorizonOf(tonight) ? firstNight : fillHorizonOf(tonight);
    await saveOpenSeries(work, {
      id,
      ownerId,
      rule: plan.rule,
      firstStart,
      skipNights,
      template,
      filledThrough,
    });
  }
  // The first date keeps the exact instants that were sent.
  const exact = nights[0] === firstNight ? [{ ...draft, seriesId: id }] : [];
  return [...exact, ...datesOn(nights.slice(exact.length), template, work.now())];
}
