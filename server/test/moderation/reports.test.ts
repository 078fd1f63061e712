import { expect, test } from 'vitest';
import { signUp } from '../support/apiClient';
import { startTestServer } from '../support/testServer';
import { reportFromStrangers, reportOf, signUpModerator } from './steps';

async function aScene() {
  const server = await startTestServer();
  const [band, fan, moderator] = await Promise.all([
    signUp(server, 'band'),
    signUp(server),
    signUpModerator(server),
  ]);
  const show = await band.postShow();
  return {
    server,
    band,
    fan,
    moderator,
    show,
    statusOfShow: async () => (await band.get(`/shows/${show.id}`)).body.status,
    queue: async (query?) => (await moderator.get('/reports', { status: 'open', ...query })).body,
    decide: async (report, verdict) => (await moderator.post(`/reports/${report.id}/${verdict}`)).body,
  };
}

test('a user reports a target once, and never their own', async () => {
  const { band, fan, show, statusOfShow } = await aScene();
  const answers = await Promise.all([1, 2, 3].map(() => fan.post('/reports', reportOf(show))));
  expect(answers.map(({ status }) => status).sort()).toEqual([201, 409, 409]);
  expect(await statusOfShow()).toBe('active');

  expect((await band.post('/reports', reportOf(show))).body.error.message).toBe(
    'You cannot report your own show',
  );
  expect((await fan.post('/reports', reportOf(fan))).body.error.message).toBe(
    'You cannot report your own account',
  );
  expect((await fan.post('/reports', reportOf(show, { targetType: 'user' }))).status).toBe(404);

  const bad = await fan.post('/reports', reportOf(band, { reason: 'loud', note: 'x'.repeat(501) }));
  expect(Object.keys(bad.body.error.fields)).toEqual(['reason', 'note']);
  expect(
    (await fan.post('/reports', reportOf(band, { note: ` ${'x'.repeat(500)} ` }))).body.note,
  ).toHaveLength(500);
});

test('the third report hides a show, its owner is told, and dismissed reports never count again', async () => {
  const { server, band, show, statusOfShow, queue, decide } = await aScene();
  const [first] = await reportFromStrangers(server, show, 2);
  expect(await statusOfShow()).toBe('active');
  await reportFromStrangers(server, show, 1);
  expect(await statusOfShow()).toBe('hidden');
  expect((await band.get('/me/notices')).body.notices).toMatchObject([
    { message: expect.stringContaining('hidden') },
  ]);

  expect((await decide(first, 'dismiss')).status).toBe('dismissed');
  expect((await queue()).reports).toEqual([]);
  await reportFromStrangers(server, show, 2);
  expect(await statusOfShow()).toBe('active');

  await reportFromStrangers(server, show, 1);
  await decide(first, 'dismiss');
  expect(await statusOfShow()).toBe('hidden');
  expect((await queue()).reports).toHaveLength(3);
});

test('a cancelled show is still cancelled after a dismissal', async () => {
  const { server, band, show, statusOfShow, decide } = await aScene();
  const [report] = await reportFromStrangers(server, show);
  await band.post(`/shows/${show.id}/cancel`);
  expect(await statusOfShow()).toBe('hidden');
  await decide(report, 'dismiss');
  expect(await statusOfShow()).toBe('cancelled');
});

test('no dismissal brings back what a moderator hid', async () => {
  const { server, moderator, show, statusOfShow, decide } = await aScene();
  const [first, second] = await reportFromStrangers(server, show, 2);
  await decide(first, 'hide');
  expect((await decide(second, 'dismiss')).status).toBe('actioned');

  const later = (await moderator.post('/reports', reportOf(show))).body;
  expect((await decide(later, 'dismiss')).status).toBe('dismissed');
  expect(await statusOfShow()).toBe('hidden');
});

test('only a moderator hides an account, which hides its profile and shows and stops it posting', async () => {
  const { server, band, fan, show, statusOfShow, decide } = await aScene();
  const other = await (await signUp(server, 'venue')).postShow();
  await band.put(`/shows/${other.id}/rsvp`);
  const [onShow] = await reportFromStrangers(server, show, 1);
  const [onBand] = await reportFromStrangers(server, band);
  const paths = [
    `/users/${band.id}`,
    `/users/${band.id}/shows`,
    '/users?q=band',
    `/shows/${other.id}/attendees`,
    `/shows/${show.id}`,
  ];
  const sightings = () =>
    Promise.all(paths.map(async (path) => (await fan.get(path)).text.includes(band.id)));
  expect(await sightings()).not.toContain(false);

  await decide(onBand, 'hide');
  await decide(onShow, 'dismiss');

  expect(await sightings()).not.toContain(true);
  expect(await statusOfShow()).toBe('hidden');
  expect((await band.get(`/users/${band.id}`)).body).toMatchObject({ hidden: true, counts: { posted: 1 } });
  expect((await band.post('/shows', await band.showFields())).status).toBe(403);
  expect((await fan.put(`/follows/${band.id}`)).status).toBe(404);
});

test('a hidden band’s new name does not reach other people’s shows', async () => {
  const { server, band, fan, decide } = await aScene();
  const venue = await signUp(server, 'venue');
  const { id } = await venue.postShow({ lineup: [{ name: 'A band', userId: band.id }] });
  await decide((await fan.post('/reports', reportOf(band))).body, 'hide');

  expect((await band.patch('/me', { displayName: 'Cheap pills' })).status).toBe(200);
  expect((await fan.get(`/shows/${id}`)).body.lineup).toMatchObject([{ name: 'A band' }]);
});

test('the queue keeps the reports on one target together, with the content in view', async () => {
  const { server, band, fan, show, queue } = await aScene();
  const reports = [];
  for (const target of [show, band, show]) reports.push(...(await reportFromStrangers(server, target, 1)));

  const firstPage = await queue({ limit: 2 });
  const onShow = { show: { title: show.title }, account: { id: band.id } };
  expect(firstPage.reports).toMatchObject([
    { ...reports[0], ...onShow },
    { ...reports[2], ...onShow },
  ]);
  expect(await queue({ cursor: firstPage.nextCursor })).toMatchObject({
    reports: [{ ...reports[1], show: null, account: { id: band.id } }],
    nextCursor: null,
  });
  expect((await fan.get('/reports')).status).toBe(403);
  expect((await band.post(`/reports/${reports[0].id}/dismiss`)).status).toBe(403);
});

test('a report can be closed after its reporter and its show are deleted', async () => {
  const { band, fan, show, queue, decide } = await aScene();
  const report = (await fan.post('/reports', reportOf(show))).body;
  expect((await fan.delete('/me')).status).toBeLessThan(300);
  await band.delete(`/shows/${show.id}`);

  expect((await queue()).reports).toEqual([{ ...report, show: null, account: null }]);
  await decide(report, 'dismiss');
  expect((await queue()).reports).toEqual([]);
});
