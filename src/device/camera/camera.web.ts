import { FRAMES_PER_SEC, VIDEO_FORMATS } from '@/constants/video';
import type { MediaFiles } from '@/device/files/files.types';

import type { Camera } from './camera.types';
import { createStreamCamera } from './stream-camera';

export function createCamera(files: MediaFiles): Camera {
  return createStreamCamera(files, ({ resolution, audio }) => {
    const { longPx, shortPx } = VIDEO_FORMATS[resolution];
    return navigator.mediaDevices.getUserMedia({
      audio,
      video: {
        facingMode: 'environment',
        width: longPx,
        height: shortPx,
        frameRate: FRAMES_PER_SEC,
      },
    });
  });
}
