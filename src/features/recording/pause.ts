import type { Interruption } from '@/db/schema';
import { INTERRUPTIONS } from '@/features/timeline/interruptions';
import { reasonOf } from '@/utils/errors';
import type { Message } from '@/utils/notices';

/** Before each new try after a camera fault. When they run out, the driver must resume. */
const RETRY_DELAYS_SEC = [0.5, 1, 2, 5, 10, 20, 30];

/** A call that leaves the app in front is waited out this long; then recording goes on, silent. */
const CALL_WAIT_SEC = 5;

type Break = {
  by: Interruption;
  cause?: unknown;
  /** The microphone was in use, so a failure of the camera may really be its. */
  withAudio?: boolean;
};

export type Pause = Break & {
  /** Whether recording goes on by itself. */
  resuming: boolean;
  /** Null: once the app is in front. */
  resumeInSec: number | null;
};

/** What follows an interruption. `faults` counts the camera faults in a row before this one. */
export function pauseAfter(interruption: Break, autoResume: boolean, faults: number): Pause {
  switch (interruption.by) {
    case 'heat':
      return { ...interruption, resuming: true, resumeInSec: 0 };
    case 'call':
      return { ...interruption, resuming: autoResume, resumeInSec: CALL_WAIT_SEC };
    case 'camera':
    case 'stall': {
      const resuming =
        faults < RETRY_DELAYS_SEC.length && (autoResume || interruption.by === 'stall');
      return { ...interruption, resuming, resumeInSec: resuming ? RETRY_DELAYS_SEC[faults] : null };
    }
    default:
      return { ...interruption, resuming: autoResume, resumeInSec: null };
  }
}

function withReason(what: string, { by, cause, withAudio }: Break): string {
  const reason = cause ? reasonOf(cause) : null;
  if (reason) return `${what}. ${reason}`;
  const mayBeMicrophone = by === 'camera' && withAudio;
  return `${what}: ${mayBeMicrophone ? 'the camera or the microphone failed' : INTERRUPTIONS[by]}.`;
}

export function pauseMessage(pause: Pause): Message {
  const { cause, resuming } = pause;
  return resuming
    ? { tone: 'warning', cause, text: withReason('Recording is interrupted', pause) }
    : { tone: 'error', cause, text: withReason('Recording has stopped', pause) };
}

export function resumedText(pause: Pause): string {
  return withReason('Recording again after a break', pause);
}
