import type { Core } from '@/features/core';
import { createToggle } from '@/utils/holds';
import { createObservable, type Observable, watch } from '@/utils/observable';

import type { Recording } from './recording.types';
import { isOnTrip } from './trip-phase';

const COOL_DOWN_SEC = 5 * 60;
const NOTICE_ID = 'heat';

/** True from a thermal state above "serious" until the phone has been below it for five minutes. */
export function watchOverheating({
  clock,
  system,
}: Pick<Core, 'clock' | 'system'>): Observable<boolean> {
  const overheated = createObservable(false);
  const setCooling = createToggle(() => clock.after(COOL_DOWN_SEC, () => overheated.set(false)));
  watch(system.heat, (heat) => {
    if (heat === 'critical') overheated.set(true);
    setCooling(overheated.get() && (heat === 'nominal' || heat === 'fair'));
  });
  return overheated;
}

/** Heard once on each trip that the heat touches. Between trips it only waits on Record. */
export function tellOfOverheating(
  { notices }: Pick<Core, 'notices'>,
  overheated: Observable<boolean>,
  status: Recording['status'],
): void {
  const urgency = createObservable<'urgent' | 'quiet' | null>(null);
  urgency.subscribe((now) => {
    if (!now) return notices.withdraw(NOTICE_ID);
    notices.post({
      id: NOTICE_ID,
      tone: 'warning',
      urgency: now,
      text: 'The phone is too hot. Video is held to Low resolution until it cools down.',
    });
  });
  const follow = (): void =>
    urgency.set(overheated.get() ? (isOnTrip(status.get()) ? 'urgent' : 'quiet') : null);
  status.subscribe(follow);
  watch(overheated, follow);
}
