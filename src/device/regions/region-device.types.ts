import type { SqlDriver } from '@/db/sql-driver';

/** `total` is 0 or less while it is unknown. */
export type Transfer = { signal: AbortSignal; onProgress(done: number, total: number): void };

export type PickedFile = { bytes: number; saveAs(path: string): Promise<void> };

export type RegionDatabase = Pick<SqlDriver, 'query'> & { close(): Promise<void> };

/** Valhalla. It holds one graph open at a time, and its calls cannot be cancelled. */
export type RouteEngine = {
  /** JSON in and out. A refusal is an answer too: `{"code":171,"message":"…"}`. */
  route(configPath: string, request: string): Promise<string>;
  close(): Promise<void>;
};

/** What regions need besides plain files. Paths are relative to the media folder, whose folders exist. */
export type RegionDevice = {
  /** Null when the driver picks nothing. */
  pick(): Promise<PickedFile | null>;
  download(url: string, path: string, transfer: Transfer): Promise<void>;
  /** With each entry's unpacked size. Rejects on what is not a whole zip. */
  listZip(path: string): Promise<{ name: string; bytes: number }[]>;
  unzip(path: string, name: string, folder: string, signal: AbortSignal): Promise<void>;
  md5(path: string): Promise<string>;
  openDatabase(path: string): Promise<RegionDatabase>;
  /** The bare, absolute path that the engine takes. */
  nativePath(path: string): string;
  /** Null in a browser, and in a build that leaves it out. */
  engine: RouteEngine | null;
};
