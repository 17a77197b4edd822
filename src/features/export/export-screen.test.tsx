import { Resvg } from '@resvg/resvg-js';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { unzipSync } from 'fflate';
import { createHash } from 'node:crypto';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { Linking, PixelRatio } from 'react-native';
import { SvgXml } from 'react-native-svg';
import SvgViewModule from 'react-native-svg/lib/commonjs/fabric/NativeSvgViewModule';

import { openTab, pass, press, renderApp } from '#test/app';
import { clipRow, storeClip } from '#test/clips';
import { fakeDisk } from '#test/fakes/expo-file-system';
import { fakeAlbum } from '#test/fakes/expo-media-library';
import { fakeSharing } from '#test/fakes/expo-sharing';
import { fakeFfmpeg } from '#test/fakes/ffmpeg-runner';
import { gesture, layOutClip } from '#test/playback';
import { eastwardTrack } from '#test/tracks';
import {
  COLORS,
  ffprobe,
  find,
  frameTimes,
  makeVideo,
  readFrames,
  readStamp,
  stamp,
} from '#test/video';
import { exportJobs } from '@/db/schema';

import { desktopFfmpeg } from '../../../scripts/overlay/desktop-ffmpeg';

jest.mock('react-native-svg/lib/commonjs/fabric/NativeSvgViewModule', () => ({
  __esModule: true,
  default: { toDataURL: jest.fn() },
}));

const CLIP = clipRow('clip', { durationSec: 8 });
const STILL = { id: 'still', tSec: 3, filePath: 'clips/clip/still.jpg', lat: null, lon: null };
const TRACK = eastwardTrack(8, { speedAt: (tSec) => (tSec < 4 ? 10 : 50) });
const HIDDEN = { includeHiddenElements: true };

/** The desktop's programs that were started and not yet waited for. */
const programs = [];

for (const [name, start] of Object.entries(desktopFfmpeg)) {
  desktopFfmpeg[name] = (...args) => (programs.push(start(...args)), programs.at(-1));
}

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

/** Lays out each staged picture, as a phone would, and waits for FFmpeg. */
async function until(app, isReached, draws = true) {
  while (!isReached()) {
    const stage = screen.queryByTestId('svg-stage', HIDDEN);
    if (stage && draws) fireEvent(stage, 'layout');
    await act(async () => {
      do {
        await Promise.all(programs.splice(0));
        await jest.advanceTimersByTimeAsync(10);
      } while (programs.length);
    });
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
  makeVideo(source, { sec: 8, fps: 2, size: '800x600', audio: 'aac' });
  const recorded = readFileSync(source);

  await exportAs('With overlay');
  await until(app, () => screen.queryByText('Saved to album'));

  expect(fakeAlbum.assets.map(({ name }) => name)).toEqual([
    'dashcam-2026-03-14-140300-overlay.mp4',
  ]);
  const result = join(fakeDisk.root, 'from-album.mp4');
  writeFileSync(result, fakeAlbum.assets[0].bytes);
  expect(frameTimes(result)).toHaveLength(16);
  expect(ffprobe(result, '-show_streams').streams[1].codec_name).toBe('aac');

  const frames = readFrames(result, 0, 16);
  const frameAt = (sec) => frames[2 * sec];

  // The speed steps between the fixes at 3 s and 4 s.
  [36, 36, 36, 108, 180, 180, 180, 180].forEach((kmh, sec) =>
    expect(readStamp(frameAt(sec + 0.5)).slice(0, 2)).toEqual(
      stamp(`${kmh} km/h`, `2026-03-14 14:03:0${sec} UTC+01:00`),
    ),
  );

  // The marker's place is taken from the drawn path: 240 m due east.
  const middle = frameAt(4.5);
  const path = find(middle, COLORS.path, middle.height / 2);
  const capPx = 1.25;
  const pxPerM = (path.right - path.left - 2 * capPx) / 240;
  for (const [sec, metres] of [
    [0, 0],
    [4.5, 65],
    [7.5, 215],
  ]) {
    const { x, y } = find(frameAt(sec), COLORS.marker);
    expect(Math.hypot(x - (path.left + capPx + metres * pxPerM), y - path.y)).toBeLessThan(3);
  }
  const inset = find(middle, COLORS.panel, middle.height / 2);
  expect(inset.right - inset.left).toBe(800 / 4);

  expect(readFileSync(source).equals(recorded)).toBe(true);
  expect(await app.core.files.list('exports')).toEqual([]);
  expect(await app.db.select().from(exportJobs)).toMatchObject([{ state: 'done', progress: 1 }]);
});

