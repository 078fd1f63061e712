import { expect, test } from 'vitest';
import { dayWords, marksOf, priceWords, timeWords, zoneWords } from './showWords';

test('a wall time reads as it was typed, also in the hour that the clocks skip or repeat', () => {
  const at = (startsAtLocal) => ({ startsAtLocal, endsAtLocal: '2027-11-07T03:00', timeTba: false });
  expect(timeWords(at('2027-03-14T02:30'), 'en-GB')).toBe('02:30');
  expect(timeWords(at('2027-11-07T01:30'), 'en-US', { hasEnd: true })).toBe('1:30\u00a0AM – 3:00\u00a0AM');
  expect(timeWords({ ...at('2027-03-14T20:00'), timeTba: true }, 'en-GB', { hasEnd: true })).toBe('Time TBA');
});

test.each([
  ['en-GB', 'Fri 12 Mar', 'Fri 12 Mar 2027'],
  ['en-IE', 'Fri 12 Mar', 'Fri 12 Mar 2027'],
  ['en-US', 'Fri, Mar 12', 'Fri, Mar 12, 2027'],
])('in %s a date is punctuated alike with its year and without', (locale, plain, withYear) => {
  expect(dayWords('2027-03-12', locale)).toBe(plain);
  expect(dayWords('2027-03-12', locale, { hasYear: true })).toBe(withYear);
});

test('a zone is named by the town, or else by its own city', () => {
  expect(zoneWords({ town: 'Nashville, Tennessee, US', timeZone: 'America/Chicago' })).toBe('Nashville time');
  expect(zoneWords({ town: '', timeZone: 'America/Argentina/Buenos_Aires' })).toBe('Buenos Aires time');
});

test('only a price of nothing reads Free', () => {
  expect(['$0', 'no cover', 'Free before 9, $5 after'].map(priceWords)).toEqual([
    'Free',
    'Free',
    'Free before 9, $5 after',
  ]);
});

test('a show that is off is neither on now nor sold out', () => {
  const show = { startsAt: '2027-03-12T20:00:00.000Z', endsAt: null, soldOut: true };
  const marks = ['active', 'cancelled', 'hidden'].map((status) =>
    marksOf({ ...show, status }, Date.parse(show.startsAt)),
  );
  expect(marks).toEqual([['On now', 'Sold out'], ['Cancelled'], ['Hidden']]);
});
