import type { Clip } from '@/db/schema';
import { createTimeline, type Timeline } from '@/features/timeline/timeline';
import { createTrip, type Span, type TripClip } from '@/features/timeline/trip';

export type Start = Pick<Clip, 'startedAt' | 'utcOffsetMin'>;

/** `lostSec` was recorded after what the file holds. */
export type LooseFile = Pick<Clip, 'filePath' | 'durationSec'> & { lostSec?: number };

/** What is known of a drive, as a trip of files that are no stored clips. They were recorded back to back from its start. */
export function filmedBy(
  drive: Timeline,
  files: LooseFile[],
  { startedAt, utcOffsetMin }: Start,
  span?: Span,
): Timeline {
  let nextSec = 0;
  const clips = files.map(({ lostSec = 0, ...file }, index): TripClip => {
    const tripSec = nextSec;
    nextSec += file.durationSec + lostSec;
    return {
      ...file,
      id: `clip ${index + 1}`,
      tripSec,
      startedAt: new Date(Date.parse(startedAt) + Math.round(tripSec * 1000)).toISOString(),
      utcOffsetMin,
      gapSec: index ? 0 : null,
      state: 'saved',
      endReason: index + 1 < files.length ? 'length' : 'stop',
      interruptedBy: null,
    };
  });
  const trip = {
    ...createTrip('trip', clips)!,
    beginning: 'The clips begin there',
    ending: 'The clips end there',
  };
  return createTimeline(trip, span ?? trip, drive);
}
