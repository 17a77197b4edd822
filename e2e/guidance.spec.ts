import { toLatLon } from '@/dev/town/plane';
import { coarseLine, legsThrough } from '@/dev/town/streets';

import { button, expect, openApp, query, startRecording, stopRecording, test } from './app';
import { launchRouting } from '../routing-server/launch';
import { driveAlong } from '../scripts/bench/guidance/simulated-drive';
import { writeTownMap } from '../scripts/demo/town-map';

const OFFLINE = 'Navigation needs a connection; recording continues.';
const DRIVE = { speedMps: 15, noiseM: 2 };

let server;
test.beforeAll(async () => {
  server = await launchRouting(await writeTownMap(), '--country', 'DE');
});
test.afterAll(() => server?.stop());

const along = (...junctions) =>
  driveAlong(
    legsThrough(junctions).flatMap((leg) => coarseLine(leg, 20).slice(0, -1).map(toLatLon)),
    DRIVE,
  );

/** Gives the browser's own geolocation a fix a second: the queued ones, then the last, standing. */
async function startCar(page, first) {
  const devtools = await page.context().newCDPSession(page);
  const car = { queue: [], fix: first };
  const timer = setInterval(() => {
    car.fix = car.queue.shift() ?? { ...car.fix, speedMps: 0 };
    const { lat, lon, speedMps, headingDeg } = car.fix;
    const override = {
      latitude: lat,
      longitude: lon,
      accuracy: 5,
      speed: speedMps,
      heading: headingDeg,
    };
    devtools.send('Emulation.setGeolocationOverride', override).catch((error) => {
      if (!page.isClosed()) console.error(error);
    });
  }, 1000);
  page.on('close', () => clearInterval(timer));
  return car;
}

/** Headless Chromium has no voice, so this one notes what it is given. */
function listen() {
  window.spoken = [];
  speechSynthesis.speak = (utterance) => {
    window.spoken.push(utterance.text);
    utterance.dispatchEvent(new Event('end'));
  };
}

const currentRoute = (page) => page.evaluate(() => window.dashcam.guidance.route.get());

async function savedClips(page) {
  await expect
    .poll(() => query(page, "select id from clips where not pending and state != 'saved'"))
    .toEqual([]);
  return query(
    page,
    'select endReason, durationSec, gapSec from clips where not pending order by startedAt',
  );
}

async function searchFor(page, text) {
  await button(page, 'Navigate').click();
  await page.getByRole('searchbox').pressSequentially(text, { delay: 40 });
}

