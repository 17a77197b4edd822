import { readdirSync, readFileSync, statSync, truncateSync } from 'node:fs';

import { inTown, TOWN_REGION } from '#test/regions';
import { inFolder, stampTimeline, toolsWith } from '#test/stamping';
import { eastwardTrack, withHole } from '#test/tracks';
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
import { speedText } from '@/utils/format';

import { filmedBy } from './loose-files';
import { openRegionFile } from '../../../scripts/lib/node-regions';
import { desktopFfmpeg } from '../../../scripts/overlay/desktop-ffmpeg';
import { desktopTools } from '../../../scripts/overlay/desktop-tools';

/** About the least at which the stamp can be read. */
const LEGIBLE = '800x600';
const TINY = '160x90';

let source;
let durationSec;

function film({ sec = 2, size = LEGIBLE, ...options } = {}) {
  [source, durationSec] = [inFolder('source.mov'), sec];
  makeVideo(source, { sec, size, ...options });
}

function render({
  track = eastwardTrack(10),
  startedAt = '2027-01-04T08:00:00.000Z',
  utcOffsetMin = 60,
  ...options
} = {}) {
  const files = [{ filePath: source, durationSec }];
  return stampTimeline(filmedBy(timelineOf(track), files, { startedAt, utcOffsetMin }), options);
}

const streamsOf = (path) => ffprobe(path, '-show_streams').streams;

const tag = (deg, mirrored) =>
  film({
    sec: 1,
    fps: 1,
    turn: ['-display_rotation', String(deg), ...(mirrored ? ['-display_hflip'] : [])],
  });

test.each(
  [0, 90, 180, -90].flatMap((deg) => [
    [deg, false],
    [deg, true],
  ]),
)('a clip tagged %i° (mirrored: %s) comes out upright, with no tag left', async (deg, mirrored) => {
  tag(deg, mirrored);
  const result = await render();

  const [before, after] = [frameAt(source, 0), frameAt(result, 0)];
  expect([after.width, after.height]).toEqual(deg % 180 ? [600, 800] : [800, 600]);
  expect(streamsOf(result)[0].width).toBe(after.width);
  const [was, is] = [find(before, COLORS.purple), find(after, COLORS.purple)];
  expect(Math.hypot(is.x - was.x, is.y - was.y)).toBeLessThan(2);
  expect(readStamp(after)).toEqual(
    stamp('36 km/h', '2027-01-04 09:00:00 UTC+01:00', '0.00000, 0.00000'),
  );
  const inset = find(after, COLORS.panel, after.height / 2);
  expect(inset.right - inset.left).toBe(after.width / 4);
});

test("the time turns on the wall clock's second, through midnight, in the clip's zone", async () => {
  film({ sec: 0.5 });
  const startedAt = '2028-01-01T03:29:59.600Z';
  const result = await render({ startedAt, utcOffsetMin: -210, units: 'mph' });

  expect(readFrames(result, 0.3, 2).map(readStamp)).toEqual([
    stamp('22 mph', '2027-12-31 23:59:59 UTC-03:30', '0.00000, 0.00000'),
    stamp('22 mph', '2028-01-01 00:00:00 UTC-03:30', '0.00000, 0.00004'),
  ]);
  expect(Date.parse(ffprobe(result, '-show_format').format.tags.creation_time)).toBe(
    Date.parse('2028-01-01T03:29:59Z'),
  );
});

test('each frame is stamped with the speed that the timeline has for it', async () => {
  film({ sec: 1.6, fps: 25 });
  const track = eastwardTrack(6, { speedAt: (tSec) => Math.max(0, 17 - 6.7 * tSec) });
  const timeline = timelineOf(track);
  const stamped = readFrames(await render({ track }), 0.6, 25).map((frame) => readStamp(frame)[0]);

  const speeds = stamped.map((_, frame) => timeline.at((15 + frame) / 25).motion.speedMps);
  expect(stamped).toEqual(stamp(...speeds.map((speedMps) => speedText('kmh', speedMps))));
});

test('a GPS hole reads "No GPS" and hides the marker; an unknown speed is a dash', async () => {
  film({ sec: 9, fps: 1 });
  const speedAt = (tSec) => (tSec < 7 ? 10 : null);
  const result = await render({ track: withHole(eastwardTrack(10, { speedAt }), 2, 7) });

  const frames = [1, 4, 8].map((sec) => frameAt(result, sec));
  expect(frames.map((frame) => readStamp(frame)[0])).toEqual(stamp('36 km/h', 'No GPS', '– km/h'));
  expect(frames.map((frame) => find(frame, COLORS.marker) !== null)).toEqual([true, false, true]);
});

test('a clip with no track gets the time alone', async () => {
  film({ fps: 1 });
  const frame = frameAt(await render({ track: [] }), 1);

  expect(readStamp(frame)).toEqual(stamp('2027-01-04 09:00:01 UTC+01:00'));
  expect(find(frame, COLORS.panel, frame.height / 2)).toBeNull();
});

test('the marker moves between fixes, in small steps', async () => {
  film({ fps: 30, sec: 3.5 });
  const result = await render({ track: eastwardTrack(6, { speedAt: () => 60 }) });

  const xs = readFrames(result, 0.5, 31).map((frame) => find(frame, COLORS.marker, 200).x);
  const steps = xs.slice(1).map((x, index) => x - xs[index]);
  expect(xs[30] - xs[0]).toBeGreaterThan(40);
  expect(Math.min(...steps)).toBeGreaterThan(-0.7);
  expect(Math.max(...steps)).toBeLessThan(2.7);
});

