import { MAX_SIGNS } from './sign-boxes';
import { readSigns, readSignsAsync } from './sign-pipeline';
import {
  CELL_PX,
  CELL_VALUES,
  CROP_PX,
  FINDER_AREAS,
  FRAME_HEIGHT_PX,
  FRAME_WIDTH_PX,
  SIGN_CLASSES,
} from './sign-tensors';

function finderOutput(finder, proposals) {
  const { left, top, width, height } = FINDER_AREAS[finder];
  const cells = new Float32Array((width * height * CELL_VALUES) / CELL_PX ** 2).fill(-9);
  for (const { size, logit, ...centre } of proposals) {
    const [x, y] = [(centre.x - left) / CELL_PX, (centre.y - top) / CELL_PX];
    const logSize = Math.log(size / CELL_PX);
    cells.set(
      [logit, (x % 1) - 0.5, (y % 1) - 0.5, logSize, logSize],
      ((Math.floor(y) * width) / CELL_PX + Math.floor(x)) * CELL_VALUES,
    );
  }
  return cells.buffer;
}

/** Black, with squares of one level each. */
function frameWith(squares, finder = 'landscape-finder') {
  const pixels = new Uint8Array(FRAME_WIDTH_PX * FRAME_HEIGHT_PX * 3);
  for (const { x, y, size, level } of squares) {
    for (let row = y - size / 2; row < y + size / 2; row++) {
      const start = (row * FRAME_WIDTH_PX + x - size / 2) * 3;
      pixels.fill(level, start, start + size * 3);
    }
  }
  return { pixels: pixels.buffer, finder };
}

/**
 * The reader answers with the class of the crop's middle level, reusing its buffer as a phone does.
 * `looks` gives the confidence and correction of its answers in turn.
 */
function standIns(proposals, looks = []) {
  const crops = [];
  const answer = new Float32Array(SIGN_CLASSES.length + 4);
  function run(name, input) {
    if (name !== 'reader') return [finderOutput(name, proposals)];
    const { confidence = 0.875, correction = [0, 0, 0, 0] } = looks[crops.length] ?? {};
    const crop = new Uint8Array(input);
    crops.push(crop);
    answer.fill((1 - confidence) / (SIGN_CLASSES.length - 1));
    answer[crop[((CROP_PX + 1) * CROP_PX * 3) / 2]] = confidence;
    answer.set(correction, SIGN_CLASSES.length);
    return [answer.buffer];
  }
  return { run, crops };
}

const near = { x: 801, y: 403, size: 40, logit: 1, level: 10 };
const far = { x: 200, y: 500, size: 20, logit: 2, level: 42 };

const NEAR_CROP = Uint8Array.from({ length: CROP_PX ** 2 * 3 }, (_, index) => {
  const place = [Math.floor(index / 3) % CROP_PX, Math.floor(index / 3 / CROP_PX)];
  return place.every((at) => at >= 4 && at < 44) ? near.level : 0;
});

test('reads each sign, the surest first, alike in both drivers', async () => {
  const { run } = standIns([near, far]);
  const frame = frameWith([near, far]);
  const expected = [
    { value: 85, shape: 'rectangular', confidence: 0.875 },
    { value: 50, shape: 'round', confidence: 0.875 },
  ];
  expect(readSigns(frame, run)).toEqual(expected);
  expect(await readSignsAsync(frame, async (name, input) => run(name, input))).toEqual(expected);
});

test.each([
  ['landscape-finder', 1280, [0, 184], [0, 186], [1279, 758]],
  ['portrait-finder', 576, [352, 0], [352, 2], [927, 766]],
])('the %s is given every other row of its area', (finder, width, ...corners) => {
  const dots = corners.map(([x, y], at) => ({ x: x + 0.5, y: y + 0.5, size: 1, level: at + 1 }));
  const run = jest.fn(standIns([]).run);
  readSigns(frameWith(dots, finder), run);
  const given = new Uint8Array(run.mock.calls[0][1]);
  expect([given[0], given[width * 3], given.at(-1)]).toEqual([1, 2, 3]);
});

test.each(Object.keys(FINDER_AREAS))('a crop is the %s’s box with an even margin', (finder) => {
  const { run, crops } = standIns([near]);
  readSigns(frameWith([near], finder), run);
  expect(crops).toEqual([NEAR_CROP]);
});

test('neighbouring cells that see one sign give one crop, at their mean', () => {
  const { run, crops } = standIns([-8, 8].map((shift) => ({ ...near, x: near.x + shift })));
  readSigns(frameWith([near]), run);
  expect(crops).toEqual([NEAR_CROP]);
});

test('a crop that is no limit, or a doubtful one, gives no reading', () => {
  const doubtful = [{ confidence: 0.4 }, { confidence: 0.4 }];
  expect(readSigns(frameWith([]), standIns([near]).run)).toEqual([]);
  expect(readSigns(frameWith([near]), standIns([near], doubtful).run)).toEqual([]);
});

test.each([
  [[0.625, 0.75], 0.75],
  [[0.75, 0.625], 0.75],
  [[0.875], 0.875],
])('only a doubtful box gets a second look: %j gives %d', (confidences, expected) => {
  const looks = confidences.map((confidence) => ({ confidence }));
  const { run, crops } = standIns([near], looks);
  expect(readSigns(frameWith([near]), run)).toMatchObject([{ confidence: expected }]);
  expect(crops).toHaveLength(looks.length);
});

test('the second look is at the box as the reader corrected it', () => {
  const slipped = { ...near, x: near.x - 4, y: near.y + 8, size: 32 };
  const correction = [4 / 32, -8 / 32, Math.log(40 / 32), Math.log(40 / 32)];
  const { run, crops } = standIns([slipped], [{ confidence: 0.6, correction }]);
  readSigns(frameWith([near]), run);
  expect(crops[0]).not.toEqual(NEAR_CROP);
  expect(crops[1]).toEqual(NEAR_CROP);
});

test('two boxes that are corrected onto one sign give one reading', () => {
  const halves = [-12, 12].map((shift) => ({ ...near, y: near.y + shift, size: 20 }));
  const looks = [0.6, -0.6].map((dy) => ({ correction: [0, dy, Math.LN2, Math.LN2] }));
  const { run, crops } = standIns(halves, looks);
  expect(readSigns(frameWith([near]), run)).toMatchObject([{ value: 50 }]);
  expect(crops).toHaveLength(2);
});

test('faint boxes are read, and the faintest are not', () => {
  const read = (logit) => {
    const faint = [near, far].map((sign) => ({ ...sign, logit }));
    return readSigns(frameWith(faint), standIns(faint).run).length;
  };
  expect([read(-1.4), read(-1.6)]).toEqual([2, 0]);
});

test('the reader runs a bounded number of times', () => {
  const crowd = Array.from({ length: 20 }, (_, index) => ({ ...near, x: 30 + index * 60 }));
  const { run, crops } = standIns(crowd);
  readSigns(frameWith([]), run);
  expect(crops).toHaveLength(MAX_SIGNS);
});

test('a frame of the wrong size is refused', () => {
  const frame = { ...frameWith([]), pixels: new ArrayBuffer(12) };
  expect(() => readSigns(frame, standIns([]).run)).toThrow('not 12 bytes');
});
