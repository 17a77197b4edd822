import { cpSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { regionRig } from '#test/region-rig';
import { changedRegion, inTown, TOWN_REGION } from '#test/regions';

import { nameOf } from './place-names';
import { readRegionAddress } from './region-link';
import { costWarning } from './region-text';

const TOWN = readFileSync(TOWN_REGION);
const flipped = (bytes) => bytes.map((byte, at) => (at === bytes.length >> 1 ? byte ^ 1 : byte));
const zeroed = (bytes) => new Uint8Array(bytes.length);
const streetIn = async ({ regions }) =>
  (await nameOf(regions.streets.get(), inTown(500, 226))).street;

test('a region of format 1 installs, and is there after a relaunch', async () => {
  const rig = await regionRig();
  expect(await rig.install()).toMatchObject({ step: 'installed' });
  await rig.launch();
  expect(rig.names()).toEqual(['Larkmoor']);
  expect(await streetIn(rig)).toBe('Market Street');
  expect(await rig.regions.installed.get()[0].search('bakery')).toMatchObject([
    { name: 'Corner Bakery' },
  ]);
  expect(rig.onDisk().join()).not.toContain('region.zip');
});

test('several are kept, one of the same name is replaced, and a removed one leaves nothing', async () => {
  const rig = await regionRig();
  await rig.install();
  await rig.install(changedRegion({ manifest: { name: 'Aland' } }));
  await rig.install(changedRegion({ manifest: { mapDate: '2026-05-01' } }));
  await rig.launch();
  expect(
    rig.regions.installed.get().map(({ manifest }) => [manifest.name, manifest.mapDate]),
  ).toEqual([
    ['Aland', null],
    ['Larkmoor', '2026-05-01'],
  ]);
  for (const region of rig.regions.installed.get()) await rig.regions.remove(region);
  expect(rig.onDisk()).toEqual([]);
  expect(await streetIn(rig)).toBeNull();
});

describe('a file that is refused changes nothing', () => {
  const huge = { bytes: 3e9, md5: '' };
  test.each([
    ['empty', Buffer.alloc(0), 'cut off, or is not a region'],
    ['not a zip', Buffer.from('<html>Not found</html>'), 'cut off, or is not a region'],
    ['cut off', TOWN.subarray(0, -200), 'cut off'],
    ['a bit flipped on the way', flipped(TOWN), 'damaged'],
    ['another zip', changedRegion({ files: { 'manifest.json': null } }), 'not a region'],
    [
      'another app’s manifest',
      changedRegion({ files: { 'manifest.json': () => '{"name":"x"}' } }),
      'not a region',
    ],
    ['a broken manifest', changedRegion({ files: { 'manifest.json': () => '{"kind' } }), 'damaged'],
    ['a manifest without bounds', changedRegion({ manifest: { bounds: null } }), 'damaged'],
    ['a newer format', changedRegion({ manifest: { format: 2, bounds: [] } }), 'Update the app'],
    ['a newer engine', changedRegion({ manifest: { engine: '4.0.0' } }), 'Update the app'],
    ['a missing part', changedRegion({ files: { 'map.mbtiles': null } }), 'damaged'],
    ['a changed graph', changedRegion({ files: { 'graph.tar': flipped } }), 'damaged'],
    [
      'a part larger than it says',
      changedRegion({ files: { 'graph.tar': () => new Uint8Array(5e6) } }),
      'damaged',
    ],
    ['a useless graph', changedRegion({ files: { 'graph.tar': zeroed }, signed: true }), 'damaged'],
    [
      'a useless index',
      changedRegion({ files: { 'places.sqlite': zeroed }, signed: true }),
      'damaged',
    ],
    ['a useless map', changedRegion({ files: { 'map.mbtiles': zeroed }, signed: true }), 'damaged'],
    [
      'oversized',
      changedRegion({
        manifest: { files: { 'graph.tar': huge, 'places.sqlite': huge, 'map.mbtiles': huge } },
      }),
      'over the limit of 8 GB',
    ],
    ...['../clips/a.mp4', '/tmp/a', 'a/../../b', '..\\a', 'C:\\a'].map((path) => [
      `with the path ${path}`,
      changedRegion({ files: { [path]: () => 'x' } }),
      'lead out of its folder',
    ]),
  ])('%s', async (_, bytes, reason) => {
    const rig = await regionRig();
    await rig.install();
    const before = rig.onDisk();
    expect((await rig.install(bytes)).error.message).toContain(reason);
    expect(rig.onDisk()).toEqual(before);
    expect(await streetIn(rig)).toBe('Market Street');
  });
});

test('the screen stays awake for as long as an import takes', async () => {
  const rig = await regionRig();
  const held = [];
  rig.awake.held.subscribe((on) => held.push(on));
  await rig.install(Buffer.alloc(0));
  expect(held).toEqual([true, false]);
});

test('entries that the manifest does not name are never unpacked', async () => {
  const rig = await regionRig();
  const extras = { off: () => '', '__MACOSX/x': () => 'x' };
  await rig.install(changedRegion({ files: extras }));
  await rig.launch();
  expect(rig.regions.installed.get()).toMatchObject([{ routesOff: false }]);
  expect(rig.onDisk().join()).not.toContain('MACOSX');
});

test('a region never takes the room that a recording needs', async () => {
  const rig = await regionRig();
  rig.freeBytes = 500.1e6;
  expect((await rig.install()).error.message).toMatch(/no room.*Free 1 MB more/);
  expect(rig.onDisk()).toEqual([]);
});

test('a download is stopped as soon as it is known to be too large', async () => {
  const rig = await regionRig();
  rig.device.download = async (_url, _path, { signal, onProgress }) => {
    onProgress(1000, 20e9);
    signal.throwIfAborted();
  };
  await rig.regions.install({ url: 'https://example.invalid/planet.zip' });
  expect(rig.regions.importing.get().error.message).toContain('At 20 GB this is over the limit');
});

describe('while recording', () => {
  test('nothing is fetched', async () => {
    const rig = await regionRig();
    rig.recording.set(true);
    const saveAs = jest.fn();
    await rig.regions.install({ file: { bytes: 1, saveAs } });
    expect(saveAs).not.toHaveBeenCalled();
    expect(rig.regions.importing.get().error.message).toContain('while you record');
  });

  test.each(['asking', 'unpacking'])('a start during %s ends the import', async (step) => {
    const rig = await regionRig();
    const md5 = jest.spyOn(rig.device, 'md5');
    rig.regions.importing.subscribe((state) => {
      if (state?.step === step) rig.recording.set(true);
      else state?.answer?.(true);
    });
    await rig.regions.install(rig.fileOf(TOWN));
    expect(rig.regions.importing.get().error.message).toContain('while you record');
    expect([rig.names(), rig.onDisk(), md5.mock.calls]).toEqual([[], [], []]);
  });
});

test('a kill at any step of a replacement leaves one whole region', async () => {
  const rig = await regionRig();
  await rig.install();
  const copies = [];
  for (const method of ['write', 'remove']) {
    const real = rig.files[method];
    rig.files[method] = async (...args) => {
      await real(...args);
      const copy = await regionRig();
      cpSync(rig.root, copy.root, { recursive: true });
      copies.push(copy);
    };
  }
  await rig.install(changedRegion({ manifest: { mapDate: '2026-05-01' } }));
  const dates = new Set();
  for (const copy of copies) {
    await copy.launch();
    expect(copy.regions.installed.get()).toMatchObject([{ routesOff: false }]);
    expect(await copy.files.list('regions')).toHaveLength(1);
    expect(await streetIn(copy)).toBe('Market Street');
    dates.add(copy.regions.installed.get()[0].manifest.mapDate);
  }
  expect([...dates]).toEqual([null, '2026-05-01']);
});

test('streets that cannot be read are told once, and the map goes on without them', async () => {
  const rig = await regionRig();
  await rig.install();
  await rig.launch();
  writeFileSync(
    join(rig.root, rig.regions.installed.get()[0].folder, 'map.mbtiles'),
    'x'.repeat(999),
  );
  expect([await streetIn(rig), await streetIn(rig)]).toEqual([null, null]);
  expect(rig.notices.standing.get()).toMatchObject([
    { text: expect.stringContaining('Install it again') },
  ]);
});

test.each([
  [true, 50e9, null],
  [true, 1.9e9, 'about 100 MB of your oldest unprotected clips'],
  [true, 1e9, 'about 300 MB of your oldest unprotected clips'],
  [false, 50e9, null],
  [false, 1.2e9, 'only 1.2 GB free'],
])(
  'with recycling %s and %d bytes left, the warning is: %s',
  (recycle, freeAfterBytes, warning) => {
    const part = { bytes: 100e6 };
    const manifest = { files: { 'graph.tar': part, 'places.sqlite': part, 'map.mbtiles': part } };
    const settings = { recycle, minFreeGB: 2, unchosenLimits: [] };
    expect(costWarning({ manifest, replaces: null, freeAfterBytes }, settings)).toEqual(
      warning && expect.stringContaining(warning),
    );
  },
);

test.each([
  [' 192.168.1.20:8003 ', 'http://192.168.1.20:8003/region.zip'],
  ['HTTP://192.168.1.20:8003/region.zip', 'http://192.168.1.20:8003/region.zip'],
  ['maps.example.org/My.zip', 'https://maps.example.org/My.zip'],
  ['http://maps.example.org/a.zip', undefined],
  ['file:///etc/hosts', undefined],
  ['', undefined],
])('the address "%s" is %s', (typed, url) => {
  expect(readRegionAddress(typed).url).toBe(url);
});
