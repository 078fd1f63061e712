import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { chromium } from '@playwright/test';

const COMMAND_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Launches the browser named by CHROMIUM, else Playwright's own, else one on the PATH. */
export function launchOptions() {
  const onPath = (process.env.PATH ?? '')
    .split(delimiter)
    .flatMap((folder) => COMMAND_NAMES.map((name) => join(folder, name)));
  const executablePath = [process.env.CHROMIUM ?? '', chromium.executablePath(), ...onPath].find(existsSync);
  if (!executablePath)
    throw new Error('Chromium is missing. Install it with: npx playwright install --with-deps chromium');
  return {
    executablePath,
    args: ['--disable-background-networking', '--disable-component-update', '--disable-quic'],
  };
}
