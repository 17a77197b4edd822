import type { Fix, Span } from '@/db/timeline';
import { STANDING_MPS } from '@/features/telemetry/car-limits';
import {
  bearingDeg,
  EARTH_RADIUS_M,
  haversineM,
  type LatLon,
  RAD_PER_DEG,
  turnDeg,
} from '@/utils/geo';
import { countUpTo } from '@/utils/numbers';

import { contactSpeedMps, RUN_UP_SEC } from './contact-speed';
import type { ForceLog } from './forces';

export type { Fix };

/** Fixes further apart than this have a hole between them, and nothing is made up inside it. */
export const MAX_BRIDGE_SEC = 3;
/** Below this, the direction between two fixes is noise. */
export const MOVED_M = 3;
/** An impact's figures hold this long on each side, so that the frames around it all show them. */
export const CONTACT_SEC = 0.1;

export const NO_GPS = 'No GPS';

/** Where the car was at a moment, and its speed; a standing car keeps its last heading. */
export type Motion = Omit<Fix, 'tripSec'>;

/** Null where there is no GPS. A fix beside a hole stands for `reachSec` into it. */
export type Track = (tripSec: number, reachSec: number) => Motion | null;

export const isBridged = (from: Fix, to: Fix): boolean =>
  to.tripSec - from.tripSec <= MAX_BRIDGE_SEC;

export const fixesUpTo = (fixes: Fix[], tripSec: number): number =>
  countUpTo(fixes, tripSec, (fix) => fix.tripSec);

export const fixesWithin = (fixes: Fix[], { fromSec, toSec }: Span): Fix[] =>
  fixes.slice(fixesUpTo(fixes, fromSec), fixesUpTo(fixes, toSec - 1e-6));

/** The point `share` of the way from one place to the next, the short way round the globe. */
export function between(from: LatLon, to: LatLon, share: number): LatLon {
  return {
    lat: from.lat + (to.lat - from.lat) * share,
    lon: turnDeg(0, from.lon + turnDeg(from.lon, to.lon) * share),
  };
}

function ahead({ lat, lon, headingDeg }: Fix, metres: number): LatLon {
  if (headingDeg === null) return { lat, lon };
  const deg = metres / EARTH_RADIUS_M / RAD_PER_DEG;
  const eastDeg = (deg * Math.sin(headingDeg * RAD_PER_DEG)) / Math.cos(lat * RAD_PER_DEG);
  return { lat: lat + deg * Math.cos(headingDeg * RAD_PER_DEG), lon: turnDeg(0, lon + eastDeg) };
}

function blend(from: Fix, to: Fix, tripSec: number): Motion {
  const share = (tripSec - from.tripSec) / (to.tripSec - from.tripSec);
  const { lat, lon } = between(from, to, share);
  return {
    lat,
    lon,
    speedMps:
      from.speedMps === null || to.speedMps === null
        ? (share <= 0.5 ? from : to).speedMps
        : from.speedMps + (to.speedMps - from.speedMps) * share,
    headingDeg:
      from.headingDeg === null || to.headingDeg === null
        ? to.headingDeg
        : (from.headingDeg + turnDeg(from.headingDeg, to.headingDeg) * share + 360) % 360,
  };
}

function held(fix: Fix | undefined, tripSec: number, reachSec: number): Motion | null {
  if (!fix || Math.abs(fix.tripSec - tripSec) > reachSec) return null;
  return { lat: fix.lat, lon: fix.lon, speedMps: fix.speedMps, headingDeg: fix.headingDeg };
}

/** Gives a fix with the heading of the car: its own, its path's, or the last one before it stopped. */
function withHeadings(fixes: Fix[]): (index: number) => Fix | undefined {
  const known = new Map<number, Fix>();

  function ownHeading(index: number): number | null {
    const [fix, next] = [fixes[index], fixes[index + 1]];
    if (fix.speedMps !== null && fix.speedMps < STANDING_MPS) return null;
    if (fix.headingDeg !== null) return fix.headingDeg;
    return next && isBridged(fix, next) && haversineM(fix, next) >= MOVED_M
      ? bearingDeg(fix, next)
      : null;
  }

  return (index) => {
    if (!fixes[index] || known.has(index)) return known.get(index);
    let from = index;
    let headingDeg = ownHeading(from);
    while (headingDeg === null && from > 0 && isBridged(fixes[from - 1], fixes[from])) {
      const before = known.get(--from);
      headingDeg = before ? before.headingDeg : ownHeading(from);
      if (before) break;
    }
    for (; from <= index; from++) known.set(from, { ...fixes[from], headingDeg });
    return known.get(index);
  };
}

/** `fixes` and `impactSecs` are in time order, and `forces` holds the run-up to each impact. */
export function createTrack(
  fixes: Fix[],
  impactSecs: number[],
  forces: Pick<ForceLog, 'within'>,
): Track {
  const fixAt = withHeadings(fixes);
  const contacts = new Map<number, Fix | undefined>();

  /** The car at an impact, known only from what came before it. */
  function findContact(impact: number): Fix | undefined {
    const tripSec = impactSecs[impact];
    const runUp = { fromSec: tripSec - RUN_UP_SEC, toSec: tripSec };
    const after = fixesUpTo(fixes, tripSec - 1e-6);
    const [from, to] = [fixAt(after - 1), fixAt(after)];
    if (!from || tripSec - from.tripSec > MAX_BRIDGE_SEC) return undefined;
    // What an earlier blow did to the speed was not measured.
    if (impactSecs[impact - 1] >= from.tripSec) {
      return { ...(contactAt(impact - 1) ?? from), tripSec, speedMps: null };
    }
    const speedMps = contactSpeedMps(fixesWithin(fixes, runUp), forces.within(runUp), tripSec);
    const sec = tripSec - from.tripSec;
    const metres = (((from.speedMps ?? 0) + (speedMps ?? 0)) / 2) * sec;
    if (!to || !isBridged(from, to)) return { ...from, ...ahead(from, metres), tripSec, speedMps };
    const share =
      speedMps === null ? sec / (to.tripSec - from.tripSec) : metres / (haversineM(from, to) || 1);
    return { ...from, ...between(from, to, Math.min(1, share)), tripSec, speedMps };
  }

  function contactAt(impact: number): Fix | undefined {
    if (!contacts.has(impact)) contacts.set(impact, findContact(impact));
    return contacts.get(impact);
  }

  return (tripSec, reachSec) => {
    const after = fixesUpTo(fixes, tripSec);
    let from = fixAt(after - 1);
    let to = fixAt(after);
    const coming = countUpTo(impactSecs, tripSec + CONTACT_SEC);
    const passedSec = impactSecs[coming - 1];

    if (tripSec <= passedSec + CONTACT_SEC) {
      const contact = held(contactAt(coming - 1), tripSec, Infinity);
      const place = contact ?? held(from, tripSec, reachSec) ?? held(to, tripSec, reachSec);
      return contact ?? (place && { ...place, speedMps: null });
    }
    // An impact takes the place of the fix beyond it, so that nothing is blended across it.
    if (impactSecs[coming] <= (to?.tripSec ?? Infinity)) {
      const contact = contactAt(coming);
      to = contact && { ...contact, tripSec: contact.tripSec - CONTACT_SEC };
    }
    if (from && passedSec > from.tripSec) {
      from = contactAt(coming - 1);
      if (from) from = { ...from, speedMps: to && isBridged(from, to) ? to.speedMps : null };
    }
    if (from && to && isBridged(from, to)) return blend(from, to, tripSec);
    return held(from, tripSec, reachSec) ?? held(to, tripSec, reachSec);
  };
}
