import type { Sound } from '@/device/sound/sound.types';
import type { RecordingStatus } from '@/features/recording/recording.types';
import { isOnTrip } from '@/features/recording/trip-phase';
import { failureMessage, type Notices } from '@/utils/notices';
import type { Observable } from '@/utils/observable';

const SILENCE_NOTICE_ID = 'silence';

/** Plays what notices ask for. A tone that fails must not hide the notice that it was to announce. */
export function soundAlarms(notices: Notices, sound: Sound): void {
  notices.alarms.subscribe((alarm) =>
    sound.play(alarm).then(
      () => notices.withdraw(SILENCE_NOTICE_ID),
      (error) =>
        notices.post({
          id: SILENCE_NOTICE_ID,
          ...failureMessage('A warning tone could not be played', error, 'warning'),
        }),
    ),
  );
}

/** A trip that is resumed is not a new one. */
export function endNoticesAtTripStart(notices: Notices, status: Observable<RecordingStatus>): void {
  let onTrip = false;
  status.subscribe((now) => {
    if (!onTrip && now.kind === 'starting') notices.noteTripStart();
    onTrip = isOnTrip(now);
  });
}
