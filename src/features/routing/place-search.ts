import type { SqlDriver } from '@/db/sql-driver';
import { haversineM, type LatLon } from '@/utils/geo';
import { createPacer } from '@/utils/pacing';

import type { PlaceAnswer, PlaceFeature } from './photon.types';
import { type IndexedPlace, kindTerm, openPlaceIndex, type Table } from './place-index';
import { type ScoredPlace, scorePlace, TIERS, WHOLE_NAME } from './place-score';
import { type Areas, areasOf, readTyped } from './typed-text';
import { readWords, type SearchWord } from './word-readings';
import { isNumber, isUnspaced, letterPairs } from './words';

export type PlaceSearch = (
  text: string,
  options: { limit: number; near?: LatLon },
) => Promise<PlaceAnswer>;

const CANDIDATES = 50;
const SAME_PLACE_M = 300;
const SAME_STREET_M = 5000;
/** A place that is said to be in a town may lie this far from its middle. */
const TOWN_REACH_M = 15_000;
/** A house further than this from the town's own street of that name is another town's. */
const OWN_STREET_M = 1000;
const LONGEST_TOWN_WORDS = 4;
/** With a word left out, the rest must be this much of a name. */
const PARTIAL_COVERAGE = 0.6;

const anyOf = (queries: string[]): string => `(${queries.join(' OR ')})`;

const without = (words: SearchWord[], left: SearchWord[]): SearchWord[] =>
  words.map((word) => (left.includes(word) ? { ...word, optional: true } : word));

const numbersIn = (words: SearchWord[]): SearchWord[] =>
  words.filter((word) => !word.optional && isNumber(word.text));

/** FTS5's query for one word. Words hold only letters and digits, so none is read as an operator. */
function queryFor({ readings, heldBy, kind }: SearchWord): string {
  const forms = readings.map(({ letters, as }) => {
    if (!isUnspaced(letters) || letters.length === 1)
      return `"${letters}"${as === 'whole' ? '' : '*'}`;
    const pairs = letterPairs(letters).slice(0, -1);
    return `(${pairs.map((pair) => `"${pair}"`).join(' AND ')})`;
  });
  return anyOf([
    ...forms,
    ...[...heldBy, ...(kind ? [kindTerm(kind)] : [])].map((term) => `"${term}"`),
  ]);
}

/** A street is many ways, and a shop is often both a point and a building. */
function isSame(a: IndexedPlace, b: IndexedPlace): boolean {
  const [one, other] = [a.properties, b.properties];
  if (one.name !== other.name || (one.type === 'city') !== (other.type === 'city')) return false;
  if (one.type === 'street' && other.type === 'street')
    return one.city === other.city && haversineM(a, b) < SAME_STREET_M;
  return (one.name !== undefined || a.doors === b.doors) && haversineM(a, b) < SAME_PLACE_M;
}

function byRank(a: ScoredPlace, b: ScoredPlace): number {
  const byDistance = a.tier === 'kind' ? a.awayM - b.awayM : 0;
  return TIERS.indexOf(a.tier) - TIERS.indexOf(b.tier) || byDistance || b.score - a.score;
}

function featureOf({ lat, lon, properties, tier }: ScoredPlace, partial: boolean): PlaceFeature {
  const match = partial ? 'partial' : tier === 'kind' ? 'kind' : undefined;
  return {
    type: 'Feature',
    geometry: { type: 'Point', coordinates: [lon, lat] },
    properties: { ...properties, match },
  };
}

