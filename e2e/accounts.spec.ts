import { PALETTES } from '@contract/palette';
import { signUp } from '../server/test/support/apiClient';
import { solidPng } from '../server/test/support/png';
import { runCommand } from '../server/test/support/serverProcess';
import { expect, expectAccessible, test } from './support/fixtures';

const button = (page, name) => page.getByRole('button', { name, exact: true });
const fill = (page, name, text) => page.getByRole('textbox', { name, exact: true }).fill(text);

async function signInAs(page, { email, password }) {
  await fill(page, 'E-mail address', email);
  await fill(page, 'Password', password);
  await button(page, 'Sign in').click();
}

const rgbOf = (hex) => `rgb(${[1, 3, 5].map((at) => parseInt(hex.slice(at, at + 2), 16)).join(', ')})`;

const drawnColours = (page) =>
  page
    .locator('#root *:visible')
    .evaluateAll((elements) => [
      ...new Set(
        elements
          .map((element) => getComputedStyle(element))
          .flatMap(({ color, backgroundColor }) => [color, backgroundColor]),
      ),
    ]);

test('Check 2: Fans cannot post', async ({ newPhone }) => {
  const page = await newPhone();
  await page.goto('/');
  await button(page, 'Create an account').click();
  await button(page, 'Continue').click();
  await expect(page.getByText('E-mail address is required')).toBeVisible();
  await expectAccessible(page);
  await fill(page, 'E-mail address', 'listener@example.com');
  await fill(page, 'Password', 'long enough');
  await button(page, 'Continue').click();
  await fill(page, 'Display name', 'Night Owl');
  await page.getByRole('radio', { name: 'Fan' }).click();
  await expectAccessible(page);
  await button(page, 'Create account').click();
  await button(page, 'Use my location').click();

  await expect(page.getByText('No shows match')).toBeVisible();
  await expect(page.getByRole('button', { name: /post|calendar/i })).toHaveCount(0);

  await button(page, 'Profile').click();
  await button(page, 'Settings').click();
  await page.getByRole('radio', { name: 'Band' }).click();
  await button(page, 'Back').click();
  await expect(button(page, 'Post')).toBeVisible();
});

test('Check 11: Theme', async ({ server, openApp }) => {
  const venue = await signUp(server, 'venue');
  await runCommand(['moderator', 'grant', venue.email], server.env);
  const { id } = await venue.postShow();
  const dark = Object.values(PALETTES.dark).map(rgbOf);
  const lightOnly = Object.values(PALETTES.light)
    .map(rgbOf)
    .filter((colour) => !dark.includes(colour));

  const page = await openApp(venue, { path: '/settings', colorScheme: 'light' });
  await expect(button(page, 'Report Queue')).toBeVisible();
  expect(await drawnColours(page)).toContain(rgbOf(PALETTES.light.page));
  await expectAccessible(page);
  await page.getByRole('radio', { name: 'Dark' }).click();
  await expectAccessible(page);

  const screens = `/ /map /post /calendar /profile /people/${venue.id} /show/${id} /show/${id}/attendees /show/${id}/edit
    /venue/setup /requests /bring /messages /edit-profile /report-queue /settings`;
  for (const path of screens.split(/\s+/)) {
    // Loading an address starts the app afresh.
    await page.goto(path);
    await expect(page.getByRole('button').first()).toBeVisible();
    await expect(page.getByText(/Nothing at this address|Something broke/), path).toHaveCount(0);
    const colours = await drawnColours(page);
    expect(colours, path).toContain(rgbOf(PALETTES.dark.page));
    expect(
      colours.filter((colour) => lightOnly.includes(colour)),
      path,
    ).toEqual([]);
  }
  await expect(page.getByRole('radio', { name: 'Dark' })).toBeChecked();

  // The page is dark even before the app's code has arrived.
  await page.route('**/_expo/**', (route) => route.abort());
  await page.reload();
  await expect(page.locator('html')).toHaveCSS('color-scheme', 'dark');
});

test('an account from a shared link to its deletion', async ({ server, newPhone }) => {
  const show = await (await signUp(server, 'band')).postShow();
  const fan = await signUp(server);
  const page = await newPhone({ colorScheme: 'light' });

  await test.step('the link opens its show after signing in', async () => {
    await page.goto(`/show/${show.id}`);
    await signInAs(page, { ...fan, password: 'a guess' });
    await expect(page.getByText('The e-mail address or the password is wrong')).toBeVisible();
    await expectAccessible(page);
    await signInAs(page, fan);
    await button(page, 'Use my location').click();
    await expect(page.getByRole('heading', { name: show.title })).toBeVisible();
  });

  await test.step('the profile shows an edit', async () => {
    for (const name of ['Back', 'Profile', 'Edit profile']) await button(page, name).click();
    const chooser = page.waitForEvent('filechooser');
    await button(page, 'Add a photo').click();
    await (await chooser).setFiles({ name: 'me.png', mimeType: 'image/png', buffer: solidPng() });
    await expect(button(page, 'Change photo')).toBeEnabled();
    await fill(page, 'Bio', 'Usually by the left speaker.');
    await fill(page, 'Instagram', '@night.owl');
    await expectAccessible(page);
    const reloadQuestion = page.waitForEvent('dialog').then((dialog) => dialog.dismiss());
    await Promise.all([reloadQuestion, page.evaluate(() => location.reload())]);
    await page.evaluate(() => history.back());
    for (const name of ['Keep editing', 'Back', 'Keep editing', 'Save']) await button(page, name).click();
    await expect(page).toHaveURL('/profile');
    await expect(page.getByText('Usually by the left speaker.')).toBeVisible();
    expect((await fan.get('/me')).body).toMatchObject({
      instagramHandle: 'night.owl',
      avatarUrl: expect.any(String),
    });
  });

  await test.step('the browser’s Back leaves a changed form once that is confirmed', async () => {
    await button(page, 'Edit profile').click();
    await fill(page, 'Bio', 'Second thoughts');
    await Promise.all([page.goBack(), button(page, 'Discard').click()]);
    await expect(page).toHaveURL('/profile');
  });

  await test.step('a new password signs in', async () => {
    for (const name of ['Settings', 'Change password']) await button(page, name).click();
    await fill(page, 'Current password', 'a guess');
    await fill(page, 'New password', 'battery staple');
    await button(page, 'Save').click();
    await expect(page.getByText('That is not your current password')).toBeVisible();
    await expectAccessible(page);
    await fill(page, 'Current password', fan.password);
    for (const name of ['Save', 'Sign out', 'Yes, sign out']) await button(page, name).click();
    await signInAs(page, { ...fan, password: 'battery staple' });
  });

  await test.step('a deleted account does not', async () => {
    for (const name of ['Profile', 'Settings', 'Delete account', 'Delete my account'])
      await button(page, name).click();
    await signInAs(page, { ...fan, password: 'battery staple' });
    await expect(page.getByText('The e-mail address or the password is wrong')).toBeVisible();
  });
});
