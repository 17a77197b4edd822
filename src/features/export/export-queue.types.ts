import type { Clip, Snapshot } from '@/db/schema';
import type { Span, Trip } from '@/features/timeline/trip';
import type { Cancel, Observable } from '@/utils/observable';

import type { Focus } from './export-span';
import type { Quality } from './video-size';

export type ExportOrder = {
  trip: Trip;
  /** The job is known by this clip. */
  clip: Clip;
  /** Null for the whole clip. It may reach beyond what is saved when the order is given. */
  span: Span | null;
  /** Of a stamped video. */
  quality: Quality;
} & ({ kind: 'plain' | 'overlay' } | { kind: 'package'; focus: Focus });

/** A media file, and the name to offer it under. */
export type NamedFile = { path: string; name: string };

export type ExportEnd =
  | { kind: 'done' }
  /** An incident's package waits to be shared. */
  | { kind: 'packed'; file: NamedFile; bytes: number }
  | { kind: 'failed'; cause: unknown }
  /** The app may not add to the album. */
  | { kind: 'denied' };

export type ExportStatus =
  | { kind: 'queued' }
  /** A job that encodes, until the recording stops. */
  | { kind: 'waiting' }
  | { kind: 'encoding'; making: ExportOrder['kind']; progress: number }
  /** The album is copying the file, which cannot be stopped. */
  | { kind: 'saving' }
  | ExportEnd;

export type ExportQueue = {
  /** By clip id: its job, or the end of it that is still to be shown. */
  statuses: Observable<Record<string, ExportStatus | undefined>>;
  /** "Saved to album". */
  savedText: string;
  /** Does nothing while the clip has a job. Never rejects: a failure becomes its status. */
  start(order: ExportOrder): Promise<void>;
  cancel(clipId: string): void;
  /** Says that a view shows this clip's status, so its end needs no other notice. */
  show(clipId: string): Cancel;
  /** Forgets the end of a clip's job. */
  dismiss(clipId: string): void;
  /** Opens the share sheet. Never rejects: a failure becomes the clip's status. */
  share(clipId: string, file: NamedFile): Promise<void>;
  /** These two are false when access to the album is denied. */
  saveSnapshot(snapshot: Snapshot): Promise<boolean>;
  saveFrame(clip: Clip, tSec: number): Promise<boolean>;
};

export function isEnd(status: ExportStatus): status is ExportEnd {
  return ['done', 'packed', 'failed', 'denied'].includes(status.kind);
}
