// A worklet captures what it calls when it is defined, so each function comes after its helpers.
import { decodeBoxes, type SignBox } from './sign-boxes';
import { resample } from './sign-resample';
import {
  BAND_HEIGHT_PX,
  BAND_TOP_PX,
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

/** A box that the reader is less sure of gets a second look, with more around it. */
const SURE = 0.8;
const MARGINS = [CROP_MARGIN, CROP_MARGIN * 1.12];

/** What a caller keeps from frame to frame, to spare a megabyte of garbage each time. */
export type Scratch = { rows?: Uint8Array<ArrayBuffer> };

function finderInput(frame: ArrayBuffer, scratch: Scratch): ArrayBuffer {
  'worklet';
  const rowBytes = FRAME_WIDTH_PX * CHANNELS;
  if (frame.byteLength !== rowBytes * FRAME_HEIGHT_PX) {
    throw new Error(
      `A frame must be ${FRAME_WIDTH_PX} × ${FRAME_HEIGHT_PX} in RGB, not ${frame.byteLength} bytes`,
    );
  }
  scratch.rows ??= new Uint8Array((rowBytes * BAND_HEIGHT_PX) / 2);
  const { rows } = scratch;
  for (let row = 0; row < BAND_HEIGHT_PX / 2; row++) {
    rows.set(new Uint8Array(frame, (BAND_TOP_PX + 2 * row) * rowBytes, rowBytes), row * rowBytes);
  }
  return rows.buffer;
}

function cutCrop(
  frame: ArrayBuffer,
  { x, y, width, height }: SignBox,
  margin: number,
): ArrayBuffer {
  'worklet';
  const image = { pixels: new Uint8Array(frame), width: FRAME_WIDTH_PX, height: FRAME_HEIGHT_PX };
  const region = { x, y, width: width * margin, height: height * margin };
  return resample(image, region, CROP_PX, CROP_PX).buffer;
}

/** The reader's likeliest class, unless an earlier look was surer. */
function surerOf(earlier: Look, [readerOutput]: ArrayBuffer[]): Look {
  'worklet';
  const probabilities = new Float32Array(readerOutput);
  const index = probabilities.findIndex((probability) => probability > earlier.confidence);
  return index < 0 ? earlier : { sign: SIGN_CLASSES[index], confidence: probabilities[index] };
}

/** Every limit sign in a frame, the one that the finder is surest of first. */
export function readSigns(
  frame: ArrayBuffer,
  models: SignModels,
  scratch: Scratch = {},
): SignReading[] {
  'worklet';
  const [cells] = models.finder(finderInput(frame, scratch));
  const readings: SignReading[] = [];
  for (const box of decodeBoxes(cells)) {
    let look = NO_LOOK;
    for (const margin of MARGINS) {
      if (look.confidence < SURE) look = surerOf(look, models.reader(cutCrop(frame, box, margin)));
    }
    if (look.sign) readings.push({ ...look.sign, confidence: look.confidence });
  }
  return readings;
}

/** LiteRT.js copies its input before it first waits, so all calls can share this. */
const sharedScratch: Scratch = {};

/** `readSigns` for LiteRT.js, which only runs asynchronously. */
export async function readSignsAsync(
  frame: ArrayBuffer,
  models: AsyncSignModels,
): Promise<SignReading[]> {
  const [cells] = await models.finder(finderInput(frame, sharedScratch));
  const readings: SignReading[] = [];
  for (const box of decodeBoxes(cells)) {
    let look = NO_LOOK;
    for (const margin of MARGINS) {
      if (look.confidence < SURE)
        look = surerOf(look, await models.reader(cutCrop(frame, box, margin)));
    }
    if (look.sign) readings.push({ ...look.sign, confidence: look.confidence });
  }
  return readings;
}
