import { setOpenTrip } from '@/db/open-trip';
import type { CameraConfig } from '@/device/camera/camera.types';
import type { Core } from '@/features/core';
import { type Cancel, createObservable, type Observable } from '@/utils/observable';

import type { Ending } from './clip-lifecycle';
import { ClipRun, type RunNeeds } from './clip-run';
import type { OpenClip } from './open-clip';
import { type Pause, pauseAfter, pauseMessage, resumedText } from './pause';
import type { RecordingStatus } from './recording.types';
import { loadCutOffTrip, newTrip, type Trip } from './trip';
import { faultsOf, statusOf, type TripPhase } from './trip-phase';

/** A busy microphone can fail the whole camera, so after this many faults it is left out. */
const FAULTS_BEFORE_SILENCE = 2;
const NOTICE_ID = 'interruption';

type Needs = Omit<RunNeeds, 'wantedConfig' | 'onClip' | 'onEnding'> &
  Pick<Core, 'database' | 'newId' | 'permissions' | 'system'> & { overheated: Observable<boolean> };

export type TripControl = {
  status: Observable<RecordingStatus>;
  wantedConfig(): CameraConfig;
  start(): void;
  takeUpTrip(): Promise<void>;
  /** Ends the trip. Resolves when its last clip is saved. */
  finish(reason: 'stop' | 'storage'): Promise<void>;
};

