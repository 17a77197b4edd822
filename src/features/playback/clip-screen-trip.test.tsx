import { act, fireEvent, screen } from '@testing-library/react-native';
import { getStringAsync } from 'expo-clipboard';
import { router } from 'expo-router';
import { Linking } from 'react-native';

import { pass, press, renderApp } from '#test/app';
import { clipRow } from '#test/clips';
import { fakeVideo } from '#test/fakes/expo-video';
import { gesture, layOutClip, saveClip, SCRUBBER_PX } from '#test/playback';
import { eastwardTrack } from '#test/tracks';

const expectShown = (testId, text) => expect(screen.getByTestId(testId)).toHaveTextContent(text);
const touch = (...xs) =>
  gesture(
    'scrub',
    xs.map((x) => ({ x, translationX: x - xs[0] })),
  );

/** Three minutes from 14:03: a split, after which the clock is 30 s on, then a call and a crash. */
const TRIP = [
  ['a', '13:03:00', { endReason: 'length' }, { marks: [{ id: 'mark', tSec: 12 }] }],
  ['b', '13:04:30', { tripSec: 60, gapSec: 0, endReason: 'interruption', interruptedBy: 'call' }],
  [
    'c',
    '13:15:30',
    { tripSec: 720, gapSec: 600 },
    {
      track: eastwardTrack(59, { speedAt: (tSec) => (tSec <= 30 ? 14 : 0), startLon: 9.5 }),
      events: [{ id: 'impact', tSec: 30.9, kind: 'impact', peakG: 4.2 }],
    },
  ],
];

async function open(path, clips = TRIP) {
  const app = await renderApp();
  for (const [id, time, fields, children] of clips) {
    const row = clipRow(id, { tripId: 'trip', startedAt: `2026-03-14T${time}.000Z`, ...fields });
    await saveClip(app, row, children);
  }
  act(() => router.push(path));
  await layOutClip();
  return app;
}

test("the trip's impact is one tap from any of its clips, with its speed, G and place", async () => {
  await open('/clip/a');
  await press('Go to the impact at 14:16:00');
  await layOutClip();
  expectShown('readout-speed', '50 km/h');
  expectShown('readout-impact', '4.20 g');
  expect(
    screen.getByRole('button', { name: 'Impact at 00:30, 4.20 g, about 50 km/h' }),
  ).toBeVisible();
  expect(fakeVideo.open).toMatchObject([{ uri: expect.stringContaining('/c/'), shownSec: 30.9 }]);

  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await press('Copy');
  await press('Open in Maps');
  expect(await getStringAsync()).toBe('0.00000, 9.50389');
  expect(openURL).toHaveBeenCalledWith(expect.stringMatching(/^maps:\/\/\?ll=0\.000000,9\.50389/));
});

