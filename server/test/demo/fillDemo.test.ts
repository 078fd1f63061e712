import { expect, test } from 'vitest';
import { fillDemo } from '../../src/demo/fillDemo';
import { NASHVILLE, accountOf, bodyOf, clientOf } from '../support/apiClient';
import { startTestServer } from '../support/testServer';

const CENTRES = [NASHVILLE, { lat: 51.5085, lng: -0.1257 }, { lat: -37.814, lng: 144.9633 }];

async function startDemo(startAt) {
  const server = await startTestServer({ startAt });
  const fill = () => fillDemo({ ...server.context, settings: { ...server.context.settings, demo: true } });
  const printed = await fill();
  const password = /password "(.+)"/.exec(printed)?.[1];
  const accounts = [];
  for (const [email] of printed.matchAll(/\S+@\S+/g)) {
    accounts.push(accountOf(server, bodyOf(await clientOf(server).post('/auth/login', { email, password }))));
  }
  return { server, fill, accounts };
}

const tonightAt = async (fan, centre) =>
  bodyOf(await fan.get('/shows', { ...centre, km: 25, when: 'tonight' })).shows;

test('each printed sign-in has something to see, even at four in the morning', async () => {
  const { accounts } = await startDemo('2027-03-09T04:20:00-06:00');
  const [fan, band, venue, moderator] = accounts;
  for (const centre of CENTRES) expect(await tonightAt(fan, centre)).not.toHaveLength(0);

  const [show] = await tonightAt(fan, NASHVILLE);
  const { users } = bodyOf(await fan.get(`/shows/${show.id}/attendees`, { limit: 100 }));
  expect(users).toHaveLength(show.rsvpCount);
  expect(bodyOf(await band.get(`/users/${band.id}/shows`, { tab: 'posted' })).shows).not.toHaveLength(0);
  const may = bodyOf(await venue.get(`/users/${venue.id}/calendar`, { month: '2027-05' })).shows;
  expect(may.map(({ night }) => night)).toEqual(['2027-05-06', '2027-05-13', '2027-05-20', '2027-05-27']);
  expect(bodyOf(await venue.get('/me/requests')).count).toBe(2);
  expect(bodyOf(await moderator.get('/reports', { status: 'open' })).reports).not.toHaveLength(0);
});

test('a later start doubles nothing, has shows tonight and keeps what a visitor did', async () => {
  const { server, fill, accounts } = await startDemo('2027-03-09T12:00:00-06:00');
  const [fan, band, venue] = accounts;
  const before = await tonightAt(fan, NASHVILLE);
  await fill();
  expect(await tonightAt(fan, NASHVILLE)).toEqual(before);

  const own = await band.postShow();
  bodyOf(await venue.delete('/me'));
  server.setClock('2027-04-20T12:00:00-05:00');
  await fill();
  expect((await tonightAt(fan, NASHVILLE)).length).toBeGreaterThan(3);
  expect((await fan.get(`/shows/${own.id}`)).status).toBe(200);
});

test('a real store is never filled', async () => {
  await expect(fillDemo((await startTestServer()).context)).rejects.toThrow('only in the demo');
});
