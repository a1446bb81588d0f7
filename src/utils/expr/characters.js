// Maps what keyboards and pasted text contain onto the characters that the parsers know.
// One character for one, so error positions hold. NFKC would shift them and turn x² into x2.

const DIGIT_ZEROS = [0x0660, 0x06f0, 0x0966];
const FULL_WIDTH = { first: 0xff01, last: 0xff5e, offset: 0xfee0 };

/** Stands for a direction mark or a zero-width character, which is ignored. */
export const IGNORED = '\u200b';

/** Stands for the Arabic decimal separator, which unlike a point or a comma has one meaning. */
export const DECIMAL_SEPARATOR = '٫';

const LOOKALIKES = {
  '-': '−–—‒‐‑﹣ー',
  '*': '×·⋅∙•∗✕・',
  '/': '÷⁄∕',
  '^': 'ˆ',
  ',': '،、',
  ';': '؛',
  '.': '。',
  '%': '٪',
  '°': 'º˚',
  '|': '∣│',
  "'": '’′‘٬',
  '(': '〔⟨',
  ')': '〕⟩',
  '[': '【「',
  ']': '】」',
  ' ': '\u00a0\u2002\u2003\u2007\u2009\u200a\u202f\u3000',
  [IGNORED]:
    '\u200c\u200d\u200e\u200f\u061c\u202a\u202b\u202c\u202d\u202e\u2060\u2061\u2062\u2066\u2067\u2068\u2069\ufeff',
};

const TABLE = new Map([
  ...Object.entries(LOOKALIKES).flatMap(([plain, others]) => [...others].map((other) => [other, plain])),
  ...DIGIT_ZEROS.flatMap((zero) => [...'0123456789'].map((digit, i) => [String.fromCharCode(zero + i), digit])),
]);

function plainCharacter(character) {
  const code = character.charCodeAt(0);
  if (code >= FULL_WIDTH.first && code <= FULL_WIDTH.last) return String.fromCharCode(code - FULL_WIDTH.offset);
  return TABLE.get(character) ?? character;
}

// Most text is plain ASCII, and a test costs far less than a replacement that finds nothing.
export const normalizeCharacters = (text) =>
  /[\u0080-\uffff]/.test(text) ? text.replace(/[\u0080-\uffff]/g, plainCharacter) : text;
