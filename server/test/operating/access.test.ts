import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import { basename } from 'node:path';
import { expect, test } from 'vitest';
import { reportFromStrangers, signUpModerator } from '../moderation/steps';
import { accountOf, bodyOf, clientOf, hoursFromNow, signUp } from '../support/apiClient';
import { startTestServer } from '../support/testServer';
import { ACCESS, ROLES } from './accessTable';

const PREFLIGHT = { origin: 'https://example.com', 'access-control-request-method': 'GET' };

const patternOf = (route) => route.replace(/\?.*/, '').replace(/:\w+|\{\w+\}/g, ':id');

test('every route is in the access table', async () => {
  const routes = new Set();
  const listRoutes = ({ fastify }) =>
    fastify.addHook(
      'onRoute',
      ({ method, url }) => void (method !== 'HEAD' && routes.add(patternOf(`${method} ${url}`))),
    );
  subscribe('fastify.initialization', listRoutes);
  await startTestServer();
  unsubscribe('fastify.initialization', listRoutes);

  expect([...routes].sort()).toEqual([...new Set(ACCESS.map(([route]) => patternOf(route)))].sort());
});

async function setScene(server) {
  const [fan, other, owner, guest] = await Promise.all(
    ['fan', 'band', 'venue', 'band'].map((type) => signUp(server, type)),
  );
  const moderator = await signUpModerator(server);
  await owner.patch('/me', { placeId: (await owner.pinPlace()).placeId, addressIsPublic: true });
  const [place] = bodyOf(await guest.get('/places', { q: owner.user.displayName }));
  const [show, hiddenShow] = [await owner.postShow(), await owner.postShow()];
  bodyOf(await guest.post(`/shows/${show.id}/lineup-requests`));
  await reportFromStrangers(server, hiddenShow);
  await reportFromStrangers(server, guest, 1);
  const { reports } = bodyOf(await moderator.get('/reports', { status: 'open' }));

  const scene = {
    owner: owner.id,
    other: other.id,
    guest: guest.id,
    show: show.id,
    hiddenShow: hiddenShow.id,
    guestShow: (await guest.postShow({ placeId: place.placeId, venueId: owner.id })).id,
    flyer: basename(show.flyerUrl),
    town: bodyOf(await fan.get('/places', { q: 'nashville' }))[0].placeId,
    preview: bodyOf(await owner.upload('/imports', `Date,Title\n${hoursFromNow(99).slice(0, 10)},Imported`))
      .id,
    showReport: reports.find(({ targetType }) => targetType === 'show').id,
    userReport: reports.find(({ targetType }) => targetType === 'user').id,
  };
  return { callers: { nobody: clientOf(server), fan, other, owner, moderator }, scene };
}

test('each route answers each kind of caller as the table says', async () => {
  const server = await startTestServer();
  const { callers, scene } = await setScene(server);
  // The owner goes last, so that the others meet each thing before it is changed or gone.
  const turns = [...ROLES.filter((role) => role !== 'owner'), 'owner'];

  for (const [route, expected, given] of ACCESS) {
    const [method, path] = route
      .replace(/\{(\w+)\}/g, (_match, name) => encodeURIComponent(scene[name]))
      .split(' ');
    const statuses = {};
    for (const role of turns) {
      const caller = callers[role];
      const body = typeof given === 'function' ? await given(caller, scene) : given;
      statuses[role] = (
        await caller.call(method, path, { body, headers: method === 'OPTIONS' ? PREFLIGHT : {} })
      ).status;
      if (path === '/me/session' && caller.user) {
        const credentials = { email: caller.user.email, password: 'another horse' };
        callers[role] = accountOf(server, bodyOf(await callers.nobody.post('/auth/login', credentials)));
      }
    }
    expect.soft(ROLES.map((role) => statuses[role]).join(' '), route).toBe(expected.join(' '));
  }
});
