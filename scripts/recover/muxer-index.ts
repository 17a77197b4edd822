import type { Encoded, Kind, Sample } from './encoded';

/** `at` is its offset in the file. */
type WrittenSample = Sample & { at: number };
export type Written = Record<Kind, WrittenSample[]>;

const TIMESCALES = { video: 90_000, audio: 48_000 };
const MOVIE_TIMESCALE = 10_000;
const MADE_IN_2027 = 0xe763bc49;
const [ONE, VERSION_1] = [1 << 16, 1 << 24];
const NOTHING = Buffer.alloc(0);

export function u32(values: number[]): Buffer {
  const bytes = Buffer.alloc(4 * values.length);
  values.forEach((value, index) => bytes.writeUInt32BE(value >>> 0, 4 * index));
  return bytes;
}

export function box(type: string, ...parts: (Buffer | number[])[]): Buffer {
  const body = Buffer.concat(parts.map((part) => (Array.isArray(part) ? u32(part) : part)));
  return Buffer.concat([u32([8 + body.length]), Buffer.from(type), body]);
}

function matrixOf(rotationDeg: number): number[] {
  const radians = (rotationDeg * Math.PI) / 180;
  const [cos, sin] = [Math.cos(radians), Math.sin(radians)].map((value) => Math.round(value) * ONE);
  return [cos, sin, 0, -sin, cos, 0, 0, 0, 1 << 30];
}

function trakOf(kind: Kind, source: Encoded, samples: WrittenSample[], turnDeg: number): Buffer {
  const isVideo = kind === 'video';
  const scale = TIMESCALES[kind];
  const { length } = samples;
  const shown = samples.map(({ sec }) => Math.round((sec - samples[0].sec) * scale));
  const decoded = [...shown].sort((a, b) => a - b);
  const durations = decoded.map((tick, index) => decoded[index + 1] - tick);
  durations[length - 1] = durations.at(-2) ?? 0;
  const shifts = shown.map((tick, index) => tick - decoded[index]);
  const keys = samples.flatMap(({ key }, index) => (key ? [index + 1] : []));
  const ticks = decoded[length - 1] + durations[length - 1];
  const [movieTicks, delay] = [ticks / scale, samples[0].sec].map((sec) =>
    Math.round(sec * MOVIE_TIMESCALE),
  );

  const runsOfOne = (values: number[]): number[] => values.flatMap((value) => [1, value]);
  const sizes = samples.map(({ data }) => data.length);
  const offsets = samples.flatMap(({ at }) => [at / 2 ** 32, at]);
  const tables = [
    source[kind]?.stsd ?? NOTHING,
    box('stts', [0, length], runsOfOne(durations)),
    shifts.some(Boolean) ? box('ctts', [VERSION_1, length], runsOfOne(shifts)) : NOTHING,
    box('stsz', [0, 0, length], sizes),
    box('stsc', [0, 1, 1, 1, 1]),
    box('co64', [0, length], offsets),
    isVideo ? box('stss', [0, keys.length], keys) : NOTHING,
  ];
  const size = isVideo ? [source.width * ONE, source.height * ONE] : [0, 0];
  const edits = [VERSION_1, 2, 0, delay, -1, -1, ONE, 0, movieTicks, 0, 0, ONE];
  const header = [3, 0, 0, isVideo ? 1 : 2, 0, movieTicks, 0, 0, 0, 0];
  return box(
    'trak',
    box('tkhd', header, matrixOf(isVideo ? turnDeg : 0), size),
    delay ? box('edts', box('elst', edits)) : NOTHING,
    box(
      'mdia',
      box('mdhd', [0, 0, 0, scale, ticks, 0]),
      box('hdlr', [0, 0], Buffer.from(isVideo ? 'vide' : 'soun'), [0, 0, 0, 0]),
      box('minf', box('dinf', box('dref', [0, 1], box('url ', [1]))), box('stbl', ...tables)),
    ),
  );
}

/** An index as Media3's muxer writes it: a chunk for each sample, and 64-bit offsets. */
export function moovOf(source: Encoded, written: Written, rotationDeg: number): Buffer {
  const traks = (['video', 'audio'] as const)
    .filter((kind) => written[kind].length > 0)
    .map((kind) => trakOf(kind, source, written[kind], rotationDeg));
  const length = Math.round((written.video.at(-1)?.sec ?? 0) * MOVIE_TIMESCALE);
  const header = [0, MADE_IN_2027, MADE_IN_2027, MOVIE_TIMESCALE, length, ONE, 1 << 24, 0, 0];
  return box('moov', box('mvhd', header, matrixOf(0), [0, 0, 0, 0, 0, 0, 3]), ...traks);
}
