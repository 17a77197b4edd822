import type { TripEvent } from '@/features/timeline/timeline';
import { type Span, spanOf, type Trip, type TripClip } from '@/features/timeline/trip';
import { clamp, countUpTo } from '@/utils/numbers';

import { weightOf } from './event-looks';

/** A break is drawn at least so long that it shows, and at most so long that it hides no footage. */
const BREAK_SHARE = { least: 0.03, most: 0.08 };
/** More breaks than this share the room of so many. */
const ROOMY_BREAKS = 4;
export const MARK_PX = 18;
const SNAP_PX = 16;

/** Places the moments of a trip along the scrubber, in points from its left. */
export type Scale = {
  width: number;
  /** The stretches without video. */
  breaks: Span[];
  xOf(tripSec: number): number;
  secAt(x: number): number;
};

type Knot = { sec: number; x: number };

function scaleOver(span: Span, breaks: Span[], width: number): Scale {
  const lengthOf = ({ fromSec, toSec }: Span): number => toSec - fromSec;
  const footageSec = breaks.reduce((sec, gap) => sec - lengthOf(gap), lengthOf(span));
  const roomSec = footageSec / Math.max(1, breaks.length / ROOMY_BREAKS);
  const knots: Knot[] = [{ sec: span.fromSec, x: 0 }];
  function extend(sec: number, drawnSec?: number): void {
    const last = knots[knots.length - 1];
    knots.push({ sec, x: last.x + (drawnSec ?? sec - last.sec) });
  }
  for (const gap of breaks) {
    extend(gap.fromSec);
    extend(
      gap.toSec,
      clamp(lengthOf(gap), roomSec * BREAK_SHARE.least, roomSec * BREAK_SHARE.most),
    );
  }
  extend(span.toSec);
  const drawnSec = knots[knots.length - 1].x || 1;
  for (const knot of knots) knot.x *= width / drawnSec;

  const convert = (from: keyof Knot, to: keyof Knot) => {
    const keys = knots.map((knot) => knot[from]);
    return (value: number): number => {
      const index = clamp(countUpTo(keys, value), 1, knots.length - 1);
      const left = knots[index - 1];
      const right = knots[index];
      const share = clamp((value - left[from]) / (right[from] - left[from] || 1), 0, 1);
      return left[to] + (right[to] - left[to]) * share;
    };
  };
  return { width, breaks, xOf: convert('sec', 'x'), secAt: convert('x', 'sec') };
}

export function tripScale(trip: Trip, width: number): Scale {
  const breaks: Span[] = trip.seams.filter(({ kind }) => kind !== 'split');
  const endSec = spanOf(trip.clips[trip.clips.length - 1]).toSec;
  if (trip.toSec > endSec) breaks.push({ fromSec: endSec, toSec: trip.toSec });
  return scaleOver(trip, breaks, width);
}

/** Its right end is still the clip's own, and not the start of the next. */
export function clipScale(clip: TripClip, width: number): Scale {
  const { fromSec, toSec } = spanOf(clip);
  return scaleOver({ fromSec, toSec: Math.max(fromSec, toSec - 0.002) }, [], width);
}

export type Mark = { event: TripEvent; x: number };

/** The weightiest event in each mark's width of the scrubber. Weightier marks come later, on top. */
export function marksOf(events: TripEvent[], { xOf }: Scale): Mark[] {
  const cells = new Map<number, Mark & { weight: number }>();
  for (const event of events) {
    const x = xOf(event.tripSec);
    const weight = weightOf(event);
    const cell = Math.floor(x / MARK_PX);
    if (weight > (cells.get(cell)?.weight ?? -Infinity)) cells.set(cell, { event, x, weight });
  }
  return [...cells.values()].sort((one, other) => one.weight - other.weight);
}

/** The event whose mark a touch at `x` means, if any: the nearest, or the one on top where it is hit. */
export function eventAtTouch(marks: Mark[], x: number): TripEvent | null {
  let best: Mark | null = null;
  for (const mark of marks) {
    const offPx = Math.abs(mark.x - x);
    if (offPx <= MARK_PX / 2 || offPx <= (best ? Math.abs(best.x - x) : SNAP_PX)) best = mark;
  }
  return best && best.event;
}
