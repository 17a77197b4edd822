import { chromium } from '@playwright/test';
import fc from 'fast-check';

import { expect, openApp, query, startRecording, stopRecording, test } from './app';
import { attachSensors } from './sensors';
import { during, simulate } from '../test/drives/synthetic';

const KILL_MOMENTS_SEC = fc
  .sample(fc.integer({ min: 4000, max: 14_000 }), { seed: 5, numRuns: 5, unbiased: true })
  .map((ms) => ms / 1000);
const CRASH_ROUND = 2;

/** Ends every process of the browser with SIGKILL. Returns the moment. */
async function kill(browser) {
  const devtools = await browser.browser().newBrowserCDPSession();
  const { processInfo } = await devtools.send('SystemInfo.getProcessInfo');
  const closed = browser.waitForEvent('close');
  const killedMs = Date.now();
  // Playwright makes the browser the leader of a process group.
  process.kill(-processInfo.find(({ type }) => type === 'browser').id, 'SIGKILL');
  await closed;
  return killedMs;
}

/** Seeks to just before the end and plays. Resolves with the time of the last picture shown. */
const playToEnd = (page, path) =>
  page.evaluate(async (filePath) => {
    const video = Object.assign(document.createElement('video'), {
      muted: true,
      src: await window.dashcam.core.files.uri(filePath),
    });
    const next = (name) =>
      new Promise((resolve, reject) =>
        Object.assign(video, {
          [`on${name}`]: resolve,
          onerror: () => reject(video.error.message),
        }),
      );
    await next('loadeddata');
    video.currentTime = video.duration - 0.5;
    await next('seeked');
    await video.play();
    await next('ended');
    return video.currentTime;
  }, path);

const topBoxes = (page, path) =>
  page.evaluate(async (filePath) => {
    const bytes = await (await fetch(await window.dashcam.core.files.uri(filePath))).arrayBuffer();
    const view = new DataView(bytes);
    const types = [];
    for (let at = 0; at < bytes.byteLength;) {
      types.push(new TextDecoder().decode(bytes.slice(at + 4, at + 8)));
      at += view.getUint32(at) === 1 ? view.getUint32(at + 12) : view.getUint32(at);
    }
    return types;
  }, path);

/** With the app closed. SQLite's files have random names here, and their own in a first block. */
const zeroDatabasePage = (page, offset) =>
  page.evaluate(async (position) => {
    const pool = await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite');
    for await (const handle of pool.values()) {
      if (!(await (await handle.getFile()).slice(0, 64).text()).includes('dashcam.db\0')) continue;
      const stream = await handle.createWritable({ keepExistingData: true });
      await stream.write({ type: 'write', position, data: new Uint8Array(4096) });
      await stream.close();
    }
  }, 4096 + offset);

test('footage, telemetry and protection survive a kill of the browser', async ({
  demoUrl,
  launchOptions,
  profile,
}) => {
  async function launch() {
    const browser = await chromium.launchPersistentContext(profile, launchOptions);
    const page = await browser.newPage();
    const sensors = await attachSensors(page);
    await openApp(page, `${demoUrl}/?devices=real`, { clipMinutes: 1 });
    return { browser, page, sensors };
  }

  let app = await launch();
  for (const [round, killSec] of KILL_MOMENTS_SEC.entries()) {
    const crashed = round === CRASH_ROUND;
    // After a kill the trip is taken up by itself.
    await (round === 0 ? startRecording(app.page) : app.page.getByRole('timer').waitFor());
    await app.sensors.play(
      simulate({ seconds: 15, ...(crashed && { longG: during(killSec - 3.1, 0.6, -4) }) }),
      killSec,
    );
    const killedMs = await kill(app.browser);

    app = await launch();
    await expect(app.page.getByText(/the footage is safe: 1 clip recovered/)).toBeVisible();
    const [[startedAt, filePath, isProtected, lastFixSec, lastGSec, impacts], ...earlier] =
      await query(
        app.page,
        `select startedAt, filePath, protected, (select max(tSec) from track_points where clipId = clips.id),
         (select max(tSec) from g_samples where clipId = clips.id),
         (select count(*) from g_events where clipId = clips.id and kind = 'impact')
       from clips where recovered and state = 'saved' order by startedAt desc`,
      );
    const livedSec = (killedMs - Date.parse(startedAt)) / 1000;
    const lostSec = livedSec - (await playToEnd(app.page, filePath));
    console.log(`Killed at ${livedSec.toFixed(1)} s: ${lostSec.toFixed(2)} s of video lost`);
    expect(lostSec).toBeLessThan(2);
    expect(await topBoxes(app.page, filePath)).toEqual(['ftyp', 'mdat', 'moov']);
    expect(livedSec - lastFixSec).toBeLessThan(3);
    expect(livedSec - lastGSec).toBeLessThan(3);
    expect([isProtected, impacts, earlier.length]).toEqual([1, Number(crashed), round]);

    // A recovered clip is protected anyway; its corrupt row shows what the impact itself wrote.
    const [[wasProtected]] = await query(
      app.page,
      "select protected from clips where state = 'corrupt' order by startedAt desc",
    );
    if (round <= CRASH_ROUND) expect(wasProtected).toBe(Number(crashed));
  }
  await app.browser.close();
});

test('a damaged database is rebuilt with the clip as it was', async ({ page, demoUrl }) => {
  const sensors = await attachSensors(page);
  await openApp(page, `${demoUrl}/?devices=real`);
  await startRecording(page);
  await sensors.play(simulate({ seconds: 3 }), 3);
  await stopRecording(page);
  const stored = `select id, seq, tripId, state, protected, durationSec,
    (select count(*) from track_points where clipId = clips.id) from clips`;
  await expect
    .poll(async () => (await query(page, stored)).map((row) => row[3]))
    .toEqual(['saved']);
  const before = await query(page, stored);
  const [[offset]] = await query(
    page,
    "select (rootpage - 1) * page_size from sqlite_master, pragma_page_size where name = 'clips'",
  );

  await page.route('**/closed', (route) => route.fulfill({ contentType: 'text/html', body: '' }));
  await page.goto(`${demoUrl}/closed`);
  await expect(() => zeroDatabasePage(page, offset)).toPass();
  await openApp(page, `${demoUrl}/?devices=real`);
  await expect(page.getByText(/has been rebuilt/)).toBeVisible();
  expect(await query(page, stored)).toEqual(before);
});
