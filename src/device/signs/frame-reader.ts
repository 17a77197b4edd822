import { Platform } from 'react-native';
import {
  type CameraFrameOutput,
  CommonResolutions,
  type Frame,
  type TargetVideoPixelFormat,
  VisionCamera,
} from 'react-native-vision-camera';
import { isResizerAvailable, type Resizer } from 'react-native-vision-camera-resizer';
import { provider } from 'react-native-vision-camera-worklets';

import type { CameraFeed } from '@/device/camera/camera.types';
import { createSensorTime } from '@/device/sensors/sensor-time';
import { PlainError } from '@/utils/errors';

import { frameWorklet, loadModel, makeResizer, type Reports } from './frame-engine';
import { type FrameReaderOptions, MOST_FAILURES } from './frame-reader.types';
import { forEachModel } from './sign-tensors';

/**
 * The best first. The resizer takes only `yuv` on iOS. Android's `yuv` buffers are made for the
 * processor, and some GPUs refuse them; a few cameras refuse `native` beside the other outputs.
 */
const PIXEL_FORMATS: TargetVideoPixelFormat[] =
  Platform.OS === 'android' ? ['native', 'yuv'] : ['yuv'];

type Tap = { output: CameraFrameOutput; run(worklet?: (frame: Frame) => void): void };

function createTap(pixelFormat: TargetVideoPixelFormat): Tap {
  const output = VisionCamera.createFrameOutput({
    targetResolution: CommonResolutions.HD_16_9,
    pixelFormat,
    dropFramesWhileBusy: true,
    allowDeferredStart: true,
    enablePhysicalBufferRotation: false,
    enableCameraMatrixDelivery: false,
    enablePreviewSizedOutputBuffers: false,
  });
  const thread = provider.createRuntimeForThread(output.thread);
  return { output, run: (worklet) => thread.setOnFrameCallback(output, worklet) };
}

/** Reads signs in a worklet on the camera's frame thread. Rejects when the phone cannot. */
export async function readFrames(
  feed: CameraFeed,
  { clock, intervalSec, onFrame, onError }: FrameReaderOptions,
): Promise<void> {
  if (feed.kind !== 'native') return;
  if (!isResizerAvailable())
    throw new PlainError('This phone’s graphics cannot prepare the frames.');
  const { frameOutput, opened } = feed;

  const taps = [createTap(PIXEL_FORMATS[0])];
  let [tap] = taps;
  // Handed over before the models have loaded: joining later would mean reopening the camera.
  frameOutput.set(tap.output);
  const [models, first] = await Promise.all([forEachModel(loadModel), makeResizer()]).catch(
    (error) => {
      frameOutput.set(null);
      throw error;
    },
  );

  const timeOf = createSensorTime(clock);
  let resizer = first;
  let resizerUsed = false;
  let retired: Resizer | null = null;
  let failures = 0;

  function read(): void {
    if (failures >= MOST_FAILURES) return;
    const own = resizer;
    function noteUse(): void {
      if (own !== resizer) return;
      resizerUsed = true;
      // The frame thread has taken up the new resizer, so it has finished with the old one.
      retired?.dispose();
      retired = null;
    }
    const reports: Reports = {
      onReadings(stampSec, readings, tookMs) {
        noteUse();
        if (failures < MOST_FAILURES) failures = 0;
        onFrame({ atSec: timeOf(stampSec), readings }, tookMs);
      },
      onFailure(message) {
        noteUse();
        onError(new Error(message));
        if (++failures === MOST_FAILURES) changeFormat();
      },
    };
    tap.run(frameWorklet({ models, resizer }, intervalSec.get(), reports));
  }

  /** Takes effect when the camera next opens, as changing an output would cut the clip. */
  function changeFormat(): void {
    tap.run();
    const next = (taps.indexOf(tap) + 1) % PIXEL_FORMATS.length;
    tap = taps[next] ??= createTap(PIXEL_FORMATS[next]);
    frameOutput.set(tap.output);
  }

  /** Android's resizer keeps every buffer that it has seen, and each opening brings new ones. */
  async function renewResizer(): Promise<void> {
    if (!resizerUsed) return;
    resizerUsed = false;
    const fresh = await makeResizer();
    if (retired) return fresh.dispose();
    [retired, resizer, resizerUsed] = [resizer, fresh, false];
  }

  opened.subscribe(({ frames }) => {
    failures = 0;
    if (frames) renewResizer().catch(onError).then(read);
    else changeFormat();
  });
  intervalSec.subscribe(read);
  read();
}
