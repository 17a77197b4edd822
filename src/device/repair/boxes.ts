import type { OpenFile, Span } from './repair.types';

export type Box = { type: string; body: Uint8Array };

/** A box by its place in the file. `start` is that of its body; `end` may lie past the file's. */
export type PlacedBox = Span & { type: string; headerStart: number };

const BOX_TYPE = /^[ -~\xa9]{4}$/;
const TWO_TO_32 = 2 ** 32;

export const viewOf = (bytes: Uint8Array): DataView =>
  new DataView(bytes.buffer, bytes.byteOffset, bytes.length);

export const uint64At = (view: DataView, at: number): number =>
  view.getUint32(at) * TWO_TO_32 + view.getUint32(at + 4);

export const tagAt = (bytes: Uint8Array, at: number): string =>
  String.fromCharCode(...bytes.subarray(at, at + 4));

/** The box that starts at `at`, or null where the bytes are not a box's. */
export function boxAt(file: Pick<OpenFile, 'read' | 'size'>, at: number): PlacedBox | null {
  const header = file.read(at, 16);
  const type = tagAt(header, 4);
  if (!BOX_TYPE.test(type)) return null;
  const view = viewOf(header);
  const isLarge = view.getUint32(0) === 1;
  if (isLarge && header.length < 16) return null;
  const start = at + (isLarge ? 16 : 8);
  const end = at + (isLarge ? uint64At(view, 8) : view.getUint32(0) || file.size - at);
  return end < start ? null : { type, headerStart: at, start, end };
}

/** The boxes that lie end to end in `bytes`. One that is cut short gives what there is of it. */
export function boxesIn(bytes: Uint8Array | undefined): Box[] {
  const found: Box[] = [];
  if (!bytes) return found;
  const read = (at: number, length: number): Uint8Array => bytes.subarray(at, at + length);
  const file = { size: bytes.length, read };
  for (let next = boxAt(file, 0); next; next = boxAt(file, next.end))
    found.push({ type: next.type, body: bytes.subarray(next.start, next.end) });
  return found;
}

/** The body of the first box along a path of types. */
export function findBox(bytes: Uint8Array | undefined, ...path: string[]): Uint8Array | undefined {
  return path.reduce((body, type) => boxesIn(body).find((each) => each.type === type)?.body, bytes);
}

export function joined(parts: Uint8Array[]): Uint8Array {
  const whole = new Uint8Array(parts.reduce((sum, part) => sum + part.length, 0));
  let at = 0;
  for (const part of parts) {
    whole.set(part, at);
    at += part.length;
  }
  return whole;
}

/** As 32-bit big-endian words. */
export function words(...values: number[]): Uint8Array {
  const view = new DataView(new ArrayBuffer(4 * values.length));
  values.forEach((value, index) => view.setUint32(4 * index, value));
  return new Uint8Array(view.buffer);
}

export const highWord = (value: number): number => Math.floor(value / TWO_TO_32);

export const tag = (type: string): Uint8Array =>
  Uint8Array.from(type, (letter) => letter.charCodeAt(0));

export function box(type: string, ...parts: Uint8Array[]): Uint8Array {
  const size = parts.reduce((sum, part) => sum + part.length, 8);
  return joined([words(size), tag(type), ...parts]);
}
