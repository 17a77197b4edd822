import type { Core } from '@/features/core';
import type { FootageNeeds } from '@/features/storage/inspect-footage';
import type { Protection } from '@/features/storage/protection';
import { watchStorage } from '@/features/storage/storage-watch';
import { onContainedFault } from '@/utils/contain';
import { createToggle } from '@/utils/holds';
import { createObservable } from '@/utils/observable';

import { createCameraKeeper } from './camera-keeper';
import { createClipLifecycle } from './clip-lifecycle';
import { createClipWriter } from './clip-writer';
import { tellOfOverheating, watchOverheating } from './heat';
import { handleIncidents } from './incidents';
import { keepPreview } from './preview';
import type { Recording } from './recording.types';
import { storeSamplesInClips } from './sample-storing';
import { takeSnapshot } from './snapshot';
import { createTripControl } from './trip-control';
import { isBusy, isOnTrip } from './trip-phase';

const STORAGE_CHECK_SEC = 10;
/** A listener that fails at every sample is told no more often than this. */
const FAULT_RETOLD_SEC = 10 * 60;

/** Wires the recorder's parts together; `docs/development/recorder.md` gives the design. */
export function createRecording(
  needs: Core & FootageNeeds & { protection: Protection },
): Recording {
  const { camera, clock, notices, permissions, settings, system, telemetry } = needs;
  const writer = createClipWriter(needs);
  const keeper = createCameraKeeper(needs);
  const overheated = watchOverheating(needs);
  const storage = watchStorage({ ...needs, clipLeftSec, record: start });
  const clips = createClipLifecycle({ ...needs, writer, afterSave: checkStorage });
  const control = createTripControl({
    ...needs,
    keeper,
    clips,
    overheated,
    makeRoom: storage.makeRoom,
  });
  const { status } = control;
  const busy = createObservable(false);

  async function start(): Promise<void> {
    if (permissions.status.get().camera === 'granted') control.start();
    else notices.flash('Recording needs access to the camera.', 'error');
  }

  /** Null unless a clip is being recorded. */
  function clipLeftSec(): number | null {
    const now = status.get();
    return now.kind === 'recording' ? now.clipEndSec - clock.nowSec() : null;
  }

  async function checkStorage(): Promise<void> {
    if (!(await storage.check())) await control.finish('storage');
  }

  const holdWhileRecording = createToggle(() => {
    void checkStorage();
    const cancels = [
      clock.every(STORAGE_CHECK_SEC, checkStorage),
      settings.subscribe(checkStorage),
    ];
    return () => cancels.forEach((cancel) => cancel());
  });
  const holdWhileBusy = createToggle(() => {
    const releases = [needs.holdAwake(), telemetry.hold('drive')];
    return () => releases.forEach((release) => release());
  });
  const holdWhileOnTrip = createToggle(() => {
    // An impact while the trip waits still protects the clips around it.
    const release = telemetry.hold('display');
    return () => {
      release();
      storage.noteTripEnd();
    };
  });

  function followStatus(): void {
    const now = status.get();
    const waitsOffScreen = now.kind === 'interrupted' && !system.foreground.get();
    busy.set(isBusy(now));
    holdWhileBusy(isBusy(now) && !waitsOffScreen);
    holdWhileOnTrip(isOnTrip(now));
    holdWhileRecording(now.kind === 'recording');
    camera.lockRotation(isOnTrip(now) && settings.get().rotationLock);
  }
  for (const source of [status, settings, system.foreground]) source.subscribe(followStatus);
  tellOfOverheating(needs, overheated, status);

  let faultToldSec = -Infinity;
  onContainedFault((cause) => {
    if (clock.nowSec() < faultToldSec + FAULT_RETOLD_SEC) return;
    faultToldSec = clock.nowSec();
    notices.post({
      id: 'contained-fault',
      tone: 'error',
      urgency: 'urgent',
      ends: 'nextTrip',
      text: `A part of the app failed.${clipLeftSec() === null ? '' : ' The recording was not stopped.'}`,
      cause,
    });
  });

  return {
    ...storeSamplesInClips(needs, clips),
    ...handleIncidents({ ...needs, clips, writer, status }),
    busy,
    status,
    start,
    stop: () => control.finish('stop'),
    takeUpTrip: control.takeUpTrip,
    cameraSetup: keeper.setup,
    holdPreview: keepPreview({ ...needs, keeper, busy, wantedConfig: control.wantedConfig }),

    borrowCamera: (work) =>
      keeper.lend(async () => {
        await keeper.close();
        return work();
      }),

    async snapshot() {
      const clip = status.get().kind === 'recording' && clips.clipAt(clock.nowSec());
      if (!clip) return notices.flash('Snapshots can be taken only while recording.', 'warning');
      await takeSnapshot(needs, writer, clip).then(
        () => notices.flash('Snapshot saved', 'success'),
        notices.failure('The snapshot failed'),
      );
    },
  };
}
