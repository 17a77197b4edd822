// A worklet captures what it calls when it is defined, so each function comes after its helpers.
import { decodeBoxes, type SignBox } from './sign-boxes';
import { resample } from './sign-resample';
import {
  CHANNELS,
  CROP_MARGIN,
  CROP_PX,
  FRAME_HEIGHT_PX,
  FRAME_WIDTH_PX,
  SIGN_CLASSES,
  type SignClass,
  type SignModelName,
} from './sign-tensors';

export type SignReading = SignClass & { confidence: number };

/** Each runs one model on its only input. An output need only last until that model's next run. */
export type SignModels = Record<SignModelName, (input: ArrayBuffer) => ArrayBuffer[]>;
export type AsyncSignModels = Record<SignModelName, (input: ArrayBuffer) => Promise<ArrayBuffer[]>>;

type Look = { sign: SignClass | null; confidence: number };

/** Below a half, the reader thinks it likelier that the sign says something else. */
const NO_LOOK: Look = { sign: null, confidence: 0.5 };

/** A box that the reader is less sure of gets a second look, mostly taller, as plates are found short. */
const SURE = 0.8;
const STRETCHES = [
  { across: 1, down: 1 },
  { across: 1.1, down: 1.3 },
];

/** The phone's runtime takes an input of the wrong size in silence. */
function checkedFrame(frame: ArrayBuffer): ArrayBuffer {
  'worklet';
  if (frame.byteLength === FRAME_WIDTH_PX * FRAME_HEIGHT_PX * CHANNELS) return frame;
  throw new Error(
    `A frame must be ${FRAME_WIDTH_PX} × ${FRAME_HEIGHT_PX} in RGB, not ${frame.byteLength} bytes`,
  );
}

function cutCrop(
  frame: ArrayBuffer,
  box: SignBox,
  stretch: (typeof STRETCHES)[number],
): ArrayBuffer {
  'worklet';
  const width = box.width * CROP_MARGIN * stretch.across;
  const height = box.height * CROP_MARGIN * stretch.down;
  return resample(
    { pixels: new Uint8Array(frame), width: FRAME_WIDTH_PX, height: FRAME_HEIGHT_PX },
    { x: box.x, y: box.y, width, height },
    CROP_PX,
    CROP_PX,
  ).buffer;
}

/** The reader's likeliest class, unless an earlier look was surer. */
function surerOf(earlier: Look, [readerOutput]: ArrayBuffer[]): Look {
  'worklet';
  const probabilities = new Float32Array(readerOutput);
  const index = probabilities.findIndex((probability) => probability > earlier.confidence);
  return index < 0 ? earlier : { sign: SIGN_CLASSES[index], confidence: probabilities[index] };
}

/** Every limit sign in a frame, the one that the finder is surest of first. */
export function readSigns(frame: ArrayBuffer, models: SignModels): SignReading[] {
  'worklet';
  const [cells] = models.finder(checkedFrame(frame));
  const readings: SignReading[] = [];
  for (const box of decodeBoxes(cells)) {
    let look = NO_LOOK;
    for (const stretch of STRETCHES) {
      if (look.confidence < SURE) look = surerOf(look, models.reader(cutCrop(frame, box, stretch)));
    }
    if (look.sign) readings.push({ ...look.sign, confidence: look.confidence });
  }
  return readings;
}

/** `readSigns` for LiteRT.js, which only runs asynchronously. */
export async function readSignsAsync(
  frame: ArrayBuffer,
  models: AsyncSignModels,
): Promise<SignReading[]> {
  const [cells] = await models.finder(checkedFrame(frame));
  const readings: SignReading[] = [];
  for (const box of decodeBoxes(cells)) {
    let look = NO_LOOK;
    for (const stretch of STRETCHES) {
      if (look.confidence < SURE)
        look = surerOf(look, await models.reader(cutCrop(frame, box, stretch)));
    }
    if (look.sign) readings.push({ ...look.sign, confidence: look.confidence });
  }
  return readings;
}
