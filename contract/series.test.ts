import fc from 'fast-check';
import { RRuleTemporal } from 'rrule-temporal';
import { expect, test } from 'vitest';
import { patternsFrom, ruleOfChoices } from './repeatChoices';
import { planSeries } from './series';
import { shiftDay } from './time';

const TONIGHT = '2027-01-01';
const nightsOf = (rule, start) =>
  planSeries(rule, start, TONIGHT)
    .nights.map((night) => night.slice(5))
    .join(' ');

test.each([
  ['FREQ=WEEKLY;COUNT=3', '2027-01-29T20:00', '01-29 02-05 02-12'],
  ['rrule:freq=weekly;count=2;', '2027-01-29T20:00', '01-29 02-05'],
  ['FREQ=DAILY;UNTIL=20270131', '2027-01-29T20:00', '01-29 01-30 01-31'],
  ['FREQ=DAILY;UNTIL=20270131T195959', '2027-01-29T20:00', '01-29 01-30'],
  ['FREQ=MONTHLY;COUNT=3', '2027-01-31T20:00', '01-31 03-31 05-31'],
  ['FREQ=WEEKLY;BYDAY=TU;COUNT=3', '2027-01-29T20:00', '01-29 02-02 02-09'],
  // These start at 00:30 on a Saturday, which is Friday night.
  ['FREQ=WEEKLY;COUNT=2', '2027-01-30T00:30', '01-29 02-05'],
  ['FREQ=WEEKLY;BYDAY=SA;COUNT=2', '2027-01-30T00:30', '01-29 02-05'],
  ['FREQ=WEEKLY;BYDAY=FR;COUNT=2', '2027-01-30T00:30', '01-29 02-05'],
  ['FREQ=WEEKLY;BYDAY=FR,SA;COUNT=3', '2027-01-30T00:30', '01-29 02-04 02-05'],
  ['FREQ=WEEKLY;BYDAY=FR,SA;COUNT=3;X-NIGHTS=TRUE', '2027-01-30T00:30', '01-29 01-30 02-05'],
  ['FREQ=MONTHLY;COUNT=3', '2027-05-01T00:30', '04-30 05-31 06-30'],
])('%s from %s', (rule, start, nights) => expect(nightsOf(rule, start)).toBe(nights));

test.each([
  ['weekly', [2, 5], '02-26 03-02 03-05 03-09'],
  ['weekly', [], '02-26 03-05 03-12 03-19'],
  ['fortnightly', [5, 1], '02-26 03-01 03-12 03-15'],
  ['monthlyDate', [], '02-26 03-26 04-26 05-26'],
  ['monthlyNth', [], '02-26 03-26 04-23 05-28'],
  ['monthlyLast', [], '02-26 03-26 04-30 05-28'],
])('the choice %s %j gives the same nights before and after midnight', (pattern, weekdays, nights) => {
  const endings = [
    { kind: 'afterCount', count: 4 },
    { kind: 'onDate', lastNight: `2027-${nights.slice(-5)}` },
  ];
  for (const ending of endings) {
    const rule = ruleOfChoices({ pattern, weekdays, ending }, '2027-02-26');
    expect(nightsOf(rule, '2027-02-26T21:00')).toBe(nights);
    expect(nightsOf(rule, '2027-02-27T00:30')).toBe(nights);
  }
});

test('fourth and last are separate choices, each offered where it fits', () => {
  const monthly = (night) =>
    patternsFrom(night)
      .slice(3)
      .map(({ label }) => label.replace(' of the month', ''));
  expect(monthly('2027-02-26')).toEqual(['Fourth Friday', 'Last Friday']);
  expect(monthly('2027-01-22')).toEqual(['Fourth Friday']);
  expect(monthly('2027-01-29')).toEqual(['Last Friday']);
});

