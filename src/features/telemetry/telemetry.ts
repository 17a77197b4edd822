import type { LocationSource, RawFix } from '@/device/sensors/location.types';
import type { Acceleration, MotionSource } from '@/device/sensors/motion.types';
import type { Core } from '@/features/core';
import { createHolds, createToggle } from '@/utils/holds';
import { type Cancel, createEmitter, createObservable } from '@/utils/observable';

import { warnOfWrongClock } from './clock-notice';
import { createFixCleaner } from './fix-cleaner';
import { STALE_SEC } from './fix-timer';
import { createGMeter } from './g-meter';
import { MEMORY_SEC } from './plausibility';
import { keepWatching } from './sensor-watch';
import type { Fix, GExcursion, GReading, Telemetry } from './telemetry.types';

/** An accelerometer that sends nothing between two checks is silent. */
const SILENCE_CHECK_SEC = 1.5;

type Needs = Pick<Core, 'clock' | 'newId' | 'notices' | 'permissions' | 'system'> & {
  location: LocationSource;
  motion: MotionSource;
};

export function createTelemetry(needs: Needs): Telemetry {
  const { clock, newId, permissions, system, location, motion } = needs;
  const holds = { display: createHolds(), drive: createHolds() };
  const fixes = createEmitter<Fix>();
  const trackFixes = createEmitter<Fix>();
  const accelerations = createEmitter<Acceleration>();
  const gReadings = createEmitter<GReading>();
  const gEvents = createEmitter<GExcursion>();
  const position = createObservable<Fix | null>(null);
  const gForce = createObservable<GReading | null>(null);

  const cleaner = createFixCleaner({ onFix, onTrackFix: trackFixes.emit });
  const meter = createGMeter({
    newId,
    onExcursion(excursion) {
      // The phone may not outlive a crash, so nothing waits in memory.
      if (excursion.kind === 'impact') cleaner.flush();
      gEvents.emit(excursion);
    },
    onReading(reading) {
      gReadings.emit(reading);
      gForce.set(reading);
    },
  });
  warnOfWrongClock(needs.notices, fixes);
  let cancelExpiry: Cancel | undefined;
  let cancelVerdict: Cancel | undefined;

  function onRawFix(raw: RawFix) {
    cleaner.add(raw, clock.nowSec());
    cancelVerdict?.();
    cancelVerdict = clock.after(MEMORY_SEC, cleaner.flush);
  }

  function onFix(fix: Fix) {
    if (fix.trusted) {
      meter.addFix(fix);
      cancelExpiry?.();
      cancelExpiry = clock.after(STALE_SEC, forgetPosition);
      position.set(fix);
    }
    fixes.emit(fix);
  }

  function forgetPosition() {
    cancelExpiry?.();
    position.set(null);
  }

  function watchFixes(background: boolean): Cancel {
    return keepWatching<RawFix>(
      needs,
      {
        // One notice serves both watches, as they mostly fail for the same cause.
        noticeId: 'location-failed',
        failureText: 'GPS is not working',
        watch: (...callbacks) => location.watch({ background }, ...callbacks),
      },
      onRawFix,
    );
  }

  function endReadings() {
    meter.flush();
    gForce.set(null);
  }

  const runMotion = createToggle(() => {
    let heard = false;
    const cancelWatch = keepWatching<Acceleration>(
      needs,
      {
        noticeId: 'motion-failed',
        failureText: 'G-force and impact detection are off',
        watch: (...callbacks) => motion.watch(...callbacks),
      },
      (sample) => {
        heard = true;
        meter.addSample(sample);
        accelerations.emit(sample);
      },
    );
    const cancelCheck = clock.every(SILENCE_CHECK_SEC, () => {
      if (!heard) endReadings();
      heard = false;
    });
    return () => {
      cancelWatch();
      cancelCheck();
      endReadings();
    };
  });

  const runLocation = createToggle(() => {
    const cancel = watchFixes(false);
    return () => {
      cancel();
      cancelVerdict?.();
      cleaner.flush();
      forgetPosition();
    };
  });

  const runBackground = createToggle(() => watchFixes(true));

  function align() {
    const driving = holds.drive.held.get();
    const wanted = driving || holds.display.held.get();
    const permission = permissions.status.get().location;
    const allowed = permission === 'granted' || permission === 'approximate';
    runMotion(wanted);
    runLocation(wanted && allowed);
    // Android lets background location begin only in the foreground.
    if (!driving || !allowed) runBackground(false);
    else if (system.foreground.get()) runBackground(true);
  }

  for (const source of [
    holds.display.held,
    holds.drive.held,
    permissions.status,
    system.foreground,
  ]) {
    source.subscribe(align);
  }

  return {
    hold: (purpose) => holds[purpose].take(),
    fixes,
    trackFixes,
    accelerations,
    gReadings,
    gEvents,
    position,
    gForce,
    flush() {
      cleaner.flush();
      meter.flush();
    },
  };
}
