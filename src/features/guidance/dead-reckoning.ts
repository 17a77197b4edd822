import type { RawFix } from '@/device/sensors/location.types';
import type { GReading } from '@/features/telemetry/telemetry.types';
import { RAD_PER_DEG } from '@/utils/geo';
import { clamp } from '@/utils/numbers';
import { MPS2_PER_G } from '@/utils/units';

import { MOVING_MPS } from './match-hypothesis';
import { edgesNear, type RouteLine } from './route-line';

/** Without GPS the accelerometer's bias grows, so ever larger readings are taken for none. */
const BIAS_G_A_SEC = 0.0015;
const MOST_BIAS_G = 0.1;
const SILENT_SEC = 3;
/** No estimate goes faster than the car did, or than town traffic. */
const TOWN_MPS = 14;
/** A last fix further from the line, or more across it, may have been on a wrong turn. */
const ON_LINE_M = 25;
const ALONG_LINE_DEG = 60;

type Motion = { atSec: number; offsetM: number; speedMps: number };

/** The last fix that lay on the route and followed it, and what the accelerometer has felt since. */
export type Anchor = { fix: RawFix; offsetM: number; speedMps: number; felt: Motion | null };

const motionOf = ({ fix, offsetM, speedMps, felt }: Anchor): Motion =>
  felt ?? { atSec: fix.atSec, offsetM, speedMps };

/** The anchor after one more reading of the accelerometer. */
export function withReading(anchor: Anchor, { atSec, longG }: GReading): Anchor {
  const last = motionOf(anchor);
  const sec = atSec - last.atSec;
  if (sec <= 0) return anchor;
  const biasG = Math.min(MOST_BIAS_G, BIAS_G_A_SEC * (atSec - anchor.fix.atSec));
  const gainMps = Math.abs(longG) > biasG && sec < SILENT_SEC ? longG * MPS2_PER_G * sec : 0;
  const speedMps = clamp(last.speedMps + gainMps, 0, Math.max(TOWN_MPS, anchor.speedMps));
  return { ...anchor, felt: { atSec, offsetM: reckon(anchor, atSec).offsetM, speedMps } };
}

/** Where the car would be, and how fast, by its last known speed. */
export function reckon(anchor: Anchor, atSec: number): Motion {
  const last = motionOf(anchor);
  const speedMps = last.speedMps < MOVING_MPS ? 0 : last.speedMps;
  return { atSec, offsetM: last.offsetM + speedMps * (atSec - last.atSec), speedMps };
}

/** The accelerometer would have told of any braking. */
export function isFelt({ felt }: Anchor, atSec: number): boolean {
  return felt !== null && atSec - felt.atSec < SILENT_SEC;
}

/** The fix was on the line and along it, not merely near it. */
export function isFirm(line: RouteLine, { fix, offsetM, speedMps }: Anchor): boolean {
  const heading =
    speedMps < MOVING_MPS || fix.headingDeg === null ? null : fix.headingDeg * RAD_PER_DEG;
  return edgesNear(line, fix, ON_LINE_M, offsetM - ON_LINE_M, offsetM + ON_LINE_M).some(
    ({ east, north }) =>
      heading === null ||
      Math.sin(heading) * east + Math.cos(heading) * north > Math.cos(ALONG_LINE_DEG * RAD_PER_DEG),
  );
}
