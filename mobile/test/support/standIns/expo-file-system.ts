import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

export const Paths = { cache: 'file:///cache' };

export class File {
  exists: boolean;

  constructor(uri) {
    this.exists = existsSync(fileURLToPath(uri));
  }

  static async downloadFileAsync(url, folder) {
    const { ok, status } = await fetch(url);
    if (!ok) throw new Error(`UnableToDownload: ${status}`);
    return { uri: `${folder}/${url.split('/').at(-1)}` };
  }
}
