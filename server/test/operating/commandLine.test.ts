import { writeFile } from 'node:fs/promises';
import { request } from 'node:http';
import { once } from 'node:events';
import { expect, onTestFinished, test } from 'vitest';
import { version } from '../../../package.json';
import { writeFact } from '../../src/db/facts';
import { NASHVILLE, clientOf, signUp } from '../support/apiClient';
import { runCommand, startServerProcess } from '../support/serverProcess';
import { openStream } from '../support/streamReader';
import { startTestServer } from '../support/testServer';

async function serve(options?) {
  const server = await startServerProcess(options);
  onTestFinished(server.close);
  return server;
}

test('--version and --help answer', async () => {
  expect(await runCommand(['--version'], {})).toMatchObject({ code: 0, stdout: `${version}\n` });
  const { stdout } = await runCommand(['--help'], {});
  for (const command of ['serve', 'moderator', 'password', 'places', 'backup', 'restore'])
    expect(stdout).toContain(command);
});

test('whatever stops the server from starting gets one line that names it', async () => {
  const busy = await startTestServer();
  const notAFolder = `${busy.env.DATA_DIR}/file`;
  await writeFile(notAFolder, '');
  const newer = await startTestServer();
  await newer.context.write(({ db }) => writeFact(db, 'format', '99'));

  const cases = [
    [{ PORT: 'eighty' }, /PORT must be a whole number/],
    [{ DATABASE_URL: 'mysql://localhost' }, /DATABASE_URL must start with postgres/],
    [{ PORT: new URL(busy.url).port }, /Port \d+ is already in use/],
    [{ DATA_DIR: `${notAFolder}/data` }, /Cannot write to the folder/],
    [newer.env, /written by a newer release \(format 99/],
  ];
  for (const [env, message] of cases) {
    const { code, stderr } = await runCommand(['serve'], { PORT: '0', ...busy.env, ...env });
    expect([code, stderr.trim().split('\n')]).toEqual([1, [expect.stringMatching(message)]]);
  }
});

test('SIGTERM finishes a request that is under way and closes the streams', async () => {
  const server = await serve();
  const band = await signUp(server, 'band');
  const stream = await openStream(server, band);
  const body = JSON.stringify(await band.showFields());
  const headers = {
    authorization: `Bearer ${band.token}`,
    'content-type': 'application/json',
    expect: '100-continue',
  };
  const posting = request(`${server.url}/shows`, { method: 'POST', headers });
  await once(posting, 'continue');

  const exit = server.kill('SIGTERM');
  await stream.ended;
  const [response] = await once(posting.end(body), 'response');

  expect(response.resume().statusCode).toBe(201);
  expect((await exit).code).toBe(0);
});

test('the log is JSON and holds no secrets or positions', async () => {
  const server = await serve();
  const [band, fan] = [await signUp(server, 'band'), await signUp(server)];
  await fan.patch('/me', { pushToken: 'secret-push-token' });
  await fan.put(`/follows/${band.id}`);
  await band.postShow();
  for (const path of ['/shows', '/shows?km=0', '/no-such-path']) await fan.get(path, NASHVILLE);

  const { stdout, stderr } = await server.kill('SIGTERM');

  const entries = stdout
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
  expect(entries).toContainEqual(expect.objectContaining({ method: 'POST', route: '/shows', status: 201 }));
  expect(entries).toContainEqual(
    expect.objectContaining({ push: expect.objectContaining({ recipients: 1 }) }),
  );
  for (const secret of [fan.email, fan.password, fan.token, 'secret-push-token', '36.165', '86.784']) {
    expect(stdout + stderr).not.toContain(secret);
  }
});

test('the API describes itself, reports its health, and leaves other addresses to the app', async () => {
  const nobody = clientOf(await startTestServer());

  expect((await nobody.get('/health')).body).toEqual({ status: 'ok', demo: false });
  const { paths } = (await nobody.get('/openapi.json')).body;
  expect(paths['/shows'].post.requestBody.content['application/json'].schema.required).toContain('flyerUrl');
  expect((await nobody.get('/no-such-path')).body.error.code).toBe('not_found');
  expect((await nobody.get('/shows/%zz')).body.error.code).toBe('invalid');
  expect((await nobody.call('GET', '/show/1', { headers: { accept: 'text/html' } })).text).toContain(
    '<div id="root">',
  );
  expect((await nobody.post('/auth/login', Buffer.from('{"email":'))).status).toBe(422);
});
