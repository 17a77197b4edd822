import { clipsOf, drive, fixAt, noticesOf, rolling, rowsOf } from '#test/rig';
import { snapshots, speedLimitEvents, trackPoints } from '@/db/schema';
import { startRig } from '@/dev/virtual/rig';
import { CLIP_MINUTES } from '@/features/preferences/settings';
import { sidecarPath } from '@/features/storage/media-paths';

const lengthsOf = async (rig) => (await clipsOf(rig)).map((clip) => clip.durationSec);

describe('splitting', () => {
  test.each(CLIP_MINUTES)('%i-minute clips split on time, silently', async (clipMinutes) => {
    const rig = await rolling({ settings: { clipMinutes } });
    await rig.clock.advance(clipMinutes * 60 + 5);
    await rig.recording.stop();
    expect(await clipsOf(rig)).toMatchObject([
      {
        durationSec: clipMinutes * 60,
        endReason: 'length',
        gapSec: null,
        sizeBytes: clipMinutes * 60e6,
      },
      { durationSec: 5, endReason: 'stop', gapSec: 0, state: 'saved' },
    ]);
    expect([rig.alarms, rig.flashes, noticesOf(rig)]).toEqual([[], [], []]);
  });

  test('the next take starts inside the finish callback, with its row already written', async () => {
    const rig = await rolling();
    await rig.clock.advance(1);
    const rows = await rig.core.database.db.values('select filePath from clips where pending');
    rig.camera.running.end({ kind: 'length' });
    expect([[rig.camera.running.path]]).toEqual(rows);
  });

  test('a stop leaves no row or file of the take that was only prepared', async () => {
    const rig = await rolling();
    await rig.clock.advance(5);
    await rig.recording.stop();
    const [clip] = await clipsOf(rig);
    expect(await rig.core.database.db.values('select id from clips')).toEqual([[clip.id]]);
    expect([...rig.disk.entries.keys()]).toEqual([
      clip.filePath,
      sidecarPath(clip.filePath),
      clip.thumbPath,
    ]);
  });

  test('changed settings apply from the next clip', async () => {
    const rig = await rolling();
    await rig.clock.advance(10);
    await rig.core.settings.update({ clipMinutes: 5 });
    await rig.clock.advance(100);
    await rig.core.settings.update({ resolution: 'high', audio: true, stabilization: true });
    await rig.clock.advance(260);
    await rig.recording.stop();
    expect(await clipsOf(rig)).toMatchObject([
      { durationSec: 60, resolution: 'medium' },
      {
        durationSec: 300,
        resolution: 'medium',
        hasAudio: false,
        stabilized: false,
        endReason: 'length',
      },
      { durationSec: 10, resolution: 'high', hasAudio: true, stabilized: true },
    ]);
    expect(rig.alarms).toEqual([]);
  });

  test('a clip keeps the UTC offset that it began in', async () => {
    const rig = await rolling();
    await rig.clock.advance(30);
    rig.clock.setWallClock(rig.clock.epochMs(), 60);
    await rig.clock.advance(40);
    expect((await clipsOf(rig)).map((clip) => clip.utcOffsetMin)).toEqual([0, 60]);
  });
});

describe('commands', () => {
  test('a second start or stop changes nothing', async () => {
    const rig = await startRig();
    await Promise.all([rig.recording.start(), rig.recording.start()]);
    await rig.clock.advance(5);
    await Promise.all([rig.recording.stop(), rig.recording.stop()]);
    expect(await lengthsOf(rig)).toEqual([5]);
  });

  test('the status follows the camera, and a stop waits for the start', async () => {
    const rig = await startRig();
    rig.camera.startDelaySec = 2;
    await rig.recording.start();
    await rig.clock.advance(1);
    expect(rig.recording.status.get().kind).toBe('starting');
    const stopped = rig.recording.stop();
    await rig.clock.advance(2);
    await stopped;
    expect(rig.camera.running).toBeNull();
    expect(rig.recording.status.get().kind).toBe('idle');
    // It ended at its first moment, with no frame.
    expect([await clipsOf(rig), noticesOf(rig)]).toEqual([[], []]);
  });

  test('without camera permission nothing starts, and the driver is told', async () => {
    const rig = await startRig();
    rig.permissions.set({ ...rig.permissions.get(), camera: 'denied' });
    await rig.recording.start();
    expect(rig.recording.status.get().kind).toBe('idle');
    expect(rig.flashes[0].text).toMatch('access to the camera');
  });

  test('without the microphone, clips are silent', async () => {
    const rig = await startRig({ settings: { audio: true } });
    rig.permissions.set({ ...rig.permissions.get(), microphone: 'denied' });
    await rig.recording.start();
    await rig.clock.advance(1);
    expect(await clipsOf(rig)).toMatchObject([{ hasAudio: false }]);
  });

  test('a clip whose file does not play is corrupt, and its file is kept', async () => {
    const rig = await rolling();
    await rig.clock.advance(3);
    rig.camera.frozen = true;
    rig.disk.entries.get(rig.camera.running.path).footageSec = 0;
    await rig.recording.stop();
    const [clip] = await clipsOf(rig);
    expect(clip).toMatchObject({ state: 'corrupt', sizeBytes: 3e6 });
    expect(rig.disk.entries.has(clip.filePath)).toBe(true);
    expect(rig.core.notices.standing.get()).toMatchObject([
      {
        text: 'A clip could not be saved, but its file is kept.',
        cause: new Error('the file does not play'),
      },
    ]);
  });

  test('one broken reader does not condemn a clip', async () => {
    const durationSec = () => Promise.reject(new Error('no FFmpeg here'));
    const rig = await rolling({
      devices: ({ footage }) => ({
        footage: { durationSec, writeThumbnail: footage.writeThumbnail },
      }),
    });
    await rig.clock.advance(7);
    await rig.recording.stop();
    expect(await clipsOf(rig)).toMatchObject([{ state: 'saved', durationSec: 7 }]);
    expect(rig.flashes).toMatchObject([{ tone: 'warning', cause: new Error('no FFmpeg here') }]);
  });
});

