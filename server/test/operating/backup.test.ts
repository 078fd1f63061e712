import { rm, symlink, truncate, writeFile } from 'node:fs/promises';
import { expect, onTestFinished, test } from 'vitest';
import { NASHVILLE, accountOf, clientOf, signUp } from '../support/apiClient';
import { createScratchStore } from '../support/scratchStore';
import { runCommand, startServerProcess } from '../support/serverProcess';
import { openStream } from '../support/streamReader';
import { startTestServer } from '../support/testServer';

const ON_SQLITE = { DATABASE_URL: undefined };

async function emptyStore(overrides = {}) {
  const store = await createScratchStore();
  onTestFinished(store.remove);
  return { ...store.env, ...overrides };
}

async function succeeds(args, env) {
  const { code, stderr } = await runCommand(args, env);
  expect(code, stderr).toBe(0);
}

async function backUpOneShow() {
  const { env, ...server } = await startTestServer();
  const band = await signUp(server, 'band');
  const show = await band.postShow();
  const folder = `${env.DATA_DIR}-backup`;
  await succeeds(['backup', folder], env);
  return { env, band, show, folder };
}

// With TEST_DATABASE_URL set, these two cross from one database to the other.
test.each([
  ['from SQLite', ON_SQLITE, {}],
  ['into SQLite', {}, ON_SQLITE],
])('a backup taken under load restores whole, %s', async (_direction, source, target) => {
  const server = await startTestServer({ env: source });
  const env = { ...server.env, ...source };
  const [band, fan] = [await signUp(server, 'band'), await signUp(server)];
  const show = await band.postShow({ title: 'Ünïcode 🎸 night' });
  await fan.put(`/shows/${show.id}/rsvp`);
  await writeFile(`${env.DATA_DIR}.csv`, 'LON,LAT,NUMBER,STREET\n-86.78,36.16,7,Quillfeather Row\n');
  await succeeds(['places', 'import', `${env.DATA_DIR}.csv`], env);

  let isDone = false;
  const backingUp = succeeds(['backup', `${env.DATA_DIR}-backup`], env).finally(() => (isDone = true));
  while (!isDone) await fan.put(`/shows/${(await band.postShow()).id}/rsvp`);
  await backingUp;
  const restoredEnv = await emptyStore(target);
  await succeeds(['restore', `${env.DATA_DIR}-backup`], restoredEnv);

  const restored = clientOf(await startTestServer({ env: restoredEnv }), fan.token);
  expect((await restored.get(`/shows/${show.id}`)).body).toEqual((await fan.get(`/shows/${show.id}`)).body);
  expect((await restored.get(show.flyerUrl)).bytes).toEqual((await fan.get(show.flyerUrl)).bytes);
  expect((await restored.get('/places', { q: '7 quillf', ...NASHVILLE })).body[0].label).toContain(
    'Quillfeather Row',
  );
  for (const { id, rsvpCount } of (await restored.get('/shows', { ...NASHVILLE, limit: 100 })).body.shows) {
    expect((await restored.get(`/shows/${id}/attendees`)).body.users).toHaveLength(rsvpCount);
  }
  expect((await restored.delete(`/shows/${show.id}/rsvp`)).status).toBeLessThan(300);
});

test('restore replaces a store with accounts only when told to, and never under a running server', async () => {
  const { band, show, folder } = await backUpOneShow();
  const other = await startServerProcess();
  onTestFinished(other.close);
  const resident = await signUp(other);

  expect((await runCommand(['restore', folder], other.env)).stderr).toContain('already holds accounts');
  expect((await runCommand(['restore', folder, '--force'], other.env)).stderr).toContain('Stop it first');
  expect((await resident.get('/me')).status).toBe(200);

  await other.kill('SIGTERM');
  await succeeds(['restore', folder, '--force'], other.env);
  await other.start();
  expect((await resident.get('/me')).status).toBe(401);
  expect((await clientOf(other, band.token).get(`/shows/${show.id}`)).status).toBe(200);
});

test('a phone that saw changes which a restore has undone is told to load again, however late it returns', async () => {
  const { band, folder } = await backUpOneShow();
  await band.postShow({ title: 'Not in the backup' });
  const { lastEventId } = (await band.get('/shows', NASHVILLE)).body;
  const env = await emptyStore();
  await succeeds(['restore', folder], env);

  const restored = await startTestServer({ env });
  for (const title of ['One', 'Two', 'Three']) await accountOf(restored, band).postShow({ title });
  const stream = await openStream(restored, band, { lastEventId, query: { greet: true } });
  await stream.next('heartbeat');
  expect(stream.events.map(({ event }) => event)).toEqual(['reset', 'heartbeat']);
});

test('a backup that fails leaves its folder ready for another try', async () => {
  const { env, folder } = await backUpOneShow();
  const brokenLink = `${env.DATA_DIR}/media/broken`;
  await symlink('nowhere', brokenLink);

  expect((await runCommand(['backup', `${folder}2`], env)).code).toBe(1);
  await rm(brokenLink);
  await succeeds(['backup', `${folder}2`], env);
});

test('a wrong folder or a damaged backup is refused', async () => {
  const { env, folder } = await backUpOneShow();
  const empty = await emptyStore();

  expect((await runCommand(['backup', folder], env)).stderr).toContain('is not empty');
  expect((await runCommand(['backup', `${folder}2`], { DATA_DIR: `${folder}/typo` })).stderr).toContain(
    'There is no store',
  );
  expect((await runCommand(['restore', `${folder}/media`], empty)).stderr).toContain(
    'does not hold a whole backup',
  );
  await truncate(`${folder}/local-gigs.sqlite`, 40_000);
  expect(await runCommand(['restore', folder], empty)).toMatchObject({
    code: 1,
    stderr: expect.stringMatching(/malformed|damaged/),
  });
});
