// Splits typed maths into tokens {kind, position, length, ...}.
import * as Q from '../number/rational.js';
import { IGNORED, normalizeCharacters } from './characters.js';
import { FUNCTIONS } from './functions.js';
import { InputError, msg } from './message.js';
import { readNumeral } from './numeral.js';
import { div, literal, mul, num, pow } from './written.js';

const MAX_DECIMAL_EXPONENT = 300;
const SUPERSCRIPTS = '⁰¹²³⁴⁵⁶⁷⁸⁹⁺⁻⁽⁾ˣⁿᵗ';
const SUPERSCRIPT_MEANINGS = '0123456789+-()xnt';
const SUBSCRIPTS = '₀₁₂₃₄₅₆₇₈₉';
const VULGAR_FRACTIONS = {
  '½': [1, 2],
  '⅓': [1, 3],
  '⅔': [2, 3],
  '¼': [1, 4],
  '¾': [3, 4],
  '⅕': [1, 5],
  '⅙': [1, 6],
  '⅛': [1, 8],
  '⅜': [3, 8],
  '⅝': [5, 8],
  '⅞': [7, 8],
};
// Letters that Cyrillic, Arabic and Turkish keyboards give for the Latin one meant.
const SAME_LETTER = { х: 'x', у: 'y', е: 'e', س: 'x', ص: 'y', ı: 'i' };

const LETTERS = /^[a-zA-ZÀ-ÖØ-öø-ɏΑ-ωЁ-ёء-ي]+/;
const NUMERAL = /^(?:[1-9]\d{0,2}(?: \d{3})+(?!\d|\s*\/)(?:[.,٫]\d+)?|\d+(?:[.,٫']\d+)*\.?|[.,٫]\d+(?:[.,]\d+)*)/;
const SCIENTIFIC = /^[eE]([+-]?\d+)(?![.,]\d)/;

const SYMBOLS = {
  '√': { kind: 'function', name: 'sqrt' },
  '∛': { kind: 'function', name: 'cbrt' },
  '∞': { kind: 'constant', name: 'inf' },
  ':': { kind: '/' },
  ...Object.fromEntries([...'+-*/^=|_°%±'].map((kind) => [kind, { kind }])),
  ...Object.fromEntries([...'([{'].map((bracket, shape) => [bracket, { kind: 'open', shape }])),
  ...Object.fromEntries([...')]}'].map((bracket, shape) => [bracket, { kind: 'close', shape }])),
};

const NAMES = new Map([
  ...Object.entries(FUNCTIONS).flatMap(([name, { spellings = [] }]) =>
    [name, ...spellings].map((word) => [word, { kind: 'function', name }]),
  ),
  ...Object.entries({ pi: 'pi', π: 'pi', e: 'e', inf: 'inf', infinity: 'inf' }).map(([word, name]) => [
    word,
    { kind: 'constant', name },
  ]),
  ['theta', { kind: 'letter', name: 'θ' }],
]);
const LONGEST_NAME = Math.max(...[...NAMES.keys()].map((word) => word.length));

function nameAt(word, start) {
  for (let length = Math.min(LONGEST_NAME, word.length - start); length > 0; length--) {
    const known = NAMES.get(word.substr(start, length));
    if (known) return [known, length];
  }
  const name = SAME_LETTER[word[start]] ?? word[start];
  return [NAMES.get(name) ?? { kind: 'letter', name }, 1];
}

/** A run of letters may hold several names, as in xsinx. */
function wordTokens(typed, position, isCalled) {
  const word = typed.replace(/[İı]/g, 'i').toLowerCase();
  const tokens = [];
  for (let start = 0; start < word.length;) {
    const [token, length] = nameAt(word, start);
    tokens.push({ ...token, position: position + start, length });
    start += length;
  }
  const letters = new Set(tokens.filter((token) => token.kind === 'letter').map((token) => token.name));
  if (letters.size > 1 && (isCalled || word.length > 2)) {
    throw new InputError(msg('input.unknownWord', { text: typed }), position, typed.length);
  }
  return tokens;
}

function numberToken(rest, position, options) {
  const [numeral] = NUMERAL.exec(rest);
  const digits = readNumeral(numeral, position, options);
  const isWhole = !digits.includes('.');
  const tree = literal(Q.fromDecimal(digits), isWhole ? undefined : digits);
  const [suffix, exponent] = SCIENTIFIC.exec(rest.slice(numeral.length)) ?? [];
  if (!suffix) return { kind: 'number', tree, isWhole, position, length: numeral.length };
  const length = numeral.length + suffix.length;
  if (Math.abs(exponent) > MAX_DECIMAL_EXPONENT) {
    throw new InputError(msg('input.exponentRange', { limit: MAX_DECIMAL_EXPONENT }), position, length);
  }
  return { kind: 'number', tree: mul(tree, pow(num(10), num(Number(exponent)))), position, length };
}

function runOf(characters, rest) {
  let length = 0;
  while (length < rest.length && characters.includes(rest[length])) length++;
  return [...rest.slice(0, length)].map((character) => characters.indexOf(character));
}

function tokensAt(rest, position, options) {
  const [character] = rest;
  const here = (token, length = 1) => ({ ...token, position, length });
  if (rest.startsWith('**')) return [here({ kind: '^' }, 2)];
  if (options.plusMinus && /^\+\/?-/.test(rest)) return [here({ kind: '±' }, rest[1] === '/' ? 3 : 2)];
  if (SYMBOLS[character]) return [here(SYMBOLS[character])];
  if (NUMERAL.test(rest)) return [numberToken(rest, position, options)];

  const [word] = LETTERS.exec(rest) ?? [];
  if (word) return wordTokens(word, position, rest[word.length] === '(');
  if (VULGAR_FRACTIONS[character])
    return [here({ kind: 'fraction', tree: div(...VULGAR_FRACTIONS[character].map(num)) })];

  const raised = runOf(SUPERSCRIPTS, rest)
    .map((index) => SUPERSCRIPT_MEANINGS[index])
    .join('');
  if (raised) {
    const around = (token) => here(token, raised.length);
    return [around({ kind: '^' }), around(SYMBOLS['(']), ...scan(raised, {}).map(around), around(SYMBOLS[')'])];
  }
  const lowered = runOf(SUBSCRIPTS, rest).join('');
  if (lowered)
    return [here({ kind: '_' }), here({ kind: 'number', tree: literal(Q.fromDecimal(lowered)) }, lowered.length)];

  const key = /[<>≤≥≠]/.test(character) ? 'input.inequality' : 'input.unexpected';
  throw new InputError(msg(key, { text: character }), position, character.length);
}

function scan(text, options) {
  const tokens = [];
  for (let position = 0; position < text.length;) {
    if (/\s/.test(text[position])) {
      position++;
      continue;
    }
    tokens.push(...tokensAt(text.slice(position), position, options));
    const last = tokens[tokens.length - 1];
    position = last.position + last.length;
  }
  return tokens;
}

/** The text to parse, and for each of its characters the position in the text as typed. */
export function visibleText(typed) {
  const normal = normalizeCharacters(typed);
  const origins = [];
  for (let i = 0; i < normal.length; i++) if (normal[i] !== IGNORED) origins.push(i);
  return { text: normal.split(IGNORED).join(''), origins };
}

export const tokenize = (text, options) => [...scan(text, options), { kind: 'end', position: text.length, length: 0 }];
