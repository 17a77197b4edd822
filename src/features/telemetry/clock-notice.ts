import { countText } from '@/utils/format';
import type { Notices } from '@/utils/notices';
import type { Listenable } from '@/utils/observable';

import type { Fix } from './telemetry.types';

/** A smaller error is kept with the clip, but is not worth the driver's attention. */
const WRONG_CLOCK_SEC = 60;
const NOTICE_ID = 'clock-wrong';

const UNITS = [
  ['year', 365.25 * 86_400],
  ['day', 86_400],
  ['hour', 3600],
  ['minute', 60],
] as const;

/** "7 years behind", "3 minutes ahead". */
function errorText(clockErrorSec: number): string {
  const sizeSec = Math.abs(clockErrorSec);
  const [unit, unitSec] = UNITS.find(([, sec]) => sizeSec >= 0.95 * sec) ?? UNITS[3];
  const size = countText(Math.round(sizeSec / unitSec), unit);
  return `${size} ${clockErrorSec > 0 ? 'behind' : 'ahead of'}`;
}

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
      text: `The phone's clock is ${errorText(clockErrorSec)} GPS time, and clips are stamped by it. Set the date and time in the phone's settings.`,
    });
  });
}
