import { seededRandom } from '../seeded-random';
import { type Rgb, SIGHT_M, type View } from './view';
import { moved, type Point, type Pose, turnRad } from '../town/plane';
import { PAVEMENT_WIDTH_M } from '../town/scenery';
import { coarseLine, JUNCTION_REACH_M, LANE_WIDTH_M, LEGS, ROADS } from '../town/streets';
import { ROUNDABOUT, TRAFFIC_LIGHTS } from '../town/town';

const GRASS: Rgb = [104, 148, 72];
const HILLS: Rgb = [70, 112, 96];
const PAVEMENT: Rgb = [178, 174, 166];
const KERB: Rgb = [208, 205, 198];
const ASPHALT: Rgb = [76, 79, 85];
const MARKING: Rgb = [238, 238, 230];
const MARKING_SIGHT_M = 150;

const random = seededRandom(3);
const CLOUDS = Array.from({ length: 16 }, (_, index) => ({
  headingRad: ((index + random()) / 16) * 2 * Math.PI,
  rise: 0.1 + 0.42 * random() ** 1.5,
  size: 0.035 + 0.04 * random(),
}));

// Every patch winds the same way, so that those of one colour fill as one shape without seams.
function strip(a: Pose, b: Pose, leftM: number, rightM: number): Point[] {
  return [moved(a, 0, leftM), moved(b, 0, leftM), moved(b, 0, rightM), moved(a, 0, rightM)];
}

function strips(line: Pose[], leftM: number, rightM: number): Point[][] {
  return line.slice(1).map((pose, index) => strip(line[index], pose, leftM, rightM));
}

function disc(centre: Point, radiusM: number): Point[] {
  return Array.from({ length: 24 }, (_, index) =>
    moved({ ...centre, headingRad: (index / 12) * Math.PI }, radiusM, 0),
  );
}

/** The roads and junctions, widened by `extraM`. */
function surface(extraM: number, inCountry: boolean): Point[][] {
  const halfM = LANE_WIDTH_M + extraM;
  return ROADS.filter(({ setting }) => inCountry || setting !== 'country').flatMap((road) => [
    ...strips(coarseLine(road, road.setting === 'ring' ? 4 : 10), -halfM, halfM),
    ...(road.setting === 'country'
      ? []
      : [road.line[0], road.line[road.line.length - 1]].map((end) => disc(end, halfM + 3.5))),
  ]);
}

function markings(): Point[][] {
  const patches: Point[][] = [];
  for (const road of ROADS.filter(({ setting }) => setting !== 'ring')) {
    const { line, setting } = road;
    const country = setting === 'country';
    const [dashM, everyM] = country ? [4, 12] : [3, 8];
    const clearM = JUNCTION_REACH_M + 2;
    for (let metre = clearM; metre < line.length - clearM - dashM; metre += everyM) {
      patches.push(strip(line[metre], line[metre + dashM], -0.07, 0.07));
    }
    if (!country) continue;
    for (const edgeM of [0.25 - LANE_WIDTH_M, LANE_WIDTH_M - 0.25]) {
      const pieces = strips(coarseLine(road, 10), edgeM - 0.08, edgeM + 0.08);
      patches.push(...(road.limitKmh < 100 ? pieces.slice(1, -1) : pieces));
    }
  }
  for (const { line } of LEGS.filter(({ to }) => TRAFFIC_LIGHTS.includes(to))) {
    const stop = line[line.length - JUNCTION_REACH_M];
    patches.push(strip(stop, moved(stop, 0.5, 0), 0, LANE_WIDTH_M));
  }
  return patches;
}

const LAYERS: { color: Rgb; patches: Point[][]; sightM: number }[] = [
  { color: PAVEMENT, patches: surface(PAVEMENT_WIDTH_M + 0.6, false), sightM: SIGHT_M },
  { color: KERB, patches: surface(0.22, false), sightM: MARKING_SIGHT_M },
  { color: ASPHALT, patches: surface(0, true), sightM: SIGHT_M },
  { color: KERB, patches: [disc(ROUNDABOUT, ROUNDABOUT.radiusM - 3.4)], sightM: SIGHT_M },
  { color: GRASS, patches: [disc(ROUNDABOUT, ROUNDABOUT.radiusM - 4.2)], sightM: SIGHT_M },
  { color: MARKING, patches: markings(), sightM: MARKING_SIGHT_M },
];

export function drawSky(view: View): void {
  const { context, light, width, horizonPx, focalPx, headingRad } = view;
  // Flat bands cost a fraction of a gradient when there is no graphics card.
  const bandPx = 6;
  for (let top = 0; top < horizonPx; top += bandPx) {
    const low = Math.max(0, 1 - (horizonPx - top) / (0.5 * focalPx)) ** 2;
    const [r, g, b] = light.sky.map((value, i) =>
      Math.round(value + (light.haze[i] - value) * low),
    );
    context.fillStyle = `rgb(${r},${g},${b})`;
    context.fillRect(0, top, width, bandPx);
  }

  context.fillStyle = light.cloud;
  for (const cloud of CLOUDS) {
    const offRad = turnRad(headingRad, cloud.headingRad);
    if (Math.abs(offRad) > 0.8) continue;
    const x = width / 2 + Math.tan(offRad) * focalPx;
    const y = horizonPx - cloud.rise * focalPx;
    const size = cloud.size * focalPx;
    context.beginPath();
    context.roundRect(x - 1.5 * size, y - 0.4 * size, 3 * size, 0.4 * size, size);
    context.moveTo(x, y);
    context.arc(x - 0.45 * size, y - 0.5 * size, 0.48 * size, 0, 2 * Math.PI);
    context.moveTo(x, y);
    context.arc(x + 0.35 * size, y - 0.4 * size, 0.36 * size, 0, 2 * Math.PI);
    context.fill();
  }

  for (const [rise, phase, aheadM] of [
    [0.05, 0, SIGHT_M],
    [0.022, 2, SIGHT_M * 0.75],
  ]) {
    context.fillStyle = view.paint(HILLS, aheadM);
    context.beginPath();
    context.moveTo(0, horizonPx + 1);
    for (let x = 0; x <= width; x += width / 40) {
      const towards = headingRad + Math.atan((x - width / 2) / focalPx) + phase;
      const swell = 1 + 0.45 * Math.sin(5 * towards) + 0.25 * Math.sin(13 * towards + 1);
      context.lineTo(x, horizonPx - rise * swell * focalPx);
    }
    context.lineTo(width, horizonPx + 1);
    context.fill();
  }
}

export function drawGround(view: View): void {
  const { context, width, height, horizonPx } = view;
  const top = Math.floor(horizonPx);
  for (const [belowPx, aheadM] of [
    [0, 200],
    [4, 150],
    [8, 110],
    [13, 75],
    [20, 45],
  ]) {
    context.fillStyle = view.paint(GRASS, aheadM);
    context.fillRect(0, top + belowPx, width, belowPx < 20 ? 8 : height);
  }
  for (const { color, patches, sightM } of LAYERS) {
    const shown = patches.filter((patch) => {
      const corner = view.see(patch[0]);
      return corner.ahead < sightM && view.shows(corner, patch.length > 4 ? 36 : 18);
    });
    view.fill(
      view.paint(color, 10),
      shown.map((patch) => patch.map((corner) => view.see(corner))),
    );
  }
}
