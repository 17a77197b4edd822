import type { VideoFacts } from '@/device/ffmpeg/ffmpeg.types';

type Size = { width: number; height: number };
type Pixel = { x: number; y: number };

/** An SVG document with a `viewBox` and no size of its own, and the pixels to draw it at. */
export type SvgPicture = Size & { xml: string };

/** When something is shown in the result. It stays until the next shot begins. */
type Slot = { atSec: number; lengthSec: number };

/** A part of a recorded file, from `fromSec` into it. */
export type Footage = Slot & { path: string; video: VideoFacts; fromSec: number; toEnd: boolean };

/** A still picture, in the middle of a black frame. */
export type Card = Slot & { card: SvgPicture };

export type Shot = Footage | Card;

/** One line of the stamp. Its sheet has a wording or a digit in each row, at the left. */
export type StampLine = {
  sheet: SvgPicture;
  rowPx: number;
  /** Each shows, at its place on the panel, one row of the sheet for each wording of the stamp. */
  cells: (Pixel & { width: number; rows: number[] })[];
};

/** The marker's upper left corner in the frame. */
export type Waypoint = Pixel & { atSec: number };

export type OverlayPlan = {
  /** The millisecond of the result from which each wording of the stamp is shown. */
  wordingsMs: number[];
  stamp: Pixel & { panel: SvgPicture; lines: StampLine[] };
  /** Null where there is no track. */
  inset:
    | (Pixel & {
        panel: SvgPicture;
        marker: SvgPicture;
        /** The marker goes straight from each waypoint to the next. */
        waypoints: Waypoint[];
        /** For each wording of the stamp. */
        markerShown: boolean[];
      })
    | null;
};

/** A video to make. Paths are those of the media folder. */
export type Film<Part extends Shot = Shot> = {
  shots: Part[];
  startedAt: string;
  /** Takes working files. The caller removes it. */
  folder: string;
  outPath: string;
};

export type Encoder = { name: string; maxLongPx?: number };

export type Encoding = {
  encoder: Encoder;
  /** Upright. Footage of another shape is fitted into it. */
  frame: Size;
  bitsPerSec: number;
  /** Set where the size of the result matters more than its quality. */
  soundBitsPerSec?: number;
  overlay: OverlayPlan | null;
};
