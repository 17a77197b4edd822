let report = (error: unknown): void => {
  throw error;
};

/** Names who tells the driver. Until then, nothing is contained. */
export function onContainedFault(handler: (error: unknown) => void): void {
  report = handler;
}

/**
 * Runs a listener or a timer's callback. What it throws reaches neither the other listeners nor
 * the native callback behind it, where a release build would die, and the recording with it.
 */
export function contain<T>(call: (value: T) => void, value: T): void {
  try {
    call(value);
  } catch (error) {
    report(error);
  }
}
