import { readFrames } from '@/device/signs/frame-reader';
import type { Core } from '@/features/core';
import type { Recording } from '@/features/recording/recording.types';
import { createSpeedWatch, type SpeedWatch } from '@/features/speed-limits/speed-watch';

/** Does not wait for the models, so that they never delay a recording. */
export async function startSpeedWatch(core: Core, recording: Recording): Promise<SpeedWatch> {
  return createSpeedWatch(core, recording, (options) => {
    readFrames(core.camera.feed, options).catch(options.onError);
  });
}