test('Plain asks to add only, and saves the recorded bytes', async () => {
  await openClip();
  await exportAs('Plain');

  expect(screen.getByText('Saved to album')).toBeOnTheScreen();
  expect(fakeAlbum.assets).toEqual([
    { name: 'dashcam-2026-03-14-140300.mov', bytes: Buffer.from('recorded video') },
  ]);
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
  expect(fakeAlbum.assets).toEqual([
    { name: 'dashcam-2026-03-14-140303.jpg', bytes: Buffer.from('still picture') },
  ]);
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
  await press('Export');
  fireEvent.press(screen.getByRole('radio', { name: 'Incident' }));
  expect(
    screen.getByText(/14:03:08, and any clip of the stretch that is not saved/),
  ).toBeOnTheScreen();
  await press('With overlay');

  expect(screen.getByText('Waiting for the recording')).toBeOnTheScreen();
  expect(fakeFfmpeg.runs).toEqual([]);

  await press('Stop recording and export');
  await until(app, () => fakeFfmpeg.finish);
});

test('a picture that the phone never draws fails the job, which can be tried again', async () => {
  const app = await openClip();
  await exportAs('With overlay');
  await until(app, () => screen.queryByTestId('svg-stage', HIDDEN), false);
  await pass(10);
  await press('Details');
  expect(screen.getByText(/The phone did not draw the overlay/)).toBeOnTheScreen();

  await press('Try again');
  await press('Plain');
  expect(screen.getByText('Saved to album')).toBeOnTheScreen();
});

/** Two clips of 4 s, the second recovered, with an impact 0.8 s before the split. */
async function openCrash(link) {
  fakeFfmpeg.real = true;
  const app = await renderApp();
  const impact = { id: 'impact', tSec: 3.2, kind: 'impact', peakG: 4.2 };
  const limits = [{ id: 'limit', tSec: 1, limitKmh: 30, confidence: 1, exceeded: true }];
  const clips = [
    [
      clipRow('a', { endReason: 'length' }),
      { track: TRACK.slice(0, 4), events: [impact], stills: [STILL], limits },
    ],
    [
      clipRow('b', {
        startedAt: '2026-03-14T13:03:04.200Z',
        tripSec: 4.2,
        gapSec: 0.2,
        recovered: true,
      }),
    ],
  ];
  for (const [row, children] of clips) {
    await storeClip(app.core.database, { ...row, tripId: 'trip', durationSec: 4 }, children);
    await app.core.files.write(row.filePath, '');
    makeVideo(fakeDisk.media(row.filePath), {
      sec: 4,
      size: '160x90',
      audio: 'aac',
      args: ['-g', '10'],
    });
  }
  await app.core.files.write(STILL.filePath, Buffer.from('still picture'));
  act(() => router.push(link));
  await layOutClip();
  return app;
}

