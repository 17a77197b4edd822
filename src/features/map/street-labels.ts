import simplify from 'simplify-js';

import type { Pacer } from '@/utils/pacing';

import type { Pixel, Size } from './viewport';

export type LabelKind = 'street' | 'town';

/** Centred on its pixel. It runs along `angleRad`, clockwise from the right, or against it. */
export type Label = Pixel & { text: string; kind: LabelKind; angleRad: number };

export const LABEL_FONTS: Record<LabelKind, { px: number; weight: '500' | '700' }> = {
  street: { px: 11, weight: '500' },
  town: { px: 14, weight: '700' },
};

/** A view has at most one label for each square of this side. */
const LABEL_SHARE_PX = 120;
const FEWEST_ALLOWED = 6;
/** A street counts as straight while it keeps this close to a line. */
const STRAIGHT_PX = 5;
/** The share of a name that must lie on the straight. */
const ON_STRAIGHT = 0.7;
const SLIDE_PX = 40;
const REPEAT_PX = 260;
const GAP_PX = 4;
const FIRST_WIDE_CHARACTER = '\u2e80';

/** An estimate that is on the wide side for the phones' fonts. */
export function labelWidthPx(text: string, kind: LabelKind): number {
  let ems = 0;
  for (const character of text) ems += character >= FIRST_WIDE_CHARACTER ? 1.05 : 0.58;
  return ems * LABEL_FONTS[kind].px;
}

/** Where a street's name could go: on each of its straights, from the middle outwards. */
export function labelsAlong(line: Pixel[], text: string): Label[] {
  const needPx = labelWidthPx(text, 'street') * ON_STRAIGHT;
  const bends = simplify(line, STRAIGHT_PX);
  const labels: Label[] = [];
  for (let index = 1; index < bends.length; index++) {
    const from = bends[index - 1];
    const dx = bends[index].x - from.x;
    const dy = bends[index].y - from.y;
    const lengthPx = Math.hypot(dx, dy);
    for (let slidePx = 0; 2 * slidePx + needPx <= lengthPx; slidePx += SLIDE_PX) {
      for (const shiftPx of slidePx ? [slidePx, -slidePx] : [0]) {
        const share = 0.5 + shiftPx / lengthPx;
        const [x, y] = [from.x + dx * share, from.y + dy * share];
        labels.push({ text, kind: 'street', x, y, angleRad: Math.atan2(dy, dx) });
      }
    }
  }
  return labels;
}

/** A label's room, as a row of discs. */
type Footprint = { label: Label; discs: Pixel[]; radiusPx: number; reachPx: number };

function footprintOf(label: Label): Footprint {
  const radiusPx = (LABEL_FONTS[label.kind].px + GAP_PX) / 2;
  const halfPx = labelWidthPx(label.text, label.kind) / 2;
  const count = Math.ceil((2 * halfPx) / radiusPx);
  const [cos, sin] = [Math.cos(label.angleRad), Math.sin(label.angleRad)];
  const discs: Pixel[] = [];
  for (let step = 0; step <= count; step++) {
    const alongPx = halfPx * ((2 * step) / count - 1);
    discs.push({ x: label.x + cos * alongPx, y: label.y + sin * alongPx });
  }
  return { label, discs, radiusPx, reachPx: halfPx + radiusPx };
}

const closer = (a: Pixel, b: Pixel, px: number): boolean =>
  (a.x - b.x) ** 2 + (a.y - b.y) ** 2 < px * px;

function collide(a: Footprint, b: Footprint): boolean {
  return (
    closer(a.label, b.label, a.reachPx + b.reachPx) &&
    a.discs.some((one) => b.discs.some((other) => closer(one, other, a.radiusPx + b.radiusPx)))
  );
}

/**
 * Takes each candidate in turn that lies wholly in view, touches no other and is no near repeat.
 * They come in groups, which are only worked out while there is room for more.
 */
export async function placeLabels(
  groups: (() => Label[])[],
  { width, height }: Size,
  pacer: Pacer,
): Promise<Label[]> {
  const most = Math.max(FEWEST_ALLOWED, (width * height) / LABEL_SHARE_PX ** 2);
  const placed: Footprint[] = [];
  const outside = ({ x, y }: Pixel, px: number): boolean =>
    Math.min(x, y, width - x, height - y) < px;
  const repeats = (label: Label): boolean =>
    placed.some(({ label: old }) => old.text === label.text && closer(old, label, REPEAT_PX));

  for (const group of groups) {
    if (placed.length >= most) break;
    if (pacer.due()) await pacer.rest();
    for (const label of group()) {
      if (outside(label, 0) || repeats(label)) continue;
      if (pacer.due()) await pacer.rest();
      const room = footprintOf(label);
      if (room.discs.some((disc) => outside(disc, room.radiusPx))) continue;
      if (!placed.some((other) => collide(room, other))) placed.push(room);
    }
  }
  return placed.map(({ label }) => label);
}

/** The turn that sets a label along its line and never upside down. */
export function uprightDeg(angleRad: number): number {
  const deg = (angleRad * 180) / Math.PI;
  return deg - 180 * Math.round(deg / 180);
}
