import { MAX_SIGNS } from './sign-boxes';
import { readSigns, readSignsAsync, type SignModels } from './sign-pipeline';
import {
  BAND_TOP_PX,
  CELL_COLUMNS,
  CELL_PX,
  CELL_ROWS,
  CELL_VALUES,
  CROP_PX,
  FRAME_HEIGHT_PX,
  FRAME_WIDTH_PX,
  SIGN_CLASSES,
} from './sign-tensors';

type Proposal = { x: number; y: number; size: number; logit: number };

function finderOutput(proposals: Proposal[]): ArrayBuffer {
  const cells = new Float32Array(CELL_COLUMNS * CELL_ROWS * CELL_VALUES).fill(-9);
  for (const { x, y: frameY, size, logit } of proposals) {
    const y = frameY - BAND_TOP_PX;
    const [column, row] = [Math.floor(x / CELL_PX), Math.floor(y / CELL_PX)];
    const logSize = Math.log(size / CELL_PX);
    cells.set(
      [logit, x / CELL_PX - column - 0.5, y / CELL_PX - row - 0.5, logSize, logSize],
      (row * CELL_COLUMNS + column) * CELL_VALUES,
    );
  }
  return cells.buffer;
}

/** Black, with squares of one level each. */
function frameWith(squares: { x: number; y: number; size: number; level: number }[]): ArrayBuffer {
  const pixels = new Uint8Array(FRAME_WIDTH_PX * FRAME_HEIGHT_PX * 3);
  for (const { x, y, size, level } of squares) {
    for (let row = y - size / 2; row < y + size / 2; row++) {
      const start = (row * FRAME_WIDTH_PX + x - size / 2) * 3;
      pixels.fill(level, start, start + size * 3);
    }
  }
  return pixels.buffer;
}

/** The reader answers with the class of the crop's middle level, reusing its buffer as a phone does. */
function standIns(proposals: Proposal[], confidence = 0.875) {
  const crops: Uint8Array[] = [];
  const answer = new Float32Array(SIGN_CLASSES.length);
  const models: SignModels = {
    finder: () => [finderOutput(proposals)],
    reader: (input) => {
      const crop = new Uint8Array(input);
      crops.push(crop);
      answer.fill((1 - confidence) / (answer.length - 1));
      answer[crop[((CROP_PX + 1) * CROP_PX * 3) / 2]] = confidence;
      return [answer.buffer];
    },
  };
  return { models, crops };
}

const near = { x: 1001, y: 403, size: 40, logit: 1, level: 10 };
const far = { x: 200, y: 500, size: 20, logit: 2, level: 42 };

test('reads each sign, the surest first, alike in both drivers', async () => {
  const { models } = standIns([near, far]);
  const frame = frameWith([near, far]);
  const expected = [
    { value: 85, shape: 'rectangular', confidence: 0.875 },
    { value: 50, shape: 'round', confidence: 0.875 },
  ];
  expect(readSigns(frame, models)).toEqual(expected);
  expect(
    await readSignsAsync(frame, {
      finder: async (input) => models.finder(input),
      reader: async (input) => models.reader(input),
    }),
  ).toEqual(expected);
});

test('the finder is given every other row of the band', () => {
  const frame = Uint8Array.from({ length: FRAME_WIDTH_PX * FRAME_HEIGHT_PX * 3 }, (_, at) =>
    Math.floor(at / (FRAME_WIDTH_PX * 3)),
  );
  const finder = jest.fn(() => [finderOutput([])]);
  readSigns(frame.buffer, { finder });
  const given = new Uint8Array(finder.mock.calls[0][0]);
  expect([given[0], given[FRAME_WIDTH_PX * 3], given.at(-1)]).toEqual([184, 186, 758 % 256]);
});

test('the crop is the box with an even margin', () => {
  const { models, crops } = standIns([near]);
  readSigns(frameWith([near]), models);
  const expected = Array.from({ length: CROP_PX ** 2 * 3 }, (_, index) => {
    const place = [Math.floor(index / 3) % CROP_PX, Math.floor(index / 3 / CROP_PX)];
    return place.every((at) => at >= 4 && at < 44) ? near.level : 0;
  });
  expect([...crops[0]]).toEqual(expected);
});

test('neighbouring cells that see one sign give one crop, at their mean', () => {
  const exact = standIns([near]);
  const split = standIns([-8, 8].map((shift) => ({ ...near, x: near.x + shift })));
  readSigns(frameWith([near]), exact.models);
  readSigns(frameWith([near]), split.models);
  expect(split.crops).toEqual(exact.crops);
});

test('a crop that is no limit, or a doubtful one, gives no reading', () => {
  expect(readSigns(frameWith([]), standIns([near]).models)).toEqual([]);
  expect(readSigns(frameWith([near]), standIns([near], 0.4).models)).toEqual([]);
});

test('only a doubtful box gets a second look, and the surer look counts', () => {
  const answers = [0.625, 0.75, 0.75, 0.625, 0.875];
  const reader = () => [Float32Array.of(0, answers.shift()).buffer];
  const read = () => readSigns(frameWith([]), { ...standIns([near]).models, reader })[0].confidence;
  expect([read(), read(), read(), answers]).toEqual([0.75, 0.75, 0.875, []]);
});

test('a faint box is read only if it is far away, and the best of them', () => {
  const read = (size) => {
    const faint = [300, 600].map((x) => ({ ...near, x, size, logit: -1.5 }));
    return readSigns(frameWith(faint), standIns(faint).models).length;
  };
  expect([read(18), read(60)]).toEqual([1, 0]);
});

test('the reader runs a bounded number of times', () => {
  const crowd = Array.from({ length: 20 }, (_, index) => ({ ...near, x: 30 + index * 60 }));
  const { models, crops } = standIns(crowd);
  readSigns(frameWith([]), models);
  expect(crops).toHaveLength(MAX_SIGNS);
});

test('a frame of the wrong size is refused', () => {
  expect(() => readSigns(new ArrayBuffer(12), standIns([]).models)).toThrow('not 12 bytes');
});
