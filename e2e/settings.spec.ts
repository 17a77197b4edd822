import { checkScreen } from './access';
import { button, expect, openApp, test } from './app';

async function openSettings(page, url, settings) {
  await openApp(page, url, settings);
  await page.getByRole('tab', { name: 'Settings' }).click();
}

test('choices made by pointer and by keyboard are there after a reload', async ({
  page,
  releaseUrl,
}) => {
  await openSettings(page, releaseUrl);
  await page.getByRole('radio', { name: '30 minutes' }).click();
  await page.getByRole('radio', { name: 'mph' }).press('Enter');
  await page.getByRole('switch', { name: 'Speed alert' }).press('Space');
  await page.getByRole('switch', { name: 'Audio' }).click();
  await button(page, 'Increase minimum free space').hover();
  await page.mouse.down();
  await expect(button(page, 'Increase minimum free space')).toBeDisabled();
  await page.mouse.up();

  await page.reload();
  await expect(page.getByRole('radio', { name: '30 minutes' })).toBeChecked();
  await expect(page.getByRole('switch', { name: 'Speed alert' })).toBeChecked();
  await expect(page.getByRole('switch', { name: 'Audio' })).toBeChecked();
  await expect(page.getByRole('group', { name: 'Tolerance' })).toHaveText('3 mph');
  await expect(page.getByRole('group', { name: 'Minimum free space' })).toHaveText('10 GB');
});

test('auto-start records as the page opens, whichever tab its address names', async ({
  page,
  releaseUrl,
}) => {
  await openApp(page, `${releaseUrl}/settings`, { autoStartOnLaunch: true });
  await expect(button(page, 'Stop recording')).toBeVisible();
});

test('Settings and the notices fit each size and pass the access rules', async ({
  page,
  releaseUrl,
}) => {
  await openSettings(page, releaseUrl, { recycle: true, capGB: 1, clipMinutes: 60 });
  await expect(page.getByText(/fewer than three clips/)).toBeVisible();
  await checkScreen(page, 'settings');
  await button(page, 'Third-party notices').click();
  await checkScreen(page, 'notices');
  await button(page, 'Back').click();
  await expect(page.getByRole('switch', { name: 'Audio' })).toBeVisible();
});
