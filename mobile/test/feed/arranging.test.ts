import { getCalendars } from 'expo-localization';
import { amended, covers, narrowedTo } from '@/feed/lastFeed';
import { tonightAt } from '@/feed/listing';
import { rowsOf } from '@/feed/rows';
import { steadyRows } from '@/feed/steadyRows';
import { sayDistance, sayTime } from '@/utils/readerWords';

jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'en-GB', regionCode: 'GB', measurementSystem: 'uk' }],
  getCalendars: jest.fn(),
}));

const FRIDAY = '2027-03-12';
const AREA = { lat: 0, lng: 0, km: 25 };
const window = { tonight: FRIDAY, tonightEndsAt: '2027-03-13T05:00:00.000Z' };
const at = (time) => Date.parse(`2027-03-${time}Z`);

const showAt = (id, time, night = `2027-03-${time.slice(0, 2)}`) => ({
  ...{ id, title: id, venueName: 'Hall', lineup: [], genres: [], price: null, lat: 0, lng: 0, version: 1 },
  ...{ night, startsAt: new Date(at(time)).toISOString(), endsAt: null },
});
const [early, smallHours, saturday, sunday] = [
  showAt('early', '12T19:00'),
  showAt('smallHours', '13T00:30', FRIDAY),
  showAt('saturday', '13T20:00'),
  showAt('sunday', '14T20:00'),
];
const ALL = [early, smallHours, saturday, sunday];

const rowsAt = (now, shows) =>
  rowsOf({ shows, markedIds: [], hasMore: false, isUnfolded: false, tonight: tonightAt(window, now), now });
const namesOf = (rows) => rows.slice(1).map((row) => row.show?.id ?? row.night ?? row.kind);

test('each show sits once under its night, and the night turns at 05:00 with no server to ask', () => {
  const weekend = ['2027-03-13', 'saturday', '2027-03-14', 'sunday'];
  expect(namesOf(rowsAt(at('12T19:00'), ALL))).toEqual(['onNow', 'early', FRIDAY, 'smallHours', ...weekend]);
  expect(namesOf(rowsAt(at('13T05:00'), ALL))).toEqual(weekend);
  expect(['13T04:59', '13T05:00', '15T04:00'].map((time) => tonightAt(window, at(time)))).toEqual([
    FRIDAY,
    '2027-03-13',
    '2027-03-14',
  ]);
});

test('the feed kept on the phone answers the date filters, and loses a show that was removed', () => {
  const last = { shows: ALL, window, followedIds: [] };
  const idsFor = (dates, time) => narrowedTo({ ...AREA, ...dates }, last, at(time)).shows.map(({ id }) => id);
  expect(idsFor({ when: 'tonight' }, '12T20:00')).toEqual(['early', 'smallHours']);
  expect(idsFor({ when: 'tonight' }, '13T12:00')).toEqual(['saturday']);
  expect(idsFor({ from: '2027-03-14', to: '2027-03-20' }, '12T20:00')).toEqual(['sunday']);
  expect(amended(last, [{ id: 'early', show: null }]).shows).toEqual(ALL.slice(1));
});

test('the kept feed covers the same filters and narrower ones, but no wider', () => {
  const jazz = { ...AREA, genres: ['jazz'] };
  const asked = [
    jazz,
    { ...jazz, km: 5, free: true },
    AREA,
    { ...jazz, km: 26 },
    { ...AREA, genres: ['jazz', 'soul'] },
  ];
  expect(asked.map((filters) => covers({ filters: jazz }, filters))).toEqual([
    true,
    true,
    false,
    false,
    false,
  ]);
});

test('shows on now fold only to make room for those yet to start', () => {
  const playing = ['a', 'b', 'c'].map((id) => showAt(id, '12T19:00'));
  expect(namesOf(rowsAt(at('12T20:00'), [...playing, smallHours]))).toEqual([
    'onNow',
    'fold',
    FRIDAY,
    'smallHours',
  ]);
  expect(namesOf(rowsAt(at('12T20:00'), playing))).toEqual(['onNow', 'a', 'b', 'c']);
});

test('a card that leaves the screen leaves a gap under its heading, until that is out of view', () => {
  const now = at('12T12:00');
  const settle = (inView, shows) =>
    steadyRows(
      inView.map((row) => ({ row, height: 139 })),
      rowsAt(now, shows),
      shows,
      now,
    );
  const remaining = [early, smallHours, sunday];
  const held = settle(rowsAt(now, ALL), remaining);
  expect(namesOf(held)).toEqual([FRIDAY, 'early', 'smallHours', '2027-03-13', 'gap', '2027-03-14', 'sunday']);
  expect(settle(held, remaining)).toEqual(held);
  expect(settle(held.slice(0, 3), remaining)).toEqual(rowsAt(now, remaining));
});

test('a phone with stale zone rules names no zone for a show in its own', () => {
  const show = {
    startsAt: '2027-01-16T03:00:00.000Z',
    startsAtLocal: '2027-01-15T20:00',
    timeZone: 'America/Vancouver',
  };
  const readIn = (timeZone, minutesBehind) => {
    getCalendars.mockReturnValue([{ timeZone }]);
    jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValueOnce(minutesBehind);
    return sayTime(show);
  };
  expect(readIn('America/Vancouver', 480)).toBe('20:00');
  expect(readIn('America/Phoenix', 420)).toBe('20:00');
  expect(readIn('America/Los_Angeles', 480)).toBe('20:00 Vancouver time');
});

test('a British phone reads miles', () => {
  expect([0, 5, 40].map(sayDistance)).toEqual(['<0.1 mi', '3.1 mi', '25 mi']);
});
