import type { Core } from '@/features/core';
import { failureMessage } from '@/utils/notices';
import type { Cancel } from '@/utils/observable';

const RETRY_SEC = 5;

type Sensor<T> = {
  noticeId: string;
  /** What the driver loses while it fails. */
  failureText: string;
  watch(onValue: (value: T) => void, onError: (error: unknown) => void): Cancel;
};

/** Watches a sensor and restarts it after an error. The notice stands until it delivers again. */
export function keepWatching<T>(
  { clock, notices }: Pick<Core, 'clock' | 'notices'>,
  { noticeId, failureText, watch }: Sensor<T>,
  onValue: (value: T) => void,
): Cancel {
  let failing = false;
  let ended = false;
  let cancelRetry: Cancel | null = null;

  function recover() {
    failing = false;
    notices.withdraw(noticeId);
  }

  function receive(value: T) {
    if (failing) recover();
    onValue(value);
  }

  function fail(error: unknown) {
    if (ended) return notices.failure(failureText)(error);
    // Posted once, so that a notice the driver has closed stays closed.
    if (!failing) {
      notices.post({ id: noticeId, ...failureMessage(failureText, error, 'warning') });
    }
    failing = true;
    cancelRetry ??= clock.after(RETRY_SEC, () => {
      cancelRetry = null;
      cancelWatch();
      cancelWatch = watch(receive, fail);
    });
  }

  let cancelWatch = watch(receive, fail);
  return () => {
    ended = true;
    cancelRetry?.();
    cancelWatch();
    if (failing) recover();
  };
}
