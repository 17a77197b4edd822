import type { PlaceIndex } from './place-index';
import { kindCalled, type PlaceKind } from './place-kinds';
import { otherForms } from './short-forms';
import type { TypedWord } from './typed-text';
import { isNumber, isUnspaced } from './words';

/** Letters that a typed word may stand for, and where in a name's word they may lie. */
export type Reading = { letters: string; as: 'whole' | 'start' | 'anywhere'; likelihood: number };

export type SearchWord = TypedWord & {
  readings: Reading[];
  /** Longer words of the map that hold it: "landesspital" for "spital". */
  heldBy: string[];
  /** The kind of place that it names, alone or with its neighbours. */
  kind?: PlaceKind;
  /** The map has it, or something like it. */
  known: boolean;
};

const OTHER_FORM = 0.97;
const JOINED = 0.97;
const SLIP = 0.78;
/** A word that the map has as typed is seldom a slip. */
const UNLIKELY_SLIP = 0.45;
const SLIPPED_START = 0.65;

const SLIP_LETTERS = 3;
const PART_LETTERS = 4;
/** A kind's name must be this long to be recognised through a slip: "bark" is no bank. */
const KIND_SLIP_LETTERS = 5;
/** Of a word that is still unknown, this many letters are tried as the start of one. */
const STEM_LETTERS = 7;
const LONGEST_SLIPPED = 40;
const LONGEST_KIND_WORDS = 3;

const isPlain = (word: string): boolean => !isNumber(word) && !isUnspaced(word);

/** Everything one slip away: a letter dropped, added, changed, or swapped with the next. */
function slipsOf(word: string, mapLetters: string): string[] {
  if (word.length > LONGEST_SLIPPED) return [];
  // Each alphabet lies within one block of 256 code points.
  const block = word.charCodeAt(0) >> 8;
  const alphabet = [...mapLetters].filter((letter) => letter.charCodeAt(0) >> 8 === block);
  const slips = [];
  for (let at = 0; at <= word.length; at++) {
    const [before, from, after] = [word.slice(0, at), word.slice(at), word.slice(at + 1)];
    if (from) slips.push(before + after);
    if (after) slips.push(before + after[0] + from[0] + after.slice(1));
    for (const letter of alphabet) {
      slips.push(before + letter + from);
      if (from) slips.push(before + letter + after);
    }
  }
  return slips;
}

const readingsAs = (texts: string[], as: Reading['as'], likelihood: number): Reading[] =>
  [...new Set(texts)].map((letters) => ({ letters, as, likelihood }));

async function readWord(
  index: PlaceIndex,
  mapLetters: string,
  typed: TypedWord[],
  at: number,
): Promise<SearchWord> {
  const word = typed[at];
  const { text } = word;
  const readings = [
    ...readingsAs([text], isNumber(text) ? 'whole' : 'anywhere', 1),
    ...readingsAs(otherForms(text), 'whole', OTHER_FORM),
  ];
  if (!isPlain(text)) return { ...word, readings, heldBy: [], known: true };

  const joins = [typed[at - 1], typed[at + 1]].flatMap((other, side) =>
    other && isPlain(other.text) ? (side ? text + other.text : other.text + text) : [],
  );
  const slips: string[] = text.length >= SLIP_LETTERS ? slipsOf(text, mapLetters) : [];
  const [starts, slipped, holders] = await Promise.all([
    index.known([text, ...joins], true),
    index.known(word.optional ? [] : slips),
    text.length >= PART_LETTERS && !word.optional ? index.holding(text) : [],
  ]);
  const joined = starts.filter((start) => start !== text);
  const isTerm = slipped.includes(text);
  // "14 Mill Road" is not on Hill Road or Windmill Road, though only they have the number.
  const isLiteral = isTerm && typed.some((other) => !other.optional && isNumber(other.text));
  const heldBy = isLiteral ? [] : holders;
  const slipLikelihood = isTerm && typed.length === 1 ? UNLIKELY_SLIP : SLIP;
  readings.push(
    ...readingsAs(joined, 'start', JOINED),
    ...readingsAs(isLiteral ? [] : slipped, 'whole', slipLikelihood),
  );
  const isOnMap = starts.length + heldBy.length > 0;
  const known = isOnMap || slipped.length + otherForms(text).length > 0;
  if (!known && text.length >= STEM_LETTERS - 1) {
    const stem = text.slice(0, Math.max(STEM_LETTERS, text.length - PART_LETTERS));
    const stems = await index.known(slipsOf(stem, mapLetters), true);
    readings.push(...readingsAs(stems, 'start', SLIPPED_START));
  }
  const mayBeKind = !isOnMap && text.length >= KIND_SLIP_LETTERS;
  const kind = mayBeKind ? slips.map(kindCalled).find(Boolean) : undefined;
  return { ...word, readings, heldBy, kind, known: known || kind !== undefined };
}

/** Longest first, so that a "petrol station" is no railway station. */
function markKinds(words: SearchWord[]): void {
  const marked = new Set<SearchWord>();
  for (let count = LONGEST_KIND_WORDS; count > 0; count--) {
    for (let from = 0; from + count <= words.length; from++) {
      const run = words.slice(from, from + count);
      const kind = kindCalled(run.map((word) => word.text).join(''));
      if (!kind || run.some((word) => marked.has(word))) continue;
      for (const word of run) marked.add(Object.assign(word, { kind, known: true }));
    }
  }
  // A slip in one word of two: "petorl station".
  words.forEach((word, at) => {
    const next = words[at + 1];
    if (word.kind && !marked.has(word) && next?.kind === 'station') next.kind = word.kind;
  });
}

/** Looks up what each typed word may mean on this map. */
export async function readWords(
  index: PlaceIndex,
  mapLetters: string,
  typed: TypedWord[],
): Promise<SearchWord[]> {
  const words = await Promise.all(typed.map((_, at) => readWord(index, mapLetters, typed, at)));
  markKinds(words);
  return words;
}
