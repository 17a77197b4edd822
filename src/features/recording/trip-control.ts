import type { CameraConfig } from '@/device/camera/camera.types';
import type { Core } from '@/features/core';
import { type Cancel, createObservable, type Observable } from '@/utils/observable';

import type { Ending, Trip } from './clip-life';
import { ClipRun, type RunNeeds } from './clip-run';
import { watchOverheating } from './heat';
import { type Pause, pauseAfter, pauseMessage } from './pause';
import type { RecordingStatus } from './recording.types';
import type { RoomWatch } from './room-watch';

/** Recording for this long after a resume shows that the camera works again. */
const HEALTHY_SEC = 30;
/** A busy microphone can fail the whole camera, so after this many faults it is left out. */
const FAULTS_BEFORE_SILENCE = 2;
const NOTICE_ID = 'interruption';

type Needs = Omit<RunNeeds, 'wantedConfig' | 'hasRoom' | 'onClip' | 'onEnding'> &
  Pick<Core, 'newId' | 'permissions' | 'sound' | 'system'> & { checkRoom: RoomWatch };

export type TripControl = {
  status: Observable<RecordingStatus>;
  wantedConfig(): CameraConfig;
  /** The run that owns the camera, also while it is ending. */
  run(): ClipRun | null;
  start(): void;
  /** Ends the trip. Resolves when its last clip is saved. */
  finish(reason: 'stop' | 'storage'): Promise<void>;
};

/** Decides when a run of clips starts and ends: on commands, interruptions, faults and heat. */
export function createTripControl(needs: Needs): TripControl {
  const {
    camera,
    checkRoom,
    clock,
    keeper,
    life,
    newId,
    notices,
    permissions,
    settings,
    sound,
    system,
  } = needs;
  const status = createObservable<RecordingStatus>({ kind: 'idle', stoppedAtSec: null });
  const overheated = watchOverheating(needs);

  let trip: Trip | null = null;
  let run: ClipRun | null = null;
  let pause: Pause | null = null;
  let faults = 0;
  let stoppedAtSec: number | null = null;
  let tripsSaving = 0;
  let cancelTimer: Cancel | undefined;

  function wantedConfig(): CameraConfig {
    const { resolution, audio, stabilization } = settings.get();
    const microphoneFree =
      permissions.status.get().microphone === 'granted' &&
      !system.inCall.get() &&
      faults < FAULTS_BEFORE_SILENCE;
    return {
      resolution: overheated.get() ? 'low' : resolution,
      audio: audio && microphoneFree,
      stabilization,
    };
  }

  function currentStatus(): RecordingStatus {
    if (!trip)
      return run || tripsSaving > 0 ? { kind: 'stopping' } : { kind: 'idle', stoppedAtSec };
    if (pause)
      return {
        kind: 'interrupted',
        by: pause.by,
        resuming: pause.resuming,
        recordedSec: trip.recordedSec + (trip.lastClip?.row.durationSec ?? 0),
      };
    if (!run?.clip || run.ending) return { kind: 'starting' };
    const { log, maxSec } = run.clip;
    return {
      kind: 'recording',
      recordedSec: trip.recordedSec,
      clipStartSec: log.startSec,
      clipId: log.row.id,
      clipEndSec: log.startSec + maxSec,
    };
  }

  function setTimer(sec: number | null, then: () => void): void {
    cancelTimer?.();
    cancelTimer = sec === null ? undefined : clock.after(sec, then);
  }

  /** Starts a run if one is due, and publishes the status. */
  function advance(): void {
    if (trip && !pause && !run) {
      const owner = trip;
      const hasRoom = (): Promise<boolean> =>
        checkRoom({ recording: owner.lastClip !== undefined, announce: true });
      run = new ClipRun({ ...needs, wantedConfig, hasRoom, onClip: advance, onEnding }, owner);
      void run.done.then(onRunDone);
    }
    status.set(currentStatus());
  }

  function onEnding(ending: Ending): void {
    if (trip && !pause && ending.reason === 'interruption') beginPause(ending);
    if (trip && ending.reason === 'storage') void finish('storage');
    advance();
  }

  function onRunDone(ending: Ending): void {
    // Closing and opening again is what revives a frozen camera.
    if (ending.reason === 'interruption' && (ending.by === 'camera' || ending.by === 'stall'))
      void keeper.close();
    run = null;
    advance();
  }

  function soundAlarm(): void {
    sound.play('stopped').catch(notices.failure('The warning tone failed'));
  }

  function beginPause({ by, cause }: Extract<Ending, { reason: 'interruption' }>): void {
    pause = pauseAfter(by, settings.get().autoResume, faults);
    if (cause) faults++;
    // A retry that fails again is no news, unless it was the last.
    if (run?.clip || faults <= 1 || !pause.resuming) soundAlarm();
    if (by !== 'heat') notices.post({ id: NOTICE_ID, ...pauseMessage(pause, cause) });
    setTimer(pause.resuming ? pause.resumeInSec : null, resume);
  }

  function resume(): void {
    if (!pause || !system.foreground.get()) return;
    pause = null;
    setTimer(HEALTHY_SEC, () => {
      if (run?.clip) faults = 0;
      notices.withdraw(NOTICE_ID);
    });
    advance();
  }

  function interrupt(ending: Extract<Ending, { reason: 'interruption' }>): void {
    if (!trip || pause) return;
    beginPause(ending);
    run?.end(ending);
    advance();
  }

  async function allSaved(): Promise<void> {
    await run?.done;
    await life.settled();
  }

  async function finish(reason: 'stop' | 'storage'): Promise<void> {
    if (trip && reason === 'storage') soundAlarm();
    if (trip) stoppedAtSec = reason === 'stop' ? clock.nowSec() : null;
    trip = pause = null;
    faults = 0;
    cancelTimer?.();
    notices.withdraw(NOTICE_ID);
    tripsSaving++;
    run?.end({ reason });
    advance();
    await allSaved();
    tripsSaving--;
    advance();
  }

  /** What held the camera is gone, so tries that have run out begin afresh. */
  function onWayClear(): void {
    if (!pause || !(pause.resuming || settings.get().autoResume)) return;
    faults = 0;
    resume();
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
    if (hot && run && run.config.resolution !== 'low')
      interrupt({ reason: 'interruption', by: 'heat' });
  });

  return {
    status,
    wantedConfig,
    run: () => run,
    start() {
      if (trip && !pause) return;
      trip ??= { id: newId(), recordedSec: 0 };
      pause = system.foreground.get()
        ? null
        : { by: 'background', resuming: true, resumeInSec: null };
      faults = 0;
      cancelTimer?.();
      notices.withdraw(NOTICE_ID);
      advance();
    },
    finish,
  };
}
