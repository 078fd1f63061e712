import { readdir, utimes, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { DAY_MS } from '@contract/time';
import { bodyOf, clientOf, hoursFromNow, signUp } from '../support/apiClient';
import { startTestServer } from '../support/testServer';

test('only an upload that nothing has used for 30 days is swept', async () => {
  const server = await startTestServer();
  const band = await signUp(server, 'band');
  const files = {};
  for (const name of ['abandoned', 'replaced', 'shared', 'current', 'avatar'])
    files[name] = await band.uploadFlyer();
  async function keptAfter(days) {
    server.advanceClock(days * DAY_MS);
    await server.runJobs();
    const kept = [];
    for (const name in files) if ((await clientOf(server).get(files[name])).status === 200) kept.push(name);
    return kept;
  }

  const startsAt = hoursFromNow(24 * 40);
  const show = await band.postShow({ startsAt, flyerUrl: files['replaced'], mediaUrls: [files['shared']] });
  await band.postShow({ flyerUrl: files['shared'] });
  bodyOf(await band.patch('/me', { avatarUrl: files['avatar'] }));
  expect(await keptAfter(29)).toEqual(Object.keys(files));

  bodyOf(await band.patch(`/shows/${show.id}`, { flyerUrl: files['current'], mediaUrls: [] }));
  expect(await keptAfter(29)).toEqual(['replaced', 'shared', 'current', 'avatar']);
  expect(await keptAfter(2)).toEqual(['shared', 'current', 'avatar']);

  const onDisk = await readdir(server.context.settings.mediaDir, { recursive: true });
  expect(onDisk.filter((name) => name.includes('.'))).toHaveLength(6);
});

test('what a killed server left half written is cleared, and an upload under way is not', async () => {
  const server = await startTestServer();
  await (await signUp(server, 'band')).uploadFlyer();
  const folder = join(server.context.settings.mediaDir, 'incoming');
  for (const name of ['old', 'new']) await writeFile(join(folder, name), 'half');
  await utimes(join(folder, 'old'), 0, 0);
  await server.runJobs();
  expect(await readdir(folder)).toEqual(['new']);
});
