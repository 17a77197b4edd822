import { parse } from 'csv-parse/sync';
import { basename } from 'node:path';

import type { Readings } from './read-folder';

export const MIN_CONFIDENCE = 0.8;
const UNREADABLE = -1;

export type Score = {
  right: number;
  wrong: number;
  missed: number;
  precision: number;
  recall: number;
};

/**
 * Matches each frame's confident readings one to one with its labelled limits, by number and by
 * unit. A frame that holds an unreadable or conditional sign is skipped.
 */
export function score(labelsCsv: string, readings: Readings): Score {
  const rows = parse<{ file: string; limit: string; unit: string }>(labelsCsv, { columns: true });
  let [right, wrong, missed] = [0, 0, 0];
  for (const file of new Set(rows.map((row) => row.file))) {
    const labels = rows.filter((row) => row.file === file);
    if (labels.some((label) => Number(label.limit) === UNREADABLE)) continue;

    const unmatched = labels.filter((label) => Number(label.limit) > 0);
    for (const { value, shape, confidence } of readings[basename(file)]) {
      if (confidence < MIN_CONFIDENCE) continue;
      const unit = shape === 'round' ? 'kmh' : 'mph';
      const index = unmatched.findIndex((it) => Number(it.limit) === value && it.unit === unit);
      if (index < 0) wrong++;
      else right += unmatched.splice(index, 1).length;
    }
    missed += unmatched.length;
  }
  return {
    right,
    wrong,
    missed,
    precision: right / (right + wrong),
    recall: right / (right + missed),
  };
}
