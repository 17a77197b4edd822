import { countUpTo } from '@/utils/numbers';
import type { Pacer } from '@/utils/pacing';

import { box, boxAt, boxesIn, findBox, type PlacedBox, tagAt } from './boxes';
import { readFragment } from './read-fragment';
import { cutTrack, type ReadTrack, readTrack, usualDurationOf } from './read-track';
import type { Movie, OpenFile, Span, Track } from './repair.types';

/** An hour's index takes about 6 MB. */
const LARGEST_INDEX_BYTES = 64e6;
const OPENING_BOXES = ['ftyp', 'moov', 'mdat', 'free', 'wide'];
const HEADER_BOXES = ['mvhd', 'udta', 'meta'];

export type Index = {
  /** Null when the file does not say how its video is encoded. */
  movie: Movie | null;
  /** Where samples may lie that the index does not name. */
  tail: Span;
  /** One ordinary index, all of whose samples are in the file. */
  finished: boolean;
  indexBytes: number;
};

async function topBoxes(pacer: Pacer, file: OpenFile): Promise<PlacedBox[]> {
  const boxes: PlacedBox[] = [];
  for (
    let next = boxAt(file, 0);
    next;
    next = next.end < file.size ? boxAt(file, next.end) : null
  ) {
    boxes.push(next);
    if (pacer.due()) await pacer.rest();
  }
  return boxes;
}

const bodyOf = (file: OpenFile, { start, end }: Span): Uint8Array =>
  file.read(start, Math.min(end - start, LARGEST_INDEX_BYTES));

/** A kill during the index's rewriting leaves a new start on an old end, whose boxes do not meet. */
async function strayTracks(pacer: Pacer, moov: Uint8Array): Promise<Uint8Array[]> {
  const bodies: Uint8Array[] = [];
  const letter = 'k'.charCodeAt(0);
  for (let at = moov.indexOf(letter, 7); at >= 0; at = moov.indexOf(letter, at + 1)) {
    if (tagAt(moov, at - 3) === 'trak' && tagAt(moov, at + 5) === 'tkhd')
      bodies.push(moov.subarray(at + 1));
    if (pacer.due()) await pacer.rest();
  }
  return bodies;
}

/** A power cut can leave an index on disk without its newest samples, or with zeros for them. */
async function dropMissingSamples(pacer: Pacer, file: OpenFile, track: Track): Promise<boolean> {
  const { offsets, sizes } = track;
  const indexed = sizes.length;
  let count = countUpTo(offsets, file.size);
  for (; count > 0; count--) {
    const end = offsets[count - 1] + sizes[count - 1];
    const length = Math.min(sizes[count - 1], 16);
    if (end <= file.size && file.read(end - length, length).some(Boolean)) break;
    if (pacer.due()) await pacer.rest();
  }
  cutTrack(track, count);
  return count < indexed;
}

const endOf = ({ offsets, sizes }: Track): number => (offsets.at(-1) ?? 0) + (sizes.at(-1) ?? 0);

/** Reads whatever index an MP4 or QuickTime file has. Rejects when it is no such file. */
export async function readIndex(pacer: Pacer, file: OpenFile): Promise<Index> {
  if (file.size === 0) throw new Error('The file is empty');
  const boxes = await topBoxes(pacer, file);
  if (!OPENING_BOXES.includes(boxes[0]?.type)) throw new Error('It is not an MP4 or MOV recording');
  const ofType = (type: string): PlacedBox[] => boxes.filter((each) => each.type === type);
  const [moovBox] = ofType('moov');
  const moov = moovBox ? bodyOf(file, moovBox) : new Uint8Array();
  const children = boxesIn(moov);

  const isTiled = children.reduce((sum, { body }) => sum + 8 + body.length, 0) === moov.length;
  const traks = children.filter(({ type }) => type === 'trak').map(({ body }) => body);
  const tracks: ReadTrack[] = [];
  for (const trak of isTiled ? traks : await strayTracks(pacer, moov)) {
    const track = await readTrack(pacer, trak);
    if (track) tracks.push(track);
  }
  const intact =
    isTiled && moovBox?.end <= file.size && tracks.every((track) => track.intact === true);

  const fragments = ofType('moof').filter(({ end }) => end <= file.size);
  for (const fragment of fragments) {
    readFragment(tracks, findBox(moov, 'mvex'), { ...fragment, body: bodyOf(file, fragment) });
    if (pacer.due()) await pacer.rest();
  }

  let finished = intact && !findBox(moov, 'mvex');
  for (const track of tracks) {
    track.usualDuration = usualDurationOf(track);
    cutTrack(track, intact ? track.sizes.length : 0);
    if (await dropMissingSamples(pacer, file, track)) finished = false;
  }

  // Android's muxer writes on past the data box's stated end, unless the index follows it.
  const data = ofType('mdat').at(-1);
  const indexFollows = data && (fragments.at(-1) ?? moovBox)?.start > data.start;
  const start = Math.max(data?.start ?? moovBox?.end ?? file.size, ...tracks.map(endOf));
  const [video, sound] = ['vide', 'soun'].map((kind) => tracks.find((each) => each.kind === kind));
  const header = children
    .filter(({ type }) => HEADER_BOXES.includes(type))
    .map(({ type, body }) => box(type, body));
  return {
    movie: video ? { header, video, sound } : null,
    tail: { start, end: indexFollows ? data.end : file.size },
    finished,
    indexBytes: moov.length,
  };
}
