import { fileURLToPath } from 'node:url';

/** A path inside `dist/`. This file and its bundled copy both sit two folders below the package's root. */
export const builtFile = (path: string): string =>
  fileURLToPath(new URL(`../../dist/${path}`, import.meta.url));
