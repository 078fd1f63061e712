import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { NASHVILLE, signUp } from '../support/apiClient';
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
