import { parse } from 'csv-parse/sync';
import { readFileSync } from 'node:fs';

import {
  backwardOf,
  isFalse,
  longCorners,
  mean,
  measure,
  rmsError,
  sum,
  withAdded,
  within,
} from '#test/drives/measure';
import { describeWithSharedData, sharedData } from '#test/shared-data';
import { isTrusted } from '@/utils/geo';

import { readDrive } from './drive';
import { readNumberTable } from './number-table';
import { recordDrive } from './record-drive';

const LIFTED_OUT_SEC = { 'pittsburgh-long-0402': 1268 };
const ANY = [-Infinity, Infinity];

/** `ACCURACY=1` prints the figures that docs/development/recorder.md quotes. */
function figure(name, value) {
  if (process.env.ACCURACY) process.stderr.write(`${name}: ${Number(value.toPrecision(4))}\n`);
  return value;
}

async function replay({ drive: name, odometer_m, accel_hz }) {
  const drive = readDrive(sharedData('drives', name));
  const clips = await recordDrive(drive, { clipMinutes: 1 });
  const all = (rows) =>
    clips.flatMap((clip) =>
      clip[rows].map((row) => ({ ...row, atSec: clip.offsetSec + row.tSec })),
    );
  const mountedSec = LIFTED_OUT_SEC[name] ?? drive.durationSec;
  return {
    ...drive,
    name,
    clips,
    mountedSec,
    odometerM: Number(odometer_m),
    hz: Number(accel_hz),
    distanceM: sum(clips.map((clip) => clip.distanceM)),
    readings: all('g'),
    events: all('gEvents'),
  };
}

