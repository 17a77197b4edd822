import { EARTH_RADIUS_M, type LatLon, RAD_PER_DEG, turnDeg } from '@/utils/geo';
import { clamp } from '@/utils/numbers';

export type Size = { width: number; height: number };
export type Pixel = { x: number; y: number };

/** A Web Mercator view, as the phones' own maps are. */
export type Viewport = Size & {
  center: LatLon;
  /** Pixels to a degree of longitude. */
  scale: number;
  /** The compass direction that points up. Without it, north does. */
  bearingDeg?: number;
};

const MAX_LAT_DEG = 85;
const M_PER_DEG = EARTH_RADIUS_M * RAD_PER_DEG;
/** A fitted view spans at least this, so that a standing car's drift does not fill it. */
const MIN_FIT_M = 200;
const MIN_M_PER_PX = 0.15;

/** Mercator's northing, in the same degrees as longitude. */
function northing(lat: number): number {
  const bounded = clamp(lat, -MAX_LAT_DEG, MAX_LAT_DEG);
  return Math.asinh(Math.tan(bounded * RAD_PER_DEG)) / RAD_PER_DEG;
}

function latOf(north: number): number {
  return Math.atan(Math.sinh(north * RAD_PER_DEG)) / RAD_PER_DEG;
}

function metresPerDeg(lat: number): number {
  return M_PER_DEG * Math.cos(Math.min(MAX_LAT_DEG, Math.abs(lat)) * RAD_PER_DEG);
}

export function metresPerPx({ center, scale }: Viewport): number {
  return metresPerDeg(center.lat) / scale;
}

/** An offset on the screen, turned clockwise. */
export function rotated({ x, y }: Pixel, deg = 0): Pixel {
  if (deg === 0) return { x, y };
  const [cos, sin] = [Math.cos(deg * RAD_PER_DEG), Math.sin(deg * RAD_PER_DEG)];
  return { x: x * cos - y * sin, y: x * sin + y * cos };
}

/** `toPixel` for many places. */
export function projectionOf(viewport: Viewport): (place: LatLon) => Pixel {
  const { center, scale, width, height, bearingDeg = 0 } = viewport;
  const centerNorth = northing(center.lat);
  const cos = scale * Math.cos(bearingDeg * RAD_PER_DEG);
  const sin = scale * Math.sin(bearingDeg * RAD_PER_DEG);
  return (place) => {
    const east = turnDeg(center.lon, place.lon);
    const south = centerNorth - northing(place.lat);
    return { x: width / 2 + east * cos + south * sin, y: height / 2 - east * sin + south * cos };
  };
}

export function toPixel(viewport: Viewport, place: LatLon): Pixel {
  return projectionOf(viewport)(place);
}

export function toPlace(viewport: Viewport, pixel: Pixel): LatLon {
  const { center, scale, width, height, bearingDeg } = viewport;
  const { x, y } = rotated({ x: pixel.x - width / 2, y: pixel.y - height / 2 }, bearingDeg);
  return { lat: latOf(northing(center.lat) - y / scale), lon: turnDeg(0, center.lon + x / scale) };
}

/** The places at the view's corners. */
export function cornersOf(viewport: Viewport): LatLon[] {
  return [0, viewport.width].flatMap((x) =>
    [0, viewport.height].map((y) => toPlace(viewport, { x, y })),
  );
}

export function isInView(viewport: Viewport, place: LatLon, insetPx = 0): boolean {
  const { x, y } = toPixel(viewport, place);
  return Math.min(x, y, viewport.width - x, viewport.height - y) >= insetPx;
}

/** `spanM` across its shorter side. */
export function viewAround(center: LatLon, size: Size, spanM: number): Viewport {
  const scale = (Math.min(size.width, size.height) * metresPerDeg(center.lat)) / spanM;
  return { width: size.width, height: size.height, center, scale };
}

/** Shows all of `places`, of which there is at least one, `paddingPx` clear of the edges. */
export function fitView(places: LatLon[], size: Size, paddingPx: number): Viewport {
  const firstLon = places[0].lon;
  let [west, east, south, north] = [0, 0, Infinity, -Infinity];
  for (const { lat, lon } of places) {
    const eastward = turnDeg(firstLon, lon);
    west = Math.min(west, eastward);
    east = Math.max(east, eastward);
    south = Math.min(south, lat);
    north = Math.max(north, lat);
  }
  const [bottom, top] = [northing(south), northing(north)];
  const center = { lat: latOf((bottom + top) / 2), lon: turnDeg(0, firstLon + (west + east) / 2) };
  const room = (sidePx: number): number => Math.max(sidePx - 2 * paddingPx, sidePx / 3);
  const closest = viewAround(center, size, MIN_FIT_M);
  return {
    ...closest,
    scale: Math.min(
      closest.scale,
      room(size.width) / (east - west),
      room(size.height) / (top - bottom),
    ),
  };
}

export function panned(viewport: Viewport, dx: number, dy: number): Viewport {
  const middle = { x: viewport.width / 2 - dx, y: viewport.height / 2 - dy };
  return { ...viewport, center: toPlace(viewport, middle) };
}

/** What lies under `focus` stays there. Stops at the whole world and at street level. */
export function zoomed(viewport: Viewport, factor: number, focus?: Pixel): Viewport {
  const { width, height, center } = viewport;
  const closest = metresPerDeg(center.lat) / MIN_M_PER_PX;
  const scale = clamp(viewport.scale * factor, width / 360, closest);
  if (!focus) return { ...viewport, scale };
  const shift = 1 - scale / viewport.scale;
  return panned(
    { ...viewport, scale },
    (focus.x - width / 2) * shift,
    (focus.y - height / 2) * shift,
  );
}
