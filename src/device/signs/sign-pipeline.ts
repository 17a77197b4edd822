// A worklet captures what it calls when it is defined, so each function comes after its helpers.
import { decodeBoxes, isSameSign } from './sign-boxes';
import type { SignFrame } from './sign-frame';
import { afterLook, type Look, unread, wantsLook } from './sign-looks';
import { type Region, resample } from './sign-resample';
import {
  CHANNELS,
  CROP_MARGIN,
  CROP_PX,
  FINDER_AREAS,
  type FinderName,
  FRAME_HEIGHT_PX,
  FRAME_WIDTH_PX,
  type SignClass,
  type SignModelName,
} from './sign-tensors';

export type SignReading = SignClass & { confidence: number };

/** Runs a model on its only input. An output need only last until that model's next run. */
export type RunModel = (name: SignModelName, input: ArrayBuffer) => ArrayBuffer[];
export type RunModelAsync = (name: SignModelName, input: ArrayBuffer) => Promise<ArrayBuffer[]>;

/** What a caller keeps from frame to frame, to spare a megabyte of garbage each time. */
export type Scratch = Partial<Record<FinderName, Uint8Array<ArrayBuffer>>>;

function finderInput({ pixels, finder }: SignFrame, scratch: Scratch): ArrayBuffer {
  'worklet';
  if (pixels.byteLength !== FRAME_WIDTH_PX * FRAME_HEIGHT_PX * CHANNELS) {
    throw new Error(
      `A frame must be ${FRAME_WIDTH_PX} × ${FRAME_HEIGHT_PX} in RGB, not ${pixels.byteLength} bytes`,
    );
  }
  const { left, top, width, height } = FINDER_AREAS[finder];
  const rowBytes = width * CHANNELS;
  const rows = (scratch[finder] ??= new Uint8Array((rowBytes * height) / 2));
  for (let row = 0; row < height / 2; row++) {
    const start = ((top + 2 * row) * FRAME_WIDTH_PX + left) * CHANNELS;
    rows.set(new Uint8Array(pixels, start, rowBytes), row * rowBytes);
  }
  return rows.buffer;
}

function cutCrop(frame: SignFrame, { x, y, width, height }: Region): ArrayBuffer {
  'worklet';
  const image = {
    pixels: new Uint8Array(frame.pixels),
    width: FRAME_WIDTH_PX,
    height: FRAME_HEIGHT_PX,
  };
  const region = { x, y, width: width * CROP_MARGIN, height: height * CROP_MARGIN };
  return resample(image, region, CROP_PX, CROP_PX).buffer;
}

/** Two boxes may have been corrected onto one sign, which gives one reading. */
function toReadings(looks: Look[]): SignReading[] {
  'worklet';
  return looks.flatMap(({ box, sign, confidence }, index) => {
    const again = looks.slice(0, index).some((other) => other.sign && isSameSign(other.box, box));
    return sign && !again ? [{ ...sign, confidence }] : [];
  });
}

/** Every limit sign in a frame, the one that the finder is surest of first. */
export function readSigns(frame: SignFrame, run: RunModel, scratch: Scratch = {}): SignReading[] {
  'worklet';
  const [cells] = run(frame.finder, finderInput(frame, scratch));
  const looks = decodeBoxes(cells, FINDER_AREAS[frame.finder]).map(unread);
  for (let at = 0; at < looks.length; at++) {
    while (wantsLook(looks[at]))
      looks[at] = afterLook(looks[at], run('reader', cutCrop(frame, looks[at].box)));
  }
  return toReadings(looks);
}

/** LiteRT.js copies its input before it first waits, so all calls can share this. */
const sharedScratch: Scratch = {};

/** `readSigns` for LiteRT.js, which only runs asynchronously. */
export async function readSignsAsync(frame: SignFrame, run: RunModelAsync): Promise<SignReading[]> {
  const [cells] = await run(frame.finder, finderInput(frame, sharedScratch));
  const looks = decodeBoxes(cells, FINDER_AREAS[frame.finder]).map(unread);
  for (let at = 0; at < looks.length; at++) {
    while (wantsLook(looks[at]))
      looks[at] = afterLook(looks[at], await run('reader', cutCrop(frame, looks[at].box)));
  }
  return toReadings(looks);
}
