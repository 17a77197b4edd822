import { act, fireEvent, screen, within } from '@testing-library/react-native';
import fs from 'node:fs';

import { pass, press, renderApp } from '#test/app';
import { clipRow } from '#test/clips';
import { fakePhone } from '#test/fake-phone';
import { fakeDisk } from '#test/fakes/expo-file-system';
import { fakeVideo } from '#test/fakes/expo-video';
import { fakeMaps } from '#test/fakes/react-native-maps';
import { gesture, layOutClip, openClip, saveClip, SCRUBBER_PX } from '#test/playback';
import { eastwardTrack, M_PER_DEG, withHole } from '#test/tracks';

/** 1 km/h faster each second, from 40 km/h. */
const TRACK = eastwardTrack(59, { speedAt: (tSec) => (40 + tSec) / 3.6 });
const G = Array.from({ length: 600 }, (_, tenth) => ({
  tSec: tenth / 10,
  longG: -tenth / 1000,
  latG: 0.05,
}));

const expectShown = (testId, text) => expect(screen.getByTestId(testId)).toHaveTextContent(text);
const markerM = () => fakeMaps.car.coordinate.longitude * M_PER_DEG;
const drag = (x) =>
  gesture(
    'scrub',
    [0, 1, x].map((to) => ({ x: to, translationX: to })),
  );
const scrubTo = (tSec) => drag((tSec / 60) * SCRUBBER_PX);

async function open(children = { track: TRACK, g: G }, fields = {}, settings = {}) {
  const app = await renderApp({ settings });
  await saveClip(app, clipRow('clip', fields), children);
  await openClip();
  return app;
}

test('acceptance 8: after a seek to 00:30 the marker and the speed are those of tSec 30', async () => {
  await open();
  await scrubTo(30);

  expect(fakeMaps.car.coordinate).toEqual({ latitude: TRACK[30].lat, longitude: TRACK[30].lon });
  expectShown('readout-speed', '70 km/h');
  expectShown('readout-time', '14:03:30');
  expectShown('readout-longG', '−0.30 g');
  expectShown('readout-latG', '+0.05 g');
  expectShown('elapsed', '00:30.00');
  expect(fakeVideo.open[0].shownSec).toBe(30);
});

test('the marker glides with the picture while the map is not rendered again', async () => {
  await open({ track: eastwardTrack(59) });
  const { renders } = fakeMaps.maps[0];
  await press('Play');
  const places = [];
  for (let frame = 0; frame < 20; frame++) {
    await pass(0.02);
    places.push(markerM());
    expect(Math.abs(markerM() / 10 - fakeVideo.open[0].positionSec)).toBeLessThan(0.04);
  }
  expect(new Set(places).size).toBe(20);
  expect(fakeMaps.maps[0].renders).toBe(renders);
});

test('both ends, skips, frame steps and the screen reader all move the readout while paused', async () => {
  await open({ track: TRACK.slice(1), g: G });
  expectShown('readout-speed', '41 km/h');
  await press('Forward 10 seconds');
  await press('Forward one frame');
  expectShown('elapsed', '00:10.03');
  await press('Back one frame');
  fireEvent(screen.getByRole('slider'), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });
  expect(screen.getByRole('slider')).toHaveAccessibilityValue({ text: '00:20 of 01:00' });
  await scrubTo(99);
  expectShown('readout-speed', '99 km/h');
  expectShown('readout-time', '14:04:00');
  await press('Back 10 seconds');
  expectShown('readout-speed', '90 km/h');
  expect(fakeVideo.open[0].playing).toBe(false);
});

test('the speed button goes through every rate', async () => {
  await open();
  await press('Play');
  const rates = [];
  for (let presses = 0; presses < 5; presses++) {
    await press(/^Playback speed/);
    rates.push(fakeVideo.open[0].rate);
  }
  expect(rates).toEqual([2, 4, 0.25, 0.5, 1]);
});

test('a hole reads "No GPS", hides the marker and breaks the path', async () => {
  await open({ track: withHole(eastwardTrack(59), 20, 40) });
  expect(screen.getAllByTestId('polyline').map(({ props }) => props.coordinates.length)).toEqual([
    21, 20,
  ]);
  await scrubTo(30);
  expectShown('readout-speed', 'No GPS');
  expect(fakeMaps.car).toBeUndefined();
  await scrubTo(45);
  expect(markerM()).toBeCloseTo(450);
});

