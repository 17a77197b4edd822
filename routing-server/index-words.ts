import type Database from 'better-sqlite3';

import type { PlaceProperties } from '@/features/routing/photon.types';
import { cellTerms, type IndexFacts, kindTerm } from '@/features/routing/place-index';
import { kindOfTag } from '@/features/routing/place-kinds';
import { isNumber, isUnspaced, letterPairs, spellingsOf, wordsOf } from '@/features/routing/words';
import type { LatLon } from '@/utils/geo';

type Row = LatLon & {
  id: number;
  rank: number;
  names: string;
  properties: string;
  town: string | null;
};

const PAGE_ROWS = 10_000;
const MOST_JOINED_WORDS = 4;
/** A shorter word holds no other that is worth finding. */
const COMPOUND_LETTERS = 6;
const ALPHABET = 'abcdefghijklmnopqrstuvwxyz';

const distinct = <T>(items: T[]): T[] => [...new Set(items)];

/** The words, and each run of them joined, so that a name is found however it is spaced. */
function termsOf(spellings: string[]): string {
  const terms = spellings.flatMap((spelling) =>
    spelling.split(' ').flatMap((word, from, words) => {
      if (isUnspaced(word)) return letterPairs(word);
      const runs = [word];
      for (const next of isNumber(word) ? [] : words.slice(from + 1)) {
        if (isNumber(next) || isUnspaced(next)) break;
        runs.push(runs.at(-1) + next);
      }
      return from === 0 ? runs : runs.slice(0, MOST_JOINED_WORDS - 1);
    }),
  );
  return distinct(terms).join(' ');
}

function englishCountryNames(): string[] {
  const names = new Intl.DisplayNames('en', { type: 'region', fallback: 'none' });
  const letters = [...ALPHABET.toUpperCase()];
  return letters.flatMap((first) => letters.flatMap((second) => names.of(first + second) ?? []));
}

/** Writes the index's own tables from the places in `found`, the best known first. */
export function indexWords(db: Database.Database): void {
  db.exec(`CREATE TEMP TABLE ranked AS
    SELECT lat, lon, rank, names, properties, town FROM found ORDER BY rank DESC, length(names), id`);
  const page = db.prepare<[number], Row>(
    `SELECT rowid AS id, * FROM ranked WHERE rowid > ? ORDER BY rowid LIMIT ${PAGE_ROWS}`,
  );
  const addPlace = db.prepare('INSERT INTO places VALUES (?, ?, ?, ?, ?, ?, ?, ?)');
  const addTown = db.prepare('INSERT OR IGNORE INTO towns VALUES (?, ?, ?)');
  const [addNamed, addHouse] = ['named', 'houses'].map((table) =>
    db.prepare(`INSERT INTO ${table} (rowid, name, address, tags) VALUES (?, ?, ?, ?)`),
  );
  const wordCounts = new Map<string, number>();

  function add({ id, lat, lon, rank, town, ...json }: Row): void {
    const { type, name, osm_key, osm_value, street, housenumber, postcode, city }: PlaceProperties =
      JSON.parse(json.properties);
    const names = distinct((JSON.parse(json.names) as string[]).flatMap(spellingsOf));
    const doors = housenumber ? spellingsOf(`${street} ${housenumber}`) : [];
    const area = distinct([postcode, city, town].flatMap((part) => spellingsOf(part ?? '')));
    const address = [...(doors.length ? doors : spellingsOf(street ?? '')), ...area];
    const kind = kindOfTag(osm_key, osm_value);
    const tags = [...cellTerms({ lat, lon }), ...(kind ? [kindTerm(kind)] : [])].join(' ');

    addPlace.run(
      id,
      lat,
      lon,
      rank,
      names.join('\n'),
      doors.join('\n'),
      address.join(' '),
      json.properties,
    );
    if (name) addNamed.run(id, termsOf(names), termsOf(address), tags);
    if (doors.length) addHouse.run(id, termsOf(doors), termsOf(area), tags);
    if (type === 'city' || (type === 'locality' && osm_value !== 'postcode')) {
      for (const spelling of names) addTown.run(spelling.replaceAll(' ', ''), lat, lon);
    }
    for (const word of distinct(names.join(' ').split(' '))) {
      if (!isNumber(word) && !isUnspaced(word))
        wordCounts.set(word, (wordCounts.get(word) ?? 0) + 1);
    }
  }
  for (let rows = page.all(0); rows.length > 0; rows = page.all(rows[rows.length - 1].id)) {
    rows.forEach(add);
  }

  const addPart = db.prepare('INSERT INTO parts VALUES (?)');
  const letters = new Set(ALPHABET);
  for (const [word] of [...wordCounts].sort((a, b) => b[1] - a[1])) {
    if (word.length >= COMPOUND_LETTERS) addPart.run(word);
    for (const letter of word) letters.add(letter);
  }
  const asWords = (names: string[]): string[] =>
    distinct(names.map((name) => wordsOf(name).join(' ')));
  const town = db.prepare('SELECT 1 FROM towns WHERE letters = ?');
  const facts: IndexFacts = {
    letters: [...letters].join(''),
    states: asWords(db.prepare<[], string>('SELECT name FROM states').pluck().all()),
    // In Ohio, Lebanon is a town.
    countries: asWords(englishCountryNames()).filter((name) => !town.get(name.replaceAll(' ', ''))),
  };
  db.prepare('INSERT INTO facts VALUES (?)').run(JSON.stringify(facts));
  for (const table of ['named', 'houses']) {
    db.exec(`
      CREATE VIRTUAL TABLE temp.${table}_terms USING fts5vocab(main, ${table}, row);
      INSERT OR IGNORE INTO terms SELECT term FROM ${table}_terms WHERE term NOT GLOB '_*';
      INSERT INTO ${table} (${table}) VALUES ('optimize');
    `);
  }
}
