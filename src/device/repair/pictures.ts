import { boxesIn, findBox, viewOf } from './boxes';
import type { Codec, Slice } from './codec.types';
import { h264Codec } from './h264';
import { hevcCodec } from './hevc';
import type { OpenFile, Span, Track } from './repair.types';

/** One frame of video: NAL units, each behind a 4-byte length. `slice` is its first. */
export type Picture = Span & { slice: Slice; slices: number; lastUnitStart: number };

/** A length's first byte is thus always 0, which is what the scan looks for. */
export const LARGEST_UNIT_BYTES = 2 ** 23;

const LARGEST_SIDE_UNIT_BYTES = 2 ** 16;
const MOST_REORDERED = 16;
const MOST_UNITS = 512;
const PEEK_BYTES = 24;
const SAMPLE_ENTRY_FIELDS_BYTES = 78;

/** Null for a codec whose pictures cannot be found without an index. */
export function codecOf(file: OpenFile, video: Track): Codec | null {
  const [entry] = boxesIn(video.description.stsd.subarray(8));
  const settings = entry?.body.subarray(SAMPLE_ENTRY_FIELDS_BYTES);
  const [h264, hevc] = ['avcC', 'hvcC'].map((type) => findBox(settings, type));
  if (h264) return h264Codec(h264);
  if (!hevc) return null;
  if (video.shifts.length > 0) return hevcCodec(hevc, MOST_REORDERED, MOST_REORDERED);
  // Some encoders count pictures in twos.
  const inTwos = hevcCodec(hevc, 2);
  const last = indexedPictures(file, inTwos, video, Math.max(0, video.sizes.length - 4));
  return last.some((picture) => (picture?.slice.order ?? 0) % 2) ? hevcCodec(hevc, 1) : inTwos;
}

/** No NAL unit holds 00 00 00, 00 00 01 or 00 00 02, and an index or a hole is full of them. */
export function hasStartCode(unit: Uint8Array): boolean {
  for (let at = unit.indexOf(0); at >= 0; at = unit.indexOf(0, at + 1))
    if (unit[at + 1] === 0 && unit[at + 2] <= 2) return true;
  return false;
}

/** The picture that starts at `start`, if the bytes there can be one that ends by `limit`. */
export function readPicture(
  file: OpenFile,
  codec: Codec,
  start: number,
  limit: number,
): Picture | null {
  let picture: Picture | null = null;
  let at = start;
  for (let units = 0; units < MOST_UNITS && at + 5 <= limit; units++) {
    const peek = file.read(at, 4 + PEEK_BYTES);
    const length = viewOf(peek).getUint32(0);
    const role = codec.roles[peek[4]];
    const longest = role === 'before' ? LARGEST_SIDE_UNIT_BYTES : LARGEST_UNIT_BYTES;
    if (!role || length === 0 || length > longest) break;
    if (role === (picture ? 'before' : 'after')) break;

    const unit = peek.subarray(4, 4 + length);
    const slice: Slice | null = role === 'slice' ? codec.readSlice(unit) : null;
    if (role === 'slice' && (!slice || slice.first !== !picture)) break;
    if (slice && picture && slice.number !== picture.slice.number) break;

    const end = at + 4 + length;
    if (end > limit || hasStartCode(unit) || !file.read(end - 3, 3).some(Boolean))
      return slice ? null : picture;

    if (slice) picture ??= { start, end, slice, slices: 0, lastUnitStart: at };
    if (picture) {
      picture.end = end;
      picture.slices += slice ? 1 : 0;
      picture.lastUnitStart = at;
    }
    at = end;
  }
  return picture;
}

/** The pictures that the index names, from number `from` on. */
export function indexedPictures(
  file: OpenFile,
  codec: Codec,
  { offsets, sizes }: Track,
  from: number,
): (Picture | null)[] {
  return offsets
    .slice(from)
    .map((offset, index) => readPicture(file, codec, offset, offset + sizes[from + index]));
}
