import fc from 'fast-check';

import { clipRow, storeClip } from '#test/clips';
import { exportJobs, clips as storedClips } from '@/db/schema';
import { startRig } from '@/dev/virtual/rig';
import { createFfmpegEditor } from '@/device/export/ffmpeg-editor';
import { createStreetMap } from '@/features/regions/street-map';
import { loadTrip } from '@/features/timeline/trip';
import { messageOf } from '@/utils/errors';

import { openExportQueue } from './export-queue';

const CLIP_BYTES = 60e6;
const REPORT = {
  format: { duration: '60', bit_rate: '8000000' },
  streams: [{ codec_type: 'video', width: 320, height: 180 }],
};

// Paced work rests by real time, which the manual clock cannot wait for.
jest.mock('@/utils/pacing', () => ({
  ...jest.requireActual('@/utils/pacing'),
  createPacer: () => ({ due: () => false }),
  paced: async (work) => jest.requireActual('@/utils/pacing').atOnce(work),
  yieldToEventLoop: async () => {},
}));

async function setUp() {
  const rig = await startRig();
  const { core, recording, disk } = rig;
  const runs = [];
  const album = {
    name: 'album',
    saved: [],
    shared: [],
    share: async (uri) => void album.shared.push(uri),
    requestAccess: async () => true,
    save: async (uri, name) => void album.saved.push({ uri, name }),
  };
  const editor = createFfmpegEditor({
    files: disk,
    encoders: [{ name: 'h264_mediacodec' }, { name: 'mpeg4' }],
    nativePath: (path) => path,
    writePng: (_, path) => disk.write(path, 'png'),
    ffmpeg: {
      probe: async () => ({ ok: true, output: JSON.stringify(REPORT) }),
      run: (args, { signal, onProgress }) =>
        new Promise((resolve) => {
          disk.entries.set(args.at(-1), { size: CLIP_BYTES });
          const end = (ok, output = '') => {
            run.live = false;
            resolve({ ok, output });
          };
          const run = { live: true, encoder: args[args.indexOf('-c:v') + 1], onProgress, end };
          signal.addEventListener('abort', () => end(false));
          runs.push(run);
        }),
    },
  });
  const kit = {
    ...editor,
    saveFrame: (_, path) => disk.write(path, 'jpeg'),
    sha256: async () => '0'.repeat(64),
    readBase64: async () => '',
    copy: async (from, to) => void disk.entries.set(to, disk.entries.get(from)),
    zip: (_, path) => disk.write(path, 'zip'),
  };
  const streets = async () => createStreetMap([]);
  const screen = { holds: 0 };
  const holdAwake = () => (screen.holds++, () => screen.holds--);
  const launch = () => openExportQueue({ ...core, holdAwake, recording, album, kit, streets });

  const clips = ['a', 'b', 'c'].map((id) => clipRow(id));
  await rig.recovered;
  for (const clip of clips) {
    await storeClip(core.database, clip);
    disk.entries.set(clip.filePath, { size: CLIP_BYTES, footageSec: 60 });
  }
  const trips = await Promise.all(clips.map(({ tripId }) => loadTrip(core.database, tripId)));
  const queue = await launch();
  const focus = { kind: 'playhead', tripSec: 30 };
  return {
    ...rig,
    album,
    runs,
    screen,
    clips,
    queue,
    launch,
    start: (clip, kind, more) =>
      queue.start({
        trip: trips[clips.indexOf(clip)],
        clip,
        kind,
        focus,
        span: null,
        quality: 'full',
        ...more,
      }),
    error: (id) => messageOf(queue.statuses.get()[id].cause),
    /** Does something, then lets all that follows from it happen. */
    async after(action) {
      await action;
      await rig.clock.advance(0.5);
    },
    status: (id) => queue.statuses.get()[id],
    rows: () => core.database.db.select().from(exportJobs),
    leftovers: () => disk.list('exports'),
  };
}

test('a plain export gives the album the recorded file, under its date and time', async () => {
  const { after, clips, album, runs, rows, flashes, start } = await setUp();
  await after(start(clips[0], 'plain'));

  expect(album.saved).toEqual([
    { uri: 'virtual:exports/dashcam-2026-03-14-140300.mov', name: 'dashcam-2026-03-14-140300.mov' },
  ]);
  expect(runs).toEqual([]);
  expect(await rows()).toMatchObject([{ clipId: 'a', mode: 'plain', state: 'done', progress: 1 }]);
  expect(flashes).toEqual([{ text: 'Saved to album', tone: 'success' }]);
});

