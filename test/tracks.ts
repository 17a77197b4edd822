import { turnDeg } from '@/utils/geo';

export const M_PER_DEG = 111_195;

/** A fix a second, due east along the equator from `startLon`, at the speed that `speedAt` gives. */
export function eastwardTrack(
  seconds,
  { speedAt = (_tSec) => 10, startLon = 0, clipId = 'clip' } = {},
) {
  let lon = startLon;
  return Array.from({ length: seconds + 1 }, (_, tSec) => {
    const speedMps = speedAt(tSec);
    const fix = {
      clipId,
      tSec,
      lat: 0,
      lon: turnDeg(0, lon),
      speedMps,
      headingDeg: 90,
      accuracyM: 5,
    };
    lon += (speedMps ?? 10) / M_PER_DEG;
    return fix;
  });
}

export const withHole = (track, fromSec, toSec) =>
  track.filter(({ tSec }) => tSec <= fromSec || tSec >= toSec);
