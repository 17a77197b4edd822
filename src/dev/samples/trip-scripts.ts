import type { Clip } from '@/db/schema';

import type { Incident } from '../drive/car';
import type { LIGHTS } from '../picture/view';
import type { Junction } from '../town/town';

/** All times are seconds from the start of the trip. */
export type TripScript = {
  id: string;
  daysAgo: number;
  startsAt: { hour: number; minute: number };
  light: keyof typeof LIGHTS;
  through: Junction[];
  start: { atM: number; speedMps: number };
  clips: (Pick<Clip, 'endReason'> & { fromSec: number; toSec: number })[];
  incidents: { atSec: number; incident: Incident }[];
  snapshotsSec: number[];
  speedingSec?: [from: number, to: number];
  noGpsSec?: [from: number, to: number];
};

/** Newest first, the order in which they are made. */
export const TRIP_SCRIPTS: TripScript[] = [
  {
    id: 'sample-crash',
    daysAgo: 1,
    startsAt: { hour: 17, minute: 42 },
    light: 'evening',
    through: ['north', 'ringNorth', 'ringWest', 'west', 'northWest'],
    start: { atM: 30, speedMps: 12 },
    clips: [
      { fromSec: 0, toSec: 14, endReason: 'interruption' },
      { fromSec: 20, toSec: 45, endReason: 'stop' },
    ],
    incidents: [{ atSec: 36, incident: 'crash' }],
    snapshotsSec: [42],
  },
  {
    id: 'sample-coast',
    daysAgo: 2,
    startsAt: { hour: 8, minute: 15 },
    light: 'day',
    through: ['north', 'northEast', 'coastNorth', 'cape', 'coastSouth', 'southEast'],
    start: { atM: 170, speedMps: 13 },
    clips: [
      { fromSec: 0, toSec: 60, endReason: 'length' },
      { fromSec: 60, toSec: 80, endReason: 'stop' },
    ],
    incidents: [],
    snapshotsSec: [24],
    speedingSec: [34, 54],
    noGpsSec: [66, 74],
  },
  {
    id: 'sample-school',
    daysAgo: 6,
    startsAt: { hour: 12, minute: 30 },
    light: 'overcast',
    through: ['south', 'southWest', 'west', 'northWest'],
    start: { atM: 170, speedMps: 13 },
    clips: [{ fromSec: 0, toSec: 32, endReason: 'stop' }],
    incidents: [{ atSec: 23, incident: 'brake' }],
    snapshotsSec: [],
  },
];
