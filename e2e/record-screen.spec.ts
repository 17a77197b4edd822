import { button, expect, openApp, query, startRecording, test } from './app';

/** The texts and controls that reach past the screen, or out of the control that they label. */
const spills = (page) =>
  page.evaluate(() => {
    const screen = { left: 0, top: 0, right: innerWidth, bottom: innerHeight };
    return [...document.querySelectorAll('[dir="auto"], button')]
      .filter((element) => element.checkVisibility())
      .filter((element) => {
        const box = element.getBoundingClientRect();
        const room = element.parentElement.closest('button')?.getBoundingClientRect() ?? screen;
        const outPx = Math.max(
          room.left - box.left,
          room.top - box.top,
          box.right - room.right,
          box.bottom - room.bottom,
        );
        return outPx > 1 || element.scrollWidth > element.clientWidth + 1;
      })
      .map((element) => element.textContent);
  });

test('a small phone on its side holds every view, and a double tap counts once', async ({
  page,
  demoUrl,
}) => {
  await page.setViewportSize({ width: 568, height: 320 });
  await openApp(page, demoUrl, { autoResume: false });
  await page.addStyleTag({ content: '[aria-label="Demo"] { display: none }' });
  await startRecording(page);
  expect(await spills(page)).toEqual([]);

  await button(page, 'Enlarge the map').click();
  const drawing = page.getByTestId('map-drawing');
  await expect(page.getByTestId('large-map').getByTestId('car-marker')).toBeVisible();
  const placing = () => drawing.evaluate(({ style }) => style.transform);
  await expect.poll(placing).not.toBe(await placing());
  expect(await spills(page)).toEqual([]);

  // Dim's second tap would wake the screen, and waking's would press what lies there.
  const stop = await button(page, 'Stop recording').boundingBox();
  await button(page, 'Dim the screen').dblclick();
  await page.getByTestId('tap-guard').waitFor({ state: 'detached' });
  await expect(button(page, 'Wake the screen')).toBeVisible();
  await page.mouse.dblclick(stop.x + stop.width / 2, stop.y + 10, { delay: 30 });
  await button(page, 'Show the camera').click();
  expect(await query(page, 'select state, protected from clips where not pending')).toEqual([
    ['recording', 0],
  ]);

  await page.evaluate(() => window.dashcam.demo.ringPhone());
  await expect(button(page, 'Resume recording')).toBeVisible();
  expect(await spills(page)).toEqual([]);
});
