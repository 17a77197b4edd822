import { Resvg } from '@resvg/resvg-js';
import { writeFileSync } from 'node:fs';
import { resolve } from 'node:path';

import { Colors } from '@/constants/theme';

import { ROOT } from '../lib/paths';

const { accent: RED, text: WHITE, background: BLACK, backgroundElement: GREY } = Colors.dark;

/** The record button, on a canvas from -50 to 50: its disc is a low sun with a road running to it. */
function mark(ink: string, sun: string): string {
  return `
    <clipPath id="disc"><circle r="27.5"/></clipPath>
    <mask id="lane">
      <rect x="-50" y="-50" width="100" height="100" fill="white"/>
      <path d="M-.5 4.6h1l.25 3h-1.5zM-.95 10h1.9l.4 5h-2.7zM-1.65 18.6h3.3l.8 10h-4.9z"/>
    </mask>
    <circle r="33.5" fill="none" stroke="${ink}" stroke-width="5"/>
    <g clip-path="url(#disc)">
      <rect x="-30" y="-30" width="60" height="30" fill="${sun}"/>
      <path d="M-4 2.5h8L30 30h-60z" fill="${ink}" mask="url(#lane)"/>
    </g>`;
}

const scaled = (factor: number, art: string): string =>
  `<g transform="scale(${factor})">${art}</g>`;

const ground = (radius: number): string => `
  <linearGradient id="dusk" x2="0" y2="1">
    <stop stop-color="${GREY}"/><stop offset="1" stop-color="${BLACK}"/>
  </linearGradient>
  <rect x="-50" y="-50" width="100" height="100" rx="${radius}" fill="url(#dusk)"/>`;

/** Android shows the middle two thirds of an adaptive icon. */
const ADAPTIVE_SCALE = 2 / 3;

const PICTURES: Record<string, [sizePx: number, art: string]> = {
  icon: [1024, ground(0) + mark(WHITE, RED)],
  'adaptive-icon': [432, scaled(ADAPTIVE_SCALE, mark(WHITE, RED))],
  'monochrome-icon': [432, scaled(ADAPTIVE_SCALE, mark(WHITE, WHITE))],
  'notification-icon': [96, scaled(1.3, mark(WHITE, WHITE))],
  'shortcut-icon': [432, `<circle r="15" fill="${RED}"/>`],
  splash: [640, scaled(1.1, mark(WHITE, RED))],
  favicon: [96, ground(22) + scaled(1.2, mark(WHITE, RED))],
};

export function writeIcons(): void {
  for (const [name, [sizePx, art]] of Object.entries(PICTURES)) {
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="-50 -50 100 100" width="${sizePx}" height="${sizePx}">${art}</svg>`;
    const picture = new Resvg(svg, { font: { loadSystemFonts: false } }).render();
    writeFileSync(resolve(ROOT, `assets/images/${name}.png`), picture.asPng());
  }
}
