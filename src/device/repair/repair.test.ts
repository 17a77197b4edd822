import { createHash } from 'node:crypto';
import { mkdtempSync, readFileSync, rmSync, truncateSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { describeWithSharedData, sharedData } from '#test/shared-data';
import { ffmpeg, ffprobe } from '#test/video';
import { seededRandom } from '@/dev/seeded-random';
import { readVideoFacts } from '@/device/ffmpeg/ffmpeg-probe';

import { repairRecording } from './repair';
import { desktopRepairTools as tools } from '../../../scripts/recover/desktop-tools';
import { encoded, samplesOf } from '../../../scripts/recover/encoded';
import { writeKilled } from '../../../scripts/recover/killed-recording';
import { u32 } from '../../../scripts/recover/muxer-index';

const folder = mkdtempSync(join(tmpdir(), "repair é 'a|b'-"));
afterAll(() => rmSync(folder, { recursive: true }));
const [path, outPath] = ['killed.mp4', 'out.mp4'].map((name) => join(folder, name));

const repair = (job, withTools = tools) =>
  repairRecording(withTools, { path, outPath, folder, ...job });
const md5 = (samples) =>
  samples.reduce((hash, { data }) => hash.update(data), createHash('md5')).digest('hex');
const noise = (length, random) => Buffer.from(Array.from({ length }, () => 256 * random()));

/** A NAL unit behind its length. */
const unit = (bytes) => Buffer.concat([u32([bytes.length]), Buffer.from(bytes)]);

function parameterUnits({ video: { stsd } }) {
  const sps = stsd.indexOf('avcC') + 12;
  const pps = sps + stsd.readUInt16BE(sps - 2) + 3;
  return [sps, pps].map((at) => unit(stsd.subarray(at, at + stsd.readUInt16BE(at - 2))));
}

/** Small enough for the index to overflow within seconds. */
const SOON = { indexRoom: 6000, leastGrowth: 150_000 };

const sources = new Map();

/** Two seconds of a grainy picture and of noise, as the encoders would hand them over. */
function source({ size = '160x96', fps = 30, rate = 48_000, channels = 2, slices = 1 } = {}) {
  const name = join(folder, `${[size, fps, rate, channels, slices].join('-')}.mp4`);
  if (sources.has(name)) return sources.get(name);
  const hiss = `anoisesrc=d=2:r=${rate}:seed=1[l];anoisesrc=d=2:r=${rate}:seed=2:c=pink[r];[l][r]amerge`;
  ffmpeg(
    ...['-f', 'lavfi', '-i', `testsrc2=${size}:${fps}:2,noise=alls=20:allf=t`],
    ...(channels ? ['-f', 'lavfi', '-i', hiss, '-ac', `${channels}`, '-aac_coder', 'fast'] : []),
    ...['-c:v', 'libopenh264', '-b:v', '300k', '-g', `${fps}`, '-slices', `${slices}`, name],
  );
  return sources.set(name, encoded(name)).get(name);
}

async function expectWhole(truth, { soundExact = true, job } = {}) {
  const report = await repair(job);
  const { video, audio } = samplesOf(outPath);
  const sizes = (samples) => samples.map(({ data }) => data.length);
  expect(sizes(video)).toEqual(sizes(truth.video));
  expect(md5(video)).toBe(md5(truth.video));
  expect(video.map(({ key }) => key)).toEqual(truth.video.map(({ key }) => key));
  if (soundExact)
    expect([audio.length, md5(audio)]).toEqual([truth.audio.length, md5(truth.audio)]);
  const worstSec = (got, wanted) =>
    Math.max(0, ...got.map(({ sec }, index) => Math.abs(sec - wanted[index].sec)));
  expect(worstSec(video, truth.video)).toBeLessThan(0.4);
  if (soundExact) expect(worstSec(audio, truth.audio)).toBeLessThan(0.1);
  expect(report).toMatchObject({ cutOff: true, frames: video.length, leftUnread: false });
  return { ...report, video, audio };
}

/** A fill element before the frame's sound: any bytes, which a decoder passes over. */
function withFill(frame, fill) {
  const bitsOf = (bytes) => [...bytes].map((byte) => byte.toString(2).padStart(8, '0')).join('');
  const count = (fill.length + 2 - 14).toString(2).padStart(8, '0');
  const sound = bitsOf(frame).replace(/0*$/, '');
  const bits = `1101111${count}${'0'.repeat(9)}${bitsOf(fill)}${'0'.repeat(7)}${sound}`;
  return Buffer.from(bits.match(/.{1,8}/g).map((byte) => parseInt(byte.padEnd(8, '0'), 2)));
}

describe('a killed Android recording', () => {
  test.each([
    ['before the index overflows', {}, { sec: 3.8 }],
    ['after it has', {}, { ...SOON, sec: 6.1 }],
    ['without sound', { channels: 0 }, { ...SOON, sec: 8.7 }],
    ['in mono at 44.1 kHz and 25 fps', { channels: 1, rate: 44_100, fps: 25 }, { ...SOON, sec: 7 }],
    ['in three slices', { size: '320x240', slices: 3 }, { ...SOON, sec: 5.5 }],
    ['with sound that comes in bursts', {}, { ...SOON, sec: 6.3, burstSec: 0.4 }],
  ])('%s comes back with every sample unchanged', async (_, format, options) => {
    const truth = writeKilled(path, source(format), options);
    expect(truth.overflowed).toBe('indexRoom' in options);
    const report = await expectWhole(truth);
    expect(report.recoveredFrames).toBe(truth.video.length - truth.indexed);
    expect(report.recoveredFrames).toBeGreaterThan(5);
    expect(report.estimatedFromSec).toBeCloseTo(truth.video[truth.indexed].sec, 1);
    expect(ffmpeg('-xerror', '-i', outPath, '-f', 'null', '-')).toHaveLength(0);
  });

  test.each(['hevc', 'b-frames'])('in %s keeps its order of showing', async (name) => {
    const truth = writeKilled(path, encoded(`test/videos/${name}.mp4`), { ...SOON, sec: 6.98 });
    const { video } = await expectWhole(truth);
    const orderOf = (samples) =>
      [...samples.keys()].sort((a, b) => samples[a].sec - samples[b].sec);
    expect(orderOf(video)).toEqual(orderOf(truth.video));
  });

  test('keeps delimiters, SEI and repeated parameter sets in their frames, and its rotation and date', async () => {
    const video = ({ data, key }) =>
      Buffer.concat([
        unit([0x09, 0xf0]),
        ...(key ? parameterUnits(source()) : []),
        unit([0x06, 0x05, 16, ...Array(16).fill(0x55), 0x80]),
        data,
      ]);
    const truth = writeKilled(path, source(), {
      ...SOON,
      sec: 6,
      rotationDeg: 90,
      change: { video },
    });
    await expectWhole(truth);
    expect(await readVideoFacts(tools.ffmpeg, outPath)).toMatchObject({ rotationDeg: 270 });
    expect(ffprobe(outPath, '-show_format').format.tags.creation_time).toMatch(/^2027-/);
  });

  test.each([
    ['the end of the file', {}, { sec: 3.5 }],
    ['the hole', {}, { ...SOON, sec: 6 }],
    ['the stale index', { channels: 0 }, { indexRoom: 60_000, sec: 82.3 }],
  ])(
    'drops a frame that is torn at %s, at any byte or between slices',
    async (_, more, options) => {
      const sliced = source({ size: '320x240', slices: 3, ...more });
      const { data } = writeKilled(path, sliced, options).video.at(-1);
      const firstSlice = 4 + data.readUInt32BE(0);
      for (const bytes of [3, firstSlice, firstSlice + 2, data.length - 9]) {
        const truth = writeKilled(path, sliced, { ...options, tear: (bytes + 0.5) / data.length });
        expect(truth.video.length).toBeGreaterThan(truth.indexed);
        await expectWhole(truth);
      }
    },
  );

  test('is not misled by sound that holds a copy of the next slice header', async () => {
    const { samples } = source().video;
    const audio = ({ data, sec }, random) => {
      const next = samples[Math.ceil(sec * 30) % samples.length].data;
      const length = [20, 20, next.length, 30_000][Math.floor(4 * random())];
      const header = unit(Buffer.concat([next.subarray(4, 24), Buffer.alloc(length - 20)]));
      return withFill(data, Buffer.concat([Buffer.of(0xe0), header.subarray(0, 24), Buffer.of(9)]));
    };
    await expectWhole(writeKilled(path, source(), { ...SOON, sec: 7, change: { audio } }));
  });

  test('searches on inside a false picture that is as long as many true ones', async () => {
    const next = source().video.samples[32].data;
    const write = (length) => {
      const header = Buffer.concat([Buffer.of(0xe0), u32([length]), next.subarray(4, 24)]);
      const audio = ({ data, sec }) => (sec > 5.045 && sec < 5.067 ? withFill(data, header) : data);
      return writeKilled(path, source(), {
        ...SOON,
        leastGrowth: 1e6,
        sec: 7.5,
        change: { audio },
      });
    };
    // It ends just where a true one starts, which makes it convincing.
    const { video } = write(0xabcdef);
    const bodyStart = readFileSync(path).indexOf(u32([0xabcdef])) + 4;
    await expectWhole(write(video[215].at - bodyStart));
  });

  test.each([
    ['amid the tail', 6.5],
    ['before a key frame', 5.98],
    ['after the last picture', 6.98],
  ])('adds no frame for sound %s that passes for a whole picture', async (_, atSec) => {
    const { samples } = source().video;
    const audio = ({ data, sec }) => {
      if (Math.abs(sec - atSec) > 0.0107) return data;
      // It is in sequence, and no later picture needs it. Sound seems to end before it and start after.
      const next = samples[Math.ceil(sec * 30) % samples.length];
      const header = next.key ? next.data[4] : 0x01;
      const picture = unit([header, ...next.data.subarray(5, 24)]);
      return withFill(data, Buffer.concat([Buffer.of(0xe0), picture, data.subarray(0, 1)]));
    };
    await expectWhole(writeKilled(path, source(), { ...SOON, sec: 6.99, change: { audio } }));
  });

  test.each([
    ['noise', (data, random) => noise(data.length, random)],
    ['zeros', (data) => Buffer.alloc(data.length)],
  ])('loses no picture when its sound turns to %s', async (_, ruin) => {
    const audio = ({ data, sec }, random) => (sec > 4.5 && sec < 5.5 ? ruin(data, random) : data);
    const truth = writeKilled(path, source(), { ...SOON, sec: 6.5, change: { audio } });
    const result = await expectWhole(truth, { soundExact: false });
    expect(result.audio.at(-1).sec).toBeCloseTo(6.5, 0);
  });

  test('loses no picture when the decoder fails', async () => {
    const truth = writeKilled(path, source(), { ...SOON, sec: 6 });
    const probe = async () => ({ ok: false, output: '' });
    await repair({}, { ...tools, ffmpeg: { ...tools.ffmpeg, probe } });
    expect(md5(samplesOf(outPath).video)).toBe(md5(truth.video));
  });

  test.each([
    ['halves its rate', { pictureTime: (sec) => (sec < 4.5 ? sec : 2 * sec - 4.5) }],
    [
      'goes on without sound',
      { change: { audio: ({ sec }) => (sec > 5 && sec < 6.5 ? [] : null) } },
    ],
  ])('is timed rightly when the camera %s past the index', async (_, options) => {
    const truth = writeKilled(path, source(), { ...SOON, leastGrowth: 1e6, sec: 9, ...options });
    await expectWhole(truth);
  });
});

describe('a file whose index is damaged or missing', () => {
  test('is scanned from its start when the kill tore the index', async () => {
    writeKilled(path, source(), { sec: 2.5 });
    const older = readFileSync(path);
    const truth = writeKilled(path, source(), { sec: 3.1 });
    const torn = readFileSync(path);
    older.copy(torn, 1000, 1000, 400_052);
    writeFileSync(path, torn);
    expect(await expectWhole(truth)).toMatchObject({ estimatedFromSec: 0 });
  });

  test('keeps what is there when the index names more', async () => {
    const truth = writeKilled(path, source(), { sec: 3.5 });
    const end = truth.video[50].at + 30;
    truncateSync(path, end);
    const before = (samples) => samples.filter(({ at, data }) => at + data.length <= end);
    await expectWhole({ video: before(truth.video), audio: before(truth.audio) });
  });

  test('in its first second needs a clip like it, or parameter sets of its own', async () => {
    const truth = writeKilled(path, source(), { sec: 0.7 });
    await expect(repair()).rejects.toThrow('has no index');
    const likePath = join(folder, 'like.mp4');
    writeKilled(likePath, source(), { sec: 2, rotationDeg: 90 });
    await expectWhole(truth, { job: { likePath } });
    expect(await readVideoFacts(tools.ffmpeg, outPath)).toMatchObject({ rotationDeg: 270 });
    writeKilled(likePath, source({ size: '320x240', slices: 3 }), { sec: 2 });
    await expect(repair({ likePath })).rejects.toThrow('FFmpeg failed');

    const video = ({ data }) => Buffer.concat([...parameterUnits(source()), data]);
    await expectWhole(writeKilled(path, source(), { sec: 0.7, change: { video } }), {
      soundExact: false,
    });
  });

  test('is refused with a reason, or repaired, whatever bytes of it are wrong', async () => {
    writeKilled(path, source(), { indexRoom: 6000, sec: 1.5 });
    const whole = readFileSync(path);
    const random = seededRandom(3);
    const withoutFfmpeg = {
      probe: async () => ({ output: '' }),
      run: async () => ({ output: '' }),
    };
    for (let round = 0; round < 80; round++) {
      const bytes = Buffer.from(whole);
      noise(1 + Math.floor(8 * random()), random).copy(bytes, Math.floor(3000 * random()));
      writeFileSync(path, bytes);
      const outcome = await repair({}, { ...tools, ffmpeg: withoutFfmpeg }).then(
        ({ leftUnread }) => `The file is left unread: ${leftUnread}`,
        (error) => error.message,
      );
      expect(outcome).toMatch(
        /^(FFmpeg failed|The file (has|holds|is left unread: true)|It is not)/,
      );
    }
  });
});

test.each([
  ['an iPhone', ['-f', 'mov', '-movflags', 'frag_keyframe']],
  ['a browser', ['-c:a', 'libopus', '-movflags', 'frag_keyframe+empty_moov+default_base_moof']],
])('the fragments that %s leaves become one finished file', async (_, format) => {
  const input = ['-stream_loop', '2', '-i', 'test/videos/hevc.mp4', '-c', 'copy'];
  ffmpeg(...input, ...format, path);
  const { video } = samplesOf(path);
  truncateSync(path, video[140].data.byteOffset + 5);
  expect(await repair()).toMatchObject({ cutOff: true, frames: 140, estimatedFromSec: null });
  expect(md5(samplesOf(outPath).video)).toBe(md5(video.slice(0, 140)));
  expect(readFileSync(outPath).includes('moof')).toBe(false);
  expect((await readVideoFacts(tools.ffmpeg, outPath)).durationSec).toBeCloseTo(140 / 30, 0);
});

test('a finished file is left alone', async () => {
  rmSync(outPath, { force: true });
  const report = await repair({ path: join(process.cwd(), 'test/videos/b-frames.mp4') });
  expect(report).toMatchObject({ cutOff: false, frames: 60, estimatedFromSec: null });
  expect(() => readFileSync(outPath)).toThrow('ENOENT');
});

test('a result that lacks frames is refused', async () => {
  writeKilled(path, source(), { sec: 3.5 });
  const run = (args, watch) => tools.ffmpeg.run(args.toSpliced(-1, 0, '-t', '3'), watch);
  await expect(repair({}, { ...tools, ffmpeg: { ...tools.ffmpeg, run } })).rejects.toThrow(
    'does not hold all',
  );
});

test('large frames and the hole are passed over, not read', async () => {
  const filler = unit(Buffer.alloc(1e5, 0xff).fill(0x0c, 0, 1));
  const video = ({ data }) => Buffer.concat([data, filler]);
  const options = { ...SOON, leastGrowth: 5e7, sec: 8, change: { video } };
  const truth = writeKilled(path, source(), options);
  let bytes = 0;
  function open(name) {
    const file = tools.open(name);
    return { ...file, read: (at, length) => ((bytes += length), file.read(at, length)) };
  }
  const { recoveredFrames } = await repair({}, { ...tools, open });
  expect(recoveredFrames).toBe(truth.video.length - truth.indexed);
  expect(bytes / recoveredFrames).toBeLessThan(filler.length / 4);
});

describeWithSharedData('files from Media3’s own muxer', () => {
  test.each(['1-sound-early', '2-sound-worst', '3-silent-middle', '4-first-second'])(
    '%s comes back whole',
    async (name) => {
      const facts = JSON.parse(readFileSync(sharedData(`killed/${name}.json`)));
      const likePath = sharedData('killed/1-sound-early.mp4');
      await repair({ path: sharedData(`killed/${name}.mp4`), likePath });
      const { video, audio } = samplesOf(outPath);
      expect([md5(video), facts.audio && md5(audio)]).toEqual([
        facts.videoBytesMd5,
        facts.audioBytesMd5,
      ]);
      expect(video.at(-1).sec).toBeCloseTo(facts.lastFramePtsUs / 1e6, 1);
    },
  );
});
