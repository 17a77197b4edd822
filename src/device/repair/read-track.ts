import { FRAMES_PER_SEC } from '@/constants/video';
import type { Pacer } from '@/utils/pacing';

import { findBox, tagAt, uint64At, viewOf } from './boxes';
import { pacedLoop } from './paced';
import type { Track } from './repair.types';

/** Twelve hours of sound. A table that claims more is not a recording's. */
export const MOST_SAMPLES = 2_000_000;

const RECENT_SAMPLES = 5400;
const STALL_OVER_MEAN = 4;
const AAC_FRAME_SEC = 1024 / 48_000;

export type ReadTrack = Track & {
  id: number;
  kind: string;
  /** False when its tables are cut short or contradict each other. */
  intact: boolean;
};

type Table = { count: number; at(row: number, column?: number): number; view: DataView };

/** The rows that are really there, whatever the box's count says. */
function tableOf(body: Uint8Array | undefined, columns: number, rowsAt = 8): Table {
  const view = viewOf(body ?? new Uint8Array());
  const fit = Math.floor((view.byteLength - rowsAt) / (4 * columns));
  return {
    view,
    count: fit > 0 ? Math.min(fit, view.getUint32(rowsAt - 4)) : 0,
    at: (row, column = 0) => view.getInt32(rowsAt + 4 * (row * columns + column)),
  };
}

/** Spells out a table of (count, value) rows, a value for each sample, up to `most`. */
async function readRuns(
  pacer: Pacer,
  body: Uint8Array | undefined,
  most: number,
): Promise<number[]> {
  const runs = tableOf(body, 2);
  let total = 0;
  await pacedLoop(pacer, runs.count, (row) => (total += runs.at(row) >>> 0));
  const values: number[] = [];
  let [row, left] = [-1, 0];
  await pacedLoop(pacer, Math.min(total, most), () => {
    while (left === 0) left = runs.at(++row) >>> 0;
    left--;
    values.push(runs.at(row, 1));
  });
  return values;
}

async function readPlaces(
  pacer: Pacer,
  tables: Uint8Array | undefined,
): Promise<Pick<ReadTrack, 'offsets' | 'sizes' | 'intact'>> {
  const [offsets, sizes]: number[][] = [[], []];
  const sizeRows = tableOf(findBox(tables, 'stsz'), 1, 12);
  if (sizeRows.view.byteLength < 12) return { offsets, sizes, intact: false };
  const [commonSize, count] = [4, 8].map((at) => sizeRows.view.getUint32(at));
  const wide = findBox(tables, 'co64');
  const chunks = tableOf(wide ?? findBox(tables, 'stco'), wide ? 2 : 1);
  const groups = tableOf(findBox(tables, 'stsc'), 3);

  let intact = count <= MOST_SAMPLES && (commonSize > 0 || sizeRows.count === count);
  let [chunk, group, left, offset] = [-1, -1, 0, 0];
  await pacedLoop(pacer, intact ? count : 0, (sample) => {
    if (left <= 0) {
      chunk++;
      if (group + 1 < groups.count && groups.at(group + 1) <= chunk + 1) group++;
      intact &&= chunk < chunks.count && group >= 0;
      if (!intact) return;
      const start = wide ? uint64At(chunks.view, 8 + 8 * chunk) : chunks.at(chunk) >>> 0;
      intact = start >= offset;
      offset = start;
      left = groups.at(group, 1);
    }
    const size = commonSize || sizeRows.at(sample) >>> 0;
    offsets.push(offset);
    sizes.push(size);
    offset += size;
    left--;
  });
  return { offsets, sizes, intact };
}

const meanOf = (values: number[]): number =>
  values.reduce((sum, value) => sum + value, 0) / values.length;

/** A damaged table holds as far as its values are like its second. */
function credibleStart(durations: number[]): number[] {
  const start = durations.slice(0, RECENT_SAMPLES);
  const isOdd = (value: number): boolean =>
    value > STALL_OVER_MEAN * start[1] || value < start[1] / STALL_OVER_MEAN;
  const odd = start.findIndex(isOdd);
  return odd < 0 ? start : start.slice(0, odd);
}

/** Leaves out stalls, and the last sample, whose duration the muxer could only guess. */
export function usualDurationOf({ durations, timescale, kind, intact }: ReadTrack): number {
  const recent = (intact ? durations : credibleStart(durations)).slice(-RECENT_SAMPLES, -1);
  const stall = STALL_OVER_MEAN * meanOf(recent);
  const usual = meanOf(recent.filter((duration) => duration < stall));
  return usual > 0 ? usual : timescale * (kind === 'vide' ? 1 / FRAMES_PER_SEC : AAC_FRAME_SEC);
}

/** The word after the dates, which take twice the room in a box of version 1. */
const wordAfterDates = (body: Uint8Array): number =>
  viewOf(body).getUint32(body[0] === 1 ? 20 : 12);

/** Null when not even the track's description is there. */
export async function readTrack(pacer: Pacer, trak: Uint8Array): Promise<ReadTrack | null> {
  const tables = findBox(trak, 'mdia', 'minf', 'stbl');
  const [tkhd, edts] = ['tkhd', 'edts'].map((type) => findBox(trak, type));
  const [mdhd, hdlr] = ['mdhd', 'hdlr'].map((type) => findBox(trak, 'mdia', type));
  const stsd = findBox(tables, 'stsd');
  if (!tkhd || !mdhd || !hdlr || !stsd || tkhd.length < 24 || mdhd.length < 24) return null;

  const { offsets, sizes, intact } = await readPlaces(pacer, tables);
  // A damaged table claims any number. Its start still tells the usual duration.
  const most = Math.max(sizes.length, RECENT_SAMPLES);
  const durations = await readRuns(pacer, findBox(tables, 'stts'), most);
  const shifts = await readRuns(pacer, findBox(tables, 'ctts'), most);
  const keyBox = findBox(tables, 'stss');
  const keyRows = tableOf(keyBox, 1);
  const kind = tagAt(hdlr, 8);
  const keys: number[] = [];
  if (kind === 'vide') {
    const count = keyBox ? keyRows.count : sizes.length;
    await pacedLoop(pacer, count, (row) => keys.push(keyBox ? keyRows.at(row) - 1 : row));
  }
  return {
    id: wordAfterDates(tkhd),
    kind,
    intact: intact && durations.length >= sizes.length,
    timescale: wordAfterDates(mdhd),
    description: { tkhd, edts, hdlr, stsd },
    offsets,
    sizes,
    durations,
    shifts,
    keys,
    usualDuration: 0,
  };
}

/** Forgets the samples from number `count` on. */
export function cutTrack(track: Track, count: number): void {
  for (const list of [track.offsets, track.sizes, track.durations, track.shifts])
    list.length = Math.min(list.length, count);
  while ((track.keys.at(-1) ?? -1) >= count) track.keys.pop();
}
