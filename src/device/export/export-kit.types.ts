import type { FfmpegWatch, VideoFacts } from '@/device/ffmpeg/ffmpeg.types';

import type { Encoder, Encoding, Film, Footage } from './film.types';

export type Watch = FfmpegWatch;

/** Reads and writes videos. Work that is aborted rejects, once it has let go of its files. */
export type VideoEditor = {
  /** In the order to try them. */
  encoders: Encoder[];
  facts(path: string): Promise<VideoFacts>;
  /** The frames that a file really holds, whatever it states. */
  countFrames(path: string): Promise<number>;
  /** The file's own time for the last key frame up to `sec`. */
  keyFrameSec(path: string, sec: number): Promise<number>;
  /** Copies pictures of one coding, which begin at a key frame. Sound that differs is encoded. */
  join(film: Film<Footage>, watch: Watch): Promise<void>;
  encode(film: Film, encoding: Encoding, watch: Watch): Promise<void>;
  /** Writes the frame that is on screen at `sec`, upright, as a JPEG of this size. */
  saveFrame(
    frame: Pick<Footage, 'path' | 'video'> & { sec: number; width: number; height: number },
    outPath: string,
    signal: AbortSignal,
  ): Promise<void>;
  /** In hexadecimal. `folder` takes a working file. */
  sha256(path: string, folder: string, signal: AbortSignal): Promise<string>;
};

/** The device's side of every export. Whatever writes a file creates the folders on the way. */
export type ExportKit = VideoEditor & {
  copy(from: string, to: string): Promise<void>;
  readBase64(path: string): Promise<string>;
  /** Stores what is in the folder, uncompressed. */
  zip(folder: string, outPath: string, signal: AbortSignal): Promise<void>;
};
