// Roads and signs for tests and the benchmark. The lettering is drawn here stroke by stroke, so it
// is the same on every machine and is none of the typefaces that the models were trained on.
import { Resvg } from '@resvg/resvg-js';

import { rgbFromRgba } from '@/device/signs/sign-frame';
import type { RgbImage } from '@/device/signs/sign-resample';

/** Paths on a grid 10 wide and 20 high. */
const GLYPHS: Record<string, string> = {
  0: 'M0 6C0-2 10-2 10 6V14C10 22 0 22 0 14Z',
  1: 'M2 4L7 0V20',
  2: 'M0 4C1-2 11-1 10 6C9 10 4 14 0 20H10',
  3: 'M0 3C3-3 14 1 8 8L4 9.5C14 9 11 25 0 18',
  4: 'M8 20V0L0 14H11',
  5: 'M9.5 0H1.5L.5 9C13 3 14 26 0 18',
  6: 'M8 0C2 1 0 8 0 14C0 22 10 22 10 14C10 7 2 7 0 13',
  7: 'M0 0H10L3 20',
  8: 'M5 9C-1 9-1 0 5 0S11 9 5 9S-2 20 5 20S11 9 5 9',
  9: 'M2 20C8 19 10 12 10 6C10-2 0-2 0 6C0 13 8 13 10 7',
  '.': 'M5 17V21',
  A: 'M0 20L5 0L10 20M2 13H8',
  U: 'M0 0V14C0 22 10 22 10 14V0',
  X: 'M0 0L10 20M10 0L0 20',
  D: 'M0 0V20H3C12 20 12 0 3 0Z',
  E: 'M10 0H0V20H10M0 10H8',
  I: 'M5 0V20',
  L: 'M0 0V20H10',
  M: 'M-1 20V0L5 14L11 0V20',
  P: 'M0 20V0H4C12 0 12 11 4 11H0',
  S: 'M10 3C6-4-6 3 4 9.5C17 15 5 25 0 17',
  T: 'M0 0H10M5 0V20',
  m: 'M0 20V9H8L10 11V20M5 9V20',
  t: 'M4 3V18L8 20M1 8H8',
};
const GLYPH_ADVANCE = 15;

/** Centred on x = 0, in a sign that is 100 wide. */
function lettering(text: string, y: number, width: number, height: number, ink = '#111'): string {
  const natural = text.length * GLYPH_ADVANCE - 5;
  const paths = [...text].map(
    (glyph, index) =>
      `<path transform="translate(${index * GLYPH_ADVANCE})" d="${GLYPHS[glyph]}"/>`,
  );
  const scale = `${width / natural} ${height / 20}`;
  return `<g transform="translate(${-width / 2} ${y - height / 2}) scale(${scale})" fill="none"
    stroke="${ink}" stroke-width="3" stroke-linejoin="round">${paths.join('')}</g>`;
}

const figures = (text: string, ink?: string) =>
  lettering(text, 0, [18, 46, 60, 62][text.length - 1], text.length > 2 ? 30 : 36, ink);

const ring = (ground = '#fff') =>
  `<circle r="50" fill="#c8102e"/><circle r="39" fill="${ground}"/>`;

const american = (value: number) =>
  lettering('SPEED', -40, 72, 15) +
  lettering('LIMIT', -14, 62, 15) +
  lettering(String(value), 28, 62, 38);

const canadian = (value: number) =>
  lettering('MAXIMUM', -32, 78, 16) + lettering(String(value), 20, value < 100 ? 66 : 76, 50);

export const SIGNS = {
  round: (value: number, ground?: string): string => ring(ground) + figures(String(value)),
  rectangular: (value: number): string =>
    `<rect x="-50" y="-63" width="100" height="126" rx="6" fill="#fff"/>
     <rect x="-46" y="-59" width="92" height="118" rx="5" fill="none" stroke="#111" stroke-width="2.5"/>
     ${value > 85 ? canadian(value) : american(value)}`,
  weightLimit: (tonnes: number): string => ring() + figures(`${tonnes}t`),
  /** The number, with a smaller unit at its foot or its head. */
  measure: (number: number, unit: string, unitShare: number, raised = false): string => {
    const [width, unitHeight] = [number < 10 ? 18 : 42, 34 * unitShare];
    const unitWidth = unitHeight * (unit === 'm' ? 0.6 : 0.45);
    const unitY = ((34 - unitHeight) / 2) * (raised ? -1 : 1);
    const at = (x: number, paths: string) => `<g transform="translate(${x})">${paths}</g>`;
    return (
      ring() +
      at(-unitWidth / 2 - 2, lettering(String(number), 0, width, 34)) +
      at(width / 2 + 3, lettering(unit, unitY, unitWidth, unitHeight))
    );
  },
  minimumSpeed: (value: number): string =>
    `<circle r="50" fill="#fff"/><circle r="48" fill="#1550a8"/>${figures(String(value), '#fff')}`,
  heightLimit: (metres: number): string =>
    `${ring()}${lettering(`${metres}m`, 0, 60, 24)}<path d="M-9-38H9L0-23ZM-9 38H9L0 23Z"/>`,
  endOfLimit: (value: number): string =>
    `<circle r="49" fill="#fff" stroke="#111" stroke-width="2"/>${figures(String(value), '#888')}
     <path d="M29-39L-39 29M34-34L-34 34M39-29L-29 39" stroke="#111" stroke-width="2.5"/>`,
  endOfAllLimits: (leanDeg: number): string =>
    `<circle r="50" fill="#fff"/>
     <path transform="rotate(${leanDeg})" d="M0-49V49" stroke="#111" stroke-width="16"/>`,
  noParking: (): string =>
    `${ring('#1550a8')}<path d="M-30-30L30 30" stroke="#c8102e" stroke-width="10"/>`,
  routeShield: (route: number): string =>
    `<rect x="-50" y="-50" width="100" height="100" rx="6" fill="#111"/>
     <path d="M-34-46Q-17-38 0-46Q17-38 34-46L46-32Q38-12 46 12Q44 36 0 46Q-44 36-46 12Q-38-12-46-32Z"
       fill="#fff"/>${figures(String(route))}`,
};

/** A face from `SIGNS`, with its centre and width in pixels. */
export type PlacedSign = { face: string; x: number; y: number; width: number };

export function drawRoad(signs: PlacedSign[], width = 1280, height = 720): RgbImage {
  const posted = signs.map(
    (sign) => `<g transform="translate(${sign.x} ${sign.y}) scale(${sign.width / 100})">
      <rect x="-4" width="8" height="300" fill="#777"/>${sign.face}</g>`,
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
    <g transform="scale(${width / 100} ${height / 100})">
      <rect width="100" height="55" fill="#9cc4e8"/>
      <path d="M0 55V40Q15 30 30 48Q50 54 70 46Q88 28 100 38V55Z" fill="#3c5c3a"/>
      <rect y="55" width="100" height="45" fill="#6b8a4e"/>
      <path d="M48 55H52L95 100H5Z" fill="#4a4b50"/>
      <path d="M50 57V100" stroke="#eee" stroke-width=".5" stroke-dasharray="4 5"/>
    </g>${posted.join('')}</svg>`;
  const { pixels } = new Resvg(svg, { font: { loadSystemFonts: false } }).render();
  return { pixels: rgbFromRgba(pixels), width, height };
}
