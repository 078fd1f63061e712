import { hoursFromNow, kmNorthOf, NASHVILLE, signUp } from '../server/test/support/apiClient';
import { laterTonight, postGigs } from '../server/test/support/feedScenes';
import { cardOf } from './feedSteps';
import { expect, expectAccessible, test } from './support/fixtures';

const cardsOf = (page) => page.getByTestId('show-card');
const press = (page, name, role = 'button') => page.getByRole(role, { name, exact: true }).click();

test('Check 3: Distance filter', async ({ server, openApp }) => {
  const band = await signUp(server, 'band');
  await band.postShow({ title: 'Round the Corner', at: kmNorthOf(NASHVILLE, 5) });
  await band.postShow({ title: 'Out of Town', at: kmNorthOf(NASHVILLE, 40) });
  const page = await openApp(await signUp(server), { locale: 'en-IE' });

  await press(page, 'Filters');
  await page.getByRole('slider', { name: 'Distance' }).fill('50');
  await expectAccessible(page);
  await press(page, 'Apply · 2 shows');
  await expect(cardOf(page, 'Out of Town')).toContainText('40 km');
  await page.reload();
  await expect(cardsOf(page)).toHaveCount(2);

  await press(page, 'Filters, in use');
  await page.getByRole('slider', { name: 'Distance' }).fill('25');
  await press(page, 'Apply · 1 show');
  await expect(cardsOf(page)).toHaveText([/Round the Corner.*5 km/]);
  await expectAccessible(page);

  await press(page, 'Map');
  const pins = page.getByRole('button', { name: /^\d+ shows?/ });
  await expect(pins).toHaveCount(1);
  await pins.click();
  await expect(page.getByLabel('Shows at this pin')).toContainText('Round the Corner');
});

test('Check 4: Tonight filter', async ({ server, openApp }) => {
  const band = await signUp(server, 'band');
  await band.postShow({ title: 'This Very Night', startsAt: await laterTonight(band) });
  const later = await band.postShow({ title: 'Three Days On', startsAt: hoursFromNow(72) });
  const page = await openApp(await signUp(server), { colorScheme: 'light' });
  await expect(cardsOf(page)).toHaveCount(2);

  await press(page, 'Tonight', 'radio');
  await expect(page.getByText('That is every match')).toBeVisible();
  await expect(cardsOf(page)).toHaveText([/This Very Night/]);
  await expectAccessible(page);

  await press(page, 'Pick dates', 'radio');
  await page.getByLabel('From', { exact: true }).fill(later.night);
  await page.getByLabel('To', { exact: true }).fill('2020-01-01');
  await expect(page.getByText('The range must not end before it starts')).toBeVisible();
  await page.getByLabel('To', { exact: true }).fill(later.night);
  await press(page, 'Apply · 1 show');
  await expect(cardsOf(page)).toHaveText([/Three Days On/]);
});

test('Check 10: Offline mode', async ({ server, openApp }) => {
  const band = await signUp(server, 'band');
  const [show] = await postGigs(band, 3);
  const page = await openApp(await signUp(server));
  await expect(cardsOf(page)).toHaveCount(3);

  await page.context().setOffline(true);
  await expect(page.getByText('Offline', { exact: true })).toBeVisible();
  await expect(cardsOf(page)).toHaveCount(3);
  await cardOf(page, 'Gig 01').click();
  await press(page, 'RSVP');
  await expect(page.getByText('Needs connection').first()).toBeVisible();
  await press(page, 'Back');

  await band.patch(`/shows/${show.id}`, { soldOut: true });
  await page.context().setOffline(false);
  await expect(cardOf(page, 'Gig 01')).toContainText('Sold out');
  expect((await band.get(`/shows/${show.id}`)).body.rsvpCount).toBe(0);
});

