import fc from 'fast-check';
import { expect, test } from 'vitest';
import { wallTimeOnNight } from '@contract/nights';
import { DAY_MS, shiftDay } from '@contract/time';
import { bodyOf, signUp } from '../support/apiClient';
import { datesOf, each, openVenue, postSeries } from './steps';

const RULES = [
  'FREQ=WEEKLY',
  'FREQ=WEEKLY;INTERVAL=2;BYDAY=FR,SA',
  'FREQ=MONTHLY;BYDAY=-1FR',
  'FREQ=DAILY;COUNT=15',
];
const KINDS = [
  'rsvp',
  'rsvp',
  'retitle',
  'retitle',
  'retime',
  'retime',
  'move',
  'cancel',
  'delete',
  'wait',
  'wait',
];

const anyClock = fc.constantFrom('19:00', '21:30', '00:30', '02:30');
const anyStep = fc.record({
  kind: fc.constantFrom(...KINDS),
  // Counted from either end, so that steps meet on the same dates and on those next to the horizon.
  pick: fc.integer({ min: -3, max: 4 }),
  scope: fc.constantFrom('one', 'following'),
  nights: fc.constantFrom(0, 0, 1, -1, 3, 7, -7, 14),
  clock: anyClock,
});

async function take({ server, venue, fan }, { kind, scope, nights, clock }, date, title) {
  const path = `/shows/${date.id}`;
  const night = shiftDay(date.night, nights);
  if (kind === 'rsvp') return fan.put(`${path}/rsvp`);
  if (kind === 'retitle') return venue.patch(`${path}?scope=${scope}`, { title });
  if (kind === 'retime')
    return venue.patch(`${path}?scope=${scope}`, { startsAt: wallTimeOnNight(night, clock) });
  if (kind === 'move') return venue.post(`${path}/move`, { night });
  if (kind === 'cancel') return venue.post(`${path}/cancel?scope=${scope}`);
  if (kind === 'delete') return venue.delete(`${path}?scope=${scope}`);
  server.advanceClock((8 + Math.abs(nights)) * DAY_MS);
  await server.runJobs();
  return { status: 200 };
}

async function checkRun(scene, dates, steps, outcomes) {
  const attended = new Set();
  const ownTitles = new Map();

  for (const [turn, step] of steps.entries()) {
    const coming = dates.filter(({ startsAt }) => Date.parse(startsAt) > scene.server.now());
    const date = coming.at(step.pick);
    const isSingle = step.kind === 'move' || step.scope === 'one';
    // An owner may put a second set on a night on purpose. That is no double.
    const isTaken = (night) => dates.some((other) => other !== date && other.night === night);
    if (
      !date ||
      (['move', 'retime'].includes(step.kind) && isSingle && isTaken(shiftDay(date.night, step.nights)))
    )
      continue;

    const { status } = await take(scene, step, date, `Title ${turn}`);
    const before = dates;
    dates = await datesOf(scene.venue);
    const byId = new Map(dates.map((show) => [show.id, show]));
    if (status >= 400) {
      expect([409, 422]).toContain(status);
      expect(dates).toEqual(before);
      continue;
    }
    if (step.kind !== 'wait' || dates.length > before.length) outcomes.add(step.kind);
    if (step.kind === 'rsvp') attended.add(date.id);
    if (step.kind === 'retitle') ownTitles.set(date.id, isSingle ? `Title ${turn}` : undefined);

    expect(
      new Set(
        each(
          dates.filter(({ rsvpCount }) => rsvpCount === 1),
          'id',
        ),
      ),
    ).toEqual(attended);
    expect(new Set(each(dates, 'night')).size).toBe(dates.length);
    for (const [id, title] of ownTitles) if (title && byId.has(id)) expect(byId.get(id).title).toBe(title);
    for (const earlier of before) {
      const isReached = earlier === date || (!isSingle && earlier.startsAt > date.startsAt);
      if (step.kind === 'delete' && isReached && !byId.has(earlier.id)) continue;
      if (!isReached || earlier.status === 'cancelled') expect(byId.get(earlier.id)).toEqual(earlier);
      else expect(byId.has(earlier.id)).toBe(true);
    }
  }
  for (const id of attended) expect(bodyOf(await scene.fan.get(`/shows/${id}`)).going).toBe(true);
}

test('after any series edits, moves and cancellations, no RSVP is lost, no date is doubled and no cancelled date returns', async () => {
  const { server } = await openVenue();
  const fan = await signUp(server);
  const outcomes = new Set();
  const steps = fc.array(anyStep, { minLength: 12, maxLength: 20 });

  await fc.assert(
    fc.asyncProperty(fc.constantFrom(...RULES), anyClock, steps, async (rule, clock, steps) => {
      const venue = await signUp(server, 'venue');
      const startsAt = wallTimeOnNight(shiftDay(new Date(server.now()).toISOString().slice(0, 10), 4), clock);
      await checkRun({ server, venue, fan }, await postSeries(venue, rule, { startsAt }), steps, outcomes);
      bodyOf(await venue.patch('/me', { accountType: 'fan' }));
    }),
    { seed: 2027, numRuns: 30 },
  );
  expect(outcomes).toEqual(new Set(KINDS));
}, 120_000);
