import { once } from 'node:events';
import { createServer } from 'node:http';
import { PALETTES } from '@contract/palette';
import { openVenue } from '../server/test/pages/support';
import { hoursFromNow, signUp } from '../server/test/support/apiClient';
import { expect, expectAccessible, test } from './support/fixtures';

const rgbOf = (hex) => `rgb(${[...Buffer.from(hex.slice(1), 'hex')].join(', ')})`;

test('The public pages fit a small phone and are accessible in both themes', async ({ server, newPhone }) => {
  const [venue, emptyVenue] = [await openVenue(server), await openVenue(server, { addressIsPublic: false })];
  const show = await venue.book({
    title: 'W'.repeat(80),
    description: 'Two sets.\nNo support.',
    lineup: [{ name: 'Moth' }],
    ticketUrl: 'https://tickets.test/1',
    soldOut: true,
  });
  const cancelled = await venue.book({ startsAt: hoursFromNow(48) });
  await venue.post(`/shows/${cancelled.id}/cancel`);

  const page = await newPhone({ viewport: { width: 320, height: 640 } });
  const paths = [
    `/s/${show.id}`,
    `/s/${cancelled.id}`,
    '/s/gone',
    `/v/${venue.id}`,
    `/v/${emptyVenue.id}/embed`,
  ];
  for (const path of paths) {
    await page.goto(path);
    expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(320);
    for (const [colorScheme, palette] of Object.entries(PALETTES)) {
      await page.emulateMedia({ colorScheme });
      await expect(page.locator('body')).toHaveCSS('background-color', rgbOf(palette.page));
      await expectAccessible(page);
    }
  }
});

test('A calendar embedded in a venue’s site leads to the show, and on into the app', async ({
  server,
  openApp,
}) => {
  const venue = await openVenue(server);
  await venue.book({ title: 'Low Tide' });
  const ownSite = createServer((_, response) =>
    response.end(`<!doctype html><iframe src="${server.url}/v/${venue.id}/embed?theme=light"></iframe>`),
  );
  await once(ownSite.listen(0, '127.0.0.1'), 'listening');
  const site = await openApp(await signUp(server), { path: `http://127.0.0.1:${ownSite.address().port}` });
  ownSite.close();
  const embed = site.frameLocator('iframe');
  await expect(embed.locator('body')).toHaveCSS('background-color', rgbOf(PALETTES.light.page));

  const opening = site.context().waitForEvent('page');
  await embed.getByRole('link', { name: /Low Tide/ }).click();
  const page = await opening;
  await page.getByRole('link', { name: 'RSVP on Local Gigs' }).click();
  await expect(page.getByRole('button', { name: 'RSVP', exact: true })).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Low Tide' })).toBeVisible();
});