test('in mph the bands, the legend and the readout follow', async () => {
  await open({ track: TRACK }, {}, { units: 'mph' });
  expectShown('readout-speed', '25 mph');
  for (const text of ['Under 30', '30–55', 'Over 55 mph'])
    expect(screen.getByText(text)).toBeVisible();
  // 30 mph is 48.3 km/h and 55 mph is 88.5; each line also holds the points where it meets the next.
  const lines = screen
    .getAllByTestId('polyline')
    .map(({ props }) => [props.strokeColor, props.coordinates.length]);
  expect(lines).toEqual([
    ['#34C759', 10],
    ['#FFCC00', 42],
    ['#FF383C', 12],
  ]);
});

test('events and snapshots are listed and marked, and a tap goes to them', async () => {
  const app = await renderApp();
  await app.core.files.write('snapshots/still.jpg', new Uint8Array(8));
  await saveClip(app, clipRow('clip'), {
    track: TRACK,
    events: [{ id: 'impact', tSec: 42.5, kind: 'impact', peakG: 3.1 }],
    stills: [{ id: 'still', tSec: 12, filePath: 'snapshots/still.jpg' }],
    limits: [
      { id: 'read', tSec: 5, limitKmh: 50, confidence: 0.9, exceeded: false },
      { id: 'broken', tSec: 20, limitKmh: 50, confidence: 0.9, exceeded: true },
    ],
  });
  await openClip();
  const marks = screen.getAllByTestId('scrubber-mark').map(({ props }) => props.style[1].left);
  expect(marks.map(Math.round)).toEqual([100, 60, 213]);
  await press('Impact at 00:42, 3.10 g, about 82 km/h');
  expectShown('elapsed', '00:42.50');
  await press('Speeding at 00:20, limit read as 50 km/h');
  expectShown('readout-speed', '60 km/h');
  await press('Show the snapshot at 00:12');
  expectShown('elapsed', '00:12.00');
  expect(screen.getByText('Snapshot at 14:03:12')).toBeVisible();
  const hidden = { includeHiddenElements: true };
  expect(
    within(screen.getByLabelText('Snapshot')).getByTestId('picture snapshots/still.jpg', hidden),
  ).toBeTruthy();
});

test('a pinch pauses and zooms the picture, and the zoom stays through a frame step', async () => {
  await open();
  await press('Play');
  await gesture(
    'picture-pinch',
    [1, 1, 4].map((scale) => ({ scale, focalX: 180, focalY: 100 })),
  );
  await press('Forward one frame');
  const scale = () => screen.getByTestId('zoomed-picture').props.style[1].transform[2].scale;
  expect([scale(), fakeVideo.open[0].playing]).toEqual([4, false]);
  await press('Show the whole picture');
  expect(scale()).toBe(1);
});

