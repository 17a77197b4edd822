export const RESOLUTIONS = ['low', 'medium', 'high'] as const;
export type Resolution = (typeof RESOLUTIONS)[number];

export const FRAMES_PER_SEC = 30;

/** Targets: a camera gives the nearest that it has. */
export const VIDEO_FORMATS: Record<
  Resolution,
  { longPx: number; shortPx: number; bitsPerSec: number }
> = {
  low: { longPx: 1280, shortPx: 720, bitsPerSec: 4e6 },
  medium: { longPx: 1920, shortPx: 1080, bitsPerSec: 8e6 },
  high: { longPx: 3840, shortPx: 2160, bitsPerSec: 30e6 },
};
