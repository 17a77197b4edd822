import type { LatLon } from '@/utils/geo';
import type { Cancel } from '@/utils/observable';

/** A fix as the receiver gave it, in SI units. What it does not know is null. */
export type RawFix = LatLon & {
  /** When the fix was made, not when it arrived. */
  atSec: number;
  /** Android cannot tell unknown from standing, and gives 0 for both. */
  speedMps: number | null;
  headingDeg: number | null;
  accuracyM: number | null;
};

export type LocationSource = {
  /**
   * A plain watch serves the foreground. A `background` watch runs beside it, must be started in
   * the foreground, and may repeat its fixes. After an error a watch may be dead. Never asks for
   * permission.
   */
  watch(
    options: { background: boolean },
    onFix: (fix: RawFix) => void,
    onError: (error: unknown) => void,
  ): Cancel;
};
