import {
  addExportJob,
  type ExportMode,
  failOpenExportJobs,
  removeExportJob,
  updateExportJob,
} from '@/db/export-jobs';
import type { Clip } from '@/db/schema';
import { WORK_FOLDER } from '@/features/storage/media-paths';
import { messageOf } from '@/utils/errors';
import { type Cancel, createObservable } from '@/utils/observable';

import { type ExportEnd, type ExportQueue, type ExportStatus, isEnd } from './export-queue.types';
import { addToAlbum, type ExportDeps, prepareFile, saveSnapshot } from './export-steps';

const CUT_SHORT = 'The app closed before the export was finished';
const STORED_PROGRESS_STEP = 0.05;

type Job = {
  /** Null until the album has answered and the row is written. */
  id: number | null;
  clip: Clip;
  mode: ExportMode;
  releaseClip: Cancel;
};

/** A job's turn at running. */
type Turn = { job: Job; stopper: AbortController; saving: boolean; leftForeground: boolean };

/** Fails the jobs that a kill cut short and clears their files, then takes new ones. */
export async function openExportQueue(deps: ExportDeps): Promise<ExportQueue> {
  const { album, database, files, library, notices, recording, system } = deps;
  const savedText = `Saved to ${album.name}`;
  const statuses = createObservable<Record<string, ExportStatus | undefined>>({});
  /** By clip id, in the order of asking. A cancelled job leaves at once. */
  const jobs = new Map<string, Job>();
  const shown = new Set<{ clipId: string }>();
  let turn: Turn | null = null;

  const isWanted = (job: Job): boolean => jobs.get(job.clip.id) === job;
  const waitsForRecording = (job: Job): boolean => job.mode === 'overlay' && recording.busy.get();
  const reportUnstored = notices.failure('Could not store the state of the export');

  function setStatus(clipId: string, status: ExportStatus | undefined): void {
    statuses.set({ ...statuses.get(), [clipId]: status });
  }

  async function store(job: Job, change: Parameters<typeof updateExportJob>[2]): Promise<void> {
    if (job.id !== null) await updateExportJob(database, job.id, change).catch(reportUnstored);
  }

  const clearFiles = (): Promise<void> =>
    files.remove(WORK_FOLDER).catch(notices.failure('Could not remove temporary export files'));

  /** The data model has no cancelled state, so such a job leaves no row. */
  function discard(job: Job): void {
    if (job.id !== null) removeExportJob(database, job.id).catch(reportUnstored);
    job.releaseClip();
  }

  async function finish(job: Job, end: ExportEnd): Promise<void> {
    if (end.kind === 'done') await store(job, { state: 'done', progress: 1 });
    if (end.kind === 'failed') await store(job, { state: 'failed', error: end.error });
    if (!isWanted(job)) return discard(job);
    const clipId = job.clip.id;
    jobs.delete(clipId);
    job.releaseClip();

    const seen = [...shown].some((view) => view.clipId === clipId);
    // A failure stays with its clip, for a driver who missed the notice.
    setStatus(clipId, seen || end.kind !== 'done' ? end : undefined);
    if (seen) return;
    if (end.kind === 'done') notices.flash(savedText, 'success');
    else notices.failure('Export failed')(end.kind === 'failed' ? end.error : 'No album access');
  }

  /** Null when the job did not end: it was cancelled, or must start again. */
  async function attempt(current: Turn): Promise<ExportEnd | null> {
    const { job, stopper } = current;
    let storedProgress = 0;
    function onProgress(progress: number): void {
      if (stopper.signal.aborted) return;
      setStatus(job.clip.id, { kind: 'encoding', progress });
      if (progress < storedProgress + STORED_PROGRESS_STEP) return;
      storedProgress = progress;
      void store(job, { progress });
    }

    try {
      if (job.mode === 'overlay') onProgress(0);
      await store(job, { state: 'running' });
      const file = await prepareFile(deps, job.clip, job.mode, {
        signal: stopper.signal,
        onProgress,
        mayFallBack: () => !current.leftForeground,
      });
      if (!isWanted(job)) return null;
      current.saving = true;
      setStatus(job.clip.id, { kind: 'saving' });
      await addToAlbum(deps, file);
      return { kind: 'done' };
    } catch (error) {
      // iOS takes the encoder from an app that leaves the screen, which is no fault of the job.
      const disturbed =
        stopper.signal.aborted || (job.mode === 'overlay' && current.leftForeground);
      return disturbed && !current.saving ? null : { kind: 'failed', error: messageOf(error) };
    }
  }

  async function run(job: Job): Promise<void> {
    turn = { job, stopper: new AbortController(), saving: false, leftForeground: false };
    const releaseScreen = deps.holdAwake();
    const end = await attempt(turn);
    await clearFiles();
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
      setStatus(job.clip.id, { kind: waitsForRecording(job) ? 'waiting' : 'queued' });
      if (!turn && job.id !== null && foreground && !waitsForRecording(job)) void run(job);
    }
  }

  async function start(clip: Clip, mode: ExportMode): Promise<void> {
    if (jobs.has(clip.id)) return;
    const job: Job = { id: null, clip, mode, releaseClip: library.hold(clip.id, 'export') };
    jobs.set(clip.id, job);
    advance();
    try {
      if (!(await album.requestAccess())) return await finish(job, { kind: 'denied' });
      job.id = await addExportJob(database, clip.id, mode);
    } catch (error) {
      return finish(job, { kind: 'failed', error: messageOf(error) });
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

  await clearFiles();
  const cutShort = await failOpenExportJobs(database, CUT_SHORT).catch(reportUnstored);
  for (const clipId of cutShort ?? []) {
    setStatus(clipId, { kind: 'failed', error: CUT_SHORT });
    notices.post({ id: 'export', tone: 'warning', text: `${CUT_SHORT}. Export the clip again.` });
  }
  recording.busy.subscribe(advance);
  system.foreground.subscribe(advance);

  return {
    statuses,
    canOverlay: deps.kit !== null,
    savedText,
    start,
    cancel,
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
  };
}
