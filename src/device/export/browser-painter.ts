import { clamp, countUpTo } from '@/utils/numbers';

import type { OverlayPlan, SvgPicture, Waypoint } from './film.types';

export type Painter = (context: OffscreenCanvasRenderingContext2D, atSec: number) => void;

export async function bitmapOf({ xml, width, height }: SvgPicture): Promise<ImageBitmap> {
  const image = new Image();
  const sized = xml.replace('<svg ', `<svg width="${width}" height="${height}" `);
  image.src = `data:image/svg+xml,${encodeURIComponent(sized)}`;
  await image.decode();
  return createImageBitmap(image);
}

function markerAt(waypoints: Waypoint[], sec: number): [x: number, y: number] {
  const index = Math.max(0, countUpTo(waypoints, sec, ({ atSec }) => atSec) - 1);
  const [from, to = from] = waypoints.slice(index, index + 2);
  const share = to === from ? 0 : clamp((sec - from.atSec) / (to.atSec - from.atSec), 0, 1);
  return [from.x + (to.x - from.x) * share, from.y + (to.y - from.y) * share];
}

/** Draws on a canvas what FFmpeg's graph draws on a phone. */
export async function overlayPainter({ wordingsMs, stamp, inset }: OverlayPlan): Promise<Painter> {
  const [panel, ...sheets] = await Promise.all(
    [stamp.panel, ...stamp.lines.map(({ sheet }) => sheet)].map(bitmapOf),
  );
  const [map, marker] = await Promise.all((inset ? [inset.panel, inset.marker] : []).map(bitmapOf));
  return (context, atSec) => {
    const wording = Math.max(0, countUpTo(wordingsMs, atSec * 1000 + 0.001, (ms) => ms) - 1);
    context.drawImage(panel, stamp.x, stamp.y);
    stamp.lines.forEach(({ rowPx, cells }, line) => {
      for (const { x, y, width, rows } of cells) {
        const top = rows[wording] * rowPx;
        context.drawImage(
          sheets[line],
          0,
          top,
          width,
          rowPx,
          stamp.x + x,
          stamp.y + y,
          width,
          rowPx,
        );
      }
    });
    if (!inset) return;
    context.drawImage(map, inset.x, inset.y);
    if (inset.markerShown[wording]) context.drawImage(marker, ...markerAt(inset.waypoints, atSec));
  };
}