test('a job stores its progress, and holds the clip and the screen until it ends', async () => {
  const { after, clips, core, runs, rows, status, screen, leftovers, start } = await setUp();
  await after(start(clips[0], 'overlay'));
  await after(runs[0].onProgress(30));

  expect(status('a')).toEqual({ kind: 'encoding', making: 'overlay', progress: 0.5 });
  expect(await rows()).toMatchObject([{ state: 'running', progress: 0.5 }]);
  expect(await core.library.remove('a')).toBe('busy');
  expect(screen.holds).toBe(1);

  await after(runs[0].end(true));
  expect(await leftovers()).toEqual([]);
  expect(screen.holds).toBe(0);
  expect(await core.library.remove('a')).toBe('deleted');
});

test('jobs run one at a time, in order, and a second tap adds none', async () => {
  const { after, clips, runs, rows, status, start } = await setUp();
  await after(Promise.all([0, 0, 1, 2].map((index) => start(clips[index], 'overlay'))));
  expect((await rows()).map((row) => row.state)).toEqual(['running', 'queued', 'queued']);
  expect(status('b')).toEqual({ kind: 'queued' });

  await after(runs[0].end(true));
  expect((await rows()).map((row) => row.state)).toEqual(['done', 'running', 'queued']);
});

test('cancelling stops FFmpeg and leaves no file, row or message', async () => {
  const { after, queue, clips, runs, rows, album, flashes, leftovers, start } = await setUp();
  await after(Promise.all(clips.slice(0, 2).map((clip) => start(clip, 'overlay'))));
  queue.cancel('b');
  await after(queue.cancel('a'));

  expect(runs).toMatchObject([{ live: false }]);
  expect([await rows(), await leftovers(), album.saved, flashes]).toEqual([[], [], [], []]);
});

test('an overlay waits while recording runs; a plain export does not', async () => {
  const { after, clips, recording, runs, status, album, start } = await setUp();
  await after(void recording.start());
  await start(clips[0], 'overlay');
  await after(start(clips[1], 'plain'));
  expect([status('a'), runs.length, album.saved.length]).toEqual([{ kind: 'waiting' }, 0, 1]);

  await after(void recording.stop());
  expect(runs).toMatchObject([{ live: true }]);
});

test('a recording that starts stops the overlay, which begins again afterwards', async () => {
  const { after, clips, recording, runs, rows, status, leftovers, start } = await setUp();
  await after(start(clips[0], 'overlay'));
  await after(runs[0].onProgress(30));
  await after(void recording.start());

  expect([runs[0].live, status('a'), await leftovers()]).toEqual([false, { kind: 'waiting' }, []]);
  expect(await rows()).toMatchObject([{ state: 'queued', progress: 0 }]);

  await after(void recording.stop());
  await after(runs[1].end(true));
  expect(await rows()).toMatchObject([{ state: 'done' }]);
});

test('an encoder lost by leaving the app is tried again on return, not a worse one', async () => {
  const { after, clips, foreground, runs, start } = await setUp();
  await after(start(clips[0], 'overlay'));
  foreground.set(false);
  await after(runs[0].end(false, 'Error encoding frame: -12903'));
  expect(runs).toHaveLength(1);

  await after(foreground.set(true));
  expect(runs[1]).toMatchObject({ live: true, encoder: 'h264_mediacodec' });
});

test('when every encoder fails, the job fails with each cause and the next job runs', async () => {
  const { after, clips, runs, rows, status, flashes, start } = await setUp();
  await after(Promise.all(clips.slice(0, 2).map((clip) => start(clip, 'overlay'))));
  await after(runs[0].end(false, '[h264_mediacodec @ 0x7b2] MediaCodec configure failed\n'));
  await after(runs[1].end(false, 'frame=  12 fps=0.0 q=3.0    \rCannot allocate memory\n'));

  const error =
    'The video could not be encoded (h264_mediacodec: MediaCodec configure failed. mpeg4: Cannot allocate memory)';
  expect(await rows()).toMatchObject([{ state: 'failed', error }, { state: 'running' }]);
  expect(status('a')).toEqual({ kind: 'failed', cause: new Error(error) });
  expect(flashes).toEqual([
    { text: expect.stringMatching(/^Export failed/), tone: 'error', cause: new Error(error) },
  ]);
});

