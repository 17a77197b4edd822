import { setTimeout as sleep } from 'node:timers/promises';

/** Feeds Chromium's own geolocation and accelerometer through DevTools. Call it before loading the app. */
export async function attachSensors(page) {
  const devtools = await page.context().newCDPSession(page);
  await devtools.send('Emulation.setSensorOverrideEnabled', {
    enabled: true,
    type: 'accelerometer',
  });

  const accelerate = ({ x, y, z }) =>
    devtools.send('Emulation.setSensorOverrideReadings', {
      type: 'accelerometer',
      reading: { xyz: { x, y, z } },
    });

  const locate = ({ lat, lon, speedMps, headingDeg, accuracyM }) =>
    devtools.send('Emulation.setGeolocationOverride', {
      latitude: lat,
      longitude: lon,
      accuracy: accuracyM ?? 5,
      speed: speedMps ?? undefined,
      heading: headingDeg ?? undefined,
    });

  /** Plays a drive in real time until `untilSec`. Samples that are overdue are skipped. */
  async function play({ fixes, samples }, untilSec) {
    const startMs = performance.now();
    const nowSec = () => (performance.now() - startMs) / 1000;
    async function feed(rows, send, staleSec) {
      for (const row of rows.filter(({ atSec }) => atSec < untilSec)) {
        if (row.atSec < nowSec() - staleSec) continue;
        await sleep(Math.max(0, (row.atSec - nowSec()) * 1000));
        await send(row);
      }
    }
    await Promise.all([
      feed(fixes, locate, 1),
      feed(samples, accelerate, 0.01),
      sleep(untilSec * 1000),
    ]);
  }

  return { play };
}
