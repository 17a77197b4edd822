import { seededRandom } from '../seeded-random';
import { apartM, moved, type Point, type Pose, turned } from './plane';
import {
  coarseLine,
  JUNCTION_REACH_M,
  LANE_WIDTH_M,
  type Leg,
  legBetween,
  LEGS,
  ROADS,
  SIGN_AT_M,
} from './streets';
import { LANDMARKS, type Landmark, ROUNDABOUT, TRAFFIC_LIGHTS } from './town';

/** Its pose is the middle of its footprint, heading along the street that lies to its left. */
export type Building = Pose & {
  kind: 'building';
  lengthM: number;
  depthM: number;
  floors: number;
  shopFront: boolean;
  /** From 0 to 1: picks its colours. */
  look: number;
  leg: Leg;
  number: number;
  landmark?: Landmark;
};
export type Tree = Point & { kind: 'tree'; heightM: number; look: number };
export type Sign = Pose & { kind: 'sign'; limitKmh: number; diameterM: number };
export type Fixture = Pose & { kind: 'lamp' | 'post' | 'light'; leg: Leg };
export type Thing = Building | Tree | Sign | Fixture;

export const PAVEMENT_WIDTH_M = 2.6;

const KERB_M = LANE_WIDTH_M;
const ROAD_POINTS = ROADS.flatMap((road) => coarseLine(road, 4));
const random = seededRandom(7);
const within = (low: number, high: number): number => low + (high - low) * random();

function buildingsAlong(leg: Leg): Building[] {
  const shops = leg.setting === 'shops';
  const firstNumber = (ROADS.includes(leg) ? 1 : 2) + 50 * namesakesBefore(leg);
  const built = shops || leg.setting === 'homes';
  const landmark = LANDMARKS.find(({ from, to }) => legBetween(from, to) === leg);
  const buildings: Building[] = [];
  // Corner plots go to one of the two streets, so that buildings never overlap.
  for (let startM = 36; startM < leg.line.length - 42;) {
    const lengthM = shops ? within(12, 18) : within(10, 13);
    const endM = startM + lengthM + (shops ? within(0.2, 1.5) : within(5, 9));
    const here = landmark && landmark.atM >= startM && landmark.atM < endM ? landmark : undefined;
    const depthM = within(8, 10);
    const setBackM = KERB_M + PAVEMENT_WIDTH_M + (shops ? 0.6 : 5);
    if (built || here) {
      buildings.push({
        ...moved(leg.line[Math.round(startM + lengthM / 2)], 0, setBackM + depthM / 2),
        kind: 'building',
        lengthM,
        depthM,
        floors: Math.floor(shops ? within(2, 4.6) : within(1.5, 3)),
        shopFront: here !== undefined || (shops && random() < 0.7),
        look: random(),
        leg,
        number: firstNumber + 2 * buildings.length,
        landmark: here,
      });
    }
    startM = endM;
  }
  return buildings;
}

/** A street of several stretches numbers each from the next fifty. */
function namesakesBefore({ name, from, to }: Leg): number {
  return ROADS.filter((road) => road.name === name).findIndex((road) =>
    [road.from, road.to].every((end) => end === from || end === to),
  );
}

export const BUILDINGS: Building[] = LEGS.flatMap(buildingsAlong);

function treesAlong({ line, setting }: Leg): Tree[] {
  const [nearM, farM] = setting === 'country' ? [11, 70] : [9, 40];
  return line
    .filter((_, metre) => metre % (setting === 'shops' ? 12 : 6) === 0)
    .map((pose) => moved(pose, 0, nearM + (farM - nearM) * random() ** 2))
    .filter((spot) => ROAD_POINTS.every((road) => apartM(road, spot) > 8.5))
    .filter((spot) => BUILDINGS.every((house) => apartM(house, spot) > house.lengthM / 2 + 3))
    .map(({ x, y }) => ({ kind: 'tree', x, y, heightM: within(6, 12), look: random() }));
}

function furnitureAlong(leg: Leg): Thing[] {
  const { line, limitKmh, setting } = leg;
  if (setting === 'ring') return [];
  const country = setting === 'country';
  // Oversized, so that a sign is legible for over a second at its street's speed.
  const diameterM = country ? 2.1 : 1.4;
  const beside = (metre: number, gapM: number): Pose => moved(line[metre], 0, KERB_M + gapM);
  const things: Thing[] = [
    { ...beside(SIGN_AT_M, diameterM / 2 + 0.2), kind: 'sign', limitKmh, diameterM },
  ];
  for (let metre = SIGN_AT_M + 25; metre < line.length - 25; metre += country ? 25 : 45) {
    things.push({ ...beside(metre, country ? 1 : 0.5), kind: country ? 'post' : 'lamp', leg });
  }
  if (TRAFFIC_LIGHTS.includes(leg.to)) {
    things.push({ ...beside(line.length - JUNCTION_REACH_M + 2, 0.5), kind: 'light', leg });
  }
  return things;
}

const ISLAND_TREES = [0, 1, 2].map((index): Tree => {
  const { x, y } = moved(turned({ ...ROUNDABOUT, headingRad: 0.5 }, index * 2.1), 5, 0);
  return { kind: 'tree', x, y, heightM: 8 + index, look: index / 3 };
});

export const SCENERY: Thing[] = [
  ...BUILDINGS,
  ...ISLAND_TREES,
  ...LEGS.flatMap(treesAlong),
  ...LEGS.flatMap(furnitureAlong),
];
