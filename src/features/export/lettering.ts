import font from './stamp-font.json';

const GLYPHS: Record<string, { advance: number; d: string } | undefined> = font.glyphs;
const LINE_EM = 1.1;
const BASELINE_EM = 0.88;

/** As wide as a digit, with no ink. */
export const FIGURE_SPACE = '\u2007';

function glyphOf(character: string): { advance: number; d: string } {
  const glyph = GLYPHS[character === FIGURE_SPACE ? '0' : character];
  if (!glyph) throw new Error(`The stamp's font has no "${character}"`);
  return character === FIGURE_SPACE ? { ...glyph, d: '' } : glyph;
}

export const linePx = (fontPx: number): number => Math.ceil(LINE_EM * fontPx);

/** Each character takes whole pixels, so that a digit looks the same wherever it stands. */
export function textWidthPx(text: string, fontPx: number): number {
  return Array.from(text).reduce(
    (sum, character) => sum + Math.ceil((glyphOf(character).advance * fontPx) / font.unitsPerEm),
    0,
  );
}

/** A line of text as SVG outlines, which every system draws alike. `x` and `y` are its upper left. */
export function lettering(
  text: string,
  fontPx: number,
  x: number,
  y: number,
  fill: string,
): string {
  const scale = (fontPx / font.unitsPerEm).toFixed(6);
  const baseline = y + Math.round(BASELINE_EM * fontPx);
  let left = x;
  let paths = '';
  for (const character of text) {
    const { d } = glyphOf(character);
    if (d)
      paths += `<path transform="matrix(${scale} 0 0 ${scale} ${left} ${baseline})" d="${d}"/>`;
    left += textWidthPx(character, fontPx);
  }
  return `<g fill="${fill}">${paths}</g>`;
}
