/** What a video really holds, from all of its frames and all of its sound. */
export type VideoMeasures = {
  /** As a player shows it. */
  width: number;
  height: number;
  /** Of the pictures. */
  durationSec: number;
  framesPerSec: number;
  /** The loudest sample, below full scale. Null in a file without sound. */
  peakDb: number | null;
};

/** Reads the whole of a media file, so it is for short ones. */
export type MeasureVideo = (path: string, signal: AbortSignal) => Promise<VideoMeasures>;
