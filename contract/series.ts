import * as z from 'zod';
import { nightOf } from './nights';
import { nightsOfRule } from './repeatNights';
import { SERIES_LIMITS, repeatRuleSchema } from './repeatRule';
import type { RepeatRule } from './repeatRule';
import { dayOf, shiftDay } from './time';
import type { Day, WallTime } from './time';

const SIX_MONTHS_IN_DAYS = 184;

/** The night up to which a series with no end has its dates. */
export const fillHorizonOf = (tonight: Day): Day => shiftDay(tonight, SIX_MONTHS_IN_DAYS);

type SeriesPlan =
  { rule: RepeatRule; nights: Day[]; isOpenEnded: boolean; problem?: undefined } | { problem: string };

/**
 * The nights that publishing would make: all of them, or six months' worth of a series with no end.
 * `toWallTime` reads an UNTIL that is given in UTC.
 */
export function planSeries(
  repeat: string,
  start: WallTime,
  tonight: Day,
  toWallTime = (time: string): WallTime => time,
): SeriesPlan {
  const { data, error } = repeatRuleSchema.safeParse(repeat);
  if (!data) return { problem: [...new Set(error.issues.map(({ message }) => message))].join('. ') };
  const rule = { ...data, UNTIL: data.UNTIL && toWallTime(data.UNTIL) };
  const farthest = shiftDay(nightOf(start), SERIES_LIMITS.years * 366);

  if (!rule.COUNT && !rule.UNTIL) {
    const [, second] = nightsOfRule({ ...rule, COUNT: 2 }, start, farthest);
    if (!second) return { problem: 'This rule gives no date after the first' };
    return { rule, nights: nightsOfRule(rule, start, fillHorizonOf(tonight)), isOpenEnded: true };
  }
  const nights = nightsOfRule({ COUNT: SERIES_LIMITS.dates + 1, ...rule }, start, farthest);
  if (nights.length === 0) return { problem: 'The series ends before its first date' };
  const endsInTime = rule.UNTIL ? dayOf(rule.UNTIL) <= farthest : nights.length === rule.COUNT;
  if (endsInTime && nights.length <= SERIES_LIMITS.dates) return { rule, nights, isOpenEnded: false };
  return {
    problem: `A series with an end has at most ${SERIES_LIMITS.dates} dates, within ${SERIES_LIMITS.years} years. End it sooner, or never`,
  };
}

export const scopeQuerySchema = z.object({
  scope: z.enum(['one', 'following'], 'Choose one or following').default('one'),
});
export type SeriesScope = z.infer<typeof scopeQuerySchema>['scope'];

export const reachQuerySchema = z.object({
  action: z
    .enum(
      ['edit', 'cancel', 'delete', 'accept', 'decline', 'untag'],
      'Choose edit, cancel, delete, accept, decline or untag',
    )
    .default('edit'),
});
export type SeriesAction = z.infer<typeof reachQuerySchema>['action'];

/** What an action would reach with `scope=following`. */
export const seriesReachSchema = z.object({
  dates: z.number(),
  /** Of those, the ones that other people have RSVP'd to. Deleting cancels these instead. */
  datesWithGuests: z.number(),
  /** More dates are still to be made, and the action holds for them too. */
  isOpenEnded: z.boolean(),
});
export type SeriesReach = z.infer<typeof seriesReachSchema>;
