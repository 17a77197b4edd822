import AxeBuilder from '@axe-core/playwright';
import fc from 'fast-check';

import { button, expect, openApp, query, startRecording, stopRecording, test } from './app';
import { savedClip, storeDrive, windingTrack } from '../scripts/bench/playback/stored-clips';
import { COUNTER_BITS, counterVideo } from '../scripts/bench/playback/videos';

const START = '2026-03-14T09:00:00.000Z';
const row = (page, time = '') => page.getByRole('button', { name: `Clip at ${time}` });
const video = (page) => page.getByTestId('picture').locator('video');

async function openHistory(page, url) {
  await openApp(page, `${url}/history`, { units: 'kmh' });
  await page.waitForFunction(() => window.dashcam);
}

async function openClip(page, time) {
  await row(page, time).click();
  await expect.poll(() => video(page).evaluate(({ readyState }) => readyState)).toBeGreaterThan(2);
}

async function scrubTo(page, share) {
  const { x, y, width, height } = await page.getByTestId('scrubber').boundingBox();
  await page.mouse.click(x + share * width, y + height / 2);
}

const placeShown = async (page) =>
  (await page.getByTestId('coordinates').textContent()).split(', ').map(Number);

async function centreOf(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** The burned-in counter and the readout, as each of the next display frames shows them. */
async function watch(page, frames) {
  await expect.poll(() => video(page).evaluate(({ seeking }) => seeking)).toBe(false);
  return video(page).evaluate(
    async (picture, [bits, count]) => {
      const canvas = new OffscreenCanvas(bits * 8, 1).getContext('2d', {
        willReadFrequently: true,
      });
      const text = (id) => document.querySelector(`[data-testid="${id}"]`).textContent;
      const seen = [];
      await new Promise(requestAnimationFrame);
      while (seen.length < count) {
        const frameMs = await new Promise(requestAnimationFrame);
        canvas.drawImage(picture, 0, 0, bits * 8, 1);
        // On a busy machine this test itself can be held up between the frame and its look.
        if (performance.now() - frameMs > 25) continue;
        const { data } = canvas.getImageData(0, 0, bits * 8, 1);
        let frame = 0;
        for (let bit = 0; bit < bits; bit++) if (data[(bit * 8 + 4) * 4] > 127) frame += 2 ** bit;
        seen.push({
          pictureSec: frame / 30,
          readoutSec: text('elapsed')
            .split(':')
            .reduce((sec, part) => sec * 60 + Number(part), 0),
          time: text('readout-time'),
          speed: text('readout-speed'),
        });
      }
      return seen;
    },
    [COUNTER_BITS, frames],
  );
}

test('acceptance 8: on a clip that the app recorded, 00:30 shows the position and speed of tSec 30', async ({
  page,
  demoUrl,
}) => {
  await openApp(page, demoUrl, { units: 'kmh' });
  await startRecording(page);
  await expect
    .poll(async () => (await query(page, 'select max(tSec) from track_points'))[0][0], {
      timeout: 90_000,
    })
    .toBeGreaterThan(34);
  await stopRecording(page);
  await page.getByRole('tab', { name: 'History' }).click();
  await openClip(page);
  const fixes = await query(
    page,
    'select tSec, lat, lon, speedMps from track_points order by tSec',
  );
  const marker = page.getByTestId('car-marker');
  await expect(page.getByTestId('pin end')).toBeVisible();

  for (let skips = 0; skips < 3; skips++) await button(page, 'Forward 10 seconds').click();
  await expect(page.getByTestId('elapsed')).toHaveText('00:30.00');
  // The player is sent to the middle of the frame, whose length depends on the recording's rate.
  await expect
    .poll(() =>
      video(page).evaluate((v) => !v.seeking && v.currentTime > 30 && v.currentTime < 30.25),
    )
    .toBe(true);

  const after = fixes.findIndex(([tSec]) => tSec > 30);
  const [from, to] = [fixes[after - 1], fixes[after]];
  const share = (30 - from[0]) / (to[0] - from[0]);
  await expect(page.getByTestId('readout-speed')).toHaveText(
    `${Math.round((from[3] + (to[3] - from[3]) * share) * 3.6)} km/h`,
  );

  // The start and end marks give the map's origin and scale, apart from the app's own projection.
  const [start, end, car] = await Promise.all(
    [page.getByTestId('pin start'), page.getByTestId('pin end'), marker].map(centreOf),
  );
  await page.getByRole('slider').press('Home');
  const [startLat, startLon] = await placeShown(page);
  const flat = (lat, lon) => [(lon - startLon) * Math.cos((lat * Math.PI) / 180), startLat - lat];
  await page.getByRole('slider').press('End');
  const endPlace = await placeShown(page);
  expect(await centreOf(marker)).toEqual({
    x: expect.closeTo(end.x, 0),
    y: expect.closeTo(end.y, 0),
  });
  const scale = Math.hypot(end.x - start.x, end.y - start.y) / Math.hypot(...flat(...endPlace));
  const [east, south] = flat(
    ...[1, 2].map((column) => from[column] + (to[column] - from[column]) * share),
  );
  expect(Math.hypot(car.x - start.x, car.y - start.y)).toBeGreaterThan(30);
  expect(Math.hypot(start.x + east * scale - car.x, start.y + south * scale - car.y)).toBeLessThan(
    1,
  );
});

test('picture and readout agree within 0.1 s at 20 seeks, and playing at minutes 1 and 59', async ({
  page,
  demoUrl,
}) => {
  const file = counterVideo(3600);
  await openHistory(page, demoUrl);
  await storeDrive(page, savedClip('hour', START, 3600), file, 1);
  await openClip(page);
  await expect(page.getByTestId('pin end')).toBeVisible();
  const track = windingTrack('hour', 3600);

  function worstOf(seen) {
    for (const { readoutSec, time, speed } of seen) {
      const frameSec = Math.round(readoutSec * 30) / 30;
      const [from, to] = [0, 1].map((next) => track[Math.floor(frameSec) + next].speedMps);
      expect(time).toBe(new Date(Date.parse(START) + frameSec * 1000).toISOString().slice(11, 19));
      expect(Math.abs(parseInt(speed) - (from + (to - from) * (frameSec % 1)) * 3.6)).toBeLessThan(
        0.52,
      );
    }
    return Math.max(...seen.map(({ pictureSec, readoutSec }) => Math.abs(pictureSec - readoutSec)));
  }

  const sought = [];
  for (const [thousandths] of fc.sample(fc.tuple(fc.noBias(fc.integer({ min: 1, max: 998 }))), {
    seed: 8,
    numRuns: 20,
  })) {
    await scrubTo(page, thousandths / 1000);
    const [seen] = await watch(page, 1);
    // A tap near a mark lands on its event, so the clip has only the one at 00:42.
    expect(Math.abs(seen.readoutSec - thousandths * 3.6)).toBeLessThan(thousandths < 60 ? 180 : 12);
    sought.push(seen);
  }
  const worstSec = { seeks: worstOf(sought) };

  for (const minute of [1, 59]) {
    await scrubTo(page, minute / 60);
    await button(page, 'Play').click();
    const seen = await watch(page, 300);
    await button(page, 'Pause').click();
    expect(seen.at(-1).pictureSec - seen[0].pictureSec).toBeGreaterThan(4);
    worstSec[`minute ${minute}`] = worstOf(seen);
  }
  console.log('Worst difference in seconds:', worstSec);
  expect(Math.max(...Object.values(worstSec))).toBeLessThanOrEqual(0.1);

  await button(page, 'Forward one frame').click();
  const frames = [];
  for (const name of ['Forward', 'Forward', 'Back', 'Back', 'Back']) {
    await button(page, `${name} one frame`).click();
    frames.push(Math.round((await watch(page, 1))[0].pictureSec * 30));
  }
  expect(frames.map((frame) => frame - frames[0])).toEqual([0, 1, 0, -1, -2]);
});

test('the path takes taps, the picture zooms and survives a rotation, and the trip plays on', async ({
  page,
  demoUrl,
}) => {
  const file = counterVideo(60);
  await openHistory(page, demoUrl);
  const trip = { tripId: 'trip', endReason: 'length' };
  await storeDrive(page, { ...savedClip('first', START, 60), ...trip }, file);
  await storeDrive(
    page,
    {
      ...savedClip('second', '2026-03-14T09:01:00.100Z', 60),
      ...trip,
      seq: 1,
      tripSec: 60.1,
      gapSec: 0.1,
    },
    file,
  );
  await openClip(page, '09:00');

  const braking = await centreOf(page.getByTestId('pin first 0'));
  await page.mouse.click(braking.x, braking.y);
  await expect(page.getByTestId('elapsed')).toHaveText(/^00:4[12]/);

  const middle = await centreOf(page.getByTestId('picture'));
  const touches = await page.context().newCDPSession(page);
  for (const [type, apart] of [
    ['touchStart', 20],
    ...[30, 40, 60, 90].map((px) => ['touchMove', px]),
    ['touchEnd'],
  ]) {
    const touchPoints = apart
      ? [-1, 1].map((side, id) => ({ id, x: middle.x + side * apart, y: middle.y }))
      : [];
    await touches.send('Input.dispatchTouchEvent', { type, touchPoints });
  }
  await expect.poll(async () => (await video(page).boundingBox()).width).toBeGreaterThan(1.4 * 390);
  await button(page, 'Show the whole picture').click();

  for (const colorScheme of ['light', 'dark']) {
    await page.emulateMedia({ colorScheme });
    const { violations } = await new AxeBuilder({ page })
      .withTags(['wcag2a', 'wcag2aa'])
      .disableRules(['video-caption'])
      .analyze();
    expect(violations.map(({ id, nodes }) => [id, nodes[0].html])).toEqual([]);
  }

  // On the smallest screens the map leaves room to scroll by, and the clock stays on one line.
  const map = page.getByLabel("Map of the clip's path");
  for (const size of [
    { width: 360, height: 640 },
    { width: 568, height: 320 },
  ]) {
    await page.setViewportSize(size);
    const heightOf = async (locator) => (await locator.boundingBox()).height;
    await expect
      .poll(async () => (await heightOf(page.getByTestId('clip-panel'))) - (await heightOf(map)))
      .toBeGreaterThan(56);
    expect(await heightOf(page.getByTestId('readout-time'))).toBeLessThan(30);
  }

  await page.setViewportSize({ width: 844, height: 390 });
  await expect.poll(async () => (await map.boundingBox()).x).toBeGreaterThan(422);
  expect((await watch(page, 1))[0].pictureSec).toBeCloseTo(42, 0);

  await scrubTo(page, 0.49);
  await button(page, 'Play').click();
  await expect(page.getByText('2 of 2')).toBeVisible();
  await expect(page.getByTestId('readout-time')).toHaveText(/09:01:0[2-9]/);
  await button(page, 'Back').click();
  await expect(row(page)).toHaveCount(2);
});