test('a disk that fills up ends the job at once and gets its space back', async () => {
  const { after, clips, runs, leftovers, start, error } = await setUp();
  await after(start(clips[0], 'overlay'));
  await after(runs[0].end(false, 'av_interleaved_write_frame(): No space left on device\n'));

  expect(error('a')).toBe('No space left on device');
  expect([runs.length, await leftovers()]).toEqual([1, []]);
});

test.each([
  ['plain', false, 160e6, '170 MB and 160 MB'],
  ['overlay', false, 150e6, '188 MB and 150 MB'],
  ['package', false, 400e6, '428 MB and 400 MB'],
  ['plain', true, 600e6, '620 MB and 600 MB'],
])('%s (recording: %s) is refused with %d bytes free', async (mode, records, freeBytes, sizes) => {
  const { after, clips, disk, recording, runs, album, start, error } = await setUp();
  if (records) await after(void recording.start());
  disk.freeBytes = async () => freeBytes;
  await after(start(clips[0], mode));

  const advice = records
    ? 'It fits once the recording is stopped.'
    : 'Delete some clips or other files.';
  expect(error('a')).toBe(`Not enough storage: this needs ${sizes} is free. ${advice}`);
  expect([runs, album.saved]).toEqual([[], []]);
});

test('while recording, an export leaves the free space that recycling insists on', async () => {
  const { after, clips, core, disk, recording, status, album, start } = await setUp();
  await core.settings.update({ recycle: true, minFreeGB: 2 });
  await after(void recording.start());
  disk.freeBytes = async () => 2.03e9;
  await after(start(clips[0], 'plain'));
  expect([status('a'), album.saved]).toMatchObject([{ kind: 'failed' }, []]);

  await after(void recording.stop());
  await after(start(clips[0], 'plain'));
  expect(album.saved).toHaveLength(1);
});

test('a missing file and a refusing album are each named', async () => {
  const { after, clips, disk, album, start, error } = await setUp();
  disk.entries.delete(clips[0].filePath);
  album.save = () => Promise.reject(new Error('The library is unavailable'));
  await after(Promise.all(clips.slice(0, 2).map((clip) => start(clip, 'plain'))));

  expect(error('a')).toBe('The recorded file is missing.');
  expect(error('b')).toBe('The library is unavailable');
});

test('a video is not cut short in silence by a file that has gone from its end', async () => {
  const { after, start, clips, core, error } = await setUp();
  await storeClip(core.database, clipRow('gone', { tripId: clips[0].tripId, tripSec: 60 }));
  await after(start(clips[0], 'plain', { span: { fromSec: 0, toSec: 100 } }));
  expect(error('a')).toMatch(/^The recorded file from \d\d:\d\d:\d\d is missing/);
});

test('the launch after a kill fails the open jobs, says so and clears their files', async () => {
  const { after, clips, core, launch, rows, leftovers, start } = await setUp();
  await after(start(clips[2], 'plain'));
  await after(Promise.all(clips.slice(0, 2).map((clip) => start(clip, 'overlay'))));
  expect(await leftovers()).not.toEqual([]);
  const relaunched = await launch();

  const error = 'The app closed before the export was finished.';
  const failed = { state: 'failed', error };
  expect(await rows()).toMatchObject([{ state: 'done' }, failed, failed]);
  expect(relaunched.statuses.get().a).toEqual({ kind: 'failed', cause: new Error(error) });
  expect(core.notices.standing.get()).toContainEqual(expect.objectContaining({ id: 'export' }));
  expect(await leftovers()).toEqual([]);
});

