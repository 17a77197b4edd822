import { addClip, clipsOf, drive, MB, noticesOf, rolling, rowsOf } from '#test/rig';
import { clips, exportJobs, gSamples, snapshots, trackPoints } from '@/db/schema';
import { createManualClock } from '@/dev/virtual/manual-clock';
import { nodeSqlDriver } from '@/dev/virtual/node-database';
import { startRig } from '@/dev/virtual/rig';

import { sidecarPath } from './media-paths';

/** Runs `life` in one launch, abandons it as a kill would, and launches again. */
async function killAfter(life, start = rolling) {
  const sql = nodeSqlDriver();
  const devices = () => ({ sql });
  const first = await start({ devices });
  await first.recovered;
  await life(first);
  const relaunch = async () => {
    const rig = await startRig({
      devices,
      disk: first.disk,
      clock: createManualClock(first.clock.epochMs() + 600_000),
    });
    await rig.recovered;
    await rig.clock.advance(0);
    return Object.assign(rig, { relaunch, devices });
  };
  return relaunch();
}

describe('recovery at launch', () => {
  test('an open clip becomes corrupt, and its footage a protected Recovered clip with its telemetry', async () => {
    const rig = await killAfter(async (first) => {
      await drive(first, 20);
      await first.recording.snapshot();
    });
    const all = await rowsOf(rig, clips);
    const recovered = all.find((clip) => clip.recovered);
    expect(all).toMatchObject([
      { state: 'corrupt', recoveredAs: recovered.id, filePath: '', sizeBytes: 0 },
      {
        state: 'saved',
        protected: true,
        durationSec: 20,
        sizeBytes: 20 * MB,
        interruptedBy: 'shutdown',
        maxSpeedMps: 20,
      },
    ]);
    expect(recovered).toMatchObject({
      startedAt: '2027-01-04T08:00:00.000Z',
      endedAt: '2027-01-04T08:00:20.000Z',
    });
    const children = [...(await rowsOf(rig, trackPoints)), ...(await rowsOf(rig, snapshots))];
    expect(children.map((row) => row.clipId)).toEqual(Array(21).fill(recovered.id));
    expect(noticesOf(rig)).toEqual([
      expect.stringContaining('the footage is safe: 1 clip recovered'),
    ]);

    const again = await rig.relaunch();
    expect([await rowsOf(again, clips), noticesOf(again)]).toEqual([all, []]);
  });

  test('deleting the corrupt row leaves the recovered footage alone', async () => {
    const rig = await killAfter((first) => drive(first, 5));
    const [corrupt, recovered] = await rowsOf(rig, clips);
    expect(await rig.core.library.remove(corrupt.id)).toBe('deleted');
    expect([...rig.disk.entries.keys()]).toEqual([
      recovered.filePath,
      sidecarPath(recovered.filePath),
      recovered.thumbPath,
    ]);
  });

  test('a file that does not play is kept, under a corrupt row, until it is deleted', async () => {
    const rig = await killAfter(async (first) => {
      await drive(first, 5);
      first.disk.entries.get(first.camera.running.path).footageSec = 0;
    });
    const [clip, ...others] = await rowsOf(rig, clips);
    expect([clip, others]).toMatchObject([
      { state: 'corrupt', sizeBytes: 5 * MB, endedAt: '2027-01-04T08:00:05.000Z' },
      [],
    ]);
    await rig.core.library.remove(clip.id);
    expect(rig.disk.entries.size).toBe(0);
  });

  test('a video with neither row nor sidecar is probed and protected, with the date in its name', async () => {
    const format = { longPx: 1280, hasAudio: true };
    const rig = await killAfter(({ disk }) => {
      disk.entries.set('clips/1799049600000_a.mp4', { size: MB, footageSec: 5, format });
      disk.entries.set('clips/1799049600000_a.json', { size: 9, text: '{"clip":{' });
    }, startRig);
    expect(await rowsOf(rig, clips)).toMatchObject([
      {
        state: 'saved',
        recovered: true,
        protected: true,
        durationSec: 5,
        startedAt: '2027-01-04T08:00:00.000Z',
        resolution: 'low',
        hasAudio: true,
      },
    ]);
  });

  test('a deletion cut short is finished, and does not come back as recovered', async () => {
    const rig = await killAfter(
      (first) => addClip(first, 'doomed', { deleting: true, state: 'corrupt' }),
      startRig,
    );
    expect([await rowsOf(rig, clips), rig.disk.entries.size]).toEqual([[], 0]);
  });
});

