import { chromium } from '@playwright/test';
import fc from 'fast-check';

import { expect, openApp, query, startRecording, test } from './app';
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
    await startRecording(app.page);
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
