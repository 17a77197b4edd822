import type { SvgPicture } from '@/device/overlay/overlay-kit.types';
import { speedLines, strokesOf } from '@/features/map/track-drawing';
import { fitView, type Pixel, type Size, toPixel } from '@/features/map/viewport';
import { type Fix, NO_GPS } from '@/features/timeline/track';

import { evenPx, markerPicture, panelPicture, sharePx } from './overlay-shapes';
import { type Piece, piecewise } from './piecewise';
import { type OverlaySubject, type StampCard, stampCards } from './stamp-cards';
import { drawSheet, type Sheet } from './stamp-text';

const MARGIN_SHARE = 0.022;
const PADDING_SHARE = 0.018;
const TIME_FONT_SHARE = 0.032;
const SPEED_FONT_SHARE = 0.054;
const INSET_WIDTH_SHARE = 0.25;
const INSET_MAX_HEIGHT_SHARE = 0.25;
const INSET_PADDING_SHARE = 0.03;

/** A part of the stamp's text. Each wording is drawn once; `rowAt` picks it for card `n`. */
export type StampField = Pixel & Sheet & { rowAt: string };

export type OverlayPlan = {
  frame: Size;
  /** An FFmpeg expression: the millisecond from which card `N` of the stamp is shown. */
  cardMs: string;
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

function planStamp(frame: Size, cards: StampCard[], withSpeed: boolean): OverlayPlan['stamp'] {
  const paddingPx = evenPx(sharePx(frame, PADDING_SHARE));
  const field = (name: 'minute' | 'second' | 'speed', share: number, place: Pixel): StampField =>
    fieldOf(
      cards.map((card) => card[name]),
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
  cards: StampCard[],
  stretches: Fix[][],
  { timeline, units }: OverlaySubject,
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
        fixes.map((fix) => ({
          tSec: fix.tripSec - timeline.fromSec,
          px: originPx + toPixel(view, fix)[axis],
        })),
      ),
    );
  };
  const located = cards.map(({ fromMs, speed }) => ({
    from: fromMs / 1000,
    value: Number(speed !== NO_GPS),
  }));
  return {
    ...place,
    panel: panelPicture(frame, size, strokesOf(speedLines(stretches, units), view)),
    marker: { picture, x: along('x'), y: along('y'), shown: piecewise('t', located) },
  };
}

/** Lays out and draws the overlay for an upright frame. */
export async function planOverlay(
  subject: OverlaySubject,
  frame: Size,
  durationSec: number,
): Promise<OverlayPlan> {
  const { fromSec } = subject.timeline;
  const span = { fromSec, toSec: fromSec + durationSec };
  const cards = await stampCards(subject, span);
  const stretches = subject.timeline.path(span);
  const tracked = stretches.length > 0;
  // The last card repeats once a second for ever, so the video alone decides where the result ends.
  const last = cards.length - 1;
  const starts = cards.map(({ fromMs }, from) => ({
    from,
    value: from < last ? fromMs : `${fromMs}+(N-${last})*1000`,
  }));
  return {
    frame,
    cardMs: piecewise('N', starts),
    stamp: planStamp(frame, cards, tracked),
    inset: tracked ? planInset(frame, cards, stretches, subject) : null,
  };
}
