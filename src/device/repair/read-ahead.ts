import type { OpenFile } from './repair.types';

const [BEHIND_BYTES, WINDOW_BYTES] = [16, 8192];

type Window = { start: number; bytes: Uint8Array };

/** Serves small reads from the last two windows, since a call to the system costs more than its bytes. */
export function readingAhead(file: OpenFile): OpenFile {
  let newer: Window = { start: 0, bytes: new Uint8Array() };
  let older = newer;
  const holds = ({ start, bytes }: Window, at: number, length: number): boolean =>
    at >= start && at + length <= start + bytes.length;

  return {
    ...file,
    read(at, length) {
      if (length > WINDOW_BYTES - BEHIND_BYTES) return file.read(at, length);
      if (!holds(newer, at, length)) {
        const start = Math.max(0, at - BEHIND_BYTES);
        const next = holds(older, at, length)
          ? older
          : { start, bytes: file.read(start, WINDOW_BYTES) };
        older = newer;
        newer = next;
      }
      return newer.bytes.subarray(at - newer.start, at - newer.start + length);
    },
  };
}
