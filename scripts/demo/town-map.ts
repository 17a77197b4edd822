import { mkdir, rename, writeFile } from 'node:fs/promises';

import { type Point, toLatLon } from '@/dev/town/plane';
import { BUILDINGS } from '@/dev/town/scenery';
import { coarseLine, ROADS } from '@/dev/town/streets';
import { type Junction, ROUNDABOUT, type Setting, type Spot, TOWN_NAME } from '@/dev/town/town';

import type { OsmObject, Tags } from '../../routing-server/osm.types';
import { encodeMap } from '../../routing-server/write-map';
import { cachePath } from '../lib/paths';

const HIGHWAYS: Record<Setting, string> = {
  shops: 'secondary',
  ring: 'secondary',
  homes: 'tertiary',
  country: 'primary',
};

/** Outlines, anticlockwise, which for a coastline puts the land inside. All keep clear of the streets. */
const GROUNDS: [tags: Tags, corners: Spot[]][] = [
  [
    { natural: 'coastline' },
    [
      [-420, 240],
      [-300, -260],
      [300, -330],
      [900, -200],
      [1560, -190],
      [1640, 250],
      [1560, 680],
      [860, 640],
      [560, 690],
      [520, 530],
      [380, 530],
      [330, 720],
      [-260, 700],
    ],
  ],
  [
    { leisure: 'park' },
    [
      [60, 30],
      [280, 35],
      [275, 145],
      [50, 130],
    ],
  ],
  [
    { natural: 'water' },
    [
      [130, 60],
      [220, 55],
      [225, 110],
      [150, 110],
    ],
  ],
  [
    { landuse: 'forest' },
    [
      [780, 110],
      [1050, 50],
      [1330, 130],
      [1300, 380],
      [1020, 340],
      [800, 410],
    ],
  ],
];

/** Cuts an outline's corners, again and again. */
function rounded(corners: Spot[], times = 3): Spot[] {
  const cut = corners.flatMap(([x, y], index) => {
    const [nextX, nextY] = corners[(index + 1) % corners.length];
    return [0.25, 0.75].map((share): Spot => [x + (nextX - x) * share, y + (nextY - y) * share]);
  });
  return times > 1 ? rounded(cut, times - 1) : cut;
}

function townObjects(): OsmObject[] {
  const objects: OsmObject[] = [];
  const addNode = (point: Point, tags?: Tags): number =>
    objects.push({ type: 'node', id: objects.length + 1, ...toLatLon(point), tags });

  const junctions = new Map<Junction, number>();
  const junctionId = (junction: Junction, point: Point): number => {
    const id = junctions.get(junction) ?? addNode(point);
    junctions.set(junction, id);
    return id;
  };

  for (const road of ROADS) {
    const ring = road.setting === 'ring';
    const line = coarseLine(road, ring ? 5 : 15);
    const refs = [
      junctionId(road.from, line[0]),
      ...line.slice(1, -1).map((point) => addNode(point)),
      junctionId(road.to, line[line.length - 1]),
    ];
    const tags = {
      highway: HIGHWAYS[road.setting],
      name: road.name,
      maxspeed: String(road.limitKmh),
      junction: ring ? 'roundabout' : undefined,
    };
    objects.push({ type: 'way', id: objects.length + 1, refs, tags });
  }

  for (const [tags, corners] of GROUNDS) {
    const refs = rounded(corners).map(([x, y]) => addNode({ x, y }));
    objects.push({ type: 'way', id: objects.length + 1, refs: [...refs, refs[0]], tags });
  }

  addNode({ x: ROUNDABOUT.x - 120, y: ROUNDABOUT.y }, { place: 'town', name: TOWN_NAME });
  for (const building of BUILDINGS) {
    const { leg, number, landmark } = building;
    addNode(building, {
      'addr:street': leg.name,
      'addr:housenumber': String(number),
      ...(landmark && { name: landmark.name, [landmark.kind[0]]: landmark.kind[1] }),
    });
  }
  return objects;
}

/** Writes the demo's town as an OpenStreetMap file, and returns its path. */
export async function writeTownMap(): Promise<string> {
  const path = cachePath('demo-town.osm.pbf');
  await mkdir(cachePath(), { recursive: true });
  // Another run may be reading the file.
  const unfinished = `${path}.${process.pid}`;
  await writeFile(unfinished, encodeMap(townObjects()));
  await rename(unfinished, path);
  return path;
}
