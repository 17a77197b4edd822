import { addClip, clipsOf, drive, MB, noticesOf, rolling, rowsOf } from '#test/rig';
import { clips, exportJobs, gSamples, snapshots, trackPoints } from '@/db/schema';
import { createManualClock } from '@/dev/virtual/manual-clock';
import { nodeSqlDriver } from '@/dev/virtual/node-database';
import { startRig } from '@/dev/virtual/rig';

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
    return Object.assign(rig, { relaunch });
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
    expect([...rig.disk.entries.keys()]).toEqual([recovered.filePath, recovered.thumbPath]);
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

  test('a video that has lost its row is rescued, with the date in its name', async () => {
    const rig = await killAfter(async (first) => {
      await drive(first, 5);
      await first.recording.stop();
      await first.core.database.db.delete(clips);
    });
    expect((await clipsOf(rig)).filter((clip) => clip.state === 'saved')).toMatchObject([
      { recovered: true, protected: true, durationSec: 5, startedAt: '2027-01-04T08:00:00.000Z' },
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
