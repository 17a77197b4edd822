export type LatLon = { lat: number; lon: number };
export type Box = { west: number; south: number; east: number; north: number };

export const EARTH_RADIUS_M = 6_371_008.8;
export const RAD_PER_DEG = Math.PI / 180;

/** A fix worse than this is stored, but counts for nothing else. */
export const TRUSTED_ACCURACY_M = 50;

/** A fix that states no accuracy is trusted. */
export function isTrusted(accuracyM: number | null): boolean {
  return accuracyM === null || accuracyM <= TRUSTED_ACCURACY_M;
}

export function haversineM(from: LatLon, to: LatLon): number {
  const north = Math.sin(((to.lat - from.lat) * RAD_PER_DEG) / 2);
  const east = Math.sin(((to.lon - from.lon) * RAD_PER_DEG) / 2);
  const h =
    north ** 2 + Math.cos(from.lat * RAD_PER_DEG) * Math.cos(to.lat * RAD_PER_DEG) * east ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(h)));
}

/** The short way round from one angle to another, -180 to 180. Serves longitudes too. */
export function turnDeg(fromDeg: number, toDeg: number): number {
  const change = toDeg - fromDeg;
  return change - 360 * Math.round(change / 360);
}

/** Clockwise from north, 0 to 360, for points up to some kilometres apart. */
export function bearingDeg(from: LatLon, to: LatLon): number {
  const east = turnDeg(from.lon, to.lon) * Math.cos(from.lat * RAD_PER_DEG);
  return (Math.atan2(east, to.lat - from.lat) / RAD_PER_DEG + 360) % 360;
}

export function holds(box: Box, { lat, lon }: LatLon): boolean {
  return lat >= box.south && lat <= box.north && lon >= box.west && lon <= box.east;
}
