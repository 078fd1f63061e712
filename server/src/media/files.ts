import { randomUUID } from 'node:crypto';
import { mkdir, open, readdir, rename, rm, stat, writeFile } from 'node:fs/promises';
import { basename, dirname, join } from 'node:path';
import { cardUrlOf } from './addresses';
import type { Picture } from './pictures';

/** Holds files that are still being written. It shares a disk with the rest, so that a rename is atomic. */
export const SCRATCH_FOLDER = 'incoming';

/** Spread over 256 folders, so that none grows slow to list. */
export function storedName(url: string): string {
  const name = basename(url);
  return `${name.slice(0, 2)}/${name}`;
}

export async function withScratchFile<T>(mediaDir: string, task: (path: string) => Promise<T>): Promise<T> {
  const path = join(mediaDir, SCRATCH_FOLDER, randomUUID());
  await mkdir(dirname(path), { recursive: true });
  try {
    return await task(path);
  } finally {
    await rm(path, { force: true });
  }
}

async function flush(path: string, mode: 'r' | 'r+') {
  const handle = await open(path, mode);
  try {
    await handle.sync();
  } finally {
    await handle.close();
  }
}

/** Moves a finished scratch file to its address. Once this returns, a power cut cannot lose it. */
async function keepFile(mediaDir: string, url: string, scratchPath: string): Promise<void> {
  const path = join(mediaDir, storedName(url));
  const [madeFolder] = await Promise.all([
    mkdir(dirname(path), { recursive: true }),
    flush(scratchPath, 'r+'),
  ]);
  await rename(scratchPath, path);
  // Windows cannot flush a folder.
  if (process.platform === 'win32') return;
  await flush(dirname(path), 'r');
  if (madeFolder) await flush(mediaDir, 'r');
}

export const keepBytes = (mediaDir: string, url: string, bytes: Uint8Array): Promise<void> =>
  withScratchFile(mediaDir, async (path) => {
    await writeFile(path, bytes);
    await keepFile(mediaDir, url, path);
  });

export async function keepPicture(mediaDir: string, url: string, { full, card }: Picture): Promise<void> {
  await Promise.all([keepBytes(mediaDir, url, full), keepBytes(mediaDir, cardUrlOf(url), card)]);
}

const statIfPresent = (path: string) => stat(path).catch(() => undefined);

export const isKept = async (mediaDir: string, url: string): Promise<boolean> =>
  (await statIfPresent(join(mediaDir, storedName(url)))) !== undefined;

export const removeFile = (mediaDir: string, url: string): Promise<void> =>
  rm(join(mediaDir, storedName(url)), { force: true });

/** Clears what a killed server left half written. */
export async function removeScratchFiles(mediaDir: string, olderThan: number): Promise<void> {
  const folder = join(mediaDir, SCRATCH_FOLDER);
  for (const name of await readdir(folder).catch(() => [])) {
    const file = await statIfPresent(join(folder, name));
    if (file && file.mtimeMs < olderThan) await rm(join(folder, name), { force: true });
  }
}
