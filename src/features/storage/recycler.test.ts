import { addClip, clipsOf, crash, MB, noticesOf, rolling } from '#test/rig';
import { startRig } from '@/dev/virtual/rig';
import { createVirtualDisk } from '@/dev/virtual/virtual-disk';

const fullFor = (cause) => `Storage full — unprotect or delete clips. ${cause}`;

/** Old clips, oldest first, on a disk of `diskMB`; then Record is pressed. */
async function recordWith(old, { settings, diskMB = 100_000, devices, before } = {}) {
  const rig = await startRig({
    settings: { recycle: true, capGB: 1, minFreeGB: 1, clipMinutes: 1, ...settings },
    disk: createVirtualDisk(diskMB * MB),
    devices,
  });
  await rig.recovered;
  let hoursAgo = 100;
  for (const [id, row] of Object.entries(old))
    await addClip(rig, id, { megabytes: 400, hoursAgo: hoursAgo--, ...row });
  before?.(rig);
  await rig.recording.start();
  await rig.clock.advance(0);
  rig.left = async () => (await clipsOf(rig)).map((clip) => clip.id).filter((id) => id in old);
  return rig;
}

test('the cap takes the oldest clips until the rest fit', async () => {
  const rig = await recordWith({ a: {}, b: {}, c: {}, d: {} });
  expect(await rig.left()).toEqual(['c', 'd']);
  expect(await rig.disk.size('clips/a.mp4')).toBeNull();
});

test('protected, corrupt, playing and exporting clips are passed over', async () => {
  const small = { megabytes: 200 };
  const rig = await recordWith(
    {
      kept: { ...small, protected: true },
      corrupt: { ...small, state: 'corrupt' },
      playing: small,
      exporting: small,
      old: small,
      newest: small,
    },
    {
      before({ core }) {
        core.library.hold('playing', 'playback');
        core.library.hold('exporting', 'export');
      },
    },
  );
  expect(await rig.left()).toEqual(['kept', 'corrupt', 'playing', 'exporting', 'newest']);
});

test('the cap alone never takes the newest clip, and recording goes on', async () => {
  const rig = await recordWith({ huge: { megabytes: 3000 } });
  await rig.clock.advance(30);
  expect(await rig.left()).toEqual(['huge']);
  expect(rig.recording.status.get().kind).toBe('recording');
});

test('with recycling off, nothing is ever deleted', async () => {
  const rig = await recordWith({ a: {}, b: {}, c: {}, d: {} }, { settings: { recycle: false } });
  await rig.clock.advance(70);
  expect(await rig.left()).toHaveLength(4);
});

test('free space is checked during a long clip, which then stops short of the run-up', async () => {
  const rig = await recordWith(
    { a: {}, b: {} },
    { diskMB: 1900.01, settings: { clipMinutes: 60, capGB: 64 } },
  );
  await rig.clock.advance(120);
  expect(noticesOf(rig)).toEqual([expect.stringContaining('nearly full')]);
  expect(await rig.left()).toEqual(['b']);
  await rig.clock.advance(385);
  expect(await rig.left()).toEqual(['b']);
  await rig.clock.advance(15);
  expect((await clipsOf(rig)).at(-1)).toMatchObject({
    state: 'saved',
    endReason: 'storage',
    durationSec: 510,
  });
  expect([noticesOf(rig), rig.alarms, rig.recording.status.get().kind]).toEqual([
    ['Not recording. There was no room, but now there is.'],
    ['warning', 'warning', 'stopped'],
    'idle',
  ]);
});

test.each([
  [499, 'idle'],
  [500, 'recording'],
])('with %i MB free, the recorder is %s', async (diskMB, kind) => {
  const rig = await recordWith({}, { diskMB, settings: { recycle: false } });
  expect(rig.recording.status.get().kind).toBe(kind);
  expect(noticesOf(rig)[0].startsWith(fullFor('Only 499 MB is free.'))).toBe(kind === 'idle');
});

