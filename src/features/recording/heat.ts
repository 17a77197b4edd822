import type { Core } from '@/features/core';
import { createToggle } from '@/utils/holds';
import { createObservable, type Observable, watch } from '@/utils/observable';

const COOL_DOWN_SEC = 5 * 60;
const NOTICE_ID = 'heat';

/** True from a thermal state above "serious" until the phone has been below it for five minutes. */
export function watchOverheating({
  clock,
  notices,
  system,
}: Pick<Core, 'clock' | 'notices' | 'system'>): Observable<boolean> {
  const overheated = createObservable(false);
  const setCooling = createToggle(() => clock.after(COOL_DOWN_SEC, () => overheated.set(false)));

  overheated.subscribe((hot) => {
    if (!hot) return notices.withdraw(NOTICE_ID);
    notices.post({
      id: NOTICE_ID,
      tone: 'warning',
      text: 'The phone is too hot. Recording at Low resolution until it cools down.',
    });
  });
  watch(system.heat, (heat) => {
    if (heat === 'critical') overheated.set(true);
    setCooling(overheated.get() && (heat === 'nominal' || heat === 'fair'));
  });
  return overheated;
}
