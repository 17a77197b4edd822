import type { SqlDriver } from '@/db/database';
import { haversineM, type LatLon, RAD_PER_DEG } from '@/utils/geo';

import type { PlaceAnswer, PlaceProperties as Place } from './photon.types';
import { spellingsOf, wordsOf } from './words';

export type PlaceSearch = (
  text: string,
  options: { limit: number; near?: LatLon },
) => Promise<PlaceAnswer>;

type Candidate = LatLon & { names: string[]; place: Place };

const CANDIDATES = 300;
const SAME_PLACE_M = 300;
const TYPE_BONUS: Record<Place['type'], number> = { city: 1, street: 0.4, locality: 0.2, house: 0 };
const SAME_START_BONUS = 0.5;
/** Each tenfold distance costs this much of a score in which a full match of the name is 4. */
const DISTANCE_COST = 0.8;

const POSTCODE_DIGITS = 4;
/** The "FL-" of "FL-9490". */
const POSTCODE_PREFIX = /(?<=\s)[a-z]{1,3}-(?=\d{4,5}\b)/gi;

const isNumber = (word: string): boolean => /^\p{N}/u.test(word);
const fits = (typed: string, word: string): boolean =>
  isNumber(typed) ? word === typed : word.startsWith(typed);

function score(typed: string[], { names, place, ...at }: Candidate, near?: LatLon): number {
  const title = place.name ?? `${place.street} ${place.housenumber}`;
  const spellings = place.name ? names : spellingsOf(title);
  const inTitle = typed.filter((word) => spellings.some((other) => fits(word, other)));
  const typedShare = inTitle.length / typed.length;
  const titleShare = Math.min(1, inTitle.join('').length / (wordsOf(title).join('').length || 1));
  const tenfolds = near ? Math.log10(1 + haversineM(near, at) / 1000) : 0;
  const sameStart = fits(typed[0], spellings[0] ?? '') ? SAME_START_BONUS : 0;
  return (
    2 * typedShare + 2 * titleShare + sameStart + TYPE_BONUS[place.type] - DISTANCE_COST * tenfolds
  );
}

/** A street is many ways, and a shop is often both a point and a building. */
function isSame(a: Candidate, b: Candidate): boolean {
  const [one, other] = [a.place, b.place];
  if (one.type !== other.type || one.name !== other.name) return false;
  if (one.type === 'street') return one.city === other.city;
  const sameAddress = one.street === other.street && one.housenumber === other.housenumber;
  return (one.name !== undefined || sameAddress) && haversineM(a, b) < SAME_PLACE_M;
}

/** The words to try, in order: a pasted address holds more than the index does. */
function* readingsOf(text: string, countries: string[]): Generator<string[]> {
  const parts = text.split(/[,;\n]/).filter((part) => wordsOf(part).length > 0);
  const isCountry = (words: string[]): boolean => countries.includes(words.join(' '));
  // "Vaduz, Liechtenstein" is the town, not what in it is named after the country.
  if (parts.length > 1 && isCountry(wordsOf(parts.at(-1)!))) parts.pop();
  let words = wordsOf(parts.join(' ').replace(POSTCODE_PREFIX, ''));
  yield words;

  const countryAt = words.findIndex((_, index) => index > 0 && isCountry(words.slice(index)));
  if (countryAt > 0) yield (words = words.slice(0, countryAt));
  // Maps often lack a house's postcode.
  const numbers = words.filter(isNumber);
  if (numbers.length < 2) return;
  const longest = numbers.reduce((one, other) => (other.length >= one.length ? other : one));
  if (longest.length >= POSTCODE_DIGITS) yield words.filter((word) => word !== longest);
}

export function createPlaceSearch(index: SqlDriver, countryNames: string[]): PlaceSearch {
  const countries = countryNames.map((name) => wordsOf(name).join(' '));
  const matches = `SELECT lat, lon, places.names, properties
    FROM words JOIN places ON places.id = words.rowid WHERE words MATCH ?`;
  const best = `${matches} ORDER BY bm25(words, 5, 1) LIMIT ${CANDIDATES}`;
  const nearest = `${matches} ORDER BY abs(lat - ?) + abs(lon - ?) * ? LIMIT ${CANDIDATES}`;

  async function ranked(typed: string[], near?: LatLon): Promise<Candidate[]> {
    if (typed.length === 0) return [];
    // Words hold only letters and digits, so no typed text is ever read as an operator.
    const match = typed.map((word) => `"${word}"${isNumber(word) ? '' : '*'}`).join(' ');
    const rows = [
      ...(await index.query(best, [match])),
      ...(near
        ? await index.query(nearest, [match, near.lat, near.lon, Math.cos(near.lat * RAD_PER_DEG)])
        : []),
    ] as [number, number, string, string][];
    return rows
      .map(([lat, lon, names, properties]) => {
        const candidate = { lat, lon, names: names.split(' '), place: JSON.parse(properties) };
        return { ...candidate, score: score(typed, candidate, near) };
      })
      .sort((a, b) => b.score - a.score);
  }

  return async (text, { limit, near }) => {
    let typed: string[] = [];
    let candidates: Candidate[] = [];
    for (const words of readingsOf(text, countries)) {
      typed = [...new Set(words)];
      candidates = await ranked(typed, near);
      if (candidates.length > 0) break;
    }
    if (candidates.length === 0 && typed.some(isNumber)) {
      // A house number or postcode that the map lacks still leads to its street.
      const words = typed.filter((word) => !isNumber(word) && word.length > 1);
      candidates = (await ranked(words, near)).filter(({ place }) => place.name);
    }
    const distinct: Candidate[] = [];
    for (const candidate of candidates) {
      if (distinct.length === limit) break;
      if (!distinct.some((kept) => isSame(kept, candidate))) distinct.push(candidate);
    }
    return {
      type: 'FeatureCollection',
      features: distinct.map(({ lat, lon, place }) => ({
        type: 'Feature',
        geometry: { type: 'Point', coordinates: [lon, lat] },
        properties: place,
      })),
    };
  };
}
