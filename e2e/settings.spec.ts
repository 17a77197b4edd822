import AxeBuilder from '@axe-core/playwright';

import { button, expect, openApp, test } from './app';

const SIZES = [
  { width: 360, height: 640 },
  { width: 390, height: 844 },
  { width: 844, height: 390 },
];

async function openSettings(page, url, settings) {
  await openApp(page, url, settings);
  await page.getByRole('tab', { name: 'Settings' }).click();
}

/** The visible controls that are under 44 points, or reach past the side of the screen. */
const awkwardControls = (page) =>
  page
    .getByRole('button')
    .or(page.getByRole('switch'))
    .or(page.getByRole('radio'))
    .or(page.getByRole('link'))
    .or(page.getByRole('textbox'))
    .evaluateAll((controls) =>
      controls
        .filter((control) => {
          const { width, height, left, right } = control.getBoundingClientRect();
          return Math.min(width, height) < 44 || left < 0 || right > innerWidth;
        })
        .map((control) => control.ariaLabel),
    );

const accessFaults = async (page) =>
  (await new AxeBuilder({ page }).withTags(['wcag2a', 'wcag2aa']).analyze()).violations.map(
    ({ id, nodes }) => `${id}: ${nodes[0].html}`,
  );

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

for (const colorScheme of ['light', 'dark']) {
  test(`Settings and the notices fit each size and pass the access rules, ${colorScheme}`, async ({
    page,
    releaseUrl,
  }) => {
    await page.emulateMedia({ colorScheme });
    await openSettings(page, releaseUrl, { recycle: true, capGB: 1, clipMinutes: 60 });
    await expect(page.getByText(/fewer than three clips/)).toBeVisible();
    for (const next of ['Third-party notices', 'Back']) {
      for (const size of SIZES) {
        await page.setViewportSize(size);
        await expect.poll(() => awkwardControls(page)).toEqual([]);
      }
      expect(await accessFaults(page)).toEqual([]);
      await button(page, next).click();
    }
    await expect(page.getByRole('switch', { name: 'Audio' })).toBeVisible();
  });
}
