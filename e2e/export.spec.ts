import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { button, expect, openApp, query, startRecording, stopRecording, test } from './app';

/** The SHA-256 of a file in the app's own storage. */
const digestInApp = (page, path) =>
  page.evaluate(async (stored) => {
    const file = await fetch(await window.dashcam.core.files.uri(stored));
    const digest = await crypto.subtle.digest('SHA-256', await file.arrayBuffer());
    return Array.from(new Uint8Array(digest));
  }, path);

async function expectDownload(page, control, path, name) {
  const [download] = await Promise.all([page.waitForEvent('download'), control.click()]);
  expect(download.suggestedFilename()).toMatch(name);
  const bytes = readFileSync(await download.path());
  expect([...createHash('sha256').update(bytes).digest()]).toEqual(await digestInApp(page, path));
  await expect(page.getByText('Saved to Downloads')).toBeVisible();
}

test('the browser downloads a clip and a snapshot as recorded, and leaves overlays to the phone', async ({
  page,
  demoUrl,
}) => {
  await openApp(page, demoUrl);
  await startRecording(page);
  await page.waitForTimeout(2000);
  await page.evaluate(() => window.dashcam.recording.snapshot());
  await stopRecording(page);
  const [[clipId, stillPath]] = await query(page, 'select clipId, filePath from snapshots');
  const savedPaths = () => query(page, "select filePath from clips where state = 'saved'");
  await expect.poll(savedPaths).toHaveLength(1);
  const [[clipPath]] = await savedPaths();
  await page.goto(`${demoUrl}/clip/${clipId}`);

  await button(page, 'Export').click();
  await expect(button(page, 'With overlay')).toBeDisabled();
  await expect(button(page, 'With overlay')).toContainText('needs the phone app');
  await expectDownload(page, button(page, 'Plain'), clipPath, /^dashcam-[\d-]{17}\.(mp4|webm)$/);
  expect(await query(page, 'select mode, state from export_jobs')).toEqual([['plain', 'done']]);
  await button(page, 'Done').click();

  const save = page.getByRole('button', { name: /^Save the snapshot/ });
  await expectDownload(page, save, stillPath, /^dashcam-.+\.jpg$/);
});
