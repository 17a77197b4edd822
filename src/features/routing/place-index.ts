import type { SqlDriver } from '@/db/sql-driver';
import { haversineM, type LatLon, RAD_PER_DEG } from '@/utils/geo';

import type { PlaceProperties } from './photon.types';
import type { PlaceKind } from './place-kinds';

const fullText = (table: Table): string =>
  `CREATE VIRTUAL TABLE ${table} USING fts5(name, address, tags,
     content='', columnsize=0, detail=column, prefix='1 2 3', tokenize="ascii tokenchars '_'")`;

/**
 * `places` is in order of importance, so the first matches are the best known. `named` and `houses`
 * index its rows by name and by street and number. `terms` is every term in them, and `parts` finds
 * the words that hold a typed one. A change to any of them needs a new `BUILD_FORMAT`.
 */
export const PLACE_INDEX_SCHEMA = `
  CREATE TABLE places (id INTEGER PRIMARY KEY, lat REAL, lon REAL, rank REAL,
    names TEXT, doors TEXT, address TEXT, properties TEXT);
  ${fullText('named')};
  ${fullText('houses')};
  CREATE TABLE terms (term TEXT PRIMARY KEY) WITHOUT ROWID;
  CREATE VIRTUAL TABLE parts USING fts5(term, columnsize=0, tokenize='trigram');
  CREATE TABLE towns (letters TEXT, lat REAL, lon REAL, PRIMARY KEY (letters, lat, lon)) WITHOUT ROWID;
  CREATE TABLE facts (json TEXT);
`;

export type Table = 'named' | 'houses';

/** `letters` are all that the map's names use. States and countries are words joined by spaces. */
export type IndexFacts = { letters: string; states: string[]; countries: string[] };

/** `names` and `doors` (street and number) hold one spelling a line, as words joined by spaces. */
export type IndexedPlace = LatLon & {
  id: number;
  rank: number;
  names: string;
  doors: string;
  address: string;
  properties: PlaceProperties;
};

/** Each place is tagged with its square in grids of these sizes, so "near" is a term like any other. */
const CELLS_A_DEG = [64, 16, 4, 1];
const M_PER_DEG = 111_000;
const MOST_PARTS = 24;

function cellTerm({ lat, lon }: LatLon, cellsADeg: number, north = 0, east = 0): string {
  const row = Math.floor((lat + 90) * cellsADeg) + north;
  const column = (Math.floor((lon + 540) * cellsADeg) + east) % (360 * cellsADeg);
  return `_${cellsADeg}_${row}_${column}`;
}

export const cellTerms = (at: LatLon): string[] => CELLS_A_DEG.map((size) => cellTerm(at, size));

export const kindTerm = (kind: PlaceKind): string => `_${kind}`;

/** Every query is a lookup or stops at a limit, so none reads more of a large map than of a small one. */
export type PlaceIndex = {
  facts(): Promise<IndexFacts>;
  /** Those of the texts that are terms, or with `asStart`, that begin one. */
  known(texts: string[], asStart?: boolean): Promise<string[]>;
  /** The commonest longer words that hold this one. */
  holding(word: string): Promise<string[]>;
  towns(letters: string): Promise<LatLon[]>;
  foremost(table: Table, match: string, limit: number): Promise<IndexedPlace[]>;
  nearest(table: Table, match: string, limit: number, near: LatLon): Promise<IndexedPlace[]>;
};

export function openPlaceIndex(sql: Pick<SqlDriver, 'query'>): PlaceIndex {
  const texts = async (query: string, param: string): Promise<string[]> =>
    (await sql.query(query, [param])).map(([text]) => String(text));

  async function places(
    table: Table,
    order: string,
    params: (string | number)[],
  ): Promise<IndexedPlace[]> {
    const rows = (await sql.query(
      `SELECT id, lat, lon, places.rank, names, doors, places.address, properties
       FROM ${table} CROSS JOIN places ON id = ${table}.rowid
       WHERE ${table} MATCH ? ORDER BY ${order} LIMIT ?`,
      params,
    )) as [number, number, number, number, string, string, string, string][];
    return rows.map(([id, lat, lon, rank, names, doors, address, json]) => {
      return { id, lat, lon, rank, names, doors, address, properties: JSON.parse(json) };
    });
  }

  return {
    facts: async () => JSON.parse(String((await sql.query('SELECT json FROM facts', []))[0][0])),
    known: (wanted, asStart) =>
      texts(
        `SELECT value FROM json_each(?) WHERE EXISTS (SELECT 1 FROM terms WHERE ${
          asStart ? 'term BETWEEN value AND value || char(1114111)' : 'term = value'
        })`,
        JSON.stringify(wanted),
      ),
    holding: (word) =>
      texts(`SELECT term FROM parts WHERE parts MATCH ? LIMIT ${MOST_PARTS}`, `"${word}"`),
    async towns(letters) {
      const rows = await sql.query('SELECT lat, lon FROM towns WHERE letters = ?', [letters]);
      return rows.map(([lat, lon]) => ({ lat: Number(lat), lon: Number(lon) }));
    },
    foremost: (table, match, limit) => places(table, `${table}.rowid`, [match, limit]),

    /** Looks in the nine squares round the position, in ever coarser grids, until they hold enough. */
    async nearest(table, match, limit, near) {
      const lonScale = Math.cos(near.lat * RAD_PER_DEG);
      const byDistance = (within: string): Promise<IndexedPlace[]> =>
        places(table, '(lat - ?) * (lat - ?) + (lon - ?) * (lon - ?) * ?', [
          within,
          ...[near.lat, near.lat, near.lon, near.lon],
          lonScale ** 2,
          limit,
        ]);
      for (const size of CELLS_A_DEG) {
        const cells = [-1, 0, 1].flatMap((north) =>
          [-1, 0, 1].map((east) => `"${cellTerm(near, size, north, east)}"`),
        );
        const found = await byDistance(`(${match}) AND (${cells.join(' OR ')})`);
        const coveredM = (M_PER_DEG / size) * lonScale;
        if (found.length === limit && haversineM(near, found[limit - 1]) <= coveredM) return found;
      }
      return byDistance(match);
    },
  };
}
