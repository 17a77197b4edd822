import { Colors, Overlay } from '@/constants/theme';
import type { SvgPicture } from '@/device/export/film.types';
import type { Size } from '@/features/map/viewport';

import { lettering, linePx, textWidthPx } from './lettering';

const CORNER_SHARE = 0.014;
const MARKER_SHARE = 0.03;
const CARD_WIDTH_SHARE = 0.8;
const CARD_FONT_SHARE = 0.05;
/** Text that is to be scaled is set at this size. */
const LARGE_FONT_PX = 100;

/** Video keeps one colour for two pixels, so FFmpeg sizes and places pictures in twos. */
export function evenPx(px: number): number {
  return Math.max(2, 2 * Math.round(px / 2));
}

/** Everything in an overlay is sized as a share of the frame's shorter side. */
export function sharePx(frame: Size, share: number): number {
  return share * Math.min(frame.width, frame.height);
}

/** The shapes are in the units of `box`. */
export function picture(
  { width, height }: Size,
  shapes: string,
  box: Size = { width, height },
): SvgPicture {
  const root = `xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${box.width} ${box.height}"`;
  return { width, height, xml: `<svg ${root} preserveAspectRatio="none">${shapes}</svg>` };
}

export const cornerPx = (frame: Size): number => sharePx(frame, CORNER_SHARE);

/** The dark ground of the stamp. */
export function panelPicture(frame: Size, size: Size): SvgPicture {
  return picture(
    size,
    `<rect width="${size.width}" height="${size.height}" rx="${cornerPx(frame)}" fill="${Overlay.label}"/>`,
  );
}

export function markerShape(x: number, y: number, radius: number): string {
  const disc = (r: number, fill: string): string =>
    `<circle cx="${x}" cy="${y}" r="${r}" fill="${fill}"/>`;
  return disc(radius, Overlay.text) + disc(0.72 * radius, Colors.dark.blue);
}

export function markerPicture(frame: Size): SvgPicture {
  const radius = evenPx(sharePx(frame, MARKER_SHARE)) / 2;
  return picture({ width: 2 * radius, height: 2 * radius }, markerShape(radius, radius, radius));
}

/** Small text with its lower right corner at `x`, `y`, on a ground of its own. */
export function footnoteShape(
  text: string,
  fontPx: number,
  x: number,
  y: number,
  ink: string,
  ground: string,
): string {
  const [width, height] = [textWidthPx(text, LARGE_FONT_PX) + LARGE_FONT_PX, 1.3 * LARGE_FONT_PX];
  const place = `translate(${x} ${y}) scale(${fontPx / LARGE_FONT_PX}) translate(${-width} ${-height})`;
  const words = lettering(text, LARGE_FONT_PX, 0.3 * LARGE_FONT_PX, 0, ink);
  return `<g transform="${place}"><rect width="${width}" height="${height}" fill="${ground}"/>${words}</g>`;
}

/** Centred lines of white text that fit the frame. */
export function cardPicture(frame: Size, lines: string[]): SvgPicture {
  const widths = lines.map((line) => textWidthPx(line, LARGE_FONT_PX));
  const pitchPx = 1.4 * linePx(LARGE_FONT_PX);
  const box = { width: Math.max(...widths), height: lines.length * pitchPx };
  const scale = Math.min(
    (CARD_WIDTH_SHARE * frame.width) / box.width,
    sharePx(frame, CARD_FONT_SHARE) / LARGE_FONT_PX,
  );
  const words = lines.map((line, n) =>
    lettering(line, LARGE_FONT_PX, (box.width - widths[n]) / 2, n * pitchPx, Overlay.text),
  );
  const ground = `<rect width="${box.width}" height="${box.height}" fill="${Overlay.black}"/>`;
  return picture(
    { width: evenPx(box.width * scale), height: evenPx(box.height * scale) },
    ground + words.join(''),
    box,
  );
}
