import type { Cancel } from './observable';

export type Clock = {
  /** Monotonic seconds. Every `atSec` in the app is on this clock. */
  nowSec(): number;
  epochMs(): number;
  /** Minutes east of UTC. */
  utcOffsetMin(): number;
  after(sec: number, run: () => void): Cancel;
  every(sec: number, run: () => void): Cancel;
};

export const systemClock: Clock = {
  nowSec: () => performance.now() / 1000,
  epochMs: () => Date.now(),
  utcOffsetMin: () => 0 - new Date().getTimezoneOffset(),
  after(sec, run) {
    const timer = setTimeout(run, sec * 1000);
    return () => clearTimeout(timer);
  },
  every(sec, run) {
    const timer = setInterval(run, sec * 1000);
    return () => clearInterval(timer);
  },
};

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
