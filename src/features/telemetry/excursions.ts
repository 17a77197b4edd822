import type { GExcursion } from './telemetry.types';

export type ExcursionRule = {
  kind: GExcursion['kind'];
  /** An excursion begins at `startG`, and ends once it has been under `endG` for `quietSec`. */
  startG: number;
  endG: number;
  quietSec: number;
};

/** Reports each excursion when it begins, and again under the same id whenever its peak grows. */
export function createExcursionWatch(
  { kind, startG, endG, quietSec }: ExcursionRule,
  newId: () => string,
  report: (excursion: GExcursion) => void,
): (atSec: number, sizeG: number) => void {
  let open: GExcursion | null = null;
  let highSec = -Infinity;
  return (atSec, sizeG) => {
    if (sizeG < endG) return;
    if (atSec - highSec > quietSec) open = null;
    highSec = atSec;
    if (open ? sizeG <= open.peakG : sizeG < startG) return;
    open = { ...(open ?? { id: newId(), kind, atSec }), peakG: sizeG };
    report(open);
  };
}
