import type { Database } from '@/db/database';
import type { TrackPoint } from '@/db/schema';
import { type PackedG, readTrack } from '@/db/timeline';
import { bearingDeg, haversineM, isTrusted, type LatLon, turnDeg } from '@/utils/geo';
import { countUpTo } from '@/utils/numbers';

/** Fixes further apart than this have a hole between them, and nothing is made up inside it. */
export const MAX_BRIDGE_SEC = 3;
/** A fix beside a hole stands for its own second. */
const HOLE_EDGE_SEC = 0.5;
/** The first and last fix reach further, as a clip begins and ends between two fixes. */
const TRACK_EDGE_SEC = 1.5;
const G_REACH_SEC = 0.5;
/** Below these, a receiver's heading and the direction between two fixes are noise. */
export const MOVING_MPS = 0.5;
export const MOVED_M = 3;

export const NO_GPS = 'No GPS';

/** Where the car was at one moment. */
export type Motion = LatLon & {
  /** Interpolated. Null when the nearest fix has none. */
  speedMps: number | null;
  /** A standing car keeps its last heading. Null until it has moved. */
  headingDeg: number | null;
  nearest: TrackPoint;
};

export type Timeline = {
  /** The trusted fixes in time order, broken at each hole. */
  stretches: TrackPoint[][];
  /** Null where there is no GPS. */
  at(tSec: number): Motion | null;
};

const bridged = (from: TrackPoint, to: TrackPoint): boolean =>
  to.tSec - from.tSec <= MAX_BRIDGE_SEC;

function headingsOf(fixes: TrackPoint[]): (number | null)[] {
  let heading: number | null = null;
  return fixes.map((fix, index) => {
    const next = fixes[index + 1];
    if (index > 0 && !bridged(fixes[index - 1], fix)) heading = null;
    if (fix.speedMps !== null && fix.speedMps < MOVING_MPS) return heading;
    if (fix.headingDeg !== null) heading = fix.headingDeg;
    else if (next && bridged(fix, next) && haversineM(fix, next) >= MOVED_M) {
      heading = bearingDeg(fix, next);
    }
    return heading;
  });
}

/** The point `share` of the way from one place to the next, the short way round the globe. */
export function between(from: LatLon, to: LatLon, share: number): LatLon {
  return {
    lat: from.lat + (to.lat - from.lat) * share,
    lon: turnDeg(0, from.lon + turnDeg(from.lon, to.lon) * share),
  };
}

/** `track` is in time order. Fixes worse than 50 m are left out. */
export function createTimeline(track: TrackPoint[]): Timeline {
  const fixes = track.filter((fix) => isTrusted(fix.accuracyM));
  const headings = headingsOf(fixes);
  const stretches: TrackPoint[][] = [];
  fixes.forEach((fix, index) => {
    if (index > 0 && bridged(fixes[index - 1], fix)) stretches[stretches.length - 1].push(fix);
    else stretches.push([fix]);
  });

  function held(index: number, tSec: number, reachSec: number): Motion | null {
    const fix = fixes[index];
    if (!fix || Math.abs(fix.tSec - tSec) > reachSec) return null;
    const { lat, lon, speedMps } = fix;
    return { lat, lon, speedMps, headingDeg: headings[index], nearest: fix };
  }

  function at(tSec: number): Motion | null {
    const after = countUpTo(fixes, tSec, (fix) => fix.tSec);
    const from = fixes[after - 1];
    const to = fixes[after];
    if (!from || !to || !bridged(from, to)) {
      const reachSec = from && to ? HOLE_EDGE_SEC : TRACK_EDGE_SEC;
      return held(after - 1, tSec, reachSec) ?? held(after, tSec, reachSec);
    }
    const share = (tSec - from.tSec) / (to.tSec - from.tSec);
    const nearest = share <= 0.5 ? from : to;
    const [fromDeg, toDeg] = [headings[after - 1], headings[after]];
    return {
      ...between(from, to, share),
      nearest,
      speedMps:
        from.speedMps === null || to.speedMps === null
          ? nearest.speedMps
          : from.speedMps + (to.speedMps - from.speedMps) * share,
      headingDeg:
        fromDeg === null || toDeg === null
          ? toDeg
          : (fromDeg + turnDeg(fromDeg, toDeg) * share + 360) % 360,
    };
  }

  return { stretches, at };
}

export async function loadTimeline(database: Database, clipId: string): Promise<Timeline> {
  return createTimeline(await readTrack(database, clipId));
}

/** Null where the accelerometer was silent. */
export function nearestG(samples: PackedG[], tSec: number): PackedG | null {
  const after = countUpTo(samples, tSec, (sample) => sample[0]);
  const offSec = (index: number): number => Math.abs((samples[index]?.[0] ?? Infinity) - tSec);
  const nearest = offSec(after - 1) <= offSec(after) ? after - 1 : after;
  return offSec(nearest) <= G_REACH_SEC ? samples[nearest] : null;
}
