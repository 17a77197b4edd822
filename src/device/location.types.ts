import type { LatLon } from '@/utils/geo';
import type { Cancel } from '@/utils/observable';

/** A fix as the receiver gave it, in SI units. What it does not know is null. */
export type RawFix = LatLon & {
  /** When the fix was made, not when it arrived. */
  atSec: number;
  speedMps: number | null;
  headingDeg: number | null;
  accuracyM: number | null;
};

export type LocationSource = {
  /** With `background`, fixes go on while the app is out of sight. Never asks for permission. */
  watch(
    options: { background: boolean },
    onFix: (fix: RawFix) => void,
    onError: (error: unknown) => void,
  ): Cancel;
};