/** Searches an index that `indexPlaces` wrote. An address may end in any of `countryNames`. */
export function createPlaceSearch(
  sql: Pick<SqlDriver, 'query'>,
  countryNames: string[],
): PlaceSearch {
  const index = openPlaceIndex(sql);
  let map: { letters: string; areas: Areas } | undefined;

  async function candidatesIn(
    table: Table,
    words: SearchWord[],
    limit: number,
    near?: LatLon,
  ): Promise<IndexedPlace[]> {
    const needed = words.filter((word) => !word.optional);
    const all = needed.map(queryFor).join(' AND ');
    const first = await index.foremost(table, all, CANDIDATES);
    if (first.length < CANDIDATES) return first;

    // There are more, so those that may win are asked for: by their own name, or by their kind.
    const inName = `${all} AND name: ${anyOf(needed.map(queryFor))}`;
    const asTyped = `name: (${needed.map(({ text }) => `"${text}"`).join(' AND ')})`;
    const kind = needed.find((word) => word.kind)?.kind;
    const queries = [inName, asTyped, ...(kind ? [`${all} AND "${kindTerm(kind)}"`] : [])];
    const more = await Promise.all(
      queries.flatMap((query) => [
        index.foremost(table, query, CANDIDATES / 2),
        near ? index.nearest(table, query, limit, near) : [],
      ]),
    );
    return [...first, ...more.flat()];
  }

  /** The places that have every needed word. */
  async function find(words: SearchWord[], limit: number, near?: LatLon): Promise<ScoredPlace[]> {
    if (words.every((word) => word.optional)) return [];
    const tables: Table[] = numbersIn(words).length > 0 ? ['named', 'houses'] : ['named'];
    const found = await Promise.all(tables.map((table) => candidatesIn(table, words, limit, near)));
    const distinct = new Map(found.flat().map((place) => [place.id, place]));
    const pacer = createPacer();
    const scored: ScoredPlace[] = [];
    for (const place of distinct.values()) {
      if (pacer.due()) await pacer.rest();
      scored.push(scorePlace(place, words, near));
    }
    return scored;
  }

  /** The last town that the words name after the first of them, and the words before it. */
  async function townIn(
    words: SearchWord[],
    near?: LatLon,
  ): Promise<{ town: LatLon; before: SearchWord[] } | null> {
    for (let to = words.length; to > 1; to--) {
      for (let from = Math.max(1, to - LONGEST_TOWN_WORDS); from < to; from++) {
        const towns = await index.towns(
          words
            .slice(from, to)
            .map((word) => word.text)
            .join(''),
        );
        if (near) towns.sort((a, b) => haversineM(near, a) - haversineM(near, b));
        if (towns.length > 0) return { town: towns[0], before: words.slice(0, from) };
      }
    }
    return null;
  }

  /** What is found with a word left out: those that the map lacks, then each of the rest in turn. */
  async function findPartly(
    words: SearchWord[],
    limit: number,
    near?: LatLon,
  ): Promise<ScoredPlace[]> {
    const needed = words.filter((word) => !word.optional);
    const unknown = needed.filter((word) => !word.known);
    const choices = [
      unknown,
      // A house number that the map lacks still leads to its street.
      needed.filter((word) => !word.known || isNumber(word.text)),
      ...needed.filter((word) => word.known).map((word) => [...unknown, word]),
    ];
    const found: ScoredPlace[] = [];
    for (const [at, left] of choices.entries()) {
      const leftWords = left.filter((word) => !isNumber(word.text));
      if (left.length === 0 || leftWords.length > needed.length / 2) continue;
      const places = await find(without(words, left), limit, near);
      found.push(
        ...places.filter((place) => place.coverage >= PARTIAL_COVERAGE || place.tier === 'kind'),
      );
      if (found.length > 0 && at < 2) break;
    }
    return found;
  }

  /** The streets that an address names in full, whatever its number. */
  async function streetsOf(
    words: SearchWord[],
    limit: number,
    near?: LatLon,
  ): Promise<ScoredPlace[]> {
    const numbers = numbersIn(words);
    const found = numbers.length > 0 ? await find(without(words, numbers), limit, near) : [];
    return found.filter(
      ({ properties, coverage }) => properties.type === 'street' && coverage >= WHOLE_NAME,
    );
  }

  async function search(
    words: SearchWord[],
    limit: number,
    near?: LatLon,
  ): Promise<{ places: ScoredPlace[]; partial: boolean }> {
    const whole = await find(words, limit, near);
    if (whole.length > 0) return { places: whole, partial: false };

    // A map often puts a place in the next village to the one in its address.
    const named = await townIn(words, near);
    if (named) {
      const inReach = (place: ScoredPlace): boolean => place.awayM <= TOWN_REACH_M;
      const nearby = (await find(named.before, limit, named.town)).filter(inReach);
      if (nearby.length > 0) {
        const streets = await streetsOf(words, limit, near);
        const isOnOne = (house: LatLon): boolean =>
          streets.some((street) => haversineM(street, house) <= OWN_STREET_M);
        const partial = streets.length > 0 && !nearby.some(isOnOne);
        return { places: partial ? streets : nearby, partial };
      }
      const head = named.before.filter((word) => !word.inAddress);
      const byHead = head.length < named.before.length ? await find(head, limit, named.town) : [];
      const partly = byHead.length > 0 ? byHead : await findPartly(named.before, limit, named.town);
      if (partly.some(inReach)) return { places: partly.filter(inReach), partial: true };
    }
    // An address in a town that the map lacks is not the one of the same name here.
    const isElsewhere = words.some((word) => word.inAddress && !word.optional && !word.known);
    return { places: isElsewhere ? [] : await findPartly(words, limit, near), partial: true };
  }

  return async (text, { limit, near }) => {
    if (!map) {
      const { letters, states, countries } = await index.facts();
      map = { letters, areas: areasOf(countryNames, states, countries) };
    }
    const words = await readWords(index, map.letters, readTyped(text, map.areas));
    const { places, partial } = await search(words, limit, near);
    const listed: ScoredPlace[] = [];
    for (const place of places.sort(byRank)) {
      if (listed.length === limit) break;
      if (!listed.some((kept) => isSame(kept, place))) listed.push(place);
    }
    return {
      type: 'FeatureCollection',
      features: listed.map((place) => featureOf(place, partial)),
    };
  };
}
