import { Overlay } from '@/constants/theme';
import type { StampLine } from '@/device/export/film.types';
import type { Pixel } from '@/features/map/viewport';
import type { Pausable } from '@/utils/pacing';

import { FIGURE_SPACE, lettering, linePx, textWidthPx } from './lettering';
import { picture } from './overlay-shapes';

/** The first rows of every sheet. */
const DIGITS = Array.from('0123456789');
const BLANK_ROW = DIGITS.length;

/** Texts that differ in their digits alone: `fixed` is what they share, with spaces for the rest. */
type Form = { fixed: string[]; row: number };

/**
 * Draws a line that changes, such as a clock, with one small sheet: the ten digits, and each form
 * of the line once. One cell shows the form, and one more each digit that changes.
 */
export function* stampLine(texts: string[], fontPx: number, { x, y }: Pixel): Pausable<StampLine> {
  const forms = new Map<string, Form>();
  const formOf: Form[] = [];
  for (const [index, text] of texts.entries()) {
    if (text === texts[index - 1]) {
      formOf.push(formOf[index - 1]);
      continue;
    }
    const key = text.replace(/\d/g, '0');
    const form = forms.get(key) ?? { fixed: text.split(''), row: BLANK_ROW + 1 + forms.size };
    forms.set(key, form);
    for (let at = 0; at < text.length; at++)
      if (form.fixed[at] !== text[at]) form.fixed[at] = FIGURE_SPACE;
    formOf.push(form);
    yield;
  }

  /** By a digit's distance from the left: which character it is in each form that has one there. */
  const columns = new Map<number, Map<Form, number>>();
  for (const form of forms.values()) {
    form.fixed.forEach((character, at) => {
      if (character !== FIGURE_SPACE) return;
      const left = textWidthPx(form.fixed.slice(0, at).join(''), fontPx);
      columns.set(left, (columns.get(left) ?? new Map()).set(form, at));
    });
    yield;
  }

  const rows = [...DIGITS, '', ...Array.from(forms.values(), ({ fixed }) => fixed.join(''))];
  const width = Math.max(...rows.map((row) => textWidthPx(row, fontPx)));
  const cells = [{ x, y, width, rows: formOf.map(({ row }) => row) }];
  for (const [left, places] of columns) {
    const digits = texts.map((text, index) =>
      Number(text[places.get(formOf[index]) ?? -1] ?? BLANK_ROW),
    );
    cells.push({ x: x + left, y, width: textWidthPx('0', fontPx), rows: digits });
    yield;
  }
  const rowPx = linePx(fontPx);
  // A spare row of pixels between two keeps one from showing in the other when a phone rescales the sheet.
  const pitchPx = rowPx + 1;
  const shapes = rows.map((row, index) => lettering(row, fontPx, 0, index * pitchPx, Overlay.text));
  return {
    sheet: picture({ width, height: rows.length * pitchPx }, shapes.join('')),
    rowPx: pitchPx,
    cells,
  };
}
