import { unstable_LowPriority, unstable_scheduleCallback } from 'scheduler';

/** A quarter of a display frame, which leaves room for a slow last step. */
const SLICE_MS = 4;

/**
 * Lets waiting events run, such as the camera's at a split. It goes through React's scheduler,
 * since timers stop while Android is paused and React Native's `setImmediate` is a microtask.
 */
export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => unstable_scheduleCallback(unstable_LowPriority, () => resolve()));
}

export type Pacer = {
  /** The work has held the thread for its slice. */
  due(): boolean;
  /** Yields, and begins the next slice. */
  rest(): Promise<void>;
};

/** For long loops: `if (pacer.due()) await pacer.rest();` */
export function createPacer(): Pacer {
  let sinceMs = performance.now();
  return {
    due: () => performance.now() - sinceMs >= SLICE_MS,
    async rest() {
      await yieldToEventLoop();
      sinceMs = performance.now();
    },
  };
}

/** Long work that yields wherever it may pause. */
export type Pausable<T> = Generator<void, T>;

export async function paced<T>(work: Pausable<T>): Promise<T> {
  const pacer = createPacer();
  for (let step = work.next(); ; step = work.next()) {
    if (step.done) return step.value;
    if (pacer.due()) await pacer.rest();
  }
}

/** For commands, where nothing else waits for the thread. */
export function atOnce<T>(work: Pausable<T>): T {
  for (let step = work.next(); ; step = work.next()) if (step.done) return step.value;
}
