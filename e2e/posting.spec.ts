import { writeFile } from 'node:fs/promises';
import { shiftDay } from '../contract/time';
import { NASHVILLE, signUp } from '../server/test/support/apiClient';
import { runCommand } from '../server/test/support/serverProcess';
import { button, chooseFiles, daysFromNow, field } from './postSteps';
import { expect, expectAccessible, test } from './support/fixtures';

const NIGHT = daysFromNow(3);
const listed = async (account) => (await account.get('/shows', { ...NASHVILLE, km: 25 })).body.shows;

async function venueWithAddress(server) {
  const venue = await signUp(server, 'venue', { displayName: 'The Cellar' });
  await venue.patch('/me', {
    placeId: (await venue.pinPlace()).placeId,
    addressIsPublic: true,
    usualStartTime: '21:00',
    ageLimit: 18,
  });
  return venue;
}

async function beginPost(openApp, venue) {
  const page = await openApp(venue, { path: `/post?night=${NIGHT}` });
  await field(page, 'Title').fill('Open Mic');
  return page;
}

/** The next such call reaches the server, and its answer is lost. */
const loseAnswer = (page, url) =>
  page.route(
    url,
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );

test('Check 12: Invalid ticket link', async ({ server, openApp }) => {
  const venue = await venueWithAddress(server);
  const page = await beginPost(openApp, venue);
  await button(page, 'Make from title').click();
  await field(page, 'Ticket link').fill('http://tickets.example/1');
  await button(page, 'Publish').click();
  await expect(page.getByRole('alert')).toHaveText('Ticket link must be a link that starts with https://');
  await expect(page.getByRole('alert')).toBeInViewport();
  expect(await listed(venue)).toEqual([]);

  await field(page, 'Ticket link').fill('https://tickets.example/1');
  await button(page, 'Publish').click();
  await expect
    .poll(() => listed(venue))
    .toMatchObject([
      {
        ticketUrl: 'https://tickets.example/1',
        startsAtLocal: `${NIGHT}T21:00`,
        ageLimit: 18,
        flyer: { lettered: true },
      },
    ]);
});

test('a failed upload, a restart and a lost answer end in one show, as last edited', async ({
  server,
  openApp,
}) => {
  const venue = await venueWithAddress(server);
  const page = await beginPost(openApp, venue);
  await page.route('**/media', (route) => route.abort());
  await chooseFiles(page, 'Add flyer');
  await expect(page.getByText('Could not upload the flyer')).toBeVisible();
  await button(page, 'Publish').click();
  await expect(button(page, 'Retry')).toHaveCount(2);
  expect(await listed(venue)).toEqual([]);

  await page.unroute('**/media');
  await loseAnswer(page, '**/shows');
  await button(page, 'Retry').last().click();
  await expect.poll(() => listed(venue)).toHaveLength(1);
  await expect(button(page, 'Retry')).toBeVisible();
  const [{ id }] = await listed(venue);

  await page.goto('/post');
  await expect(field(page, 'Title')).toHaveValue('Open Mic');
  await field(page, 'Title').fill('Open Mic Night');
  await chooseFiles(page, 'Add images');
  await button(page, 'Publish').click();
  await expect(page.getByRole('heading', { name: 'Open Mic Night' })).toBeVisible();
  expect(await listed(venue)).toMatchObject([{ id, title: 'Open Mic Night', media: [{ kind: 'image' }] }]);
});

test('a show that is made to repeat after a lost answer has each kept date once', async ({
  server,
  openApp,
}) => {
  const venue = await venueWithAddress(server);
  const page = await beginPost(openApp, venue);
  await button(page, 'Make from title').click();
  await loseAnswer(page, '**/shows');
  await button(page, 'Publish').click();
  await expect(button(page, 'Retry')).toBeVisible();

  await page.getByRole('switch', { name: 'Repeats' }).click();
  await page.getByRole('radio', { name: 'After a count' }).click();
  await field(page, 'Number of shows').fill('3');
  await page.getByRole('checkbox', { checked: true }).nth(1).click();
  await expect(page.getByText('2 dates to publish')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Publish').click();
  await expect.poll(() => listed(venue)).toMatchObject([{ night: NIGHT }, { night: shiftDay(NIGHT, 14) }]);
});

test('a band that picks a venue is offered the gig already listed there', async ({ server, openApp }) => {
  const venue = await venueWithAddress(server);
  await venue.postShow({ title: 'Three Band Bill', startsAt: `${NIGHT}T20:00` });
  const page = await beginPost(openApp, await signUp(server, 'band', { displayName: 'Gull' }));
  await button(page, 'Make from title').click();
  await field(page, 'Venue name').fill('cell');
  await button(page, 'Play at The Cellar').click();
  await button(page, 'Publish').click();
  await expect(page.getByRole('dialog', { name: 'Is this the same gig?' })).toContainText('Three Band Bill');
  await expectAccessible(page);

  await button(page, 'Yes, ask to join its line-up').click();
  await expect(page.getByText('Request sent')).toBeVisible();
  expect((await venue.get('/me/requests')).body.requests).toMatchObject([
    { kind: 'lineup', from: { displayName: 'Gull' } },
  ]);
  expect(await listed(venue)).toHaveLength(1);
});

test('typing the name of an imported venue offers its address', async ({ server, openApp }, testInfo) => {
  const file = testInfo.outputPath('venues.csv');
  await writeFile(file, 'name,address,lat,lon\nThe Tuning Fork,48 Pitch Lane,36.1775,-86.7522\n');
  await runCommand(['places', 'import', file], server.env);
  const page = await openApp(await signUp(server, 'band'), {
    path: '/post',
    viewport: { width: 320, height: 568 },
  });
  await field(page, 'Venue name').fill('tuning');
  const suggestion = page.getByRole('button', { name: /^The Tuning Fork/ });
  await expect(suggestion).toBeInViewport({ ratio: 1 });
  await suggestion.click();
  await expect(field(page, 'Venue name')).toHaveValue('The Tuning Fork');
  await expect(page.getByRole('button', { name: /^Address: 48 Pitch Lane/ })).toBeVisible();
  await expect(suggestion).toBeHidden();
});

test('an edit over a newer one is refused, keeps the entries, and then sends only them', async ({
  server,
  openApp,
}) => {
  const band = await signUp(server, 'band');
  const show = await band.postShow();
  const page = await openApp(band, { path: `/show/${show.id}/edit`, colorScheme: 'light' });
  await field(page, 'Title').fill('Attic Tapes');
  await band.patch(`/shows/${show.id}`, { price: '$12' });
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText('changed after you opened it');
  await expect(field(page, 'Title')).toHaveValue('Attic Tapes');
  await expect(field(page, 'Price')).toHaveValue('$12');
  await expectAccessible(page);

  const sent = page.waitForRequest((request) => request.method() === 'PATCH');
  await button(page, 'Save').click();
  expect((await sent).postDataJSON()).toEqual({ title: 'Attic Tapes', version: 2 });
  await expect(page.getByRole('heading', { name: 'Attic Tapes' })).toBeVisible();
});
