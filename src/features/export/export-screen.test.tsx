import { Resvg } from '@resvg/resvg-js';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { Linking, PixelRatio } from 'react-native';
import { SvgXml } from 'react-native-svg';
import SvgViewModule from 'react-native-svg/lib/commonjs/fabric/NativeSvgViewModule';

import { openTab, pass, press, renderApp } from '#test/app';
import { clipRow, storeClip } from '#test/clips';
import { fakeDisk } from '#test/fakes/expo-file-system';
import { fakeAlbum } from '#test/fakes/expo-media-library';
import { fakeFfmpeg } from '#test/fakes/ffmpeg-runner';
import { eastwardTrack } from '#test/tracks';
import {
  COLORS,
  ffprobe,
  find,
  frameAt,
  frameTimes,
  makeVideo,
  readStamp,
  stamp,
} from '#test/video';
import { exportJobs } from '@/db/schema';

jest.mock('react-native-svg/lib/commonjs/fabric/NativeSvgViewModule', () => ({
  __esModule: true,
  default: { toDataURL: jest.fn() },
}));

const CLIP = clipRow('clip', { durationSec: 8 });
const STILL = { id: 'still', tSec: 3, filePath: 'clips/clip/still.jpg', lat: null, lon: null };
const TRACK = eastwardTrack(8, { speedAt: (tSec) => (tSec < 4 ? 10 : 50) });
const HIDDEN = { includeHiddenElements: true };

beforeEach(() => {
  // resvg paints for the phone, which takes the size in points.
  SvgViewModule.toDataURL.mockImplementation((_view, { width }, answer) => {
    const value = Math.round(width * PixelRatio.get());
    const { xml } = screen.UNSAFE_getByType(SvgXml).props;
    const options = { fitTo: { mode: 'width', value }, font: { loadSystemFonts: false } };
    answer(new Resvg(xml, options).render().asPng().toString('base64'));
  });
});

async function openClip() {
  const app = await renderApp();
  await storeClip(app.core.database, CLIP, { track: TRACK, stills: [STILL] });
  await app.core.files.write(CLIP.filePath, Buffer.from('recorded video'));
  await app.core.files.write(STILL.filePath, Buffer.from('still picture'));
  await go(() => router.push('/clip/clip'));
  return app;
}

async function go(navigate) {
  act(navigate);
  await pass(1);
}

/** Lays out each staged picture, as a phone would, and gives FFmpeg real time. */
async function until(app, isReached) {
  while (!isReached()) {
    const stage = screen.queryByTestId('svg-stage', HIDDEN);
    if (stage) fireEvent(stage, 'layout');
    await act(() => sleep(50));
    await pass(0.01);
    expect(Object.values(app.exportQueue.statuses.get())).not.toMatchObject([{ kind: 'failed' }]);
  }
}

async function exportAs(mode) {
  await press('Export');
  await press(mode);
}

test('acceptance 9: an overlay export adds a video with the time, speed and map to the album', async () => {
  fakeAlbum.permission = 'granted';
  fakeFfmpeg.real = true;
  const app = await openClip();
  const source = fakeDisk.media(CLIP.filePath);
  makeVideo(source, { sec: 8, audio: 'aac' });
  const recorded = readFileSync(source);

  await exportAs('With overlay');
  await until(app, () => screen.queryByText('Saved to album'));

  expect(fakeAlbum.assets.map(({ name }) => name)).toEqual([
    'dashcam-2026-03-14-140300-overlay.mp4',
  ]);
  const result = join(fakeDisk.root, 'from-album.mp4');
  writeFileSync(result, fakeAlbum.assets[0].bytes);
  expect(frameTimes(result)).toHaveLength(80);
  expect(ffprobe(result, '-show_streams').streams[1].codec_name).toBe('aac');

  // The speed steps between the fixes at 3 s and 4 s.
  [36, 36, 36, 108, 180, 180, 180, 180].forEach((kmh, sec) =>
    expect(readStamp(frameAt(result, sec + 0.5))).toEqual(
      stamp(`${kmh} km/h`, `2026-03-14 14:03:0${sec} UTC+01:00`),
    ),
  );

  // The marker's place is taken from the drawn path: 240 m due east, green and then red.
  const middle = frameAt(result, 4.5);
  const [green, red] = [find(middle, COLORS.green), find(middle, COLORS.red)];
  const capPx = (green.bottom - green.top) / 2;
  const pxPerM = (red.right - green.left - 2 * capPx) / 240;
  for (const [sec, metres] of [
    [0, 0],
    [4.5, 65],
    [7.9, 235],
  ]) {
    const { x, y } = find(frameAt(result, sec), COLORS.marker);
    expect(Math.hypot(x - (green.left + capPx + metres * pxPerM), y - green.y)).toBeLessThan(3);
  }
  const inset = find(middle, COLORS.panel, middle.height / 2);
  expect(inset.right - inset.left).toBe(1280 / 4);

  expect(readFileSync(source).equals(recorded)).toBe(true);
  expect(await app.core.files.list('exports')).toEqual([]);
  expect(await app.db.select().from(exportJobs)).toMatchObject([{ state: 'done', progress: 1 }]);
});

