import type { Theme } from '@/constants/theme';
import { drawStreets } from '@/features/map/street-drawing';
import { streetMarkup } from '@/features/map/street-markup';
import { CASING_SHARE, strokesOf } from '@/features/map/track-drawing';
import type { Viewport } from '@/features/map/viewport';
import { MAP_CREDIT } from '@/features/regions/region-format';
import type { StreetMap } from '@/features/regions/street-map';
import type { Fix } from '@/features/timeline/track';
import { yieldToEventLoop } from '@/utils/pacing';

import { footnoteShape } from './overlay-shapes';

const PATH_PX = 3;
const CREDIT_FONT_PX = 7;

export type MapLook = {
  theme: Theme;
  /** One colour, whatever the speed: red on a lawful stretch of motorway would read as guilt. */
  pathColor: string;
  /** Where no region has streets. */
  bareGround: string;
  cornerPx: number;
};

/** SVG elements for a path on the region's streets, in the view's units. */
export async function pathMap(
  streets: StreetMap,
  view: Viewport,
  stretches: Fix[][],
  look: MapLook,
): Promise<string> {
  const { theme, pathColor, bareGround, cornerPx } = look;
  await yieldToEventLoop();
  const box = `width="${view.width}" height="${view.height}" rx="${cornerPx}"`;
  const [stroke] = strokesOf(
    stretches.map((points) => ({ color: 'text', points })),
    view,
  );
  const line = (color: string, widthPx: number): string =>
    `<path d="${stroke.d}" fill="none" stroke="${color}" stroke-width="${widthPx}" stroke-linecap="round" stroke-linejoin="round"/>`;
  const drawing = await drawStreets(streets, view);
  if (!drawing) return `<rect ${box} fill="${bareGround}"/>${line(pathColor, PATH_PX)}`;

  await yieldToEventLoop();
  const { ground, names } = streetMarkup(drawing, theme);
  return [
    `<defs><clipPath id="map"><rect ${box}/></clipPath></defs>`,
    `<g clip-path="url(#map)" font-family="sans-serif"><rect ${box} fill="${theme.mapLand}"/>`,
    ground,
    line(theme.mapLand, PATH_PX * CASING_SHARE),
    line(pathColor, PATH_PX),
    names,
    footnoteShape(
      MAP_CREDIT,
      CREDIT_FONT_PX,
      view.width,
      view.height,
      theme.mapLabel,
      theme.mapLand,
    ),
    '</g>',
  ].join('');
}
