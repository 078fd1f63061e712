// Installs the package outside the checkout and runs the main job there. Give a git URL to check that way in.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync, mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { bodyOf, signUp } from '../server/test/support/apiClient';
import { startServerProcess } from '../server/test/support/serverProcess';

const folder = mkdtempSync(join(tmpdir(), 'local-gigs-package-'));
const npm = (args: string[], cwd = '.') =>
  execFileSync('npm', [...args, '--loglevel=error'], { cwd, stdio: 'inherit' });

function pack() {
  npm(['pack', '--pack-destination', folder]);
  return `./${readdirSync(folder)[0]}`;
}

const source = process.argv[2] ?? pack();
writeFileSync(join(folder, 'package.json'), '{}');
npm(['install', '--no-audit', '--no-fund', source], folder);
assert(!existsSync(join(folder, 'node_modules/expo')), 'The phone tool chain came with the server');

const server = await startServerProcess({ command: join(folder, 'node_modules/.bin/local-gigs') });
try {
  const band = await signUp(server, 'band');
  const [{ placeId, lat, lng }] = bodyOf(await band.get('/places', { q: 'lodz' }));
  const lettered = bodyOf(await band.post('/media/lettered', { title: 'Packed and shipped' }));
  const show = await band.postShow({ placeId });

  assert.equal(bodyOf(await band.get('/shows', { lat, lng })).shows[0].id, show.id);
  assert.equal(bodyOf(await band.upload('/imports', `Date,Title\n${show.night},Imported`)).rows.length, 1);
  for (const path of ['/', `/s/${show.id}`, show.flyerUrl, lettered.url])
    assert.equal((await band.get(path)).status, 200);
  console.log('The installed package ran the main job');
} finally {
  await server.close();
  rmSync(folder, { recursive: true });
}
