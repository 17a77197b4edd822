import type { CameraSetup } from '@/device/camera/camera.types';
import type { Core } from '@/features/core';
import { failureMessage } from '@/utils/notices';
import type { Observable } from '@/utils/observable';

/** At this speed the phone is in its mount and sees the road, not a lap or a garage wall. */
const DRIVING_MPS = 7;
/** Focusing again ends a lock that caught a wiper, and follows a lens that drifts as it warms. */
const HOLD_SEC = 120;
const RETRY_SEC = 10;
const FAILURES_TOLD = 3;
const NOTICE_ID = 'focus';

/** Left to itself, the camera hunts between the road and the rain on the windscreen. */
export function keepFocusOnRoad(
  { camera, clock, notices, telemetry }: Pick<Core, 'camera' | 'clock' | 'notices' | 'telemetry'>,
  setup: Observable<CameraSetup | null>,
): void {
  let dueSec = -Infinity;
  let failures = 0;

  // A camera that opens again has forgotten its focus.
  setup.subscribe(() => (dueSec = -Infinity));

  telemetry.fixes.subscribe(async ({ trusted, speedMps }) => {
    const focused = setup.get();
    if (!focused || !trusted || (speedMps ?? 0) < DRIVING_MPS || clock.nowSec() < dueSec) return;
    dueSec = clock.nowSec() + HOLD_SEC;
    try {
      await camera.holdFocus();
      failures = 0;
      notices.withdraw(NOTICE_ID);
    } catch (error) {
      // Closing the camera cancels its focusing.
      if (setup.get() !== focused) return;
      if (++failures < FAILURES_TOLD) dueSec = clock.nowSec() + RETRY_SEC;
      if (failures !== FAILURES_TOLD) return;
      notices.post({
        id: NOTICE_ID,
        ends: 'nextTrip',
        ...failureMessage(
          'The focus cannot be held, so rain may blur the picture',
          error,
          'warning',
        ),
      });
    }
  });
}
