import { Asset } from 'expo-asset';
import { Platform } from 'react-native';
import { loadTensorflowModel, type Tensor, type TfliteModel } from 'react-native-fast-tflite';
import { CommonResolutions, type Frame, VisionCamera } from 'react-native-vision-camera';
import {
  createResizer,
  isResizerAvailable,
  type Resizer,
} from 'react-native-vision-camera-resizer';
import { provider } from 'react-native-vision-camera-worklets';
import { scheduleOnRN } from 'react-native-worklets';

import type { CameraFeed } from '@/device/camera/camera.types';
import { createSensorTime } from '@/device/sensors/sensor-time';
import { watch } from '@/utils/observable';

import type { FrameReaderOptions } from './frame-reader.types';
import { MODEL_FILES } from './model-files';
import { readSigns, type SignReading } from './sign-pipeline';
import {
  FRAME_HEIGHT_PX,
  FRAME_SCALE_MODE,
  FRAME_WIDTH_PX,
  SIGN_TENSORS,
  type SignModelName,
} from './sign-tensors';

type Engine = Record<SignModelName, TfliteModel> & { resizer: Resizer };

type Reports = {
  onReadings(stampSec: number, readings: SignReading[]): void;
  onFailure(message: string): void;
};

async function loadModel(name: SignModelName): Promise<TfliteModel> {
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

async function loadEngine(): Promise<Engine> {
  const [finder, reader, resizer] = await Promise.all([
    loadModel('finder'),
    loadModel('reader'),
    createResizer({
      width: FRAME_WIDTH_PX,
      height: FRAME_HEIGHT_PX,
      scaleMode: FRAME_SCALE_MODE,
      channelOrder: 'rgb',
      dataType: 'uint8',
      pixelLayout: 'interleaved',
    }),
  ]);
  return { finder, reader, resizer };
}

function readFrame(frame: Frame, { finder, reader, resizer }: Engine): SignReading[] {
  'worklet';
  const resized = resizer.resize(frame);
  try {
    return readSigns(resized.getPixelBuffer(), {
      finder: (input) => finder.runSync([input]),
      reader: (input) => reader.runSync([input]),
    });
  } finally {
    resized.dispose();
  }
}

function frameWorklet(engine: Engine, intervalSec: number, { onReadings, onFailure }: Reports) {
  const stampsPerSec = Platform.OS === 'android' ? 1e9 : 1;
  // The frame thread gets its own copy of this, and keeps it from frame to frame.
  const last = { stampSec: -Infinity };
  return (frame: Frame) => {
    'worklet';
    try {
      const stampSec = frame.timestamp / stampsPerSec;
      // A camera that is opened again may count from zero.
      if (Math.abs(stampSec - last.stampSec) < intervalSec) return;
      last.stampSec = stampSec;
      scheduleOnRN(onReadings, stampSec, readFrame(frame, engine));
    } catch (error) {
      scheduleOnRN(onFailure, error instanceof Error ? error.message : String(error));
    } finally {
      // One frame left undisposed stalls the camera's pipeline.
      frame.dispose();
    }
  };
}

/** Reads signs in a worklet on the camera's frame thread. Rejects when the phone cannot. */
export async function readFrames(
  feed: CameraFeed,
  { clock, intervalSec, onFrame, onError }: FrameReaderOptions,
): Promise<void> {
  if (feed.kind !== 'native') return;
  if (!isResizerAvailable()) throw new Error('This phone’s graphics cannot prepare the frames');

  const output = VisionCamera.createFrameOutput({
    targetResolution: CommonResolutions.HD_16_9,
    // The only format that the resizer takes on iOS.
    pixelFormat: 'yuv',
    dropFramesWhileBusy: true,
    allowDeferredStart: true,
    enablePhysicalBufferRotation: false,
    enableCameraMatrixDelivery: false,
    enablePreviewSizedOutputBuffers: false,
  });
  const thread = provider.createRuntimeForThread(output.thread);
  // Handed over before the models have loaded: joining later would mean reopening the camera.
  feed.frameOutput.set(output);
  const engine = await loadEngine().catch((error) => {
    feed.frameOutput.set(null);
    throw error;
  });

  const timeOf = createSensorTime(clock);
  const reports: Reports = {
    onReadings: (stampSec, readings) => onFrame({ atSec: timeOf(stampSec), readings }),
    onFailure: (message) => onError(new Error(message)),
  };
  watch(intervalSec, (sec) =>
    thread.setOnFrameCallback(output, frameWorklet(engine, sec, reports)),
  );
}
