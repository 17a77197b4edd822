/** The app's private media folder, which stays out of cloud backups. Paths are relative to it. */
export type MediaFiles = {
  /** What a player, an image or the album opens. Rejects when the file is missing. */
  uri(path: string): Promise<string>;
  /** Null when there is no file, as for a folder. */
  size(path: string): Promise<number | null>;
  /** Creates the folders on the way. */
  write(path: string, content: Uint8Array | string): Promise<void>;
  /** For small files. Null when the file is missing. */
  readText(path: string): Promise<string | null>;
  /** Replaces what is at `to`, in two steps, and creates the folders on the way. */
  move(from: string, to: string): Promise<void>;
  /** Removes a file, or a folder with all in it. What is missing counts as removed. */
  remove(path: string): Promise<void>;
  /** The names in a folder; none when it is missing. */
  list(folder: string): Promise<string[]>;
  /** Null when the system will not say. */
  freeBytes(): Promise<number | null>;
};
