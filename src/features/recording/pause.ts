import type { Interruption } from '@/db/schema';
import { messageOf } from '@/utils/errors';
import type { Message } from '@/utils/notices';

/** Before each new try after a camera fault. When they run out, the driver must resume. */
const RETRY_DELAYS_SEC = [0.5, 1, 2, 5, 10, 20, 30];

/** A call that leaves the app in front is waited out this long; then recording goes on, silent. */
const CALL_WAIT_SEC = 5;

export type Pause = {
  by: Interruption;
  /** Whether recording goes on by itself. */
  resuming: boolean;
  /** Null: on the return to the foreground. */
  resumeInSec: number | null;
};

/** What follows an interruption. `faults` counts the camera faults in a row before this one. */
export function pauseAfter(by: Interruption, autoResume: boolean, faults: number): Pause {
  switch (by) {
    case 'heat':
      return { by, resuming: true, resumeInSec: 0 };
    case 'call':
      return { by, resuming: autoResume, resumeInSec: CALL_WAIT_SEC };
    case 'camera':
    case 'stall': {
      const resuming = faults < RETRY_DELAYS_SEC.length && (autoResume || by === 'stall');
      return { by, resuming, resumeInSec: resuming ? RETRY_DELAYS_SEC[faults] : null };
    }
    default:
      return { by, resuming: autoResume, resumeInSec: null };
  }
}

const CAUSES: Record<Interruption, string> = {
  call: 'a call came in',
  background: 'the app left the screen',
  camera: 'the camera failed',
  stall: 'the video stopped growing',
  heat: 'the phone is too hot',
  shutdown: 'the app was closed',
};

export function pauseMessage({ by, resuming }: Pause, cause: unknown): Message {
  const why = cause ? messageOf(cause).replace(/\.$/, '') : CAUSES[by];
  return resuming
    ? { tone: 'warning', text: `Recording was interrupted: ${why}.` }
    : { tone: 'error', text: `Recording has stopped: ${why}.` };
}
