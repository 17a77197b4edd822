import { test as base, chromium, expect } from '@playwright/test';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { serveFolder } from '../scripts/lib/serve';
import { buildWeb } from '../scripts/lib/web-build';

const site = (edition) => [
  async ({ browserName: _ }, provide) => {
    const { url, close } = await serveFolder(buildWeb(edition));
    await provide(url);
    await close();
  },
  { scope: 'worker', timeout: 900_000 },
];

export const test = base.extend({
  demoUrl: site('demo'),
  releaseUrl: site('release'),

  profile: async ({ browserName }, provide) => {
    const folder = mkdtempSync(join(tmpdir(), `dashcam-${browserName}-`));
    await provide(folder);
    rmSync(folder, { recursive: true, force: true, maxRetries: 5 });
  },

  /** A profile on disk: a private window keeps files in memory, with too small a quota to record. */
  context: async ({ profile, launchOptions }, provide) => {
    const context = await chromium.launchPersistentContext(profile, launchOptions);
    const errors = [];
    context.on('weberror', (error) => errors.push(error.error().stack));
    await provide(context);
    await context.close();
    expect(errors, 'uncaught errors in the page').toEqual([]);
  },
});

/** Loads the app with these settings on a first visit, and waits for its screens. */
export async function openApp(page, url, settings = {}) {
  await page.addInitScript(
    (stored) => localStorage.getItem('settings') ?? localStorage.setItem('settings', stored),
    JSON.stringify({ resolution: 'low', recycleAnswered: true, ...settings }),
  );
  await page.addInitScript(() => localStorage.setItem('cameraCheckOffered', 'true'));
  await page.goto(url);
  await page.getByRole('tab', { name: 'History' }).waitFor();
}

export const button = (page, name) => page.getByRole('button', { name, exact: true });

export async function startRecording(page) {
  await button(page, 'Start recording').click();
  await page.getByRole('timer').waitFor();
}

export async function stopRecording(page) {
  // The button takes a press this soon after the last for a double tap.
  await page.waitForTimeout(800);
  await button(page, 'Stop recording').click();
  await page.getByText('Not recording').waitFor();
}

/** Rows of a query on the demo edition's database, each an array of columns. */
export const query = (page, sql) =>
  page.evaluate((text) => window.dashcam.core.database.db.values(text), sql);

export { expect };
