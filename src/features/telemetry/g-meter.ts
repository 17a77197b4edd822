import type { Acceleration } from '@/device/sensors/motion.types';

import { createExcursionWatch } from './excursions';
import { type GpsMotion, motionBetween } from './gps-motion';
import { createGravity } from './gravity';
import { createImpactWatch } from './impacts';
import { createSagFilter } from './mount-sag';
import { createSmoother, type Smoother } from './smoother';
import type { Fix, GExcursion, GReading } from './telemetry.types';
import { createTicker, type Tick } from './ticks';

/** The lower end keeps a brake that hovers at the threshold from counting twice. */
const HARD_RULE = { startG: 0.45, endG: 0.4, quietSec: 0.15 };
/** Nothing is interpolated across a longer silence. */
const MAX_SAMPLE_GAP_SEC = 1.5;
/** Phones repeat a speed or heading now and then, so motion is measured over two intervals. */
const MOTION_FIXES = 2;

export type GMeter = {
  addSample(sample: Acceleration): void;
  /** Takes trusted fixes. */
  addFix(fix: Fix): void;
  flush(): void;
};

type Outputs = {
  newId(): string;
  onReading(reading: GReading): void;
  onExcursion(excursion: GExcursion): void;
};

export function createGMeter({ newId, onReading, onExcursion }: Outputs): GMeter {
  const gravity = createGravity();
  const watchImpact = createImpactWatch(newId, onExcursion);
  const watchBrake = createExcursionWatch({ ...HARD_RULE, kind: 'hardBrake' }, newId, onExcursion);
  const watchAccel = createExcursionWatch({ ...HARD_RULE, kind: 'hardAccel' }, newId, onExcursion);
  let run: { add(sample: Acceleration): void; smoother: Smoother } | null = null;
  let lastSampleSec = -Infinity;
  let waiting: Acceleration | null = null;
  let wasImpact = false;
  const recent: Fix[] = [];
  let latestMotion: GpsMotion | null = null;

  function startRun(first: Acceleration) {
    run?.smoother.flush();
    gravity.restart();
    const withoutSag = createSagFilter();
    const smoother = createSmoother((pull) => {
      const { atSec, latG } = pull;
      const longG = withoutSag(pull, gravity.sizeG(), latestMotion);
      onReading({ atSec, longG, latG });
      watchBrake(atSec, -longG);
      watchAccel(atSec, longG);
    });
    function onTick(tick: Tick) {
      const moved = gravity.addTick(tick);
      const mount = gravity.mount();
      if (!mount) return;
      if (moved) smoother.remount(mount);
      smoother.add(tick, mount);
    }
    run = { add: createTicker(first, onTick), smoother };
  }

  function takeWaiting(): void {
    const sample = waiting;
    waiting = null;
    if (!sample || sample.atSec <= lastSampleSec) return;
    if (run && sample.atSec - lastSampleSec <= MAX_SAMPLE_GAP_SEC) run.add(sample);
    else startRun(sample);
    lastSampleSec = sample.atSec;
  }

  return {
    addSample(sample) {
      if (!Number.isFinite(sample.atSec + sample.x + sample.y + sample.z)) return;
      // An impact has its own event. Left in, it would also read as a brake and bend gravity; so
      // would its flanks, the samples on each side of it. Each sample therefore waits for the next.
      const isImpact = watchImpact(sample, gravity.mount()?.up);
      if (!isImpact) takeWaiting();
      waiting = isImpact || wasImpact ? null : sample;
      wasImpact = isImpact;
    },
    addFix(fix) {
      const motion = recent.length && motionBetween(recent[0], fix);
      if (motion) gravity.addMotion(motion);
      latestMotion = recent.length ? motionBetween(recent[recent.length - 1], fix) : null;
      recent.push(fix);
      if (recent.length > MOTION_FIXES) recent.shift();
    },
    flush() {
      takeWaiting();
      run?.smoother.flush();
    },
  };
}
