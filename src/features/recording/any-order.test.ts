import fc from 'fast-check';

import { databaseFrom } from '#test/quick-database';
import { fixAt, rowsOf } from '#test/rig';
import { clips, trackPoints } from '@/db/schema';
import { openNodeDatabase } from '@/dev/virtual/node-database';
import { startRig } from '@/dev/virtual/rig';

/** A camera that answers late, repeats itself and fails on request, and notes every misuse. */
function unruly(camera, clock, world) {
  const wait = (sec) => new Promise((resolve) => clock.after(sec, resolve));
  const mayFail = (step) => {
    if (world.failing.delete(step)) throw new Error(`${step} failed`);
  };
  return {
    ...camera,
    async open(config) {
      if (camera.running) world.misuses.push('reconfigured during a take');
      await wait(world.delaySec);
      mayFail('open');
      return camera.open(config);
    },
    async prepare(path, maxSec) {
      await wait(world.delaySec);
      mayFail('prepare');
      const take = await camera.prepare(path, maxSec);
      let began = false;
      return {
        ...take,
        async start(onEnd) {
          if (camera.running || world.starting) world.misuses.push('two takes at once');
          mayFail('start');
          world.starting = true;
          await wait(world.delaySec);
          world.starting = false;
          await take.start((end) => {
            world.spans.get(path).endSec = clock.nowSec();
            world.echoes.push(() => onEnd(end));
            clock.after(world.delaySec, () => onEnd(end));
          });
          began = true;
          world.spans.set(path, {
            startSec: clock.nowSec(),
            endSec: Infinity,
            file: world.disk.entries.get(path),
          });
        },
        async stop() {
          if (!began) world.misuses.push('stopped before the start');
          if (camera.running && camera.running.path !== path)
            world.misuses.push('stopped an old take');
          mayFail('stop');
          return take.stop();
        },
      };
    },
  };
}

const ACTIONS = {
  start: (rig) => void rig.recording.start(),
  stop: (rig) => void rig.recording.stop(),
  split: (rig) => rig.camera.running?.end({ kind: 'length' }),
  error: (rig) => rig.camera.running?.end({ kind: 'failed', error: new Error('encoder') }),
  cutOff: (rig) => rig.camera.running?.end({ kind: 'stopped' }),
  lost: (rig) => rig.camera.lost.emit(new Error('lost')),
  away: (rig) => rig.foreground.set(!rig.foreground.get()),
  call: (rig) => rig.inCall.set(!rig.inCall.get()),
  hot: (rig) => rig.heat.set('critical'),
  freeze: (rig) => (rig.camera.frozen = !rig.camera.frozen),
  preview: (rig) => rig.recording.holdPreview(),
  length: ({ core }) =>
    core.settings.update({ clipMinutes: core.settings.get().clipMinutes === 1 ? 5 : 1 }),
  audio: ({ core }) => core.settings.update({ audio: !core.settings.get().audio }),
  echo: (_, world) => world.echoes.forEach((echo) => echo()),
  ...Object.fromEntries(
    ['open', 'prepare', 'start', 'stop'].map((step) => [
      `fail ${step}`,
      (_, world) => world.failing.add(step),
    ]),
  ),
};

const steps = fc.array(
  fc.record({
    action: fc.constantFrom(...Object.keys(ACTIONS), 'start', 'start', 'split', 'split'),
    delaySec: fc.constantFrom(0, 0.05, 0.3),
    thenSec: fc.constantFrom(null, 0, 0.05, 0.3, 1.1, 3, 7),
  }),
  { minLength: 10, maxLength: 40 },
);

let migrated;

beforeAll(async () => {
  const { connection, sql } = databaseFrom();
  await openNodeDatabase(sql);
  migrated = connection.serialize();
});

async function play(script) {
  const world = { delaySec: 0, failing: new Set(), misuses: [], echoes: [], spans: new Map() };
  const rig = await startRig({
    settings: { clipMinutes: 1 },
    devices: ({ camera, clock }) => ({
      camera: unruly(camera, clock, world),
      sql: databaseFrom(migrated).sql,
    }),
  });
  world.disk = rig.disk;
  // Each fix arrives 0.4 s after it was made.
  const fixes = [];
  rig.core.telemetry.hold('display');
  rig.core.telemetry.fixes.subscribe((fix) => fixes.push(fix));
  await rig.clock.advance(0.517);
  rig.clock.every(1, () => rig.fixes.emit(fixAt(rig.clock.nowSec() - 0.4)));

  void rig.recording.start();
  for (const { action, delaySec, thenSec } of script) {
    world.delaySec = delaySec;
    ACTIONS[action](rig, world);
    if (thenSec !== null) await rig.clock.advance(thenSec);
  }
  void rig.recording.stop();
  await rig.clock.advance(15);
  return { rig, world, fixes };
}

test('in any order of commands, callbacks and failures, no clip or sample is lost or doubled', () =>
  fc.assert(
    fc.asyncProperty(steps, async (script) => {
      const { rig, world, fixes } = await play(script);
      expect(world.misuses).toEqual([]);
      expect([rig.camera.running, rig.recording.status.get().kind]).toEqual([null, 'idle']);

      const rows = await rowsOf(rig, clips);
      const filmed = [...world.spans].filter(([, { file }]) => file.footageSec > 0);
      const inOrder = rows.sort((a, b) => a.seq - b.seq);
      expect(inOrder.map((clip) => clip.filePath)).toEqual(filmed.map(([path]) => path));
      for (const clip of rows) {
        expect(clip).toMatchObject({ pending: false, state: 'saved' });
        expect(rig.disk.entries.has(clip.filePath)).toBe(true);
      }

      const track = await rowsOf(rig, trackPoints);
      for (const fix of fixes) {
        const stored = track.filter((point) => point.lat === fix.lat);
        const owner = rows.find(({ filePath }) => {
          const { startSec, endSec } = world.spans.get(filePath);
          return startSec <= fix.atSec && fix.atSec < endSec;
        });
        if (!owner) expect(stored.length).toBeLessThan(2);
        else {
          const tSec = expect.closeTo(fix.atSec - world.spans.get(owner.filePath).startSec, 2);
          expect(stored).toMatchObject([{ clipId: owner.id, tSec }]);
        }
      }
    }),
    { seed: 20270106, numRuns: 200 },
  ));