test('a trip plays on across its clips at the same rate, and says what lies between them', async () => {
  const app = await renderApp();
  const trip = [
    ['a', '13:03:00.000', { endReason: 'length' }],
    [
      'b',
      '13:04:00.120',
      { tripSec: 60.12, gapSec: 0.12, endReason: 'interruption', interruptedBy: 'call' },
    ],
    ['c', '13:07:10.120', { tripSec: 250.12, gapSec: 130 }],
  ];
  for (const [id, time, fields] of trip) {
    await saveClip(
      app,
      clipRow(id, { tripId: 'trip', startedAt: `2026-03-14T${time}Z`, ...fields }),
    );
  }
  await openClip(/^Clip at 14:03/);
  expect(screen.getByText('Gap of 0.12 s')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Previous clip' })).toBeDisabled();

  await press(/^Playback speed/);
  await press('Scrub this clip only');
  await scrubTo(59);
  await press('Play');
  await layOutClip();
  expect(screen.getByText('2 of 3')).toBeVisible();
  expect(fakeVideo.open).toMatchObject([
    { uri: expect.stringContaining('/b/'), playing: true, rate: 2 },
  ]);
  expect(app.core.library.heldIds()).toEqual(['b']);

  await scrubTo(59.5);
  await pass(1, 0.1);
  expect(screen.getByRole('alert')).toHaveTextContent('Break of 02:10: a phone call');
  expect(screen.getByText('Trip ended: you stopped recording')).toBeVisible();
  await press('Previous clip');
  await layOutClip();
  expect(fakeVideo.open).toMatchObject([{ uri: expect.stringContaining('/b/'), playing: true }]);
});

test('Delete is disabled while protected; unprotecting and deleting both ask first', async () => {
  const app = await open();
  await press('Protect');
  expect(screen.getByRole('button', { name: 'Delete' })).toBeDisabled();
  await press('Unprotect');
  await press('Cancel');
  expect(await app.clips()).toMatchObject([{ protected: true }]);
  await press('Unprotect');
  await press('Unprotect clip');
  await press('Delete');
  await press('Delete clip');
  expect(screen.getByText('No clips yet — tap Record to start.')).toBeVisible();
  expect([await app.clips(), fakeVideo.open, app.core.library.heldIds()]).toEqual([[], [], []]);
});

test('a clip with no track plays, and says so', async () => {
  await open({});
  expect(screen.getByText('This clip has no GPS track.')).toBeVisible();
  expectShown('readout-speed', 'No GPS');
  expectShown('readout-longG', '– g');
  await press('Play');
  expectShown('elapsed', /^00:0[01]\.\d\d$/);
  expect(fakeVideo.open[0].playing).toBe(true);
});

test.each([
  ['one point', eastwardTrack(0), '36 km/h'],
  ['a standing car', eastwardTrack(59, { speedAt: () => 0 }), '0 km/h'],
  ['no known speed', eastwardTrack(59, { speedAt: () => null }), '– km/h'],
  ['a path over the 180th meridian', eastwardTrack(59, { startLon: 179.998 }), '36 km/h'],
])('a clip with %s shows a street-sized map', async (_, track, speed) => {
  await open({ track });
  expectShown('readout-speed', speed);
  expect(fakeMaps.car.coordinate.longitude).toBeCloseTo(track[0].lon, 6);
  const spanM = fakeMaps.maps[0].region.longitudeDelta * M_PER_DEG;
  expect([spanM > 200, spanM < 1000]).toEqual([true, true]);
});

test.each([
  [
    'is missing',
    /^The video file cannot be opened/,
    (row) => fs.rmSync(fakeDisk.media(row.filePath)),
  ],
  ['is damaged', /^The video does not play/, () => (fakeVideo.durationSec = () => null)],
])(
  'when the file %s, the cause shows and the track can still be searched',
  async (_, text, spoil) => {
    await saveClip(await renderApp(), clipRow('clip'), { track: TRACK });
    spoil(clipRow('clip'));
    await openClip();
    expect(screen.getByText(text)).toBeVisible();
    expect(screen.getByRole('button', { name: 'Play' })).toBeDisabled();
    await scrubTo(30);
    expectShown('readout-speed', '70 km/h');
  },
);

test('a corrupt clip can only be deleted', async () => {
  await saveClip(await renderApp(), clipRow('broken', { state: 'corrupt', protected: true }));
  await openClip(/Corrupt/);
  expect(screen.getByText('This clip is corrupt')).toBeVisible();
  await press('Unprotect');
  await press('Unprotect clip');
  expect(screen.getByRole('button', { name: 'Delete' })).toBeEnabled();
  expect(screen.queryByRole('button', { name: /^(Protect|Play|Export)/ })).toBeNull();
});

test('a recording that starts during playback closes the player before it sets the audio mode', async () => {
  const app = await open(undefined, {}, { audio: true });
  await press('Play');
  const { prepare } = app.core.sound;
  const openAtPrepare = [];
  jest.spyOn(app.core.sound, 'prepare').mockImplementation((options) => {
    openAtPrepare.push(fakeVideo.open.length);
    return prepare(options);
  });
  const grabs = fakeVideo.sessionGrabs;
  act(() => void app.recording.start());
  await pass(2);
  expect([app.recording.status.get().kind, openAtPrepare, fakeVideo.sessionGrabs]).toEqual([
    'recording',
    [0],
    grabs,
  ]);
  expect(fakePhone.audioModes.at(-1)).toMatchObject({ allowsRecording: true });
});
