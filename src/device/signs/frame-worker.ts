// The browser's web worker: a picture in, its sign readings out.
import { loadLiteRt } from '@litertjs/core';
import moduleFactory from '@litertjs/core/wasm/litert_wasm_compat_internal.js';

import { messageOf } from '@/utils/errors';

import { finderFor, placeInFrame, rgbFromRgba, type SignFrame } from './sign-frame';
import { compileSignModels } from './sign-litert';
import { type RunModelAsync, readSignsAsync, type SignReading } from './sign-pipeline';
import { FRAME_HEIGHT_PX, FRAME_WIDTH_PX, type SignModelName } from './sign-tensors';

export type WorkerJob = { urls: Record<SignModelName | 'wasm', string>; picture: ImageBitmap };
export type WorkerAnswer = { readings: SignReading[] } | { failure: string };

/** LiteRT insists on fetching its loader script. That is bundled here, so it gets an empty one. */
const EMPTY_SCRIPT = 'data:text/javascript,//.js';

const canvas = new OffscreenCanvas(FRAME_WIDTH_PX, FRAME_HEIGHT_PX);
let models: Promise<RunModelAsync> | undefined;

async function load(urls: WorkerJob['urls']): Promise<RunModelAsync> {
  Object.assign(self, {
    ModuleFactory: moduleFactory,
    // Its routine start-up log goes to standard error; real failures are thrown.
    Module: { locateFile: () => urls.wasm, printErr: console.info },
  });
  await loadLiteRt(EMPTY_SCRIPT);
  return compileSignModels((name) => urls[name]);
}

function toFrame(picture: ImageBitmap): SignFrame {
  const context = canvas.getContext('2d', { alpha: false, willReadFrequently: true });
  if (!context) throw new Error('This browser cannot draw in a worker');
  const { left, top, width, height } = placeInFrame(picture.width, picture.height);
  context.clearRect(0, 0, FRAME_WIDTH_PX, FRAME_HEIGHT_PX);
  context.drawImage(picture, left, top, width, height);
  const finder = finderFor(picture.width, picture.height);
  picture.close();
  const { data } = context.getImageData(0, 0, FRAME_WIDTH_PX, FRAME_HEIGHT_PX);
  return { pixels: rgbFromRgba(data).buffer, finder };
}

async function answer({ urls, picture }: WorkerJob): Promise<WorkerAnswer> {
  try {
    models ??= load(urls);
    return { readings: await readSignsAsync(toFrame(picture), await models) };
  } catch (error) {
    return { failure: messageOf(error) };
  }
}

self.onmessage = async ({ data }: MessageEvent<WorkerJob>) => self.postMessage(await answer(data));
