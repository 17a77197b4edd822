import type { TrackPoint } from '@/db/schema';
import { isTrusted } from '@/utils/geo';

import { createForceLog } from './forces';
import { createTimeline, type Timeline } from './timeline';
import { createTrip } from './trip';

/** The timeline of a video that is no stored clip. It knows this track, and no clock, G or events. */
export function timelineOf(
  track: Omit<TrackPoint, 'clipId'>[],
  durationSec = track.at(-1)?.tSec ?? 0,
): Timeline {
  const trip = createTrip('trip', [
    {
      id: 'clip',
      filePath: '',
      tripSec: 0,
      durationSec,
      startedAt: new Date(0).toISOString(),
      utcOffsetMin: 0,
      gapSec: null,
      state: 'saved',
      endReason: 'stop',
      interruptedBy: null,
    },
  ])!;
  const fixes = track
    .filter(({ accuracyM, impossible }) => !impossible && isTrusted(accuracyM))
    .map((point) => ({ ...point, tripSec: point.tSec }));
  return createTimeline(trip, trip, { fixes, events: [], forces: createForceLog(async () => []) });
}
