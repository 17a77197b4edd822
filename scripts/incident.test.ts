import { createHash } from 'node:crypto';
import { mkdtempSync, readdirSync, readFileSync, rmSync, statSync, truncateSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { callCommand, expectRefusal, spawnCommand, writeDrive } from '#test/commands';
import { inTown, TOWN_REGION } from '#test/regions';
import { frameTimes, makeVideo } from '#test/video';

import { packIncident } from './incident/pack-incident';

const NAMES = ['early.mp4', `-it's "<img src=x>" 100%d.mp4`, 'new\nline\\é.mov', 'last.mp4'];
const CLIPS = NAMES.map((name) => `./${name}`);

let folder;

beforeAll(() => {
  folder = mkdtempSync(join(tmpdir(), 'incident '));
  for (const name of NAMES) {
    const args = ['-g', '8', '-metadata', 'creation_time=2026-05-01T10:00:00Z'];
    makeVideo(join(folder, name), { sec: 100, fps: 2, size: '160x90', args });
  }
  const secs = Array.from({ length: 400 }, (_, sec) => sec).filter(
    (sec) => sec <= 300 || sec >= 310,
  );
  writeDrive(
    folder,
    secs.map((tSec) => ({ tSec, speedMps: 1, ...inTown(500 + (tSec - 230), 226) })),
  );
});

afterAll(() => rmSync(folder, { recursive: true }));

const incident = (...args) => callCommand(packIncident, folder, args);

test.each([
  ['usage: ', ['drive', 'out', ...CLIPS]],
  ['--at needs seconds', ['drive', 'out', ...CLIPS, '--at', 'noon']],
  ['after the clips, which last 100.0 s', ['drive', 'out', CLIPS[0], '--at', '130']],
  ['gps.csv: The video cannot be read', ['drive', 'out', CLIPS[0], 'drive/gps.csv', '--at', '1']],
  ['is not an empty folder', ['drive', 'drive', CLIPS[0], '--at', '1']],
  ['could not be encoded (gif: ', ['drive', 'out', CLIPS[0], '--at', '1', '--encoder', 'gif']],
])('bad input gets the one line "%s", and leaves nothing', async (cause, args) => {
  const before = readdirSync(folder, { recursive: true });
  expectRefusal(await incident(...args), cause);

  expect(readdirSync(folder, { recursive: true })).toEqual(before);
});

test('it packs the two minutes on each side, and nothing else of the drive', () => {
  const args = ['drive', "o'ut", ...CLIPS, '--at', '230', '--region', TOWN_REGION];
  const { stdout, stderr } = spawnCommand('scripts/incident.ts', folder, args);
  expect(stderr).toBe('');
  const { video, stamped, originals, report, track } = JSON.parse(stdout);
  const at = (path) => join(folder, "o'ut", path);

  // The key frame before 110 s is at 108 s.
  expect([frameTimes(at(video)).length, frameTimes(at(stamped)).length]).toEqual([484, 480]);
  expect(
    originals.map((path, n) =>
      readFileSync(at(path)).equals(readFileSync(join(folder, NAMES[n + 1]))),
    ),
  ).toEqual([true, true, true]);
  const others = readdirSync(at(''), { recursive: true }).filter(
    (path) => path !== 'SHA256SUMS' && statSync(at(path)).isFile(),
  );
  expect(readFileSync(at('SHA256SUMS'), 'utf8').trim().split('\n').sort()).toEqual(
    others
      .map(
        (path) =>
          `${createHash('sha256')
            .update(readFileSync(at(path)))
            .digest('hex')}  ${path}`,
      )
      .sort(),
  );

  const gpx = readFileSync(at(track), 'utf8');
  const times = Array.from(gpx.matchAll(/<time>.*?T(.*?)\.000Z/g), (match) => match[1]);
  expect([times[0], times.at(-1), times.length, gpx.match(/<trkseg>/g).length]).toEqual([
    '10:01:50',
    '10:05:50',
    232,
    2,
  ]);

  const page = readFileSync(at(report), 'utf8');
  for (const fact of [
    '2026-05-01 10:03:50 UTC+00:00',
    'Market Street',
    '4 km/h',
    'No GPS from 10:05:00 to 10:05:10',
    'Impacts felt</th><td>not measured',
    'at 02:02 of',
    '&#60;img src=x&#62;',
  ]) {
    expect(page).toContain(fact);
  }
  expect(page).not.toMatch(/<img src=x|<script|(src|href)="(?!data:)/);
});

test('what a cut-off clip lacks is told as missing, and the next clip keeps its time', async () => {
  const cut = join(folder, 'cut.mp4');
  makeVideo(cut, {
    sec: 8,
    size: '160x90',
    filter: 'noise=alls=20:allf=t',
    args: ['-movflags', 'faststart'],
  });
  truncateSync(cut, Math.round(statSync(cut).size / 2));
  const start = ['--start', '2026-05-01T10:00:00Z'];
  const { stdout } = await incident('drive', 'cut', 'cut.mp4', 'cut.mp4', '--at', '15', ...start);

  const page = readFileSync(join(folder, 'cut', JSON.parse(stdout).report), 'utf8');
  expect(page).toMatch(/At 10:00:0[34]: [34]\.\d+ s missing/);
  expect(page).toMatch(/No video after 10:00:1[12]/);
  expect(page).toContain('The moment is not in it');
  expect(page).toMatch(/cut\.mp4 is cut off: it holds [34]\.\d s of the 8\.0 s/);
  expect(page).toContain('its clips could not be joined as they are');
});
