import { type Bits, unitBits } from './bits';
import type { Codec, UnitRole } from './codec.types';

const [SLICE, IDR] = [1, 5];
const ROLES: Record<number, UnitRole> = {
  [SLICE]: 'slice',
  [IDR]: 'slice',
  6: 'before', // SEI
  7: 'before', // SPS
  8: 'before', // PPS
  9: 'before', // access unit delimiter
  10: 'after', // end of sequence
  12: 'after', // filler
  14: 'before', // prefix of a temporal layer's slice
};
const PLAIN_PROFILES = [66, 77, 88];
const INTRA_SLICE_TYPES = [2, 4, 7, 9];

function skipScalingLists(bits: Bits, count: number): void {
  for (let list = 0; list < count; list++) {
    if (!bits.read(1)) continue;
    for (let left = list < 6 ? 16 : 64, scale = 8; left > 0 && scale !== 0; left--) {
      const code = bits.golomb();
      scale = (scale + (code % 2 ? code + 1 : -code) / 2) & 255;
    }
  }
}

/** The widths of a slice header's fields, from the sequence parameter set (H.264, 7.3.2.1). */
function readSequence(unit: Uint8Array): { numberBits: number; orderBits: number; field: boolean } {
  const bits = unitBits(unit, 1);
  const profile = bits.read(8);
  bits.skip(16);
  bits.golomb();
  if (!PLAIN_PROFILES.includes(profile)) {
    const fullChroma = bits.golomb() === 3;
    bits.skip(fullChroma ? 1 : 0);
    bits.golomb();
    bits.golomb();
    bits.skip(1);
    if (bits.read(1)) skipScalingLists(bits, fullChroma ? 12 : 8);
  }
  const numberBits = Math.min(bits.golomb() + 4, 16);
  if (bits.golomb() !== 0) return { numberBits, orderBits: 0, field: false };
  const orderBits = Math.min(bits.golomb() + 4, 16);
  bits.golomb();
  bits.skip(1);
  bits.golomb();
  bits.golomb();
  return { numberBits, orderBits, field: !bits.read(1) };
}

/** From the body of an `avcC` box. */
export function h264Codec(config: Uint8Array): Codec {
  const sequence = config.subarray(8, 8 + 256 * config[6] + config[7]);
  const { numberBits, orderBits, field } = readSequence(sequence);
  return {
    roles: Array.from({ length: 128 }, (_, byte) => ROLES[byte & 31]),
    orderWrap: 2 ** orderBits,
    readSlice(unit) {
      const key = (unit[0] & 31) === IDR;
      const reference = unit[0] >> 5 > 0;
      const bits = unitBits(unit, 1);
      const first = bits.golomb() === 0;
      const type = bits.golomb();
      if (type > 9 || bits.golomb() > 255) return null;
      const number = bits.read(numberBits);
      if (key && (!reference || number !== 0 || !INTRA_SLICE_TYPES.includes(type))) return null;
      if (field && bits.read(1)) bits.skip(1);
      if (key) bits.golomb();
      return { first, key, number, reference, order: bits.read(orderBits), restarts: key };
    },
    follows: (last, next) =>
      next.key || next.number === (last.number + Number(last.reference)) % 2 ** numberBits,
  };
}
