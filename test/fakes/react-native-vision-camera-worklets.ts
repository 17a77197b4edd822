import { Platform } from 'react-native';
import { scheduleOnRN } from 'react-native-worklets';

import { beforeEachTest } from '#test/reset';

import { fakeCamera } from './react-native-vision-camera';

export const fakeFrames = {
  /** Each of these would stall a phone's camera. */
  undisposed: 0,
  /** The buffer lies as the sensor does, so it is sideways in a portrait phone. */
  orientation: 'right',

  /** Hands the running camera's frame output one frame, stamped in the platform's unit. */
  deliver() {
    const output = fakeCamera.session?.outputs.find(({ kind }) => kind === 'frames');
    if (!output?.onFrame) return;
    const frame = {
      isValid: true,
      width: 1280,
      height: 720,
      orientation: this.orientation,
      buffer: `of configure ${fakeCamera.configures}`,
      pixelFormat: output.options.pixelFormat,
      timestamp: (performance.now() / 1000 + 5000) * (Platform.OS === 'android' ? 1e9 : 1),
      dispose: () => void (frame.isValid = false),
    };
    output.onFrame(frame);
    if (frame.isValid) this.undisposed += 1;
  },
};

beforeEachTest(() => Object.assign(fakeFrames, { undisposed: 0, orientation: 'right' }));

/**
 * Rebuilds a worklet from its source and captured values, as another runtime does. Any other
 * function stays behind, and can only be scheduled.
 */
function onFrameThread(value) {
  if (value === scheduleOnRN) return (remote, ...args) => scheduleOnRN(remote.original, ...args);
  if (typeof value !== 'function') return value;
  if (!value.__workletHash) {
    const refuse = () => {
      throw new Error(`Tried to synchronously call the non-worklet function ${value.name}`);
    };
    return Object.assign(refuse, { original: value });
  }
  const captured = Object.entries(value.__closure).map(([name, held]) => [
    name,
    onFrameThread(held),
  ]);
  const rebuilt = new Function(`return ${value.__initData.code}`)();
  return rebuilt.bind({ __closure: Object.fromEntries(captured) });
}

export const provider = {
  createRuntimeForThread: () => ({
    setOnFrameCallback: (output, onFrame) => output.setOnFrameCallback(onFrameThread(onFrame)),
  }),
};
