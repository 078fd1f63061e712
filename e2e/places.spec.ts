import { hoursFromNow, kmNorthOf, NASHVILLE, signUp } from '../server/test/support/apiClient';
import { expect, expectAccessible, test } from './support/fixtures';

const ATHENS = { lat: 33.96095, lng: -83.37794 };

const button = (page, name) => page.getByRole('button', { name, exact: typeof name === 'string' });

async function dragDown(page, from, distance) {
  await from.hover();
  const { x, y, width, height } = await from.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + width / 2, y + height / 2 + distance, { steps: 5 });
  // A pause before letting go leaves the map no momentum.
  await page.waitForTimeout(150);
  await page.mouse.up();
}

test('Check 9: Location denied', async ({ server, openApp }) => {
  const band = await signUp(server, 'band');
  await band.postShow({ title: 'Kudzu Night', at: ATHENS });
  await band.postShow({ title: 'Broadway Night' });
  const page = await openApp(await signUp(server), { origin: null, permissions: [], colorScheme: 'light' });
  await expect(button(page, 'Use my location')).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Use my location').click();
  await page.getByRole('searchbox', { name: 'Search for a city' }).fill('athens ga');
  await expect(button(page, 'Athens, Georgia, US')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Athens, Georgia, US').click();
  await expect(page.getByTestId('show-card')).toHaveText([/Kudzu Night/]);

  await page.reload();
  await page.context().grantPermissions(['geolocation']);
  await button(page, 'Athens, change city').click();
  await button(page, 'Near me').click();
  await expect(page.getByTestId('show-card')).toHaveText([/Broadway Night/]);
});

test('the map shows every match, live, and calls no other host', async ({ server, openApp }) => {
  const band = await signUp(server, 'band');
  const { placeId } = await band.pinPlace(kmNorthOf(NASHVILLE, 6));
  for (let day = 2; day < 27; day++)
    await band.postShow({ title: `Night ${day}`, placeId, startsAt: hoursFromNow(24 * day) });
  await band.postShow({ title: 'Next Door', at: kmNorthOf(NASHVILLE, 6.3), startsAt: hoursFromNow(30) });

  const page = await openApp(await signUp(server));
  const hosts = new Set();
  page.on(
    'request',
    (request) => request.url().startsWith('http') && hosts.add(new URL(request.url()).origin),
  );
  await button(page, 'Map').click();
  const cluster = button(page, /^26 shows at 2 places, .* away$/);
  const card = page.getByRole('region', { name: 'Shows at this pin' });
  await expect(page.getByRole('group', { name: 'Map of shows' }).getByText('Nashville')).toBeVisible();
  await cluster.hover();
  const before = await cluster.boundingBox();

  const tonight = await band.postShow({
    title: 'Short Notice',
    at: kmNorthOf(NASHVILLE, 2),
    startsAt: hoursFromNow(3),
  });
  await button(page, /^1 show, .*within 24 hours$/).click();
  await expect(card).toContainText('Short Notice');
  await band.post(`/shows/${tonight.id}/cancel`);
  await expect(card).toContainText('Cancelled');
  expect(await cluster.boundingBox()).toEqual(before);
  await expectAccessible(page);

  await cluster.click();
  await expect(card).toContainText('Next Door');
  await button(page, /^25 shows, /).click();
  await expect(async () => {
    await card.getByRole('button').last().scrollIntoViewIfNeeded();
    expect(await card.getByText('Night 26').count()).toBe(1);
  }).toPass({ timeout: 20_000 });
  await card.getByText('Night 26').click();
  await expect(page.getByRole('heading', { name: 'Night 26' })).toBeVisible();
  expect([...hosts]).toEqual([server.url]);
});

test('"Search this area" moves the origin of the map and the feed', async ({ server, openApp }) => {
  const band = await signUp(server, 'band');
  await band.postShow({ title: 'Down South', at: kmNorthOf(NASHVILLE, -20) });
  await band.postShow({ title: 'Up North', at: kmNorthOf(NASHVILLE, 40) });
  const page = await openApp(await signUp(server), { path: '/map', colorScheme: 'light' });
  await expect(button(page, /^1 show, /)).toBeVisible();
  await expect(button(page, 'Search this area')).toBeHidden();

  await dragDown(page, button(page, /^1 show, /), 200);
  await button(page, 'Search this area').click();
  await expect(button(page, 'Search this area')).toBeHidden();
  await button(page, /^1 show, /).click();
  await expect(page.getByRole('region', { name: 'Shows at this pin' })).toContainText('Up North');
  await expectAccessible(page);
  await button(page, 'Feed').click();
  await expect(page.getByTestId('show-card')).toHaveText([/Up North/]);
});

test('an unknown address is pinned in each of the three ways', async ({ server, openApp }) => {
  const band = await signUp(server, 'band');
  const here = kmNorthOf(NASHVILLE, -4);
  const page = await openApp(band, {
    path: '/post',
    geolocation: { latitude: here.lat, longitude: here.lng },
  });
  async function pin(street, place) {
    const address = `${street}, Nashville, Tennessee, US`;
    await button(page, /^Address/).click();
    await page.getByRole('searchbox', { name: 'Search for an address or venue' }).fill(street);
    await button(page, `Pin ${address}`).click();
    await place();
    await expect(button(page, `Address: ${address}`)).toBeVisible();
    return (await band.get('/places', { q: street })).body[0];
  }

  const kept = await pin('1 Secret Street', () => button(page, 'Keep town centre (approximate)').click());
  expect(kept).toMatchObject({ kind: 'pin', ...NASHVILLE, approximate: true });

  const moved = await pin('2 Secret Street', async () => {
    const map = page.getByRole('group', { name: /^Map/ });
    await expect(map.getByText('Nashville')).toBeVisible();
    await expect(button(page, 'Use this spot')).toBeDisabled();
    await expectAccessible(page);
    await dragDown(page, map, 100);
    await button(page, 'Use this spot').click();
  });
  expect(moved.approximate).toBe(false);
  expect(moved.lat).toBeCloseTo(kmNorthOf(NASHVILLE, 1.7).lat, 2);

  const located = await pin('3 Secret Street', async () => {
    await button(page, 'Use my position').click();
    await button(page, 'Use this spot').click();
  });
  expect(located.lat).toBeCloseTo(here.lat, 3);
});
