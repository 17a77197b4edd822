import type { Core } from '@/features/core';
import type { ExportQueue } from '@/features/export/export-queue.types';
import type { Recording } from '@/features/recording/recording.types';
import { PlainError } from '@/utils/errors';
import { createObservable, type Observable } from '@/utils/observable';
import { createSerialQueue } from '@/utils/serial-queue';

import { runCameraTest, type TestNeeds, type TestStep } from './camera-test';
import { type ReportLine, reportOf, reportText } from './report';

/** Outside the clips' folder, so that neither History nor recovery ever sees a test. */
const FOLDER = 'camera-check';

export type CheckState =
  | { kind: 'aiming' }
  | { kind: 'testing'; step: TestStep }
  | { kind: 'failed'; error: unknown; text: string }
  | { kind: 'done'; lines: ReportLine[]; text: string };

export type CameraCheck = {
  state: Observable<CheckState>;
  /** Never rejects. Resolves when the state has moved on and the videos are removed. */
  test(): Promise<void>;
  /** Stops a test, or forgets its result, and removes its files. */
  reset(): Promise<void>;
};

type Needs = TestNeeds &
  Pick<Core, 'files' | 'holdAwake' | 'newId' | 'notices'> & {
    recording: Pick<Recording, 'borrowCamera' | 'status'>;
    exports: ExportQueue['statuses'];
    /** The app's version and the phone's make, for a bug report. */
    about: string;
  };

export function createCameraCheck(needs: Needs): CameraCheck {
  const { about, exports, files, newId, notices, recording, settings, system } = needs;
  const state = createObservable<CheckState>({ kind: 'aiming' });
  const queue = createSerialQueue();
  let stopper: AbortController | null = null;

  const remove = (path: string): Promise<void> =>
    files.remove(path).catch(notices.failure('The test’s files could not be removed'));

  function textOf(lines: ReportLine[]): string {
    const { resolution, audio, stabilization } = settings.get();
    const onOff = (on: boolean): string => (on ? 'on' : 'off');
    const chosen = `Resolution ${resolution}, audio ${onOff(audio)}, stabilization ${onOff(stabilization)}, heat ${system.heat.get()}`;
    return reportText([about, chosen], lines);
  }

  function fail(error: unknown): void {
    const line = { subject: 'Recording', figures: 'Failed', meaning: 'The test did not finish.' };
    state.set({
      kind: 'failed',
      error,
      text: textOf([{ ...line, verdict: 'poor', cause: error }]),
    });
  }

  /** Whatever would spoil the figures, or be spoilt by the test. */
  function obstacle(): PlainError | null {
    if (recording.status.get().kind !== 'idle') return new PlainError('Stop recording first.');
    if (!system.foreground.get())
      return new PlainError('Keep the app on the screen while it runs.');
    const encoding = Object.values(exports.get()).some((each) => each?.kind === 'encoding');
    return encoding ? new PlainError('Wait until the export has finished.') : null;
  }

  async function run(signal: AbortSignal): Promise<void> {
    if (signal.aborted) return;
    const folder = `${FOLDER}/${newId()}`;
    const onStep = (step: TestStep): void =>
      void (signal.aborted || state.set({ kind: 'testing', step }));
    const releaseScreen = needs.holdAwake();
    try {
      await remove(FOLDER);
      const lines = reportOf(await runCameraTest(needs, { folder, signal, onStep }));
      for (const name of await files.list(folder))
        if (!lines.some((line) => line.picturePath === `${folder}/${name}`))
          await remove(`${folder}/${name}`);
      if (!signal.aborted) state.set({ kind: 'done', lines, text: textOf(lines) });
    } catch (error) {
      if (!signal.aborted) fail(error);
    }
    releaseScreen();
    if (state.get().kind !== 'done') await remove(FOLDER);
  }

  function yieldToObstacle(): void {
    const error = state.get().kind === 'testing' && obstacle();
    if (!error) return;
    stopper?.abort();
    fail(error);
  }

  recording.status.subscribe(yieldToObstacle);
  system.foreground.subscribe(yieldToObstacle);
  // What a kill during a test left behind.
  void queue(() => remove(FOLDER));

  return {
    state,
    async test() {
      if (state.get().kind === 'testing') return;
      const error = obstacle();
      if (error) return fail(error);
      stopper = new AbortController();
      const { signal } = stopper;
      state.set({ kind: 'testing', step: { kind: 'opening' } });
      return queue(() => run(signal));
    },
    reset() {
      stopper?.abort();
      state.set({ kind: 'aiming' });
      return queue(() => remove(FOLDER));
    },
  };
}
