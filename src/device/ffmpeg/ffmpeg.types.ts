/** How a program ended, and all that it printed. */
export type FfmpegResult = { ok: boolean; output: string };

export type FfmpegWatch = { signal: AbortSignal; onProgress(writtenSec: number): void };

/** The two programs. Paths in their arguments are bare and absolute. */
export type Ffmpeg = {
  /** One at a time. An aborted run resolves, not `ok`, once FFmpeg has let go of its files. */
  run(args: string[], watch: FfmpegWatch): Promise<FfmpegResult>;
  probe(args: string[]): Promise<FfmpegResult>;
};

export type VideoFacts = {
  /** Of the whole file, sound included. */
  durationSec: number;
  /** Of the pictures alone. */
  pictureSec: number;
  /** As stored, before rotation. */
  width: number;
  height: number;
  /** How far a player turns the picture counterclockwise. */
  rotationDeg: 0 | 90 | 180 | 270;
  /** A player then swaps left and right. */
  mirrored: boolean;
  /** A stored pixel's width over its height. */
  pixelAspect: number;
  /** The time that the file gives its own beginning. */
  startSec: number;
  framesPerSec: number;
  bitsPerSec: number;
  videoCodec: string;
  /** Null in a silent file. */
  audioCodec: string | null;
  /** Each is the same in files whose packets of that kind can follow each other in one file. */
  coding: { picture: string; sound: string };
};