test('Plain asks to add only, and saves the recorded bytes', async () => {
  await openClip();
  await exportAs('Plain');

  expect(screen.getByText('Saved to album')).toBeOnTheScreen();
  expect(fakeAlbum.assets.map(({ bytes }) => String(bytes))).toEqual(['recorded video']);
  expect(fakeAlbum.askedToRead).toBe(false);
});

test.each([
  ['a clip', () => exportAs('Plain')],
  ['a snapshot', () => press('Save the snapshot at 00:03')],
])('without album access, saving %s leads to the system settings', async (_, save) => {
  fakeAlbum.answer = 'denied';
  const openSettings = jest.spyOn(Linking, 'openSettings').mockClear().mockResolvedValue();
  await openClip();
  await save();
  expect(screen.getByText('No access to the album')).toBeOnTheScreen();

  await press('Open Settings');
  expect(openSettings).toHaveBeenCalledTimes(1);
  expect(fakeAlbum.assets).toEqual([]);
});

test('a snapshot is saved to the album', async () => {
  await openClip();
  await press('Save the snapshot at 00:03');

  expect(screen.getByText('Saved to album')).toBeOnTheScreen();
  expect(fakeAlbum.assets.map(({ bytes }) => String(bytes))).toEqual(['still picture']);
});

test('a running job still shows after leaving the clip, and can be cancelled', async () => {
  const app = await openClip();
  await exportAs('With overlay');
  await until(app, () => fakeFfmpeg.finish);
  act(() => fakeFfmpeg.report(15_000));
  await press('Hide');
  await go(router.back);
  await go(() => router.push('/clip/clip'));

  await press('25%');
  expect(screen.getByRole('progressbar', { value: { now: 25 } })).toBeOnTheScreen();
  await press('Cancel export');
  expect(screen.getByRole('button', { name: 'Export' })).toBeOnTheScreen();
  expect([await app.core.files.list('exports'), fakeAlbum.assets]).toEqual([[], []]);
});

test('the end of a job is told on another screen', async () => {
  const app = await openClip();
  await exportAs('With overlay');
  await until(app, () => fakeFfmpeg.finish);
  await press('Hide');
  await go(router.back);
  await openTab('Settings');
  writeFileSync(fakeFfmpeg.runs[0].at(-1), 'stamped video');
  fakeFfmpeg.finish({ ok: true, output: '' });
  await pass(1);

  expect(screen.getByText('Saved to album')).toBeOnTheScreen();
});

test('an overlay export says that it waits for the recording', async () => {
  const app = await openClip();
  await go(() => void app.recording.start());
  await exportAs('With overlay');

  expect(screen.getByText('Waiting for the recording')).toBeOnTheScreen();
  expect(fakeFfmpeg.runs).toEqual([]);
});

test('a picture that the phone never draws fails the job, which can be tried again', async () => {
  await openClip();
  await exportAs('With overlay');
  await pass(10);
  expect(screen.getByText('The phone did not draw the overlay')).toBeOnTheScreen();

  await press('Try again');
  await press('Plain');
  expect(screen.getByText('Saved to album')).toBeOnTheScreen();
});