test('the scrubber covers the trip: a tap near a mark lands on its event, and a break has no video', async () => {
  await open('/clip/b');
  expect(screen.getAllByTestId('scrubber-break')).toHaveLength(1);
  const [markX, impactX] = screen
    .getAllByTestId('scrubber-mark')
    .map(({ props }) => props.style[1].left);
  await touch(impactX + 12, impactX + 14);
  expectShown('elapsed', '00:30.90');
  await touch(markX - 12, markX - 12);
  expectShown('readout-time', '14:03:12');
  expect(screen.getByRole('button', { name: 'Protect pressed at 00:12' })).toBeVisible();

  await touch(markX, markX + 5, 0.65 * SCRUBBER_PX);
  expect(screen.getByText('No video of this moment\nBreak of 10:00: a phone call')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Copy' })).toBeDisabled();
});

test('going on to the next clip tells of a changed clock, and of a break', async () => {
  await open('/clip/a');
  await press('Next clip');
  expect(screen.getByRole('alert')).toHaveTextContent(
    "Gap of 0.00 s. The phone's clock was put forward 30 seconds",
  );
  expect(screen.getByText(/put forward 30 seconds before this clip/)).toBeVisible();
  await press('Next clip');
  expect(screen.getByRole('alert')).toHaveTextContent('Break of 10:00: a phone call');
});

test.each([
  ['/clip/b?t=42.5', '14:05:12', 42.5],
  ['/clip/twin?t=42.5', '14:05:12', 42.5],
  ['/clip/b?t=soon', '14:04:30', 0],
  ['/clip/b?t=-5', '14:04:30', 0],
])('%s opens at %s', async (path, time, shownSec) => {
  await open(path, [
    ...TRIP,
    ['twin', '13:04:30', { tripSec: 60, state: 'corrupt', recoveredAs: 'b' }],
  ]);
  expectShown('readout-time', time);
  expect(fakeVideo.open).toMatchObject([
    { uri: expect.stringContaining('/b/'), shownSec, playing: false },
  ]);
});

test.each(['Export', 'Delete'])('%s pauses, and names its clip to the second', async (action) => {
  await open('/clip/a?t=57.5');
  await press('Play');
  await press(action);
  if (action === 'Export') await press('This clip', 'radio');
  await pass(3);
  expect(screen.getByText(/^The clip of Sat 14 Mar 2026, 14:03:00/)).toBeVisible();
  expect(fakeVideo.open).toMatchObject([{ uri: expect.stringContaining('/a/'), playing: false }]);
  await press('Cancel');
  await press('Play');
  expect(fakeVideo.open[0].playing).toBe(true);
});

test("a notice's Details pause the video too, though the screen knows nothing of them", async () => {
  const { core } = await open('/clip/a');
  await press('Play');
  await act(() => core.notices.failure('The snapshot was not saved')(new Error('disk I/O error')));
  await press('Details');
  await pass(1);
  expect(fakeVideo.open[0].playing).toBe(false);
  await press('Close');
  await press('Play');
  expect(fakeVideo.open[0].playing).toBe(true);
});

test('a wrong clock and estimated times are shown beside the clock, and explained', async () => {
  await open('/clip/a?t=45', [
    ['a', '13:03:00', { recovered: true, estimatedFromSec: 50, endReason: 'length' }],
    ['b', '13:04:00', { tripSec: 60, gapSec: 0, clockErrorSec: -7200 }],
  ]);
  expect(screen.getByText(/^From 00:50 on, the pictures are as recorded/)).toBeVisible();
  expect(screen.queryByText('Estimated time')).toBeNull();
  await press('Forward 10 seconds');
  expect(screen.getByText('Estimated time')).toBeVisible();
  await press('Next clip');
  expect(screen.getByText('Clock differs from GPS')).toBeVisible();
  expect(
    screen.getByText(
      /2 hours ahead of GPS time\. By GPS, this clip began on Sat 14 Mar 2026, 12:04:00/,
    ),
  ).toBeVisible();
});

test('of 2,000 events the impact is listed and marked, and the rest are a tap away', async () => {
  const events = Array.from({ length: 2000 }, (_, n) => ({
    id: `${n}`,
    tSec: n * 0.03,
    ...(n === 1500 ? { kind: 'impact', peakG: 2.6 } : { kind: 'hardBrake', peakG: 0.5 }),
  }));
  await open('/clip/a', [['a', '13:03:00', {}, { events, track: eastwardTrack(59) }]]);
  const rows = () => screen.getAllByRole('button', { name: /^(Impact|Hard braking) at/ });
  expect([rows().length, screen.getAllByTestId('scrubber-mark').length]).toEqual([8, 17]);
  expect(rows().at(-1)).toHaveTextContent(/^Impact/);
  await press('Show all 2,000 events');
  expect(screen.getByTestId('clip-panel').props.data).toHaveLength(2000);
  expect(rows().length).toBeLessThan(50);
});

test("an upright picture that is zoomed stays in sight, by its thumbnail's shape", async () => {
  const app = await renderApp();
  await app.core.files.write('thumbnails/a.jpg', new Uint8Array(8));
  await saveClip(app, clipRow('a', { thumbPath: 'thumbnails/a.jpg' }));
  act(() => router.push('/clip/a'));
  await layOutClip();
  const thumbnail = screen.getByTestId('picture thumbnails/a.jpg', { includeHiddenElements: true });
  const loaded = { source: { width: 1080, height: 1920 } };
  fireEvent(thumbnail, 'load', { ...loaded, nativeEvent: loaded });
  await gesture(
    'picture-pinch',
    [1, 1, 3].map((scale) => ({ scale, focalX: 0, focalY: 100 })),
  );
  const [{ translateX }, , { scale }] =
    screen.getByTestId('zoomed-picture').props.style[1].transform;
  expect([translateX, scale]).toEqual([0, 3]);
});
