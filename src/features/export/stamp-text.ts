import type { Size } from '@/features/map/viewport';

import font from './stamp-font.json';

type Glyph = { advance: number; outlines: number[][] };

const GLYPHS: Record<string, Glyph | undefined> = font.glyphs;
const LINE_EM = 1.1;
const BASELINE_EM = 0.88;
const SCANS_PER_PX = 5;
/** Grey and alpha. */
const BYTES_PER_PX = 2;

/** A picture of texts, one under the other. */
export type Sheet = { row: Size; pam: Uint8Array };

function glyphOf(character: string): Glyph {
  const glyph = GLYPHS[character];
  if (!glyph) throw new Error(`The stamp's font has no "${character}"`);
  return glyph;
}

function advancePx(character: string, fontPx: number): number {
  return Math.ceil((glyphOf(character).advance * fontPx) / font.unitsPerEm);
}

/** Where the outlines cross a level line, from left to right, and which way each runs. */
function crossings({ outlines }: Glyph, y: number): { x: number; winding: number }[] {
  const found = [];
  for (const points of outlines) {
    for (let to = 0, from = points.length - 2; to < points.length; from = to, to += 2) {
      const fromY = points[from + 1];
      const toY = points[to + 1];
      if (fromY <= y === toY <= y) continue;
      const x = points[from] + ((points[to] - points[from]) * (y - fromY)) / (toY - fromY);
      found.push({ x, winding: Math.sign(toY - fromY) });
    }
  }
  return found.sort((a, b) => a.x - b.x);
}

/** The glyph's pixel rows: white, with its coverage as alpha. */
function drawGlyph(character: string, fontPx: number, heightPx: number): Uint8Array[] {
  const glyph = glyphOf(character);
  const widthPx = advancePx(character, fontPx);
  const scale = fontPx / font.unitsPerEm;
  const baselinePx = Math.round(BASELINE_EM * fontPx);
  return Array.from({ length: heightPx }, (_, y) => {
    const coverage = new Float32Array(widthPx);
    for (let scan = 0; scan < SCANS_PER_PX; scan++) {
      const edges = crossings(glyph, (baselinePx - y - (scan + 0.5) / SCANS_PER_PX) / scale);
      let winding = 0;
      edges.forEach((edge, index) => {
        winding += edge.winding;
        if (winding === 0) return;
        const left = Math.max(0, edge.x * scale);
        const right = Math.min(widthPx, edges[index + 1].x * scale);
        for (let x = Math.floor(left); x < right; x++) {
          coverage[x] += Math.min(right, x + 1) - Math.max(left, x);
        }
      });
    }
    const row = new Uint8Array(widthPx * BYTES_PER_PX).fill(255);
    for (let x = 0; x < widthPx; x++) {
      row[x * BYTES_PER_PX + 1] = Math.round((255 * coverage[x]) / SCANS_PER_PX);
    }
    return row;
  });
}

/** Draws white texts on a clear ground as a PAM file, which FFmpeg reads and nothing has to compress. */
export function drawSheet(texts: string[], fontPx: number): Sheet {
  const widthOf = (text: string): number =>
    Array.from(text).reduce((sum, character) => sum + advancePx(character, fontPx), 0);
  const row = { width: Math.max(...texts.map(widthOf)), height: Math.ceil(LINE_EM * fontPx) };
  const header = new TextEncoder().encode(
    `P7\nWIDTH ${row.width}\nHEIGHT ${row.height * texts.length}\n` +
      'DEPTH 2\nMAXVAL 255\nTUPLTYPE GRAYSCALE_ALPHA\nENDHDR\n',
  );
  const stride = row.width * BYTES_PER_PX;
  const pam = new Uint8Array(header.length + stride * row.height * texts.length);
  pam.set(header);

  const drawn: Record<string, Uint8Array[]> = {};
  texts.forEach((text, index) => {
    let corner = header.length + index * row.height * stride;
    for (const character of text) {
      const pixels = (drawn[character] ??= drawGlyph(character, fontPx, row.height));
      for (let y = 0; y < row.height; y++) pam.set(pixels[y], corner + y * stride);
      corner += pixels[0].length;
    }
  });
  return { row, pam };
}
