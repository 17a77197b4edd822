import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { runTool } from './programs';
import { cachePath, ROOT } from '../../scripts/lib/paths';
import notices from '../../src/features/settings/licence-texts.json';

const OUTPUT = cachePath('phone-bundles');

const readJson = (path) => JSON.parse(readFileSync(join(OUTPUT, path), 'utf8'));

beforeAll(() => {
  // Hermes's compiler has no build for Linux on Arm.
  const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
  runTool('expo', [
    'export',
    ...['--platform', 'ios', '--platform', 'android', '--output-dir', OUTPUT],
    ...['--source-maps', '--max-workers', '2', ...bytecode],
  ]);
});

describe.each(['ios', 'android'])('the %s release bundle', (platform) => {
  let assets, sources, own;
  beforeAll(() => {
    const exported = readJson('metadata.json').fileMetadata[platform];
    assets = exported.assets;
    sources = readJson(`${exported.bundle}.map`).sources;
    own = sources.filter((path) => !path.includes('node_modules/'));
  });

  test.each([
    ['assets/models', 'tflite'],
    ['assets/sounds', 'wav'],
  ])('holds each file of %s, byte for byte', (folder, extension) => {
    const names = readdirSync(join(ROOT, folder)).filter((name) => name.endsWith(`.${extension}`));
    const held = assets
      .filter(({ ext }) => ext === extension)
      .map(({ path }) => readFileSync(join(OUTPUT, path)));
    expect(names.length).toBeGreaterThan(0);
    expect(
      names.filter(
        (name) => !held.some((bytes) => bytes.equals(readFileSync(join(ROOT, folder, name)))),
      ),
    ).toEqual([]);
  });

  test('holds the phone’s own camera, and both local modules', () => {
    expect(own).toEqual(
      expect.arrayContaining([
        expect.stringMatching(/\/src\/device\/camera\/camera\.tsx?$/),
        expect.stringMatching(/\/src\/boot\/edition\.ts$/),
        expect.stringMatching(/\/modules\/phone-state\//),
        expect.stringMatching(/\/modules\/ffmpeg-runner\//),
      ]),
    );
  });

  test('holds no simulator, server, test or browser code', () => {
    expect(
      own.filter((path) =>
        /\/(src\/dev|routing-server|scripts|test|e2e)\/|\.(web|test)\./.test(path),
      ),
    ).toEqual([]);
    expect(
      sources.filter((path) => /node_modules\/(@litertjs|better-sqlite3)\//.test(path)),
    ).toEqual([]);
    expect(assets.filter(({ ext }) => ['wasm', 'mp4', 'pbf'].includes(ext))).toEqual([]);
  });

  test('holds no library that the third-party notices leave out', () => {
    const listed = new Set(notices.libraries.map(({ name }) => name));
    const bundled = sources.flatMap(
      (path) => /.*node_modules\/((?:@[^/]+\/)?[^/]+)/.exec(path)?.[1] ?? [],
    );
    expect([...new Set(bundled)].filter((name) => !listed.has(name))).toEqual([]);
  });
});
