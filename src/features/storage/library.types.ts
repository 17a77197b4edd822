import type { Cancel } from '@/utils/observable';

export type StorageSummary = {
  clipCount: number;
  /** Of the clips' video files. */
  clipBytes: number;
  protectedCount: number;
  protectedBytes: number;
  freeBytes: number | null;
};

/** `busy`: still being recorded, or being exported. */
export type Removal = 'deleted' | 'protected' | 'busy';

/** The one way to protect, keep and delete clips. */
export type ClipLibrary = {
  setProtected(clipId: string, on: boolean): Promise<void>;
  /** Removes the files and every child row. Rejects when that fails; launch then finishes it. */
  remove(clipId: string): Promise<Removal>;
  /** Keeps a clip from recycling. An `export` hold also makes `remove` answer `busy`. */
  hold(clipId: string, purpose: 'playback' | 'export'): Cancel;
  summary(): Promise<StorageSummary>;
};
