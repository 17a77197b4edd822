import { button, expect, openApp, test } from './app';
import { copyMedia } from '../scripts/lib/browser-files';

test('the camera check shows the whole frame, measures a real recording and leaves nothing', async ({
  page,
  profile,
  releaseUrl,
}) => {
  await page.setViewportSize({ width: 844, height: 390 });
  await openApp(page, releaseUrl, { audio: true });
  await page.getByRole('tab', { name: 'Settings' }).click();
  await button(page, 'Camera check').click();
  const shownOverRecorded = () =>
    page
      .locator('video')
      .evaluate(
        (video) => video.clientWidth / video.clientHeight / (video.videoWidth / video.videoHeight),
      );
  await expect.poll(shownOverRecorded).toBeCloseTo(1, 1);

  await button(page, 'Test for 30 seconds').click();
  await expect(page.getByText('Test result')).toBeVisible({ timeout: 90_000 });
  await expect(page.getByText(/^1280 × 720, \d+\.\d frames a second$/)).toBeVisible();
  await expect(page.getByText('Both clips have sound.')).toBeVisible();
  await expect(page.getByText(/^\d+ ms a frame/)).toBeVisible();
  await expect(page.getByText(/^\d+ s of video in [\d.]+ s$/)).toBeVisible();
  const kept = await copyMedia(page, 'camera-check', profile);
  expect(kept.filter((path) => !path.endsWith('.jpg'))).toEqual([]);

  await button(page, 'Done').click();
  await page.getByRole('tab', { name: 'History' }).click();
  await expect(page.getByRole('button', { name: /^Clip at/ })).toHaveCount(0);
});
