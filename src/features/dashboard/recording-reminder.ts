import type { Core } from '@/features/core';
import type { Recording } from '@/features/recording/recording.types';

/** Faster than anybody walks or parks, for long enough to be no slip of the GPS. */
const DRIVING_MPS = 6;
const DRIVING_SEC = 5;
/** Standing for this long ends a drive. */
const PARKED_SEC = 180;
const SHOWN_SEC = 20;
const NOTICE_ID = 'not-recording';

/**
 * Says once in each drive that nothing is being recorded. A driver who stopped recording in this
 * drive, or heard it stop, knows already.
 */
export function remindToRecord(
  { clock, notices, telemetry }: Pick<Core, 'clock' | 'notices' | 'telemetry'>,
  recording: Pick<Recording, 'status' | 'start'>,
): void {
  let knows = false;
  let lastActiveSec = -Infinity;
  let fastSinceSec: number | null = null;

  recording.status.subscribe(() => {
    knows = true;
    lastActiveSec = clock.nowSec();
    notices.withdraw(NOTICE_ID);
  });

  telemetry.position.subscribe((fix) => {
    if (!fix || (fix.speedMps ?? 0) < DRIVING_MPS) {
      fastSinceSec = null;
      return;
    }
    if (fix.atSec - lastActiveSec >= PARKED_SEC) knows = false;
    lastActiveSec = fix.atSec;
    fastSinceSec ??= fix.atSec;
    const unrecorded = recording.status.get().kind === 'idle';
    if (knows || !unrecorded || fix.atSec - fastSinceSec < DRIVING_SEC) return;
    knows = true;
    notices.post({
      id: NOTICE_ID,
      urgency: 'urgent',
      tone: 'warning',
      text: 'This drive is not being recorded.',
      ends: { afterSec: SHOWN_SEC },
      action: { label: 'Record now', run: recording.start },
    });
  });
}
