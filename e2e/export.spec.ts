import { unzipSync } from 'fflate';
import { createHash } from 'node:crypto';
import { readFileSync, writeFileSync } from 'node:fs';

import { button, expect, openApp, query, startRecording, stopRecording, test } from './app';
import { insertRows, savedClip, storeDrive } from '../scripts/bench/playback/stored-clips';
import { desktopEncoders } from '../scripts/overlay/desktop-tools';
import {
  COLORS,
  ffprobe,
  find,
  frameAt,
  frameTimes,
  makeVideo,
  readStamp,
  stamp,
} from '../test/video';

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

test('the browser downloads a clip and a snapshot as recorded', async ({ page, demoUrl }) => {
  await openApp(page, demoUrl, { audio: true });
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
  await expectDownload(page, button(page, 'Plain'), clipPath, /^dashcam-[\d-]{17}\.(mp4|webm)$/);
  expect(await query(page, 'select mode, state from export_jobs')).toEqual([['plain', 'done']]);
  await button(page, 'Done').click();

  // The browser's own recordings go through the joiner too.
  await button(page, 'Export').click();
  await page.getByRole('radio', { name: 'Incident' }).click();
  const joined = await download(page, 'Plain');
  expect(frameTimes(joined.path).length).toBeGreaterThan(10);

  const save = page.getByRole('button', { name: /^Save the snapshot/ });
  await expectDownload(page, save, stillPath, /^dashcam-[\d-]{17}\.jpg$/);
});

/** Three clips of 2 s from 09:00:00, with an impact in the second. The third is silent, after a call of 6 s. */
async function storeCrash(page, testInfo) {
  const clips = [
    ['a', 0, { gapSec: null, endReason: 'length' }],
    ['b', 2, { gapSec: 0, endReason: 'interruption', interruptedBy: 'call' }],
    ['c', 10, { gapSec: 6, endReason: 'stop' }],
  ];
  for (const [id, tripSec, fields] of clips) {
    const video = testInfo.outputPath(`${id}.mp4`);
    const args = ['-c:v', desktopEncoders()[0].name, '-b:v', '2M', '-g', '10'];
    makeVideo(video, { audio: id === 'c' ? null : 'aac', args });
    const clip = savedClip(id, new Date(Date.UTC(2027, 0, 4, 9, 0, tripSec)).toISOString(), 2);
    await storeDrive(page, { ...clip, ...fields, tripId: 'trip', tripSec, seq: tripSec }, video, 1);
  }
  await insertRows(page, 'g_events', [
    { id: 'impact', clipId: 'b', tSec: 0.5, kind: 'impact', peakG: 4 },
  ]);
}

async function download(page, name) {
  const [file] = await Promise.all([
    page.waitForEvent('download', { timeout: 120_000 }),
    button(page, name).click(),
  ]);
  await button(page, 'Done').click();
  return { name: file.suggestedFilename(), path: await file.path() };
}

test('acceptance 9 in a browser: an incident is packed, joined and stamped, and a frame is saved', async ({
  page,
  demoUrl,
}, testInfo) => {
  await openApp(page, demoUrl, { units: 'kmh' });
  await storeCrash(page, testInfo);
  await page.goto(`${demoUrl}/clip/b?t=0.5&share=1`);
  await expect(page.getByText('At 09:00:04: Break of 6.00 s: a phone call.')).toBeVisible();

  const packed = await download(page, 'Share incident');
  expect(packed.name).toBe('dashcam-2027-01-04-090002-incident.zip');
  const sizeOfFolder = () => window.dashcam.core.files.size('clips');
  expect(await page.evaluate(sizeOfFolder)).toBeNull();
  const { SHA256SUMS, ...files } = unzipSync(readFileSync(packed.path));
  expect(String(Buffer.from(SHA256SUMS)).trim().split('\n').sort()).toEqual(
    Object.entries(files)
      .map(([name, bytes]) => `${createHash('sha256').update(bytes).digest('hex')}  ${name}`)
      .sort(),
  );
  expect(Object.keys(files)).toHaveLength(7);
  const stamped = testInfo.outputPath('stamped.mp4');
  writeFileSync(stamped, files['dashcam-2027-01-04-090002-stamped.mp4']);
  expect([3.5, 7.5].map((sec) => readStamp(frameAt(stamped, sec))[1])).toEqual(
    stamp('2027-01-04 09:00:03 UTC+00:00', '2027-01-04 09:00:10 UTC+00:00'),
  );
  expect([3.5, 5.5].map((sec) => find(frameAt(stamped, sec), COLORS.marker) !== null)).toEqual([
    true,
    false,
  ]);
  expect(ffprobe(stamped, '-show_streams').streams.map((stream) => stream.codec_type)).toEqual([
    'video',
    'audio',
  ]);

  // With its end dragged to before the break, the pictures are copied.
  await button(page, 'Export').click();
  const { x, y, width, height } = await page.getByTestId('span-picker').boundingBox();
  await page.getByRole('slider', { name: 'End' }).hover();
  await page.mouse.down();
  await page.mouse.move(x + 24 + ((width - 32) * 3.5) / 12, y + height / 2, { steps: 8 });
  await page.mouse.up();
  await expect(page.getByText('00:04 long')).toBeVisible();
  const joined = await download(page, 'Plain');
  expect(frameTimes(joined.path)).toEqual(
    Array.from({ length: 35 }, (_, frame) => expect.closeTo(frame / 10, 2)),
  );

  await button(page, 'Export').click();
  const frame = await download(page, 'Save this frame');
  expect([frame.name, ffprobe(frame.path, '-show_streams').streams[0].width]).toEqual([
    'dashcam-2027-01-04-090002-frame.jpg',
    1280,
  ]);
});
