import { cp } from 'node:fs/promises';
import { join } from 'node:path';
import { SCRATCH_FOLDER } from '../media/files';

export const mediaFolderIn = (backupDir: string): string => join(backupDir, 'media');

/** Adds every finished media file in one folder to another. */
export function copyMedia(from: string, to: string): Promise<void> {
  const scratch = join(from, SCRATCH_FOLDER);
  return cp(from, to, { recursive: true, dereference: true, filter: (path) => path !== scratch });
}
