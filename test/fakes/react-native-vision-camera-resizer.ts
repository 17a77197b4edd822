import { Platform } from 'react-native';

import { beforeEachTest } from '#test/reset';

export const fakeResizer = {
  /** False on Android phones without Vulkan 1.1. */
  available: true,
  /** Thrown when the pixels are asked for. */
  error: null,
  /** The pixel formats that this phone's GPU cannot import. */
  refusedFormats: [],
  /** How many frames have been handed over. */
  tries: 0,
  /** For each resizer that has not been disposed, the buffers that Android keeps alive. */
  kept: [],
};

beforeEachTest(() =>
  Object.assign(fakeResizer, {
    available: true,
    error: null,
    refusedFormats: [],
    tries: 0,
    kept: [],
  }),
);

export const isResizerAvailable = () => fakeResizer.available;

export async function createResizer({ width, height, dataType }) {
  if (!fakeResizer.available) throw new Error('No Vulkan 1.1 device');
  let pixels;
  let inUse = false;
  const buffers = new Set();
  fakeResizer.kept.push(buffers);
  return {
    dispose() {
      fakeResizer.kept = fakeResizer.kept.filter((each) => each !== buffers);
    },
    resize(frame) {
      fakeResizer.tries++;
      if (!fakeResizer.kept.includes(buffers)) throw new Error('This Resizer has been disposed!');
      if (fakeResizer.refusedFormats.includes(frame.pixelFormat))
        throw new Error('Failed to allocate Vulkan memory for the imported AHardwareBuffer image.');
      if (Platform.OS === 'android') buffers.add(frame.buffer);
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
