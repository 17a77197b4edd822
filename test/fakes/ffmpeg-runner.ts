import { existsSync } from 'node:fs';

import { beforeEachTest } from '#test/reset';

import { desktopFfmpeg } from '../../scripts/overlay/desktop-ffmpeg';

const listeners = new Set();
let running = null;

/** Stands in for modules/ffmpeg-runner. */
export const fakeFfmpeg = {};

// A run that an earlier test left open would hold up the app's queue.
beforeEachTest(() => running?.abort());

beforeEachTest(() =>
  Object.assign(fakeFfmpeg, {
    /** Runs the desktop's programs. Otherwise a run lasts until `finish` or a cancel. */
    real: false,
    /** False as on x86 Android. */
    loads: true,
    /** False while FFmpegKit has not started the run, and so ignores a cancel. */
    started: true,
    /** The phone's encoders that work here, each with the desktop's that plays its part. */
    encoders: { h264_videotoolbox: 'mpeg4', h264_mediacodec: 'mpeg4', mpeg4: 'mpeg4' },
    /** Without `real`: the length of the video at a path, or null when it does not play. */
    durationSec: (path) => (existsSync(path) ? 60 : null),
    /** The arguments of each run. */
    runs: [],
    report: (timeMs) => listeners.forEach((listener) => listener({ timeMs })),
    finish: null,
  }),
);

function load() {
  if (!fakeFfmpeg.loads) throw new Error('FFmpeg does not run on this device');
}

function runOnDesktop(args, signal) {
  const at = args.indexOf('-c:v') + 1;
  const isBuiltIn = at === 0 || ['copy', 'mjpeg'].includes(args[at]);
  const encoder = isBuiltIn ? args[at] : fakeFfmpeg.encoders[args[at]];
  if (!encoder) return { ok: false, output: `[${args[at]} @ 0x7b] Cannot open the encoder\n` };
  return desktopFfmpeg.run(
    args.map((arg, index) => (index === at ? encoder : arg)),
    { signal, onProgress: (sec) => fakeFfmpeg.report(sec * 1000) },
  );
}

export const FfmpegRunner = {
  addListener(_event, listener) {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  },

  async run(args) {
    load();
    fakeFfmpeg.runs.push(args);
    running = new AbortController();
    if (fakeFfmpeg.real) return runOnDesktop(args, running.signal);
    return new Promise((resolve) => {
      fakeFfmpeg.finish = resolve;
      running.signal.addEventListener('abort', () => resolve({ ok: false, output: '' }));
    });
  },

  async cancel() {
    if (fakeFfmpeg.started) running?.abort();
  },

  async probe(args) {
    load();
    if (fakeFfmpeg.real) return desktopFfmpeg.probe(args);
    const duration = fakeFfmpeg.durationSec(args.at(-1));
    const report =
      duration === null
        ? { error: { string: 'Invalid data found when processing input' } }
        : {
            format: { duration: String(duration), bit_rate: '8000000' },
            streams: [{ codec_type: 'video', codec_name: 'h264', width: 1920, height: 1080 }],
          };
    return { ok: duration !== null, output: JSON.stringify(report) };
  },
};
