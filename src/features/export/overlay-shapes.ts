import { Colors, Overlay } from '@/constants/theme';
import type { SvgPicture } from '@/device/overlay/overlay-kit.types';
import type { Stroke } from '@/features/map/track-drawing';
import type { Size } from '@/features/map/viewport';

const CORNER_SHARE = 0.014;
const TRACK_SHARE = 0.006;
const MARKER_SHARE = 0.03;

/** Video keeps one colour for two pixels, so FFmpeg sizes and places pictures in twos. */
export function evenPx(px: number): number {
  return Math.max(2, 2 * Math.round(px / 2));
}

/** Everything in an overlay is sized as a share of the frame's shorter side. */
export function sharePx(frame: Size, share: number): number {
  return share * Math.min(frame.width, frame.height);
}

function picture({ width, height }: Size, shapes: string): SvgPicture {
  const root = `xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${width} ${height}"`;
  return { width, height, xml: `<svg ${root} preserveAspectRatio="none">${shapes}</svg>` };
}

/** The dark ground of the stamp or the inset, with the track on it. */
export function panelPicture(frame: Size, size: Size, strokes: Stroke[] = []): SvgPicture {
  const box = `width="${size.width}" height="${size.height}" rx="${sharePx(frame, CORNER_SHARE)}"`;
  const pen = `stroke-width="${sharePx(frame, TRACK_SHARE)}" stroke-linecap="round" stroke-linejoin="round"`;
  const paths = strokes.map(
    ({ color, d }) => `<path d="${d}" fill="none" stroke="${Colors.dark[color]}" ${pen}/>`,
  );
  return picture(size, `<rect ${box} fill="${Overlay.label}"/>${paths.join('')}`);
}

export function markerPicture(frame: Size): SvgPicture {
  const radius = evenPx(sharePx(frame, MARKER_SHARE)) / 2;
  const disc = (r: number, fill: string): string =>
    `<circle cx="${radius}" cy="${radius}" r="${r}" fill="${fill}"/>`;
  return picture(
    { width: 2 * radius, height: 2 * radius },
    disc(radius, Overlay.text) + disc(0.72 * radius, Colors.dark.blue),
  );
}
