/** Reads fields from the top bit down. Past the end, every bit is 0. */
export class Bits {
  position: number;

  constructor(
    private readonly bytes: Uint8Array,
    fromByte = 0,
  ) {
    this.position = 8 * fromByte;
  }

  /** At most 24 bits. */
  read(count: number): number {
    const { bytes, position } = this;
    const at = position >> 3;
    const word = (bytes[at] << 24) | (bytes[at + 1] << 16) | (bytes[at + 2] << 8) | bytes[at + 3];
    this.position += count;
    return count === 0 ? 0 : (word << (position & 7)) >>> (32 - count);
  }

  skip(count: number): void {
    this.position += count;
  }

  /** An unsigned Exp-Golomb code. */
  golomb(): number {
    let zeros = 0;
    while (zeros < 24 && this.read(1) === 0) zeros++;
    return 2 ** zeros - 1 + this.read(zeros);
  }
}

/** The fields of a NAL unit, without the 3 that an encoder puts after every two zero bytes. */
export function unitBits(unit: Uint8Array, headerBytes: number): Bits {
  const isEscape = (at: number): boolean =>
    unit[at] === 3 && unit[at - 1] === 0 && unit[at - 2] === 0;
  return new Bits(unit.includes(3) ? unit.filter((_, at) => !isEscape(at)) : unit, headerBytes);
}
