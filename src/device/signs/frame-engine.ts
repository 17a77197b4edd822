import { Asset } from 'expo-asset';
import { Platform } from 'react-native';
import { loadTensorflowModel, type Tensor, type TfliteModel } from 'react-native-fast-tflite';
import type { Frame } from 'react-native-vision-camera';
import { createResizer, type Resizer } from 'react-native-vision-camera-resizer';
import { scheduleOnRN } from 'react-native-worklets';

import { MODEL_FILES } from './model-files';
import { finderFor } from './sign-frame';
import { readSigns, type Scratch, type SignReading } from './sign-pipeline';
import {
  FRAME_HEIGHT_PX,
  FRAME_SCALE_MODE,
  FRAME_WIDTH_PX,
  SIGN_TENSORS,
  type SignModelName,
} from './sign-tensors';

type Engine = { models: Record<SignModelName, TfliteModel>; resizer: Resizer };

export type Reports = {
  onReadings(stampSec: number, readings: SignReading[], tookMs: number): void;
  onFailure(message: string): void;
};

export async function loadModel(name: SignModelName): Promise<TfliteModel> {
  // Given a bundled asset, the library fails in Android release builds. A file works.
  const [{ localUri }] = await Asset.loadAsync(MODEL_FILES[name]);
  if (!localUri) throw new Error(`The ${name} model is missing`);
  const model = await loadTensorflowModel({ url: localUri }, []);

  // The runtime takes an input of the wrong size in silence.
  const describe = (tensors: Pick<Tensor, 'dataType' | 'shape'>[]) =>
    tensors.map(({ dataType, shape }) => `${dataType} ${shape.join('×')}`).join(', ');
  const found = describe([...model.inputs, ...model.outputs]);
  const wanted = describe([
    { dataType: 'uint8', shape: SIGN_TENSORS[name].input },
    { dataType: 'float32', shape: SIGN_TENSORS[name].output },
  ]);
  if (found !== wanted) throw new Error(`The ${name} model has ${found}, not ${wanted}`);
  return model;
}

export function makeResizer(): Promise<Resizer> {
  return createResizer({
    width: FRAME_WIDTH_PX,
    height: FRAME_HEIGHT_PX,
    scaleMode: FRAME_SCALE_MODE,
    channelOrder: 'rgb',
    dataType: 'uint8',
    pixelLayout: 'interleaved',
  });
}

function readFrame(frame: Frame, { models, resizer }: Engine, scratch: Scratch): SignReading[] {
  'worklet';
  // The size is the buffer's, which the resizer turns upright.
  const { width, height, orientation } = frame;
  const sideways = orientation === 'left' || orientation === 'right';
  const finder = sideways ? finderFor(height, width) : finderFor(width, height);
  const resized = resizer.resize(frame);
  try {
    const pixels = resized.getPixelBuffer();
    return readSigns({ pixels, finder }, (name, input) => models[name].runSync([input]), scratch);
  } finally {
    resized.dispose();
  }
}

/** What the camera's frame thread runs on each frame. */
export function frameWorklet(
  engine: Engine,
  intervalSec: number,
  { onReadings, onFailure }: Reports,
): (frame: Frame) => void {
  const stampsPerSec = Platform.OS === 'android' ? 1e9 : 1;
  // The frame thread gets its own copy of these, and keeps it from frame to frame.
  const last = { stampSec: -Infinity };
  const scratch: Scratch = {};
  return (frame: Frame) => {
    'worklet';
    try {
      const stampSec = frame.timestamp / stampsPerSec;
      // A camera that is opened again may count from zero.
      if (Math.abs(stampSec - last.stampSec) < intervalSec) return;
      last.stampSec = stampSec;
      const startMs = performance.now();
      const readings = readFrame(frame, engine, scratch);
      scheduleOnRN(onReadings, stampSec, readings, performance.now() - startMs);
    } catch (error) {
      scheduleOnRN(onFailure, error instanceof Error ? error.message : String(error));
    } finally {
      // One frame left undisposed stalls the camera's pipeline.
      frame.dispose();
    }
  };
}
