import { RAD_PER_DEG, turnDeg } from '@/utils/geo';
import { MPS2_PER_G } from '@/utils/units';

import type { Fix } from './telemetry.types';

/** The car's mean acceleration between two fixes. Null is unknown. */
export type GpsMotion = {
  fromSec: number;
  toSec: number;
  longG: number | null;
  latG: number | null;
};

const MAX_SPAN_SEC = 4.5;
/** Below this a heading is noise, and no turn pulls much. */
const TURNING_MPS = 1.5;

export function motionBetween(from: Fix, to: Fix): GpsMotion | null {
  const spanSec = to.atSec - from.atSec;
  if (from.speedMps === null || to.speedMps === null || spanSec > MAX_SPAN_SEC) return null;
  const speedMps = (from.speedMps + to.speedMps) / 2;
  const gPerMps = 1 / (spanSec * MPS2_PER_G);

  let latG = null;
  if (speedMps < TURNING_MPS) latG = 0;
  else if (from.headingDeg !== null && to.headingDeg !== null) {
    latG = speedMps * turnDeg(from.headingDeg, to.headingDeg) * RAD_PER_DEG * gPerMps;
  }
  const longG = (to.speedMps - from.speedMps) * gPerMps;
  return { fromSec: from.atSec, toSec: to.atSec, longG, latG };
}
