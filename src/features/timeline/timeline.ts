import type { Database } from '@/db/database';
import {
  LATEST_SAMPLE_SEC,
  readEvents,
  readFixes,
  readForces,
  type TripEvent,
} from '@/db/timeline';
import { countUpTo } from '@/utils/numbers';

import { epochMsAt, wholeMs } from './clip-time';
import { RUN_UP_SEC } from './contact-speed';
import { createForceLog, type ForceLog, type GForces } from './forces';
import {
  CONTACT_SEC,
  createTrack,
  type Fix,
  fixesWithin,
  isBridged,
  MAX_BRIDGE_SEC,
  type Motion,
} from './track';
import { type Position, positionAt, ROUNDING_SEC, type Span, type Trip } from './trip';

export type { TripEvent };
export type Impact = TripEvent & { peakG: number };

/** A fix beside a hole stands for its own second. */
const HOLE_EDGE_SEC = 0.5;
/** It reaches further at the ends of a clip, which begins and ends between two fixes. */
const CLIP_EDGE_SEC = 1.5;
/** No figure depends on a sample that is further away than this. */
const MARGIN_SEC = RUN_UP_SEC + 2 * MAX_BRIDGE_SEC;
/** Each read is an event of its own, and one this long is parsed in a few milliseconds. */
const READ_SEC = 1200;

/** All that is known of one moment of a trip. */
export type Moment = Position & {
  /** By the phone's clock, to be shown at the clip's UTC offset. */
  epochMs: number;
  /** Null where there is no GPS. */
  motion: Motion | null;
  /** Smoothed, and without impacts. Null until `forces.load` has covered the moment. */
  g: GForces | null;
  /** The impact that is happening. Its speed is an estimate: see `contactSpeedMps`. */
  impact: Impact | null;
};

/** Answers for a span of a trip, with the same figures whatever the span. */
export type Timeline = Span & {
  trip: Trip;
  /** Those in the span, in time order. */
  events: TripEvent[];
  /** In time order, and some way beyond the span. */
  fixes: Fix[];
  forces: ForceLog;
  at(tripSec: number): Moment;
  /** `at(tripSec).motion`, for callers that ask thousands of times. */
  motionAt(tripSec: number): Motion | null;
  /** The way driven from a span's first moment to its last, broken at each hole. */
  path(span: Span): Fix[][];
};

type Samples = { fixes: Fix[]; events: TripEvent[]; forces: ForceLog };

export const isImpact = (event: TripEvent): event is Impact => event.kind === 'impact';

/** `events` are in time order. */
export function eventsWithin(events: TripEvent[], { fromSec, toSec }: Span): TripEvent[] {
  const until = (sec: number): number => countUpTo(events, sec, ({ tripSec }) => tripSec);
  return events.slice(until(fromSec - ROUNDING_SEC), until(toSec + ROUNDING_SEC));
}

export function createTimeline(
  trip: Trip,
  span: Span,
  { fixes, events, forces }: Samples,
): Timeline {
  const impacts = events.filter(isImpact);
  const impactSecs = impacts.map(({ tripSec }) => tripSec);
  const track = createTrack(fixes, impactSecs, forces);

  function motionAt(tripSec: number): Motion | null {
    const { clip, tSec } = positionAt(trip, tripSec);
    const isAtEdge = tSec <= CLIP_EDGE_SEC || Math.abs(clip.durationSec - tSec) <= CLIP_EDGE_SEC;
    return track(wholeMs(tripSec) / 1000, isAtEdge ? CLIP_EDGE_SEC : HOLE_EDGE_SEC);
  }

  function at(tripSec: number): Moment {
    const position = positionAt(trip, tripSec);
    const passed = impacts[countUpTo(impactSecs, tripSec + CONTACT_SEC) - 1];
    return {
      ...position,
      epochMs: epochMsAt(position.clip, position.tSec),
      motion: motionAt(tripSec),
      g: forces.at(tripSec),
      impact: passed && tripSec <= passed.tripSec + CONTACT_SEC ? passed : null,
    };
  }

  function path(part: Span): Fix[][] {
    const points = fixesWithin(fixes, part);
    /** The place at an end of the span, unless a fix is there already. */
    const end = (tripSec: number, neighbour?: Fix): Fix[] => {
      const motion = motionAt(tripSec);
      const isNew = motion && (motion.lat !== neighbour?.lat || motion.lon !== neighbour.lon);
      return isNew ? [{ ...motion, tripSec }] : [];
    };
    points.unshift(...end(part.fromSec, points[0]));
    points.push(...end(part.toSec, points.at(-1)));
    const stretches: Fix[][] = [];
    points.forEach((point, index) => {
      if (index > 0 && isBridged(points[index - 1], point))
        stretches[stretches.length - 1].push(point);
      else stretches.push([point]);
    });
    return stretches;
  }

  const { fromSec, toSec } = span;
  return {
    fromSec,
    toSec,
    trip,
    fixes,
    forces,
    at,
    motionAt,
    path,
    events: eventsWithin(events, span),
  };
}

/** Reads a span a part at a time. The rest of a long break, which holds no samples, is one part. */
async function readAll<T>(
  trip: Trip,
  span: Span,
  read: (part: Span) => Promise<T[]>,
): Promise<T[]> {
  let all: T[] = [];
  for (let { fromSec } = span; fromSec < span.toSec;) {
    const { clip, index, tSec } = positionAt(trip, fromSec);
    const isEmpty =
      tSec > clip.durationSec + LATEST_SAMPLE_SEC && trip.seams[index]?.kind === 'break';
    const toSec = Math.min(span.toSec, isEmpty ? trip.seams[index].toSec : fromSec + READ_SEC);
    all = all.concat(await read({ fromSec, toSec }));
    fromSec = toSec;
  }
  return all;
}

/** Timelines of one trip may share `forces`. */
export async function loadTimeline(
  database: Database,
  trip: Trip,
  span: Span = trip,
  forces = createForceLog((part) => readForces(database, trip.id, part)),
): Promise<Timeline> {
  const wide = { fromSec: span.fromSec - MARGIN_SEC, toSec: span.toSec + MARGIN_SEC };
  const [fixes, events] = await Promise.all([
    readAll(trip, wide, (part) => readFixes(database, trip.id, part)),
    readAll(trip, wide, (part) => readEvents(database, trip.id, part)),
  ]);
  for (const { tripSec } of events.filter(isImpact)) {
    await forces.load({ fromSec: tripSec - RUN_UP_SEC, toSec: tripSec });
  }
  return createTimeline(trip, span, { fixes, events, forces });
}
