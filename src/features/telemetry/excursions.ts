import type { GExcursion } from './telemetry.types';

export type ExcursionRule = {
  kind: GExcursion['kind'];
  /** An excursion begins at `startG`, and ends once it has been under `endG` for `quietSec`. */
  startG: number;
  endG: number;
  quietSec: number;
  /** Ends it early, given its age and the new size over its peak in the first `quietSec`. */
  isOver?(ageSec: number, growth: number): boolean;
};

/** Reports each excursion when it begins, and again under the same id whenever its peak grows. */
export function createExcursionWatch(
  { kind, startG, endG, quietSec, isOver }: ExcursionRule,
  newId: () => string,
  report: (excursion: GExcursion) => void,
): (atSec: number, sizeG: number) => void {
  let open: GExcursion | null = null;
  let highSec = -Infinity;
  let earlyPeakG = 0;
  return (atSec, sizeG) => {
    if (sizeG < endG) return;
    if (atSec - highSec > quietSec || (open && isOver?.(atSec - open.atSec, sizeG / earlyPeakG)))
      open = null;
    highSec = atSec;
    if (open ? sizeG <= open.peakG : sizeG < startG) return;
    open = { ...(open ?? { id: newId(), kind, atSec }), peakG: sizeG };
    if (atSec - open.atSec <= quietSec) earlyPeakG = sizeG;
    report(open);
  };
}
