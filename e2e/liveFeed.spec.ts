import { reportFromStrangers } from '../server/test/moderation/steps';
import { hoursFromNow, kmNorthOf, NASHVILLE, signUp } from '../server/test/support/apiClient';
import { postGigs } from '../server/test/support/feedScenes';
import { bannerOf, cardOf, scrollDownTo, topOf } from './feedSteps';
import { button, daysFromNow, field } from './postSteps';
import { expect, expectAccessible, test as base } from './support/fixtures';

const test = base.extend({
  /** A fan's feed of 70 shows, scrolled past its first page to "Gig 25". */
  async scene({ server, openApp }, use) {
    const band = await signUp(server, 'band');
    const shows = await postGigs(band, 70);
    const page = await openApp(await signUp(server));
    const top = await scrollDownTo(page, 'Gig 25');
    await use({
      band,
      page,
      gig: (number) => shows[number - 1],
      edit: (number, fields) => band.patch(`/shows/${shows[number - 1].id}`, fields),
      expectUnmoved: async () => expect(await topOf(cardOf(page, 'Gig 25'))).toBe(top),
    });
  },
});

test('a scrolled feed outlives its server, and a later post waits behind the banner', async ({
  server,
  scene,
}) => {
  const { band, page, expectUnmoved } = scene;
  await server.kill();
  await expect(page.getByText('Reconnecting…')).toBeVisible();
  await server.start();
  await band.postShow({ title: 'After the Crash', startsAt: hoursFromNow(28) });
  await band.postShow({ title: 'Too Far Away', at: kmNorthOf(NASHVILLE, 40) });

  await expect(bannerOf(page)).toContainText('1 new show');
  await expect(page.getByText('Reconnecting…')).toBeHidden();
  await expectUnmoved();
  await expectAccessible(page);

  await bannerOf(page).click();
  await expect(cardOf(page, 'After the Crash')).toBeInViewport({ ratio: 1 });
  await expect(cardOf(page, 'After the Crash')).toContainText('New');
  await expect(bannerOf(page)).toBeHidden();

  await band.postShow({ title: 'Beyond the Loaded Pages', startsAt: hoursFromNow(220) });
  await bannerOf(page).click();
  await expect(cardOf(page, 'Beyond the Loaded Pages')).toBeInViewport({ ratio: 1 });
});

test('a map that was opened while the server was down fills in when it is back', async ({
  server,
  openApp,
}) => {
  const band = await signUp(server, 'band');
  const page = await openApp(await signUp(server));
  await expect(page.getByText('No shows match')).toBeVisible();
  await band.postShow();
  await bannerOf(page).click();
  await server.kill();
  await button(page, 'Map').click();
  await expect(page.getByText('Could not reach the server')).toBeVisible();
  await server.start();
  await expect(page.getByText('1 show', { exact: true })).toBeVisible({ timeout: 45_000 });
});

test('edits, RSVPs, cancellations, moves and removals never move the card being read', async ({
  server,
  scene,
}) => {
  const { band, page, gig, edit, expectUnmoved } = scene;
  const lineup = [{ name: 'The Openers' }];
  await edit(24, {
    title: 'Gig 24, now with a title that runs well on to a second line',
    lineup,
    price: '$5',
  });
  await band.put(`/shows/${gig(24).id}/rsvp`);
  await band.post(`/shows/${gig(26).id}/cancel`);
  await expect(cardOf(page, 'second line')).toContainText('1 going');
  await expect(cardOf(page, 'Gig 26')).toContainText('Cancelled');
  await expectUnmoved();

  await band.delete(`/shows/${gig(2).id}`);
  await edit(3, { startsAt: hoursFromNow(500) });
  await edit(25, { soldOut: true });
  await expect(cardOf(page, 'Gig 25')).toContainText('Sold out');
  await expectUnmoved();

  await edit(23, { startsAt: hoursFromNow(2) });
  await expect(page.getByText('This show has moved to')).toBeVisible();
  await expectUnmoved();

  await reportFromStrangers(server, gig(24));
  await expect(cardOf(page, 'Gig 24')).toBeHidden();
  await expectUnmoved();
});

