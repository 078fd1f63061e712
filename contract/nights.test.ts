import { expect, test } from 'vitest';
import { nightOf, nightsOfPreset, phaseOf, wallTimeOnNight } from './nights';
import { endAfterStart } from './time';

test.each([
  ['2027-03-13T00:30', '2027-03-12'],
  ['2027-03-13T04:59', '2027-03-12'],
  ['2027-03-13T05:00', '2027-03-13'],
  ['2027-01-01T00:30', '2026-12-31'],
])('%s belongs to the night of %s', (wall, night) => {
  expect(nightOf(wall)).toBe(night);
  expect(wallTimeOnNight(night, wall.slice(11))).toBe(wall);
});

test.each([
  ['Monday', '2027-03-08', '2027-03-12'],
  ['Friday', '2027-03-12', '2027-03-12'],
  ['Saturday', '2027-03-13', '2027-03-13'],
  ['Sunday', '2027-03-14', '2027-03-14'],
])('on %s night the weekend runs to Sunday night', (_weekday, tonight, first) => {
  expect(nightsOfPreset('weekend', tonight)).toEqual({ first, last: '2027-03-14' });
});

test('the next 7 days end with the seventh night', () => {
  expect(nightsOfPreset('week', '2027-02-25')).toEqual({ first: '2027-02-25', last: '2027-03-03' });
});

test('an end earlier on the clock than the start is the next morning', () => {
  expect(endAfterStart('2027-03-31T21:00', '01:00')).toBe('2027-04-01T01:00');
  expect(endAfterStart('2027-03-31T21:00', '23:30')).toBe('2027-03-31T23:30');
});

test.each([
  ['2027-03-12T19:59:59Z', null, 'upcoming'],
  ['2027-03-12T20:00:00Z', null, 'onNow'],
  ['2027-03-13T00:00:00Z', null, 'onNow'],
  ['2027-03-13T00:00:01Z', null, 'past'],
  ['2027-03-12T21:00:01Z', '2027-03-12T21:00:00Z', 'past'],
  ['2027-03-13T05:00:00Z', '2027-03-13T06:00:00Z', 'onNow'],
])('at %s a 20:00 show that ends at %s is %s', (now, endsAt, phase) => {
  expect(phaseOf({ startsAt: '2027-03-12T20:00:00Z', endsAt }, Date.parse(now))).toBe(phase);
});
