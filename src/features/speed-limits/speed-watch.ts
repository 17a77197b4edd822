import type { FrameReaderOptions } from '@/device/signs/frame-reader.types';
import type { Core } from '@/features/core';
import type { Recording } from '@/features/recording/recording.types';
import { failureMessage } from '@/utils/notices';
import { type Cancel, createObservable, type Observable, watch } from '@/utils/observable';
import { KMH_PER_MPS } from '@/utils/units';

import { createLimitTracker, type SpeedLimit } from './limit-tracker';
import { followPostedUnits } from './posted-units';
import { createSpeedingRule } from './speeding-rule';

/** Just under 6 and 12 frames at 30 fps. The slower pace still sees a sign thrice in a second. */
const READ_INTERVAL_SEC = 0.19;
const HOT_READ_INTERVAL_SEC = 0.39;
/** A standing car passes no sign, but two frames must still fall within a second. */
const STANDING_READ_INTERVAL_SEC = 0.89;
const STANDING_BELOW_MPS = 0.5;
const OVERLAY_SEC = 4;
const NOTICE_ID = 'sign-reading-failed';

type FrameFate = { tookMs: number } | { error: unknown };

export type SpeedWatch = {
  limit: Observable<SpeedLimit | null>;
  /** The limit that is being exceeded, for a few seconds from an alert or until the car slows. */
  alert: Observable<SpeedLimit | null>;
  /** How the latest frame fared; null before the first. */
  lastFrame: Observable<FrameFate | null>;
  clearLimit(): void;
};

type Needs = Pick<
  Core,
  'clock' | 'notices' | 'settings' | 'telemetry' | 'system' | 'sound' | 'region'
>;

export function createSpeedWatch(
  { clock, notices, settings, telemetry, system, sound, region }: Needs,
  recording: Pick<Recording, 'noteSpeedLimit'>,
  startReading: (options: FrameReaderOptions) => void,
): SpeedWatch {
  const tracker = createLimitTracker(clock, followPostedUnits(telemetry, region));
  const judge = createSpeedingRule();
  const alert = createObservable<SpeedLimit | null>(null);
  const intervalSec = createObservable(READ_INTERVAL_SEC);
  let cancelOverlay: Cancel | undefined;
  const lastFrame = createObservable<FrameFate | null>(null);
  const isFailing = (): boolean => 'error' in (lastFrame.get() ?? {});

  function note({ limitKmh, confidence }: SpeedLimit, atSec: number, exceeded: boolean) {
    recording.noteSpeedLimit({ atSec, limitKmh, confidence, exceeded });
  }

  function endAlert() {
    cancelOverlay?.();
    alert.set(null);
  }

  telemetry.fixes.subscribe(({ atSec, speedMps, trusted }) => {
    if (!trusted || speedMps === null) return;
    const { speedAlert, toleranceKmh } = settings.get();
    const limit = tracker.limit.get();
    const allowedKmh = limit && speedAlert ? limit.limitKmh + toleranceKmh : Infinity;
    const verdict = judge(atSec, speedMps * KMH_PER_MPS, allowedKmh);
    if (limit && verdict.newEpisode) note(limit, atSec, true);
    if (verdict.withinLimit) endAlert();
    if (!verdict.alert) return;
    alert.set(limit);
    cancelOverlay = clock.after(OVERLAY_SEC, endAlert);
    sound.play('speeding').catch(notices.failure('The speed alert could not sound'));
  });

  system.foreground.subscribe((inFront) => inFront && tracker.wake());

  function setPace() {
    const standing = (telemetry.position.get()?.speedMps ?? Infinity) < STANDING_BELOW_MPS;
    const hot = ['serious', 'critical'].includes(system.heat.get());
    const movingSec = hot ? HOT_READ_INTERVAL_SEC : READ_INTERVAL_SEC;
    intervalSec.set(standing ? STANDING_READ_INTERVAL_SEC : movingSec);
  }
  watch(system.heat, setPace);
  telemetry.position.subscribe(setPace);

  startReading({
    clock,
    intervalSec,
    onFrame(frame, tookMs) {
      if (isFailing()) notices.withdraw(NOTICE_ID);
      lastFrame.set({ tookMs });
      const accepted = tracker.addFrame(frame);
      if (accepted) note(accepted, frame.atSec, false);
    },
    onError(error) {
      // Posted once, so that a notice the driver has closed stays closed.
      if (!isFailing())
        notices.post({ id: NOTICE_ID, ...failureMessage('Sign reading is off', error, 'warning') });
      lastFrame.set({ error });
    },
  });

  return {
    limit: tracker.limit,
    alert,
    lastFrame,
    clearLimit() {
      tracker.clear();
      endAlert();
    },
  };
}
