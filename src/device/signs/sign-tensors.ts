// What the two models take and give. sign-model/contract.py states the same for training.

/** One upright RGB frame, interleaved, a byte a channel. */
export const FRAME_WIDTH_PX = 1280;
export const FRAME_HEIGHT_PX = 960;
export const CHANNELS = 3;

/** Black bars keep the roadside of a landscape mount, and high signs of a portrait one, in view. */
export const FRAME_SCALE_MODE = 'contain';

/**
 * The finder takes every other row of this band. Below it lie the bonnet and the dashboard. Above
 * it lies the sky, which a sign reaches only after it has risen through the band.
 */
export const BAND_TOP_PX = 184;
export const BAND_HEIGHT_PX = 576;

/** The finder gives each cell a logit, its sign's offset in x and y, and its log width and height. */
export const CELL_PX = 16;
export const CELL_VALUES = 5;
export const CELL_COLUMNS = FRAME_WIDTH_PX / CELL_PX;
export const CELL_ROWS = BAND_HEIGHT_PX / CELL_PX;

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
  // The end of a limit, which the finder misses too often for anything to rely on it.
  null,
];

/** Each model has one uint8 input and one float32 output, of these shapes. */
export const SIGN_TENSORS = {
  finder: {
    // Four pixels to a column, which is the same bytes and spares the model a copy.
    input: [1, BAND_HEIGHT_PX / 2, FRAME_WIDTH_PX / 4, CHANNELS * 4],
    output: [1, CELL_ROWS, CELL_COLUMNS, CELL_VALUES],
  },
  reader: { input: [1, CROP_PX, CROP_PX, CHANNELS], output: [1, SIGN_CLASSES.length] },
};

export type SignModelName = keyof typeof SIGN_TENSORS;
