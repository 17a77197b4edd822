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
};

/** Runs of letters and runs of digits, in lower case and without accents. All else separates. */
export function wordsOf(text: string): string[] {
  return (
    text
      .normalize('NFKD')
      .toLowerCase()
      .replace(/\p{M}/gu, '')
      .replace(/\p{L}/gu, (letter) => PLAIN_LETTERS[letter] ?? letter)
      .match(/\p{L}+|\p{N}+/gu) ?? []
  );
}

/** `wordsOf`, and the other ways people type them: "staedtle", "mcdonalds". */
export function spellingsOf(text: string): string[] {
  const typed = text.normalize('NFC').replace(/[äöü]/gi, '$&e').replace(/['’]/g, '');
  return [...new Set([...wordsOf(text), ...wordsOf(typed)])];
}
