import { expect, test } from 'vitest';
import { dayWords, marksOf, priceWords, timeWords, zoneWords } from './showWords';

const plain = (text) => text.replace(/,?\s/g, ' ');

test('a wall time reads as it was typed, also in the hour that the clocks skip or repeat', () => {
  const at = (startsAtLocal) => ({ startsAtLocal, endsAtLocal: '2027-11-07T03:00', timeTba: false });
  expect(timeWords(at('2027-03-14T02:30'), 'en-GB')).toBe('02:30');
  expect(plain(timeWords(at('2027-11-07T01:30'), 'en-US', { hasEnd: true }))).toBe('1:30 AM – 3:00 AM');
  expect(timeWords({ ...at('2027-03-14T20:00'), timeTba: true }, 'en-GB', { hasEnd: true })).toBe('Time TBA');
  expect(plain(dayWords('2027-03-12', 'en-GB'))).toBe('Fri 12 Mar');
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
