import type { Region } from './sign-resample';
import { type Area, CELL_PX, CELL_VALUES, CROP_MARGIN, FRAME_WIDTH_PX } from './sign-tensors';

/** In frame pixels, with the finder's logit. */
type SignBox = Region & { logit: number };

/** Far and dark signs are faint. Below this, nearly all boxes are leaves and windows. */
const MIN_LOGIT = -1.5;

/** Bounds a frame's work: each box costs a crop in JavaScript and a run of the reader. */
export const MAX_SIGNS = 6;

export function isSameSign(one: Region, other: Region): boolean {
  'worklet';
  return (
    Math.abs(one.x - other.x) * 2 < Math.max(one.width, other.width) &&
    Math.abs(one.y - other.y) * 2 < Math.max(one.height, other.height)
  );
}

/** Several cells see each sign, and their mean frames it better than the surest one alone. */
function averaged(best: SignBox, proposed: SignBox[]): SignBox {
  'worklet';
  const views = proposed.filter((box) => isSameSign(best, box));
  const weights = views.map((box) => 1 / (1 + Math.exp(-box.logit)));
  const total = weights.reduce((sum, weight) => sum + weight, 0);
  const mean = (key: keyof SignBox) =>
    views.reduce((sum, box, index) => sum + box[key] * weights[index], 0) / total;
  return { ...best, x: mean('x'), y: mean('y'), width: mean('width'), height: mean('height') };
}

/** A sign that is leaving the picture loses figures, and what is left of 120 reads as 20. */
function isWhole(box: SignBox): boolean {
  'worklet';
  return Math.min(box.x, FRAME_WIDTH_PX - box.x) > (box.width * CROP_MARGIN) / 2;
}

/** The finder's likeliest boxes, best first and one for each sign. */
export function decodeBoxes(finderOutput: ArrayBuffer, area: Area): SignBox[] {
  'worklet';
  const cells = new Float32Array(finderOutput);
  const columns = area.width / CELL_PX;
  const proposed: SignBox[] = [];
  for (let at = 0; at < cells.length; at += CELL_VALUES) {
    if (cells[at] > MIN_LOGIT) {
      const cell = at / CELL_VALUES;
      proposed.push({
        x: area.left + ((cell % columns) + 0.5 + cells[at + 1]) * CELL_PX,
        y: area.top + (Math.floor(cell / columns) + 0.5 + cells[at + 2]) * CELL_PX,
        width: Math.exp(cells[at + 3]) * CELL_PX,
        height: Math.exp(cells[at + 4]) * CELL_PX,
        logit: cells[at],
      });
    }
  }
  proposed.sort((one, other) => other.logit - one.logit);

  const kept: SignBox[] = [];
  for (const box of proposed) {
    if (kept.length === MAX_SIGNS) break;
    if (!kept.some((better) => isSameSign(better, box))) kept.push(box);
  }
  return kept.map((best) => averaged(best, proposed)).filter(isWhole);
}
