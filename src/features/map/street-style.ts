import type { ThemeColor } from '@/constants/theme';
import type { LineClass } from '@/features/regions/tile-format';
import { clamp } from '@/utils/numbers';

type LineStyle = {
  color: ThemeColor;
  /** The colour of its outline. */
  edge?: ThemeColor;
  /** Its width in a view of a few streets. */
  px: number;
  /** Not drawn in a view with more metres to a pixel. */
  maxMPerPx?: number;
};

/** From the bottom up, which is also from the last name to be placed to the first. */
export const LINE_STYLES: Record<LineClass, LineStyle> = {
  stream: { color: 'mapWater', px: 1.5, maxMPerPx: 3 },
  river: { color: 'mapWater', px: 5 },
  rail: { color: 'mapRail', px: 1.4 },
  track: { color: 'mapEdge', px: 1.2, maxMPerPx: 3.5 },
  service: { color: 'mapStreet', edge: 'mapEdge', px: 2.4, maxMPerPx: 2.5 },
  minor: { color: 'mapStreet', edge: 'mapEdge', px: 5.5 },
  tertiary: { color: 'mapStreet', edge: 'mapEdge', px: 7 },
  secondary: { color: 'mapMain', edge: 'mapMainEdge', px: 8 },
  primary: { color: 'mapMain', edge: 'mapMainEdge', px: 9 },
  motorway: { color: 'mapMotorway', edge: 'mapMotorwayEdge', px: 10 },
};

export const LINE_CLASSES = Object.keys(LINE_STYLES) as LineClass[];

/** Lines grow as the view closes in, but by less than the ground does. */
export function widthFactor(mPerPx: number): number {
  return clamp(1.1 * mPerPx ** -0.55, 0.16, 2.6);
}
