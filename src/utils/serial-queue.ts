export type SerialQueue = <T>(job: () => Promise<T>) => Promise<T>;

/** Runs jobs one at a time, in order. A job's failure goes to its own caller alone. */
export function createSerialQueue(): SerialQueue {
  let last: Promise<unknown> = Promise.resolve();
  return (job) => {
    const result = last.then(job, job);
    last = result;
    return result;
  };
}

/** Runs `job` one at a time. Calls that pile up behind a run share the next one. */
export function coalesce<T>(job: () => Promise<T>, queue = createSerialQueue()): () => Promise<T> {
  let waiting: Promise<T> | null = null;
  return () =>
    (waiting ??= queue(() => {
      waiting = null;
      return job();
    }));
}
