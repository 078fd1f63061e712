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
  const titles = ['OPEN', 'Available', 'Busy', 'TBD', '???', '-', 'Holiday hours', 'Open Mic', 'Busy Bees'];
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

test('a night with its usual time and no act yet is no show', async () => {
  const file = sheet('Date,Time,Band,Cover', '2027-03-12,9pm,Low Tide,$5', '2027-03-13,9pm,,$5');
  expect(await entriesOf(file)).toMatchObject([{ withheld: undefined }, { withheld: { kind: 'unbooked' } }]);
});

test.each([
  ['Contract Link', 'https://files.test/contract'],
  ['Stage Plot URL', 'https://files.test/plot'],
  ['Artist Cost', '$400'],
  ['Production Cost', '$150'],
  ['Band Address', '5 Home St'],
  ['Band City', 'Memphis'],
  ['From', 'Memphis'],
  ['Advance', 'Done'],
  ['Offer Date', '2027-01-15'],
  ['Opener Time', '7pm'],
  ['Dinner Time', '6pm'],
])('the booker’s own column %s changes nothing in the show', async (header, cell) => {
  const [headers, cells] = ['Show Date,Start,Band', '2027-03-12,9pm,Low Tide'];
  expect(await entriesOf(sheet(`${header},${headers}`, `${cell},${cells}`))).toEqual(
    await entriesOf(sheet(headers, cells)),
  );
});

test('Outlook’s sensitivity keeps a row private', async () => {
  const file = sheet(
    'Subject,Start Date,Sensitivity',
    'Low Tide,2027-03-12,Normal',
    'Dentist,2027-03-13,Confidential',
  );
  expect(await entriesOf(file)).toMatchObject([{ withheld: undefined }, { withheld: { kind: 'private' } }]);
});

test.each([
  'The Shed, Austin, TX',
  'The Shed, 12 Elm St, Austin, TX',
  'The Shed - Austin, TX',
  'The Shed (Austin, TX)',
  'Austin, TX @ The Shed',
])('the lone venue cell %j gives the town too', async (cell) => {
  expect(await entriesOf(sheet('Date\tVenue', `2027-03-12\t${cell}`))).toMatchObject([
    { place: { venue: 'The Shed', town: 'Austin', region: 'TX' } },
  ]);
});
