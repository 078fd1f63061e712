import { expect, test } from 'vitest';
import { NASHVILLE, bodyOf, clientOf, hoursFromNow, kmNorthOf, signUp } from '../support/apiClient';
import { openStream } from '../support/streamReader';
import { startTestServer } from '../support/testServer';
import { reportFromStrangers, signUpModerator } from './steps';

const TITLE = 'Vanishing Act';

test('a hidden show is absent from every path, for all but its owner and moderators', async () => {
  const server = await startTestServer({ startAt: '2027-03-10T18:00:00Z' });
  const [band, support, venue, fan] = await Promise.all(
    ['band', 'band', 'venue', 'fan'].map((type) => signUp(server, type)),
  );
  const moderator = await signUpModerator(server);
  const nobody = clientOf(server);
  await venue.patch('/me', { placeId: (await venue.pinPlace()).placeId, addressIsPublic: true });
  await fan.put(`/follows/${band.id}`);
  const show = await band.postShow({
    title: TITLE,
    venueId: venue.id,
    lineup: [{ name: 'Support', userId: support.id }],
  });
  bodyOf(await venue.put(`/me/calendar/${show.id}`));
  for (const mark of ['rsvp', 'save']) await fan.put(`/shows/${show.id}/${mark}`);

  const gives =
    (reader, path, query?, sign = TITLE) =>
    async () =>
      (await reader.get(path, query)).text.includes(sign);
  const paths = {
    feed: gives(fan, '/shows', NASHVILLE),
    'followed accounts': gives(fan, '/shows', { ...NASHVILLE, following: true }),
    search: gives(fan, '/shows', { ...NASHVILLE, q: 'vanish' }),
    'match count': gives(fan, '/shows/count', NASHVILLE, '"count":1'),
    'wider search': gives(fan, '/shows/widening', kmNorthOf(NASHVILLE, 40), '"count":1'),
    map: gives(fan, '/shows/pins', NASHVILLE, '"count":1'),
    'map card': gives(fan, '/shows', { ...NASHVILLE, at: `${show.lat},${show.lng}` }),
    detail: gives(fan, `/shows/${show.id}`),
    attendees: gives(fan, `/shows/${show.id}/attendees`, {}, fan.id),
    'Posted tab': gives(fan, `/users/${band.id}/shows`, { tab: 'posted' }),
    'Posted count': gives(fan, `/users/${band.id}`, {}, '"posted":1'),
    'tagged band’s own tab': gives(support, `/users/${support.id}/shows`, { tab: 'posted' }),
    'Liked tab': gives(fan, `/users/${fan.id}/shows`, { tab: 'liked' }),
    'Attending tab': gives(fan, `/users/${fan.id}/shows`, { tab: 'attending' }),
    'Calendar tab': gives(fan, `/users/${venue.id}/calendar`, { month: '2027-03' }),
    'host’s own calendar': gives(venue, `/users/${venue.id}/calendar`, { month: '2027-03' }),
    notices: gives(fan, '/me/notices'),
    reminders: gives(fan, '/me/reminders'),
    'public page': gives(nobody, `/s/${show.id}`),
    'event file': gives(nobody, `/s/${show.id}/event.ics`),
    'venue page': gives(nobody, `/v/${venue.id}`),
    'embedded page': gives(nobody, `/v/${venue.id}/embed`),
    'calendar feed': gives(nobody, `/v/${venue.id}/calendar.ics`),
    async replay() {
      const stream = await openStream(server, fan, {
        query: { ...NASHVILLE, greet: true },
        lastEventId: '0',
      });
      await stream.next('heartbeat');
      return JSON.stringify(stream.events).includes(TITLE);
    },
  };
  async function pathsThatGiveIt() {
    const found = [];
    for (const [name, look] of Object.entries(paths)) if (await look()) found.push(name);
    return found;
  }
  expect(await pathsThatGiveIt()).toEqual(Object.keys(paths));

  const live = await openStream(server, fan, { query: NASHVILLE });
  const [report] = await reportFromStrangers(server, show);
  await live.next('show.removed');
  server.pushes.length = 0;
  bodyOf(await band.patch(`/shows/${show.id}`, { startsAt: hoursFromNow(25, server.now()) }));

  expect(await pathsThatGiveIt()).toEqual([]);
  expect(server.pushes.flatMap(({ recipients }) => recipients)).toEqual([]);
  const later = await venue.postShow();
  await live.next('show.created');
  await venue.delete(`/shows/${later.id}`);
  expect(JSON.stringify(live.events)).not.toContain(TITLE);
  for (const reader of [band, moderator])
    expect((await reader.get(`/shows/${show.id}`)).body.status).toBe('hidden');

  await moderator.post(`/reports/${report.id}/dismiss`);

  expect(await pathsThatGiveIt()).toEqual(Object.keys(paths));
});
