import type Database from 'better-sqlite3';

import { haversineM, type LatLon } from '@/utils/geo';

import { rankOf } from './place-kinds';

const TOWN_REACH_DEG = 0.15;
/** The ways of one name in one town and square are one street. */
const STREET_SQUARES_A_DEG = 20;

const field = (name: string): string => `properties ->> '${name}'`;

/** Gives each place the nearest town, as its city if it names none. */
function addTowns(db: Database.Database): void {
  const towns = db
    .prepare<[], LatLon & { name: string }>(
      `SELECT lat, lon, ${field('name')} AS name FROM found WHERE ${field('type')} = 'city'`,
    )
    .all();
  const squareOf = (lat: number, lon: number): string =>
    `${Math.floor(lat / TOWN_REACH_DEG)} ${Math.floor(lon / TOWN_REACH_DEG)}`;
  const steps = [-TOWN_REACH_DEG, 0, TOWN_REACH_DEG];
  const inReach = new Map<string, typeof towns>();
  for (const town of towns) {
    for (const square of steps.flatMap((north) =>
      steps.map((east) => squareOf(town.lat + north, town.lon + east)),
    )) {
      if (!inReach.get(square)?.push(town)) inReach.set(square, [town]);
    }
  }
  db.function('nearest_town', (lat: number, lon: number) => {
    let nearest = { name: null as string | null, awayM: Infinity };
    for (const town of inReach.get(squareOf(lat, lon)) ?? []) {
      const awayM = haversineM(town, { lat, lon });
      if (awayM < nearest.awayM) nearest = { name: town.name, awayM };
    }
    return nearest.name;
  });
  db.exec(`
    ALTER TABLE found ADD COLUMN town TEXT;
    UPDATE found SET town = nearest_town(lat, lon) WHERE ${field('type')} != 'city';
    UPDATE found SET properties = json_insert(properties, '$.city', town) WHERE town IS NOT NULL;
  `);
}

/** One row for each group of places: the one nearest its middle, which lies on the street. */
const middleOf = (where: string, group: string): string => `
  SELECT *, min(abs(lat - middleLat) + abs(lon - middleLon)) FROM (
    SELECT *, avg(lat) OVER same AS middleLat, avg(lon) OVER same AS middleLon
    FROM found WHERE ${where} WINDOW same AS (PARTITION BY ${group})
  ) GROUP BY ${group}`;

function mergeStreets(db: Database.Database): void {
  const isStreet = `${field('type')} = 'street'`;
  const square = `round(lat * ${STREET_SQUARES_A_DEG}), round(lon * ${STREET_SQUARES_A_DEG})`;
  db.exec(`DELETE FROM found WHERE ${isStreet} AND id NOT IN (
    SELECT id FROM (${middleOf(isStreet, `names, town, ${square}`)}))`);
}

/** Postcodes, and streets that only addresses name, become places at their middle house. */
function addFromAddresses(db: Database.Database, part: string, type: 'street' | 'locality'): void {
  const place = { type, osm_key: 'place', osm_value: part };
  const isNew = `${field(part)} IS NOT NULL AND json_array(${field(part)}, town) NOT IN (
    SELECT json_array(${field('name')}, town) FROM found WHERE ${field('type')} IN ('street', 'locality'))`;
  db.prepare(
    `INSERT INTO found SELECT NULL, lat, lon, @rank, json_array(${field(part)}),
       json_patch(@place, json_object('name', ${field(part)}, 'city', ${field('city')})), town
     FROM (${middleOf(isNew, `${field(part)}, ${type === 'street' ? field('city') : 'round(lat), round(lon)'}`)})`,
  ).run({ place: JSON.stringify(place), rank: rankOf({ ...place, name: part }) / 2 });
}

/** Turns the objects in the `found` table into the places that a driver would name. */
export function tidyPlaces(db: Database.Database): void {
  addTowns(db);
  mergeStreets(db);
  addFromAddresses(db, 'street', 'street');
  addFromAddresses(db, 'postcode', 'locality');
}
