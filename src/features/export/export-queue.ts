import {
  addExportJob,
  failOpenExportJobs,
  removeExportJob,
  updateExportJob,
} from '@/db/export-jobs';
import { OUTBOX_FOLDER, WORK_FOLDER } from '@/features/storage/media-paths';
import { spanOf } from '@/features/timeline/trip';
import { messageOf, PlainError } from '@/utils/errors';
import { type Cancel, createObservable } from '@/utils/observable';

import {
  type ExportEnd,
  type ExportOrder,
  type ExportQueue,
  type ExportStatus,
  isEnd,
  type NamedFile,
} from './export-queue.types';
import { clipsIn } from './export-span';
import {
  addToAlbum,
  type ExportDeps,
  prepareFile,
  saveFrameOf,
  saveSnapshot,
} from './export-steps';

const CUT_SHORT = 'The app closed before the export was finished.';
const STORED_PROGRESS_STEP = 0.05;
/** The app that a package was shared with may read it long after the share sheet has closed. */
const PACKAGE_KEPT_SEC = 3600;
const READY_NOTICE = 'incident ready';

type Job = {
  /** Null until the album has answered and the row is written. */
  id: number | null;
  clipId: string;
  order: ExportOrder;
  /** A plain job learns this only from its files. */
  encodes: boolean;
  holds: Cancel[];
};

/** A job's turn at running. */
type Turn = { job: Job; stopper: AbortController; saving: boolean; leftForeground: boolean };

