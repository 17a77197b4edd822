import fc from 'fast-check';
import { createHash } from 'node:crypto';

import { databaseFrom } from '#test/quick-database';
import { addClip, crash, drive, MB, rowsOf } from '#test/rig';
import { clips } from '@/db/schema';
import { createManualClock } from '@/dev/virtual/manual-clock';
import { startRig } from '@/dev/virtual/rig';
import { createVirtualDisk } from '@/dev/virtual/virtual-disk';
import { messageOf } from '@/utils/errors';

const settings = { recycle: true, capGB: 1, clipMinutes: 1 };
const isVideo = (path) => /^clips.*mp4$/.test(path);

/** Sends every disk, database and camera call through `atStep`. */
function inSteps({ files, footage, sql, camera }, atStep) {
  const guard =
    (name, call) =>
    (...args) =>
      atStep(name, () => call(...args));
  const wrap = (device, names) => ({
    ...device,
    ...Object.fromEntries(names.map((name) => [name, guard(name, device[name])])),
  });
  return {
    files: wrap(files, ['size', 'remove', 'list', 'freeBytes', 'write', 'readText', 'move']),
    footage: wrap(footage, ['durationSec', 'writeThumbnail', 'format', 'repair']),
    sql: wrap(sql, ['query', 'exec']),
    camera: wrap(
      {
        ...camera,
        prepare: async (...args) => wrap(await camera.prepare(...args), ['start', 'stop']),
      },
      ['open', 'close', 'prepare', 'takePhoto'],
    ),
  };
}

/** A phone with work waiting for recovery and for the recycler. */
async function usedPhone() {
  const { connection, sql } = databaseFrom();
  const rig = await startRig({ devices: () => ({ sql }) });
  await rig.recovered;
  await addClip(rig, 'evidence', { hoursAgo: 9, megabytes: 300, protected: true });
  for (const [index, id] of ['oldest', 'older', 'unwanted'].entries())
    await addClip(rig, id, { hoursAgo: 8 - index, megabytes: 300 });
  await addClip(rig, 'half-deleted', { hoursAgo: 4, deleting: true });
  await addClip(rig, 'cut-off', { hoursAgo: 3, state: 'recording', endedAt: null, sizeBytes: 0 });
  rig.disk.entries.get('clips/cut-off.mp4').hiddenSec = 12;
  rig.disk.entries.set('clips/stray.mp4', { size: 37 * MB, footageSec: 37 });
  return { image: connection.serialize(), entries: [...rig.disk.entries] };
}

/** Recovery, start, recycling, splits, an impact, a snapshot, a deletion and a stop. */
async function life(rig, { splitAt, crashAt }, facts) {
  await rig.recording.start();
  for (let second = 0; second < 4; second++) {
    await drive(rig, 1);
    if (second === crashAt) {
      facts.crashPath = rig.camera.running?.path;
      crash(rig);
    }
    if (second === splitAt) rig.camera.running?.end({ kind: 'length' });
  }
  await rig.recording.snapshot();
  const [removal] = await Promise.allSettled([rig.core.library.remove('unwanted')]);
  if (removal.value === 'deleted') facts.deleted.push('clips/unwanted.mp4');
  const stopped = rig.recording.stop();
  await rig.clock.advance(rig.camera.running ? 11 : 2);
  await stopped;
}

function diskWith(entries) {
  const disk = createVirtualDisk();
  for (const [path, file] of entries) disk.entries.set(path, { ...file });
  return disk;
}

/**
 * Lives the script, and gives what is left at its end. The step numbered `failing` throws. In a life
 * without one, `kills` has what a kill would leave just before and just after each step.
 */
async function live(phone, script, failing) {
  const { connection, sql } = databaseFrom(phone.image);
  const [disk, clock] = [diskWith(phone.entries), createManualClock()];
  const facts = { deleted: ['clips/half-deleted.mp4'] };
  const { remove } = disk;
  disk.remove = (path) => {
    if (isVideo(path) && disk.entries.get(path)?.footageSec) facts.deleted.push(path);
    return remove(path);
  };

  let { image } = phone;
  function remains() {
    // A transaction that is open at the kill is lost.
    if (!connection.inTransaction) image = connection.serialize();
    const outside = { entries: [...disk.entries], facts, epochMs: clock.epochMs() };
    return { image, outside: JSON.stringify(outside) };
  }

  const [steps, kills] = [[], []];
  async function atStep(name, call) {
    const step = steps.push(name) - 1;
    if (step === failing) throw new Error(`${name} failed`);
    if (failing !== undefined) return call();
    kills.push({ ...remains(), fault: `kill before step ${step} (${name})` });
    return call().finally(() =>
      kills.push({ ...remains(), fault: `kill after step ${step} (${name})` }),
    );
  }

  let ids = 0;
  const devices = (real) => ({ ...inSteps({ ...real, sql }, atStep), newId: () => `id${ids++}` });
  // An error while opening the database fails the launch, which the driver then repeats.
  await startRig({ settings, disk, clock, devices }).then(
    (rig) => life(rig, script, facts),
    (error) => expect(messageOf(error)).toMatch(/^(query|exec) failed$/),
  );
  if (connection.inTransaction) connection.exec('ROLLBACK');
  const fault = failing === undefined ? 'no fault' : `error at step ${failing} (${steps[failing]})`;
  return { steps, kills, facts, end: { ...remains(), fault, completed: true } };
}

