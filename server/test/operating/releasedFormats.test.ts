import { cpSync, readFileSync, readdirSync, writeFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import { expect, onTestFinished, test } from 'vitest';
import { bodyOf, clientOf } from '../support/apiClient';
import { createScratchStore } from '../support/scratchStore';
import { runCommand } from '../support/serverProcess';
import { startTestServer } from '../support/testServer';

// Each folder is a store as one release wrote it, with what that release answered. Never make one again.
const FIXTURES = 'server/test/fixtures';

async function unpack(format) {
  const { env, remove } = await createScratchStore();
  onTestFinished(remove);
  const folder = env.DATABASE_URL ? `${env.DATA_DIR}-backup` : env.DATA_DIR;
  cpSync(`${FIXTURES}/${format}/media`, `${folder}/media`, { recursive: true });
  writeFileSync(
    `${folder}/local-gigs.sqlite`,
    gunzipSync(readFileSync(`${FIXTURES}/${format}/local-gigs.sqlite.gz`)),
  );
  if (env.DATABASE_URL) expect(await runCommand(['restore', folder], env)).toMatchObject({ code: 0 });
  return env;
}

test.each(readdirSync(FIXTURES))('a store in %s opens whole', async (format) => {
  const expected = JSON.parse(readFileSync(`${FIXTURES}/${format}/expected.json`, 'utf8'));
  const server = await startTestServer({ startAt: expected.madeAt, env: await unpack(format) });
  const nobody = clientOf(server);

  for (const [table, count] of Object.entries(expected.rowCounts)) {
    expect(await server.context.db.selectFrom(table).selectAll().execute(), table).toHaveLength(count);
  }
  for (const { answers, ...credentials } of expected.accounts) {
    const account = clientOf(server, bodyOf(await nobody.post('/auth/login', credentials)).token);
    for (const [path, answer] of Object.entries(answers))
      expect((await account.get(path)).body, path).toMatchObject(answer);
  }
  expect((await nobody.get(expected.flyerUrl)).headers['content-type']).toBe('image/jpeg');
});