/** Fails the jobs that a kill cut short and clears their files, then takes new ones. */
export async function openExportQueue(deps: ExportDeps): Promise<ExportQueue> {
  const { album, clock, database, files, library, notices, recording, system } = deps;
  const savedText = `Saved to ${album.name}`;
  const statuses = createObservable<Record<string, ExportStatus | undefined>>({});
  /** By clip id, in the order of asking. A cancelled job leaves at once. */
  const jobs = new Map<string, Job>();
  const shown = new Set<{ clipId: string }>();
  /** By path: what stops the removal of each package that waits. */
  const expiries = new Map<string, Cancel>();
  let turn: Turn | null = null;

  const isWanted = (job: Job): boolean => jobs.get(job.clipId) === job;
  const waitsForRecording = (job: Job): boolean => job.encodes && recording.busy.get();
  const reportUnstored = notices.failure('Could not store the state of the export');

  function setStatus(clipId: string, status: ExportStatus | undefined): void {
    statuses.set({ ...statuses.get(), [clipId]: status });
  }

  async function store(job: Job, change: Parameters<typeof updateExportJob>[2]): Promise<void> {
    if (job.id !== null) await updateExportJob(database, job.id, change).catch(reportUnstored);
  }

  const clear = (path: string): Promise<void> =>
    files.remove(path).catch(notices.failure('Could not remove temporary export files'));

  function release(job: Job): void {
    for (const cancel of job.holds) cancel();
  }

  async function share(clipId: string, { path, name }: NamedFile): Promise<void> {
    notices.withdraw(READY_NOTICE);
    expireLater(clipId, path);
    try {
      await album.share(await files.uri(path), name);
    } catch (cause) {
      if (!jobs.has(clipId)) tell(clipId, { kind: 'failed', cause });
    }
  }

  function expireLater(clipId: string, path: string): void {
    expiries.get(path)?.();
    const cancel = clock.after(PACKAGE_KEPT_SEC, () => {
      expiries.delete(path);
      const status = statuses.get()[clipId];
      if (status?.kind === 'packed' && status.file.path === path) setStatus(clipId, undefined);
      void clear(path);
    });
    expiries.set(path, cancel);
  }

  /** Where no view shows the clip, a notice tells of the end. */
  function tell(clipId: string, end: ExportEnd): void {
    const seen = [...shown].some((view) => view.clipId === clipId);
    // A failure or a package stays with its clip, for a driver who missed the notice.
    setStatus(clipId, seen || end.kind !== 'done' ? end : undefined);
    if (end.kind === 'packed') {
      const run = (): void => void share(clipId, end.file);
      if (seen && system.foreground.get()) return run();
      expireLater(clipId, end.file.path);
      notices.post({
        id: READY_NOTICE,
        tone: 'success',
        text: 'The incident is ready to share.',
        ends: { afterSec: PACKAGE_KEPT_SEC },
        action: { label: 'Share', run },
      });
    }
    if (seen) return;
    if (end.kind === 'done') notices.flash(savedText, 'success');
    if (end.kind === 'failed') notices.failure('Export failed')(end.cause);
    if (end.kind === 'denied')
      notices.failure('Export failed')(new PlainError('The app may not add to the album.'));
  }

  /** The data model has no cancelled state, so such a job leaves no row. */
  function discard(job: Job): void {
    if (job.id !== null) removeExportJob(database, job.id).catch(reportUnstored);
    release(job);
  }

  async function finish(job: Job, end: ExportEnd): Promise<void> {
    if (end.kind === 'failed') await store(job, { state: 'failed', error: messageOf(end.cause) });
    else await store(job, { state: 'done', progress: 1 });
    if (!isWanted(job)) {
      if (end.kind === 'packed') await clear(end.file.path);
      return discard(job);
    }
    jobs.delete(job.clipId);
    release(job);
    tell(job.clipId, end);
  }

  /** Null when the job did not end: it was cancelled, or must start again. */
  async function attempt(current: Turn): Promise<ExportEnd | null> {
    const { job, stopper } = current;
    let storedProgress = 0;
    function onProgress(progress: number): void {
      if (stopper.signal.aborted) return;
      setStatus(job.clipId, { kind: 'encoding', making: job.order.kind, progress });
      if (progress < storedProgress + STORED_PROGRESS_STEP) return;
      storedProgress = progress;
      void store(job, { progress });
    }

    try {
      onProgress(0);
      await store(job, { state: 'running' });
      const file = await prepareFile(deps, job.order, {
        signal: stopper.signal,
        onProgress,
        hold: (clipId) => job.holds.push(library.hold(clipId, 'export')),
        onEncoding() {
          job.encodes = true;
          advance();
        },
        mayFallBack: () => !current.leftForeground,
      });
      if (job.order.kind === 'package')
        return { kind: 'packed', file, bytes: (await files.size(file.path)) ?? 0 };
      if (!isWanted(job)) return null;
      current.saving = true;
      setStatus(job.clipId, { kind: 'saving' });
      await addToAlbum(deps, file);
      return { kind: 'done' };
    } catch (error) {
      // iOS takes the encoder from an app that leaves the screen, which is no fault of the job.
      const disturbed = stopper.signal.aborted || (job.encodes && current.leftForeground);
      return disturbed && !current.saving ? null : { kind: 'failed', cause: error };
    }
  }

  async function run(job: Job): Promise<void> {
    turn = { job, stopper: new AbortController(), saving: false, leftForeground: false };
    const releaseScreen = deps.holdAwake();
    const end = await attempt(turn);
    await clear(WORK_FOLDER);
    releaseScreen();
    if (end) await finish(job, end);
    else {
      await store(job, { state: 'queued', progress: 0 });
      if (!isWanted(job)) discard(job);
    }
    turn = null;
    advance();
  }

  /** Brings the queue in line with the recording and the foreground, and starts the next job. */
  function advance(): void {
    const foreground = system.foreground.get();
    if (turn && !foreground) turn.leftForeground = true;
    // Decoding in software would starve the camera.
    if (turn && !turn.saving && waitsForRecording(turn.job)) turn.stopper.abort();

    for (const job of jobs.values()) {
      if (job === turn?.job) continue;
      setStatus(job.clipId, { kind: waitsForRecording(job) ? 'waiting' : 'queued' });
      if (!turn && job.id !== null && foreground && !waitsForRecording(job)) void run(job);
    }
  }

  async function start(order: ExportOrder): Promise<void> {
    const { trip, clip, span, kind } = order;
    if (jobs.has(clip.id)) return;
    const holds = [clip, ...clipsIn(trip, span ?? spanOf(clip))].map(({ id }) =>
      library.hold(id, 'export'),
    );
    const job: Job = { id: null, clipId: clip.id, order, encodes: kind !== 'plain', holds };
    jobs.set(clip.id, job);
    advance();
    try {
      const packaged = kind === 'package';
      if (!packaged && !(await album.requestAccess())) return await finish(job, { kind: 'denied' });
      job.id = await addExportJob(database, {
        clipId: clip.id,
        mode: packaged ? 'overlay' : kind,
        fromSec: span?.fromSec ?? null,
        toSec: span?.toSec ?? null,
        packaged,
      });
    } catch (cause) {
      return finish(job, { kind: 'failed', cause });
    }
    if (isWanted(job)) advance();
    else discard(job);
  }

  function cancel(clipId: string): void {
    const job = jobs.get(clipId);
    if (!job || (job === turn?.job && turn.saving)) return;
    jobs.delete(clipId);
    setStatus(clipId, undefined);
    if (job === turn?.job) turn.stopper.abort();
    else discard(job);
  }

  await Promise.all([WORK_FOLDER, OUTBOX_FOLDER].map(clear));
  const cutShort = await failOpenExportJobs(database, CUT_SHORT).catch(reportUnstored);
  for (const clipId of cutShort ?? []) {
    setStatus(clipId, { kind: 'failed', cause: new PlainError(CUT_SHORT) });
    notices.post({ id: 'export', tone: 'warning', text: `${CUT_SHORT} Export the clip again.` });
  }
  recording.busy.subscribe(advance);
  system.foreground.subscribe(advance);

  return {
    statuses,
    savedText,
    start,
    cancel,
    share,
    show(clipId) {
      const view = { clipId };
      shown.add(view);
      return () => void shown.delete(view);
    },
    dismiss(clipId) {
      const status = statuses.get()[clipId];
      if (status && isEnd(status)) setStatus(clipId, undefined);
    },
    saveSnapshot: (snapshot) => saveSnapshot(deps, snapshot),
    saveFrame: (clip, tSec) => saveFrameOf(deps, clip, tSec),
  };
}
