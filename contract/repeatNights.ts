import { nightOf } from './nights';
import { WEEKDAY_CODES } from './repeatRule';
import type { RepeatRule } from './repeatRule';
import { DAY_MS, clockOf, dayOf, msToWallTime, shiftDay, wallTimeOf } from './time';
import type { Day, WallTime } from './time';

/** What a rule leaves unsaid is taken from its first day. */
function completed(rule: RepeatRule, first: Date): RepeatRule {
  if (rule.BYDAY || rule.BYMONTHDAY || rule.FREQ === 'DAILY') return rule;
  if (rule.FREQ === 'WEEKLY') return { ...rule, BYDAY: [{ weekday: first.getUTCDay(), nth: 0 }] };
  const months = rule.FREQ === 'YEARLY' ? [first.getUTCMonth() + 1] : undefined;
  return { ...rule, BYMONTHDAY: [first.getUTCDate()], BYMONTH: rule.BYMONTH ?? months };
}

/** A day's place in its month, counted from the start (1 up) and from the end (-1 down). */
export function placeInMonth(day: Date) {
  const date = day.getUTCDate();
  const daysLeft = new Date(Date.UTC(day.getUTCFullYear(), day.getUTCMonth() + 1, 0)).getUTCDate() - date + 1;
  return { date, dateFromEnd: -daysLeft, nth: Math.ceil(date / 7), nthFromEnd: -Math.ceil(daysLeft / 7) };
}

function fits({ BYMONTH, BYMONTHDAY, BYDAY }: RepeatRule, day: Date): boolean {
  const { date, dateFromEnd, nth, nthFromEnd } = placeInMonth(day);
  return (
    (BYMONTH?.includes(day.getUTCMonth() + 1) ?? true) &&
    (BYMONTHDAY?.some((wanted) => wanted === date || wanted === dateFromEnd) ?? true) &&
    (BYDAY?.some(
      (wanted) => wanted.weekday === day.getUTCDay() && [0, nth, nthFromEnd].includes(wanted.nth),
    ) ??
      true)
  );
}

/** Where the day, week, month or year begins that is `index` after the first day's own. */
function startOfPeriod({ FREQ, WKST }: RepeatRule, first: Date, index: number): number {
  if (FREQ === 'YEARLY') return Date.UTC(first.getUTCFullYear() + index, 0);
  if (FREQ === 'MONTHLY') return Date.UTC(first.getUTCFullYear(), first.getUTCMonth() + index);
  const intoWeek = (first.getUTCDay() - WEEKDAY_CODES.indexOf(WKST) + 7) % 7;
  return first.getTime() + (FREQ === 'DAILY' ? index : 7 * index - intoWeek) * DAY_MS;
}

function daysOfPeriod(rule: RepeatRule, first: Date, index: number): Day[] {
  const days: Day[] = [];
  const end = startOfPeriod(rule, first, index + 1);
  for (let ms = startOfPeriod(rule, first, index); ms < end; ms += DAY_MS) {
    if (fits(rule, new Date(ms))) days.push(dayOf(msToWallTime(ms)));
  }
  return days.filter(
    (_day, at) => rule.BYSETPOS?.some((wanted) => wanted === at + 1 || wanted === at - days.length) ?? true,
  );
}

/** The first day always counts, as DTSTART does, even if the rule would not give it. */
function* daysOf(rule: RepeatRule, firstDay: Day, lastDay: Day): Generator<Day> {
  const first = new Date(firstDay);
  const whole = completed(rule, first);
  yield firstDay;
  for (let index = 0; startOfPeriod(rule, first, index) <= Date.parse(lastDay); index += rule.INTERVAL) {
    yield* daysOfPeriod(whole, first, index).filter((day) => day > firstDay && day <= lastDay);
  }
}

/**
 * The nights of a series, up to `lastNight`. A plain rule names calendar dates, as in any calendar file. It names
 * nights if it says so, or if it fits the first show's night but not its date. UNTIL must be a wall time here.
 */
export function nightsOfRule(rule: RepeatRule, start: WallTime, lastNight: Day): Day[] {
  const [date, night] = [dayOf(start), nightOf(start)];
  const namesNights = rule['X-NIGHTS'] || (fits(rule, new Date(night)) && !fits(rule, new Date(date)));
  const daysAhead = namesNights || date === night ? 0 : 1;
  const { COUNT, UNTIL } = rule;

  const nights: Day[] = [];
  for (const day of daysOf(rule, shiftDay(night, daysAhead), shiftDay(lastNight, daysAhead))) {
    if (UNTIL && wallTimeOf(day, clockOf(start)) > UNTIL) break;
    if (nights.push(daysAhead ? shiftDay(day, -1) : day) === COUNT) break;
  }
  return nights;
}
