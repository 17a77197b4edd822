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

/** Below this, the reader thinks it likelier that the sign says something else. */
const MIN_REPORTED_CONFIDENCE = 0.5;

/** The phone's runtime takes an input of the wrong size in silence. */
function checkedFrame(frame: ArrayBuffer): ArrayBuffer {
  'worklet';
  if (frame.byteLength === FRAME_WIDTH_PX * FRAME_HEIGHT_PX * CHANNELS) return frame;
  throw new Error(
    `A frame must be ${FRAME_WIDTH_PX} × ${FRAME_HEIGHT_PX} in RGB, not ${frame.byteLength} bytes`,
  );
}

function cutCrop(frame: ArrayBuffer, box: SignBox): ArrayBuffer {
  'worklet';
  return resample(
    { pixels: new Uint8Array(frame), width: FRAME_WIDTH_PX, height: FRAME_HEIGHT_PX },
    { x: box.x, y: box.y, width: box.width * CROP_MARGIN, height: box.height * CROP_MARGIN },
    CROP_PX,
    CROP_PX,
  ).buffer;
}

/** One reading, or none where the crop is not a limit. */
function decodeReading(readerOutput: ArrayBuffer): SignReading[] {
  'worklet';
  const probabilities = new Float32Array(readerOutput);
  const index = probabilities.findIndex((probability) => probability > MIN_REPORTED_CONFIDENCE);
  const sign = SIGN_CLASSES[index];
  return sign ? [{ value: sign.value, shape: sign.shape, confidence: probabilities[index] }] : [];
}

/** Every limit sign in a frame, the one that the finder is surest of first. */
export function readSigns(frame: ArrayBuffer, models: SignModels): SignReading[] {
  'worklet';
  const [cells] = models.finder(checkedFrame(frame));
  return decodeBoxes(cells).flatMap((box) => decodeReading(models.reader(cutCrop(frame, box))[0]));
}

/** `readSigns` for LiteRT.js, which only runs asynchronously. */
export async function readSignsAsync(
  frame: ArrayBuffer,
  models: AsyncSignModels,
): Promise<SignReading[]> {
  const [cells] = await models.finder(checkedFrame(frame));
  const readings: SignReading[] = [];
  for (const box of decodeBoxes(cells)) {
    const [probabilities] = await models.reader(cutCrop(frame, box));
    readings.push(...decodeReading(probabilities));
  }
  return readings;
}
