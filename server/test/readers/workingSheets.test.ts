import { expect, test } from 'vitest';
import { entriesOf, sheet, startsOf } from './support';

test.each(['Venue', 'Location'])('a marker under %s sets the state and leaves the name', async (header) => {
  const tour = (...venues) =>
    entriesOf(sheet(`Date,${header},City`, ...venues.map((venue, day) => `2027-03-1${day},${venue},Leeds`)));
  const entries = await tour(
    'The Shed (CANCELLED)',
    'The Shed *SOLD OUT*',
    'The Shed - HOLD',
    'DAY OFF',
    'TBC',
    'The Hold',
  );
  expect(entries).toMatchObject([
    { place: { venue: 'The Shed' }, cancelled: true, key: (await tour('The Shed'))[0].key },
    { place: { venue: 'The Shed' }, soldOut: true },
    { place: { venue: 'The Shed' }, withheld: { kind: 'tentative' } },
    { withheld: { kind: 'closure' } },
    { withheld: undefined },
    { place: { venue: 'The Hold' }, withheld: undefined },
  ]);
});

test('a word that only keeps a date free is no show', async () => {
  const titles = ['OPEN', 'Available', 'Busy', 'Holiday hours', 'Open Mic', 'Busy Bees'];
  const entries = await entriesOf(sheet('Date,Title', ...titles.map((title) => `2027-03-12,${title}`)));
  expect(entries.filter(({ withheld }) => !withheld).map(({ title }) => title)).toEqual([
    'Open Mic',
    'Busy Bees',
  ]);
});

test('"noon" does not put a sheet on the 24-hour clock', async () => {
  const rows = ['noon', '8pm', 'noon', '9:30'].map((time, day) => `2027-03-1${day},${time},Low Tide`);
  expect((await startsOf(sheet('Date,Time,Title', ...rows))).at(-1)).toBe('2027-03-13T21:30');
});

test.each([
  [['Feb 5', 'Feb 6', 'Mar 12', 'Dec 31'], '2027-12-31T20:00'],
  [['Feb 5', 'Feb 6', 'Dec 31'], '2027-12-31T20:00'],
  [['Feb 5', 'Feb 6', 'Thu Dec 31'], '2026-12-31T20:00'],
  [['Feb 6', 'Feb 5', 'Dec 31'], '2026-12-31T20:00'],
])('read in January, %j ends on %s', async (dates, last) => {
  const starts = await startsOf(sheet('Date,Title', ...dates.map((date) => `${date},Low Tide`)));
  expect(starts.at(-1)).toBe(last);
});
