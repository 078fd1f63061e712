import { expect, test } from 'vitest';
import { reportFromStrangers, signUpModerator } from '../moderation/steps';
import { bodyOf, signUp } from '../support/apiClient';
import { datesOf, each, messagesOf, openVenue, postSeries, runJobsAt } from './steps';

test('each date is a show at the same wall time, across both clock changes', async () => {
  const { venue } = await openVenue();
  const dates = await postSeries(venue, 'FREQ=WEEKLY;COUNT=52', {
    doorsAt: '2027-02-05T19:00',
    endsAt: '2027-02-06T01:00',
  });
  expect(new Set(each(dates, 'id')).size).toBe(52);
  const clocks = dates.map((date) =>
    [date.doorsAtLocal, date.startsAtLocal, date.endsAtLocal].map((time) => time.slice(11)).join(),
  );
  expect([...new Set(clocks)]).toEqual(['19:00,20:00,01:00']);
  expect(
    each(
      [5, 6, 39, 40].map((at) => dates[at]),
      'startsAt',
    ),
  ).toEqual([
    '2027-03-13T02:00:00.000Z',
    '2027-03-20T01:00:00.000Z',
    '2027-11-06T01:00:00.000Z',
    '2027-11-13T02:00:00.000Z',
  ]);
});

test('a time that the clocks skip moves on that night alone, and its end stays after it', async () => {
  const { venue } = await openVenue();
  const through = await postSeries(venue, 'FREQ=WEEKLY;COUNT=3', {
    startsAt: '2027-03-07T02:30',
    endsAt: '2027-03-07T03:15',
  });
  expect(each(through, 'startsAtLocal')).toEqual([
    '2027-03-07T02:30',
    '2027-03-14T03:30',
    '2027-03-21T02:30',
  ]);
  expect(through[1].endsAtLocal).toBe('2027-03-14T04:15');
  const from = await postSeries(venue, 'FREQ=WEEKLY;COUNT=2', { startsAt: '2027-03-14T02:30' });
  expect(each(from, 'startsAtLocal')).toEqual(['2027-03-14T03:30', '2027-03-21T02:30']);
});

test('an UNTIL in UTC is an instant', async () => {
  const { venue } = await openVenue();
  expect(await postSeries(venue, 'FREQ=WEEKLY;UNTIL=20270220T015959Z')).toHaveLength(2);
  expect(await postSeries(venue, 'FREQ=WEEKLY;UNTIL=20270220T020000Z')).toHaveLength(3);
});

test('dates can be left out, the first too, and a retry makes no second series', async () => {
  const { server, venue } = await openVenue();
  const fan = await signUp(server);
  bodyOf(await fan.put(`/follows/${venue.id}`));
  const body = await venue.showFields({
    startsAt: '2027-02-05T20:00',
    repeat: 'FREQ=WEEKLY;COUNT=4',
    skipNights: ['2027-02-05', '2027-02-19'],
  });
  const post = async () =>
    bodyOf(await venue.call('POST', '/shows', { body, headers: { 'idempotency-key': 'once' } }));
  const [first, again] = await Promise.all([post(), post()]);

  expect([first.night, again.id]).toEqual(['2027-02-12', first.id]);
  expect(each(await datesOf(venue), 'night')).toEqual(['2027-02-12', '2027-02-26']);
  expect(await messagesOf(fan)).toEqual(['The Cellar posted 2 new shows']);
});

test('a bad rule or scope gets a 422 that names the field, and makes nothing', async () => {
  const { venue } = await openVenue();
  for (const [fields, field] of [
    [{ repeat: 'FREQ=MINUTELY' }, 'repeat'],
    [{ repeat: 'weekly' }, 'repeat'],
    [{ repeat: 'FREQ=WEEKLY;COUNT=1', skipNights: ['2027-02-05'] }, 'skipNights'],
  ]) {
    const { status, body } = await venue.post(
      '/shows',
      await venue.showFields({ startsAt: '2027-02-05T20:00', ...fields }),
    );
    expect([status, ...Object.keys(body.error.fields)]).toEqual([422, field]);
  }
  expect(await datesOf(venue)).toEqual([]);
  expect((await venue.post('/shows/any/cancel?scope=all')).body.error.fields).toHaveProperty('scope');
});

test('an open series is filled six months ahead, once, and no removed date comes back', async () => {
  const { server, venue } = await openVenue();
  const fan = await signUp(server);
  const dates = await postSeries(venue, 'FREQ=WEEKLY', { skipNights: ['2027-07-09', '2027-08-13'] });
  bodyOf(await fan.put(`/follows/${venue.id}`));
  expect(dates.at(-1).night).toBe('2027-07-30');
  bodyOf(await venue.delete(`/shows/${dates.at(-1).id}`));
  bodyOf(await venue.post(`/shows/${dates.at(-2).id}/cancel`));
  bodyOf(await venue.post(`/shows/${dates.at(-3).id}/move`, { night: '2027-08-20' }));

  await runJobsAt(server, '2027-03-01');
  await server.restart();
  await runJobsAt(server, '2027-03-02');
  const summer = (await datesOf(venue)).filter(({ night }) => night > '2027-07');
  expect(summer.map(({ night, status }) => `${night} ${status}`)).toEqual([
    '2027-07-02 active',
    '2027-07-23 cancelled',
    '2027-08-06 active',
    '2027-08-20 active',
    '2027-08-27 active',
  ]);
  expect(await messagesOf(fan)).toEqual([]);
});

test('after a year switched off, the server makes the coming dates and none for the past', async () => {
  const { server, venue } = await openVenue();
  const { length } = await postSeries(venue, 'FREQ=WEEKLY;INTERVAL=2');
  await runJobsAt(server, '2028-02-01');
  const added = each((await datesOf(venue)).slice(length), 'night');
  expect([added.length, added[0], added.at(-1)]).toEqual([13, '2028-02-04', '2028-07-21']);
});

test.each(
  Object.entries({
    'is cancelled': ({ venue }, date) => venue.post(`/shows/${date.id}/cancel?scope=following`),
    'is deleted': ({ venue }, date) => venue.delete(`/shows/${date.id}?scope=following`),
    'belongs to a fan': ({ venue }) => venue.patch('/me', { accountType: 'fan' }),
    'has lost its owner': ({ venue }) => venue.delete('/me'),
    'has a hidden owner': async ({ server, venue }) => {
      const [report] = await reportFromStrangers(server, venue, 1);
      return (await signUpModerator(server)).post(`/reports/${report.id}/hide`);
    },
  }),
)('a series that %s makes no more dates', async (_state, bringAbout) => {
  const scene = await openVenue();
  const dates = await postSeries(scene.venue, 'FREQ=WEEKLY');
  bodyOf(await bringAbout(scene, dates[3]));
  await runJobsAt(scene.server, '2027-04-01');
  const later = scene.server.context.db
    .selectFrom('shows')
    .select('night')
    .where('night', '>', dates.at(-1).night);
  expect(await later.execute()).toEqual([]);
});
