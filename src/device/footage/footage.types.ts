/** Reads recorded files without a player, which on iOS would silence a running recording. */
export type FootageReader = {
  /** Waits until the file is closed. Rejects when it does not play. */
  durationSec(path: string): Promise<number>;
  /** Writes a JPEG of the opening picture. */
  writeThumbnail(path: string, thumbPath: string): Promise<void>;
};
