import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { readDrive } from './drive';

const HEADER = 't_s,lat,lon,speed_mps,heading_deg,accuracy_m';
const GPS = `${HEADER}\n0,47.5,-9.25,,,\n1.5,47.6,-9.25,12.5,90,4\n`;
const FIXES = [
  { atSec: 0, lat: 47.5, lon: -9.25, speedMps: null, headingDeg: null, accuracyM: null },
  { atSec: 1.5, lat: 47.6, lon: -9.25, speedMps: 12.5, headingDeg: 90, accuracyM: 4 },
];

function read(files, told = []) {
  const folder = mkdtempSync(join(tmpdir(), 'drive-'));
  try {
    for (const [name, text] of Object.entries(files)) writeFileSync(join(folder, name), text);
    return readDrive(folder, (line) => told.push(line.slice(folder.length + 1)));
  } finally {
    rmSync(folder, { recursive: true });
  }
}

test('a drive lasts until the last row of either file', () => {
  expect(read({ 'gps.csv': GPS, 'accel.csv': 't_s,x,y,z\n2,0,9.81,-1e-1\n3,,,\n' })).toEqual({
    fixes: FIXES,
    samples: [{ atSec: 2, x: 0, y: 9.81, z: -0.1 }],
    durationSec: 2,
  });
});

test.each([
  ['a byte order mark', `\uFEFF${GPS}`],
  ['UTF-16', Buffer.from(`\uFEFF${GPS}`, 'utf16le')],
  ['CRLF', GPS.replaceAll('\n', '\r\n')],
  ['spaces', GPS.replaceAll(',', ' , ')],
  ['capitals', GPS.toUpperCase()],
  ['semicolons', GPS.replaceAll(',', ';')],
  ['tabs', GPS.replaceAll(',', '\t')],
  ['empty rows', GPS.replaceAll('\n', '\n\n,,,,,\n')],
  ['-1 for unknown', GPS.replace(',,,', ',-1,-1,-1')],
  ['a row without a position', `${GPS}1.2,,,,,\n`],
  [
    'another order',
    'note,lon,lat,t_s,accuracy_m,heading_deg,speed_mps\nb,-9.25,47.6,1.5,4,90,12.5\na,-9.25,47.5,0,,,',
  ],
])('a file with %s reads like a clean one', (_, text) => {
  expect(read({ 'gps.csv': text }).fixes).toEqual(FIXES);
});

test.each([
  [GPS.replace(',,,', ',NaN,,'), 'took speed_mps as unknown in 1 row (line 2)'],
  [`${GPS}2.5,47.7,-9`, 'skipped 1 row that broke off (line 4)'],
  [`${GPS}2.5,47.7,-9.25,1,1,4e`, 'skipped 1 row that broke off (line 4)'],
  [`${GPS}"2.5","47`, 'skipped 1 row without numbers (line 4)'],
  [`Logger "X" v2, 1 Hz\n\n# 2026,3,14\n${GPS}`, 'skipped 2 rows above the header (lines 1, 3)'],
  [`${GPS}${HEADER}\n# paused,1\n`, 'skipped 2 rows without numbers (lines 4, 5)'],
  [`${GPS}2,nan,nan,0,0,0\n`, 'skipped 1 row without lat (line 4)'],
  [`${GPS},47.7,-9.25,,,\n`, 'skipped 1 row without t_s (line 4)'],
])("a logger's file %# reads like a clean one, and what was skipped is told", (text, line) => {
  const told = [];
  expect(read({ 'gps.csv': text }, told).fixes).toEqual(FIXES);
  expect(told).toEqual([`gps.csv: ${line}`]);
});

test('a missing accuracy column is unknown accuracy', () => {
  const told = [];
  const { fixes } = read({ 'gps.csv': GPS.replace(/,[^,\n]*$/gm, '') }, told);
  expect(fixes).toEqual(FIXES.map((fix) => ({ ...fix, accuracyM: null })));
  expect(told).toEqual(['gps.csv: has no column accuracy_m, which is taken as unknown']);
});

test.each([
  ['', /gps\.csv is empty/],
  [HEADER, /holds no fix and no sample/],
  [GPS.replace('lon', 'lng'), /line 1: there is no column lon/],
  [GPS.replace('lon', 'lat'), /line 1: the column lat is there twice/],
  [GPS.replace('12.5', 'fast'), /line 3: speed_mps is "fast", not a number/],
  [GPS.replace('47.6', '147.6'), /line 3: lat is 147.6, outside -90 to 90/],
  [GPS.replace('1.5', '1700000000'), /line 3: t_s is 1700000000, outside/],
  [GPS.replaceAll(',', ';').replaceAll('.', ','), /line 2: .*write decimals with a point/],
  [GPS.replace('0,47.5', '"0,47.5'), /gps\.csv line 2: Quote Not Closed/],
])('bad text %# is refused with its cause', (text, message) => {
  expect(() => read({ 'gps.csv': text })).toThrow(message);
});

test('a folder without gps.csv is refused', () => {
  expect(() => read({})).toThrow(/is not a drive folder: it has no gps\.csv/);
});
