import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { sum, withAdded } from '#test/drives/measure';
import { during, simulate } from '#test/drives/synthetic';

const folder = mkdtempSync(join(tmpdir(), 'replay-'));
const drive = simulate({ seconds: 200, longG: during(59.8, 2, -0.6) });

const replay = (...args) =>
  spawnSync(process.execPath, ['--import', 'tsx', 'scripts/replay.ts', ...args], {
    encoding: 'utf8',
    maxBuffer: Infinity,
  });

beforeAll(() => {
  const write = (name, header, rows) =>
    writeFileSync(
      join(folder, name),
      [header, ...rows.map((row) => Object.values(row).join())].join('\n'),
    );
  write('gps.csv', 't_s,lat,lon,speed_mps,heading_deg,accuracy_m', drive.fixes);
  write(
    'accel.csv',
    't_s,x,y,z',
    withAdded(drive.samples, [1, 0, 0], (sec) => (sec === 190 ? 3 : 0)),
  );
});
afterAll(() => rmSync(folder, { recursive: true }));

test('a drive is recorded into clips that hold each of its samples once', () => {
  const { stdout, stderr, status } = replay(folder, '--clip-minutes', '1');
  expect([status, stderr]).toEqual([0, '']);
  const { clips, guidance } = JSON.parse(stdout);

  expect(guidance).toEqual([]);
  expect(
    clips.map((clip) => [
      clip.offsetSec,
      Math.round(clip.durationSec),
      clip.endReason,
      clip.protected,
    ]),
  ).toEqual([
    [0, 60, 'length', false],
    [60, 60, 'length', true],
    [120, 60, 'length', true],
    [180, 20, 'stop', true],
  ]);
  expect(clips.map((clip) => [clip.track.length, clip.g.length])).toEqual([
    [60, 600],
    [60, 600],
    [60, 600],
    [21, 200],
  ]);
  expect(clips.map((clip) => clip.gEvents.map(({ kind }) => kind))).toEqual([
    [],
    ['hardBrake'],
    [],
    ['impact'],
  ]);
  expect(sum(clips.map((clip) => clip.distanceM)) / drive.odometerM).toBeCloseTo(1, 2);
  expect(clips[1]).toMatchObject({
    startLat: drive.fixes[60].lat,
    maxSpeedMps: drive.fixes[60].speedMps,
  });
});

test.each([
  [[], /^replay: usage: .*\n$/],
  [
    [folder, '--clip-minutes', '2'],
    /^replay: --clip-minutes must be one of 1, 5, 10, 15, 30, 60.*\n$/,
  ],
  [[folder, '--route', join(folder, 'gps.csv')], /^replay: cannot use the route .*\n$/],
])('bad arguments %# get one line and a failing exit', (args, message) => {
  expect(replay(...args)).toMatchObject({
    status: 1,
    stdout: '',
    stderr: expect.stringMatching(message),
  });
});
