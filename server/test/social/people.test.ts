import { expect, test } from 'vitest';
import { MAX_FOLLOWED } from '@contract/social';
import { createUser } from '../../src/accounts/users';
import { insertRows } from '../../src/db/batches';
import { signUp } from '../support/apiClient';
import { startTestServer } from '../support/testServer';

test('bands and venues can be followed, and followers hear of a new show once', async () => {
  const server = await startTestServer();
  const [fan, band] = await Promise.all([signUp(server), signUp(server, 'band')]);
  await Promise.all([fan.put(`/follows/${band.id}`), fan.put(`/follows/${band.id}`)]);
  await band.postShow();

  expect((await fan.get('/me/follows')).body).toEqual({ ids: [band.id] });
  expect((await fan.get(`/users/${band.id}`)).body.following).toBe(true);
  expect((await fan.get('/me/notices')).body.notices).toHaveLength(1);
  expect((await band.put(`/follows/${fan.id}`)).body.error.message).toBe(
    'Only bands and venues can be followed',
  );
  expect((await band.put(`/follows/${band.id}`)).body.error.message).toBe('You cannot follow yourself');
  expect((await fan.put('/follows/unknown')).status).toBe(404);

  await band.patch('/me', { accountType: 'fan' });
  await fan.delete(`/follows/${band.id}`);
  expect((await fan.get('/me/follows')).body).toEqual({ ids: [] });
});

test('following stops at its limit, with a message that gives it', async () => {
  const server = await startTestServer();
  const [fan, last, extra] = await Promise.all(['fan', 'band', 'band'].map((type) => signUp(server, type)));
  await server.context.write(async (work) => {
    const band = await createUser(work, {
      email: 'band@example.com',
      displayName: 'Band',
      accountType: 'band',
    });
    const ids = Array.from({ length: MAX_FOLLOWED - 1 }, (_, index) => `band-${index}`);
    await insertRows(
      work.db,
      'users',
      ids.map((id) => ({ ...band, id, email: id })),
    );
    await insertRows(
      work.db,
      'follows',
      ids.map((followeeId) => ({ followerId: fan.id, followeeId, afterChangeId: 0, createdAt: 0 })),
    );
  });

  expect((await fan.put(`/follows/${last.id}`)).status).toBe(200);
  expect((await fan.put(`/follows/${last.id}`)).status).toBe(200);
  expect((await fan.put(`/follows/${extra.id}`)).body.error.message).toContain('up to 2,000');
});

test('accounts are found by the start of any word, without case, accents or punctuation', async () => {
  const server = await startTestServer();
  const fan = await signUp(server, 'fan', { displayName: 'Café Regular' });
  await signUp(server, 'venue', { displayName: 'Café Cafard' });
  await signUp(server, 'band', { displayName: 'Caffeine & the Łódź Kids' });
  await signUp(server, 'band', { displayName: 'AM/FM' });
  const find = async (q, narrowing) =>
    (await fan.get('/users', { q, ...narrowing })).body.users.map((user) => user.displayName);

  expect(await find('CAF')).toEqual(['Café Cafard', 'Caffeine & the Łódź Kids']);
  expect(await find('caf', { limit: 1 })).toEqual(['Café Cafard']);
  expect(await find('caf', { accountType: 'band' })).toEqual(['Caffeine & the Łódź Kids']);
  expect(await find('lodz ca')).toEqual(['Caffeine & the Łódź Kids']);
  expect(await find('amfm')).toEqual(['AM/FM']);
  expect(await find('am fm')).toEqual(['AM/FM']);
  expect(await find('cafe kids')).toEqual([]);
  expect(await find('%')).toEqual([]);
});

test('a profile gives no e-mail address, push token or private address', async () => {
  const server = await startTestServer();
  const [fan, host] = await Promise.all([signUp(server), signUp(server, 'venue')]);
  await host.patch('/me', { placeId: (await host.pinPlace()).placeId, pushToken: 'phone-token' });

  for (const { text } of [await fan.get(`/users/${host.id}`), await fan.get('/users', { q: 'venue' })]) {
    expect(text).toContain(host.id);
    for (const secret of [host.email, 'phone-token', 'Cellar Lane']) expect(text).not.toContain(secret);
  }
  await host.patch('/me', { addressIsPublic: true });
  expect((await fan.get(`/users/${host.id}`)).body.place.address).toContain('Cellar Lane');
});
