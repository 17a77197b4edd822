import type { Region } from './sign-resample';
import { SIGN_CLASSES, type SignClass } from './sign-tensors';

/** What the reader has made of one box so far, and where it thinks that the sign really is. */
export type Look = { box: Region; sign: SignClass | null; confidence: number; count: number };

/** Below a half, the reader thinks it likelier that the sign says something else. */
const LEAST_CONFIDENCE = 0.5;
const SURE = 0.8;
const MOST_LOOKS = 2;

export function unread(box: Region): Look {
  'worklet';
  return { box, sign: null, confidence: LEAST_CONFIDENCE, count: 0 };
}

/** The finder frames far signs badly, so a doubtful one is read again in its corrected box. */
export function wantsLook({ confidence, count }: Look): boolean {
  'worklet';
  return confidence < SURE && count < MOST_LOOKS;
}

/** Takes the reader's correction, and its likeliest class unless an earlier look was surer. */
export function afterLook(earlier: Look, [readerOutput]: ArrayBuffer[]): Look {
  'worklet';
  const values = new Float32Array(readerOutput);
  const [dx, dy, logWidth, logHeight] = values.subarray(SIGN_CLASSES.length);
  const { x, y, width, height } = earlier.box;
  const box = {
    x: x + dx * width,
    y: y + dy * height,
    width: width * Math.exp(logWidth),
    height: height * Math.exp(logHeight),
  };
  const index = SIGN_CLASSES.findIndex((_, at) => values[at] > earlier.confidence);
  const surer = index < 0 ? earlier : { sign: SIGN_CLASSES[index], confidence: values[index] };
  return { ...surer, box, count: earlier.count + 1 };
}