test('protected clips past the cap refuse a start, until one is unprotected', async () => {
  const kept = { protected: true };
  const rig = await recordWith({ a: kept, b: kept, c: kept });
  expect([rig.recording.status.get().kind, noticesOf(rig)]).toEqual([
    'idle',
    [fullFor('Protected clips take 1.2 GB of the 1 GB cap.')],
  ]);
  await rig.core.library.setProtected('a', false);
  await rig.recording.start();
  await rig.clock.advance(0);
  expect([rig.recording.status.get().kind, await rig.left(), noticesOf(rig)]).toEqual([
    'recording',
    ['b', 'c'],
    [],
  ]);
});

test('in the 2 minutes after an impact, only the 500 MB limit stops recording', async () => {
  const rig = await recordWith({}, { diskMB: 1015, settings: { clipMinutes: 5 } });
  await rig.clock.advance(5);
  crash(rig);
  await rig.clock.advance(130);
  expect(await clipsOf(rig)).toMatchObject([
    { endReason: 'storage', durationSec: 130, protected: true },
  ]);
});

test('a failed delete leaves that clip whole, and skips to the next', async () => {
  const rig = await recordWith(
    { stuck: {}, b: {}, c: {} },
    {
      devices: ({ files }) => ({
        files: {
          ...files,
          remove: (path) =>
            path.includes('stuck') ? Promise.reject(new Error('busy')) : files.remove(path),
        },
      }),
    },
  );
  expect(await rig.left()).toEqual(['stuck', 'c']);
  expect(rig.core.notices.standing.get()).toMatchObject([
    { text: 'An old clip could not be recycled.', cause: new Error('busy') },
  ]);
});

test('a system that reports freed space late does not lose every clip', async () => {
  const rig = await recordWith(
    { a: {}, b: {}, c: {} },
    {
      settings: { capGB: 64 },
      devices: ({ files }) => ({ files: { ...files, freeBytes: async () => 900 * MB } }),
    },
  );
  expect(await rig.left()).toEqual(['b', 'c']);
});

test('an impact outlives 2 hours under a 1 GB cap, and recording is still running', async () => {
  const rig = await rolling({ settings: { recycle: true, capGB: 1 } });
  await rig.clock.advance(150);
  crash(rig);
  await rig.clock.advance(2 * 3600);

  const clips = await clipsOf(rig);
  const incident = clips.filter((clip) => clip.protected);
  expect(incident.map((clip) => clip.startedAt.slice(11, 19))).toEqual([
    '08:00:00',
    '08:01:00',
    '08:02:00',
    '08:03:00',
    '08:04:00',
  ]);
  for (const clip of incident) expect(await rig.disk.durationSec(clip.filePath)).toBe(60);
  expect(rig.recording.status.get().kind).toBe('recording');
  expect(await rig.core.library.summary()).toMatchObject({ clipBytes: 960 * MB, clipCount: 16 });
  expect(rig.alarms).toEqual(['impact']);
});

test('clips are kept when deleting them all would still not make room', async () => {
  const small = { megabytes: 60 };
  const rig = await recordWith(
    { a: small, b: small },
    { diskMB: 1300, settings: { minFreeGB: 2 } },
  );
  expect([await rig.left(), noticesOf(rig)]).toEqual([
    ['a', 'b'],
    [fullFor('Only 1.2 GB is free. Recycling cannot keep 2 GB free.')],
  ]);
});

test('no clip is recycled for the temporary file of an export', async () => {
  const rig = await recordWith(
    { a: {}, b: {} },
    {
      diskMB: 2000,
      before: ({ disk }) => disk.entries.set('exports/package/half.mp4', { size: 800 * MB }),
    },
  );
  expect([await rig.left(), rig.recording.status.get().kind]).toEqual([['a', 'b'], 'recording']);
});

