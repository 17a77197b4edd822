import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { eastwardTrack } from '#test/tracks';
import { frameAt, makeVideo } from '#test/video';

import { createOverlaySample } from './overlay-sample';
import { desktopTools } from '../../../scripts/overlay/desktop-tools';

test.each([
  ['with a track', eastwardTrack(2)],
  ['without GPS', []],
])('a video that is no clip is stamped, %s', async (_, fixes) => {
  const folder = mkdtempSync(join(tmpdir(), 'dashcam-sample-'));
  const videoPath = join(folder, 'test.mp4');
  makeVideo(videoPath, { size: '640x360' });
  const tools = desktopTools([{ name: 'mpeg4' }]);
  const core = {
    clock: { utcOffsetMin: () => 60 },
    files: tools.files,
    settings: { get: () => ({ units: 'kmh' }) },
  };
  const { signal } = new AbortController();
  const order = { videoPath, startedAt: '2027-01-04T08:00:00Z', fixes, folder, signal };
  const path = await createOverlaySample(core, tools.kit)(order);
  const whitePixels = (file) => frameAt(file, 0).rgb.filter((value) => value > 220).length / 3;
  expect([whitePixels(videoPath), whitePixels(path) > 100]).toEqual([0, true]);
  rmSync(folder, { recursive: true });
});