test('a series with no end is planned six months ahead, and always has its first date', () => {
  const { nights, isOpenEnded } = planSeries('FREQ=WEEKLY', '2027-01-08T20:00', TONIGHT);
  expect([nights.length, nights.at(-1), isOpenEnded]).toEqual([26, '2027-07-02', true]);
  expect(nightsOf('FREQ=WEEKLY', '2027-12-03T20:00')).toBe('12-03');
});

test.each([
  ['every friday', 'such as FREQ=WEEKLY'],
  ['COUNT=3', 'FREQ must be'],
  ['FREQ=HOURLY', 'at most daily'],
  ['FREQ=SECONDLY;COUNT=3', 'at most daily'],
  ['FREQ=DAILY;BYHOUR=19,22', 'cannot use BYHOUR'],
  ['FREQ=WEEKLY;INTERVAL=0', 'INTERVAL'],
  ['FREQ=WEEKLY;COUNT=0', 'from 1 to 400'],
  ['FREQ=WEEKLY;COUNT=999999999', 'from 1 to 400'],
  ['FREQ=WEEKLY;COUNT=2;COUNT=3', 'twice'],
  ['FREQ=WEEKLY;COUNT=2;UNTIL=20280101', 'not both'],
  ['FREQ=WEEKLY;BYDAY=XX', 'BYDAY'],
  ['FREQ=WEEKLY;BYDAY=2FR', 'needs FREQ=MONTHLY'],
  ['FREQ=WEEKLY;UNTIL=20270230', 'UNTIL must be'],
  ['FREQ=WEEKLY;UNTIL=20270101', 'ends before its first date'],
  ['FREQ=DAILY;UNTIL=21990101', 'at most 400 dates'],
  ['FREQ=YEARLY;BYMONTH=2;BYMONTHDAY=30', 'no date after the first'],
  ['FREQ=YEARLY;BYMONTH=2;BYMONTHDAY=30;COUNT=2', 'within 10 years'],
])('%s is refused', (rule, cause) => {
  expect(planSeries(rule, '2027-01-29T20:00', TONIGHT).problem).toContain(cause);
});

test('plain rules give the dates that a calendar library gives', () => {
  const codes = ['MO', 'TU', 'WE', 'TH', 'FR', 'SA', 'SU'];
  const weekday = fc.constantFrom(...codes);
  const weekdays = fc.subarray(codes, { minLength: 1 });
  const nth = fc.constantFrom(1, 2, 4, 5, -1, -2);
  const pattern = fc.oneof(
    fc.constantFrom('DAILY', 'WEEKLY', 'MONTHLY', 'YEARLY'),
    fc.tuple(weekdays, weekday).map(([days, first]) => `WEEKLY;BYDAY=${days};WKST=${first}`),
    fc.tuple(nth, weekday).map((day) => `MONTHLY;BYDAY=${day.join('')}`),
    fc.subarray([1, 13, 29, 31, -1, -30], { minLength: 1 }).map((dates) => `MONTHLY;BYMONTHDAY=${dates}`),
    fc.tuple(weekdays, nth).map(([days, place]) => `MONTHLY;BYDAY=${days};BYSETPOS=${place}`),
    fc.tuple(nth, weekday).map((day) => `YEARLY;BYMONTH=3,10;BYDAY=${day.join('')}`),
  );
  fc.assert(
    fc.property(pattern, fc.integer({ min: 1, max: 3 }), fc.nat(700), (frequency, interval, offset) => {
      const first = shiftDay(TONIGHT, offset);
      const compact = (day) => day.replaceAll('-', '');
      const rule = `FREQ=${frequency};INTERVAL=${interval};UNTIL=${compact(shiftDay(first, 380))}T230000Z`;
      const theirs = new RRuleTemporal({ rruleString: `DTSTART:${compact(first)}T200000Z\nRRULE:${rule}` })
        .all()
        .map((time) => time.toPlainDate().toString());
      expect(planSeries(rule, `${first}T20:00`, TONIGHT).nights).toEqual([...new Set([first, ...theirs])]);
    }),
    { seed: 4, numRuns: 150 },
  );
});
