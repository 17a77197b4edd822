import { createSerialQueue } from '@/utils/serial-queue';

import { readVideoFacts } from './ffmpeg-probe';
import type { Ffmpeg, FfmpegResult, FfmpegWatch, VideoFacts } from './ffmpeg.types';
import { FfmpegRunner } from '../../../modules/ffmpeg-runner';

function run(args: string[], { signal, onProgress }: FfmpegWatch): Promise<FfmpegResult> {
  return new Promise((resolve, reject) => {
    const cancel = (): void => void FfmpegRunner.cancel().catch(reject);
    const progress = FfmpegRunner.addListener('progress', ({ timeMs }) => {
      // FFmpegKit ignores a cancel that comes before its start, so each report repeats it.
      if (signal.aborted) cancel();
      else onProgress(timeMs / 1000);
    });
    signal.addEventListener('abort', cancel);
    FfmpegRunner.run(args)
      .finally(() => {
        progress.remove();
        signal.removeEventListener('abort', cancel);
      })
      .then(resolve, reject);
  });
}

// The module has one cancel and one stream of progress, and both an export and a repair use it.
const queue = createSerialQueue();

export const phoneFfmpeg: Ffmpeg = {
  probe: (args) => FfmpegRunner.probe(args),
  run: (args, watch) =>
    queue(async () => (watch.signal.aborted ? { ok: false, output: '' } : run(args, watch))),
};

/** Rejects when the file does not play, and on x86 Android, where FFmpeg does not load. */
export function probeVideo(nativePath: string): Promise<VideoFacts> {
  return readVideoFacts(phoneFfmpeg, nativePath);
}
