import { existsSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { request } from 'node:http';
import { once } from 'node:events';
import { expect, onTestFinished, test, vi } from 'vitest';
import { version } from '../../../package.json';
import { writeFact } from '../../src/db/facts';
import { openLog } from '../../src/log';
import { NASHVILLE, clientOf, signUp } from '../support/apiClient';
import { createScratchStore } from '../support/scratchStore';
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
    [{ PUBLIC_URL: 'https://town.example/gigs' }, /PUBLIC_URL must be an address with no path/],
    [{ PORT: new URL(busy.url).port }, /Port \d+ is already in use/],
    [{ DATA_DIR: `${notAFolder}/data` }, /Cannot write to the folder/],
    [newer.env, /written by a newer release \(format 99/],
  ];
  for (const [env, message] of cases) {
    const { code, stderr } = await runCommand(['serve'], { PORT: '0', ...busy.env, ...env });
    expect([code, stderr.trim().split('\n')]).toEqual([1, [expect.stringMatching(message)]]);
  }
});

test('a command that is run without the server’s settings says so, and makes no store', async () => {
  const { env, remove } = await createScratchStore();
  onTestFinished(remove);
  for (const args of [
    ['moderator', 'grant'],
    ['password', 'reset'],
  ]) {
    const { stderr } = await runCommand([...args, 'name@example.com'], { DATA_DIR: env.DATA_DIR });
    expect(stderr).toContain(`There is no store in ${env.DATA_DIR}`);
  }
  expect(existsSync(env.DATA_DIR)).toBe(false);
});

test('SIGTERM, even twice, finishes a request that is under way and closes the streams', async () => {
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
  void server.kill('SIGTERM');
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

test('a logged error leaves out the row that it quotes', () => {
  const write = vi.spyOn(process.stdout, 'write').mockReturnValue(true);
  onTestFinished(() => write.mockRestore());
  const err = Object.assign(new Error('duplicate key'), { code: '23505', detail: 'name@example.com' });

  openLog('error').error({ err }, 'Background work failed');

  expect(JSON.parse(write.mock.lastCall[0]).err).toEqual({ code: '23505', stack: err.stack });
});

test('a call with no body may name any content type, and one with a body must name JSON', async () => {
  const server = await startTestServer();
  const [band, fan] = [await signUp(server, 'band'), await signUp(server)];
  const form = 'application/x-www-form-urlencoded';
  const follow = (type, body?) =>
    fan.call('PUT', `/follows/${band.id}`, { body, headers: { 'content-type': type } });

  for (const type of ['application/json', form]) expect((await follow(type)).status).toBe(200);
  expect(await follow(form, {})).toMatchObject({
    status: 415,
    text: expect.stringContaining('application/json'),
  });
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