async function expectWholeAtNextLaunch({ image, outside, completed }) {
  const { entries, facts, epochMs } = JSON.parse(outside);
  const { connection, sql } = databaseFrom(image);
  const protectedPaths = connection
    .prepare("select filePath from clips where protected and filePath != ''")
    .pluck()
    .all();
  const rig = await startRig({
    settings,
    disk: diskWith(entries),
    clock: createManualClock(epochMs + 5000),
    devices: () => ({ sql }),
  });
  await rig.recovered;
  await rig.clock.advance(0);

  const rows = await rowsOf(rig, clips);
  const videos = [...rig.disk.entries].filter(([path]) => isVideo(path));
  const rowOf = (path) => rows.filter((clip) => clip.filePath === path);

  const mustBeProtected = [
    'clips/evidence.mp4',
    'clips/cut-off.mp4',
    'clips/stray.mp4',
    ...protectedPaths,
  ];
  if (completed && facts.crashPath) mustBeProtected.push(facts.crashPath);
  for (const path of mustBeProtected) {
    expect(rowOf(path)).toMatchObject([{ protected: true }]);
    expect(rig.disk.entries.has(path)).toBe(true);
  }
  for (const [path, file] of videos)
    expect(rowOf(path)).toMatchObject([{ state: file.footageSec ? 'saved' : 'corrupt' }]);
  expect(rowOf('clips/cut-off.mp4')).toMatchObject([
    { durationSec: 72, estimatedFromSec: 60, awaitsRepair: false },
  ]);
  const sidecars = [...rig.disk.entries].filter(([path]) => path.endsWith('.json'));
  expect(sidecars).toHaveLength(videos.length);
  for (const [, { text }] of sidecars) {
    const { id, filePath, protected: isProtected } = JSON.parse(text).clip;
    expect(rowOf(filePath)).toMatchObject([{ id, protected: isProtected }]);
  }
  for (const path of facts.deleted) {
    expect(path).toMatch(/half-deleted|oldest|older|unwanted/);
    expect([rowOf(path), rig.disk.entries.has(path)]).toEqual([[], false]);
  }
  for (const clip of rows) {
    expect(clip).toMatchObject({
      pending: false,
      deleting: false,
      state: expect.stringMatching(/saved|corrupt/),
    });
    if (clip.state === 'saved') expect(rig.disk.entries.has(clip.filePath)).toBe(true);
  }
  const { clipBytes } = await rig.core.library.summary();
  expect(clipBytes).toBe(videos.reduce((sum, [, file]) => sum + file.size, 0));
}

const checked = new Set();

/** Many faults leave the very same bytes, which need only one launch. */
async function check({ fault, ...left }, script) {
  const { image, outside, completed } = left;
  const key = createHash('sha1').update(image).update(`${outside} ${completed}`).digest('hex');
  if (checked.has(key)) return;
  checked.add(key);
  await expectWholeAtNextLaunch(left).catch((error) => {
    error.message = `${fault} of ${JSON.stringify(script)}: ${error.message}`;
    throw error;
  });
}

test('a kill or an error at any step loses no footage and brings none back', async () => {
  const phone = await usedPhone();
  const moment = fc.integer({ min: 0, max: 2 });
  let faults = 0;
  for (const script of fc.sample(fc.record({ splitAt: moment, crashAt: moment }), {
    seed: 3,
    numRuns: 20,
  })) {
    if (faults >= 1000) break;
    const { steps, kills, facts, end } = await live(phone, script);
    await check(end, script);
    expect(facts.deleted).toEqual(
      expect.arrayContaining(['clips/oldest.mp4', 'clips/unwanted.mp4']),
    );
    for (const kill of kills) await check(kill, script);
    for (const step of steps.keys()) await check((await live(phone, script, step)).end, script);
    faults += kills.length + steps.length;
  }
  expect(faults).toBeGreaterThanOrEqual(1000);
}, 600_000);
