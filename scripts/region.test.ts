import { spawnSync } from 'node:child_process';
import { existsSync, mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { inTown, TOWN_REGION } from '#test/regions';
import { ENGINE_VERSION } from '@/features/regions/engine-config';

import { loadValhalla } from '../routing-server/valhalla';
import { writeTownMap } from './demo/town-map';
import { runCommand } from './lib/command';
import { launchCommand } from './lib/launch-command';
import { ROOT } from './lib/paths';
import './navigate';

// The command's work is called here too, which spares a process for each of its refusals.
jest.mock('./lib/command');
const [[, navigateHere]] = runCommand.mock.calls;
const navigate = (file, from, to) => navigateHere([file, '--from', from, '--to', to]);

const folder = mkdtempSync(join(tmpdir(), 'region é-'));
afterAll(() => rmSync(folder, { recursive: true }));

function run(command, ...args) {
  const script = ['--import', 'tsx', `scripts/${command}.ts`];
  const { status, stdout, stderr } = spawnSync(process.execPath, [...script, ...args], {
    cwd: ROOT,
    encoding: 'utf8',
  });
  return status === 0 ? JSON.parse(stdout) : { stdout, stderr };
}

const spot = (x, y) => Object.values(inTown(x, y)).join();
const oneLine = (text) => ({
  stdout: '',
  stderr: expect.stringMatching(`^[^\n]*${text}[^\n]*\n$`),
});

test('the app’s engine settings are for the engine that builds the graphs', () => {
  expect(loadValhalla().version).toMatch(new RegExp(`^${ENGINE_VERSION}`));
});

test('a region is built, served with a code to scan, and navigated', async () => {
  const out = join(folder, 'town.zip');
  const serve = ['--serve', '--host', '127.0.0.1', '--port', '0'];
  const args = [await writeTownMap(), out, '--country', 'DE', ...serve];
  const server = await launchCommand('scripts/region.ts', args);
  try {
    const served = Buffer.from(await (await fetch(server.url)).arrayBuffer());
    expect(served.equals(readFileSync(out))).toBe(true);
    expect((await fetch(new URL('/package.json', server.url))).status).toBe(404);
    expect(server.output()).toMatch(/Drawing tiles…[^]*█▀▀▀▀▀█/);
    expect(server.output()).toContain(
      `dashcam://regions?address=${encodeURIComponent(server.url)}`,
    );
  } finally {
    await server.stop();
  }
  expect(readdirSync(folder)).toEqual(['town.zip']);

  const { place, route, street } = run(
    'navigate',
    out,
    '--from',
    `${spot(500, 226)},90`,
    '--to',
    'cape hotel',
  );
  expect([place.name, route.destName, street]).toEqual([
    'Cape Hotel',
    'Cape Hotel',
    'Market Street',
  ]);
  expect(route.instructions.at(-1).maneuver).toBe('arrive');
});

test('navigate takes coordinates as a driver would paste them', async () => {
  const { route, street } = await navigate(TOWN_REGION, spot(500, 300), spot(10, -30));
  expect(route.points.at(-1).lat).toBeCloseTo(inTown(10, -30).lat, 4);
  expect(street).toBeNull();
});

test('bad input gets one clear line, and writes nothing', async () => {
  const [text, out] = [join(folder, 'notes.txt'), join(folder, 'none.zip')];
  writeFileSync(text, 'not a map');
  expect(run('region', text, out)).toEqual(oneLine('not an OpenStreetMap PBF map'));
  expect(run('region', out, text)).toEqual(oneLine('must end in .zip'));
  expect(existsSync(out)).toBe(false);

  expect(run('navigate', text, '--from', '54.8,3.1', '--to', 'library')).toEqual(
    oneLine('is not a region'),
  );
  for (const [from, to, refusal] of [
    ['54.8', 'library', '--from takes LAT,LON'],
    ['-33.9,151.2', 'library', 'outside the region'],
    [spot(500, 226), 'zzqq', 'no place that matches'],
  ])
    await expect(navigate(TOWN_REGION, from, to)).rejects.toThrow(refusal);
});
