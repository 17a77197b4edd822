import type { Encoder, Encoding } from '@/device/export/film.types';
import type { VideoFacts } from '@/device/ffmpeg/ffmpeg.types';
import type { Size } from '@/features/map/viewport';
import { BYTES_PER_MB } from '@/utils/units';

import { evenPx } from './overlay-shapes';
import { endOf, type ReelPart } from './reel';

/** About 8 Mbit/s at 1080p, which keeps the stamp sharp over a source of few bits. */
const MIN_BITS_PER_PX_SEC = 4;
const MIN_BITS_PER_SEC = 200_000;
/** Encoders overshoot their bit rate. */
const OVERSHOOT = 1.15;

/** What mail services take. */
const SMALL_BYTES = 25 * BYTES_PER_MB;
/** The longest incident. A longer video keeps that rate, and grows. */
const SMALL_SEC = 600;
const SMALL_SOUND_BITS_PER_SEC = 48_000;
/** Each picture size needs this rate, below which a smaller one looks better. */
const SMALL_SIZES = [
  { longPx: 1280, bitsPerSec: 1.5e6 },
  { longPx: 960, bitsPerSec: 450_000 },
  { longPx: 640, bitsPerSec: 0 },
];

export type Quality = 'full' | 'small';

/** The most that a small video may take. */
export function smallBytes(lengthSec: number): number {
  return SMALL_BYTES * Math.max(1, lengthSec / SMALL_SEC);
}

/** As a player shows it. */
export function uprightSize(video: VideoFacts, maxLongPx = Infinity): Size {
  const shownPx = video.width * video.pixelAspect;
  const scale = Math.min(1, maxLongPx / Math.max(shownPx, video.height));
  const [width, height] = [evenPx(shownPx * scale), evenPx(video.height * scale)];
  return video.rotationDeg % 180 ? { width: height, height: width } : { width, height };
}

/** The sharpest of the clips, so that none loses detail; among equals, the longest. */
function leadingVideo(parts: ReelPart[]): VideoFacts {
  const pixels = ({ video }: ReelPart): number => video.width * video.height;
  return [...parts].sort((a, b) => pixels(b) - pixels(a) || b.lengthSec - a.lengthSec)[0].video;
}

function fullBitRate(parts: ReelPart[]): number {
  const { width, height, bitsPerSec } = leadingVideo(parts);
  return Math.max(MIN_BITS_PER_SEC, width * height * MIN_BITS_PER_PX_SEC, bitsPerSec);
}

export function encodingFor(
  parts: ReelPart[],
  encoder: Encoder,
  quality: Quality,
): Omit<Encoding, 'overlay'> {
  const video = leadingVideo(parts);
  const { maxLongPx = Infinity } = encoder;
  if (quality === 'full')
    return { encoder, frame: uprightSize(video, maxLongPx), bitsPerSec: fullBitRate(parts) };

  const allowed =
    (8 * smallBytes(endOf(parts))) / endOf(parts) / OVERSHOOT - SMALL_SOUND_BITS_PER_SEC;
  const { longPx } = SMALL_SIZES.find(({ bitsPerSec }) => allowed >= bitsPerSec)!;
  const frame = uprightSize(video, Math.min(maxLongPx, longPx));
  const plenty = Math.max(MIN_BITS_PER_SEC, frame.width * frame.height * MIN_BITS_PER_PX_SEC);
  return {
    encoder,
    frame,
    bitsPerSec: Math.min(allowed, plenty),
    soundBitsPerSec: SMALL_SOUND_BITS_PER_SEC,
  };
}

/** About the most that a result takes. */
export function resultBytes(parts: ReelPart[], making: Quality | 'copy'): number {
  const fullBytes = (OVERSHOOT * fullBitRate(parts) * endOf(parts)) / 8;
  if (making === 'full') return fullBytes;
  if (making === 'small') return Math.min(fullBytes, smallBytes(endOf(parts)));
  return parts.reduce((sum, { video, lengthSec }) => sum + (video.bitsPerSec * lengthSec) / 8, 0);
}
