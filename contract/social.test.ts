import { expect, test } from 'vitest';
import { reminderTime } from './social';

const show = { status: 'active', startsAt: '2027-03-12T20:00:00.000Z' } as const;
const noon = Date.parse('2027-03-12T12:00Z');

test('a reminder fires its lead time before the start', () => {
  expect(reminderTime(show, 180, noon)).toBe(Date.parse('2027-03-12T17:00Z'));
});

test('there is no reminder once its time has passed, or for a show that is off', () => {
  expect(reminderTime(show, 1440, noon)).toBeUndefined();
  expect(reminderTime({ ...show, status: 'cancelled' }, 60, noon)).toBeUndefined();
  expect(reminderTime({ ...show, status: 'hidden' }, 60, noon)).toBeUndefined();
});
