import { entriesOf } from '@/posting/entries';
import { problemsOf } from '@/posting/problems';
import { editOf, postOf } from '@/posting/requests';

const flyer = {
  url: '/media/a.jpg',
  kind: 'image',
  cardUrl: null,
  placeholder: null,
  width: 4,
  height: 5,
  lettered: false,
};

// prettier-ignore
const entriesWith = (fields = {}) => entriesOf({
  title: 'Open Mic', description: '', flyer, media: [], lineup: [], genres: [], soldOut: false, ageLimit: null,
  venueName: 'The Cellar', venueId: null, placeId: 'pin:1', address: '12 Cellar Lane', town: 'Nashville',
  approximate: false, timeZone: 'America/Chicago', ticketUrl: null, price: null,
  startsAtLocal: '2027-03-12T20:00', endsAtLocal: null, doorsAtLocal: null, timeTba: false, ...fields,
});

const problemsWith = (entries, changes) => Object.fromEntries(problemsOf({ ...entries, ...changes }));

test('doors before midnight belong to a start after it', () => {
  expect(postOf({ ...entriesWith(), doors: '23:30', start: '00:30', end: '03:00' })).toMatchObject({
    doorsAt: '2027-03-11T23:30',
    startsAt: '2027-03-12T00:30',
    endsAt: '2027-03-12T03:00',
  });
});

test('times in the wrong order are marked on their own fields', () => {
  expect(problemsWith(entriesWith(), { doors: '21:00', end: '20:00' })).toEqual({
    doors: 'Doors must open by the start',
    end: 'End must be later than the start',
  });
});

test('a festival keeps its last day when its start changes', () => {
  const festival = entriesWith({ endsAtLocal: '2027-03-14T18:00' });
  expect(editOf(festival, { ...festival, title: ' Open Mic ' })).toEqual({});
  for (const start of ['19:00', '12:00']) {
    expect(editOf(festival, { ...festival, start })).toEqual({
      startsAt: `2027-03-12T${start}`,
      endsAt: '2027-03-14T18:00',
      doorsAt: null,
    });
  }
});

test('a show with no stated time gets one only when the poster gives it', () => {
  const untimed = entriesWith({ timeTba: true });
  expect(problemsWith(untimed, {})).toEqual({});
  expect(editOf(untimed, { ...untimed, price: '$5' })).toEqual({ price: '$5' });
  expect(editOf(untimed, { ...untimed, start: '20:00' })).toMatchObject({ startsAt: '2027-03-12T20:00' });
  expect(problemsWith(untimed, { day: '2027-03-13' })).toEqual({ start: 'Choose a time' });
});

test('a repeat must suit its first date and keep a date', () => {
  const repeat = { pattern: 'weekly', weekdays: [6], ending: { kind: 'afterCount', count: 2 } };
  expect(problemsWith(entriesWith(), { repeat, skipNights: ['2027-03-12', '2027-03-13'] })).toEqual({
    repeat: 'Keep at least one date',
  });
  expect(problemsWith(entriesWith(), { repeat: { ...repeat, pattern: 'monthlyLast' } })).toEqual({
    repeat: 'Choose how it repeats from this date',
  });
});
