import { seededRandom } from '@/dev/seeded-random';
import { edgesNear, measureLine } from '@/features/guidance/route-line';
import { bearingDeg, haversineM, isTrusted, RAD_PER_DEG } from '@/utils/geo';
import { atOnce } from '@/utils/pacing';

import { guideAlong } from './guided-drive';
import { moved } from '../scripts/bench/guidance/made-up-route';
import { driveAlong } from '../scripts/bench/guidance/simulated-drive';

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

/**
 * Leaves a route at a seeded point, 45 to 135 degrees to either side, and gives the time from passing
 * 50 m to `offRoute`: by the noisy fixes and by the car's true path. Null when that way out comes
 * near the route again, or runs along it for 80 m and so is no departure.
 */
export function departure(route, options) {
  const random = seededRandom(options.seed + 1000);
  const driven = route.points.slice(0, 2 + Math.floor(random() * 0.8 * (route.points.length - 2)));
  const leftM = atOnce(measureLine(driven)).totalM;
  if (leftM > route.totalM - 100) return null;
  const turnDeg = (45 + 90 * random()) * (random() < 0.5 ? -1 : 1);
  const heading = (bearingDeg(driven.at(-2), driven.at(-1)) + turnDeg) * RAD_PER_DEG;
  const far = moved(driven.at(-1), 400 * Math.sin(heading), 400 * Math.cos(heading));
  const fixes = driveAlong([...driven, far], options);

  const line = atOnce(measureLine(route.points));
  const gapM = (at) => Math.min(500, ...edgesNear(line, at, 500).map((edge) => edge.gapM));
  const onLine = (fix) => fix.trueM > leftM + 80 && gapM(fix.truePlace) < 15;
  if (fixes.slice(-50).some(onLine)) return null;
  const tail = fixes.slice(-50);
  function passedSec(placeOf) {
    const gapsM = tail.map((fix) => gapM(placeOf(fix)));
    const first = gapsM.findIndex((m) => m > 50);
    if (first < 1 || first > tail.length - 9 || gapsM.slice(first).some((m) => m <= 50))
      return null;
    return tail[first].atSec - (gapsM[first] - 50) / (gapsM[first] - gapsM[first - 1]);
  }
  const [byFixes, byTruth] = [passedSec((fix) => fix), passedSec((fix) => fix.truePlace)];
  if (byFixes === null || byTruth === null) return null;
  const noticedSec = guideAlong(route, fixes).find((entry) => entry.status === 'offRoute')?.tSec;
  return { byFixesSec: noticedSec - byFixes, byTruthSec: noticedSec - byTruth };
}

/**
 * Drives a route with noise and lists each maneuver that was never named before the car reached it,
 * each prompt for a maneuver that lay over 15 m behind, and each prompt that repeats the last.
 */
export function promptFaults(route, options) {
  const fixes = driveAlong(route.points, options);
  const prompts = guideAlong(route, fixes)
    .map(({ spoken }, i) => ({ text: spoken?.toLowerCase(), atM: fixes[i].trueM }))
    .filter(({ text }) => text);
  const names = (prompt, { text }) => prompt.text.includes(text.toLowerCase());
  const turns = route.instructions.slice(1, -1);
  const unsaid = turns.filter(
    (turn, i) =>
      // The way out of a roundabout is named on the way in.
      !(turn.maneuver === 'roundaboutExit' && turn.exit) &&
      !prompts.some(
        (prompt) =>
          names(prompt, turn) &&
          prompt.atM < turn.offsetM + 15 &&
          prompt.atM > (turns[i - 3]?.offsetM ?? 0) - 200,
      ),
  );
  const stale = prompts.filter(
    (prompt) =>
      prompt.atM > 60 &&
      turns.some((turn) => names(prompt, turn)) &&
      !turns.some((turn) => names(prompt, turn) && prompt.atM < turn.offsetM + 15),
  );
  const repeated = prompts.filter(({ text }, i) => text === prompts[i - 1]?.text);
  return Object.entries({ unsaid, stale, repeated }).flatMap(([fault, list]) =>
    list.map((item) => `${fault} at ${Math.round(item.offsetM ?? item.atM)} m: ${item.text}`),
  );
}
