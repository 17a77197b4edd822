import { FRAMES_PER_SEC } from '@/constants/video';

import { box, joined, tag, viewOf, words } from './boxes';
import { cutTrack } from './read-track';
import type { Movie, OpenFile, Span } from './repair.types';

const SEARCHED_BYTES = 2 ** 14;
const TIMESCALE = 90_000;
const [SPS, PPS] = [7, 8];
const UPRIGHT = [0x10000, 0, 0, 0, 0x10000, 0, 0, 0, 0x40000000];

/** FFmpeg multiplies a track's matrix by the movie's, which is all zeros where there is no header. */
const UNDATED_HEADER = [
  box(
    'mvhd',
    words(0, 0, 0, TIMESCALE, 0, 0x10000, 0x1000000, 0, 0, ...UPRIGHT),
    new Uint8Array(28),
  ),
];

/** Another clip's tracks, without its samples and its date. */
export function movieLike({ video, sound }: Movie): Movie {
  for (const track of sound ? [video, sound] : [video]) {
    cutTrack(track, 0);
    track.description.edts = undefined;
  }
  return { header: UNDATED_HEADER, video, sound };
}

/** The H.264 unit of a type at `at`, behind the last two bytes of its length, as `avcC` holds it. */
function parameterSetAt(bytes: Uint8Array, at: number, type: number): Uint8Array | null {
  if (at + 5 > bytes.length || (bytes[at + 4] & 0x9f) !== type) return null;
  const end = at + 4 + viewOf(bytes).getUint32(at);
  return end > at + 4 && end <= bytes.length ? bytes.subarray(at + 2, end) : null;
}

/** Some encoders repeat H.264's parameter sets in the stream. They describe the pictures alone. */
export function movieFromStream(file: OpenFile, tail: Span): Movie | null {
  const bytes = file.read(tail.start, SEARCHED_BYTES);
  for (let at = bytes.indexOf(0); at >= 0; at = bytes.indexOf(0, at + 1)) {
    const sequence = parameterSetAt(bytes, at, SPS);
    const picture = sequence && parameterSetAt(bytes, at + 2 + sequence.length, PPS);
    if (!sequence || !picture) continue;
    const profile = sequence.subarray(3, 6);
    const config = [Uint8Array.of(1, ...profile, 0xff, 0xe1), sequence, Uint8Array.of(1), picture];
    const entry = box('avc1', words(0, 1), new Uint8Array(70), box('avcC', ...config));
    const description = {
      tkhd: words(3, 0, 0, 1, 0, 0, 0, 0, 0, 0, ...UPRIGHT, 0, 0),
      hdlr: joined([words(0, 0), tag('vide'), words(0, 0, 0, 0)]),
      stsd: joined([words(0, 1), entry]),
    };
    const samples = { offsets: [], sizes: [], durations: [], shifts: [], keys: [] };
    const timing = { timescale: TIMESCALE, usualDuration: TIMESCALE / FRAMES_PER_SEC };
    return {
      header: UNDATED_HEADER,
      video: { description, ...timing, ...samples },
      sound: undefined,
    };
  }
  return null;
}
