import { clip } from '../server/test/media/files';
import { signUp } from '../server/test/support/apiClient';
import { expect, expectAccessible, test } from './support/fixtures';

const button = (page, name) => page.getByRole('button', { name, exact: true });

test('a shared link opens its show after signing in', async ({ server, openApp, newPhone }) => {
  const [band, friend] = await Promise.all([signUp(server, 'band'), signUp(server)]);
  const show = await band.postShow();
  const sharer = await openApp(band, {
    path: `/show/${show.id}`,
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await button(sharer, 'Share').click();
  await expect(sharer.getByText('Link copied')).toBeVisible();

  const page = await newPhone();
  await page.goto(await sharer.evaluate(() => navigator.clipboard.readText()));
  await expect(page).toHaveURL(`/s/${show.id}`);
  await page.getByRole('link', { name: 'RSVP' }).click();
  await page.getByLabel('E-mail address').fill(friend.email);
  await page.getByLabel('Password', { exact: true }).fill(friend.password);
  await button(page, 'Sign in').click();
  await button(page, 'Use my location').click();

  await expect(page.getByRole('heading', { name: 'Basement Tapes' })).toBeVisible();
  await expect(page).toHaveURL(`/show/${show.id}`);
});

test('a show opens from its card before the server answers, and a slow answer hides no later change', async ({
  server,
  openApp,
}) => {
  const [band, fan] = await Promise.all([signUp(server, 'band'), signUp(server)]);
  const show = await band.postShow({ lineup: [] });
  const page = await openApp(fan);
  const slow = [];
  await page.route(
    `**/shows/${show.id}`,
    async (route) => slow.push({ route, response: await route.fetch() }),
    { times: 1 },
  );
  await page.getByTestId('show-card').click();
  await expect(page.getByRole('heading', { name: 'Basement Tapes' })).toBeVisible();

  await expect.poll(() => slow.length).toBe(1);
  await band.patch(`/shows/${show.id}`, { title: 'Attic Tapes' });
  await expect(page.getByTestId('show-card')).toContainText('Attic Tapes');
  await slow[0].route.fulfill({ response: slow[0].response });
  await expect(page.getByText('Posted by')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Attic Tapes' })).toBeVisible();
});

test('Show Detail has the whole listing, follows edits, and leads to the venue and the band', async ({
  server,
  openApp,
}) => {
  const [venue, band, fan] = await Promise.all(['venue', 'band', 'fan'].map((type) => signUp(server, type)));
  const { placeId } = await venue.pinPlace();
  await venue.patch('/me', { placeId, addressIsPublic: true, accessNote: 'Ramp at the side door' });
  await band.patch('/me', { instagramHandle: 'the.band' });
  const show = await venue.postShow({
    placeId,
    startsAt: '2099-03-13T21:00',
    endsAt: '2099-03-14T01:00',
    doorsAt: '2099-03-13T20:00',
    ticketUrl: 'https://tickets.example/1',
    lineup: [{ name: 'A band', userId: band.id }],
    mediaUrls: [await venue.uploadFlyer()],
  });
  const page = await openApp(fan, { path: `/show/${show.id}`, colorScheme: 'light' });
  for (const text of ['21:00 – 01:00', 'Doors 20:00', 'Ramp at the side door', '12 Cellar Lane'])
    await expect(page.getByText(text)).toBeVisible();
  await expectAccessible(page);

  await page.evaluate(() => {
    window.opened = [];
    window.open = (url) => window.opened.push(url);
  });
  for (const name of ['Tickets', 'A band on Instagram', 'Directions']) await button(page, name).click();
  expect(await page.evaluate(() => window.opened)).toEqual([
    show.ticketUrl,
    'https://www.instagram.com/the.band/',
    expect.stringContaining(`destination=${show.lat}%2C${show.lng}`),
  ]);

  await button(page, 'View photo 1').click();
  await expect(page.getByRole('img', { name: 'Photo 1' })).toBeInViewport({ ratio: 0.9 });
  await expectAccessible(page);
  await button(page, 'Previous').click();
  await expect(page.getByText('1 of 2')).toBeVisible();
  await button(page, 'Back').click();

  const video = (await venue.upload('/media', await clip(1))).body;
  await venue.patch(`/shows/${show.id}`, { title: 'Attic Tapes', mediaUrls: [video.url] });
  await expect(page.getByRole('heading', { name: 'Attic Tapes' })).toBeVisible();
  await expect(page.locator('video')).toHaveAttribute('src', server.url + video.url);

  await page.getByRole('button', { name: 'See its calendar' }).click();
  await expect(page.getByRole('tab', { name: 'Calendar', selected: true })).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Back').click();

  await button(page, 'A band').click();
  await expect(page.getByRole('button', { name: 'Attic Tapes' })).toBeVisible();
  await button(page, 'Follow').click();
  await expect.poll(async () => (await fan.get('/me/follows')).body.ids).toEqual([band.id]);
  await band.postShow({ title: 'Garage Demos' });
  await expect(page.getByRole('tab', { name: 'Posted, 2' })).toBeVisible();
  await button(page, 'View').click();
  await expect(page.getByRole('heading', { name: 'Garage Demos' })).toBeVisible();
});
