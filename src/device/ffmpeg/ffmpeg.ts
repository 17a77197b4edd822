import { readVideoFacts } from './ffmpeg-probe';
import type { Ffmpeg, VideoFacts } from './ffmpeg.types';
import { FfmpegRunner } from '../../../modules/ffmpeg-runner';

export const phoneFfmpeg: Ffmpeg = {
  probe: (args) => FfmpegRunner.probe(args),
  run: (args, { signal, onProgress }) =>
    new Promise((resolve, reject) => {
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
    }),
};

/** Rejects when the file does not play, and on x86 Android, where FFmpeg does not load. */
export function probeVideo(nativePath: string): Promise<VideoFacts> {
  return readVideoFacts(phoneFfmpeg, nativePath);
}
