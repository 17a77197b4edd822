import { hasStartCode, type Picture } from './pictures';
import type { OpenFile } from './repair.types';

/** How many bytes before a picture's end, and after it, are looked at. */
const [INSIDE, OUTSIDE] = [8, 16];

/** In an index's tables, and in a hole, at least every fourth byte is 0. */
const isTableAt = (bytes: Uint8Array, at: number): boolean =>
  [0, 4, 8, 12].every((step) => bytes[at + step] === 0);

/**
 * Whether the kill came within the picture. Its lengths then still fit, but its end is what lay
 * there before: the hole's zeros, or the stale index.
 */
export function isTorn(file: OpenFile, picture: Picture, usualSlices: number): boolean {
  const { end, lastUnitStart } = picture;
  const unit = file.read(lastUnitStart + 4, end - lastUnitStart - 4);
  if (picture.slices < usualSlices || unit.at(-1) === 0 || hasStartCode(unit)) return true;

  const edge = file.read(end - INSIDE, INSIDE + OUTSIDE);
  if (!edge.subarray(INSIDE).some(Boolean)) return false;
  const hasSecondZero = (at: number): boolean =>
    edge[at - 4] === 0 || (edge[at + 1] === 0 && edge[at + 2] !== 3);
  return [4, 5, 6, 7].some((at) => isTableAt(edge, at) && hasSecondZero(at));
}

/** Whether the recorded data can end at `end`: the file does, or a length, a hole or an index follows. */
export function dataMayEndAt(file: OpenFile, end: number): boolean {
  const next = file.read(end, OUTSIDE);
  return next.length < OUTSIDE || next[0] === 0 || [1, 2, 3].some((at) => isTableAt(next, at));
}
