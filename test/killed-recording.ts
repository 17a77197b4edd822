import { closeSync, openSync, readFileSync, writeSync } from 'node:fs';

import { seededRandom } from '@/dev/seeded-random';

import { ffprobe } from './video';

// Lays a recording out as Media3's Mp4Writer does under CameraX, and stops as a kill would. It
// shares no code with the repair.

const FTYP_BYTES = 28;
const TIMESCALES = { video: 90_000, audio: 48_000 };

function u32(values) {
  const bytes = Buffer.alloc(4 * values.length);
  values.forEach((value, index) => bytes.writeUInt32BE(value >>> 0, 4 * index));
  return bytes;
}

function box(type, ...parts) {
  const body = Buffer.concat(parts.map((part) => (Array.isArray(part) ? u32(part) : part)));
  return Buffer.concat([u32([8 + body.length]), Buffer.from(type), body]);
}

/** A NAL unit behind its length. */
export const unit = (bytes) => Buffer.concat([u32([bytes.length]), Buffer.from(bytes)]);

/** The samples of an ordinary MP4, as FFmpeg reads them. */
export function samplesOf(path) {
  const bytes = readFileSync(path);
  const entries = 'packet=codec_type,pos,size,flags,pts_time';
  const { packets } = ffprobe(path, '-show_entries', entries);
  const of = (kind) =>
    packets
      .filter((packet) => packet.codec_type === kind)
      .map(({ pos, size, flags, pts_time }) => ({
        data: bytes.subarray(Number(pos), Number(pos) + Number(size)),
        key: flags.startsWith('K'),
        sec: Number(pts_time),
      }));
  return { video: of('video'), audio: of('audio') };
}

/** What the encoders would hand over: the streams of an MP4 whose index follows its data. */
export function encoded(path) {
  const bytes = readFileSync(path);
  const { streams } = ffprobe(path, '-show_streams');
  const boxAfter = (type, from) => {
    const at = bytes.indexOf(type, from) - 4;
    return bytes.subarray(at, at + bytes.readUInt32BE(at));
  };
  const moov = bytes.lastIndexOf('moov');
  const [picture, sound] = streams;
  const [frames, per] = picture.r_frame_rate.split('/');
  const { video, audio } = samplesOf(path);
  const config = picture.codec_name === 'h264' ? boxAfter('avcC', moov) : null;
  const spsEnd = config && 16 + config.readUInt16BE(14);
  return {
    width: picture.width,
    height: picture.height,
    parameterSets: config && [
      config.subarray(16, spsEnd),
      config.subarray(spsEnd + 3, spsEnd + 3 + config.readUInt16BE(spsEnd + 1)),
    ],
    video: { samples: video, stsd: boxAfter('stsd', moov), sampleSec: per / frames },
    audio: sound && {
      samples: audio,
      stsd: boxAfter('stsd', bytes.indexOf('soun', moov)),
      sampleSec: 1024 / sound.sample_rate,
    },
  };
}

function trakOf(kind, source, samples, rotation) {
  const isVideo = kind === 'video';
  const scale = TIMESCALES[kind];
  const shown = samples.map(({ sec }) => Math.round((sec - samples[0].sec) * scale));
  const decoded = [...shown].sort((a, b) => a - b);
  const durations = decoded.map((tick, index) => decoded[index + 1] - tick);
  durations[durations.length - 1] = durations.at(-2) ?? 0;
  const shifts = shown.map((tick, index) => tick - decoded[index]);
  const keys = samples.flatMap(({ key }, index) => (key ? [index + 1] : []));
  const { length } = samples;
  const ticks = decoded.at(-1) + durations.at(-1);
  const [movieTicks, delay] = [ticks / scale, samples[0].sec].map((sec) => Math.round(sec * 1e4));
  const [cos, sin] = [Math.cos, Math.sin].map(
    (of) => Math.round(of(isVideo ? (rotation * Math.PI) / 180 : 0)) * 65536,
  );
  const size = isVideo ? [source.width << 16, source.height << 16] : [0, 0];
  const matrix = [cos, sin, 0, -sin, cos, 0, 0, 0, 1 << 30];
  const nothing = Buffer.alloc(0);
  const edits = [1 << 24, 2, 0, delay, -1, -1, 65536, 0, movieTicks, 0, 0, 65536];
  const tables = box(
    'stbl',
    source[kind].stsd,
    box(
      'stts',
      [0, length],
      durations.flatMap((duration) => [1, duration]),
    ),
    shifts.some(Boolean)
      ? box(
          'ctts',
          [1 << 24, length],
          shifts.flatMap((by) => [1, by]),
        )
      : nothing,
    box(
      'stsz',
      [0, 0, length],
      samples.map(({ data }) => data.length),
    ),
    box('stsc', [0, 1, 1, 1, 1]),
    box(
      'co64',
      [0, length],
      samples.flatMap(({ at }) => [Math.floor(at / 2 ** 32), at]),
    ),
    isVideo ? box('stss', [0, keys.length], keys) : nothing,
  );
  return box(
    'trak',
    box('tkhd', [3, 0, 0, isVideo ? 1 : 2, 0, movieTicks, 0, 0, 0, 0], matrix, size),
    delay ? box('edts', box('elst', edits)) : nothing,
    box(
      'mdia',
      box('mdhd', [0, 0, 0, scale, ticks, 0]),
      box('hdlr', [0, 0], Buffer.from(isVideo ? 'vide' : 'soun'), [0, 0, 0, 0]),
      box('minf', box('dinf', box('dref', [0, 1], box('url ', [1]))), tables),
    ),
  );
}

