import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { driveThrough, madeUpAnswer, TWO_TURNS } from '#test/guided-drive';

import { replayGuidance } from './guidance';

const folder = mkdtempSync(join(tmpdir(), 'dashcam-route-'));
const file = join(folder, 'route.json');
afterAll(() => rmSync(folder, { recursive: true }));

test('every fix gets an entry, a repeated one too, and a missed turn is not rerouted', () => {
  writeFileSync(file, JSON.stringify(madeUpAnswer(TWO_TURNS)));
  const [first, ...rest] = driveThrough([
    [0, 0],
    [0, 900],
  ]);
  const entries = replayGuidance(file, [first, first, ...rest]);
  expect(entries).toHaveLength(rest.length + 2);
  expect(entries.slice(0, 2)).toMatchObject([
    { tSec: 0, status: 'onRoute', progressM: 0, spoken: 'Drive on Road 0.' },
    { tSec: 0, status: 'onRoute', progressM: 0, spoken: null },
  ]);
  expect(entries.at(-1).status).toBe('offRoute');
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
  expect(() => replayGuidance(file, [])).toThrow(new RegExp(`route\\.json: .*${cause}`));
});

test('a missing file is named', () => {
  expect(() => replayGuidance(join(folder, 'none.json'), [])).toThrow(/none\.json.*no such file/);
});
