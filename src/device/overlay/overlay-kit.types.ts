import type { Ffmpeg } from '@/device/ffmpeg/ffmpeg.types';

/** An SVG document with a `viewBox` and no size of its own, and the pixels to draw it at. */
export type SvgPicture = { xml: string; width: number; height: number };

export type Encoder = { name: string; maxLongPx?: number };

/** What it takes to burn an overlay into a video. */
export type OverlayKit = {
  ffmpeg: Ffmpeg;
  /** In the order to try them. */
  encoders: Encoder[];
  toPng(picture: SvgPicture): Promise<Uint8Array>;
  /** How FFmpeg names a media file. */
  nativePath(path: string): string;
};