function moovOf(source, written, rotation) {
  const traks = Object.keys(written)
    .filter((kind) => written[kind].length > 0)
    .map((kind) => trakOf(kind, source, written[kind], rotation));
  const length = Math.round((written.video.at(-1)?.sec ?? 0) * 1e4);
  const matrix = [65536, 0, 0, 0, 65536, 0, 0, 0, 1 << 30];
  const header = [0, 0xe763bc49, 0xe763bc49, 1e4, length, 65536, 1 << 24, 0, 0];
  return box('moov', box('mvhd', header, matrix, [0, 0, 0, 0, 0, 0, 3]), ...traks);
}

/** Both tracks' samples, looped up to `sec`, in the order in which they reach the muxer. */
function arrivals(source, { sec, seed = 1, burstSec = 0, pictureTime = (at) => at, change }) {
  const random = seededRandom(seed);
  const all = [];
  for (const kind of source.audio ? ['video', 'audio'] : ['video']) {
    const { samples, sampleSec } = source[kind];
    const timeOf = kind === 'video' ? pictureTime : (at) => at + 0.009;
    for (let index = 0; timeOf(index * sampleSec) < sec; index++) {
      const sample = samples[index % samples.length];
      const shown = index - (index % samples.length) + (sample.sec - samples[0].sec) / sampleSec;
      const due = timeOf(index * sampleSec);
      const entry = {
        ...sample,
        kind,
        index,
        sec: timeOf(Math.round(shown) * sampleSec) + (index && (random() - 0.5) * 0.001),
        arrives: kind === 'audio' && burstSec ? Math.ceil(due / burstSec) * burstSec : due,
      };
      entry.data = change?.[kind]?.(entry, random) ?? entry.data;
      if (entry.data.length > 0 && entry.arrives < sec) all.push(entry);
    }
  }
  return all.sort((a, b) => a.arrives - b.arrives);
}

/**
 * Writes `path`, and gives the samples that are whole in it and how many pictures its index names.
 * `indexRoom` and `leastGrowth` are the muxer's constants, which smaller values reach sooner.
 * `tear` is the share of one more picture that gets written. `change` has a function a track, which
 * may give a sample other bytes.
 */
export function writeKilled(path, source, options) {
  const { indexRoom = 400_000, leastGrowth = 500_000, rotation = 0, tear = 0 } = options;
  const file = openSync(path, 'w');
  const put = (at, bytes) => writeSync(file, bytes, 0, bytes.length, at);
  const written = { video: [], audio: [] };
  const dataStart = FTYP_BYTES + 8 + indexRoom;
  const setDataEnd = (end) =>
    put(dataStart + 8, u32([(end - dataStart) / 2 ** 32, end - dataStart]));
  put(0, box('ftyp', Buffer.from('isom'), [0x20000], Buffer.from('isomiso2mp41')));
  put(FTYP_BYTES, box('free', Buffer.alloc(indexRoom)));
  put(dataStart, Buffer.concat([u32([1]), Buffer.from('mdat'), u32([0, 16])]));

  let [at, roomEnd, fileEnd, indexedSec, indexed] = [dataStart + 16, Infinity, 0, 0, 0];
  let front = null;
  function writeIndexAt(start, wrap) {
    const moov = moovOf(source, written, rotation);
    put(start, wrap ? box('free', moov) : moov);
    roomEnd = start + (wrap ? 8 : 0);
    fileEnd = start + moov.length;
    indexed = written.video.length;
    setDataEnd(roomEnd);
  }

  const isReordered = source.video.samples.some(({ sec }, index, all) => sec < all[index - 1]?.sec);
  const bytesPerPicture = isReordered ? 28.2 : 20.2;
  const samples = arrivals(source, options);
  const torn = tear ? samples.findLastIndex(({ kind }) => kind === 'video') : -1;
  for (const [number, sample] of samples.entries()) {
    const { data } = sample;
    if (at + data.length >= roomEnd) {
      const growth = Math.min(1e9, Math.max(leastGrowth, Math.floor(0.2 * at)));
      writeIndexAt(Math.max(roomEnd + growth + data.length, fileEnd), true);
    }
    if (number === torn) {
      put(at, data.subarray(0, Math.floor(data.length * tear)));
      break;
    }
    put(at, data);
    written[sample.kind].push({ ...sample, at });
    at += data.length;
    if (roomEnd < Infinity || sample.sec - indexedSec < 1) continue;
    indexedSec = sample.sec;
    const { video, audio } = written;
    front = { video: video.length, audio: audio.length, at };
    if (1500 + bytesPerPicture * video.length + 20 * audio.length < indexRoom) continue;
    front = null;
    writeIndexAt(at, false);
  }
  if (front) {
    const named = (kind) => written[kind].slice(0, front[kind]);
    const moov = moovOf(source, { video: named('video'), audio: named('audio') }, rotation);
    put(FTYP_BYTES, Buffer.concat([moov, box('free', Buffer.alloc(indexRoom - moov.length))]));
    setDataEnd(front.at);
    indexed = front.video;
  }
  closeSync(file);
  return { ...written, indexed, overflowed: roomEnd < Infinity };
}
