import { closeSync, openSync, writeSync } from 'node:fs';

import { seededRandom } from '@/dev/seeded-random';

import type { Encoded, Kind, Sample } from './encoded';
import { box, moovOf, u32, type Written } from './muxer-index';

const FTYP_BYTES = 28;

type KillOptions = {
  sec: number;
  seed?: number;
  /** The muxer's constants. Smaller ones make its index overflow sooner. */
  indexRoom?: number;
  leastGrowth?: number;
  rotationDeg?: number;
  /** The share of the last picture that gets written; 0 leaves it whole. */
  tear?: number;
  /** Sound reaches the muxer in bursts this far apart. */
  burstSec?: number;
  /** When a picture is taken, from when it would be at the usual rate. */
  pictureTime?(sec: number): number;
  /** May give a sample other bytes; none drops it. */
  change?: Partial<Record<Kind, (sample: Sample, random: () => number) => Buffer | null>>;
};

/** The samples that are whole in the file, and how many of the pictures its index names. */
export type Killed = Written & { indexed: number; overflowed: boolean };

type Arrival = Sample & { kind: Kind; arrivesSec: number };

/** Both tracks' samples, looped and with jittered times, in the order in which they reach the muxer. */
function arrivals(source: Encoded, options: KillOptions): Arrival[] {
  const { sec, seed = 1, burstSec = 0, pictureTime = (at) => at, change } = options;
  const random = seededRandom(seed);
  const all: Arrival[] = [];
  for (const kind of ['video', 'audio'] as const) {
    const stream = source[kind];
    if (!stream) continue;
    const { samples, sampleSec } = stream;
    const timeOf = kind === 'video' ? pictureTime : (at: number) => at + 0.009;
    for (let index = 0; timeOf(index * sampleSec) < sec; index++) {
      const inLoop = index % samples.length;
      const shown = index - inLoop + Math.round((samples[inLoop].sec - samples[0].sec) / sampleSec);
      const jitterSec = index && (random() - 0.5) * 0.001;
      const sample = { ...samples[inLoop], sec: timeOf(shown * sampleSec) + jitterSec };
      const data = change?.[kind]?.(sample, random) ?? sample.data;
      const dueSec = timeOf(index * sampleSec);
      const inBurst = kind === 'audio' && burstSec > 0;
      const arrivesSec = inBurst ? Math.ceil(dueSec / burstSec) * burstSec : dueSec;
      if (data.length > 0 && arrivesSec < sec) all.push({ ...sample, data, kind, arrivesSec });
    }
  }
  return all.sort((a, b) => a.arrivesSec - b.arrivesSec);
}

/**
 * Lays a recording out as Media3's `Mp4Writer` does under CameraX, and stops as a kill would. For
 * tests and the benchmark, so it shares no code with the repair.
 */
export function writeKilled(path: string, source: Encoded, options: KillOptions): Killed {
  const { indexRoom = 400_000, leastGrowth = 500_000, rotationDeg = 0, tear = 0 } = options;
  const file = openSync(path, 'w');
  const put = (at: number, bytes: Buffer): number => writeSync(file, bytes, 0, bytes.length, at);
  const dataStart = FTYP_BYTES + 8 + indexRoom;
  const setDataEnd = (end: number): number =>
    put(dataStart + 8, u32([(end - dataStart) / 2 ** 32, end - dataStart]));
  put(0, box('ftyp', Buffer.from('isom'), [0x20000], Buffer.from('isomiso2mp41')));
  put(FTYP_BYTES, box('free', Buffer.alloc(indexRoom)));
  put(dataStart, Buffer.concat([u32([1]), Buffer.from('mdat'), u32([0, 16])]));

  const written: Written = { video: [], audio: [] };
  let [at, roomEnd, fileEnd, indexedSec, indexed] = [dataStart + 16, Infinity, 0, 0, 0];
  /** What the index at the front names. It is rewritten each second, but only the last one shows. */
  let front: { video: number; audio: number; at: number } | null = null;

  function writeIndexAt(start: number, wrapped: boolean): void {
    const moov = moovOf(source, written, rotationDeg);
    put(start, wrapped ? box('free', moov) : moov);
    roomEnd = start + (wrapped ? 8 : 0);
    fileEnd = start + moov.length;
    indexed = written.video.length;
    setDataEnd(roomEnd);
  }

  const isReordered = source.video.samples.some(({ sec }, index, all) => sec < all[index - 1]?.sec);
  const indexBytesPerPicture = isReordered ? 32 : 24;
  const samples = arrivals(source, options);
  const torn = tear ? samples.map(({ kind }) => kind).lastIndexOf('video') : -1;
  for (const [number, sample] of samples.entries()) {
    const { data } = sample;
    if (at + data.length >= roomEnd) {
      const growth = Math.max(leastGrowth, Math.min(1e9, Math.floor(0.2 * at)));
      writeIndexAt(Math.max(roomEnd + growth + data.length, fileEnd), true);
    }
    put(at, number === torn ? data.subarray(0, Math.floor(data.length * tear)) : data);
    if (number === torn) break;
    written[sample.kind].push({ ...sample, at });
    at += data.length;
    if (roomEnd < Infinity || sample.sec - indexedSec < 1) continue;
    indexedSec = sample.sec;
    const [video, audio] = [written.video.length, written.audio.length];
    front =
      1500 + indexBytesPerPicture * video + 20 * audio < indexRoom ? { video, audio, at } : null;
    if (!front) writeIndexAt(at, false);
  }
  if (front) {
    const video = written.video.slice(0, front.video);
    const moov = moovOf(source, { video, audio: written.audio.slice(0, front.audio) }, rotationDeg);
    put(FTYP_BYTES, Buffer.concat([moov, box('free', Buffer.alloc(indexRoom - moov.length))]));
    setDataEnd(front.at);
    indexed = front.video;
  }
  closeSync(file);
  return { ...written, indexed, overflowed: roomEnd < Infinity };
}