/** Moves a trip through its phases: on commands, interruptions, faults and heat. */
export function createTripControl(needs: Needs): TripControl {
  const { camera, clips, clock, database, keeper, newId, notices, overheated } = needs;
  const { permissions, settings, system } = needs;
  let phase: TripPhase = { kind: 'idle' };
  let cancelResume: Cancel | undefined;
  const status = createObservable(statusOf(phase));

  function enter(next: TripPhase): void {
    cancelResume?.();
    phase = next;
    status.set(statusOf(next));
  }

  function wantedConfig(): CameraConfig {
    const { resolution, audio, stabilization } = settings.get();
    const microphoneFree =
      permissions.status.get().microphone === 'granted' &&
      !system.inCall.get() &&
      faultsOf(phase, clock.nowSec()) < FAULTS_BEFORE_SILENCE;
    return {
      resolution: overheated.get() ? 'low' : resolution,
      audio: audio && microphoneFree,
      stabilization,
    };
  }

  function rememberOpenTrip(tripId: string | null): Promise<void> {
    return setOpenTrip(database, tripId).catch(
      notices.failure('After a restart, the app may not know whether a trip was running'),
    );
  }

  /** A run that has been told to end may still call back; only the phase's own is heard. */
  function startRun(trip: Trip, faults: number, after: Pause | null): void {
    const isCurrent = (): boolean => 'run' in phase && phase.run === run;
    const run: ClipRun = new ClipRun(
      {
        ...needs,
        wantedConfig,
        onClip: (clip, maxSec) => isCurrent() && onClip(clip, maxSec),
        onEnding: (ending) => isCurrent() && onEnding(ending),
      },
      trip,
    );
    enter({ kind: 'starting', trip, run, faults, after });
  }

  function onClip({ row, startSec }: OpenClip, maxSec: number): void {
    if (!('run' in phase)) return;
    const before = phase;
    const { trip, run, faults } = before;
    const clip = {
      clipId: row.id,
      clipStartSec: startSec,
      clipEndSec: startSec + maxSec,
      recordedSec: trip.recordedSec,
    };
    if (before.kind === 'recording') return enter({ ...before, clip });

    void rememberOpenTrip(trip.id);
    notices.withdraw(NOTICE_ID);
    if (before.after && before.after.by !== 'heat')
      notices.flash(resumedText(before.after), 'success', { cause: before.after.cause });
    enter({ kind: 'recording', trip, run, faults, clip, sinceSec: startSec });
  }

  function onEnding(ending: Ending): void {
    if (ending.reason === 'interruption') interrupt(ending);
    else if (ending.reason !== 'length') void finish(ending.reason);
    // The next clip needs another config, or was not ready in time.
    else if ('run' in phase) startRun(phase.trip, faultsOf(phase, clock.nowSec()), null);
  }

  function interrupt(ending: Extract<Ending, { reason: 'interruption' }>): void {
    if (!('run' in phase)) return;
    const { trip, run } = phase;
    const { by, cause } = ending;
    const faults = faultsOf(phase, clock.nowSec());
    const recordedSec =
      phase.kind === 'recording'
        ? phase.clip.recordedSec + clock.nowSec() - phase.clip.clipStartSec
        : trip.recordedSec;
    const withAudio = run.config?.audio;
    const pause = pauseAfter({ by, cause, withAudio }, settings.get().autoResume, faults);
    wait({ kind: 'interrupted', trip, pause, recordedSec, faults: faults + (cause ? 1 : 0) });
    run.end(ending);
  }

  function wait(next: Extract<TripPhase, { kind: 'interrupted' }>): void {
    const { pause } = next;
    enter(next);
    if (pause.resuming && pause.resumeInSec !== null)
      cancelResume = clock.after(pause.resumeInSec, () => resume(next.faults));
    // Heat has a notice of its own.
    if (pause.by === 'heat') return;
    // A retry that fails finds the notice standing and is not heard again, unless it was the last.
    if (!pause.resuming) notices.withdraw(NOTICE_ID);
    notices.post({
      id: NOTICE_ID,
      urgency: 'urgent',
      alarm: 'stopped',
      action: pause.resuming ? undefined : { label: 'Resume', run: start },
      ...pauseMessage(pause),
    });
  }

  function resume(faults: number): void {
    if (phase.kind === 'interrupted' && system.foreground.get())
      startRun(phase.trip, faults, phase.pause);
  }

  /** What held the camera is gone, so tries that have run out begin afresh. */
  function onWayClear(): void {
    if (phase.kind === 'interrupted' && (phase.pause.resuming || settings.get().autoResume))
      resume(0);
  }

  function start(): void {
    if ('run' in phase) return;
    const trip = phase.kind === 'interrupted' ? phase.trip : newTrip(newId());
    notices.withdraw(NOTICE_ID);
    if (system.foreground.get()) return startRun(trip, 0, null);
    const pause = pauseAfter({ by: 'background' }, true, 0);
    enter({ kind: 'interrupted', trip, pause, faults: 0, recordedSec: trip.recordedSec });
  }

  async function takeUpTrip(): Promise<void> {
    const trip = await loadCutOffTrip(needs).catch(
      notices.failure('The last trip could not be taken up'),
    );
    if (!trip || phase.kind !== 'idle' || permissions.status.get().camera !== 'granted') return;
    const pause = pauseAfter({ by: 'shutdown' }, settings.get().autoResume, 0);
    if (pause.resuming && system.foreground.get()) startRun(trip, 0, pause);
    else wait({ kind: 'interrupted', trip, pause, faults: 0, recordedSec: trip.recordedSec });
  }

  async function allSaved(): Promise<void> {
    await keeper.whenReturned();
    await clips.settled();
  }

  async function finish(reason: 'stop' | 'storage'): Promise<void> {
    const before = phase;
    if (!('trip' in before)) return allSaved();
    const stopping: TripPhase = { kind: 'stopping' };
    enter(stopping);
    notices.withdraw(NOTICE_ID);
    if ('run' in before) before.run.end({ reason });
    await Promise.all([rememberOpenTrip(null), allSaved()]);
    if (phase === stopping) enter({ kind: 'idle' });
  }

  system.foreground.subscribe((foreground) => {
    if (foreground) return onWayClear();
    interrupt({ reason: 'interruption', by: 'background' });
    system.withBackgroundTime(allSaved).catch(notices.failure('Saving in the background failed'));
  });
  system.inCall.subscribe((inCall) =>
    inCall ? interrupt({ reason: 'interruption', by: 'call' }) : onWayClear(),
  );
  camera.lost.subscribe((cause) => interrupt({ reason: 'interruption', by: 'camera', cause }));
  overheated.subscribe((hot) => {
    const resolution = 'run' in phase ? phase.run.config?.resolution : undefined;
    if (hot && resolution && resolution !== 'low')
      interrupt({ reason: 'interruption', by: 'heat' });
  });

  return { status, wantedConfig, start, takeUpTrip, finish };
}
