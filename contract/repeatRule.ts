import * as z from 'zod';
import { timeField } from './fields';

/** In the order of `weekdayOf`. */
export const WEEKDAY_CODES = ['SU', 'MO', 'TU', 'WE', 'TH', 'FR', 'SA'];
const WEEKDAY = WEEKDAY_CODES.join('|');

function wholeNumber(part: string, min: number, max: number) {
  const message = `${part} must be a whole number from ${min} to ${max}${min < 0 ? ', and not 0' : ''}`;
  return z
    .string()
    .regex(/^[+-]?\d+$/, message)
    .transform(Number)
    .refine((value) => value !== 0 && value >= min && value <= max, message);
}

const listOf = <Item>(item: z.ZodType<Item, string>) =>
  z
    .string()
    .transform((list) => list.split(','))
    .pipe(z.array(item))
    .optional();

/** `FR` is every Friday, `2FR` the second of the month and `-1FR` the last. */
const weekdayPart = z
  .string()
  .regex(new RegExp(`^([+-]?[1-5])?(${WEEKDAY})$`), 'BYDAY must list days such as FR, 2FR or -1FR')
  .transform((day) => ({ weekday: WEEKDAY_CODES.indexOf(day.slice(-2)), nth: Number(day.slice(0, -2)) }));

const UNTIL_FORMAT = /^(\d{4})(\d\d)(\d\d)(?:T(\d\d)(\d\d)(\d\dZ?))?$/;
const UNTIL_MESSAGE = 'UNTIL must be a date such as 20270312';
const anyTime = timeField('UNTIL');

const untilPart = z
  .string()
  .regex(UNTIL_FORMAT, UNTIL_MESSAGE)
  .transform((text) =>
    (text.includes('T') ? text : `${text}T235959`).replace(UNTIL_FORMAT, '$1-$2-$3T$4:$5:$6'),
  )
  .refine((time) => anyTime.safeParse(time).success, UNTIL_MESSAGE);

export const SERIES_LIMITS = { dates: 400, years: 10 } as const;

const partsSchema = z.strictObject(
  {
    FREQ: z.enum(
      ['DAILY', 'WEEKLY', 'MONTHLY', 'YEARLY'],
      'A show repeats at most daily: FREQ must be DAILY, WEEKLY, MONTHLY or YEARLY',
    ),
    INTERVAL: wholeNumber('INTERVAL', 1, 366).default(1),
    COUNT: wholeNumber('The number of dates', 1, SERIES_LIMITS.dates).optional(),
    UNTIL: untilPart.optional(),
    BYDAY: listOf(weekdayPart),
    BYMONTHDAY: listOf(wholeNumber('BYMONTHDAY', -31, 31)),
    BYMONTH: listOf(wholeNumber('BYMONTH', 1, 12)),
    BYSETPOS: listOf(wholeNumber('BYSETPOS', -366, 366)),
    WKST: z.enum(WEEKDAY_CODES, 'WKST must be a day such as MO').default('MO'),
    /** Our own part: the rule's days are nights, so that `FR` at 00:30 falls on Saturday's date. */
    'X-NIGHTS': z.stringbool('X-NIGHTS must be TRUE or FALSE').default(false),
  },
  {
    error: (issue) =>
      issue.code === 'unrecognized_keys' ? `A series cannot use ${issue.keys.join(', ')}` : undefined,
  },
);

/** Reads an RRULE value of RFC 5545. The time of day is the show's own, so parts that set one are refused. */
export const repeatRuleSchema = z
  .string()
  .toUpperCase()
  .transform((text) =>
    text
      .replace(/^RRULE:|;$/g, '')
      .split(';')
      .map((part) => part.split('=')),
  )
  .refine(
    (parts) => parts.every((part) => part.length === 2),
    'Repeat must be a rule such as FREQ=WEEKLY;COUNT=6',
  )
  .refine(
    (parts) => new Set(parts.map(([name]) => name)).size === parts.length,
    'The rule gives a part twice',
  )
  .transform((parts): unknown => Object.fromEntries(parts))
  .pipe(partsSchema)
  .refine((rule) => !(rule.COUNT && rule.UNTIL), 'A rule ends by COUNT or by UNTIL, not both')
  .refine(
    ({ FREQ, BYDAY, BYMONTH }) =>
      FREQ === 'MONTHLY' || (FREQ === 'YEARLY' && BYMONTH) || !BYDAY?.some(({ nth }) => nth),
    'A numbered day such as 2FR needs FREQ=MONTHLY, or FREQ=YEARLY with BYMONTH',
  );
export type RepeatRule = z.infer<typeof repeatRuleSchema>;
