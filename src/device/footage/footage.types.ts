export type VideoFormat = { longPx: number; hasAudio: boolean };

/** From `estimatedFromSec` on, the frames' times are estimates; null when none are. */
export type RepairedVideo = { durationSec: number; estimatedFromSec: number | null };

/** Reads recorded files without a player, which on iOS would silence a running recording. */
export type FootageReader = {
  /** Waits until the file is closed. Rejects when it does not play. */
  durationSec(path: string): Promise<number>;
  format(path: string): Promise<VideoFormat>;
  /**
   * Writes a finished file of one that was cut off, verifies it, and may leave working files beside
   * it. Null when `path` is finished already. `likePath` is a clip from the
   * same camera settings. Rejects rather than leave any footage out.
   */
  repair(path: string, outPath: string, likePath?: string): Promise<RepairedVideo | null>;
  /** Writes a JPEG of the opening picture. */
  writeThumbnail(path: string, thumbPath: string): Promise<void>;
};
