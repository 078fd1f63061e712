import { shiftMonth } from '../contract/calendars';
import { bodyOf, signUp } from '../server/test/support/apiClient';
import { button, chooseFiles, daysFromNow, field, pickAddress } from './postSteps';
import { expect, expectAccessible, test } from './support/fixtures';

const MONTH = shiftMonth(daysFromNow(3).slice(0, 7), 1);
const MONTH_NAME = new Date(`${MONTH}-15`).toLocaleDateString('en-GB', { month: 'long' });
const LONDON = { mode: 'city', label: 'London', lat: 51.5, lng: -0.12, timeZone: 'Europe/London' };

const day = (page, date, holds = '') =>
  page.getByRole('button', { name: new RegExp(` ${date} ${MONTH_NAME}: ${holds}`) });
const sheet = (page) => page.getByRole('dialog').last();

async function turnToMonth(page) {
  const heading = page.getByRole('heading', { name: /^\w+ \d{4}$/ });
  while (!(await heading.textContent()).startsWith(MONTH_NAME)) await button(page, 'Next month').click();
}

async function openVenue(server) {
  const venue = await signUp(server, 'venue', { displayName: 'The Cellar' });
  bodyOf(await venue.patch('/me', { placeId: (await venue.pinPlace()).placeId, addressIsPublic: true }));
  return venue;
}

test('a booker does a month while a fan’s open calendar and feed follow each step', async ({
  server,
  openApp,
}) => {
  test.slow();
  const venue = await signUp(server, 'venue', { displayName: 'The Cellar' });
  const fan = await signUp(server);
  const booker = await openApp(venue);
  const farAway = await openApp(fan, { path: `/people/${venue.id}`, origin: LONDON });
  const feed = await openApp(fan, { viewport: { width: 390, height: 3200 } });
  await turnToMonth(farAway);

  const cards = (hasText) => feed.getByTestId('show-card').filter({ hasText });
  const everyoneSees = async (date, holds) => {
    for (const page of [booker, farAway]) await expect(day(page, date, holds)).toBeVisible();
  };
  const arrivesInFeed = (title, count = 1) =>
    expect(async () => {
      const banner = feed.getByRole('button', { name: /new show/ });
      if (await banner.isVisible()) await banner.click();
      expect(await cards(title).count()).toBe(count);
    }).toPass({ timeout: 20_000 });

  await test.step('set the address', async () => {
    await button(booker, 'Calendar').click();
    await button(booker, 'Set up').click();
    await booker.getByRole('radio', { name: 'A public venue' }).click();
    await button(booker, 'Save').click();
    await expect(booker.getByText('Pick the address from the suggestions')).toBeVisible();
    await pickAddress(booker, '12 Cellar Lane, Nashville', /^Pin 12 Cellar Lane/);
    await button(booker, 'Use my position').click();
    await button(booker, 'Use this spot').click();
    await field(booker, 'Usual start time').fill('19:30');
    await booker.getByRole('radio', { name: '18+' }).click();
    await expectAccessible(booker);
    await button(booker, 'Save').click();
    await turnToMonth(booker);
    await expect(button(booker, 'Set up')).toBeHidden();
  });

  await test.step('add a weekly night', async () => {
    await day(booker, 3, 'post a show').click();
    await field(booker, 'Title').fill('Open Mic');
    await button(booker, 'Make from title').click();
    await booker.getByRole('switch', { name: 'Repeats' }).click();
    await booker.getByRole('radio', { name: 'After a count' }).click();
    await field(booker, 'Number of shows').fill('4');
    await button(booker, 'Publish').click();
    for (const date of [3, 10, 17, 24]) await everyoneSees(date, 'Open Mic, 19:30$');
    await arrivesInFeed('Open Mic', 4);
  });

  await test.step('add five single shows, each with only a title and a flyer', async () => {
    for (const [date, title] of Object.entries({
      5: 'Dry Rot',
      6: 'Low Tide',
      12: 'Moth Club',
      13: 'Tin Ear',
      19: 'Night Bus',
    })) {
      await day(booker, date, 'post a show').click();
      await field(booker, 'Title').fill(title);
      await chooseFiles(booker, 'Add flyer');
      await expect(button(booker, 'Add flyer')).toBeHidden();
      await button(booker, 'Publish').click();
      await everyoneSees(date, `${title}, 19:30$`);
      await arrivesInFeed(title);
    }
    await expect(cards('Dry Rot')).toContainText('18+');
  });

  await test.step('move one', async () => {
    await day(booker, 5).click();
    await expectAccessible(booker);
    await button(booker, 'Move').click();
    await day(sheet(booker), 6).click();
    await expect(booker.getByText('Overlaps another show')).toBeVisible();
    await expectAccessible(booker);
    await day(sheet(booker), 26).click();
    await booker.getByRole('button', { name: /^Move to .* 26/ }).click();
    await everyoneSees(26, 'Dry Rot');
    await expect(day(farAway, 5, 'no shows')).toBeVisible();
    await expect(cards('Dry Rot')).toContainText(`26 ${MONTH_NAME.slice(0, 3)}`);
  });

  await test.step('cancel one date', async () => {
    await day(booker, 10).click();
    await button(booker, 'Cancel show').click();
    await expect(booker.getByRole('radio', { name: 'This and later dates: 3 dates' })).toBeVisible();
    await expectAccessible(booker);
    await button(booker, 'Cancel 1 date').click();
    await everyoneSees(10, 'Open Mic, 19:30, Cancelled');
    await expect(cards('Cancelled')).toHaveCount(1);
  });

  await test.step('change the time from a date onward', async () => {
    await day(booker, 17).click();
    await button(booker, 'Times').click();
    await field(booker, 'Start time').fill('21:00');
    await booker.getByRole('radio', { name: 'This and later dates: 2 dates' }).click();
    await expectAccessible(booker);
    await button(booker, 'Save this and later dates').click();
    for (const date of [17, 24]) await everyoneSees(date, 'Open Mic, 21:00$');
    await everyoneSees(3, 'Open Mic, 19:30$');
    await expect(cards('21:00')).toHaveCount(2);
  });

  await test.step('accept a band’s request', async () => {
    const band = await signUp(server, 'band', { displayName: 'Wet Paint' });
    await band.postShow({ title: 'First Coat', venueId: venue.id, startsAt: `${MONTH}-20T20:00` });
    await arrivesInFeed('First Coat');
    await button(booker, 'Requests, 1 waiting').click();
    await expect(day(farAway, 20, 'no shows')).toBeVisible();
    await expectAccessible(booker);
    await button(booker, 'Accept Wet Paint, First Coat').click();
    await button(booker, 'Done').click();
    await everyoneSees(20, 'First Coat');
  });

  await expect(farAway.getByText('9 shows · 1 cancelled')).toBeVisible();
  await expectAccessible(booker);
  await expectAccessible(farAway);
});

