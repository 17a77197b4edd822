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
