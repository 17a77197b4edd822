import type { LatLon } from '@/utils/geo';

/** Metres east and north of the town's origin. */
export type Spot = readonly [x: number, y: number];

export const TOWN_NAME = 'Larkmoor';
/** In the open North Sea, so that no real place is mistaken for it. */
export const TOWN_ORIGIN: LatLon = { lat: 54.8, lon: 3.1 };
/** For its rules of the road: right-hand traffic and km/h. */
export const TOWN_COUNTRY = 'DE';

export const ROUNDABOUT = { x: 330, y: 210, radiusM: 20 };

export const JUNCTIONS = {
  northWest: [0, 420],
  north: [320, 450],
  northEast: [620, 470],
  west: [-20, 190],
  east: [640, 230],
  southWest: [10, -30],
  south: [340, -20],
  southEast: [660, -10],
  ringWest: [310, 210],
  ringSouth: [330, 190],
  ringEast: [350, 210],
  ringNorth: [330, 230],
  coastNorth: [780, 490],
  cape: [1500, 240],
  coastSouth: [820, -20],
} as const satisfies Record<string, Spot>;

export type Junction = keyof typeof JUNCTIONS;

export const TRAFFIC_LIGHTS: Junction[] = ['east', 'south'];

/** What lines the street. A `ring` is one-way. */
export type Setting = 'shops' | 'homes' | 'country' | 'ring';

/** A cubic Bézier curve from one junction to the next. */
export type StreetPlan = readonly [
  name: string,
  limitKmh: number,
  setting: Setting,
  from: Junction,
  firstControl: Spot,
  secondControl: Spot,
  to: Junction,
];

export const STREETS: StreetPlan[] = [
  ['Market Street', 50, 'shops', 'west', [100, 175], [200, 210], 'ringWest'],
  ['Market Street', 50, 'shops', 'ringEast', [450, 210], [540, 240], 'east'],
  ['Station Road', 50, 'shops', 'south', [345, 50], [330, 120], 'ringSouth'],
  ['Station Road', 50, 'shops', 'ringNorth', [330, 300], [310, 380], 'north'],
  ['Market Circle', 30, 'ring', 'ringWest', [310, 199], [319, 190], 'ringSouth'],
  ['Market Circle', 30, 'ring', 'ringSouth', [341, 190], [350, 199], 'ringEast'],
  ['Market Circle', 30, 'ring', 'ringEast', [350, 221], [341, 230], 'ringNorth'],
  ['Market Circle', 30, 'ring', 'ringNorth', [319, 230], [310, 221], 'ringWest'],
  ['School Lane', 30, 'homes', 'southWest', [15, 40], [-20, 120], 'west'],
  ['School Lane', 30, 'homes', 'west', [-20, 270], [5, 340], 'northWest'],
  ['Orchard Way', 30, 'homes', 'northWest', [110, 415], [210, 455], 'north'],
  ['Harbour Road', 50, 'homes', 'north', [420, 445], [520, 460], 'northEast'],
  ['Church Street', 30, 'homes', 'southEast', [665, 70], [645, 150], 'east'],
  ['Church Street', 30, 'homes', 'east', [635, 310], [630, 390], 'northEast'],
  ['Mill Road', 50, 'homes', 'southWest', [120, -40], [230, -25], 'south'],
  ['Mill Road', 50, 'homes', 'south', [450, -15], [550, 0], 'southEast'],
  ['Coast Road', 70, 'country', 'northEast', [670, 475], [730, 484], 'coastNorth'],
  ['Coast Road', 100, 'country', 'coastNorth', [1150, 535], [1500, 520], 'cape'],
  ['Coast Road', 100, 'country', 'cape', [1500, -40], [1150, -30], 'coastSouth'],
  ['Coast Road', 70, 'country', 'coastSouth', [770, -18], [710, -14], 'southEast'],
];

/** The round that the car drives while it has no destination. */
export const TOUR: Junction[] = [
  'west',
  'ringWest',
  'ringSouth',
  'ringEast',
  'east',
  'northEast',
  'coastNorth',
  'cape',
  'coastSouth',
  'southEast',
  'south',
  'southWest',
  'west',
];

/** Stands on the right of the way from `from` to `to`, `atM` along it. `kind` is an OSM tag. */
export type Landmark = {
  name: string;
  kind: readonly [key: string, value: string];
  from: Junction;
  to: Junction;
  atM: number;
};

export const LANDMARKS: Landmark[] = [
  { name: 'Corner Bakery', kind: ['shop', 'bakery'], from: 'west', to: 'ringWest', atM: 130 },
  { name: 'Town Hall', kind: ['amenity', 'townhall'], from: 'ringWest', to: 'west', atM: 110 },
  { name: 'Café Lärche', kind: ['amenity', 'cafe'], from: 'ringEast', to: 'east', atM: 140 },
  { name: 'Library', kind: ['amenity', 'library'], from: 'ringSouth', to: 'south', atM: 120 },
  {
    name: 'Railway Station',
    kind: ['railway', 'station'],
    from: 'ringNorth',
    to: 'north',
    atM: 140,
  },
  { name: 'Primary School', kind: ['amenity', 'school'], from: 'west', to: 'northWest', atM: 130 },
  { name: 'Orchard Clinic', kind: ['amenity', 'clinic'], from: 'north', to: 'northWest', atM: 170 },
  { name: 'Harbour Museum', kind: ['tourism', 'museum'], from: 'north', to: 'northEast', atM: 160 },
  { name: 'Mill Garage', kind: ['shop', 'car_repair'], from: 'southEast', to: 'south', atM: 150 },
  { name: 'Cape Hotel', kind: ['tourism', 'hotel'], from: 'cape', to: 'coastSouth', atM: 200 },
];
