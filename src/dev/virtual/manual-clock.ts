import { setImmediate } from 'node:timers/promises';

import type { Clock } from '@/utils/clock';
import type { Cancel } from '@/utils/observable';

export type ManualClock = Clock & {
  /** Runs the timers that fall due, in order, and lets each one's promises settle. */
  advance(sec: number): Promise<void>;
  /** As a sleeping phone does: the uptime and the wall clock go on; `nowSec` and timers do not. */
  sleep(sec: number): void;
  /** Sets the wall clock and zone, as a user or the network may; `nowSec` is untouched. */
  setWallClock(epochMs: number, utcOffsetMin?: number): void;
};

type Timer = { dueSec: number; everySec: number | null; run(): void };

export function createManualClock(startEpochMs = Date.UTC(2027, 0, 4, 8)): ManualClock {
  const timers = new Set<Timer>();
  let nowSec = 0;
  let zeroEpochMs = startEpochMs;
  let zeroUptimeSec = startEpochMs / 1000;
  let offsetMin = 0;

  function add(timer: Timer): Cancel {
    timers.add(timer);
    return () => void timers.delete(timer);
  }

  function firstDueBy(sec: number): Timer | null {
    let first: Timer | null = null;
    for (const timer of timers) {
      if (timer.dueSec <= sec && (!first || timer.dueSec < first.dueSec)) first = timer;
    }
    return first;
  }

  return {
    nowSec: () => nowSec,
    uptimeSec: () => zeroUptimeSec + nowSec,
    epochMs: () => Math.round(zeroEpochMs + nowSec * 1000),
    utcOffsetMin: () => offsetMin,
    after: (sec, run) => add({ dueSec: nowSec + Math.max(0, sec), everySec: null, run }),
    every: (sec, run) => add({ dueSec: nowSec + sec, everySec: sec, run }),
    sleep(sec) {
      zeroUptimeSec += sec;
      zeroEpochMs += sec * 1000;
    },
    setWallClock(epochMs, utcOffsetMin = offsetMin) {
      zeroEpochMs = epochMs - nowSec * 1000;
      offsetMin = utcOffsetMin;
    },
    async advance(sec) {
      const endSec = nowSec + sec;
      await setImmediate();
      for (let timer = firstDueBy(endSec); timer; timer = firstDueBy(endSec)) {
        nowSec = timer.dueSec;
        if (timer.everySec === null) timers.delete(timer);
        else timer.dueSec += timer.everySec;
        timer.run();
        await setImmediate();
      }
      nowSec = endSec;
    },
  };
}
