import { unitBits } from './bits';
import type { Codec, UnitRole } from './codec.types';

const [SPS, PPS] = [33, 34];
const IDRS = [19, 20];
const INTRA_SLICE_TYPE = 2;

const isKey = (type: number): boolean => type >= 16 && type <= 21;

function roleOf(type: number): UnitRole | undefined {
  if (type <= 9 || isKey(type)) return 'slice';
  // Parameter sets, the delimiter and SEI; then the end of a sequence, filler and trailing SEI.
  if ([32, SPS, PPS, 35, 39].includes(type)) return 'before';
  return [36, 38, 40].includes(type) ? 'after' : undefined;
}

function parameterSet(config: Uint8Array, wanted: number): Uint8Array {
  const shortAt = (at: number): number => 256 * config[at] + config[at + 1];
  for (let at = 23; at + 5 < config.length;) {
    const [type, count] = [config[at] & 63, shortAt(at + 1)];
    at += 3;
    if (type === wanted) return config.subarray(at + 2, at + 2 + shortAt(at));
    for (let unit = 0; unit < count; unit++) at += 2 + shortAt(at);
  }
  throw new Error('The file has no parameter sets for its video');
}

/** The width of a slice header's order field, from the sequence parameter set (H.265, 7.3.2.2). */
function readOrderBits(unit: Uint8Array): number {
  const bits = unitBits(unit, 2);
  bits.skip(4);
  const layers = bits.read(3);
  bits.skip(1 + 96);
  let layerBits = 0;
  for (let layer = 0; layer < layers; layer++) layerBits += 88 * bits.read(1) + 8 * bits.read(1);
  if (layers > 0) bits.skip(2 * (8 - layers) + layerBits);
  bits.golomb();
  if (bits.golomb() === 3) bits.skip(1);
  bits.golomb();
  bits.golomb();
  for (let left = bits.read(1) ? 6 : 2; left > 0; left--) bits.golomb();
  return Math.min(bits.golomb() + 4, 16);
}

/** From the body of an `hvcC` box. A picture's order lies up to `ahead` past the last one's, or `behind`. */
export function hevcCodec(config: Uint8Array, ahead: number, behind = 0): Codec {
  const orderBits = readOrderBits(parameterSet(config, SPS));
  const orderWrap = 2 ** orderBits;
  const picture = unitBits(parameterSet(config, PPS), 2);
  picture.golomb();
  picture.golomb();
  picture.skip(1);
  const [outputFlagBits, extraBits] = [picture.read(1), picture.read(3)];

  return {
    roles: Array.from({ length: 128 }, (_, byte) => (byte & 1 ? undefined : roleOf(byte >> 1))),
    orderWrap,
    readSlice(unit) {
      // The base layer, and a temporal layer from 1 up.
      if (unit[1] < 1 || unit[1] > 7) return null;
      const type = unit[0] >> 1;
      const [key, restarts] = [isKey(type), IDRS.includes(type)];
      const bits = unitBits(unit, 2);
      const first = bits.read(1) === 1;
      bits.skip(key ? 1 : 0);
      if (bits.golomb() > 63) return null;
      let order = 0;
      // A picture's later slices need not repeat its order, so its type stands for its number.
      if (first) {
        bits.skip(extraBits);
        const sliceType = bits.golomb();
        if (key ? sliceType !== INTRA_SLICE_TYPE : sliceType > INTRA_SLICE_TYPE) return null;
        bits.skip(outputFlagBits);
        if (!restarts) order = bits.read(orderBits);
      }
      return { first, key, number: type, reference: true, order, restarts };
    },
    follows(last, next) {
      if (next.restarts) return true;
      const step = (next.order - last.order + orderWrap) % orderWrap;
      return step > 0 && (step <= ahead || orderWrap - step <= behind);
    },
  };
}
