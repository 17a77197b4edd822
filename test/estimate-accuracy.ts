// Prints how far estimates err in real drives with their GPS cut: estimate-accuracy.ts DRIVE...
import { haversineM } from '@/utils/geo';

import { runCommand } from '../scripts/lib/command';
import { readDrive } from '../scripts/replay/drive';
import { replayGuidance } from '../scripts/replay/guidance';

const [HOLE_SEC, EVERY_SEC] = [15, 60];

/** The drive's own path, as a route with no turns. */
function routeAlong(fixes) {
  const points = [fixes[0]];
  let totalM = 0;
  for (const fix of fixes) {
    const stepM = haversineM(points.at(-1), fix);
    if (stepM < 10) continue;
    points.push(fix);
    totalM += stepM;
  }
  const instructions = [
    { offsetM: 0, text: 'Drive.', maneuver: 'depart' },
    { offsetM: totalM, text: 'Stop.', maneuver: 'arrive' },
  ];
  const { lat: destLat, lon: destLon } = points.at(-1);
  return { id: 'own', destName: '', destLat, destLon, points, instructions, totalM, etaSec: 1 };
}

runCommand('estimate-accuracy', async (folders) => {
  const errorsM = { 'with the accelerometer': [], 'by the last speed': [] };
  for (const drive of folders.map((folder) => readDrive(folder))) {
    const route = routeAlong(drive.fixes);
    const truth = await replayGuidance(route, { ...drive, samples: [] });
    const fixes = drive.fixes.filter(({ atSec }) => atSec % EVERY_SEC < EVERY_SEC - HOLE_SEC);
    for (const [name, errors] of Object.entries(errorsM)) {
      const samples = name.startsWith('with') ? drive.samples : [];
      const entries = await replayGuidance(route, { ...drive, fixes, samples });
      for (const { tSec, estimated, progressM } of entries) {
        const real = truth.find((entry) => Math.abs(entry.tSec - tSec) < 0.5);
        const isLast = tSec % EVERY_SEC >= EVERY_SEC - 1;
        if (isLast && estimated && real && !real.estimated)
          errors.push(Math.abs(progressM - real.progressM));
      }
    }
  }
  for (const [name, errors] of Object.entries(errorsM)) {
    errors.sort((a, b) => a - b);
    const [median, worse] = [0.5, 0.9].map((share) =>
      errors[Math.floor(share * errors.length)].toFixed(0),
    );
    console.log(`${name}: median ${median} m, 90% within ${worse} m, of ${errors.length} holes`);
  }
});
