import { writeFile } from 'node:fs/promises';
import { sidewaysPhoto } from '../server/test/media/files';
import { signUp } from '../server/test/support/apiClient';
import { runCommand } from '../server/test/support/serverProcess';
import { button, chooseFiles, daysFromNow, field, pickAddress } from './postSteps';
import { expect, expectAccessible, test } from './support/fixtures';

const ADDRESSES = 'LON,LAT,NUMBER,STREET,CITY\n-86.7522,36.1775,48,Tuning Fork Lane,Nashville\n';

test('Check 1: Post a show, and a fan nearby sees it arrive', async ({ server, openApp }, testInfo) => {
  await writeFile(testInfo.outputPath('addresses.csv'), ADDRESSES);
  await runCommand(['places', 'import', testInfo.outputPath('addresses.csv')], server.env);
  const fan = await openApp(await signUp(server));
  await expect(fan.getByText('No shows match — widen distance or dates.')).toBeVisible();

  const band = await openApp(await signUp(server, 'band', { displayName: 'Gull' }));
  await button(band, 'Post').click();
  await field(band, 'Title').fill('Basement Tapes');
  await chooseFiles(band, 'Add flyer', [
    { name: 'photo.jpg', mimeType: 'image/jpeg', buffer: await sidewaysPhoto() },
  ]);
  await field(band, 'Venue name').fill('The Cellar');
  await pickAddress(band, '48 tuning f', /^48 Tuning Fork Lane/);
  await field(band, 'Date').fill(daysFromNow(1));
  await field(band, 'Start time').fill('21:30');
  await expectAccessible(band);
  await button(band, 'Publish').dblclick();
  await expect(band.getByRole('heading', { name: 'Basement Tapes' })).toBeVisible();

  await button(band, 'Back').click();
  await expect(band.getByTestId('show-card')).toHaveText(/21:30.*Basement Tapes.*Gull.*The Cellar/);
  await button(band, 'Map').click();
  await expect(band.getByRole('button', { name: /^1 show, / })).toBeVisible();
  await button(band, 'Profile').click();
  await expect(band.getByRole('tab', { name: 'Posted, 1' })).toBeVisible();
  await expect(band.getByRole('button', { name: /Basement Tapes/ })).toBeVisible();

  await button(fan, '1 new show').click();
  await expect(fan.getByTestId('show-card')).toContainText('Basement Tapes');
  await expect(fan.getByTestId('show-card').locator('img[src*="/media/"]')).toHaveJSProperty(
    'naturalHeight',
    480,
  );
  await button(fan, 'Map').click();
  await fan.getByRole('button', { name: /^1 show, / }).click();
  await fan.getByRole('region', { name: 'Shows at this pin' }).getByText('Basement Tapes').click();
  await expect(fan.getByRole('heading', { name: 'Basement Tapes' })).toBeVisible();
  await expect(fan.getByText(/48 Tuning Fork Lane/)).toBeVisible();
});
