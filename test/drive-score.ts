import { haversineM, isTrusted } from '@/utils/geo';

import { driveAlong } from '../scripts/bench/guidance/simulated-drive';
import { guideAlong } from '../scripts/replay/guidance';

const LIMIT_M = 60;

export const RECEIVERS = {
  'with speed and heading': [],
  'without heading': ['headingDeg'],
  'without speed': ['speedMps'],
  'with neither': ['speedMps', 'headingDeg'],
};

/** Drives a route with noise, a hole and a wild fix, and lists what guidance got wrong. */
export function faultsOnDrive(route, options) {
  const fixes = driveAlong(route.points, { hole: true, ...options });
  const entries = guideAlong(route, fixes);
  const faults = [];
  entries.forEach(({ tSec, status, progressM }, i) => {
    const errorM = Math.abs(progressM - fixes[i].trueM);
    if (status === 'offRoute') faults.push(`off route at ${tSec} s`);
    if (isTrusted(fixes[i].accuracyM) && errorM > LIMIT_M) {
      faults.push(`${Math.round(errorM)} m wrong at ${tSec} s`);
    }
  });
  const arrival = fixes[entries.findIndex((entry) => entry.status === 'arrived')];
  if (!arrival) faults.push('never arrived');
  else if (route.totalM - arrival.trueM > LIMIT_M) faults.push(`arrived at ${arrival.atSec} s`);
  else if (haversineM(arrival.truePlace, route.points.at(-1)) > LIMIT_M)
    faults.push('arrived afar');
  return faults;
}