test('a month follows the reader’s week, offers each action, and stays readable offline', async ({
  server,
  openApp,
}) => {
  const venue = await openVenue(server);
  await venue.postShow({ title: 'Early Set', startsAt: `${MONTH}-08T18:00` });
  await venue.postShow({ title: 'Late Set', startsAt: `${MONTH}-09T00:30` });
  await venue.postShow({ title: 'A Mistake', startsAt: `${MONTH}-15T20:00` });
  const path = `/calendar?month=${MONTH}`;
  const weekdays = (page) => page.getByText(/^(Sun|Mon)$/);
  await expect(weekdays(await openApp(venue, { path, locale: 'en-US' }))).toHaveText(['Sun', 'Mon']);

  const permissions = ['clipboard-read', 'clipboard-write'];
  const page = await openApp(venue, {
    path,
    permissions,
    colorScheme: 'light',
    viewport: { width: 320, height: 640 },
  });
  await expect(weekdays(page)).toHaveText(['Mon', 'Sun']);
  expect((await day(page, 8).boundingBox()).width).toBeGreaterThanOrEqual(44);

  await day(page, 8, 'Early Set, 18:00; Late Set, 00:30').click();
  await button(sheet(page), 'Manage Late Set').click();
  await button(page, 'Mark sold out').click();
  await expect(day(page, 8, '.*00:30, Sold out')).toBeVisible();

  await day(page, 15).click();
  await button(page, 'Duplicate').click();
  await expect(field(page, 'Title')).toHaveValue('A Mistake');
  await button(page, 'Back').click();
  await day(page, 15).click();
  await button(page, 'Delete').click();
  await button(page, 'Delete show').click();
  await expect(day(page, 15, 'post a show')).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Calendar tools').click();
  await page.getByRole('button', { name: 'Publish your calendar' }).click();
  await button(page, 'Copy subscribe link').click();
  await expectAccessible(page);
  const link = new URL(await page.evaluate(() => navigator.clipboard.readText()));
  expect(link.origin).toBe(server.url);
  expect((await venue.get(link.pathname)).text).toContain('SUMMARY:Early Set');
  await button(page, 'Close').click();

  await page.context().setOffline(true);
  await button(page, 'Today').click();
  await button(page, 'Show as a list').click();
  await turnToMonth(page);
  await expectAccessible(page);
  await button(page, 'Manage Early Set').click();
  await button(page, 'Cancel show').click();
  await expect(page.getByText('Needs connection')).toBeVisible();
});
