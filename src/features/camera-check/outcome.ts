/** One part of the test may fail and leave the others standing. */
export type Outcome<T> = { value: T } | { error: unknown };

export function attempt<T>(work: () => Promise<T>): Promise<Outcome<T>> {
  return work().then(
    (value) => ({ value }),
    (error) => ({ error }),
  );
}