describe('samples', () => {
  test('offsets restart in each clip, and the step across a split is counted once', async () => {
    const rig = await rolling();
    await drive(rig, 90);
    await rig.recording.stop();
    const [first, second] = await clipsOf(rig);
    const track = await rowsOf(rig, trackPoints);
    const offsets = (clip) =>
      track.filter((point) => point.clipId === clip.id).map((point) => point.tSec);
    expect(offsets(first)).toEqual(Array.from({ length: 59 }, (_, index) => index + 1));
    expect(offsets(second)).toEqual(Array.from({ length: 31 }, (_, index) => index));
    expect(first.distanceM + second.distanceM).toBeCloseTo(89 * 20, 0);
    expect(second).toMatchObject({ maxSpeedMps: 20, startLat: fixAt(60).lat, startLon: 9 });
  });

  test('a fix that arrives after the split goes to the clip that it was made in', async () => {
    const rig = await rolling();
    await rig.clock.advance(60.5);
    rig.fixes.emit(fixAt(59.7));
    await rig.recording.stop();
    const [first] = await clipsOf(rig);
    expect(await rowsOf(rig, trackPoints)).toMatchObject([{ clipId: first.id, tSec: 59.7 }]);
  });

  test('an inaccurate fix is stored, but sets no start, speed or distance', async () => {
    const rig = await rolling();
    await rig.clock.advance(1);
    rig.fixes.emit(fixAt(1, { accuracyM: 65, speedMps: 50 }));
    await rig.recording.stop();
    expect(await rowsOf(rig, trackPoints)).toHaveLength(1);
    expect(await clipsOf(rig)).toMatchObject([{ startLat: null, maxSpeedMps: 0, distanceM: 0 }]);
  });

  test('the way driven during an interruption belongs to no clip', async () => {
    const rig = await rolling();
    await drive(rig, 10);
    rig.foreground.set(false);
    await rig.clock.advance(300);
    rig.foreground.set(true);
    await drive(rig, 10);
    await rig.recording.stop();
    expect((await clipsOf(rig)).map((clip) => [Math.round(clip.distanceM), clip.gapSec])).toEqual([
      [180, null],
      [180, 300],
    ]);
  });

  test('speed limits and snapshots are stored with their moment', async () => {
    const rig = await rolling();
    await drive(rig, 5);
    rig.recording.noteSpeedLimit({ atSec: 2, limitKmh: 50, confidence: 0.9, exceeded: false });
    rig.recording.noteSpeedLimit({ atSec: 5, limitKmh: 50, confidence: 0.9, exceeded: true });
    await rig.recording.snapshot();
    expect(await rowsOf(rig, speedLimitEvents)).toMatchObject([
      { tSec: 2 },
      { tSec: 5, exceeded: true },
    ]);
    expect(await clipsOf(rig)).toMatchObject([{ speedingCount: 1 }]);
    const [snapshot] = await rowsOf(rig, snapshots);
    expect(snapshot).toMatchObject({ tSec: 5, lat: fixAt(5).lat, lon: 9 });
    expect(rig.disk.entries.has(snapshot.filePath)).toBe(true);
  });
});

describe('a database that cannot be written', () => {
  async function failingFor(seconds) {
    let full = false;
    const rig = await rolling({
      devices: ({ sql }) => ({
        sql: {
          ...sql,
          exec: (text) =>
            full ? Promise.reject(new Error('database or disk is full')) : sql.exec(text),
        },
      }),
    });
    await drive(rig, 10);
    full = true;
    await drive(rig, seconds);
    expect(rig.recording.status.get().kind).toBe('recording');
    expect(noticesOf(rig)).toEqual([
      expect.stringMatching(
        /^The video goes on, but GPS and G-force are not being saved. The phone’s storage is full/,
      ),
    ]);
    full = false;
    await drive(rig, 5);
    await rig.recording.stop();
    return rig;
  }

  test('for 90 s loses nothing, even across a split', async () => {
    const rig = await failingFor(90);
    expect(await lengthsOf(rig)).toEqual([60, 45]);
    expect(await rowsOf(rig, trackPoints)).toHaveLength(105);
    expect(noticesOf(rig)).toEqual([]);
  });

  test('for 5 minutes keeps all the video, and says how much telemetry was lost', async () => {
    const rig = await failingFor(300);
    expect(await lengthsOf(rig)).toEqual([60, 60, 60, 60, 60, 15]);
    expect(await rowsOf(rig, trackPoints)).toHaveLength(315 - 180);
    expect(noticesOf(rig)).toEqual([
      expect.stringMatching(/^03:00 of GPS and G-force could not be saved/),
    ]);
  });
});

test('a drive’s first fixes are stored as they come, and marked if later ones overturn them', async () => {
  const rig = await rolling();
  const marks = async () => (await rowsOf(rig, trackPoints)).map((point) => point.impossible);
  await rig.clock.advance(1);
  rig.fixes.emit(fixAt(1, { lat: 48, speedMps: 40 }));
  await rig.clock.advance(1);
  expect(await marks()).toEqual([false]);

  await drive(rig, 10);
  await rig.recording.stop();
  expect(await marks()).toEqual([true, ...Array(10).fill(false)]);
  expect(await clipsOf(rig)).toMatchObject([{ startLat: fixAt(3).lat, maxSpeedMps: 20 }]);
});
