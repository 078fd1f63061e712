import { expect, test } from 'vitest';
import { hideAccount } from '../../src/moderation/hiding';
import { postShow } from '../../src/shows/posting';
import { NASHVILLE, hoursFromNow, signUp } from '../support/apiClient';
import { solidPng } from '../support/png';
import { startTestServer } from '../support/testServer';

test('a post comes back whole from the feed and by its id', async () => {
  const server = await startTestServer({ startAt: '2027-03-01T12:00:00Z' });
  const band = await signUp(server, 'band', { displayName: 'Wet Cement' });
  const show = await band.postShow({
    title: '  Album launch  ',
    startsAt: '2027-03-12T20:00',
    endsAt: '2027-03-13T01:00',
    doorsAt: '2027-03-12T19:00',
    lineup: [{ userId: band.id }, { name: 'The Openers' }],
    ticketUrl: 'https://tickets.example/1',
    genres: ['punk'],
  });

  expect(show).toMatchObject({
    title: 'Album launch',
    status: 'active',
    timeZone: 'America/Chicago',
    startsAt: '2027-03-13T02:00:00.000Z',
    endsAt: '2027-03-13T07:00:00.000Z',
    doorsAtLocal: '2027-03-12T19:00',
    night: '2027-03-12',
    lineup: [
      { name: 'Wet Cement', userId: band.id },
      { name: 'The Openers', userId: null },
    ],
  });
  expect((await band.get('/shows', NASHVILLE)).body.shows).toEqual([{ ...show, distanceKm: 0 }]);
  expect((await band.get(`/shows/${show.id}`)).body).toMatchObject({
    ...show,
    bands: [{ id: band.id }],
    going: false,
  });
});

test('each invalid field is named, and no show is made', async () => {
  const server = await startTestServer();
  const band = await signUp(server, 'band');
  const other = await signUp(server, 'venue');
  const mistakes = [
    ['title', ' ab '],
    ['title', 'x'.repeat(81)],
    ['title', 'nul \0 byte'],
    ['description', 'x'.repeat(1001)],
    ['ticketUrl', 'http://tickets.example'],
    ['ticketUrl', 'javascript:alert(1)'],
    ['startsAt', hoursFromNow(-1)],
    ['startsAt', '2099-02-30T20:00'],
    ['startsAt', 'next Friday'],
    ['endsAt', hoursFromNow(23)],
    ['doorsAt', hoursFromNow(25)],
    ['placeId', 'nowhere'],
    ['placeId', (await other.pinPlace()).placeId],
    ['flyerUrl', await other.uploadFlyer(solidPng({ colour: [1, 2, 3] }))],
    ['lineup', [{ userId: other.id }]],
    ['genres', ['rock', 'pop', 'jazz', 'folk']],
  ];
  for (const [field, value] of mistakes) {
    const { status, body } = await band.post('/shows', await band.showFields({ [field]: value }));
    expect([status, Object.keys(body.error?.fields ?? {})], `${field}: ${value}`).toEqual([422, [field]]);
  }
  expect((await band.get('/shows', NASHVILLE)).body.shows).toEqual([]);
});

test('an optional field can be sent empty', async () => {
  const band = await signUp(await startTestServer(), 'band');
  const show = await band.postShow({ description: null, endsAt: '', ticketUrl: ' ', price: null });
  expect(show).toMatchObject({ description: '', endsAt: null, ticketUrl: null, price: null });
});

test('a retry makes one show, and a second post of the same fields makes another', async () => {
  const band = await signUp(await startTestServer(), 'band');
  const body = await band.showFields();
  const post = (key) => band.call('POST', '/shows', { body, headers: { 'idempotency-key': key } });

  const answers = await Promise.all([post('first'), post('first'), post('first'), post('second')]);

  expect(new Set(answers.slice(0, 3).map((answer) => answer.body.id)).size).toBe(1);
  expect((await band.get('/shows', NASHVILLE)).body.shows).toHaveLength(2);
});

test('an edit over a newer one is refused, but an RSVP makes no edit stale', async () => {
  const server = await startTestServer();
  const [band, fan] = [await signUp(server, 'band'), await signUp(server)];
  const { id, version } = await band.postShow();
  await fan.put(`/shows/${id}/rsvp`);

  expect((await band.patch(`/shows/${id}`, { title: 'First edit', version })).status).toBe(200);
  expect((await band.patch(`/shows/${id}`, { title: 'Second edit', version })).status).toBe(409);
  expect((await fan.get('/shows', NASHVILLE)).body.shows).toMatchObject([
    { title: 'First edit', rsvpCount: 1 },
  ]);
});

test('attendees hear of a new time, a new address and a cancellation, and of nothing else', async () => {
  const server = await startTestServer();
  const [band, fan] = [await signUp(server, 'band'), await signUp(server)];
  const { id, startsAt } = await band.postShow();
  await fan.put(`/shows/${id}/rsvp`);

  await band.patch(`/shows/${id}`, { title: 'Retitled', startsAt });
  await band.patch(`/shows/${id}`, { startsAt: hoursFromNow(30) });
  await band.patch(`/shows/${id}`, { placeId: (await band.pinPlace(NASHVILLE, '9 Other Road')).placeId });
  expect((await band.delete(`/shows/${id}`)).status).toBe(409);
  await band.post(`/shows/${id}/cancel`);
  await band.post(`/shows/${id}/cancel`);

  const messages = ['Show updated: time changed', 'Show updated: address changed', 'Show cancelled'];
  expect(server.pushes.map(({ message }) => message)).toEqual(messages);
  const { notices } = (await fan.get('/me/notices')).body;
  expect(notices.map(({ message }) => message)).toEqual(messages.toReversed());

  await fan.post('/me/notices/seen', { ids: [notices[0].id] });
  expect((await fan.get('/me/notices')).body.notices.map(({ seen }) => seen)).toEqual([true, false, false]);

  server.setClock(hoursFromNow(24 * 33));
  await server.runJobs();
  expect((await fan.get('/me/notices')).body.notices).toEqual([]);
});

test('an account that is hidden while its post waits can neither post nor report', async () => {
  const server = await startTestServer();
  const [band, other] = [await signUp(server, 'band'), await signUp(server, 'band')];
  const asSignedIn = { ...band.user, hidden: 0 };
  const fields = await band.showFields();

  await server.context.write((work) => hideAccount(work, band.id));

  await expect(server.context.write((work) => postShow(work, asSignedIn, fields))).rejects.toMatchObject({
    status: 403,
  });
  expect(
    (await band.post('/reports', { targetType: 'user', targetId: other.id, reason: 'spam' })).status,
  ).toBe(403);
});

test('a new display name reaches the cards and the search', async () => {
  const server = await startTestServer();
  const [band, venue] = [await signUp(server, 'band'), await signUp(server, 'venue')];
  await band.postShow();
  await venue.postShow({ venueName: venue.user.displayName });

  await band.patch('/me', { displayName: 'Quokka Parade' });
  await venue.patch('/me', { displayName: 'Quokka Hall' });

  expect((await band.get('/shows', { ...NASHVILLE, q: 'quokka' })).body.shows).toMatchObject([
    { lineup: [{ name: 'Quokka Parade' }] },
    { venueName: 'Quokka Hall' },
  ]);
});
