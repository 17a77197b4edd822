// What the two models take and give. sign-model/contract.py states the same for training.

/** One upright RGB frame, interleaved, a byte a channel. */
export const FRAME_WIDTH_PX = 1280;
export const FRAME_HEIGHT_PX = 960;
export const CHANNELS = 3;

/** Black bars keep the roadside of a landscape mount, and high signs of a portrait one, in view. */
export const FRAME_SCALE_MODE = 'contain';

/** A part of the frame, in pixels. */
export type Area = { left: number; top: number; width: number; height: number };

/**
 * One network, built for each way of mounting the phone, takes every other row of these areas. They
 * leave out the black bars and the dashboard. A landscape one also leaves out the sky, which a sign
 * reaches only after it has risen through the area.
 */
export const FINDER_AREAS = {
  'landscape-finder': { left: 0, top: 184, width: 1280, height: 576 },
  'portrait-finder': { left: 352, top: 0, width: 576, height: 768 },
} satisfies Record<string, Area>;

export type FinderName = keyof typeof FINDER_AREAS;

/** The finder gives each cell a logit, its sign's offset in x and y, and its log width and height. */
export const CELL_PX = 16;
export const CELL_VALUES = 5;

/** The reader sees a sign's box, widened by the margin and stretched to a square. */
export const CROP_PX = 48;
export const CROP_MARGIN = 1.2;

export type SignShape = 'round' | 'rectangular';
export type SignClass = { value: number; shape: SignShape };

const values = (shape: SignShape, first: number, last: number, step: number): SignClass[] =>
  Array.from({ length: (last - first) / step + 1 }, (_, n) => ({ value: first + step * n, shape }));

/** The reader gives a probability for each of these. Null is anything but a limit. */
export const SIGN_CLASSES: (SignClass | null)[] = [
  null,
  ...values('round', 5, 130, 5),
  ...values('rectangular', 10, 85, 5),
  ...values('rectangular', 90, 120, 10),
  // The end of a limit, which is missed and invented too often for anything to rely on it.
  null,
];

/** Then it corrects the box: an offset in x and y, and a log width and height, all relative to it. */
const CORRECTION_VALUES = 4;

const finderTensors = ({ width, height }: Area) => ({
  // Four pixels to a column, which is the same bytes and spares the model a copy.
  input: [1, height / 2, width / 4, CHANNELS * 4],
  output: [1, height / CELL_PX, width / CELL_PX, CELL_VALUES],
});

/** Each model has one uint8 input and one float32 output, of these shapes. */
export const SIGN_TENSORS = {
  'landscape-finder': finderTensors(FINDER_AREAS['landscape-finder']),
  'portrait-finder': finderTensors(FINDER_AREAS['portrait-finder']),
  reader: {
    input: [1, CROP_PX, CROP_PX, CHANNELS],
    output: [1, SIGN_CLASSES.length + CORRECTION_VALUES],
  },
};

export type SignModelName = keyof typeof SIGN_TENSORS;

/** Makes one thing for each model, in turn. */
export async function forEachModel<Made>(
  make: (name: SignModelName) => Promise<Made>,
): Promise<Record<SignModelName, Made>> {
  return {
    'landscape-finder': await make('landscape-finder'),
    'portrait-finder': await make('portrait-finder'),
    reader: await make('reader'),
  };
}
