import { mkdirSync } from 'node:fs';

import { fakeDisk } from '#test/fakes/expo-file-system';
import { fakeFfmpeg } from '#test/fakes/ffmpeg-runner';
import { ffmpeg, makeVideo } from '#test/video';

import { measureVideo } from './measure-video';

function measure(options, ...turning) {
  fakeFfmpeg.real = true;
  mkdirSync(fakeDisk.media('check'), { recursive: true });
  const [made, turned] = ['check/made.mp4', 'check/turned.mp4'].map(fakeDisk.media);
  makeVideo(made, { size: '128x72', ...options });
  ffmpeg(...turning, '-i', made, '-c', 'copy', turned);
  return measureVideo('check/turned.mp4', new AbortController().signal);
}

test('it gives the size as shown, the real frame rate and the loudest sound', async () => {
  // FFmpeg's test tone is an eighth of full scale.
  expect(await measure({ fps: 24, audio: 'aac' }, '-display_rotation', '90')).toEqual({
    width: 72,
    height: 128,
    durationSec: 2,
    framesPerSec: 24,
    peakDb: expect.closeTo(-18, -0.5),
  });
});

test('a silent track is told from no track', async () => {
  expect((await measure({ audio: 'aac', args: ['-af', 'volume=0'] })).peakDb).toBeLessThan(-80);
  expect((await measure({})).peakDb).toBeNull();
});
