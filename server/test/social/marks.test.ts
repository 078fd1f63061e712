import { expect, test } from 'vitest';
import { HOUR_MS } from '@contract/time';
import { hoursFromNow, signUp } from '../support/apiClient';
import { startTestServer } from '../support/testServer';

async function aShowAndAFan() {
  const server = await startTestServer();
  const [band, fan] = await Promise.all([signUp(server, 'band'), signUp(server)]);
  const show = await band.postShow();
  return { server, band, fan, path: `/shows/${show.id}` };
}

test('simultaneous RSVPs from one user count once, and so do withdrawals', async () => {
  const { band, fan, path } = await aShowAndAFan();
  await band.put(`${path}/rsvp`);
  const fiveAtOnce = async (method) =>
    (await Promise.all(Array.from({ length: 5 }, () => fan.call(method, `${path}/rsvp`)))).map(
      ({ body }) => body,
    );

  expect(await fiveAtOnce('PUT')).toEqual(Array(5).fill({ going: true, rsvpCount: 2 }));
  expect((await fan.get(path)).body).toMatchObject({ going: true, rsvpCount: 2, version: 1 });
  expect(await fiveAtOnce('DELETE')).toEqual(Array(5).fill({ going: false, rsvpCount: 1 }));
  expect((await fan.get(path)).body).toMatchObject({ going: false, rsvpCount: 1 });
});

test('a cancelled show takes no RSVP, but one can be withdrawn', async () => {
  const { band, fan, path } = await aShowAndAFan();
  await fan.put(`${path}/rsvp`);
  await band.post(`${path}/cancel`);

  expect((await fan.delete(`${path}/rsvp`)).body).toEqual({ going: false, rsvpCount: 0 });
  expect(await fan.put(`${path}/rsvp`)).toMatchObject({
    status: 409,
    body: { error: { code: 'cancelled' } },
  });
});

test('a show takes RSVPs while it is on, and none once it is over', async () => {
  const { server, band, fan, path } = await aShowAndAFan();
  server.advanceClock(27 * HOUR_MS);
  expect((await fan.put(`${path}/rsvp`)).body.going).toBe(true);
  server.advanceClock(2 * HOUR_MS);
  expect((await band.put(`${path}/rsvp`)).body.error).toEqual({ code: 'past', message: 'This show is over' });
});

test('a save belongs to its user, and saving twice is saving once', async () => {
  const { band, fan, path } = await aShowAndAFan();
  await Promise.all([fan.put(`${path}/save`), fan.put(`${path}/save`)]);
  expect((await fan.get(path)).body).toMatchObject({ saved: true, going: false, rsvpCount: 0 });
  expect((await band.get(path)).body.saved).toBe(false);

  await fan.delete(`${path}/save`);
  expect((await fan.get(path)).body.saved).toBe(false);
  expect((await fan.put('/shows/unknown/save')).status).toBe(404);
});

test('attendees are paged in the order of their RSVPs, with nothing private', async () => {
  const { server, fan, path } = await aShowAndAFan();
  const guests = [];
  for (const displayName of ['First', 'Second', 'Third']) {
    const guest = await signUp(server, 'fan', { displayName });
    await guest.put(`${path}/rsvp`);
    guests.push({ id: guest.id, displayName, accountType: 'fan', avatarUrl: null });
  }

  const { users, nextCursor } = (await fan.get(`${path}/attendees`, { limit: 2 })).body;
  expect(users).toEqual(guests.slice(0, 2));
  expect((await fan.get(`${path}/attendees`, { cursor: nextCursor })).body).toEqual({
    users: [guests[2]],
    nextCursor: null,
  });
  expect((await fan.get(`${path}/attendees`, { cursor: 'page-2' })).body.error.fields).toHaveProperty(
    'cursor',
  );
});

test('reminders are for the soonest 60 RSVPs that have yet to start and are going ahead', async () => {
  const { server, band, fan } = await aShowAndAFan();
  const { placeId } = await band.pinPlace();
  const ids = [];
  for (let hours = 64; hours >= 1; hours -= 1) {
    const { id } = await band.postShow({ placeId, startsAt: hoursFromNow(hours) });
    await fan.put(`/shows/${id}/rsvp`);
    ids.unshift(id);
  }
  const [, cancelled, moved, ...rest] = ids;
  server.advanceClock(1.5 * HOUR_MS);
  await band.post(`/shows/${cancelled}/cancel`);
  await band.patch(`/shows/${moved}`, { startsAt: hoursFromNow(100) });

  expect((await fan.get('/me/reminders')).body.shows.map(({ id }) => id)).toEqual(rest.slice(0, 60));
});
