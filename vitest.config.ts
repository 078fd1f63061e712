import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { alias: { '@contract': fileURLToPath(new URL('contract', import.meta.url)) } },
  test: {
    include: ['contract/**/*.test.ts', 'server/test/**/*.test.ts'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
    // No show in the tests is in this zone, so any use of the server's own zone shows up.
    env: { TZ: 'Pacific/Chatham' },
  },
});
