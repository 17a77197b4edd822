import { boxesIn, findBox, viewOf } from './boxes';
import { MOST_SAMPLES, type ReadTrack } from './read-track';

/** The bits that say which fields a fragment's header (`tfhd`) and a run (`trun`) hold. */
const HEADER = { base: 0x1, description: 0x2, duration: 0x8, size: 0x10, flags: 0x20 };
const RUN = { offset: 0x1, firstFlags: 0x4, duration: 0x100, size: 0x200, flags: 0x400 };
const RUN_SHIFT = 0x800;
const BASE_IS_FRAGMENT = 0x20000;
const NOT_A_KEY_FRAME = 0x1010000;

type Fields = { has(bit: number): boolean; next(): number; read(bit: number, or: number): number };

function fieldsOf(body: Uint8Array): Fields {
  const view = viewOf(body);
  let at = 0;
  const wordAt = (place: number): number => (place + 4 <= body.length ? view.getUint32(place) : 0);
  const next = (): number => wordAt((at += 4));
  const has = (bit: number): boolean => (wordAt(0) & bit) !== 0;
  return { has, next, read: (bit, or) => (has(bit) ? next() : or) };
}

/**
 * Adds a movie fragment's samples to their tracks. iOS and browsers index about a second at a
 * time this way. `extension` is the index's `mvex` box, which holds each track's defaults.
 */
export function readFragment(
  tracks: ReadTrack[],
  extension: Uint8Array | undefined,
  fragment: { headerStart: number; body: Uint8Array },
): void {
  let offset = fragment.headerStart;
  for (const part of boxesIn(fragment.body)) {
    const headerBox = part.type === 'traf' && findBox(part.body, 'tfhd');
    if (!headerBox) continue;
    const header = fieldsOf(headerBox);
    const id = header.next();
    const track = tracks.find((each) => each.id === id);
    const defaults = boxesIn(extension)
      .map(({ body }) => viewOf(body))
      .find((view) => view.byteLength === 24 && view.getUint32(4) === id);
    if (!track || !defaults) continue;

    let base = header.has(BASE_IS_FRAGMENT) ? fragment.headerStart : offset;
    if (header.has(HEADER.base)) base = header.next() * 2 ** 32 + header.next();
    header.read(HEADER.description, 0);
    const duration = header.read(HEADER.duration, defaults.getUint32(12));
    const size = header.read(HEADER.size, defaults.getUint32(16));
    const flags = header.read(HEADER.flags, defaults.getUint32(20));

    offset = base;
    for (const { type, body } of boxesIn(part.body)) {
      if (type !== 'trun') continue;
      const run = fieldsOf(body);
      const count = Math.min(run.next(), MOST_SAMPLES - track.sizes.length);
      if (run.has(RUN.offset)) offset = base + (run.next() | 0);
      const firstFlags = run.read(RUN.firstFlags, flags);
      for (let index = 0; index < count; index++) {
        const sample = track.sizes.length;
        track.offsets.push(offset);
        track.durations.push(run.read(RUN.duration, duration));
        track.sizes.push(run.read(RUN.size, size));
        offset += track.sizes[sample];
        const isKey = !(run.read(RUN.flags, index === 0 ? firstFlags : flags) & NOT_A_KEY_FRAME);
        if (isKey && track.kind === 'vide') track.keys.push(sample);
        const shift = run.read(RUN_SHIFT, 0) | 0;
        if (shift === 0 && track.shifts.length === 0) continue;
        while (track.shifts.length < sample) track.shifts.push(0);
        track.shifts.push(shift);
      }
    }
  }
}
