import { button, expect, openApp, query, startRecording, stopRecording, test } from './app';

const READING_MS = 200_000;

test('the bundled model reads the demo road’s signs, and speeding raises the alert', async ({
  page,
  context,
  demoUrl,
}) => {
  const requested = [];
  context.on('request', (request) => requested.push(request.url()));
  await openApp(page, demoUrl, { speedAlert: true });
  await startRecording(page);
  await button(page, 'Speed limit 50 km/h').waitFor({ timeout: READING_MS });

  await page.evaluate(() => window.dashcam.demo.speeding.set(true));
  await page.getByRole('alert', { name: /^Slow down/ }).waitFor({ timeout: READING_MS });
  await button(page, 'Speed limit 30 km/h').waitFor({ timeout: READING_MS });
  await stopRecording(page);

  const read = await query(page, 'select distinct limitKmh from speed_limit_events order by 1');
  expect(read.flat()).toEqual([30, 50]);
  const [[episodes]] = await query(page, 'select sum(speedingCount) from clips');
  expect(episodes).toBeGreaterThan(0);

  const fetched = requested.filter((url) => url.startsWith('http'));
  expect(fetched.filter((url) => url.endsWith('.tflite'))).toHaveLength(3);
  expect(fetched.filter((url) => !url.startsWith(demoUrl))).toEqual([]);
});

test('without its model, the browser says that sign reading is off and still records', async ({
  page,
  context,
  demoUrl,
}) => {
  await context.route('**/*.tflite', (route) => route.abort());
  await openApp(page, demoUrl);
  await startRecording(page);
  await expect(page.getByText(/^Sign reading is off/)).toBeVisible({ timeout: READING_MS });
  await stopRecording(page);
  await expect
    .poll(() => query(page, 'select state from clips where not pending'))
    .toEqual([['saved']]);
});
