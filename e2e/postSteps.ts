import { solidPng } from '../server/test/support/png';

export const daysFromNow = (days) =>
  new Date(Date.now() + days * 86_400_000).toLocaleDateString('en-CA', { timeZone: 'America/Chicago' });

export const button = (page, name) => page.getByRole('button', { name, exact: true });
export const field = (page, label) => page.getByLabel(label, { exact: true });

export async function chooseFiles(
  page,
  buttonName,
  files = [{ name: 'flyer.png', mimeType: 'image/png', buffer: solidPng() }],
) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, buttonName).click()]);
  await chooser.setFiles(files);
}

export async function pickAddress(page, typed, suggestion) {
  await page.getByRole('button', { name: /^Address/ }).click();
  await page.getByRole('searchbox', { name: 'Search for an address or venue' }).fill(typed);
  await page.getByRole('button', { name: suggestion }).first().click();
}
