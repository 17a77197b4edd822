import { statSync } from 'node:fs';

import { clipRow } from '#test/clips';
import { inFolder, signal, stampTimeline, tools, toolsWith } from '#test/stamping';
import { eastwardTrack } from '#test/tracks';
import {
  COLORS,
  ffmpeg,
  ffprobe,
  find,
  frameAt,
  frameTimes,
  makeVideo,
  readFrames,
  readStamp,
  stamp,
} from '#test/video';
import { timelineOf } from '@/features/timeline/lone-track';
import { createTimeline } from '@/features/timeline/timeline';
import { createTrip } from '@/features/timeline/trip';

import { makePlainVideo, saveFrame } from './make-video';
import { loadReel } from './reel';

/** Each frame is a grey of its own. */
const COUNTER = "geq=lum='30+5*N':cb=128:cr=128";
const SMALL = { size: '160x90', audio: 'aac', args: ['-g', '10'] };

/** A clip of 2 s for each entry, back to back unless it has a `gapSec`. */
function tripOf(...entries) {
  let endSec = 0;
  const rows = entries.map(({ gapSec = 0, row, sec = 2, ...options }, index) => {
    const filePath = inFolder(`${index}.mov`);
    makeVideo(filePath, { ...SMALL, sec, ...options });
    const tripSec = endSec + gapSec;
    endSec = tripSec + sec;
    const startedAt = new Date(Date.UTC(2027, 0, 4, 8) + 1000 * tripSec).toISOString();
    return clipRow(String(index), {
      filePath,
      tripSec,
      gapSec,
      startedAt,
      durationSec: sec,
      endReason: 'length',
      ...row,
    });
  });
  return createTrip('trip', rows);
}

async function plain(trip, span = trip) {
  const order = { folder: inFolder(), outPath: inFolder('plain.mp4'), signal };
  await makePlainVideo(tools, await loadReel(tools.kit, trip, span), order);
  return order.outPath;
}

function stamped(trip, span = trip, options = {}) {
  const drive = timelineOf(eastwardTrack(Math.ceil(trip.toSec)));
  return stampTimeline(createTimeline(trip, span, drive), options);
}

const packetsOf = (path) =>
  ffprobe(
    path,
    '-select_streams',
    'v',
    '-show_data_hash',
    'md5',
    '-show_entries',
    'packet=data_hash',
  ).packets;

/** For each tenth of a second, 1 where there is sound. */
function soundOf(path) {
  const samples = ffmpeg(
    '-i',
    path,
    '-af',
    'aresample=8000:async=1:first_pts=0',
    '-ac',
    '1',
    '-f',
    's8',
    '-',
  );
  const isLoud = (tenth) =>
    new Int8Array(samples.subarray(800 * tenth + 300, 800 * tenth + 500)).some(
      (value) => value > 4,
    );
  return Array.from({ length: Math.round(samples.length / 800) }, (_, tenth) =>
    Number(isLoud(tenth)),
  ).join('');
}

test.each([[[]], [['-bf', '2']]])(
  'like clips (%j) are joined packet for packet, from the key frame before the start',
  async (more) => {
    const clip = {
      filter: COUNTER,
      sec: 3,
      args: [
        '-g',
        '10',
        '-sc_threshold',
        '1000000000',
        ...(more.length ? [...more, '-flags', '+cgop'] : []),
      ],
    };
    const trip = tripOf(clip, clip, clip);
    const result = await plain(trip, { fromSec: 1.55, toSec: 7.5 });

    const all = trip.clips.flatMap(({ filePath }) => packetsOf(filePath));
    const times = frameTimes(result);
    expect(packetsOf(result)).toEqual(all.slice(10, 10 + times.length));
    expect(times.slice(0, 64)).toEqual(
      Array.from({ length: 64 }, (_, frame) => expect.closeTo(frame / 10, 3)),
    );
    expect(times.length).toBeLessThan(69);
    expect(soundOf(result)).toMatch(/^1{64,67}$/);
  },
);

test('the instant that a split lost stays in the times of the frames', async () => {
  const trip = tripOf({}, { gapSec: 0.3 });
  for (const result of [await plain(trip), await stamped(trip)]) {
    expect(frameTimes(result).slice(19, 21)).toEqual(
      [1.9, 2.3].map((sec) => expect.closeTo(sec, 3)),
    );
  }
});

test('where only the sound differs the pictures are still copied, and each sound keeps its place', async () => {
  const trip = tripOf({}, { audio: null }, { audio: 'pcm_s16le' });
  const result = await plain(trip, { fromSec: 1.2, toSec: 5.5 });

  expect(packetsOf(result)).toEqual(
    trip.clips.flatMap(({ filePath }) => packetsOf(filePath)).slice(10, 55),
  );
  expect(soundOf(result)).toBe('1'.repeat(10) + '0'.repeat(20) + '1'.repeat(15));
});

