import type { GpsMotion } from './gps-motion';
import { type Mount, mountOf } from './mount';
import { isClearlyReseated, isLikelyReseated } from './reseating';
import { type Tick, TICK_HZ } from './ticks';
import { createTiltFilter } from './tilt-filter';
import { dot, meanOf, plus, sizeOf, type Vector } from './vector';

/** A road's slope changes faster than its bank. */
const SLOPE_WANDER_G = 0.01;
const BANK_WANDER_G = 0.005;
/** Phones report speed and heading about this late. */
const GPS_LAG_SEC = 0.4;
const GPS_SILENCE_SEC = 3;
const HISTORY_TICKS = 8 * TICK_HZ;
/** The share of a span that ticks must cover. */
const MIN_COVER_SHARE = 0.7;
/** The sensor's scale error is learned over about 20 s, and is never larger than this. */
const SCALE_GAIN = 0.05;
const MAX_SCALE_ERROR_G = 0.1;
/** Less than this is a fall, and has no direction worth following. */
const MIN_GRAVITY_G = 0.5;
/** A clear turn of the phone is followed before smoothing lets it out as a brake. */
const CLEAR_RESEAT_TICKS = 8;
const LIKELY_RESEAT_SEC = 5;

export type Gravity = {
  /** Null until a tick has shown where up is. */
  mount(): Mount | null;
  /** How strong this sensor reads gravity: near 1. */
  sizeG(): number;
  /** True when this tick has put the mount somewhere new. */
  addTick(tick: Tick): boolean;
  /** About once a second. */
  addMotion(motion: GpsMotion): void;
  /** The accelerometer was silent, and the phone may have been moved meanwhile. */
  restart(): void;
};

/**
 * Follows the direction of gravity: once a second, the mean reading less the acceleration that
 * GPS saw. That takes road slope out too. Without GPS it is a slow mean of the calm moments.
 */
export function createGravity(): Gravity {
  const pitch = createTiltFilter(SLOPE_WANDER_G);
  const roll = createTiltFilter(BANK_WANDER_G);
  let mount: Mount | null = null;
  let mountBefore: Mount | null = null;
  let gravityG = 1;
  let history: Tick[] = [];
  let tickCount = 0;
  let lastGpsSec = -Infinity;
  let clearTicks = 0;
  let likelySec = 0;

  function seat(gravity: Vector) {
    if (sizeOf(gravity) > MIN_GRAVITY_G) mount = mountOf(gravity);
  }

  function forgetTilt() {
    pitch.reset();
    roll.reset();
    history = [];
    clearTicks = likelySec = 0;
  }

  function learn({ fromSec, toSec, longG, latG }: GpsMotion) {
    const ticks = history.filter(({ atSec }) => atSec > fromSec && atSec <= toSec);
    if (!mount || ticks.length < MIN_COVER_SHARE * (toSec - fromSec) * TICK_HZ) return;
    const { up, forward, right } = mount;
    const reading = meanOf(ticks);
    const unexplained = plus(plus(reading, forward, -(longG ?? 0)), right, -(latG ?? 0));

    likelySec = isLikelyReseated(unexplained, up, gravityG) ? likelySec + 1 : 0;
    if (likelySec >= LIKELY_RESEAT_SEC) {
      seat(unexplained);
      return forgetTilt();
    }
    const pitched = plus(up, forward, pitch.correction(dot(reading, forward), longG));
    seat(plus(pitched, right, roll.correction(dot(reading, right), latG)));
    const verticalG = dot(reading, up);
    if (Math.abs(verticalG - 1) < MAX_SCALE_ERROR_G)
      gravityG += SCALE_GAIN * (verticalG - gravityG);
  }

  /** The first second's mean is gravity, unless it fits the mount from before the silence. */
  function settle() {
    const reading = meanOf(history);
    if (mountBefore && !isLikelyReseated(reading, mountBefore.up, gravityG)) mount = mountBefore;
    else seat(reading);
  }

  return {
    mount: () => mount,
    sizeG: () => gravityG,
    addTick(tick) {
      history.push(tick);
      if (history.length > HISTORY_TICKS) history.shift();
      tickCount += 1;
      if (tickCount <= TICK_HZ || !mount) {
        settle();
        return true;
      }
      clearTicks = isClearlyReseated(tick, mount.up, gravityG) ? clearTicks + 1 : 0;
      if (clearTicks >= CLEAR_RESEAT_TICKS) {
        seat(meanOf(history.slice(-CLEAR_RESEAT_TICKS / 2)));
        forgetTilt();
        return true;
      }
      if (tickCount % TICK_HZ === 0 && tick.atSec - lastGpsSec > GPS_SILENCE_SEC) {
        learn({ fromSec: tick.atSec - 1, toSec: tick.atSec, longG: null, latG: null });
      }
      return false;
    },
    addMotion({ fromSec, toSec, longG, latG }) {
      lastGpsSec = toSec;
      learn({ fromSec: fromSec - GPS_LAG_SEC, toSec: toSec - GPS_LAG_SEC, longG, latG });
    },
    restart() {
      mountBefore = mount;
      tickCount = 0;
      forgetTilt();
    },
  };
}
