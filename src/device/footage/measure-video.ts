import { phoneFfmpeg } from '@/device/ffmpeg/ffmpeg';
import { countFrames, readVideoFacts } from '@/device/ffmpeg/ffmpeg-probe';
import { nativePath } from '@/device/files/files';

import type { MeasureVideo } from './measure-video.types';

async function peakDbOf(file: string, signal: AbortSignal): Promise<number> {
  const { ok, output } = await phoneFfmpeg.run(
    ['-v', 'info', '-nostdin', '-i', file, '-vn', '-af', 'volumedetect', '-f', 'null', '-'],
    { signal, onProgress() {} },
  );
  const peak = ok && /max_volume: (-?[\d.]+) dB/.exec(output);
  if (!peak) throw new Error(`The sound cannot be read (${output.trim().split('\n').pop()})`);
  return Number(peak[1]);
}

export const measureVideo: MeasureVideo = async (path, signal) => {
  const file = nativePath(path);
  const { width, height, rotationDeg, pictureSec, audioCodec } = await readVideoFacts(
    phoneFfmpeg,
    file,
  );
  return {
    ...(rotationDeg % 180 === 0 ? { width, height } : { width: height, height: width }),
    durationSec: pictureSec,
    framesPerSec: (await countFrames(phoneFfmpeg, file)) / pictureSec,
    peakDb: audioCodec ? await peakDbOf(file, signal) : null,
  };
};
