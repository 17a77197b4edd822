import Sqlite from 'better-sqlite3';
import fc from 'fast-check';

import { addClip, crash, drive, MB, rowsOf } from '#test/rig';
import { clips } from '@/db/schema';
import { createManualClock } from '@/dev/virtual/manual-clock';
import { nodeSqlDriver } from '@/dev/virtual/node-database';
import { startRig } from '@/dev/virtual/rig';
import { createVirtualDisk } from '@/dev/virtual/virtual-disk';
import { messageOf } from '@/utils/errors';

const FAULTS = ['kill before', 'kill after', 'error'];
const settings = { recycle: true, capGB: 1, clipMinutes: 1 };
const isVideo = (path) => /^clips.*mp4$/.test(path);
const never = new Promise(() => {});

/** Numbers every disk, database and camera call, and strikes the one at `plan.step`. */
function createSaboteur(plan) {
  const state = { steps: [], dead: false };
  const killed = new Promise((resolve) => (state.onKill = resolve));
  const kill = () => {
    state.dead = true;
    state.onKill();
    return never;
  };
  const guard =
    (name, call) =>
    async (...args) => {
      if (state.dead) return never;
      const fault = state.steps.push(name) - 1 === plan?.step && plan.fault;
      if (fault === 'kill before') return kill();
      if (fault === 'error') throw new Error(`${name} failed`);
      const result = call(...args);
      if (fault === 'kill after') return Promise.allSettled([result, kill()]);
      return result;
    };
  const wrap = (device, names) => ({
    ...device,
    ...Object.fromEntries(names.map((name) => [name, guard(name, device[name])])),
  });
  const devices = ({ files, footage, sql, camera }) => ({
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
  });
  return { state, killed, devices };
}

/** A phone with work waiting for recovery and for the recycler. */
async function usedPhone() {
  const connection = new Sqlite(':memory:');
  const rig = await startRig({ devices: () => ({ sql: nodeSqlDriver(connection) }) });
  await rig.recovered;
  await addClip(rig, 'evidence', { hoursAgo: 9, megabytes: 300, protected: true });
  for (const [index, id] of ['oldest', 'older', 'unwanted'].entries())
    await addClip(rig, id, { hoursAgo: 8 - index, megabytes: 300 });
  await addClip(rig, 'half-deleted', { hoursAgo: 4, deleting: true });
  await addClip(rig, 'cut-off', { hoursAgo: 3, state: 'recording', endedAt: null, sizeBytes: 0 });
  rig.disk.entries.get('clips/cut-off.mp4').hiddenSec = 12;
  rig.disk.entries.set('clips/stray.mp4', { size: 37 * MB, footageSec: 37 });
  return { image: connection.serialize(), entries: rig.disk.entries };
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

async function runWithFault(phone, script, plan) {
  const connection = new Sqlite(phone.image);
  const sql = nodeSqlDriver(connection);
  const disk = createVirtualDisk();
  for (const [path, file] of phone.entries) disk.entries.set(path, { ...file });
  const facts = { deleted: ['clips/half-deleted.mp4'] };
  const { remove } = disk;
  disk.remove = (path) => {
    if (isVideo(path) && disk.entries.get(path)?.footageSec) facts.deleted.push(path);
    return remove(path);
  };

  const { state, killed, devices } = createSaboteur(plan);
  const clock = createManualClock();
  // A dead process has no timers, and its camera writes nothing.
  const alive = (run) => () => state.dead || run();
  const mortal = {
    ...clock,
    after: (sec, run) => clock.after(sec, alive(run)),
    every: (sec, run) => clock.every(sec, alive(run)),
  };
  const launch = startRig({
    settings,
    disk,
    clock: mortal,
    devices: (real) => devices({ ...real, sql }),
  });
  // An error while opening the database fails the launch, which the driver then repeats.
  await Promise.race([
    killed,
    launch.then(
      (rig) => life(rig, script, facts),
      (error) => expect(messageOf(error)).toMatch(/^(query|exec) failed$/),
    ),
  ]);
  state.dead = true;
  if (connection.inTransaction) connection.exec('ROLLBACK');

  const frozen = createVirtualDisk();
  for (const [path, file] of disk.entries) frozen.entries.set(path, { ...file });
  const protectedPaths = connection
    .prepare("select filePath from clips where protected and filePath != ''")
    .pluck()
    .all();
  const rig = await startRig({
    settings,
    disk: frozen,
    clock: createManualClock(clock.epochMs() + 5000),
    devices: () => ({ sql }),
  });
  await rig.recovered;
  await rig.clock.advance(0);
  return { rig, facts, protectedPaths, steps: state.steps, completed: plan?.fault === 'error' };
}

async function expectWhole({ rig, facts, protectedPaths, completed }) {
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

test('a kill or an error at any step loses no footage and brings none back', async () => {
  const phone = await usedPhone();
  const moment = fc.integer({ min: 0, max: 2 });
  let runs = 0;
  for (const script of fc.sample(fc.record({ splitAt: moment, crashAt: moment }), {
    seed: 3,
    numRuns: 20,
  })) {
    if (runs >= 1000) break;
    const clean = await runWithFault(phone, script, null);
    await expectWhole(clean);
    expect(clean.facts.deleted).toEqual(
      expect.arrayContaining(['clips/oldest.mp4', 'clips/unwanted.mp4']),
    );
    for (const [step, name] of clean.steps.entries()) {
      for (const fault of FAULTS) {
        runs++;
        await runWithFault(phone, script, { step, fault })
          .then(expectWhole)
          .catch((error) => {
            error.message = `${fault} step ${step} (${name}) of ${JSON.stringify(script)}: ${error.message}`;
            throw error;
          });
      }
    }
  }
  expect(runs).toBeGreaterThanOrEqual(1000);
}, 600_000);
