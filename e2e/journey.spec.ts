import { checkScreen } from './access';
import { button, expect, openApp, startRecording, stopRecording, test } from './app';
import { launchRouting } from '../routing-server/launch';
import { writeTownMap } from '../scripts/demo/town-map';

let server;
test.beforeAll(async () => {
  server = await launchRouting(await writeTownMap(), '--country', 'DE');
});
test.afterAll(() => server?.stop());

const openTab = (page, name) => page.getByRole('tab', { name }).click();

/** A driver's thumb must never land on two controls. */
async function expectControlsApart(page) {
  const names = /^(Navigate|Hide map|Dim the|Take a|Stop rec|Protect this|End route|Mute)/;
  const boxes = await page
    .getByRole('button', { name: names })
    .evaluateAll((all) => all.map((each) => each.getBoundingClientRect().toJSON()));
  expect(boxes).toHaveLength(8);
  const overlaps = (a, b) =>
    a !== b && a.left < b.right && b.left < a.right && a.top < b.bottom && b.top < a.bottom;
  expect(boxes.filter((a) => boxes.some((b) => overlaps(a, b)))).toEqual([]);
}

test('a commute, a crash and a claim, with every screen checked on the way', async ({
  page,
  demoUrl,
}) => {
  test.setTimeout(900_000);
  await openApp(page, demoUrl, { routingUrl: server.url, recycleAnswered: false });
  await checkScreen(page, 'record-first');
  // The car is under way, so the reminder to record may have the notice's place for a while.
  await button(page, 'Recycle').click({ timeout: 90_000 });
  await openTab(page, 'History');
  await checkScreen(page, 'history-empty');
  await openTab(page, 'Record');

  await startRecording(page);
  await button(page, 'Navigate').click();
  await page.getByRole('searchbox').fill('street');
  await expect(page.getByRole('button', { name: /Street/ }).first()).toBeVisible();
  await checkScreen(page, 'destination');
  await page.getByRole('searchbox').fill('hotel');
  await page.getByRole('button', { name: /Hotel/ }).first().click();
  await expect(page.getByRole('region', { name: 'Guidance' })).toBeVisible();
  await checkScreen(page, 'record-guided', expectControlsApart);
  await button(page, 'Dim the screen').click();
  await checkScreen(page, 'record-dimmed');
  await button(page, 'Wake the screen').click();

  await page.evaluate(() => window.dashcam.demo.crash());
  await expect(page.getByText(/^Impact detected/)).toBeVisible({ timeout: 90_000 });
  await button(page, 'Take a snapshot').click();
  await checkScreen(page, 'record-impact', expectControlsApart);
  await stopRecording(page);

  await openTab(page, 'History');
  // The impact's notice follows the driver to every screen.
  await expect(page.getByText(/^Impact detected/)).toBeVisible();
  await button(page, 'Dismiss').click();
  const clip = page.getByRole('button', { name: /^Clip at.*protected/i }).first();
  await expect(clip).toBeVisible();
  await checkScreen(page, 'history-list');
  await page.getByRole('radio', { name: 'Map' }).click();
  await checkScreen(page, 'history-map');
  await page.getByRole('radio', { name: 'List' }).click();
  await clip.click();
  await expect(page.getByRole('button', { name: /^Impact/ })).toBeVisible();
  await checkScreen(page, 'clip');
  await expect(button(page, 'Delete')).toBeDisabled();

  await button(page, 'Export').click();
  await checkScreen(page, 'export');
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: /^Plain/ }).click();
  expect((await download).suggestedFilename()).toMatch(/\.mp4$/);
});

test('the card for a refused permission fits each size', async ({ context, page, releaseUrl }) => {
  await context.clearPermissions();
  await context.grantPermissions(['camera']);
  await openApp(page, releaseUrl);
  await expect(button(page, 'Record anyway')).toBeVisible();
  await checkScreen(page, 'permission');
});
