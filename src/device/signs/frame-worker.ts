// The browser's web worker: a picture in, its sign readings out.
import { loadLiteRt } from '@litertjs/core';
import moduleFactory from '@litertjs/core/wasm/litert_wasm_compat_internal.js';

import { messageOf } from '@/utils/errors';

import { placeInFrame, rgbFromRgba } from './sign-frame';
import { compileSignModels } from './sign-litert';
import { type AsyncSignModels, readSignsAsync, type SignReading } from './sign-pipeline';
import { FRAME_HEIGHT_PX, FRAME_WIDTH_PX, type SignModelName } from './sign-tensors';

export type WorkerJob = { urls: Record<SignModelName | 'wasm', string>; picture: ImageBitmap };
export type WorkerAnswer = { readings: SignReading[] } | { failure: string };

/** LiteRT insists on fetching its loader script. That is bundled here, so it gets an empty one. */
const EMPTY_SCRIPT = 'data:text/javascript,//.js';

const canvas = new OffscreenCanvas(FRAME_WIDTH_PX, FRAME_HEIGHT_PX);
let models: Promise<AsyncSignModels> | undefined;

async function load(urls: WorkerJob['urls']): Promise<AsyncSignModels> {
  Object.assign(self, {
    ModuleFactory: moduleFactory,
    // Its routine start-up log goes to standard error; real failures are thrown.
    Module: { locateFile: () => urls.wasm, printErr: console.info },
  });
  await loadLiteRt(EMPTY_SCRIPT);
  return compileSignModels(urls);
}

function toFrame(picture: ImageBitmap): ArrayBuffer {
  const context = canvas.getContext('2d', { alpha: false, willReadFrequently: true });
  if (!context) throw new Error('This browser cannot draw in a worker');
  const { left, top, width, height } = placeInFrame(picture.width, picture.height);
  context.clearRect(0, 0, FRAME_WIDTH_PX, FRAME_HEIGHT_PX);
  context.drawImage(picture, left, top, width, height);
  picture.close();
  return rgbFromRgba(context.getImageData(0, 0, FRAME_WIDTH_PX, FRAME_HEIGHT_PX).data).buffer;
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
