import { haversineM, type LatLon } from '@/utils/geo';

import type { IndexedPlace } from './place-index';
import { kindOfTag } from './place-kinds';
import type { Reading, SearchWord } from './word-readings';
import { isNumber, isUnspaced } from './words';

export type ScoredPlace = IndexedPlace & {
  score: number;
  /** The share of its name that was typed. */
  coverage: number;
  awayM: number;
  /** `named` comes before `kind`, which is in order of distance, and that before the rest. */
  tier: (typeof TIERS)[number];
};

export const TIERS = ['named', 'kind', 'other'] as const;

const FIT_WEIGHT = 4;
const COVERAGE_WEIGHT = 3;
const SAME_LETTERS_BONUS = 1;
const SAME_START_BONUS = 0.3;
const OTHER_NAME_COST = 0.1;
/** Each tenfold distance costs this much of a score in which a full match is 8. */
const DISTANCE_COST = 0.6;

const UNFINISHED_FIT = 0.85;
const WORD_END_FIT = 0.85;
const MID_WORD_FIT = 0.6;
const KIND_FIT = 0.85;
const ADDRESS_FIT = 0.7;
const PART_LETTERS = 4;
/** A slip in every word still leaves this much of a name. */
export const WHOLE_NAME = 0.88;

/** A name without its spaces, so that spacing cannot matter, and where its words begin and end. */
type Letters = { text: string; breaks: number[] };

function lettersOf(spelling: string): Letters {
  let length = 0;
  const words = spelling.split(' ');
  return { text: words.join(''), breaks: [0, ...words.map((word) => (length += word.length))] };
}

function fitAt({ letters, as, likelihood }: Reading, { breaks }: Letters, at: number): number {
  const starts = breaks.includes(at);
  const ends = breaks.includes(at + letters.length);
  if (starts && ends) return likelihood;
  if (as === 'whole') return 0;
  if (starts) return likelihood * UNFINISHED_FIT;
  if (as === 'start') return 0;
  if (isUnspaced(letters)) return likelihood * UNFINISHED_FIT;
  if (letters.length < PART_LETTERS) return 0;
  return likelihood * (ends ? WORD_END_FIT : MID_WORD_FIT);
}

/** How well the word fits at its best place in the name. Those letters are added to `covered`. */
function fitOf(word: SearchWord, name: Letters, covered: number[] = []): number {
  let best = { likelihood: 0, worth: 0, from: 0, to: 0 };
  for (const reading of word.readings) {
    const { letters } = reading;
    for (let at = name.text.indexOf(letters); at >= 0; at = name.text.indexOf(letters, at + 1)) {
      const fit = fitAt(reading, name, at);
      // Letters that another word has taken are a second choice, unless the two were joined.
      const worth = covered[at] && !letters.includes(word.text, 1) ? fit / 2 : fit;
      if (worth > best.worth)
        best = {
          likelihood: Math.sqrt(reading.likelihood),
          worth,
          from: at,
          to: at + letters.length,
        };
    }
  }
  for (let at = best.from; at < best.to; at++)
    covered[at] = Math.max(covered[at] ?? 0, best.likelihood);
  return best.worth;
}

/** How well a place answers the typed words, by the best of its names. */
export function scorePlace(place: IndexedPlace, words: SearchWord[], near?: LatLon): ScoredPlace {
  const { osm_key, osm_value, type } = place.properties;
  const kind = kindOfTag(osm_key, osm_value);
  const address = lettersOf(place.address);
  const isKind = (word: SearchWord): boolean => kind !== undefined && word.kind === kind;
  const elsewhere = words.map((word) =>
    isKind(word) ? KIND_FIT : ADDRESS_FIT * fitOf(word, address),
  );
  const typedLetters = words.map((word) => word.text).join('');
  const hasNumber = words.some((word) => !word.optional && isNumber(word.text));
  const spellings = `${place.names}\n${hasNumber ? place.doors : ''}`.split('\n');

  let best = { score: -Infinity, coverage: 0 };
  spellings.forEach((spelling, index) => {
    if (!spelling && index > 0) return;
    const name = lettersOf(spelling);
    const covered: number[] = [];
    let [fits, count] = [0, 0];
    words.forEach((word, at) => {
      const inName = fitOf(word, name, covered);
      // An optional word helps where the name has it, and costs nothing where it does not.
      if (word.optional && inName < WHOLE_NAME) return;
      fits += Math.max(inName, elsewhere[at]);
      count++;
    });
    const coverage = covered.reduce((sum, share) => sum + share, 0) / (name.text.length || 1);
    const score =
      (FIT_WEIGHT * fits) / count +
      COVERAGE_WEIGHT * coverage +
      (name.text === typedLetters ? SAME_LETTERS_BONUS : 0) +
      (covered[0] ? SAME_START_BONUS : 0) -
      (index > 0 && place.names ? OTHER_NAME_COST : 0);
    if (score > best.score) best = { score, coverage };
  });

  const needed = words.filter((word) => !word.optional);
  const namesItsKind =
    needed.some(isKind) && words.every((word, at) => word.optional || elsewhere[at] > 0);
  const isNamed =
    best.coverage >= WHOLE_NAME && best.score >= (FIT_WEIGHT + COVERAGE_WEIGHT) * WHOLE_NAME;
  const outranksKinds = isNamed && (type === 'city' || needed.some((word) => !word.kind));
  const awayM = near ? haversineM(near, place) : 0;
  return {
    ...place,
    coverage: best.coverage,
    awayM,
    score: best.score + place.rank - DISTANCE_COST * Math.log10(1 + awayM / 1000),
    tier:
      outranksKinds && needed.some((word) => word.kind) ? 'named' : namesItsKind ? 'kind' : 'other',
  };
}
