import { fakeFfmpeg } from '#test/fakes/ffmpeg-runner';

import { phoneFfmpeg, probeVideo } from './ffmpeg';

const started = () => new Promise((resolve) => setTimeout(resolve));

test('progress arrives in seconds, and stops with the run', async () => {
  const onProgress = jest.fn();
  const run = phoneFfmpeg.run([], { signal: new AbortController().signal, onProgress });
  await started();
  fakeFfmpeg.report(1500);
  fakeFfmpeg.finish({ ok: true, output: '' });
  await run;
  fakeFfmpeg.report(2000);

  expect(onProgress.mock.calls).toEqual([[1.5]]);
});

test('a cancel that comes before FFmpegKit has started still stops the run', async () => {
  const stopper = new AbortController();
  fakeFfmpeg.started = false;
  const run = phoneFfmpeg.run([], { signal: stopper.signal, onProgress() {} });
  await started();
  stopper.abort();
  fakeFfmpeg.started = true;
  fakeFfmpeg.report(0);

  expect(await run).toMatchObject({ ok: false });
});

test('runs take turns, so that cancelling one cannot stop another', async () => {
  const [first, second] = [new AbortController(), new AbortController()];
  const runs = [first, second].map(({ signal }, index) =>
    phoneFfmpeg.run([`${index}`], { signal, onProgress() {} }),
  );
  await started();
  second.abort();
  fakeFfmpeg.finish({ ok: true, output: '' });

  expect(await Promise.all(runs)).toMatchObject([{ ok: true }, { ok: false }]);
  expect(fakeFfmpeg.runs).toEqual([['0']]);
});

test('probing names an unreadable file, and a device that FFmpeg does not load on', async () => {
  fakeFfmpeg.durationSec = () => null;
  await expect(probeVideo('/clip.mov')).rejects.toThrow('The video cannot be read (Invalid data');
  fakeFfmpeg.loads = false;
  await expect(probeVideo('/clip.mov')).rejects.toThrow('FFmpeg does not run on this device');
});
