import type { IconName } from '@/components/icon-set';
import type { ThemeColor } from '@/constants/theme';
import { eventsWithin, type Timeline, type TripEvent } from '@/features/timeline/timeline';
import { stretchOf, type Trip } from '@/features/timeline/trip';

type Look = {
  title: string;
  icon: IconName;
  color: ThemeColor;
  /** Where there is no room for all, the higher one is shown. */
  rank: number;
};

/** An event is a row in the list, and a mark on the scrubber and the map. */
export const EVENT_LOOKS: Record<TripEvent['kind'], Look> = {
  impact: { title: 'Impact', icon: 'impact', color: 'accentText', rank: 4 },
  protect: { title: 'Protect pressed', icon: 'protected', color: 'blueText', rank: 3 },
  snapshot: { title: 'Snapshot', icon: 'snapshot', color: 'blueText', rank: 2 },
  hardBrake: { title: 'Hard braking', icon: 'brake', color: 'warningText', rank: 1 },
  hardAccel: { title: 'Hard acceleration', icon: 'accelerate', color: 'warningText', rank: 0 },
  speeding: { title: 'Speeding', icon: 'speeding', color: 'warningText', rank: 0 },
};

export const peakText = (peakG: number): string => `${peakG.toFixed(2)} g`;

/** Its rank, and within a rank its force. */
export function weightOf(event: TripEvent): number {
  return EVENT_LOOKS[event.kind].rank - ('peakG' in event ? 1 / (1 + event.peakG) : 0.5);
}

/** Those of a clip and of the break after it, but not those of a clip that is still being recorded. */
export function eventsOfClip({ events }: Timeline, trip: Trip, index: number): TripEvent[] {
  const { id } = trip.clips[index];
  return eventsWithin(events, stretchOf(trip, index)).filter(
    ({ clipId, tripSec }) => clipId === id || tripSec <= trip.toSec,
  );
}

/** The `count` weightiest, in their order. */
export function weightiest(events: TripEvent[], count: number): TripEvent[] {
  if (events.length <= count) return events;
  const weights = events.map(weightOf);
  const sorted = Float64Array.from(weights).sort();
  const least = sorted[sorted.length - count];
  let tiesLeft = sorted.lastIndexOf(least) - (sorted.length - count) + 1;
  return events.filter(
    (_, index) => weights[index] > least || (weights[index] === least && tiesLeft-- > 0),
  );
}
