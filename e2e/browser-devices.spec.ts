import { button, expect, openApp, startRecording, stopRecording, test } from './app';

const CAMERA_CARD = 'Camera access is needed';

test('a refused camera blocks auto-start until the browser’s settings grant it', async ({
  page,
  context,
  releaseUrl,
}) => {
  await context.clearPermissions();
  await openApp(page, releaseUrl, { autoStartOnLaunch: true });
  await expect(page.getByText(CAMERA_CARD)).toBeVisible();

  // A headless browser refuses each question.
  await button(page, 'Allow camera').click();
  await expect(page.getByText(/Allow it in the browser’s settings/)).toBeVisible();

  await context.grantPermissions(['camera', 'geolocation', 'screen-wake-lock']);
  await expect(button(page, 'Stop recording')).toBeVisible();
  await expect(page.getByText(CAMERA_CARD)).toBeHidden();
});

test('the screen is kept awake while recording, and no longer', async ({ page, releaseUrl }) => {
  await page.addInitScript(() => {
    const request = navigator.wakeLock.request.bind(navigator.wakeLock);
    window.locks = [];
    navigator.wakeLock.request = async (type) =>
      window.locks[window.locks.push(await request(type)) - 1];
  });
  const held = () => page.evaluate(() => window.locks.filter((lock) => !lock.released).length);

  await openApp(page, releaseUrl);
  expect(await held()).toBe(0);
  await startRecording(page);
  await expect.poll(held).toBe(1);
  await stopRecording(page);
  await expect.poll(held).toBe(0);
});

test('both alarm tones play', async ({ page, demoUrl }) => {
  await page.addInitScript(() => {
    const play = HTMLAudioElement.prototype.play;
    window.heardSec = [];
    HTMLAudioElement.prototype.play = function () {
      this.addEventListener('ended', () => window.heardSec.push(this.duration));
      return play.call(this);
    };
  });
  await openApp(page, `${demoUrl}/?devices=real`);
  await page.evaluate(() =>
    Promise.all(['speeding', 'stopped'].map(window.dashcam.core.sound.play)),
  );
  await expect
    .poll(() => page.evaluate(() => window.heardSec.toSorted()))
    .toEqual([expect.closeTo(0.36), expect.closeTo(0.82)]);
});
