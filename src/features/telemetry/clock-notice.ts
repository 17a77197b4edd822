import { clockErrorText } from '@/utils/format';
import type { Notices } from '@/utils/notices';
import type { Listenable } from '@/utils/observable';

import type { Fix } from './telemetry.types';

/** A smaller error is kept with the clip, but is not worth the driver's attention. */
const WRONG_CLOCK_SEC = 60;
const NOTICE_ID = 'clock-wrong';

/** Tells the driver once, and takes it back when the clock is put right. */
export function warnOfWrongClock(notices: Notices, fixes: Listenable<Fix>): void {
  let wasWrong = false;
  fixes.subscribe(({ clockErrorSec }) => {
    const isWrong = Math.abs(clockErrorSec) >= WRONG_CLOCK_SEC;
    if (isWrong === wasWrong) return;
    wasWrong = isWrong;
    if (!isWrong) return notices.withdraw(NOTICE_ID);
    notices.post({
      id: NOTICE_ID,
      tone: 'warning',
      text: `The phone's clock is ${clockErrorText(clockErrorSec)}, and clips are stamped by it. Set the date and time in the phone's settings.`,
    });
  });
}
