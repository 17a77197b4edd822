import { FRAMES_PER_SEC } from '@/constants/video';
import type { VideoFacts } from '@/device/ffmpeg/ffmpeg.types';
import type { Encoder } from '@/device/overlay/overlay-kit.types';
import type { Size } from '@/features/map/viewport';

import { evenPx } from './overlay-shapes';

/** About 8 Mbit/s at 1080p, which keeps the stamp sharp over a source of few bits. */
const MIN_BITS_PER_PX_SEC = 4;
const MIN_BITS_PER_SEC = 200_000;

/** The upright size of the result. */
export function frameFor(video: VideoFacts, encoder: Encoder): Size {
  const scale = Math.min(1, (encoder.maxLongPx ?? Infinity) / Math.max(video.width, video.height));
  const [width, height] = [evenPx(video.width * scale), evenPx(video.height * scale)];
  return video.rotationDeg % 180 ? { width: height, height: width } : { width, height };
}

export function bitRateFor(video: VideoFacts): number {
  const floor = Math.max(MIN_BITS_PER_SEC, video.width * video.height * MIN_BITS_PER_PX_SEC);
  return Math.max(floor, video.bitsPerSec);
}

/** FFmpeg's options for an MP4 that keeps the first input's sound and every frame's time. */
export function encodingArgs(video: VideoFacts, { name }: Encoder): string[] {
  return [
    ['-map', '0:a:0?', '-c:a', video.audioCodec === 'aac' ? 'copy' : 'aac'],
    ['-c:v', name, '-g', String(FRAMES_PER_SEC)],
    // mpeg4 would take the time base below for its frame rate, and miss any bit rate.
    name === 'mpeg4' ? ['-q:v', '3'] : ['-b:v', String(bitRateFor(video))],
    // Many Qualcomm encoders refuse planar input.
    name.endsWith('mediacodec') ? ['-pix_fmt', 'nv12'] : [],
    // Apple's players refuse HEVC's default tag.
    name.startsWith('hevc') ? ['-tag:v', 'hvc1'] : [],
    // A phone's frames come unevenly. The default time base, one frame, would drop close ones.
    ['-fps_mode', 'vfr', '-enc_time_base:v', '1:60000'],
    // No faststart: it rewrites the whole file, even when a recording has just stopped the job.
    ['-f', 'mp4'],
  ].flat();
}
