import type { Pacer } from '@/utils/pacing';

import { box, highWord, joined, tag, words } from './boxes';
import { pacedLoop } from './paced';
import type { Movie, RepairTools, Track } from './repair.types';

const VERSION_1 = 1 << 24;

/** A table's box: its version, its fixed words, the number of its rows, and the rows. */
async function table(
  pacer: Pacer,
  [type, ...fixed]: [string, ...number[]],
  values: number[],
  rowOf: 'value' | 'one, value' | 'wide value',
): Promise<Uint8Array> {
  const rowBytes = rowOf === 'value' ? 4 : 8;
  const rows = new DataView(new ArrayBuffer(rowBytes * values.length));
  await pacedLoop(pacer, values.length, (row) => {
    if (rowBytes === 8) rows.setUint32(8 * row, rowOf === 'wide value' ? highWord(values[row]) : 1);
    rows.setUint32(rowBytes * (row + 1) - 4, values[row]);
  });
  return box(type, words(...fixed, values.length), new Uint8Array(rows.buffer));
}

async function trackBox(pacer: Pacer, track: Track): Promise<Uint8Array> {
  const { tkhd, edts, hdlr, stsd } = track.description;
  let length = 0;
  await pacedLoop(pacer, track.durations.length, (index) => (length += track.durations[index]));
  const tables = [
    box('stsd', stsd),
    box('stsc', words(0, 1, 1, 1, 1)),
    await table(pacer, ['stts', 0], track.durations, 'one, value'),
    await table(pacer, ['stsz', 0, 0], track.sizes, 'value'),
    await table(pacer, ['co64', 0], track.offsets, 'wide value'),
  ];
  if (track.shifts.length > 0)
    tables.push(await table(pacer, ['ctts', VERSION_1], track.shifts, 'one, value'));
  const keysFromOne = track.keys.map((key) => key + 1);
  if (keysFromOne.length > 0) tables.push(await table(pacer, ['stss', 0], keysFromOne, 'value'));

  const mdhd = words(VERSION_1, 0, 0, 0, 0, track.timescale, highWord(length), length, 0x55c40000);
  return box(
    'trak',
    box('tkhd', tkhd),
    ...(edts ? [box('edts', edts)] : []),
    box('mdia', box('mdhd', mdhd), box('hdlr', hdlr), box('minf', box('stbl', ...tables))),
  );
}

/** The recording whose bytes an index points at, and a folder for the index. */
export type Source = { path: string; size: number; folder: string };

const listed = (url: string): string => `'${url.replaceAll("'", "'\\''")}'`;

/**
 * Gives the arguments with which FFmpeg reads `tracks` straight out of the recording: as one file
 * of a new opening, the recording's bytes at their own offsets, and a new index. Nothing is copied.
 */
export async function indexedInput(
  pacer: Pacer,
  tools: RepairTools,
  { path, size, folder }: Source,
  header: Movie['header'],
  tracks: Track[],
): Promise<string[]> {
  const fileType = box('ftyp', tag('isom'), words(0));
  const dataBytes = size - fileType.length;
  const opening = joined([fileType, words(1), tag('mdat'), words(highWord(dataBytes), dataBytes)]);
  const boxes = [...header];
  for (const track of tracks) boxes.push(await trackBox(pacer, track));

  tools.write(`${folder}/opening`, opening);
  tools.write(`${folder}/index`, box('moov', ...boxes));
  const parts = [
    `file:${folder}/opening`,
    `subfile,,start,${opening.length},end,${size},,:file:${path}`,
    `file:${folder}/index`,
  ];
  tools.write(`${folder}/parts`, parts.map(listed).join('\n'));
  // The edit list then gives a track's start alone, and not the length that the old index had.
  return ['-f', 'mov', '-advanced_editlist', '0', '-i', `concatf:${folder}/parts`];
}
