import { Bits } from './bits';
import type { OpenFile, Track } from './repair.types';

/** Stereo allows 1,536 bytes of sound; the rest is room for data beside it. */
export const LARGEST_FRAME_BYTES = 2048;

/** Element ids (ISO/IEC 14496-3, table 4.85). */
const [SINGLE_CHANNEL, CHANNEL_PAIR, DATA, FILL] = [0, 1, 4, 6];
const SOUND_ELEMENTS = [SINGLE_CHANNEL << 4, CHANNEL_PAIR << 4];

/** Whether a frame can end just before `at`: with the end element, 111, padded with zeros. */
export function endsFrame(bytes: Uint8Array, at: number): boolean {
  const last = bytes[at - 1];
  const marker = 7 * (last & -last);
  return last > 0 && (((bytes[at - 2] << 8) | last) & marker) === marker;
}

/** By a byte's value, whether a frame can end with it, and start with it. Each passes a quarter. */
export const MAY_END = Array.from({ length: 256 }, (_, last) =>
  endsFrame(Uint8Array.of(255, last), 2),
);
export const MAY_START = Array.from(
  { length: 256 },
  (_, first) => [DATA, FILL].includes(first >> 5) || SOUND_ELEMENTS.includes(first >> 1),
);

/** The id and tag of a frame's first element of sound, past any data and fill before it. */
function firstElement(bytes: Uint8Array, at: number): number {
  const bits = new Bits(bytes, at);
  while (bits.position + 7 <= 8 * bytes.length) {
    const [id, field] = [bits.read(3), bits.read(4)];
    if (id === FILL) bits.skip(8 * (field === 15 ? 14 + bits.read(8) : field));
    else if (id === DATA) {
      const [aligned, count] = [bits.read(1), bits.read(8)];
      const length = count === 255 ? count + bits.read(8) : count;
      bits.skip((aligned ? -bits.position & 7 : 0) + 8 * length);
    } else return (id << 4) | field;
  }
  return -1;
}

/** Whether a frame can start at `at`. One place in 128 passes by chance. */
export type FrameStartTest = (bytes: Uint8Array, at: number) => boolean;

/** Every frame of a track opens with the same element, so its last indexed one tells which. */
export function frameStartTest(file: OpenFile, sound: Track | undefined): FrameStartTest {
  const offset = sound?.offsets.at(-1);
  const known = offset === undefined ? -1 : firstElement(file.read(offset, LARGEST_FRAME_BYTES), 0);
  const elements = SOUND_ELEMENTS.includes(known) ? [known] : SOUND_ELEMENTS;
  return (bytes, at) => {
    const id = bytes[at] >> 5;
    return elements.includes(id === FILL || id === DATA ? firstElement(bytes, at) : bytes[at] >> 1);
  };
}