describeWithSharedData('real drives, recorded in 1-minute clips', () => {
  const drives = [];
  const named = (name) => drives.find((drive) => drive.name === name);

  beforeAll(async () => {
    const index = parse(readFileSync(sharedData('drives/index.csv')), { columns: true });
    for (const row of index) drives.push(await replay(row));
  }, 600_000);

  test('every drive is saved whole', () => {
    for (const { name, clips, durationSec } of drives) {
      const savedSec = sum(
        clips.filter(({ state }) => state === 'saved').map((clip) => clip.durationSec),
      );
      expect([name, savedSec]).toEqual([name, expect.closeTo(durationSec, 1)]);
    }
  });

  test('distance is within 2% of each odometer', () => {
    const checked = drives.filter(({ odometerM }) => odometerM > 0);
    expect(checked.length).toBeGreaterThan(0);
    for (const { name, distanceM, odometerM } of checked) {
      expect(Math.abs(figure(`${name} distance error`, distanceM / odometerM - 1))).toBeLessThan(
        0.02,
      );
    }
  });

  test('standing gathers under 1.5 m a minute', () => {
    const standing = drives
      .flatMap(({ clips }) => clips)
      .filter(
        (clip) =>
          clip.track.length > 50 &&
          clip.track.every(({ speedMps }) => speedMps !== null && speedMps < 0.5),
      );
    expect(figure('minutes standing', standing.length)).toBeGreaterThan(10);
    expect(
      figure('most drift in one', Math.max(...standing.map((clip) => clip.distanceM))),
    ).toBeLessThan(1.5);
  });

  test('the leaps of hungary-q3-02 are left out', () => {
    const distanceM = figure('hungary-q3-02 distance', named('hungary-q3-02').distanceM);
    expect(distanceM).toBeGreaterThan(3800);
    expect(distanceM).toBeLessThan(4300);
  });

  test('no real fix is marked impossible, and each top speed stays', () => {
    for (const { name, clips, fixes } of drives) {
      const trusted = fixes.filter(({ accuracyM }) => isTrusted(accuracyM));
      expect([
        name,
        clips.flatMap(({ track }) => track).filter(({ impossible }) => impossible),
        Math.max(...clips.map((clip) => clip.maxSpeedMps)),
      ]).toEqual([name, [], Math.max(...trusted.map(({ speedMps }) => speedMps ?? 0))]);
    }
  });

  test.each([
    ['a speed 6 m/s too high', 0.8, (fix) => ({ speedMps: fix.speedMps + 6 })],
    ['a speed 15 m/s too high', 0.98, (fix) => ({ speedMps: fix.speedMps + 15 })],
    ['a position 200 m off', 0.99, (fix) => ({ lat: fix.lat + 0.0018 })],
  ])('runs of 1 to 4 fixes with %s are found', (fault, target, spoil) => {
    const found = [];
    const blamed = [];
    for (const drive of drives) {
      const spoilt = new Set();
      const fixes = drive.fixes.map((fix, index) => {
        const inRun = index > 10 && index % 20 <= Math.floor(index / 20) % 4;
        if (!inRun || fix.speedMps === null || !isTrusted(fix.accuracyM)) return fix;
        spoilt.add(fix.atSec);
        return { ...fix, ...spoil(fix) };
      });
      for (const { atSec, impossible } of measure({ fixes }).fixes)
        (spoilt.has(atSec) ? found : blamed).push(Number(impossible));
    }
    expect(figure(`${fault}: found of ${found.length}`, mean(found))).toBeGreaterThan(target);
    expect(figure(`${fault}: real fixes blamed`, mean(blamed))).toBeLessThan(0.002);
  });

  test('there is no impact', () => {
    expect(drives.flatMap(({ events }) => events).filter(({ kind }) => kind === 'impact')).toEqual(
      [],
    );
  });

  test('false events are at most 3 an hour in the shaking mount, and none elsewhere', () => {
    const falseIn = ({ events, fixes, mountedSec }) =>
      within(events, 0, mountedSec).filter((event) => isFalse(event, fixes));
    const shaking = drives.filter(({ name }) => name.startsWith('pittsburgh-'));
    const hours = sum(shaking.map(({ mountedSec }) => mountedSec)) / 3600;
    expect(
      figure('false events an hour', shaking.flatMap(falseIn).length / hours),
    ).toBeLessThanOrEqual(3);
    expect(drives.filter((drive) => !shaking.includes(drive)).flatMap(falseIn)).toEqual([]);
  });

  test('hungary-q1-00 has its brake, and its long corners match speed × turn rate', () => {
    const { events, fixes, readings } = named('hungary-q1-00');
    expect(within(events, 228, 232)).toMatchObject([{ kind: 'hardBrake' }]);
    figure('its brake', within(events, 228, 232)[0].peakG);
    const corners = longCorners(fixes);
    expect(corners.length).toBeGreaterThan(0);
    for (const { fromSec, toSec, latG } of corners) {
      const readG = mean(within(readings, fromSec, toSec).map((reading) => reading.latG));
      expect(Math.abs(figure(`corner error at ${fromSec} s`, readG / latG - 1))).toBeLessThan(0.25);
    }
  });

  test('95% of added brakes of 0.6 g and 2 s are caught', () => {
    const everySec = 30;
    const caught = drives
      .filter(({ hz }) => hz)
      .flatMap(({ fixes, samples, mountedSec }) =>
        [5, 12.3, 19.7, 27.1].flatMap((firstSec) => {
          const brake = (sec) => (sec >= firstSec && (sec - firstSec) % everySec < 2 ? 0.6 : 0);
          const { events } = measure({
            fixes,
            samples: withAdded(samples, backwardOf(samples), brake),
          });
          return Array.from(
            { length: Math.ceil((mountedSec - 3 - firstSec) / everySec) },
            (_, index) => {
              const sec = firstSec + index * everySec;
              return within(events, sec - 1, sec + 3).some(({ kind }) => kind === 'hardBrake');
            },
          );
        }),
      );
    expect(figure(`caught of ${caught.length}`, mean(caught.map(Number)))).toBeGreaterThanOrEqual(
      0.95,
    );
  });

  test('each added 80 ms pulse of 4 g is an impact, at 50 Hz or more', () => {
    const everySec = 5.0037;
    const pulse = (sec) =>
      sec % everySec < 0.08 ? 4 * Math.sin((Math.PI * (sec % everySec)) / 0.08) : 0;
    let total = 0;
    for (const { name, fixes, samples } of drives.filter(({ hz }) => hz >= 50)) {
      const { events } = measure({ fixes, samples: withAdded(samples, [0, 0, 1], pulse) });
      const found = events
        .filter(({ kind }) => kind === 'impact')
        .map(({ atSec }) => Math.floor(atSec / everySec));
      const added = new Set(
        samples
          .filter(({ atSec }) => pulse(atSec))
          .map(({ atSec }) => Math.floor(atSec / everySec)),
      );
      expect([name, found]).toEqual([name, [...added]]);
      total += found.length;
    }
    expect(figure('pulses', total)).toBeGreaterThan(100);
  });

  test.each([
    ['comma-highway', 'longG', 0.055],
    ['comma-highway', 'latG', 0.045],
    ['iowa-obd', 'longG', 0.055],
  ])('the RMS error of %s in %s is at most %d g', (name, axis, target) => {
    const truth = readNumberTable(
      sharedData('drives', name, 'truth.csv'),
      { t_s: ANY },
      { long_g: ANY, lat_g: ANY },
    ).rows.map((row) => ({ atSec: row.t_s, longG: row.long_g, latG: row.lat_g }));
    expect(
      figure(`${name} ${axis} RMS`, rmsError(named(name).readings, truth, axis)),
    ).toBeLessThanOrEqual(target);
  });
});
