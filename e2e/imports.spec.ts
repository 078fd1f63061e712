import { bodyOf, signUp } from '../server/test/support/apiClient';
import { ALLOW_LOOPBACK, startSite } from '../server/test/imports/loopbackSite';
import { NEXT_MONTH, calendar, event, importing, signUpVenue } from '../server/test/imports/steps';
import { expect, expectAccessible, test } from './support/fixtures';

const button = (page, name) => page.getByRole('button', { name, exact: true });

async function chooseFile(page, name, text) {
  const choosing = page.waitForEvent('filechooser');
  await button(page, 'Choose a file').click();
  await (await choosing).setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(text) });
}

async function pinAddress(page, text) {
  await button(page, 'Address').click();
  await page.getByRole('searchbox').fill(text);
  await button(page, /^Pin /).first().click();
  await button(page, 'Keep town centre (approximate)').click();
}

test('a new venue goes from a calendar file to a full month, and a fan sees one banner change', async ({
  server,
  openApp,
}) => {
  const weekends = ['05', '06', 12, 13, 19, 20, 26, 27];
  const file = calendar(
    ...weekends.flatMap((day) => [
      event(`early${day}`, `Early set ${day}`, `${NEXT_MONTH}-${day}T18:00`),
      event(`late${day}`, `Late set ${day}`, `${NEXT_MONTH}-${day}T22:00`),
    ]),
    ...['04', 11, 18, 25, 28].map((day) => event(`guest${day}`, `Guest ${day}`, `${NEXT_MONTH}-${day}`)),
    event('jam', 'Blues jam', `${NEXT_MONTH}-02T19:00`, 'RRULE:FREQ=WEEKLY;COUNT=4'),
    event('quiz', 'Pub quiz', `${NEXT_MONTH}-03T19:00`, 'RRULE:FREQ=WEEKLY;COUNT=4'),
    event('wedding', 'A wedding', `${NEXT_MONTH}-07T15:00`, 'CLASS:PRIVATE'),
  );
  const band = await signUp(server, 'band');
  await band.postShow({ title: 'Already here' });
  const fan = await openApp(await signUp(server, 'fan'));
  await expect(fan.getByTestId('show-card')).toHaveCount(1);
  const banners = await fan.evaluateHandle(() => {
    const seen = new Set();
    const look = () => seen.add(/\d+ new shows?/.exec(document.body.innerText)?.[0]);
    new MutationObserver(look).observe(document.body, {
      subtree: true,
      childList: true,
      characterData: true,
    });
    return seen;
  });

  const venue = importing(await signUp(server, 'venue'));
  const page = await openApp(venue, { path: '/calendar' });
  await button(page, 'Import a calendar').click();
  await chooseFile(page, 'cellar.ics', file.slice(0, 300));
  await expect(page.getByRole('alert')).toContainText('cut off');
  await expectAccessible(page);
  await chooseFile(page, 'cellar.ics', file);
  await button(page, 'Set your address').click();
  await page.getByRole('radio', { name: 'A public venue' }).click();
  await pinAddress(page, '12 Cellar Lane, Nashville');
  await button(page, 'Save').click();

  await page.getByRole('checkbox', { name: 'Include every date of Pub quiz' }).click();
  await button(page, /^Blues jam/).click();
  await button(page, /2 Blues jam/).click();
  await page.getByLabel('Title').fill('Blue Monday');
  await page.getByRole('switch', { name: /3 other dates/ }).click();
  await button(page, 'Save').click();
  await button(page, 'Use 20:00').click();
  await expect(page.getByText('Shows with no time start at 20:00.')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Apply: 25 new').click();

  await expect(page.getByText('25 shows', { exact: true })).toBeVisible();
  expect((await venue.shows()).filter((show) => show.timeTba || /quiz|wedding|jam/.test(show.title))).toEqual(
    [],
  );
  await expect(button(fan, '25 new shows')).toBeVisible();
  expect(await banners.evaluate((seen) => [...seen].filter(Boolean))).toEqual(['25 new shows']);
});

test('a band pastes its tour, answers what the sheet leaves open, and undoes it', async ({
  server,
  openApp,
}) => {
  const band = importing(await signUp(server, 'band', { displayName: 'Otters' }));
  const [year, month] = NEXT_MONTH.split('-');
  const day = month === '03' ? '04' : '03';
  const page = await openApp(band, { path: '/bring', colorScheme: 'light' });
  await button(page, /^Paste rows/).click();
  await page
    .getByLabel('Rows', { exact: true })
    .fill(`Date\tVenue\tCity\tDamage\n${day}/${month}/${year}\tThe Barn\tNowhereton\tten bucks`);
  await button(page, 'Preview').click();

  await expect(button(page, 'Apply')).toBeDisabled();
  await page.getByRole('radio').first().click();
  await button(page, 'Match').click();
  await button(page, 'Damage: Not used').click();
  await page.getByRole('radio', { name: 'Price' }).click();
  await expect(button(page, 'Damage: Price')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Done').click();
  await button(page, /Needs a place/).click();
  await pinAddress(page, '1 Barn Road, Memphis');
  await expectAccessible(page);
  await button(page, 'Save').click();
  await button(page, 'Apply: 1 new').click();

  await button(page, 'Undo').click();
  expect(await band.shows()).toMatchObject([
    {
      title: 'Otters at The Barn',
      night: `${NEXT_MONTH}-${day}`,
      price: 'ten bucks',
      town: 'Memphis, Tennessee, US',
    },
  ]);
  await button(page, 'Undo import').click();
  await expect(page.getByText('1 show deleted')).toBeVisible();
});

test('a preview of 5,000 rows draws only those in view', async ({ server, openApp }) => {
  const venue = await signUpVenue(server);
  const events = Array.from({ length: 5000 }, (_, n) => event(`e${n}`, `Act ${n}`, `${NEXT_MONTH}-12T20:00`));
  const page = await openApp(venue, { path: `/bring/${(await venue.preview(calendar(...events))).id}` });
  await page.getByRole('checkbox', { name: 'Include Act 0' }).click();

  await expect(button(page, 'Apply: 4,999 new')).toBeVisible();
  expect(await page.getByRole('checkbox').count()).toBeLessThan(40);
});

const withSite = test.extend({
  isSecure: true,
  async site({ isSecure }, use) {
    const site = await startSite({ isSecure });
    await use(site);
    await site.close();
  },
  serverOptions: ({ site }, use) => use({ env: { ...ALLOW_LOOPBACK, NODE_EXTRA_CA_CERTS: site.certFile } }),
});

withSite(
  'a linked calendar is checked, and what waits is settled by its owner',
  async ({ server, openApp, site }) => {
    const [otters, herons, mink] = ['Otters', 'Herons', 'Mink'].map((title, n) =>
      event(title, title, `${NEXT_MONTH}-1${n}T20:00`),
    );
    const venue = await signUpVenue(server);
    site.serve(calendar(otters, herons));
    const page = await openApp(venue, { path: '/bring' });
    await button(page, /^Link a calendar/).click();
    await page.getByLabel('Calendar address').fill(`${site.url}/gigs.ics`);
    await button(page, 'Preview').click();
    await button(page, 'Apply: 2 new').click();
    await expect(page.getByText('2 shows', { exact: true })).toBeVisible();

    site.serve('');
    await page.goto('/bring');
    await button(page, 'Check now').click();
    await expect(page.getByRole('alert')).toContainText('empty');
    site.serve(calendar(otters, mink));
    await button(page, 'Check now').click();
    await expect(page.getByText('1 show no longer announced')).toBeVisible();
    await expectAccessible(page);
    await button(page, 'Publish').click();
    await expect(page.getByText('1 new show published')).toBeVisible();
    await button(page, 'Review').click();
    await page.getByRole('checkbox', { name: 'Cancel Herons' }).click();
    await button(page, 'Apply: 1 cancelled').click();
    await button(page, 'Apply and cancel').click();

    await expect(page.getByText('Imported: 1 cancelled')).toBeVisible();
    expect((await venue.shows()).map(({ status }) => status)).toEqual(['active', 'cancelled', 'active']);
    expect(bodyOf(await venue.get('/me/linked-calendar')).link.waiting).toEqual({
      fresh: 0,
      missing: 0,
      unfit: 0,
    });
  },
);
