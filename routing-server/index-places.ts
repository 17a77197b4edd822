import Database from 'better-sqlite3';

import type { PlaceProperties } from '@/features/routing/photon.types';
import { haversineM, type LatLon } from '@/utils/geo';

import type { Box, OsmObject } from './osm.types';
import { isCarRoad, namesOf, placeOf } from './place-kinds';
import { spellingsOf } from '../src/features/routing/words';

/** `roads` is an even sample, a point a road. */
export type MapSurvey = { places: number; roads: LatLon[]; box: Box };

const TOWN_REACH_DEG = 0.15;
const ROAD_SAMPLE_SIZE = 2000;
const PAGE_ROWS = 10_000;

// Temporary tables spill to disk, so a country's nodes need not fit in memory.
const SCHEMA = `
  PRAGMA journal_mode = OFF;
  CREATE TABLE places (id INTEGER PRIMARY KEY, lat REAL, lon REAL, names TEXT, properties TEXT);
  CREATE VIRTUAL TABLE words USING fts5(names, address, content='', prefix='2 3');
  CREATE TEMP TABLE node (id INTEGER PRIMARY KEY, lat REAL, lon REAL);
  CREATE TEMP TABLE way (id INTEGER PRIMARY KEY, lat REAL, lon REAL);
  CREATE VIRTUAL TABLE temp.towns USING rtree(id, south, north, west, east, +name);
`;

type Row = LatLon & { id: number; names: string; properties: string };

/** Writes the map's towns, streets, addresses and named places to a new search index. */
export async function indexPlaces(
  blocks: AsyncIterable<OsmObject[]> | Iterable<OsmObject[]>,
  file: string,
): Promise<MapSurvey> {
  const db = new Database(file);
  try {
    db.exec(`${SCHEMA} BEGIN`);
    const survey = await collect(db, blocks);
    indexWords(db);
    db.exec('COMMIT');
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
  const addPlace = db.prepare('INSERT INTO places VALUES (NULL, ?, ?, ?, ?)');
  const addTown = db.prepare('INSERT INTO towns VALUES (NULL, @lat, @lat, @lon, @lon, @name)');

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
      const names = spellingsOf(namesOf(place.name ? object.tags : {})).join(' ');
      addPlace.run(at.lat, at.lon, names, JSON.stringify(properties));
      if (place.type === 'city') addTown.run({ lat: at.lat, lon: at.lon, name: place.name });
      places++;
    }
  }
  return { places, roads, box };
}

/** Gives the nearest town to each place that names none, and makes it searchable. */
function indexWords(db: Database.Database): void {
  const page = db.prepare<[number], Row>(
    `SELECT * FROM places WHERE id > ? ORDER BY id LIMIT ${PAGE_ROWS}`,
  );
  const townsNear = db.prepare<LatLon, LatLon & { name: string }>(
    `SELECT south AS lat, west AS lon, name FROM towns
     WHERE south BETWEEN @lat - ${TOWN_REACH_DEG} AND @lat + ${TOWN_REACH_DEG}
       AND west BETWEEN @lon - ${TOWN_REACH_DEG} AND @lon + ${TOWN_REACH_DEG}`,
  );
  const update = db.prepare('UPDATE places SET properties = ? WHERE id = ?');
  const addWords = db.prepare('INSERT INTO words (rowid, names, address) VALUES (?, ?, ?)');

  for (let rows = page.all(0); rows.length > 0; rows = page.all(rows[rows.length - 1].id)) {
    for (const { id, lat, lon, names, properties } of rows) {
      const place: PlaceProperties = JSON.parse(properties);
      if (!place.city && place.type !== 'city') {
        place.city = townsNear
          .all({ lat, lon })
          .map((town) => ({ name: town.name, awayM: haversineM(town, { lat, lon }) }))
          .sort((a, b) => a.awayM - b.awayM)[0]?.name;
        update.run(JSON.stringify(place), id);
      }
      const address = [place.street, place.housenumber, place.postcode, place.city].join(' ');
      addWords.run(id, names, spellingsOf(address).join(' '));
    }
  }
}