test('a sound that outlasts its pictures does not crowd the next', async () => {
  const clip = { sec: 1, filter: 'trim=end=0.5' };
  const { clips } = tripOf(clip, clip);
  const rows = clips.map((row, n) => ({ ...row, tripSec: n / 2, durationSec: 0.5 }));
  const [, sound] = ffprobe(await plain(createTrip('trip', rows)), '-show_streams').streams;

  expect((sound.nb_frames * 1024) / sound.sample_rate).toBeCloseTo(1, 1);
});

test("a span that begins after a clip's last picture has the next clip whole", async () => {
  const trip = tripOf({ filter: 'trim=end=1.5' }, {});
  const result = await plain(trip, { fromSec: 1.7, toSec: 4 });

  expect(packetsOf(result)).toEqual(packetsOf(trip.clips[1].filePath));
  expect(frameTimes(await stamped(trip, { fromSec: 1.7, toSec: 4 }))).toHaveLength(20);
});

test('clips of another size, rotation or mirroring are each upright and whole in the largest frame', async () => {
  const trip = tripOf(
    { audio: null },
    { size: '320x180' },
    { turn: ['-display_rotation', '180'] },
    { turn: ['-display_hflip'] },
    { turn: ['-display_rotation', '-90'] },
  );
  const result = await plain(trip);

  expect(frameTimes(result)).toHaveLength(100);
  const frames = readFrames(result, 0, 100);
  const blocks = [1, 3, 5, 7, 9].map((sec) => find(frames[10 * sec], COLORS.purple));
  const wanted = [
    [8, 8],
    [4, 4],
    [312, 172],
    [312, 8],
    [207, 4],
  ];
  expect(blocks.map(({ x, y }, n) => Math.hypot(x - wanted[n][0], y - wanted[n][1]) < 4)).toEqual(
    Array(5).fill(true),
  );
  expect(soundOf(result)).toBe('0'.repeat(20) + '1'.repeat(80));
});

test('a break gets a card, and the stamp then follows the clip after it', async () => {
  const size = '800x600';
  const trip = tripOf(
    { size, fps: 2, row: { endReason: 'interruption', interruptedBy: 'call' } },
    { size, fps: 2, gapSec: 30, row: { utcOffsetMin: 120 } },
  );
  const joined = await plain(trip);
  expect(find(frameAt(joined, 3), COLORS.path)).toMatchObject({ y: expect.closeTo(300, -2) });
  expect(soundOf(joined)).toBe('1'.repeat(20) + '0'.repeat(30) + '1'.repeat(20));

  const result = await stamped(trip, { fromSec: 0.5, toSec: 33.5 });
  expect([1, 4.5].map((sec) => readStamp(frameAt(result, sec))[1])).toEqual(
    stamp('2027-01-04 09:00:01 UTC+01:00', '2027-01-04 10:00:32 UTC+02:00'),
  );
  const card = frameAt(result, 3);
  expect([find(card, COLORS.marker), find(card, COLORS.path).bottom < 420]).toEqual([null, true]);
});

test.each(['mpeg4', undefined])(
  'four restless minutes fit in 25 MB, with encoder %s',
  async (name) => {
    const trip = tripOf({
      sec: 240,
      fps: 1,
      size: '560x320',
      audio: null,
      filter: 'noise=alls=30:allf=t',
    });
    const result = await stamped(trip, trip, {
      quality: 'small',
      using: toolsWith(name),
    });

    expect(statSync(trip.clips[0].filePath).size).toBeGreaterThan(25e6);
    expect(statSync(result).size).toBeLessThan(25e6);
    expect(frameTimes(result)).toHaveLength(240);
  },
);

test.each([
  [0, 0],
  [1.2, 12],
  [1.29, 12],
  [2, 19],
])('the picture saved at %d s is frame %i', async (tSec, frame) => {
  const [{ filePath: path }] = tripOf({ filter: COUNTER }).clips;
  const outPath = inFolder('frame.jpg');
  await saveFrame(
    tools.kit,
    { path, video: await tools.kit.facts(path) },
    { tSec, outPath, signal },
  );

  const [grey] = ffmpeg(
    '-f',
    'image2',
    '-pattern_type',
    'none',
    '-i',
    outPath,
    '-pix_fmt',
    'rgb24',
    '-f',
    'rawvideo',
    '-',
  );
  expect(Math.abs(grey - readFrames(path, 0, 20)[frame].rgb[0])).toBeLessThan(3);
});