test('a drive with a missed turn and a lost connection arrives, and no clip is disturbed', async ({
  page,
  context,
  demoUrl,
}) => {
  const requests = [];
  context.on('request', (request) => requests.push(request));
  const routeRequests = () => requests.filter((request) => request.url() === `${server.url}/route`);
  await page.addInitScript(listen);
  await openApp(page, `${demoUrl}/?devices=real`, {
    clipMinutes: 1,
    units: 'kmh',
    routingUrl: server.url,
  });
  // Straight on at Station Road and at Market Street, where the routes turn left.
  const astray = along('southWest', 'south', 'southEast', 'east', 'northEast').slice(12, -4);
  const car = await startCar(page, astray[0]);
  const banner = page.getByRole('region', { name: 'Guidance' });
  await startRecording(page);

  await test.step('search and route', async () => {
    await searchFor(page, 'LIBR');
    await expect(page.getByText('© OpenStreetMap contributors')).toBeVisible();
    await page.getByRole('button', { name: /^Library/ }).click();
    await expect(page.getByRole('searchbox')).toBeHidden();
    await expect(banner).toContainText('Turn left onto Station Road');
    await expect(banner).toContainText(/Arrive \d\d:\d\d/);
  });

  await test.step('miss the turn and get a new route', async () => {
    const { id } = await currentRoute(page);
    car.queue = astray;
    await expect
      .poll(async () => (await currentRoute(page)).id, { timeout: 60_000, intervals: [200] })
      .not.toBe(id);
    await context.setOffline(true);
    expect(routeRequests()).toHaveLength(2);
    const { heading } = routeRequests()[1].postDataJSON().locations[0];
    expect(Math.abs(heading - 90)).toBeLessThan(20);
    await expect(banner).toContainText(/Turn left .*Church Street/);
  });

  await test.step('miss another while offline, and wait for the connection', async () => {
    const { id } = await currentRoute(page);
    await expect(banner).toContainText(OFFLINE, { timeout: 60_000 });
    await expect.poll(() => car.queue.length).toBe(0);
    expect((await currentRoute(page)).id).toBe(id);
    expect(routeRequests()).toHaveLength(2);
    await context.setOffline(false);
    await expect.poll(async () => (await currentRoute(page)).id).not.toBe(id);
  });

  await test.step('follow it, dimmed for a while, and arrive', async () => {
    car.queue = driveAlong((await currentRoute(page)).points, DRIVE);
    await button(page, 'Dim the screen').click();
    await expect(banner).toBeHidden();
    await expect(page.getByText(/^Turn (left|right) onto/)).toBeVisible({ timeout: 60_000 });
    await button(page, 'Wake the screen').click();
    await expect(banner).toContainText('Arrived', { timeout: 180_000 });
    await expect(banner).toContainText('Library');
  });

  await stopRecording(page);
  const clips = await savedClips(page);
  expect(clips.length).toBeGreaterThanOrEqual(2);
  expect(clips.map(([reason]) => reason)).toEqual([...clips.slice(1).map(() => 'length'), 'stop']);
  for (const [, durationSec] of clips.slice(0, -1))
    expect(Math.abs(durationSec - 60)).toBeLessThan(2);
  for (const [, , gapSec] of clips.slice(1)) expect(gapSec).toBeLessThan(1);

  const spoken = await page.evaluate(() => window.spoken);
  expect(spoken).toContainEqual(expect.stringMatching(/^Turn left onto Station Road/));
  expect(spoken.filter((text) => /^(You have arrived|Your destination)/.test(text))).toHaveLength(
    1,
  );
  expect(routeRequests()).toHaveLength(3);
  const origins = new Set(requests.map((request) => new URL(request.url()).origin));
  expect(origins).toEqual(new Set([new URL(demoUrl).origin, server.url]));
});

test('acceptance 11: offline, a search shows the message and the recording goes on', async ({
  page,
  context,
  demoUrl,
}) => {
  await openApp(page, `${demoUrl}/?devices=real`, { routingUrl: server.url });
  await startCar(page, along('southWest', 'south')[0]);
  await startRecording(page);
  await searchFor(page, 'museum');
  await expect(page.getByRole('button', { name: /^Harbour Museum/ })).toBeVisible();

  await context.setOffline(true);
  await page.getByRole('searchbox').fill('bakery');
  await expect(page.getByText(OFFLINE)).toBeVisible();
  await context.setOffline(false);
  await button(page, 'Try again').click();
  await expect(page.getByRole('button', { name: /^Corner Bakery/ })).toBeVisible();

  await page.getByRole('searchbox').press('Escape');
  await stopRecording(page);
  expect((await savedClips(page)).map(([reason]) => reason)).toEqual(['stop']);
});

test('a server typed into Settings is tested, and its route outlasts a reload', async ({
  page,
  releaseUrl,
}) => {
  await page.addInitScript(listen);
  await openApp(page, releaseUrl);
  await startCar(page, along('southWest', 'south')[3]);
  await button(page, 'Navigate').click();
  await expect(page.getByText(OFFLINE)).toBeVisible();
  await button(page, 'Open Settings').click();
  await expect(page.getByLabel('Routing server')).toBeInViewport();
  await page.getByLabel('Routing server').fill(` ${new URL(server.url).host}/ `);
  await button(page, 'Test connection').click();
  await expect(page.getByText('Routing works.')).toBeVisible();
  await expect(page.getByText('Search works.')).toBeVisible();

  await page.getByRole('tab', { name: 'Record' }).click();
  await searchFor(page, 'cafe larche');
  await page.getByRole('button', { name: /^Café Lärche/ }).click();
  const banner = page.getByRole('region', { name: 'Guidance' });
  await expect(banner).toBeVisible();
  await page.reload();
  await expect(banner).toContainText('Turn left');
  await button(page, 'End route').click();
  await expect(banner).toBeHidden();
});
