import { existsSync } from 'node:fs';
import { join } from 'node:path';

import type { RawFix } from '@/device/sensors/location.types';
import type { Acceleration } from '@/device/sensors/motion.types';

import { type Range, readNumberTable } from './number-table';

/** In time order; `atSec` counts from the start of the drive. */
export type Drive = { fixes: RawFix[]; samples: Acceleration[]; durationSec: number };

/** Two days. A larger time is a date, which would be replayed second by second. */
const TIME_SEC: Range = [0, 172_800];
const ACCELERATION_MPS2: Range = [-2000, 2000];

/** Loggers pass on iOS's -1 for unknown. */
const known = (value: number | null) => (value === null || value < 0 ? null : value);

function readFixes(path: string, skipped: string[]): RawFix[] {
  const table = readNumberTable(
    path,
    { t_s: TIME_SEC, lat: [-90, 90], lon: [-180, 180] },
    { speed_mps: [-1, 350], heading_deg: [-1, 360], accuracy_m: [-1, Infinity] },
  );
  skipped.push(...table.skipped);
  return table.rows.map(({ t_s: atSec, lat, lon, speed_mps, heading_deg, accuracy_m }) => {
    const [speedMps, headingDeg, accuracyM] = [speed_mps, heading_deg, accuracy_m].map(known);
    return { atSec, lat, lon, speedMps, headingDeg, accuracyM };
  });
}

function readSamples(path: string, skipped: string[]): Acceleration[] {
  const table = readNumberTable(path, {
    t_s: TIME_SEC,
    x: ACCELERATION_MPS2,
    y: ACCELERATION_MPS2,
    z: ACCELERATION_MPS2,
  });
  skipped.push(...table.skipped);
  return table.rows.map(({ t_s: atSec, x, y, z }) => ({ atSec, x, y, z }));
}

/** Reads a folder that holds `gps.csv` and, optionally, `accel.csv`, and tells what it skipped. */
export function readDrive(
  folder: string,
  tell = (line: string): void => void process.stderr.write(`${line}\n`),
): Drive {
  const gpsPath = join(folder, 'gps.csv');
  const accelPath = join(folder, 'accel.csv');
  if (!existsSync(gpsPath)) throw new Error(`${folder} is not a drive folder: it has no gps.csv`);

  const byTime = (a: { atSec: number }, b: { atSec: number }) => a.atSec - b.atSec;
  const skipped: string[] = [];
  const fixes = readFixes(gpsPath, skipped).sort(byTime);
  const samples = existsSync(accelPath) ? readSamples(accelPath, skipped).sort(byTime) : [];
  if (!fixes.length && !samples.length)
    throw new Error([`${folder} holds no fix and no sample`, ...skipped].join('; '));
  for (const line of skipped) tell(line);
  const durationSec = Math.max(fixes.at(-1)?.atSec ?? 0, samples.at(-1)?.atSec ?? 0);
  return { fixes, samples, durationSec };
}
