import { otherForms } from './short-forms';
import { isNumber, isUnspaced, wordsOf } from './words';

export type TypedWord = {
  text: string;
  /** A place need not have it, though one that does ranks higher. */
  optional: boolean;
  /** It follows a comma, so it says where the place is. */
  inAddress: boolean;
};

/** Names of countries and states, each as its words joined by spaces. */
export type Areas = { here: Set<string>; elsewhere: Set<string> };

const FILLERS = new Set(
  `the an in at on of to and near by me my here nearby nearest closest close around find go take drive
   navigate directions please no nr de la le les du des der die das im am bei und et di del el`.split(
    /\s+/,
  ),
);

/** A flat or an office within a house. */
const UNIT = /\b(?:apt|apartment|flat|suite|unit|floor)\b\.?\s*#?\d+[a-z]?\b/gi;
/** Postcodes that have letters or two parts, which no map can be trusted to hold as typed. */
const POSTCODE = new RegExp(
  [
    String.raw`[a-z]{1,3}-\d{4,5}(?= \D)`,
    String.raw`\d{5}-\d{4}`,
    String.raw`[a-z]{1,2}\d[a-z\d]? \d[abd-hjlnp-uw-z]{2}`,
    String.raw`[a-z]\d[a-z] ?\d[a-z]\d`,
  ]
    .map((form) => String.raw`(?<=[\s,])${form}\b`)
    .join('|'),
  'gi',
);
const POSTCODE_DIGITS = 4;
const MOST_WORDS = 16;

/** What people call a country, besides its names. */
const NICKNAMES: Record<string, string[]> = {
  us: ['usa', 'u s', 'u s a', 'america', 'united states of america'],
  gb: ['uk', 'u k', 'great britain', 'england', 'scotland', 'wales', 'northern ireland'],
};

export function areasOf(countryNames: string[], states: string[], allCountries: string[]): Areas {
  const own = countryNames.map((name) => wordsOf(name).join(' '));
  const here = new Set([...own, ...own.flatMap((name) => NICKNAMES[name] ?? []), ...states]);
  return { here, elsewhere: new Set(allCountries.filter((name) => !here.has(name))) };
}

/** Where the run of this map's countries and states begins that the words end with. */
function areasFrom(words: string[], here: Set<string>): number {
  const at = words.findIndex((_, from) => from > 0 && here.has(words.slice(from).join(' ')));
  return at < 0 ? words.length : areasFrom(words.slice(0, at), here);
}

/** The words to search for. There are none when the text names another country. */
export function readTyped(text: string, areas: Areas): TypedWord[] {
  const [head = [], ...tail] = text
    .replace(UNIT, '')
    .replace(POSTCODE, '')
    .split(/[,;\n]/)
    .map(wordsOf)
    .filter((part) => part.length > 0);
  if (areas.elsewhere.has(tail.at(-1)?.join(' ') ?? '')) return [];

  // "Vaduz, Liechtenstein" is the town, not what in it is named after the country.
  if (tail.length > 0 && areas.here.has(tail[tail.length - 1].join(' '))) tail.pop();
  const texts = [...head, ...tail.flat()].slice(0, MOST_WORDS);
  const isPostcode = (word = '', at: number): boolean =>
    at > 0 &&
    isNumber(word) &&
    word.length >= POSTCODE_DIGITS &&
    (at >= head.length || texts.slice(0, at).some(isNumber));
  const lastWord = texts.map(isPostcode).lastIndexOf(false);
  const areaAt = areasFrom(texts.slice(0, lastWord + 1), areas.here);
  const isOptional = (word: string, at: number): boolean =>
    at >= areaAt ||
    FILLERS.has(word) ||
    isPostcode(word, at) ||
    (word.length === 1 && !isNumber(word) && !isUnspaced(word)) ||
    // A state's code, as in "IL 62999".
    (word.length <= 3 &&
      isPostcode(texts[at + 1], at + 1) &&
      at > 1 &&
      !isNumber(word) &&
      (at >= head.length || otherForms(word).length === 0));

  const words = texts.map((word, at) => ({
    text: word,
    optional: isOptional(word, at),
    inAddress: at >= head.length,
  }));
  const needsNone = words.every((word) => word.optional || isNumber(word.text));
  return needsNone ? words.map((word) => ({ ...word, optional: false })) : words;
}
