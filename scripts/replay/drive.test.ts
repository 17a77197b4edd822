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

function read(files) {
  const folder = mkdtempSync(join(tmpdir(), 'drive-'));
  try {
    for (const [name, text] of Object.entries(files)) writeFileSync(join(folder, name), text);
    return readDrive(folder);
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
  ['', /gps\.csv is empty/],
  [HEADER, /holds no fix and no sample/],
  [GPS.replace('lon', 'lng'), /line 1: there is no column lon/],
  [GPS.replace('lon', 'lat'), /line 1: the column lat is there twice/],
  [GPS.replace('12.5', 'fast'), /line 3: speed_mps is "fast", not a number/],
  [GPS.replace('47.6', '147.6'), /line 3: lat is 147.6, outside -90 to 90/],
  [GPS.replace('1.5', '1700000000'), /line 3: t_s is 1700000000, outside/],
  [GPS.replace('1.5', ''), /a row has no t_s/],
  [GPS.replaceAll(',', ';').replaceAll('.', ','), /line 2: .*write decimals with a point/],
  [GPS.slice(0, -6), /line 3: 4 cells under 6 columns/],
  [`${GPS}"2`, /gps\.csv: Quote Not Closed/],
])('bad text %# is refused with its cause', (text, message) => {
  expect(() => read({ 'gps.csv': text })).toThrow(message);
});

test('a folder without gps.csv is refused', () => {
  expect(() => read({})).toThrow(/is not a drive folder: it has no gps\.csv/);
});
