import { checkScreen } from './access';
import { button, expect, openApp, test } from './app';
import { fillLibrary } from '../scripts/bench/history/library';

const row = (page, time) => page.getByRole('button', { name: `Clip at ${time}` }).first();
const stuckDate = (page) => page.getByTestId('stuck-date');

async function openHistory(page, url) {
  await openApp(page, `${url}/history`, { units: 'kmh' });
  await page.waitForFunction(() => window.dashcam);
  await page.evaluate(() => window.dashcam.recovered);
  await fillLibrary(page, 1500);
  await expect(row(page, '18:00')).toBeVisible();
}

async function centreOf(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** The date that sticks, and the row under it with its distance from the list's top. */
const placeOf = (page) =>
  page.getByTestId('clip-list').evaluate((list) => {
    const topOf = (element) =>
      element.getBoundingClientRect().top - list.getBoundingClientRect().top;
    const [first] = [...list.querySelectorAll('[aria-label^="Clip at"]')]
      .filter((element) => topOf(element) >= 0)
      .sort((one, other) => topOf(one) - topOf(other));
    const date = document.querySelector('[data-testid="stuck-date"]')?.textContent;
    return first && { date, row: first.ariaLabel, topPx: topOf(first) };
  });

test('a long press protects, a swipe deletes, and lifting a finger presses no button', async ({
  page,
  demoUrl,
}) => {
  await openHistory(page, demoUrl);
  async function swipe(time) {
    const { x, y } = await centreOf(row(page, time));
    await page.mouse.move(x + 100, y);
    await page.mouse.down();
    await page.mouse.move(x - 60, y, { steps: 8 });
    await page.mouse.up();
  }
  await row(page, '18:00').click({ delay: 900 });
  await expect(row(page, '18:00')).toContainText('Protected');
  await swipe('18:00');
  await expect(
    page.getByText('This clip is protected. Unprotect it before deleting it.'),
  ).toBeVisible();
  await swipe('17:55');
  await button(page, 'Delete clip').click();
  await expect(page.getByText(/ · 3 clips · /)).toBeVisible();
  await expect(page).toHaveURL(/history$/);

  // The finger rests where the question's button is about to appear.
  await row(page, '17:50').click({ delay: 900 });
  await expect(page.getByText(/It holds an impact:\s4\.2 g/)).toBeVisible();
  const spot = await centreOf(button(page, 'Unprotect clip'));
  await button(page, 'Cancel').click();
  await page.evaluate(async () => {
    const { database } = window.dashcam.core;
    await database.db.run('update clips set protected = 1');
    await database.db.run(
      `insert into g_events select 'all-' || id, id, 9, 'impact', 3 from clips`,
    );
    database.changes.emit('clips');
  });
  await expect(row(page, '17:45')).toContainText('Impact');
  await page.getByTestId('clip-list').evaluate((list, { x, y }) => {
    const isOnRow = (byPx) =>
      document.elementFromPoint(x, y + byPx).closest('[aria-label^="Clip at"]');
    while (!(isOnRow(-10) && isOnRow(0) && isOnRow(10))) list.scrollTop += 5;
  }, spot);
  await page.waitForTimeout(300);
  const touch = await page.context().newCDPSession(page);
  await touch.send('Emulation.setTouchEmulationEnabled', { enabled: true });
  await touch.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [spot] });
  await expect(button(page, 'Unprotect clip')).toBeVisible();
  await touch.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await page.waitForTimeout(600);
  await expect(button(page, 'Unprotect clip')).toBeVisible();
});

test('a date three weeks back is two taps away, and the list keeps its place', async ({
  page,
  demoUrl,
}) => {
  await openHistory(page, demoUrl);
  await button(page, 'Go to date and time').click();
  await page.getByLabel('Date', { exact: true }).fill('2026-02-21');
  await button(page, 'Show the day').click();
  await expect(stuckDate(page)).toHaveText('Sat 21 Feb 2026');

  await page.mouse.move(200, 400);
  for (const [byPx, date] of [
    [-900, /Mar/],
    [900, /(1\d|20) Feb/],
  ]) {
    await expect(async () => {
      await page.mouse.wheel(0, byPx);
      await expect(stuckDate(page)).toHaveText(date, { timeout: 100 });
    }).toPass({ intervals: [50], timeout: 90_000 });
  }
  await page.waitForTimeout(1000);
  // Stops inside a row, since at its edge one pixel decides which row and date are first.
  await page.mouse.wheel(0, (await placeOf(page)).topPx + 30);
  await page.waitForTimeout(1000);
  const left = await placeOf(page);
  // Within 5 px: each batch of rows that is measured moves the list, and a browser rounds each move.
  const place = { ...left, topPx: expect.closeTo(left.topPx, -1) };
  const viewport = page.viewportSize();
  for (const [role, ...names] of [
    ['radio', 'Map', 'List'],
    ['tab', 'Settings', 'History'],
  ]) {
    for (const name of names) await page.getByRole(role, { name }).click();
    await expect.poll(() => placeOf(page)).toEqual(place);
  }
  await page.setViewportSize({ width: viewport.height, height: viewport.width });
  await page.waitForTimeout(500);
  await expect.poll(() => placeOf(page)).toEqual(place);
  await page.setViewportSize(viewport);

  await button(page, 'Newest').click();
  await expect(stuckDate(page)).toHaveText('Sat 14 Mar 2026');
  await checkScreen(page, 'history-month');

  await button(page, 'Go to date and time').click();
  await page.getByLabel('Time', { exact: true }).fill('11:52');
  await button(page, 'Open this moment').click();
  await expect(page.getByTestId('readout-time')).toContainText('11:52:00');
});
