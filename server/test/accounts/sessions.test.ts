import { expect, test } from 'vitest';
import { accountOf, clientOf, signUp } from '../support/apiClient';
import { runCommand } from '../support/serverProcess';
import { openStream } from '../support/streamReader';
import { startTestServer } from '../support/testServer';

const logIn = (server, { email, password }) => clientOf(server).post('/auth/login', { email, password });
const secondPhone = async (server, account) => accountOf(server, (await logIn(server, account)).body);

test('an address is the same in any case and spacing, and a password however its accents are composed', async () => {
  const server = await startTestServer();
  const band = await signUp(server, 'band', {
    email: ' Booking@Example.COM ',
    password: 'caf\u00e9 society',
  });
  const again = await logIn(server, { email: 'booking@example.com', password: 'cafe\u0301 society' });
  expect(again.body.user).toMatchObject({ id: band.id, email: 'booking@example.com' });
  await expect(signUp(server, 'fan', { email: 'BOOKING@example.com' })).rejects.toThrow(
    /422.*already has an account/,
  );
});

test('sign-up names each faulty field', async () => {
  const form = { email: 'nobody', password: '1234567', displayName: ' x ', accountType: 'moderator' };
  const { status, body } = await clientOf(await startTestServer()).post('/auth/signup', form);
  expect([status, Object.keys(body.error.fields)]).toEqual([422, Object.keys(form)]);
});

test('a failed sign-in does not say which part was wrong', async () => {
  const server = await startTestServer();
  const fan = await signUp(server);
  const wrongPassword = await logIn(server, { ...fan, password: 'another one' });
  const wrongAddress = await logIn(server, { ...fan, email: 'nobody@example.com' });
  expect([wrongPassword.status, wrongAddress.status]).toEqual([401, 401]);
  expect(wrongAddress.text).toBe(wrongPassword.text);
});

test('passwords and tokens are stored only as hashes', async () => {
  const server = await startTestServer();
  const fan = await signUp(server);
  const [row] = await server.context.db
    .selectFrom('users')
    .innerJoin('sessions', 'userId', 'id')
    .selectAll()
    .execute();
  expect(row.passwordHash).toMatch(/^\$argon2id\$/);
  expect(JSON.stringify(row)).not.toContain(fan.token);
  expect(JSON.stringify(row)).not.toContain(fan.password);
});

test('signing out ends that session and its stream, and drops the push token', async () => {
  const server = await startTestServer();
  const fan = await signUp(server);
  const other = await secondPhone(server, fan);
  await fan.patch('/me', { pushToken: 'device-1' });
  const stream = await openStream(server, fan);

  expect((await fan.delete('/me/session')).status).toBe(204);
  await stream.ended;
  expect((await fan.get('/me')).status).toBe(401);
  expect((await other.get('/me')).body.pushToken).toBeNull();
});

test('changing the password needs the current one, and ends every other session', async () => {
  const server = await startTestServer();
  const fan = await signUp(server);
  const other = await secondPhone(server, fan);
  const change = (currentPassword) =>
    fan.put('/me/password', { currentPassword, newPassword: 'battery staple' });

  for (const wrong of ['a guess', undefined])
    expect((await change(wrong)).body.error.fields).toHaveProperty('currentPassword');
  expect((await other.get('/me')).status).toBe(200);

  await change(fan.password);
  expect([(await fan.get('/me')).status, (await other.get('/me')).status]).toEqual([200, 401]);
  expect((await logIn(server, fan)).status).toBe(401);
  expect((await logIn(server, { ...fan, password: 'battery staple' })).status).toBe(200);
});

test('the operator resets a password while the server runs', async () => {
  const server = await startTestServer();
  const fan = await signUp(server);
  await fan.patch('/me', { pushToken: 'lost-phone' });
  const stream = await openStream(server, fan);

  const { stdout } = await runCommand(['password', 'reset', fan.email.toUpperCase()], server.env);
  await stream.ended;
  expect([(await fan.get('/me')).status, (await logIn(server, fan)).status]).toEqual([401, 401]);
  const password = /New password: (\S+)/.exec(stdout)[1];
  expect((await logIn(server, { ...fan, password })).body.user).toMatchObject({
    id: fan.id,
    pushToken: null,
  });
});

test('only the operator makes a moderator', async () => {
  const server = await startTestServer();
  const fan = await signUp(server, 'fan', { isModerator: true });
  const isModerator = async () => (await fan.get('/me')).body.isModerator;
  await fan.patch('/me', { isModerator: true });
  expect(await isModerator()).toBe(false);

  await runCommand(['moderator', 'grant', fan.email], server.env);
  expect(await isModerator()).toBe(true);
  await runCommand(['moderator', 'revoke', fan.email], server.env);
  expect(await isModerator()).toBe(false);

  expect(await runCommand(['moderator', 'grant', 'nobody@example.com'], server.env)).toMatchObject({
    code: 1,
    stderr: 'local-gigs: No account has the e-mail address nobody@example.com\n',
  });
});
