import type { ThemeColor } from '@/constants/theme';
import { speedIn, type Units } from '@/utils/units';

export type SpeedBand = 'slow' | 'medium' | 'fast' | 'unknown';

/** Both limits belong to the medium band. */
export const BAND_LIMITS: Record<Units, [number, number]> = { kmh: [50, 90], mph: [30, 55] };

export const BAND_COLORS: Record<SpeedBand, ThemeColor> = {
  slow: 'green',
  medium: 'yellow',
  fast: 'accent',
  unknown: 'textSecondary',
};

/** Absorbs the rounding of a conversion, so that exactly 90 km/h is not above 90. */
const ROUNDING = 1e-9;

export function bandOf(units: Units, speedMps: number | null): SpeedBand {
  if (speedMps === null) return 'unknown';
  const speed = speedIn(units, speedMps);
  const limits = BAND_LIMITS[units];
  if (speed < limits[0] - ROUNDING) return 'slow';
  return speed > limits[1] + ROUNDING ? 'fast' : 'medium';
}
