// Latin, Cyrillic and Arabic marks. Those of Devanagari and kana are part of the letter, so they stay.
const ACCENTS = /[\u0300-\u036f\u064b-\u0655]/g;
const PLAIN_LETTERS = { ı: 'i', đ: 'd', ß: 'ss', œ: 'oe' };

const fold = (text) =>
  text
    .toLowerCase()
    .normalize('NFKD')
    .replace(ACCENTS, '')
    .replace(/[ıđßœ]/g, (letter) => PLAIN_LETTERS[letter]);

/** A test for names that hold every word of `query`, whatever their case and accents. */
export function matcher(query) {
  const words = fold(query).split(/\s+/);
  return (name) => words.every((word) => fold(name).includes(word));
}
