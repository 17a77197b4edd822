import { Platform } from 'react-native';

import { beforeEachTest } from '#test/reset';

export const fakeResizer = {
  /** False on Android phones without Vulkan 1.1. */
  available: true,
  /** Thrown when the pixels are asked for. */
  error: null,
};

beforeEachTest(() => Object.assign(fakeResizer, { available: true, error: null }));

export const isResizerAvailable = () => fakeResizer.available;

export async function createResizer({ width, height, dataType }) {
  if (!fakeResizer.available) throw new Error('No Vulkan 1.1 device');
  let pixels;
  let inUse = false;
  return {
    resize(frame) {
      if (!frame.isValid) throw new Error('The Frame has been disposed');
      if (Platform.OS === 'ios' && frame.pixelFormat !== 'yuv')
        throw new Error('Unsupported format');
      if (inUse) throw new Error('The previous GPUFrame is still alive');
      inUse = true;
      return {
        getPixelBuffer() {
          if (fakeResizer.error) throw fakeResizer.error;
          return (pixels ??= new ArrayBuffer(
            width * height * 3 * (dataType === 'float32' ? 4 : 1),
          ));
        },
        dispose: () => void (inUse = false),
      };
    },
  };
}
