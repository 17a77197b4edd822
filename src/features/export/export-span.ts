import { clockAt, lengthText } from '@/features/timeline/clip-time';
import { type Seam, seamText } from '@/features/timeline/seams';
import type { TripEvent } from '@/features/timeline/timeline';
import {
  holds,
  positionAt,
  type Span,
  spanOf,
  type Trip,
  type TripClip,
} from '@/features/timeline/trip';

/** What police ask for on each side of an incident, and what an impact protects. */
const INCIDENT_SIDE_SEC = 120;
/** A clip that reaches less far into a span has no frame in it. */
const SLIVER_SEC = 0.04;
/** Less than this at an end of a span is not worth a word. */
const SHORTFALL_SEC = 1;

/** The moment that an incident is about. */
export type Focus = { kind: 'impact' | 'protect' | 'playhead'; tripSec: number };

export function spanAround(tripSec: number, sideSec = INCIDENT_SIDE_SEC): Span {
  return { fromSec: tripSec - sideSec, toSec: tripSec + sideSec };
}

export function overlapOf(a: Span, b: Span): Span {
  return { fromSec: Math.max(a.fromSec, b.fromSec), toSec: Math.min(a.toSec, b.toSec) };
}

export const lengthOf = ({ fromSec, toSec }: Span): number => toSec - fromSec;

export function clipsIn({ clips }: Trip, span: Span): TripClip[] {
  return clips.filter((clip) => lengthOf(overlapOf(spanOf(clip), span)) > SLIVER_SEC);
}

/** From the first frame in the span to the last. Null where nothing was filmed. */
export function filmedPartOf(trip: Trip, span: Span): Span | null {
  const clips = clipsIn(trip, span);
  if (!clips.length) return null;
  return overlapOf(span, {
    fromSec: clips[0].tripSec,
    toSec: spanOf(clips[clips.length - 1]).toSec,
  });
}

/** The nearest impact in the clip or within an incident's reach; else such a press of Protect; else the playhead. */
export function focusOf(events: TripEvent[], clip: TripClip, playheadSec: number): Focus {
  const awaySec = ({ tripSec }: TripEvent): number => Math.abs(tripSec - playheadSec);
  for (const kind of ['impact', 'protect'] as const) {
    const [nearest] = events
      .filter((event) => event.kind === kind)
      .filter((event) => awaySec(event) <= INCIDENT_SIDE_SEC || holds(spanOf(clip), event.tripSec))
      .sort((a, b) => awaySec(a) - awaySec(b));
    if (nearest) return { kind, tripSec: nearest.tripSec };
  }
  return { kind: 'playhead', tripSec: playheadSec };
}

/** What the clock in the car showed. */
export function timeText(trip: Trip, tripSec: number, format = 'HH:mm:ss'): string {
  const { clip, tSec } = positionAt(trip, tripSec);
  return clockAt(clip, tSec).format(format);
}

export function seamsIn({ seams }: Trip, span: Span): Seam[] {
  return seams.filter(({ fromSec, toSec }) => toSec > span.fromSec && fromSec < span.toSec);
}

/** A sentence for each part of the span that has no video, and for each change of the clock. */
export function gapsIn(trip: Trip, span: Span): string[] {
  const endSec = spanOf(trip.clips[trip.clips.length - 1]).toSec;
  const gaps = seamsIn(trip, span)
    .filter(({ kind, clockNote }) => kind !== 'split' || clockNote)
    .map((seam) => `At ${timeText(trip, seam.fromSec)}: ${seamText(seam)}.`);
  if (trip.fromSec - span.fromSec >= SHORTFALL_SEC) {
    gaps.unshift(`No video before ${timeText(trip, trip.fromSec)}. ${trip.beginning}.`);
  }
  if (span.toSec - endSec >= SHORTFALL_SEC) {
    gaps.push(`No video after ${timeText(trip, endSec)}. ${trip.ending}.`);
  }
  return gaps;
}

/** Warns where a clip alone would cut an impact short, and the trip has more. */
export function cutShortText(trip: Trip, clip: TripClip, { kind, tripSec }: Focus): string | null {
  const own = spanOf(clip);
  const wanted = filmedPartOf(trip, spanAround(tripSec));
  if (kind !== 'impact' || !wanted) return null;
  if (!holds(own, tripSec)) return 'The impact is not in this clip. Incident has it.';
  const [beforeSec, afterSec] = [tripSec - own.fromSec, own.toSec - tripSec];
  const [moreBefore, moreAfter] = [own.fromSec - wanted.fromSec, wanted.toSec - own.toSec].map(
    (sec) => sec >= SHORTFALL_SEC,
  );
  if (moreAfter && (afterSec < beforeSec || !moreBefore)) {
    return `This clip ends ${lengthText(afterSec)} after the impact. Incident has more.`;
  }
  return moreBefore
    ? `This clip begins ${lengthText(beforeSec)} before the impact. Incident has more.`
    : null;
}
