import type { Mount } from './mount';
import type { GReading } from './telemetry.types';
import type { Tick } from './ticks';
import { dot, plus, sizeOf } from './vector';

/** Ticks on each side of a reading: a mean over 0.5 s in a firm mount, 1.5 s in a shaking one. */
const MIN_REACH_TICKS = 2;
const MAX_REACH_TICKS = 7;
/** The reach grows by one tick for each such mean change between ticks. */
const SHAKE_PER_TICK_G = 0.035;

type Entry = GReading & { tick: Tick; changeG: number };

export type Smoother = {
  add(tick: Tick, mount: Mount): void;
  /** Looks again at the ticks still held, some of which were taken in the new mount. */
  remount(mount: Mount): void;
  flush(): void;
};

function project(tick: Tick, changeG: number, { forward, right }: Mount): Entry {
  return { tick, changeG, atSec: tick.atSec, longG: dot(tick, forward), latG: dot(tick, right) };
}

function meanAround(entries: Entry[], index: number): GReading {
  let shakeG = 0;
  for (const entry of entries) shakeG += entry.changeG / entries.length;
  const reach = Math.max(MIN_REACH_TICKS, Math.round(shakeG / SHAKE_PER_TICK_G));
  const near = entries.slice(Math.max(0, index - reach), index + reach + 1);
  const reading = { atSec: entries[index].atSec, longG: 0, latG: 0 };
  for (const { longG, latG } of near) {
    reading.longG += longG / near.length;
    reading.latG += latG / near.length;
  }
  return reading;
}

/** Smooths an unbroken run of ticks. The window is centred: a reading comes late, but keeps its time. */
export function createSmoother(onReading: (reading: GReading) => void): Smoother {
  let entries: Entry[] = [];
  let next = 0;

  function emitNext() {
    const reading = meanAround(entries, next);
    if (next < MAX_REACH_TICKS) next += 1;
    else entries.shift();
    onReading(reading);
  }

  return {
    add(tick, mount) {
      const before = entries.at(-1)?.tick ?? tick;
      entries.push(project(tick, sizeOf(plus(tick, before, -1)), mount));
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