test('a feed too far behind to replay loads again in place', async ({ scene }) => {
  const { band, page, gig, edit, expectUnmoved } = scene;
  await page.context().setOffline(true);
  for (let round = 1; round <= 501; round++) await edit(26, { price: `$${round}` });
  for (let number = 1; number <= 12; number++) await band.delete(`/shows/${gig(number).id}`);
  await band.postShow({ title: 'While You Were Away', startsAt: hoursFromNow(70) });

  const reload = page.waitForRequest(/\/shows\?(?!.*cursor)/);
  await page.context().setOffline(false);
  await reload;
  await expect(cardOf(page, 'Gig 26')).toContainText('$501');
  await expect(bannerOf(page)).toContainText('1 new show');
  await expectUnmoved();
});

test('the feed keeps its place behind a show and behind another tab', async ({ scene }) => {
  const { band, page, gig, edit, expectUnmoved } = scene;
  await cardOf(page, 'Gig 25').click();
  await page.getByRole('button', { name: 'RSVP', exact: true }).click();
  await band.delete(`/shows/${gig(1).id}`);
  await edit(25, { description: 'Bring earplugs' });
  await expect(page.getByText('Bring earplugs')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(cardOf(page, 'Gig 25')).toContainText('1 going');
  await expectUnmoved();

  await page.getByRole('button', { name: 'Profile' }).click();
  await band.delete(`/shows/${gig(2).id}`);
  await edit(25, { soldOut: true });
  await expect(cardOf(page, 'Gig 25')).toContainText('Sold out');
  await page.getByRole('button', { name: 'Feed' }).click();
  await expectUnmoved();

  await page.getByRole('button', { name: 'Feed' }).click();
  await expect(cardOf(page, 'Gig 03')).toBeInViewport();
});

test('"Near me" keeps a place far down the feed after a journey', async ({ server, openApp }) => {
  await postGigs(await signUp(server, 'band'), 135);
  const page = await openApp(await signUp(server), {
    origin: { mode: 'device', label: 'Near me', ...NASHVILLE },
  });
  await expect(cardOf(page, 'Gig 01')).toBeVisible();
  for (const title of ['Gig 40', 'Gig 80']) await scrollDownTo(page, title);
  const top = await scrollDownTo(page, 'Gig 125');

  const { lat, lng } = kmNorthOf(NASHVILLE, 5);
  await page.context().setGeolocation({ latitude: lat, longitude: lng });
  const reload = page.waitForResponse(/limit=100/);
  await page.evaluate(() => globalThis.document.dispatchEvent(new Event('visibilitychange')));
  await reload;
  await expect(page.getByText('That is every match')).toBeAttached();
  await expect(cardOf(page, 'Gig 125')).toContainText('3.1 mi');
  expect(await topOf(cardOf(page, 'Gig 125'))).toBe(top);
});

test('a poster comes back to the feed at their new show, with no banner', async ({ server, openApp }) => {
  await postGigs(await signUp(server, 'band'), 30, kmNorthOf(NASHVILLE, 3));
  const venue = await signUp(server, 'venue');
  await venue.patch('/me', { placeId: (await venue.pinPlace()).placeId, usualStartTime: '20:00' });
  const page = await openApp(venue);
  await button(page, 'Post').click();
  await field(page, 'Title').fill('Our Own Night');
  await field(page, 'Date').fill(daysFromNow(20));
  await button(page, 'Make from title').click();
  await button(page, 'Publish').click();
  await expect(page).toHaveURL(/\/show\//);
  await button(page, 'Back').click();
  await expect(cardOf(page, 'Our Own Night')).toBeInViewport();
  await expect(bannerOf(page)).toBeHidden();
});
