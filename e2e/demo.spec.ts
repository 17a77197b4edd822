import AxeBuilder from '@axe-core/playwright';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { TOWN_NAME } from '@/dev/town/town';

import { button, expect, openApp, query, startRecording, stopRecording, test } from './app';
import { launchCommand } from '../scripts/lib/launch-command';
import { buildWeb } from '../scripts/lib/web-build';

const launchDemo = (port, env) => launchCommand('scripts/demo.ts', ['--port', port], env);

let demo;
test.beforeAll(async () => {
  test.setTimeout(900_000);
  demo = await launchDemo('0');
});
test.afterAll(() => demo.stop());

async function cause(page, event) {
  await button(page, 'Controls').click();
  await button(page, event).click();
  await expect(page.getByRole('dialog', { name: 'Simulator' })).toBeHidden();
}

async function toggle(page, condition) {
  await button(page, 'Controls').click();
  await page.getByRole('switch', { name: condition }).click();
  await button(page, 'Done').click();
}

test('the controls reach the real recorder: a crash, lost GPS, a call and heat', async ({
  page,
}) => {
  await openApp(page, demo.url, { resolution: 'medium' });
  await expect(page.getByText('Simulated drive')).toBeVisible();
  await expect(page.getByTestId('street-names')).toContainText('Market Street');
  await startRecording(page);

  await cause(page, 'Crash');
  await expect(page.getByText('Impact detected')).toBeVisible();
  await toggle(page, 'No GPS');
  await expect(page.getByLabel('Speed unknown')).toBeVisible();
  await toggle(page, 'No GPS');
  await expect(page.getByLabel(/^Speed \d/)).toBeVisible();
  await cause(page, 'Phone call');
  await expect(page.getByRole('timer')).toBeHidden();
  await expect(page.getByRole('timer')).toBeVisible();
  await page.waitForTimeout(1500);
  await toggle(page, 'Overheating');
  await expect(page.getByText('The phone is too hot')).toBeVisible();
  await page.waitForTimeout(1500);
  await stopRecording(page);

  const clips = 'select state, interruptedBy from clips order by startedAt';
  await expect
    .poll(() => query(page, clips))
    .toEqual([
      ['saved', 'call'],
      ['saved', 'heat'],
      ['saved', null],
    ]);
  const [[firstIsProtected]] = await query(page, 'select protected from clips order by startedAt');
  expect(firstIsProtected).toBe(1);
  expect(await query(page, 'select kind from g_events order by tSec')).toEqual([
    ['hardBrake'],
    ['impact'],
  ]);
});

test('search needs the connection, and the car drives to the place chosen and parks', async ({
  page,
}) => {
  await openApp(page, demo.url);
  await toggle(page, 'No connection');
  await button(page, 'Navigate').click();
  await page.getByRole('searchbox').fill('cafe');
  await expect(page.getByText('Navigation needs a connection')).toBeVisible();

  await toggle(page, 'No connection');
  await page.getByRole('searchbox').fill('cafe larche');
  await page.getByRole('button', { name: /^Café Lärche/ }).click();
  await expect(page.getByRole('region', { name: 'Guidance' })).toBeVisible();
  await expect(page.getByText('Parked')).toBeVisible({ timeout: 240_000 });
  expect(await page.evaluate(() => window.dashcam.guidance.directions.get().status)).toBe(
    'arrived',
  );

  await cause(page, 'Drive on');
  await expect(page.getByText('Parked')).toBeHidden();
});

test('one tap adds sample trips that play, and a second adds only what was deleted', async ({
  page,
}) => {
  await openApp(page, demo.url);
  await button(page, 'Sample trips').click();
  await expect(page.getByText('Added 5 sample clips')).toBeVisible({ timeout: 200_000 });

  const lengths = await page.evaluate(
    async (rows) => {
      const video = document.createElement('video');
      const errors = [];
      for (const [path, durationSec] of rows) {
        video.src = await window.dashcam.core.files.uri(path);
        await new Promise((resolve) => (video.onloadeddata = resolve));
        errors.push(Math.abs(video.duration - durationSec));
      }
      return errors;
    },
    await query(page, 'select filePath, durationSec from clips'),
  );
  expect(Math.max(...lengths)).toBeLessThan(0.1);

  await page.evaluate(() => window.dashcam.core.library.remove('sample-coast-2'));
  await page.reload();
  await button(page, 'Sample trips').click();
  await expect(page.getByText('Added 1 sample clip')).toBeVisible({ timeout: 100_000 });
  await expect(page.getByRole('button', { name: /^Clip at/ })).toHaveCount(5);

  await page
    .getByRole('button', { name: /^Clip at 17:42/ })
    .first()
    .click();
  await expect(page.getByRole('button', { name: /^Impact/ })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Show the snapshot/ })).toBeVisible();
});

test('the banner and its controls pass the accessibility rules', async ({ page }) => {
  const violations = async (part) =>
    (await new AxeBuilder({ page }).include(part).analyze()).violations;
  await openApp(page, demo.url);
  expect(await violations('[aria-label="Demo"]')).toEqual([]);
  await button(page, 'Controls').click();
  await page.getByRole('dialog', { name: 'Simulator' }).waitFor();
  expect(await violations('[role="dialog"]')).toEqual([]);
});

test('with ?devices=real nothing is simulated', async ({ page }) => {
  await openApp(page, `${demo.url}/?devices=real`);
  await expect(page.getByText('Simulated drive')).toBeHidden();
  const camera = () =>
    page.evaluate(() => window.dashcam.core.camera.feed.stream.get()?.getVideoTracks()[0].label);
  await expect.poll(camera).toContain('fake_device');
});

test('a taken port is reported with a way out', async () => {
  await expect(launchDemo(new URL(demo.url).port)).rejects.toThrow(/is taken.*-- --port \d+/);
});

test('without Valhalla the demo runs, and says that navigation is off', async ({
  page,
  profile,
}) => {
  const preload = join(profile, 'without-valhalla.cjs');
  writeFileSync(
    preload,
    `const Module = require('node:module');
     const load = Module._load;
     Module._load = (name, ...rest) => load(name.replace('@valhallajs/', '@absent/'), ...rest);`,
  );
  const bare = await launchDemo('0', { NODE_OPTIONS: `--require "${preload}"` });
  try {
    expect(bare.output()).toContain('Navigation is off');
    await openApp(page, bare.url);
    await button(page, 'Controls').click();
    await expect(page.getByText('Navigation is off')).toBeVisible();
  } finally {
    await bare.stop();
  }
});

test('only the demo edition holds the town', () => {
  test.setTimeout(900_000);
  const holdsTown = (edition) =>
    readdirSync(buildWeb(edition), { recursive: true, withFileTypes: true })
      .filter(({ name }) => name.endsWith('.js'))
      .some(({ parentPath, name }) => readFileSync(join(parentPath, name)).includes(TOWN_NAME));
  expect([holdsTown('demo'), holdsTown('release')]).toEqual([true, false]);
});
