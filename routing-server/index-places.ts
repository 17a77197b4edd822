import Database from 'better-sqlite3';

import { PLACE_INDEX_SCHEMA } from '@/features/routing/place-index';
import type { Box, LatLon } from '@/utils/geo';

import { indexWords } from './index-words';
import type { OsmObject } from './osm.types';
import { isCarRoad, namesOf, placeOf, rankOf, stateNamesOf } from './place-kinds';
import { tidyPlaces } from './tidy-places';

/** `roads` is an even sample, a point a road. */
export type MapSurvey = { places: number; roads: LatLon[]; box: Box };

const ROAD_SAMPLE_SIZE = 2000;

// Temporary tables spill to disk, so a country's nodes need not fit in memory.
const SCHEMA = `
  PRAGMA journal_mode = OFF;
  ${PLACE_INDEX_SCHEMA}
  CREATE TEMP TABLE found (id INTEGER PRIMARY KEY, lat REAL, lon REAL, rank REAL, names TEXT, properties TEXT);
  CREATE TEMP TABLE states (name TEXT PRIMARY KEY);
  CREATE TEMP TABLE node (id INTEGER PRIMARY KEY, lat REAL, lon REAL);
  CREATE TEMP TABLE way (id INTEGER PRIMARY KEY, lat REAL, lon REAL);
`;

/** Writes the map's towns, streets, addresses and named places to a new search index. */
export async function indexPlaces(
  blocks: AsyncIterable<OsmObject[]> | Iterable<OsmObject[]>,
  file: string,
): Promise<MapSurvey> {
  const db = new Database(file);
  try {
    db.exec(`${SCHEMA} BEGIN`);
    const survey = await collect(db, blocks);
    tidyPlaces(db);
    indexWords(db);
    db.exec('COMMIT; VACUUM');
    return survey;
  } finally {
    db.close();
  }
}

async function collect(
  db: Database.Database,
  blocks: AsyncIterable<OsmObject[]> | Iterable<OsmObject[]>,
): Promise<MapSurvey> {
  const addNode = db.prepare('INSERT OR REPLACE INTO node VALUES (?, ?, ?)');
  const addWay = db.prepare('INSERT OR REPLACE INTO way VALUES (?, ?, ?)');
  const node = db.prepare<[number], LatLon>('SELECT lat, lon FROM node WHERE id = ?');
  const way = db.prepare<[number], LatLon>('SELECT lat, lon FROM way WHERE id = ?');
  const addPlace = db.prepare('INSERT INTO found VALUES (NULL, ?, ?, ?, ?, ?)');
  const addState = db.prepare('INSERT OR IGNORE INTO states VALUES (?)');

  /** The middle of a line; halfway across an outline. */
  function positionOf(object: OsmObject): LatLon | undefined {
    if (object.type === 'node') return object;
    if (object.type === 'relation') {
      const outline = object.members.find(({ type, role }) => type === 'way' && role === 'outer');
      return outline && way.get(outline.ref);
    }
    const { refs } = object;
    const middle = node.get(refs[refs.length >> 1]);
    const first = refs[0] === refs.at(-1) && !object.tags?.highway && node.get(refs[0]);
    return middle && first
      ? { lat: (first.lat + middle.lat) / 2, lon: (first.lon + middle.lon) / 2 }
      : middle;
  }

  const box = { west: 180, south: 90, east: -180, north: -90 };
  let roads: LatLon[] = [];
  let roadCount = 0;
  let roadStride = 1;
  let places = 0;
  for await (const block of blocks) {
    for (const object of block) {
      // An extract names its state even where it cuts the border.
      if (object.tags) for (const name of stateNamesOf(object.tags)) addState.run(name);
      const at = positionOf(object);
      if (!at) continue;
      if (object.type === 'node') addNode.run(object.id, at.lat, at.lon);
      if (object.type === 'way') addWay.run(object.id, at.lat, at.lon);
      if (!object.tags) continue;

      if (object.type === 'way' && isCarRoad(object.tags)) {
        box.west = Math.min(box.west, at.lon);
        box.east = Math.max(box.east, at.lon);
        box.south = Math.min(box.south, at.lat);
        box.north = Math.max(box.north, at.lat);
        if (roadCount++ % roadStride === 0) roads.push(at);
        if (roads.length === ROAD_SAMPLE_SIZE) {
          roads = roads.filter((_, index) => index % 2 === 0);
          roadStride *= 2;
        }
      }

      const place = placeOf(object.tags);
      if (!place) continue;
      const properties = { ...place, osm_type: object.type[0].toUpperCase(), osm_id: object.id };
      const names = JSON.stringify(place.name ? namesOf(object.tags) : []);
      addPlace.run(at.lat, at.lon, rankOf(place), names, JSON.stringify(properties));
      places++;
    }
  }
  return { places, roads, box };
}
