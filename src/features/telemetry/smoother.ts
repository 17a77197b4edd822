import type { Mount } from './mount';
import type { GReading } from './telemetry.types';
import type { Tick } from './ticks';
import { distanceBetween, dot } from './vector';

/** Ticks on each side of a reading: a mean over 0.5 s in a firm mount, 1.5 s in a shaking one. */
const MIN_REACH_TICKS = 2;
const MAX_REACH_TICKS = 7;
/** The reach grows by one tick for each such mean change between ticks. */
const SHAKE_PER_TICK_G = 0.035;

/** In the car's frame. `upG` includes gravity. */
export type SmoothedPull = GReading & { upG: number };

type Entry = SmoothedPull & { tick: Tick; changeG: number };

export type Smoother = {
  add(tick: Tick, mount: Mount): void;
  /** Looks again at the ticks still held, some of which were taken in the new mount. */
  remount(mount: Mount): void;
  flush(): void;
};

function project(tick: Tick, changeG: number, { forward, right, up }: Mount): Entry {
  return {
    tick,
    changeG,
    atSec: tick.atSec,
    longG: dot(tick, forward),
    latG: dot(tick, right),
    upG: dot(tick, up),
  };
}

function meanAround(entries: Entry[], index: number, shakeG: number): SmoothedPull {
  const reach = Math.max(MIN_REACH_TICKS, Math.round(shakeG / SHAKE_PER_TICK_G));
  const from = Math.max(0, index - reach);
  const to = Math.min(entries.length, index + reach + 1);
  let longG = 0;
  let latG = 0;
  let upG = 0;
  for (let at = from; at < to; at++) {
    const entry = entries[at];
    longG += entry.longG;
    latG += entry.latG;
    upG += entry.upG;
  }
  const count = to - from;
  const { atSec } = entries[index];
  return { atSec, longG: longG / count, latG: latG / count, upG: upG / count };
}

/** Smooths an unbroken run of ticks. The window is centred: a reading comes late, but keeps its time. */
export function createSmoother(onPull: (pull: SmoothedPull) => void): Smoother {
  let entries: Entry[] = [];
  let next = 0;
  let changeSumG = 0;

  function emitNext() {
    const pull = meanAround(entries, next, changeSumG / entries.length);
    if (next < MAX_REACH_TICKS) next += 1;
    else changeSumG -= entries.shift()!.changeG;
    onPull(pull);
  }

  return {
    add(tick, mount) {
      const changeG = entries.length && distanceBetween(tick, entries[entries.length - 1].tick);
      changeSumG += changeG;
      entries.push(project(tick, changeG, mount));
      if (entries.length > next + MAX_REACH_TICKS) emitNext();
    },
    remount(mount) {
      const sizeG = ({ longG, latG }: Entry) => Math.hypot(longG, latG);
      entries = entries.map((entry) => {
        const anew = project(entry.tick, entry.changeG, mount);
        return sizeG(anew) < sizeG(entry) ? anew : entry;
      });
    },
    flush() {
      while (next < entries.length) emitNext();
    },
  };
}
