import { expect, onTestFinished, test, vi } from 'vitest';
import { accountOf, clientOf, signUp } from '../support/apiClient';
import { startTestServer } from '../support/testServer';
import { CLIENT_ID, makeGoogleKeys } from './googleKeys';

const { keySet, idToken } = makeGoogleKeys();
const identity = { displayName: 'Night Owl', accountType: 'fan' };

async function start(env = { GOOGLE_CLIENT_IDS: `other.apps.example, ${CLIENT_ID}` }) {
  const keyFetch = vi.spyOn(globalThis, 'fetch').mockImplementation(async () => Response.json(keySet));
  onTestFinished(() => keyFetch.mockRestore());
  const server = await startTestServer({ env });
  const google = (body = {}) => clientOf(server).post('/auth/google', { idToken: idToken(), ...body });
  return { server, google, keyFetch };
}

test('a new Google user is asked for a name and type, and is known by Google’s id from then on', async () => {
  const { google } = await start();
  const asked = await google();
  expect([asked.status, asked.body.error.code]).toEqual([422, 'identity_needed']);
  expect(Object.keys(asked.body.error.fields)).toEqual(['displayName', 'accountType']);

  const { user } = (await google(identity)).body;
  expect(user).toMatchObject({ ...identity, email: 'listener@example.com', hasPassword: false });
  const later = await google({
    idToken: idToken({ email: 'renamed@example.com', iss: 'accounts.google.com' }),
  });
  expect(later.body.user.id).toBe(user.id);
  expect((await google({ ...identity, idToken: idToken({ sub: '2002' }) })).status).toBe(409);
});

test('a token is refused unless its signature, issuer, audience, expiry and address all hold', async () => {
  const { google } = await start();
  const faulty = {
    'another key': makeGoogleKeys().idToken(),
    'an unknown key': idToken({}, { kid: 'two' }),
    'no signature': idToken({}, { alg: 'none' }).replace(/[^.]+$/, ''),
    'another issuer': idToken({ iss: 'https://accounts.example.com' }),
    'another audience': idToken({ aud: 'stranger.apps.example' }),
    expired: idToken({ exp: Math.floor(Date.now() / 1000) - 1 }),
    'no expiry': idToken({ exp: undefined }),
    'an unverified address': idToken({ email_verified: false }),
    'no address': idToken({ email: undefined }),
    'not a token': 'hello',
  };
  for (const [fault, token] of Object.entries(faulty)) {
    expect((await google({ ...identity, idToken: token })).status, fault).toBe(401);
  }
});

test('an address that has a password account is linked only with that password, once', async () => {
  const { server, google } = await start();
  const band = await signUp(server, 'band', { email: 'Listener@Example.com' });

  expect((await google(identity)).body.error.code).toBe('password_needed');
  expect((await google({ password: 'not the password' })).status).toBe(401);
  expect((await google()).body.error.code).toBe('password_needed');
  expect((await google({ password: band.password })).body.user.id).toBe(band.id);
  expect((await google()).body.user).toMatchObject({ id: band.id, hasPassword: true });
});

test('linking allows ten wrong passwords, however many tokens they come with', async () => {
  const { server, google } = await start({ GOOGLE_CLIENT_IDS: CLIENT_ID, RATE_LIMITS: 'on' });
  await signUp(server, 'band', { email: 'listener@example.com' });

  const statuses = [];
  while (statuses.length < 11)
    statuses.push((await google({ idToken: idToken({ nonce: statuses.length }), password: 'guess' })).status);

  expect(statuses).toEqual([...Array(10).fill(401), 429]);
  const neighbour = idToken({ sub: '2002', email: 'neighbour@example.com' });
  expect((await google({ ...identity, idToken: neighbour })).status).toBe(200);
  expect((await google({ idToken: 'hello', password: 'guess' })).status).toBe(401);
});

test('a Google account has no password until it sets one', async () => {
  const { server, google } = await start();
  const fan = accountOf(server, (await google(identity)).body);
  const logIn = () =>
    clientOf(server).post('/auth/login', { email: fan.user.email, password: 'my first one' });

  expect((await logIn()).status).toBe(401);
  expect((await fan.put('/me/password', { newPassword: 'my first one' })).status).toBe(204);
  expect((await logIn()).status).toBe(200);
});

test('a server without client ids accepts no token, and asks Google nothing', async () => {
  const { google, keyFetch } = await start({ GOOGLE_CLIENT_IDS: '' });
  expect((await google(identity)).body.error.message).toMatch(/has no Google sign-in/);
  expect(keyFetch).not.toHaveBeenCalled();
});

test('failing to fetch the keys is a 503, and passes', async () => {
  const { google, keyFetch } = await start({ GOOGLE_CLIENT_IDS: CLIENT_ID, LOG_LEVEL: 'silent' });
  keyFetch.mockRejectedValueOnce(new TypeError('fetch failed'));
  expect((await google(identity)).status).toBe(503);
  expect((await google(identity)).status).toBe(200);
});
