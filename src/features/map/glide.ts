import { STANDING_MPS } from '@/features/telemetry/car-limits';
import { haversineM, turnDeg } from '@/utils/geo';
import { clamp } from '@/utils/numbers';

import type { Following } from './following';
import type { Pose } from './map-surface.types';
import { poseAt, type RoutePosition, snapToRoute } from './route-ahead';
import { panned, type Pixel, type Size, toPlace, viewAround, type Viewport } from './viewport';

/** The car is carried on from a fix for this long at most, in case the next one is late. */
export const CARRY_SEC = 2;
/** What a fix corrects is made up over this long: slowly for the place, which evens out its noise. */
const SHIFT_SEC = 2;
const TURN_SEC = 1;
/** A longer way is jumped: the map would race over it. */
const JUMP_M = 150;
/** How far down the open part of the map the car sits. */
const CAR_DEPTH = 0.76;

/** The car as it is shown at one instant, and how much road is shown in front of it. */
export type Shot = Pose & { aheadM: number };

export type Area = Pixel & Size;

/** Where the car is after driving on for some metres: along its route, or else straight on. */
function wayOn({ fix, headingDeg }: Following, onRoute: RoutePosition | null): (m: number) => Pose {
  const car = { lat: fix.lat, lon: fix.lon, headingDeg };
  const offsetM = onRoute && snapToRoute(onRoute, car);
  if (onRoute && offsetM !== null) return (m) => poseAt(onRoute.course, offsetM + m);
  if (headingDeg === null) return () => car;
  const metreView = { ...viewAround(car, { width: 2, height: 2 }, 2), bearingDeg: headingDeg };
  return (m) => ({ ...toPlace(metreView, { x: 1, y: 1 - m }), headingDeg });
}

/** The car's movement from `startSec` until the next fix. It sets out from what is `shown`. */
export function glide(
  shown: Shot | null,
  startSec: number,
  following: Following,
  onRoute: RoutePosition | null,
): (nowSec: number) => Shot {
  const { fix, aheadM } = following;
  const speedMps = fix.speedMps !== null && fix.speedMps >= STANDING_MPS ? fix.speedMps : 0;
  const poseAfter = wayOn(following, onRoute);
  const expected = (nowSec: number): Shot => ({
    ...poseAfter(speedMps * clamp(nowSec - fix.atSec, 0, CARRY_SEC)),
    aheadM,
  });
  const start = expected(startSec);
  if (!shown || haversineM(shown, start) > JUMP_M) return expected;

  const offDeg = turnDeg(start.headingDeg ?? 0, shown.headingDeg ?? 0);
  return (nowSec) => {
    const { lat, lon, headingDeg } = expected(nowSec);
    const [shiftLeft, turnLeft] = [SHIFT_SEC, TURN_SEC].map((sec) =>
      clamp(1 - (nowSec - startSec) / sec, 0, 1),
    );
    return {
      lat: lat + (shown.lat - start.lat) * shiftLeft,
      lon: turnDeg(0, lon + turnDeg(start.lon, shown.lon) * shiftLeft),
      headingDeg: headingDeg === null ? null : headingDeg + offDeg * turnLeft,
      aheadM: aheadM * (shown.aheadM / aheadM) ** turnLeft,
    };
  };
}

/** Heading up, with the car low in the `open` part of the map, which nothing covers. */
export function viewOf(shot: Shot, size: Size, open: Area): Viewport {
  const aheadPx = Math.max(open.height, size.height / 3) * CAR_DEPTH;
  const spanM = (Math.min(size.width, size.height) * shot.aheadM) / aheadPx;
  return panned(
    { ...viewAround(shot, size, spanM), bearingDeg: shot.headingDeg ?? 0 },
    open.x + open.width / 2 - size.width / 2,
    open.y + open.height * CAR_DEPTH - size.height / 2,
  );
}