test.each(['mpeg4', undefined])(
  'uneven frames all keep their times, with encoder %s',
  async (name) => {
    const filter = "settb=1/600,setpts='N*20+18*mod(N,2)+if(gt(N,40),300,0)'";
    const args = ['-fps_mode', 'passthrough', '-enc_time_base', '1:600'];
    film({ size: TINY, fps: 30, sec: 3.1, filter, args });
    const result = await render({ using: toolsWith(name) });

    const times = frameTimes(source);
    expect(times).toHaveLength(93);
    expect(frameTimes(result)).toEqual(times.map((sec) => expect.closeTo(sec, 3)));
  },
);

test('AAC sound is copied bit for bit, other sound becomes AAC, and silence stays', async () => {
  const soundOf = (path) =>
    String(ffmpeg('-i', path, '-map', '0:a', '-c', 'copy', '-f', 'md5', '-'));
  const codecs = async () =>
    streamsOf(await render())
      .slice(1)
      .map((stream) => stream.codec_name);

  film({ size: TINY, audio: 'aac' });
  expect(soundOf(await render())).toBe(soundOf(source));
  film({ size: TINY, audio: 'pcm_s16le' });
  expect(await codecs()).toEqual(['aac']);
  film({ size: TINY });
  expect(await codecs()).toEqual([]);
});

test('a fragmented recording that was cut off becomes an ordinary MP4 of what it holds', async () => {
  const args = ['-movflags', 'frag_keyframe+empty_moov', '-g', '40'];
  film({
    size: TINY,
    sec: 8,
    filter: 'noise=alls=20:allf=t',
    audio: 'aac',
    args,
  });
  truncateSync(source, Math.round(0.7 * statSync(source).size));
  const held = frameTimes(source).length;
  const result = await render();

  expect(held).toBeLessThan(70);
  expect([held - 1, held]).toContain(frameTimes(result).length);
  expect(readFileSync(result).includes('moof')).toBe(false);
});

test('a refused encoder gives way to the next, which may need a smaller frame', async () => {
  tag(90);
  const using = desktopTools([{ name: 'h264_mediacodec' }, { name: 'mpeg4', maxLongPx: 640 }]);

  expect(streamsOf(await render({ using }))).toMatchObject([{ width: 480, height: 640 }]);
  await expect(render({ using, mayFallBack: () => false })).rejects.toThrow(
    "h264_mediacodec: Unknown encoder 'h264_mediacodec'",
  );
});

test('a result that is cut short is refused, though FFmpeg ended well', async () => {
  film({ size: TINY, sec: 4 });
  const run = (args, watch) => desktopFfmpeg.run(['-t', '2', ...args], watch);
  const using = desktopTools([{ name: 'mpeg4' }], { ...desktopFfmpeg, run });

  await expect(render({ using })).rejects.toThrow('the result lasts 00:02, not 00:04');
});

test('a 60-minute clip keeps its frames and its time, from a few small drawings', async () => {
  film({ sec: 3600, fps: '1/120' });
  const track = eastwardTrack(3600, { speedAt: (tSec) => Math.floor(tSec / 72) });
  const result = await render({ track, using: toolsWith('mpeg4') });

  expect(frameTimes(result)).toHaveLength(30);
  expect(readStamp(frameAt(result, 3480)).slice(0, 2)).toEqual(
    stamp('173 km/h', '2027-01-04 09:58:00 UTC+01:00'),
  );
  const written = readdirSync(inFolder()).filter((name) => /\.(png|txt)$/.test(name));
  expect(written).toHaveLength(7);
  expect(written.reduce((sum, name) => sum + statSync(inFolder(name)).size, 0)).toBeLessThan(4e6);
});

test('coordinates follow the car, also where their sign and length change', async () => {
  film({ sec: 3, fps: 2 });
  const places = [
    [9.99995, -0.00008],
    [10.00004, -0.00001],
    [10.00013, 0.00006],
    [10.00022, 0.00013],
  ];
  const track = eastwardTrack(3).map((fix, index) => ({
    ...fix,
    lat: places[index][0],
    lon: places[index][1],
  }));
  const frames = readFrames(await render({ track }), 0, 6);

  expect([1, 3, 5].map((index) => readStamp(frames[index])[2])).toEqual(
    stamp('9.99995, -0.00008', '10.00004, -0.00001', '10.00013, 0.00006'),
  );
});

test("the path has one colour at any speed, and lies on the region's streets", async () => {
  film({ sec: 6, fps: '1/3', size: '1280x720' });
  const track = eastwardTrack(6, { speedAt: (tSec) => 8 * tSec }).map((fix) => ({
    ...fix,
    ...inTown(400 + 30 * fix.tSec, 226),
  }));
  const streetPixels = ({ rgb, width }) =>
    find({ rgb, width, height: 200 }, (r, g, b) => b - r > 9 && b - r < 26 && r > 60 && r < 130);
  const bare = frameAt(await render({ track }), 0);
  const mapped = frameAt(
    await render({ track, streets: (await openRegionFile(TOWN_REGION)).streets.get() }),
    0,
  );

  for (const frame of [bare, mapped]) {
    const { left, right } = find(frame, COLORS.path, 200);
    expect([right - left > 100, find(frame, COLORS.red)]).toEqual([true, null]);
  }
  const { top, bottom } = streetPixels(mapped);
  expect(bottom - top).toBeGreaterThan(150);
  expect((streetPixels(bare)?.bottom ?? 0) - (streetPixels(bare)?.top ?? 0)).toBeLessThan(40);
});
