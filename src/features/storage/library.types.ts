import type { Cancel } from '@/utils/observable';

import type { ClipTotals, StorageSurvey } from './survey';

export type StorageSummary = StorageSurvey & ClipTotals;

/** `busy`: still being recorded, or being exported. */
export type Removal = 'deleted' | 'protected' | 'busy';

/** The one way to protect, keep and delete clips. */
export type ClipLibrary = {
  setProtected(clipIds: string | string[], on: boolean): Promise<void>;
  /** Removes the files and every child row. Rejects when that fails. */
  remove(clipId: string): Promise<Removal>;
  /** Passes over the protected and the busy, and says how many went. Stops at a failure. */
  removeAll(clipIds: string[]): Promise<number>;
  /** Keeps a clip from recycling. An `export` hold also makes `remove` answer `busy`. */
  hold(clipId: string, purpose: 'playback' | 'export'): Cancel;
  heldIds(): string[];
  summary(): Promise<StorageSummary>;
};
