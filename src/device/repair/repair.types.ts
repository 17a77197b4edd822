import type { Ffmpeg } from '@/device/ffmpeg/ffmpeg.types';

/** A file that is open for reading at any place. */
export type OpenFile = {
  size: number;
  /** Fewer bytes where the file ends. */
  read(at: number, length: number): Uint8Array;
  close(): void;
};

/** Paths are bare and absolute, as FFmpeg takes them. */
export type RepairTools = {
  ffmpeg: Ffmpeg;
  open(path: string): OpenFile;
  write(path: string, content: Uint8Array | string): void;
};

/** A stretch of the file: `start` is in it and `end` is not. */
export type Span = { start: number; end: number };

/** One track's index. Times are in ticks of `timescale`, and samples in the order of decoding. */
export type Track = {
  timescale: number;
  /** The boxes that say how the samples are decoded, turned and placed, as they were found. */
  description: Record<'tkhd' | 'hdlr' | 'stsd', Uint8Array> & { edts?: Uint8Array };
  offsets: number[];
  sizes: number[];
  durations: number[];
  /** From decoding to showing. Empty unless the encoder reorders pictures. */
  shifts: number[];
  /** The numbers of the key frames, from 0. */
  keys: number[];
  /** The mean duration of the last few minutes' samples. */
  usualDuration: number;
};

export type Movie = {
  /** The index's boxes that belong to no track: its time scale, its date and the like. */
  header: Uint8Array[];
  video: Track;
  sound: Track | undefined;
};

export type Repair = {
  /** From here on the pictures' times are estimates; null when none are. */
  estimatedFromSec: number | null;
  /** Whether data lies past the last picture that was found, more than a torn frame explains. */
  leftUnread: boolean;
};
