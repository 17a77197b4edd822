import type { ExportMode } from '@/db/export-jobs';
import type { Clip, Snapshot } from '@/db/schema';
import type { Cancel, Observable } from '@/utils/observable';

export type ExportEnd =
  | { kind: 'done' }
  | { kind: 'failed'; error: string }
  /** The app may not add to the album. */
  | { kind: 'denied' };

export type ExportStatus =
  | { kind: 'queued' }
  /** An overlay job, until the recording stops. */
  | { kind: 'waiting' }
  | { kind: 'encoding'; progress: number }
  /** The album is copying the file, which cannot be stopped. */
  | { kind: 'saving' }
  | ExportEnd;

export type ExportQueue = {
  /** By clip id: its job, or the end of it that is still to be shown. */
  statuses: Observable<Record<string, ExportStatus | undefined>>;
  canOverlay: boolean;
  /** "Saved to album". */
  savedText: string;
  /** Does nothing while the clip has a job. Never rejects: a failure becomes its status. */
  start(clip: Clip, mode: ExportMode): Promise<void>;
  cancel(clipId: string): void;
  /** Says that a view shows this clip's status, so its end needs no other notice. */
  show(clipId: string): Cancel;
  /** Forgets the end of a clip's job. */
  dismiss(clipId: string): void;
  /** False when access to the album is denied. */
  saveSnapshot(snapshot: Snapshot): Promise<boolean>;
};

export function isEnd(status: ExportStatus): status is ExportEnd {
  return status.kind === 'done' || status.kind === 'failed' || status.kind === 'denied';
}
