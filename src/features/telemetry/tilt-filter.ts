/** How far gravity may be off in a new mount: the car may be accelerating. */
const FRESH_ERROR_G = 0.2;
/** The error of an acceleration from GPS: a floor, and a share of its size for GPS's varying lag. */
const GPS_ERROR_G = 0.04;
const GPS_ERROR_SHARE = 0.35;
/** The error of assuming, without GPS, that the car does not accelerate. */
const BLIND_ERROR_G = 0.3;
/** A disagreement well beyond this is a manoeuvre that GPS missed, and teaches almost nothing. */
const GATE_G = 0.1;

export type TiltFilter = {
  /** How far to tilt gravity, given one second's reading and what GPS saw of it. */
  correction(readG: number, gpsG: number | null): number;
  reset(): void;
};

/**
 * A Kalman filter of one variable: how far gravity is tilted along one of the car's axes.
 * `wanderG` is how much the road changes that in a second.
 */
export function createTiltFilter(wanderG: number): TiltFilter {
  let variance = FRESH_ERROR_G ** 2;
  return {
    correction(readG, gpsG) {
      variance += wanderG ** 2;
      const residualG = readG - (gpsG ?? 0);
      const errorG =
        gpsG === null
          ? BLIND_ERROR_G
          : GPS_ERROR_G + GPS_ERROR_SHARE * Math.max(Math.abs(gpsG), Math.abs(readG));
      const outlier = (residualG / (GATE_G + 2 * Math.sqrt(variance))) ** 4;
      const gain = variance / (variance + errorG ** 2) / (1 + outlier);
      variance *= 1 - gain;
      return gain * residualG;
    },
    reset() {
      variance = FRESH_ERROR_G ** 2;
    },
  };
}
