import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { open } from 'node:fs/promises';
import { sql } from 'kysely';
import { expect, onTestFinished, test, vi } from 'vitest';
import { NASHVILLE, signUp } from '../support/apiClient';
import { COMMAND, startServerProcess } from '../support/serverProcess';
import { startTestServer } from '../support/testServer';

test('a full disk gives a clear 503, damages nothing, and passes once there is room', async () => {
  const server = await startTestServer({ env: { DATABASE_URL: undefined, LOG_LEVEL: 'silent' } });
  // SQLite treats this limit exactly as it treats a disk with no room.
  const allowPages = (count) =>
    server.context.write(({ db }) => sql.raw(`pragma max_page_count = ${count}`).execute(db));
  const band = await signUp(server, 'band');
  const fields = await band.showFields({ description: 'x'.repeat(1000) });
  const listed = async () => (await band.get('/shows/count', NASHVILLE)).body.count;

  await allowPages(1);
  const answers = [];
  while (answers.length < 10) answers.push(await band.post('/shows', fields));

  expect(answers.at(-1)).toMatchObject({
    status: 503,
    body: { error: { message: expect.stringContaining('disk is full') } },
  });
  const accepted = answers.filter(({ status }) => status === 201).length;
  expect(await listed()).toBe(accepted);

  await allowPages(1_000_000);
  expect((await band.post('/shows', fields)).status).toBe(201);
  expect(await listed()).toBe(accepted + 1);
});

// Linux has this file, on which every write fails for lack of room.
test.runIf(existsSync('/dev/full'))(
  'a server whose log is on a full disk answers, and stops when told to',
  async () => {
    const server = await startServerProcess();
    onTestFinished(server.close);
    await server.kill();
    const log = await open('/dev/full', 'w');
    const env = { ...server.env, PORT: new URL(server.url).port };
    const child = spawn(process.execPath, [COMMAND, 'serve'], { env, stdio: ['ignore', log.fd, log.fd] });
    onTestFinished(() => void child.kill('SIGKILL'));
    await log.close();

    const band = await vi.waitFor(() => signUp(server, 'band'), { timeout: 30_000, interval: 100 });
    expect((await band.postShow()).status).toBe('active');
    child.kill('SIGTERM');
    expect(await once(child, 'exit')).toEqual([0, null]);
  },
);
