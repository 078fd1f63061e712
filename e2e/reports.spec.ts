import { reportFromStrangers, signUpModerator } from '../server/test/moderation/steps';
import { signUp } from '../server/test/support/apiClient';
import { expect, expectAccessible, test } from './support/fixtures';

test('Check 8: Auto-hide after reports', async ({ server, openApp }) => {
  const [band, reporter, bystander] = await Promise.all(
    ['band', 'fan', 'fan'].map((type) => signUp(server, type)),
  );
  const show = await band.postShow();
  await reportFromStrangers(server, show, 2);
  const feed = await openApp(bystander);
  await expect(feed.getByTestId('show-card')).toBeVisible();

  const page = await openApp(reporter, { path: `/show/${show.id}` });
  await page.getByRole('button', { name: 'Report' }).click();
  await page.getByRole('radio', { name: 'Fake event' }).click();
  await page.getByLabel('Note (optional)').fill('The room is shut that night');
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Close' }).click();
  await expect(page.getByRole('button', { name: 'Send report' })).toBeHidden();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Keep editing' }).click();
  await page.getByRole('button', { name: 'Send report' }).click();
  await expect(page.getByText('This show is not available')).toBeVisible();
  await expect(feed.getByTestId('show-card')).toBeHidden();

  const queue = await openApp(await signUpModerator(server), { path: '/profile' });
  await queue.getByRole('button', { name: 'Report Queue' }).click();
  await expect(queue.getByRole('button', { name: 'Basement Tapes' })).toContainText('Hidden');
  await expect(queue.getByText('The room is shut that night')).toBeVisible();
  await expectAccessible(queue);
  await queue.getByRole('button', { name: 'Dismiss' }).click();
  await expect(queue.getByText('No open reports')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Basement Tapes' })).toBeVisible();
});

test('a reported account is hidden from the queue', async ({ server, openApp }) => {
  const [band, fan] = await Promise.all([signUp(server, 'band'), signUp(server)]);
  await band.patch('/me', { bio: 'Cheap watches, ask us how' });
  const page = await openApp(fan, { path: `/people/${band.id}` });
  await page.getByRole('button', { name: 'Report' }).click();
  await page.getByRole('radio', { name: 'Spam' }).click();
  await page.getByRole('button', { name: 'Send report' }).click();
  await expect(page.getByText('Report sent')).toBeVisible();

  const queue = await openApp(await signUpModerator(server), { path: '/report-queue' });
  await expect(queue.getByText('Cheap watches')).toBeVisible();
  await queue.getByRole('button', { name: 'Hide' }).click();
  await queue.getByRole('button', { name: 'Hide account' }).click();
  await expect(queue.getByText('No open reports')).toBeVisible();

  await page.reload();
  await expect(page.getByText('This profile is not available')).toBeVisible();
});
