import { Resvg } from '@resvg/resvg-js';
import fc from 'fast-check';

import { inTown, TOWN_REGION } from '#test/regions';
import { Colors } from '@/constants/theme';
import { createPacer } from '@/utils/pacing';

import { drawStreets } from './street-drawing';
import { LABEL_FONTS, labelWidthPx, placeLabels, uprightDeg } from './street-labels';
import { streetMarkup } from './street-markup';
import { toPixel, viewAround } from './viewport';
import { openRegionFile } from '../../../scripts/lib/node-regions';

const SIZE = { width: 400, height: 400 };
let map;
beforeAll(async () => (map = (await openRegionFile(TOWN_REGION)).streets.get()));

const svgOf = (content, fill = '#000') =>
  `<svg xmlns="http://www.w3.org/2000/svg" width="400" height="400"><rect width="400" height="400" fill="${fill}"/>${content}</svg>`;

test.each([
  ['light', 0],
  ['dark', 0],
  ['light', 137],
])('in %s, turned by %d°, each thing is drawn where it lies', async (scheme, bearingDeg) => {
  const theme = Colors[scheme];
  const view = { ...viewAround(inTown(350, 300), SIZE, 900), bearingDeg };
  const { ground } = streetMarkup(await drawStreets(map, view), theme);
  const { pixels } = new Resvg(svgOf(ground, theme.mapLand), {
    font: { loadSystemFonts: false },
  }).render();
  const colourAt = (east, north) => {
    const { x, y } = toPixel(view, inTown(east, north));
    const at = 4 * (Math.floor(y) * SIZE.width + Math.floor(x));
    return `#${pixels
      .subarray(at, at + 3)
      .toString('hex')
      .toUpperCase()}`;
  };
  expect(colourAt(500, 226)).toBe(theme.mapMain);
  expect(colourAt(640, 230)).not.toBe(theme.mapLand);
  expect(colourAt(180, 85)).toBe(theme.mapWater);
  expect(colourAt(95, 80)).toBe(theme.mapGreen);
  expect(colourAt(480, 340)).toBe(theme.mapLand);
  // The sea, which the map gives only as a coastline.
  expect(colourAt(450, 680)).toBe(theme.mapWater);
});

test('a close view names the streets, and a wide one the town', async () => {
  const namesAt = async (spanM) =>
    (await drawStreets(map, viewAround(inTown(330, 210), SIZE, spanM))).labels.map(
      ({ text }) => text,
    );
  expect(await namesAt(500)).toEqual(expect.arrayContaining(['Market Street', 'Station Road']));
  expect(await namesAt(8000)).toEqual(['Larkmoor']);
});

test('only what is in view is drawn', async () => {
  const sizeAt = async (spanM) =>
    (await drawStreets(map, viewAround(inTown(500, 226), SIZE, spanM))).paths
      .filter(({ width }) => width)
      .map(({ d }) => d)
      .join('').length;
  expect(await sizeAt(60)).toBeLessThan((await sizeAt(1500)) / 4);
});

test.each([
  ['elsewhere', viewAround({ lat: 10, lon: 179.999 }, SIZE, 500)],
  ['the whole world', { ...SIZE, center: inTown(0, 0), scale: 1 }],
])('a view of %s has no streets', async (_, view) => {
  expect(await drawStreets(map, view)).toBeNull();
});

test('no two names touch, none leaves the view, and none is upside down', async () => {
  const label = fc.record({
    x: fc.integer({ min: -50, max: 450 }),
    y: fc.integer({ min: -50, max: 450 }),
    angleRad: fc.double({ min: -Math.PI, max: Math.PI, noNaN: true }),
    text: fc.stringMatching(/^[A-Z東]{1,20}$/),
    kind: fc.constantFrom('street', 'town'),
  });
  const spine = ({ x, y, angleRad, text, kind }) =>
    Array.from({ length: 41 }, (_, step) => {
      const px = labelWidthPx(text, kind) * (step / 40 - 0.5);
      return { x: x + px * Math.cos(angleRad), y: y + px * Math.sin(angleRad) };
    });
  const property = fc.asyncProperty(
    fc.array(label, { minLength: 30, maxLength: 60 }),
    async (all) => {
      const placed = await placeLabels([() => all], SIZE, createPacer());
      placed.forEach((one, index) => {
        expect(Math.abs(uprightDeg(one.angleRad))).toBeLessThanOrEqual(90);
        expect(spine(one).every(({ x, y }) => Math.min(x, y, 400 - x, 400 - y) > 5)).toBe(true);
        for (const other of placed.slice(index + 1)) {
          const gaps = spine(one).flatMap((a) =>
            spine(other).map((b) => Math.hypot(a.x - b.x, a.y - b.y)),
          );
          expect(Math.min(...gaps)).toBeGreaterThan(
            (LABEL_FONTS[one.kind].px + LABEL_FONTS[other.kind].px) / 2,
          );
        }
      });
    },
  );
  await fc.assert(property, { seed: 5, numRuns: 20 });
});

test('a name stays text in markup', () => {
  const labels = [{ x: 9, y: 9, angleRad: 0, kind: 'street', text: ']]></text><script>"A & B"' }];
  const { names } = streetMarkup({ transform: '', paths: [], labels }, Colors.light);
  expect(names).not.toContain('<script');
  expect(names).toContain('A & B');
  expect(() => new Resvg(svgOf(names), { font: { loadSystemFonts: false } })).not.toThrow();
});