describe('a killed file that hides its end', () => {
  /** 50 s of its 55 are indexed. */
  const killedAt55 = (more) => async (first) => {
    await drive(first, 55);
    const file = first.disk.entries.get(first.camera.running.path);
    Object.assign(file, { footageSec: 50, hiddenSec: 5 });
    more?.(first.disk);
  };
  const recoveredOf = async (rig) => (await rowsOf(rig, clips)).find((clip) => clip.recovered);
  const WHOLE = { durationSec: 55, estimatedFromSec: 50, awaitsRepair: false, protected: true };

  test('is repaired, and its original goes a minute later', async () => {
    const rig = await killAfter(killedAt55());
    expect(await recoveredOf(rig)).toMatchObject(WHOLE);
    expect(await rig.disk.list('repairs')).toEqual([expect.stringMatching(/mp4\.original$/)]);
    await rig.clock.advance(60);
    expect(await rig.disk.list('repairs')).toEqual([]);
  });

  test('is repaired too when the camera failed to close it and the app lived on', async () => {
    const rig = await killAfter(async (first) => {
      await killedAt55()(first);
      first.camera.frozen = true;
      first.camera.running.end({ kind: 'failed', error: new Error('ERROR_ENCODING_FAILED') });
      await first.recording.stop();
    });
    expect((await clipsOf(rig))[0]).toMatchObject({ ...WHOLE, protected: false });
  });

  test('is repaired again when a power cut loses the result', async () => {
    const rig = await killAfter(killedAt55());
    rig.disk.entries.set((await recoveredOf(rig)).filePath, { size: 0 });
    const again = await rig.relaunch();
    expect(await recoveredOf(again)).toMatchObject({ ...WHOLE, sizeBytes: 55 * MB });
    expect(await again.disk.durationSec((await recoveredOf(again)).filePath)).toBe(55);
  });

  test.each([
    ['is on disk', () => {}],
    ['is lost too', (disk, path) => disk.entries.delete(path)],
  ])('stays whole when the database is lost and the repair %s', async (_, strike) => {
    const rig = await killAfter(killedAt55());
    const { id, filePath } = await recoveredOf(rig);
    strike(rig.disk, filePath);
    const again = await startRig({ disk: rig.disk });
    await again.recovered;
    expect(await rowsOf(again, clips)).toMatchObject([{ ...WHOLE, id }]);
    expect(await again.disk.durationSec(filePath)).toBe(55);
  });

  test('holds up no launch while the last repair is checked', async () => {
    const { disk, devices } = await killAfter(killedAt55());
    disk.durationSec = () => new Promise(() => {});
    expect((await rolling({ disk, devices })).camera.running).not.toBeNull();
  });

  test('with no room plays as far as it can, says so, and is repaired once there is room', async () => {
    const rig = await killAfter(killedAt55((disk) => (disk.capacityBytes = 580 * MB)));
    expect(await recoveredOf(rig)).toMatchObject({ durationSec: 50, awaitsRepair: true });
    expect(noticesOf(rig)).toContainEqual(expect.stringMatching(/only after a repair. Free 30 MB/));
    expect(noticesOf(rig).join()).not.toContain('safe');

    rig.disk.capacityBytes = 5000 * MB;
    await rig.clock.advance(61);
    expect(await recoveredOf(rig)).toMatchObject(WHOLE);
    expect(noticesOf(rig).join()).toContain('the footage is safe');
    expect(noticesOf(rig).join()).not.toContain('after a repair');
  });

  test('is kept and not called safe when the repair fails, and the next launch repairs it', async () => {
    const cause = new Error('FFmpeg failed');
    const fail = (disk) => jest.spyOn(disk, 'repair').mockRejectedValueOnce(cause);
    const rig = await killAfter(killedAt55(fail));
    expect(await recoveredOf(rig)).toMatchObject({ durationSec: 50, awaitsRepair: true });
    expect(rig.core.notices.standing.get()).toMatchObject([
      { text: expect.stringContaining('could not be repaired'), cause },
    ]);
    expect(await recoveredOf(await rig.relaunch())).toMatchObject(WHOLE);
  });

  test('holds up no recording, and stays deleted when the driver deletes it meanwhile', async () => {
    const rig = await startRig();
    await addClip(rig, 'cut', { state: 'corrupt' });
    rig.disk.entries.get('clips/cut.mp4').hiddenSec = 5;
    const { repair } = rig.disk;
    let finish;
    rig.disk.repair = async (...args) => {
      const result = await repair(...args);
      return new Promise((resolve) => (finish = () => resolve(result)));
    };
    const next = await rolling({ disk: rig.disk });
    expect(next.camera.running).not.toBeNull();
    const [cut] = (await rowsOf(next, clips)).filter((clip) => clip.state === 'corrupt');
    expect(await next.core.library.remove(cut.id)).toBe('deleted');
    finish();
    await next.recovered;
    expect([...rig.disk.entries.keys()].filter((path) => /cut|repairs/.test(path))).toEqual([]);
  });
});

describe('deletion', () => {
  test('removes the files and every child row', async () => {
    const rig = await rolling();
    await drive(rig, 3);
    await rig.recording.snapshot();
    await rig.recording.stop();
    const [{ id }] = await clipsOf(rig);
    await rig.core.database.db.insert(gSamples).values({ clipId: id, tSec: 0, longG: 0, latG: 0 });
    await rig.core.database.db
      .insert(exportJobs)
      .values({ clipId: id, mode: 'plain', state: 'done' });

    expect(await rig.core.library.remove(id)).toBe('deleted');
    await rig.clock.advance(0);
    expect(rig.disk.entries.size).toBe(0);
    for (const table of [clips, trackPoints, gSamples, snapshots, exportJobs])
      expect(await rowsOf(rig, table)).toEqual([]);
  });

  test('refuses a clip that is protected, open or being exported', async () => {
    const rig = await rolling();
    await addClip(rig, 'kept', { protected: true, hoursAgo: 2 });
    await addClip(rig, 'exporting', { hoursAgo: 1 });
    rig.core.library.hold('exporting', 'export');
    const before = await clipsOf(rig);
    expect(await Promise.all(before.map(({ id }) => rig.core.library.remove(id)))).toEqual([
      'protected',
      'busy',
      'busy',
    ]);
    expect(await clipsOf(rig)).toEqual(before);
  });

  test('loses the race with protection that was asked for first', async () => {
    const rig = await rolling();
    await rig.clock.advance(70);
    const [justNow] = await clipsOf(rig);
    const protecting = rig.recording.protect();
    const outcome = await rig.core.library.remove(justNow.id);
    await protecting;
    expect(outcome).toBe('protected');
  });
});
