/** Letters that Unicode does not take apart into a base letter and a mark. */
const PLAIN_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ı: 'i',
  ς: 'σ',
};
const UNPLAIN = new RegExp(`[${Object.keys(PLAIN_LETTERS).join('')}]`, 'g');

/** Thai, Lao, Burmese, Khmer, kana and Han, which put no spaces between words. */
const UNSPACED = String.raw`\u0e00-\u0eff\u1000-\u109f\u1780-\u17ff\u3005\u3040-\u30ff\u3400-\u9fff`;
const UNSPACED_RUN = new RegExp(`[${UNSPACED}]+`, 'g');
const UNSPACED_START = new RegExp(`^[${UNSPACED}]`);

/** Runs of letters and runs of digits, in lower case and without accents. All else separates. */
export function wordsOf(text: string): string[] {
  return (
    text
      .normalize('NFKD')
      .toLowerCase()
      .replace(/\p{M}/gu, '')
      .replace(UNPLAIN, (letter) => PLAIN_LETTERS[letter])
      .replace(UNSPACED_RUN, ' $& ')
      .match(/\p{L}+|\p{N}+/gu) ?? []
  );
}

/** A name's words as it is written, and as people type it: "staedtle", "mcdonalds", "b and b". */
export function spellingsOf(name: string): string[] {
  const typed = name
    .normalize('NFC')
    .replace(/[äöü]/gi, '$&e')
    .replace(/['’]/g, '')
    .replace(/&/g, ' and ');
  return [...new Set([name, typed].map((text) => wordsOf(text).join(' ')))].filter(Boolean);
}

export const isNumber = (word: string): boolean => /^\p{N}/u.test(word);

export const isUnspaced = (word: string): boolean => UNSPACED_START.test(word);

/** Each letter with the next, the last one alone. They find any part of an unspaced name. */
export function letterPairs(word: string): string[] {
  return Array.from(word, (_, at) => word.slice(at, at + 2));
}
