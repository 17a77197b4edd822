import { spawnSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import {
  mkdirSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
  truncateSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { inTown, TOWN_REGION } from '#test/regions';
import { frameTimes, makeVideo } from '#test/video';

const NAMES = ['early.mp4', `-it's "<img src=x>" 100%d.mp4`, 'new\nline\\é.mov', 'last.mp4'];
const CLIPS = NAMES.map((name) => `./${name}`);

let folder;

beforeAll(() => {
  folder = mkdtempSync(join(tmpdir(), 'incident '));
  for (const name of NAMES) {
    const args = ['-g', '8', '-metadata', 'creation_time=2026-05-01T10:00:00Z'];
    makeVideo(join(folder, name), { sec: 100, fps: 2, size: '320x180', args });
  }
  const rows = Array.from({ length: 400 }, (_, sec) => {
    const { lat, lon } = inTown(500 + (sec - 230), 226);
    return sec > 300 && sec < 310 ? '' : `${sec},${lat},${lon},1,90,5\n`;
  });
  mkdirSync(join(folder, 'drive'));
  writeFileSync(
    join(folder, 'drive/gps.csv'),
    `t_s,lat,lon,speed_mps,heading_deg,accuracy_m\n${rows.join('')}`,
  );
});

afterAll(() => rmSync(folder, { recursive: true }));

const incident = (...args) =>
  spawnSync(process.execPath, ['--import', 'tsx', 'scripts/incident.ts', ...args], {
    env: { ...process.env, INIT_CWD: folder },
    encoding: 'utf8',
  });

test.each([
  ['usage: ', ['drive', 'out', ...CLIPS]],
  ['--at needs seconds', ['drive', 'out', ...CLIPS, '--at', 'noon']],
  ['after the clips, which last 100.0 s', ['drive', 'out', CLIPS[0], '--at', '130']],
  ['gps.csv: The video cannot be read', ['drive', 'out', CLIPS[0], 'drive/gps.csv', '--at', '1']],
  ['is not an empty folder', ['drive', 'drive', CLIPS[0], '--at', '1']],
  ['could not be encoded (gif: ', ['drive', 'out', CLIPS[0], '--at', '1', '--encoder', 'gif']],
])('bad input gets the one line "%s", and leaves nothing', (cause, args) => {
  const before = readdirSync(folder, { recursive: true });
  const { status, stdout, stderr } = incident(...args);

  expect([status, stdout]).toEqual([1, '']);
  expect(stderr.split('\n')).toEqual([expect.stringContaining(cause), '']);
  expect(readdirSync(folder, { recursive: true })).toEqual(before);
});

test('it packs the two minutes on each side, and nothing else of the drive', () => {
  const { stdout, stderr } = incident(
    'drive',
    "o'ut",
    ...CLIPS,
    '--at',
    '230',
    '--region',
    TOWN_REGION,
  );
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
    'at 02:02 of',
    '&#60;img src=x&#62;',
  ]) {
    expect(page).toContain(fact);
  }
  expect(page).not.toMatch(/<img src=x|<script|(src|href)="(?!data:)/);
});

test('what a cut-off clip lacks is told as missing, and the next clip keeps its time', () => {
  const cut = join(folder, 'cut.mp4');
  makeVideo(cut, {
    sec: 8,
    size: '320x180',
    filter: 'noise=alls=20:allf=t',
    args: ['-movflags', 'faststart'],
  });
  truncateSync(cut, Math.round(statSync(cut).size / 2));
  const start = ['--start', '2026-05-01T10:00:00Z'];
  const { stdout } = incident('drive', 'cut', 'cut.mp4', 'cut.mp4', '--at', '15', ...start);

  const page = readFileSync(join(folder, 'cut', JSON.parse(stdout).report), 'utf8');
  expect(page).toMatch(/At 10:00:0[34]: [34]\.\d+ s missing/);
  expect(page).toMatch(/No video after 10:00:1[12]/);
  expect(page).toContain('The moment is not in it');
});