test('an empty feed offers the smallest widening, and search finds shows and accounts', async ({
  server,
  openApp,
}) => {
  const band = await signUp(server, 'band', { displayName: 'Motörhead Tribute' });
  const page = await openApp(band, { locale: 'en-IE', viewport: { width: 320, height: 640 } });
  await expect(page.getByText('No shows match — widen distance or dates.')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Post a show' })).toBeVisible();
  await expectAccessible(page);

  const at = kmNorthOf(NASHVILLE, 59.5);
  await band.postShow({ title: 'Motörhead Night', at });
  await band.postShow({ title: 'Quiet Folk', at, lineup: [] });
  await press(page, 'Refresh');
  await press(page, 'See 2 shows within 60 km');
  await expect(cardsOf(page)).toHaveCount(2);

  await press(page, 'Search');
  await page.getByRole('searchbox').fill('MOTOR');
  await expect(cardsOf(page)).toHaveText([/Motörhead Night/]);
  await expect(page.getByRole('heading', { name: 'Bands and venues' })).toBeInViewport();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Motörhead Tribute Band' }).click();
  await expect(page).toHaveURL(`/people/${band.id}`);
});

test('a phone in another zone reads the clock on the venue’s wall, and 00:30 is the night before', async ({
  server,
  openApp,
}) => {
  const band = await signUp(server, 'band');
  await band.postShow({ title: 'Small Hours', startsAt: '2099-03-14T00:30' });
  await band.postShow({ title: 'This Very Night', startsAt: await laterTonight(band) });

  const away = await openApp(band, { timezoneId: 'Asia/Tokyo' });
  await expect(cardOf(away, 'Small Hours')).toContainText('Sat 14 Mar 2099 · 00:30 Nashville time');
  await expect(away.getByRole('heading', { name: 'Fri 13 Mar 2099' })).toBeVisible();
  await expect(away.getByRole('heading', { name: 'Tonight' })).toBeVisible();

  const home = await openApp(band, { locale: 'en-US' });
  await expect(home.getByText(/Sat, Mar 14, 2099 · 12:30\sAM$/)).toBeVisible();
});

test('shows come on, fold and drop out as time passes', async ({ server, openApp }) => {
  const band = await signUp(server, 'band');
  for (let set = 1; set <= 45; set++)
    await band.postShow({ title: `Set ${set}.`, startsAt: hoursFromNow(1) });
  await band.postShow({ title: 'Still to Come', startsAt: hoursFromNow(30) });
  const page = await openApp(await signUp(server));
  await page.clock.install();
  await page.reload();
  await expect(cardOf(page, 'Set 1.')).toBeVisible();

  await page.clock.fastForward('01:01:00');
  await expect(page.getByRole('heading', { name: 'On now' })).toBeInViewport();
  await expect(cardsOf(page)).toHaveText([/Still to Come/]);
  await page.getByRole('button', { name: '45 shows on now' }).click();
  await expect(cardOf(page, 'Set 2.')).toContainText('On now');
  await expectAccessible(page);

  await page.clock.fastForward('04:00:00');
  await expect(cardsOf(page)).toHaveText([/Still to Come/]);
  await expect(page.getByText('On now')).toHaveCount(0);
});

test('a wider filter waits for its own shows, and calls none of the earlier ones gone', async ({
  server,
  openApp,
}) => {
  const band = await signUp(server, 'band');
  const shows = await postGigs(band, 45);
  for (const { id } of [shows[1], shows[44]]) await band.patch(`/shows/${id}`, { price: 'Free' });
  const page = await openApp(await signUp(server));
  const toggleFree = async () => {
    await page.getByRole('button', { name: /^Filters/ }).click();
    await press(page, 'Free', 'checkbox');
    await page.getByRole('button', { name: /^Apply/ }).click();
  };
  await toggleFree();
  await expect(cardsOf(page)).toHaveText([/Gig 02/, /Gig 45/]);

  const held = [];
  await page.route(/\/shows\?/, (route) => held.push(route), { times: 1 });
  await toggleFree();
  await expect(page.getByRole('progressbar', { name: 'Loading shows' })).toBeVisible();
  await expect(cardsOf(page)).toHaveCount(0);
  await expectAccessible(page);

  await page.context().setOffline(true);
  await held[0].abort();
  await expect(cardsOf(page)).toHaveText([/Gig 02/, /Gig 45/]);
  await page.context().setOffline(false);
  await expect(cardOf(page, 'Gig 03')).toBeInViewport();
  await expect(page.getByText('no longer listed')).toHaveCount(0);
});
