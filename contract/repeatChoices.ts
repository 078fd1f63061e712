import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import * as z from 'zod';
import { placeInMonth } from './repeatNights';
import { WEEKDAY_CODES } from './repeatRule';
import { weekdayOf } from './time';
import type { Day } from './time';

/** What the repeat picker holds. `planSeries` judges the rule that it makes. */
export const repeatChoicesSchema = z.object({
  pattern: z.enum(['weekly', 'fortnightly', 'monthlyDate', 'monthlyNth', 'monthlyLast']),
  /** Nights of the week, 0 being Sunday. None means that of the first date. */
  weekdays: z.array(z.number()),
  ending: z.discriminatedUnion('kind', [
    z.object({ kind: z.literal('never') }),
    z.object({ kind: z.literal('onDate'), lastNight: z.string() }),
    z.object({ kind: z.literal('afterCount'), count: z.number() }),
  ]),
});
export type RepeatChoices = z.infer<typeof repeatChoicesSchema>;

const ORDINALS = ['First', 'Second', 'Third', 'Fourth'];

/** The patterns that can begin on this night. A fourth Friday that is also the last offers both. */
export function patternsFrom(night: Day): { value: RepeatChoices['pattern']; label: string }[] {
  const { nth, nthFromEnd } = placeInMonth(new Date(night));
  const worded = (pattern: string) => format(parseISO(night), pattern);
  const ordinal = ORDINALS[nth - 1];
  const patterns: ReturnType<typeof patternsFrom> = [
    { value: 'weekly', label: 'Every week' },
    { value: 'fortnightly', label: 'Every second week' },
    { value: 'monthlyDate', label: `Monthly on the ${worded('do')}` },
  ];
  if (ordinal) patterns.push({ value: 'monthlyNth', label: `${ordinal} ${worded('EEEE')} of the month` });
  if (nthFromEnd === -1)
    patterns.push({ value: 'monthlyLast', label: `Last ${worded('EEEE')} of the month` });
  return patterns;
}

function patternPart({ pattern, weekdays }: RepeatChoices, night: Day): string {
  const { date, nth } = placeInMonth(new Date(night));
  const ownDay = WEEKDAY_CODES[weekdayOf(night)];
  const days = WEEKDAY_CODES.filter((_code, weekday) => weekdays.includes(weekday)).join(',') || ownDay;
  return {
    weekly: `FREQ=WEEKLY;BYDAY=${days}`,
    // The fortnight is counted from the first date, so that a Sunday and the Monday after it stay together.
    fortnightly: `FREQ=WEEKLY;INTERVAL=2;BYDAY=${days};WKST=${ownDay}`,
    monthlyDate: `FREQ=MONTHLY;BYMONTHDAY=${date}`,
    monthlyNth: `FREQ=MONTHLY;BYDAY=${nth > ORDINALS.length ? -1 : nth}${ownDay}`,
    monthlyLast: `FREQ=MONTHLY;BYDAY=-1${ownDay}`,
  }[pattern];
}

function endingPart({ ending }: RepeatChoices): string {
  if (ending.kind === 'afterCount') return `;COUNT=${ending.count}`;
  return ending.kind === 'onDate' ? `;UNTIL=${ending.lastNight.replaceAll('-', '')}` : '';
}

/** The `repeat` of a post whose first date is on this night. */
export const ruleOfChoices = (choices: RepeatChoices, night: Day): string =>
  `${patternPart(choices, night)}${endingPart(choices)};X-NIGHTS=TRUE`;