test('a wall clock that falls back changes nothing of the order', async () => {
  const rig = await rolling({ settings: { recycle: true, capGB: 1 } });
  await rig.clock.advance(16 * 60);
  rig.clock.setWallClock(Date.UTC(2020, 0, 1));
  await rig.clock.advance(10 * 60 + 1);
  const kept = (await clipsOf(rig)).map(({ tripSec }) => tripSec / 60).sort((a, b) => a - b);
  expect(kept).toEqual(Array.from({ length: 17 }, (_, index) => index + 10));
});

test('missing videos do not count against the cap', async () => {
  const gone = { protected: true };
  const rig = await recordWith(
    { a: {}, b: {}, c: gone, d: gone, e: gone, f: {} },
    { before: ({ disk }) => [...'cdef'].forEach((id) => disk.entries.delete(`clips/${id}.mp4`)) },
  );
  expect([await rig.left(), rig.recording.status.get().kind]).toEqual([[...'abcdef'], 'recording']);
  expect((await rig.core.library.summary()).clipBytes).toBe(800 * MB);
});

describe('a start', () => {
  const backlog = Object.fromEntries(Array.from({ length: 10 }, (_, n) => [`old${n}`, {}]));
  /** Each video takes a second to delete. */
  const devices = ({ files, clock }) => ({
    files: {
      ...files,
      async remove(path) {
        if (path.endsWith('.mp4')) await new Promise((resolve) => clock.after(1, resolve));
        return files.remove(path);
      },
    },
  });

  test('does not wait for a backlog, nor does a resume', async () => {
    const rig = await recordWith(backlog, { devices });
    expect(rig.recording.status.get().kind).toBe('recording');
    rig.inCall.set(true);
    rig.inCall.set(false);
    await rig.clock.advance(0);
    expect(rig.recording.status.get().kind).toBe('recording');
    await rig.clock.advance(9);
    expect(await rig.left()).toEqual(['old8', 'old9']);
  });

  test('waits for 500 MB, and no longer', async () => {
    const rig = await recordWith(backlog, {
      devices,
      diskMB: 4200,
      settings: { minFreeGB: 3, capGB: 64 },
    });
    expect(rig.recording.status.get().kind).toBe('starting');
    await rig.clock.advance(1);
    expect(rig.recording.status.get().kind).toBe('recording');
  });

  test('may take the newest clip for free space, which a resume may not', async () => {
    const rig = await recordWith({ huge: { megabytes: 3000 } }, { diskMB: 3400 });
    expect([await rig.left(), rig.recording.status.get().kind]).toEqual([[], 'recording']);
    await rig.clock.advance(59);
    rig.inCall.set(true);
    await rig.clock.advance(1);
    rig.disk.capacityBytes = 1058 * MB;
    rig.inCall.set(false);
    await rig.clock.advance(1);
    expect([await clipsOf(rig), rig.recording.status.get().kind]).toMatchObject([
      [{ durationSec: 59 }],
      'idle',
    ]);
  });

  test('is followed by a backlog that ends as soon as the cap is raised', async () => {
    const rig = await recordWith(backlog, { devices });
    await rig.clock.advance(2.5);
    await rig.core.settings.update({ capGB: 8 });
    await rig.clock.advance(20);
    expect(await rig.left()).toHaveLength(7);
  });
});

test('a clip whose protection cannot be written yet is not recycled', async () => {
  const isProtecting = (text) => /^update "clips" set .*"protected"/.test(text);
  const rig = await rolling({
    settings: { recycle: true, capGB: 1 },
    devices: ({ sql }) => ({
      sql: {
        ...sql,
        query: (text, params) =>
          isProtecting(text) ? Promise.reject(new Error('I/O error')) : sql.query(text, params),
      },
    }),
  });
  await rig.clock.advance(70);
  const [runUp] = await clipsOf(rig);
  crash(rig);
  await addClip(rig, 'newer', { megabytes: 990, seq: 1000 });
  await rig.clock.advance(200);
  expect((await clipsOf(rig)).find(({ id }) => id === runUp.id)).toMatchObject({
    protected: false,
  });
  expect(rig.disk.entries.has(runUp.filePath)).toBe(true);
});
