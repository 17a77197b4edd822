import { chromium } from '@playwright/test';
import { existsSync } from 'node:fs';

import { button, expect, openApp, query, startRecording, stopRecording, test } from './app';
import { attachSensors } from './sensors';
import { copyMedia, copyRecordedVideos } from '../scripts/lib/browser-files';
import { chromiumOptions } from '../scripts/lib/chromium';
import { sharedData } from '../scripts/lib/paths';
import { readDrive } from '../scripts/replay/drive';
import { simulate } from '../test/drives/synthetic';
import { ffmpeg, ffprobe } from '../test/video';

const real = existsSync(sharedData());

test('acceptance 2: 2.5 minutes in real time give files of 60, 60 and 30 s', async ({
  demoUrl,
  profile,
}) => {
  if (!real) console.log('../shared/data is absent, so the road and the drive are made up');
  const webcam = `${profile}/road.y4m`;
  const road = real
    ? ['-i', sharedData('video/highway-960x540.mp4')]
    : ['-f', 'lavfi', '-i', 'testsrc2=s=960x540:r=25:d=4'];
  ffmpeg(...road, '-pix_fmt', 'yuv420p', webcam);
  const drive = real ? readDrive(sharedData('drives/hungary-test-00')) : simulate({ seconds: 151 });

  const browser = await chromium.launchPersistentContext(
    `${profile}/browser`,
    chromiumOptions(webcam),
  );
  const page = await browser.newPage();
  const sensors = await attachSensors(page);
  await openApp(page, `${demoUrl}/?devices=real`, { clipMinutes: 1 });
  await startRecording(page);
  await sensors.play(drive, 149);
  await stopRecording(page);
  await expect
    .poll(() => query(page, 'select state from clips'))
    .toEqual([['saved'], ['saved'], ['saved']]);

  await page.reload();
  await button(page, 'Start recording').waitFor();
  const files = await copyRecordedVideos(page, profile);
  const probes = files.map((file) => ffprobe(file, '-show_format', '-show_streams'));
  expect(probes.map(({ streams }) => streams.map((stream) => stream.codec_name))).toEqual([
    ['h264'],
    ['h264'],
    ['h264'],
  ]);

  const rows = await query(
    page,
    `select durationSec, gapSec, distanceM, (select count(*) from track_points where clipId = id),
       (select count(*) from g_samples where clipId = id) from clips order by startedAt`,
  );
  for (const [index, wantedSec] of [60, 60, 30].entries()) {
    const [durationSec, gapSec, distanceM, points, samples] = rows[index];
    const fileSec = Number(probes[index].format.duration);
    expect(Math.abs(fileSec - wantedSec)).toBeLessThan(index < 2 ? 1 : 3);
    expect(durationSec).toBeCloseTo(fileSec, 0);
    if (index > 0) expect(gapSec).toBeLessThan(1);
    expect(points).toBeGreaterThan(wantedSec * 0.9);
    expect(samples).toBeGreaterThan(wantedSec * 9);
    expect(distanceM).toBeGreaterThan(50);
  }
  await browser.close();
});

test('the release build records with sound, and the clip and its pictures are there after a reload', async ({
  page,
  profile,
  releaseUrl,
}) => {
  await openApp(page, releaseUrl, { audio: true });
  expect(await page.evaluate(() => 'dashcam' in window)).toBe(false);
  await startRecording(page);
  await page.waitForTimeout(3000);
  await button(page, 'Take a snapshot').click();
  await expect(page.getByText('Snapshot saved')).toBeVisible();
  await stopRecording(page);

  await page.reload();
  await page.getByRole('tab', { name: 'History' }).click();
  await expect(page.getByRole('button', { name: /^Clip at/ })).toBeVisible();
  const [file, ...others] = await copyRecordedVideos(page, profile);
  expect(others).toEqual([]);
  expect(
    ffprobe(file, '-show_streams')
      .streams.map((stream) => stream.codec_type)
      .sort(),
  ).toEqual(['audio', 'video']);

  // Chromium's test pattern is mostly green.
  for (const folder of ['snapshots', 'thumbnails']) {
    const [picture] = await copyMedia(page, folder, profile);
    const [red, green] = ffmpeg(
      '-i',
      picture,
      '-s',
      '1x1',
      '-pix_fmt',
      'rgb24',
      '-f',
      'rawvideo',
      '-',
    );
    expect(green - red, folder).toBeGreaterThan(60);
  }
});

test('a second tab says that the app is open elsewhere, and starts once it is not', async ({
  context,
  page,
  releaseUrl,
}) => {
  await openApp(page, releaseUrl);
  const second = await context.newPage();
  await second.goto(releaseUrl);
  await expect(second.getByText(/already open in another tab/)).toBeVisible();
  await page.close();
  await button(second, 'Try again').click();
  await expect(button(second, 'Start recording')).toBeVisible();
});
