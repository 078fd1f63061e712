import AxeBuilder from '@axe-core/playwright';
import { test as base, expect } from '@playwright/test';
import { NASHVILLE } from '../../server/test/support/apiClient';
import { startServerProcess } from '../../server/test/support/serverProcess';
import { signedInStorage } from './signedIn';

export { expect };

const NASHVILLE_ORIGIN = { mode: 'city', label: 'Nashville', ...NASHVILLE };

export const test = base.extend({
  serverOptions: [{}, { option: true }],

  /** The real server, on an empty store of its own. */
  async server({ serverOptions }, use) {
    const server = await startServerProcess(serverOptions);
    await use(server);
    await server.close();
  },

  /** Opens a phone-sized browser with empty storage. An uncaught error in any of them fails the test. */
  async newPhone({ browser, server }, use) {
    const phones = [];
    const errors = [];
    await use(async (options = {}) => {
      const phone = await browser.newContext({
        baseURL: server.url,
        viewport: { width: 390, height: 844 },
        hasTouch: true,
        locale: 'en-GB',
        timezoneId: 'America/Chicago',
        colorScheme: 'dark',
        permissions: ['geolocation'],
        geolocation: { latitude: NASHVILLE.lat, longitude: NASHVILLE.lng },
        ...options,
      });
      phones.push(phone.on('weberror', (failure) => errors.push(failure.error())));
      return phone.newPage();
    });
    for (const phone of phones) await phone.close();
    expect(errors).toEqual([]);
  },

  /** Opens the app on a new phone that is signed in and has an origin. Other options go to `newPhone`. */
  async openApp({ newPhone, server }, use) {
    await use(async (account, { path = '/', origin = NASHVILLE_ORIGIN, ...options } = {}) => {
      const storageState = await signedInStorage(server.url, account, origin);
      const page = await newPhone({ storageState, ...options });
      await page.goto(path);
      return page;
    });
  },
});

export async function expectAccessible(page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  const faults = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
  expect(faults.map(({ id, nodes }) => `${id}: ${nodes.map(({ html }) => html).join('\n')}`)).toEqual([]);
}
