import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { madeUpAnswer, TWO_TURNS } from '#test/guided-drive';
import { haversineM } from '@/utils/geo';

import { readRouteFile } from './route-file';

const folder = mkdtempSync(join(tmpdir(), 'dashcam-route-'));
const file = join(folder, 'route.json');
afterAll(() => rmSync(folder, { recursive: true }));

test('the place lies as far beyond the line as the answer says', () => {
  const waypoints = [{ distance: 0 }, { distance: 2000 }];
  writeFileSync(file, JSON.stringify({ ...madeUpAnswer(TWO_TURNS), waypoints }));
  const { points, destLat: lat, destLon: lon } = readRouteFile(file);
  expect(haversineM(points.at(-1), { lat, lon })).toBeCloseTo(2000, 0);
});

test.each(
  [
    ['not JSON', '<html>', 'JSON'],
    ['something else', '{"features":[]}', '“routes” is missing or wrong'],
    ['a refusal', '{"code":"NoRoute"}', 'No road leads there'],
    ['too large', ' '.repeat(20_000_001), 'over 20 MB'],
  ].map(([name, text, cause]) => ({ name, text, cause })),
)('a file that is $name is named with its cause', ({ text, cause }) => {
  writeFileSync(file, text);
  expect(() => readRouteFile(file)).toThrow(new RegExp(`route\\.json: .*${cause}`));
});

test('a missing file is named', () => {
  expect(() => readRouteFile(join(folder, 'none.json'))).toThrow(/none\.json.*no such file/);
});