test("from an impact's link, one tap gives the share sheet a package that is whole", async () => {
  const app = await openCrash('/clip/a?t=3.2&share=1');
  expect(screen.getByText('Around the impact at 14:03:03')).toBeOnTheScreen();
  expect(screen.getByText(/^No video after 14:03:08\. Trip ended/)).toBeOnTheScreen();
  expect(screen.getByText(/the originals are whole: 14:03:00 to 14:03:08\.$/)).toBeOnTheScreen();
  await press('Share incident');
  await until(app, () => fakeSharing.shared.length);

  const [{ path, mimeType }] = fakeSharing.shared;
  expect([path, mimeType]).toEqual([
    fakeDisk.media('outbox/dashcam-2026-03-14-140303-incident.zip'),
    'application/zip',
  ]);
  const { SHA256SUMS, ...files } = unzipSync(readFileSync(path));
  const sums = Object.entries(files).map(
    ([name, bytes]) => `${createHash('sha256').update(bytes).digest('hex')}  ${name}`,
  );
  expect(String(Buffer.from(SHA256SUMS)).trim().split('\n').sort()).toEqual(sums.sort());
  expect(Object.keys(files).sort()).toEqual([
    'dashcam-2026-03-14-140303-joined.mp4',
    'dashcam-2026-03-14-140303-stamped.mp4',
    'originals/01-dashcam-2026-03-14-140300.mov',
    'originals/02-dashcam-2026-03-14-140304.mov',
    'report.html',
    'snapshots/01-dashcam-2026-03-14-140303.jpg',
    'track.gpx',
  ]);
  const report = String(Buffer.from(files['report.html'])).replace(/base64,[^"]+/, '');
  for (const fact of [
    '14:03:03 UTC+01:00',
    '4.20 g',
    '14:03:04 (0.20 s)',
    'recovered the file',
    'the driver stopped',
  ]) {
    expect(report).toContain(fact);
  }
  expect(report).not.toMatch(/speeding|speed limit|30 km/i);
  expect([fakeAlbum.permission, await app.core.files.list('exports')]).toEqual(['unasked', []]);

  fakeSharing.isOpen = true;
  await go(() => void fireEvent.press(screen.getAllByText('Share').at(-1)));
  expect(fakeSharing.shared).toHaveLength(1);
  expect(screen.getByText('The incident is ready')).toBeOnTheScreen();

  await press('Done');
  expect(screen.queryByText('Share incident')).toBeNull();
});

test('a clip alone warns that it cuts the impact short, and the ends of an incident can be moved', async () => {
  const app = await openCrash('/clip/a');
  await press('Export');
  fireEvent.press(screen.getByRole('radio', { name: 'This clip' }));
  expect(screen.getByText(/^This clip ends 00:01 after the impact/)).toBeOnTheScreen();

  fireEvent.press(screen.getByRole('radio', { name: 'Incident' }));
  fireEvent(screen.getByTestId('span-picker'), 'layout', {
    nativeEvent: { layout: { width: 114, height: 44 } },
  });
  await pass(0.1);
  await gesture(
    'span',
    [106, 90, 76].map((x) => ({ x, translationX: x - 106 })),
  );
  fireEvent(screen.getByRole('slider', { name: 'Start' }), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });
  await press('Plain');
  await until(app, () => screen.queryByText('Saved to album'));

  // From the key frame at 2 s, before 2.2 s, to 5.2 s.
  const [{ name, bytes }] = fakeAlbum.assets;
  writeFileSync(join(fakeDisk.root, name), bytes);
  expect([name, frameTimes(join(fakeDisk.root, name)).length]).toEqual([
    'dashcam-2026-03-14-140302.mp4',
    30,
  ]);
});

test('the frame on screen is saved as a picture', async () => {
  const app = await openCrash('/clip/b?t=1.5');
  await press('Export');
  await press('Save this frame');
  await until(app, () => screen.queryByText('Saved to album'));

  const [{ name, bytes }] = fakeAlbum.assets;
  expect([name, bytes.toString('hex', 0, 2)]).toEqual([
    'dashcam-2026-03-14-140305-frame.jpg',
    'ffd8',
  ]);
  expect(await app.core.files.list('outbox')).toEqual([]);
});
