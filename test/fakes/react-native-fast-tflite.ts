import { beforeEachTest } from '#test/reset';
import { CELL_VALUES, SIGN_CLASSES, SIGN_TENSORS } from '@/device/signs/sign-tensors';

const sizeOf = (shape) => shape.reduce((size, length) => size * length);

/** Stand-ins for the models, which see whatever a test puts in view. */
export const fakeModels = {
  /** Each is `{value, shape, confidence}`. */
  signsInView: [],
  loadError: null,
  tensors: SIGN_TENSORS,
  /** The name of each finder that has run. */
  finderRuns: [],
};

let unread = [];

beforeEachTest(() =>
  Object.assign(fakeModels, {
    signsInView: [],
    loadError: null,
    tensors: SIGN_TENSORS,
    finderRuns: [],
  }),
);

const writeOutput = {
  finder(cells, name) {
    fakeModels.finderRuns.push(name);
    unread = [...fakeModels.signsInView];
    for (let at = 0; at < cells.length; at += CELL_VALUES) cells[at] = -10;
    unread.forEach((_, index) => (cells[(1010 + 4 * index) * CELL_VALUES] = 5));
  },
  reader(probabilities) {
    const { value, shape, confidence } = unread.shift();
    const index = SIGN_CLASSES.findIndex((sign) => sign?.value === value && sign.shape === shape);
    probabilities.fill(0)[index] = confidence;
    probabilities[0] = 1 - confidence;
  },
};

export async function loadTensorflowModel(source, delegates) {
  if (!source.url?.startsWith('file://')) throw new Error('MalformedURLException: no protocol');
  if (!delegates) throw new Error('Value is undefined, expected an Object');
  if (fakeModels.loadError) throw fakeModels.loadError;
  const name = source.url.match(/sign-(.+)\.tflite$/)[1];
  const { input, output } = fakeModels.tensors[name];
  // One buffer serves every run, and an input of the wrong size raises no error.
  const values = new Float32Array(sizeOf(output));
  return {
    inputs: [{ name: 'input', dataType: 'uint8', shape: input }],
    outputs: [{ name: 'output', dataType: 'float32', shape: output }],
    runSync([buffer]) {
      if (buffer.byteLength === sizeOf(input))
        writeOutput[name === 'reader' ? name : 'finder'](values, name);
      return [values.buffer];
    },
  };
}