test('a package waits to be shared, needs no album, and is removed after an hour or a kill', async () => {
  const { after, start, clips, core, clock, disk, album, runs, rows, status, leftovers, launch } =
    await setUp();
  album.requestAccess = async () => false;
  async function pack() {
    await after(start(clips[0], 'package', { span: { fromSec: -90, toSec: 150 } }));
    await after(runs.at(-1).end(true));
    await after(runs.at(-1).end(true));
  }
  await pack();
  const name = 'dashcam-2026-03-14-140330-incident.zip';
  expect([status('a').kind, await disk.list('outbox'), await leftovers()]).toEqual([
    'packed',
    [name],
    [],
  ]);
  expect(await rows()).toMatchObject([
    { mode: 'overlay', packaged: true, fromSec: -90, toSec: 150, state: 'done' },
  ]);

  expect(album.shared).toEqual([]);
  await after(core.notices.standing.get()[0].action.run());
  expect(album.shared).toEqual([`virtual:outbox/${name}`]);
  await clock.advance(3600);
  expect([status('a'), await disk.list('outbox')]).toEqual([undefined, []]);

  await pack();
  await launch();
  expect(await disk.list('outbox')).toEqual([]);
});

test('a plain join across a break holds both clips, and encodes only once the recording has stopped', async () => {
  const { after, start, clips, core, disk, recording, runs, status } = await setUp();
  const later = clipRow('later', { tripId: clips[0].tripId, tripSec: 100, gapSec: 40 });
  await storeClip(core.database, later);
  disk.entries.set(later.filePath, { size: CLIP_BYTES });
  await after(void recording.start());
  await after(start(clips[0], 'plain', { span: { fromSec: 0, toSec: 130 } }));
  expect([status('a'), runs]).toEqual([{ kind: 'waiting' }, []]);
  expect(await core.library.remove('later')).toBe('busy');

  await after(void recording.stop());
  expect(runs).toMatchObject([{ live: true, encoder: 'h264_mediacodec' }]);
});

test('a package that waited for the recording holds the clip that was being recorded', async () => {
  const { after, start, core, clock, disk, recording, runs } = await setUp();
  await core.settings.update({ clipMinutes: 1 });
  await after(void recording.start());
  await clock.advance(80);
  const [clip] = (await core.database.db.select().from(storedClips)).filter(
    ({ id, state }) => id.length > 1 && state === 'saved',
  );
  const trip = await loadTrip(core.database, clip.tripId);
  await after(start(clip, 'package', { trip, span: { fromSec: -61, toSec: 179 } }));
  await after(void recording.stop());

  expect(runs).toMatchObject([{ encoder: 'copy' }]);
  expect((await disk.readText('exports/clips.txt')).match(/^file /gm)).toHaveLength(2);
});

test('in any order of events, one FFmpeg runs at most and nothing is left behind', async () => {
  const index = fc.nat(2);
  const event = fc.oneof(
    fc.tuple(fc.constantFrom('plain', 'overlay', 'cancel'), index),
    fc.tuple(fc.constantFrom('succeed', 'fail', 'record', 'stop', 'leave', 'return', 'wait')),
  );
  const property = fc.asyncProperty(
    fc.array(event, { maxLength: 25, size: 'max' }),
    async (events) => {
      const app = await setUp();
      const { queue, clips, runs, recording, foreground, start } = app;
      const live = () => runs.filter((run) => run.live);
      const actions = {
        plain: (at) => start(clips[at], 'plain'),
        overlay: (at) => start(clips[at], 'overlay'),
        cancel: (at) => queue.cancel(clips[at].id),
        succeed: () => live()[0]?.end(true),
        fail: () => live()[0]?.end(false),
        record: () => recording.start(),
        stop: () => recording.stop(),
        leave: () => foreground.set(false),
        return: () => foreground.set(true),
      };
      const ending = [['return'], ['wait'], ['stop'], ['wait'], ['wait']];
      const drain = clips.flatMap(() => [['succeed'], ['wait']]);
      for (const [name, at] of [...events, ...ending, ...drain]) {
        if (name === 'wait') await app.after();
        else void actions[name](at);
        await Promise.resolve();
        expect(live().length).toBeLessThanOrEqual(recording.busy.get() ? 0 : 1);
      }

      const states = (await app.rows()).map((row) => row.state);
      expect(states.filter((state) => state !== 'failed')).toEqual(
        app.album.saved.map(() => 'done'),
      );
      expect([await app.leftovers(), app.screen.holds]).toEqual([[], 0]);
      for (const { id } of clips) expect(await app.core.library.remove(id)).toBe('deleted');
    },
  );
  await fc.assert(property, { seed: 6, numRuns: 80 });
});
