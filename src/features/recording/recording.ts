import type { FootageReader } from '@/device/footage/footage.types';
import type { Core } from '@/features/core';
import type { Protection } from '@/features/storage/protection';
import { createRecycler } from '@/features/storage/recycler';
import { messageOf } from '@/utils/errors';
import { createHolds, createToggle } from '@/utils/holds';
import { createObservable } from '@/utils/observable';

import { createCameraKeeper } from './camera-keeper';
import { createClipLife } from './clip-life';
import { fileSamples } from './clip-samples';
import { createJournal } from './journal';
import type { Recording } from './recording.types';
import { createRoomWatch } from './room-watch';
import { takeSnapshot } from './snapshot';
import { createTripControl } from './trip-control';

const ROOM_CHECK_SEC = 10;
const PREVIEW_NOTICE_ID = 'preview';

export function createRecording(
  needs: Core & { footage: FootageReader; protection: Protection },
): Recording {
  const { camera, clock, notices, permissions, protection, settings, system, telemetry } = needs;
  const journal = createJournal(needs);
  const keeper = createCameraKeeper(needs);
  const checkRoom = createRoomWatch(needs, createRecycler(needs));
  const life = createClipLife({ ...needs, journal, afterSave: guardRoom });
  const control = createTripControl({ ...needs, keeper, life, checkRoom });
  const preview = createHolds();
  const busy = createObservable(false);

  /** Also after a trip's last save, which must not recycle the clip that was just recorded. */
  async function guardRoom(): Promise<void> {
    const hasRoom = await checkRoom({ recording: true, announce: busy.get() });
    if (!hasRoom && control.status.get().kind === 'recording') await control.finish('storage');
  }

  const setRolling = createToggle(() => {
    const releases = [
      needs.holdAwake(),
      telemetry.hold('drive'),
      clock.every(ROOM_CHECK_SEC, guardRoom),
    ];
    return () => releases.forEach((release) => release());
  });
  // An impact while the trip waits still protects the clips around it.
  const setOnTrip = createToggle(() => telemetry.hold('display'));

  function reportPreviewFault(error: unknown): void {
    void keeper.close();
    notices.post({
      id: PREVIEW_NOTICE_ID,
      tone: 'error',
      text: `The camera is not available: ${messageOf(error)}`,
      action: { label: 'Try again', run: follow },
    });
  }

  /** Brings the sensors, the wake lock and the idle camera into line with the status. */
  function follow(): void {
    const status = control.status.get();
    const foreground = system.foreground.get();
    const waiting = status.kind === 'interrupted';
    busy.set(control.run() !== null || (waiting && status.resuming));
    setOnTrip(status.kind !== 'idle');
    setRolling(busy.get() && (foreground || !waiting));
    camera.lockRotation(status.kind !== 'idle' && settings.get().rotationLock);

    if (status.kind === 'recording') notices.withdraw(PREVIEW_NOTICE_ID);
    if (control.run() || (busy.get() && foreground)) return;
    if (preview.held.get() && foreground && permissions.status.get().camera === 'granted') {
      keeper
        .open(control.wantedConfig())
        .then(() => notices.withdraw(PREVIEW_NOTICE_ID), reportPreviewFault);
    } else void keeper.close();
  }

  for (const source of [
    control.status,
    preview.held,
    settings,
    permissions.status,
    system.foreground,
    system.inCall,
  ]) {
    source.subscribe(follow);
  }
  camera.lost.subscribe((error) => {
    if (!busy.get() && system.foreground.get()) reportPreviewFault(error);
  });

  const samples = fileSamples(needs, journal);
  let lastImpactId: string | null = null;
  telemetry.gEvents.subscribe(async ({ id, kind, atSec }) => {
    if (kind !== 'impact' || id === lastImpactId) return;
    lastImpactId = id;
    const onTrip = control.status.get().kind !== 'idle';
    if ((await protection.protectAround(atSec)) && onTrip) {
      notices.post({
        id: 'impact',
        tone: 'success',
        text: 'Impact detected. The minute before and after it is protected.',
      });
    }
  });

  return {
    ...samples,
    busy,
    status: control.status,
    cameraSetup: keeper.setup,
    holdPreview: preview.take,
    stop: () => control.finish('stop'),

    async start() {
      if (permissions.status.get().camera === 'granted') control.start();
      else notices.flash('Recording needs access to the camera.', 'error');
    },

    async protect() {
      if (await protection.protectAround(clock.nowSec()))
        notices.flash('Protected: the minute before and after now.', 'success');
    },

    async snapshot() {
      const log = control.status.get().kind === 'recording' && journal.logAt(clock.nowSec());
      if (!log) return notices.flash('Snapshots can be taken only while recording.', 'warning');
      await takeSnapshot(needs, journal, log).then(
        () => notices.flash('Snapshot saved', 'success'),
        notices.failure('The snapshot failed'),
      );
    },
  };
}
