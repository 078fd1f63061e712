import { hoursFromNow, signUp } from '../server/test/support/apiClient';
import { postGigs } from '../server/test/support/feedScenes';
import { expect, expectAccessible, test as base } from './support/fixtures';

const button = (page, name) => page.getByRole('button', { name, exact: true });

/** Headless Chromium has no notification tray, so this one keeps what would appear there. */
function installTray() {
  window.tray = [];
  window.Notification = function (title, { body }) {
    window.tray.push(`${title}: ${body}`);
  };
  window.Notification.permission = 'granted';
}

const trayOf = (page) => page.evaluate(() => window.tray);

/** Moves the page's clock to this many minutes before the show's first start, and reads the tray. */
async function trayAt(page, show, minutesBefore) {
  const now = await page.evaluate(() => Date.now());
  await page.clock.fastForward(Date.parse(show.startsAt) - minutesBefore * 60_000 - now);
  return trayOf(page);
}

const remindersLoaded = (page, startsAt) =>
  page.waitForResponse(
    async (answer) =>
      answer.url().endsWith('/me/reminders') && (await answer.text().catch(() => '')).includes(startsAt),
  );

const test = base.extend({
  async scene({ server }, use) {
    const [band, fan] = await Promise.all([signUp(server, 'band'), signUp(server, 'fan')]);
    const show = await band.postShow({ startsAt: hoursFromNow(5), ticketUrl: 'https://tickets.example/1' });
    await use({ band, fan, show, path: `/show/${show.id}` });
  },

  async phoneWithTray({ openApp, scene }, use) {
    const page = await openApp(scene.fan, { path: '/health' });
    await page.addInitScript(installTray);
    await page.clock.install();
    await use(page);
  },
});

const REMINDER = expect.stringMatching(/^Basement Tapes: .* The Cellar$/);

test('Check 5: RSVP and reminder', async ({ scene: { show }, phoneWithTray: page }) => {
  await page.goto('/');
  await page.getByTestId('show-card').click();
  await expect(button(page, '0 going')).toBeVisible();
  await Promise.all([remindersLoaded(page, show.startsAt), button(page, 'RSVP').click()]);

  await button(page, '1 going').click();
  await expect(button(page, 'A fan')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'A fan').click();
  await page.getByRole('tab', { name: 'Attending, 1' }).click();
  await expect(page.getByRole('button', { name: 'Basement Tapes' })).toBeVisible();

  expect(await trayAt(page, show, 181)).toEqual([]);
  expect(await trayAt(page, show, 180)).toEqual([REMINDER]);
});

test('Check 6: Editing reschedules', async ({ scene: { band, fan, show }, phoneWithTray: page }) => {
  await fan.put(`/shows/${show.id}/rsvp`);
  await Promise.all([remindersLoaded(page, show.startsAt), page.goto('/messages')]);
  await expect(page.getByText('No messages yet')).toBeVisible();

  const startsAt = hoursFromNow(1, Date.parse(show.startsAt));
  await Promise.all([remindersLoaded(page, startsAt), band.patch(`/shows/${show.id}`, { startsAt })]);
  await expect(page.getByRole('button', { name: 'Show updated: time changed' })).toBeVisible();
  await expectAccessible(page);

  const update = 'Basement Tapes: Show updated: time changed';
  expect(await trayAt(page, show, 121)).toEqual([update]);
  expect(await trayAt(page, show, 120)).toEqual([update, REMINDER]);
});

test('Check 7: Cancelling a show', async ({ scene: { band, fan, show, path }, openApp }) => {
  await fan.put(`/shows/${show.id}/rsvp`);
  const page = await openApp(fan);
  const card = page.getByTestId('show-card');
  await expect(card).toBeVisible();

  const owner = await openApp(band, { path });
  await button(owner, 'Cancel show').click();
  await button(owner.getByRole('dialog'), 'Cancel show').click();
  await expect(button(owner, 'Edit')).toBeHidden();

  await expect(page.getByText('Show cancelled')).toBeVisible();
  await expect(card).toContainText('Cancelled');
  await card.click();
  await expect(button(page, 'RSVP')).toBeDisabled();
  await expect(button(page, 'Tickets')).toBeHidden();
  await button(page, 'Withdraw').click();
  await expect.poll(async () => (await fan.get(`/shows/${show.id}`)).body.rsvpCount).toBe(0);
});

test('a toggle answers at once, ends on the last tap, and is undone when its call fails', async ({
  scene: { band, fan, show, path },
  openApp,
}) => {
  const page = await openApp(fan, { path });
  const held = [];
  await page.route('**/rsvp', (route) => held.push(route));
  for (const name of ['RSVP', 'Going', 'RSVP']) await button(page, name).click();
  await expect(button(page, '1 going')).toBeVisible();
  await button(page, 'Going').click();
  expect(held).toHaveLength(1);

  await held[0].continue();
  await expect.poll(() => held.map((route) => route.request().method())).toEqual(['PUT', 'DELETE']);
  await expect(button(page, '0 going')).toBeVisible();
  await held[1].continue();
  await expect.poll(async () => (await fan.get(`/shows/${show.id}`)).body.going).toBe(false);
  await band.put(`/shows/${show.id}/rsvp`);
  await expect(button(page, '1 going')).toBeVisible();

  await button(page, 'RSVP').click();
  await expect(button(page, '2 going')).toBeVisible();
  await expect.poll(() => held.length).toBe(3);
  await held[2].abort();
  await expect(page.getByRole('alert')).toContainText('Could not reach the server');
  await expect(button(page, 'RSVP')).toBeVisible();
  await expect(button(page, '1 going')).toBeVisible();
});

test('one’s own tabs and their shows are readable offline, without having been opened', async ({
  scene: { band, fan },
  openApp,
}) => {
  const faraway = await band.postShow({ title: 'Harbour Lights', at: { lat: 51.5, lng: -0.12 } });
  await fan.put(`/shows/${faraway.id}/save`);
  const page = await openApp(fan);
  await expect
    .poll(() => page.evaluate(() => localStorage.getItem('offline-cache')))
    .toContain('Harbour Lights');
  await page.context().setOffline(true);

  await button(page, 'Profile').click();
  await page.getByRole('tab', { name: 'Liked, 1' }).click();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Harbour Lights' }).click();
  await expect(page.getByRole('heading', { name: 'Harbour Lights' })).toBeVisible();
  await button(page, 'Saved').click();
  await expect(page.getByRole('alert')).toContainText('Needs connection');
  await expect(button(page, 'Saved')).toBeVisible();
});

test('a page that fails is asked for once, and again on Retry', async ({ server, openApp }) => {
  const band = await signUp(server, 'band');
  await postGigs(band, 21);
  const page = await openApp(band, { path: '/profile' });
  let requests = 0;
  await page.route(/tab=posted&cursor/, (route) =>
    ++requests === 1 ? route.fulfill({ status: 429 }) : route.continue(),
  );
  await page.getByText('Gig 01').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 1000);
    await expect(page.getByText('That did not load')).toBeVisible({ timeout: 300 });
  }).toPass();
  expect(requests).toBe(1);
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(page.getByRole('button', { name: 'Gig 21' })).toContainText('Nashville · The Cellar');
});
