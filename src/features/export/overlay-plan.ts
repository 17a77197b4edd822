import type { SvgPicture } from '@/device/overlay/overlay-kit.types';
import { speedLines, strokesOf } from '@/features/map/track-drawing';
import { fitView, type Pixel, type Size, toPixel } from '@/features/map/viewport';
import { NO_GPS } from '@/features/timeline/timeline';

import { evenPx, markerPicture, panelPicture, sharePx } from './overlay-shapes';
import { type Piece, piecewise } from './piecewise';
import { type OverlaySubject, type StampSecond, stampSeconds } from './stamp-seconds';
import { drawSheet, type Sheet } from './stamp-text';

const MARGIN_SHARE = 0.022;
const PADDING_SHARE = 0.018;
const TIME_FONT_SHARE = 0.032;
const SPEED_FONT_SHARE = 0.054;
const INSET_WIDTH_SHARE = 0.25;
const INSET_MAX_HEIGHT_SHARE = 0.25;
const INSET_PADDING_SHARE = 0.03;

/** A part of the stamp's text. Each wording is drawn once; `rowAt` picks it for second `n`. */
export type StampField = Pixel & Sheet & { rowAt: string };

export type OverlayPlan = {
  frame: Size;
  /** How long before the clip the stamp's first second begins. */
  leadMs: number;
  stamp: Pixel & { panel: SvgPicture; fields: StampField[] };
  /** Null for a clip with no track. The marker's fields are FFmpeg expressions of the time `t`. */
  inset:
    | (Pixel & {
        panel: SvgPicture;
        marker: { picture: SvgPicture; x: string; y: string; shown: string };
      })
    | null;
};

function fieldOf(texts: string[], fontPx: number, place: Pixel): StampField {
  const rows = new Map(Array.from(new Set(texts), (text, row) => [text, row]));
  const pieces = texts.map((text, from) => ({ from, value: rows.get(text)! }));
  return { ...place, ...drawSheet([...rows.keys()], fontPx), rowAt: piecewise('n', pieces) };
}

function planStamp(frame: Size, seconds: StampSecond[], withSpeed: boolean): OverlayPlan['stamp'] {
  const paddingPx = evenPx(sharePx(frame, PADDING_SHARE));
  const field = (name: 'minute' | 'second' | 'speed', share: number, place: Pixel): StampField =>
    fieldOf(
      seconds.map((second) => second[name]),
      sharePx(frame, share),
      place,
    );

  const corner = { x: paddingPx, y: Math.round(0.75 * paddingPx) };
  const speed = withSpeed ? field('speed', SPEED_FONT_SHARE, corner) : null;
  const y = corner.y + (speed?.row.height ?? 0);
  const minute = field('minute', TIME_FONT_SHARE, { x: corner.x, y });
  const second = field('second', TIME_FONT_SHARE, { x: corner.x + minute.row.width, y });
  const size = {
    width: evenPx(second.x + second.row.width + corner.x),
    height: evenPx(y + second.row.height + corner.y),
  };
  const marginPx = evenPx(sharePx(frame, MARGIN_SHARE));
  return {
    x: marginPx,
    y: frame.height - marginPx - size.height,
    panel: panelPicture(frame, size),
    fields: speed ? [speed, minute, second] : [minute, second],
  };
}

/** Straight from each fix to the next. In a hole it waits at the nearer end, and is hidden. */
function pathAlong(stretches: { tSec: number; px: number }[][]): string {
  const pieces: Piece[] = [];
  let endSec = 0;
  for (const stretch of stretches) {
    pieces.push({ from: (endSec + stretch[0].tSec) / 2, value: stretch[0].px.toFixed(1) });
    stretch.forEach(({ tSec, px }, index) => {
      const next = stretch[index + 1];
      const pxPerSec = next ? (next.px - px) / (next.tSec - tSec) : 0;
      const moved = pxPerSec ? `+(t-${tSec.toFixed(3)})*${pxPerSec.toFixed(2)}` : '';
      pieces.push({ from: tSec, value: px.toFixed(1) + moved });
      endSec = tSec;
    });
  }
  return piecewise('t', pieces);
}

function planInset(
  frame: Size,
  seconds: StampSecond[],
  { timeline: { stretches }, units }: OverlaySubject,
): OverlayPlan['inset'] {
  const width = evenPx(frame.width * INSET_WIDTH_SHARE);
  const size = { width, height: Math.min(width, evenPx(frame.height * INSET_MAX_HEIGHT_SHARE)) };
  const marginPx = evenPx(sharePx(frame, MARGIN_SHARE));
  // Over the sky: in a lower corner it would cover the cars in the next lane.
  const place = { x: frame.width - marginPx - width, y: marginPx };
  const view = fitView(stretches.flat(), size, sharePx(frame, INSET_PADDING_SHARE));
  const picture = markerPicture(frame);

  const along = (axis: 'x' | 'y'): string => {
    // FFmpeg rounds a place down to an even pixel; one more makes that the nearest.
    const originPx = place[axis] - picture.width / 2 + 1;
    return pathAlong(
      stretches.map((fixes) =>
        fixes.map((fix) => ({ tSec: fix.tSec, px: originPx + toPixel(view, fix)[axis] })),
      ),
    );
  };
  const located = seconds.map(({ fromSec, speed }) => ({
    from: fromSec,
    value: Number(speed !== NO_GPS),
  }));
  return {
    ...place,
    panel: panelPicture(frame, size, strokesOf(speedLines(stretches, units), view)),
    marker: { picture, x: along('x'), y: along('y'), shown: piecewise('t', located) },
  };
}

/** Lays out and draws the overlay for an upright frame. */
export function planOverlay(
  subject: OverlaySubject,
  frame: Size,
  durationSec: number,
): OverlayPlan {
  const seconds = stampSeconds(subject, durationSec);
  const tracked = subject.timeline.stretches.length > 0;
  return {
    frame,
    leadMs: Math.round(-1000 * seconds[0].fromSec),
    stamp: planStamp(frame, seconds, tracked),
    inset: tracked ? planInset(frame, seconds, subject) : null,
  };
}
