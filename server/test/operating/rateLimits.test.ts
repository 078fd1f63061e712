import { expect, test } from 'vitest';
import { clientOf, signUp } from '../support/apiClient';
import { openStream } from '../support/streamReader';
import { startTestServer } from '../support/testServer';

const withLimits = (env = {}) => startTestServer({ env: { RATE_LIMITS: undefined, ...env } });

const signIn = (server, { email }, password, forwardedFor = '192.0.2.1') =>
  clientOf(server).call('POST', '/auth/login', {
    body: { email, password },
    headers: { 'x-forwarded-for': forwardedFor },
  });

async function triesUntilRefused(attempt) {
  let tries = 0;
  while (tries < 1000 && (await attempt(tries)).status !== 429) tries++;
  return tries;
}

test('ten wrong passwords in a row stop that account at that address, and nobody else', async () => {
  const server = await withLimits();
  const [target, neighbour] = [await signUp(server), await signUp(server)];

  const tries = await triesUntilRefused((n) =>
    signIn(server, { email: target.email.toUpperCase().padEnd(50 + n) }, 'wrong', `192.0.2.${n}`),
  );

  expect(tries).toBe(10);
  const refusal = await signIn(server, target, target.password);
  expect(refusal.body.error).toEqual({
    code: 'rate_limited',
    message: 'Too many wrong passwords. Try again in 15 minutes',
  });
  expect(Number(refusal.headers['retry-after'])).toBeGreaterThan(800);
  expect((await signIn(server, neighbour, neighbour.password)).status).toBe(200);
});

test('a crowd on one network signs up, and a forgetful user keeps getting in', async () => {
  const server = await withLimits();
  const [forgetful] = await Promise.all(Array.from({ length: 60 }, () => signUp(server)));
  for (let day = 0; day < 12; day++) {
    expect((await signIn(server, forgetful, 'wrong')).status).toBe(401);
    expect((await signIn(server, forgetful, forgetful.password)).status).toBe(200);
  }
});

test.each(['true', '127.0.0.1'])(
  'with TRUST_PROXY=%s the address is the one that the proxy saw',
  async (TRUST_PROXY) => {
    const server = await withLimits({ TRUST_PROXY });
    const user = await signUp(server);

    expect(
      await triesUntilRefused((n) => signIn(server, user, 'wrong', `192.0.2.${n}, 2001:db8::${n}`)),
    ).toBe(10);
    expect((await signIn(server, user, user.password, '198.51.100.7')).status).toBe(200);
  },
);

test('posts, uploads, imports, reports and streams are limited for each account', async () => {
  const server = await withLimits();
  const [band, other] = [await signUp(server, 'band'), await signUp(server, 'band')];
  const body = await band.showFields();
  const openAndClose = async () => {
    const stream = await openStream(server, band);
    stream.close();
    return stream;
  };

  expect({
    posts: await triesUntilRefused(() => band.post('/shows', body)),
    uploads: await triesUntilRefused(() => band.post('/media')),
    imports: await triesUntilRefused(() => band.post('/imports')),
    corrections: await triesUntilRefused(() => band.patch('/imports/none', {})),
    reports: await triesUntilRefused(() =>
      band.post('/reports', { targetType: 'user', targetId: other.id, reason: 'spam' }),
    ),
    streams: await triesUntilRefused(openAndClose),
  }).toEqual({ posts: 200, uploads: 299, imports: 120, corrections: 900, reports: 60, streams: 300 });
  expect((await other.postShow()).status).toBe('active');
});
