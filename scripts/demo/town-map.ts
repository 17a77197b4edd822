import { mkdir, rename, writeFile } from 'node:fs/promises';

import { type Point, toLatLon } from '@/dev/town/plane';
import { BUILDINGS } from '@/dev/town/scenery';
import { coarseLine, ROADS } from '@/dev/town/streets';
import { type Junction, ROUNDABOUT, type Setting, TOWN_NAME } from '@/dev/town/town';

import type { OsmObject, Tags } from '../../routing-server/osm.types';
import { encodeMap } from '../../routing-server/write-map';
import { cachePath } from '../lib/paths';

const HIGHWAYS: Record<Setting, string> = {
  shops: 'secondary',
  ring: 'secondary',
  homes: 'tertiary',
  country: 'primary',
};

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
