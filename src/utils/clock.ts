import { contain } from './contain';
import type { Cancel } from './observable';

export type Clock = {
  /** Monotonic seconds. Every `atSec` in the app is on this clock. */
  nowSec(): number;
  /** Monotonic too, but it counts the time that the phone sleeps, and outlasts the app. */
  uptimeSec(): number;
  /** The wall clock, which may step at any time. It only labels. */
  epochMs(): number;
  /** Minutes east of UTC. */
  utcOffsetMin(): number;
  after(sec: number, run: () => void): Cancel;
  every(sec: number, run: () => void): Cancel;
};

export const systemClock: Clock = {
  nowSec: () => performance.now() / 1000,
  uptimeSec: () => (performance.timeOrigin + performance.now()) / 1000,
  epochMs: () => Date.now(),
  utcOffsetMin: () => 0 - new Date().getTimezoneOffset(),
  after(sec, run) {
    const timer = setTimeout(() => contain(run, undefined), sec * 1000);
    return () => clearTimeout(timer);
  },
  every(sec, run) {
    const timer = setInterval(() => contain(run, undefined), sec * 1000);
    return () => clearInterval(timer);
  },
};

/** A moment that can be stored, and measured from after a relaunch. */
export type Instant = { uptimeSec: number; epochMs: number };

/** `atSec` must not lie before the phone's last sleep. */
export function instantAt(clock: Clock, atSec: number): Instant {
  const agoSec = clock.nowSec() - atSec;
  return {
    uptimeSec: clock.uptimeSec() - agoSec,
    epochMs: Math.round(clock.epochMs() - agoSec * 1000),
  };
}

/**
 * By the uptime, unless the phone may have restarted since: only the wall clock bridges a restart.
 * Infinity when neither can tell.
 */
export function secondsSince(clock: Clock, then: Instant): number {
  const uptimeSec = clock.uptimeSec();
  const wallSec = (clock.epochMs() - then.epochMs) / 1000;
  if (wallSec >= uptimeSec) return wallSec;
  return uptimeSec >= then.uptimeSec ? uptimeSec - then.uptimeSec : Infinity;
}

/** Rejects with `message` when `work` takes longer than `sec`. */
export function within<T>(
  clock: Clock,
  sec: number,
  message: string,
  work: Promise<T>,
): Promise<T> {
  return new Promise((resolve, reject) => {
    const cancel = clock.after(sec, () => reject(new Error(message)));
    work.then(resolve, reject).finally(cancel);
  });
}
