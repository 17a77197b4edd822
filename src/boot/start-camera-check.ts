import Constants from 'expo-constants';

import { createExportKit } from '@/device/export/export-kit';
import { measureVideo } from '@/device/footage/measure-video';
import { DEVICE_NAME } from '@/device/system/device-name';
import { type CameraCheck, createCameraCheck } from '@/features/camera-check/camera-check';
import { offerCameraCheck } from '@/features/camera-check/offer';
import { createOverlaySample } from '@/features/export/overlay-sample';

import type { Devices } from './devices';
import type { Services } from './services';

export function startCameraCheck(
  { footage, storage }: Devices,
  { core, recording, exportQueue, speedWatch }: Omit<Services, 'cameraCheck'>,
): CameraCheck {
  offerCameraCheck(core, storage).catch(core.notices.failure('A setting could not be stored'));
  return createCameraCheck({
    ...core,
    recording,
    footage,
    measureVideo,
    overlaySample: createOverlaySample(core, createExportKit(core.files)),
    signs: speedWatch.lastFrame,
    exports: exportQueue.statuses,
    about: `Dash Cam ${Constants.expoConfig?.version} on ${DEVICE_NAME}`,
  });
}
