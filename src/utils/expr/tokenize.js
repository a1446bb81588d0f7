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

// Every token has the same shape, which keeps the parser's property reads fast.
const meaning = (kind, name, shape) => ({ kind, name, shape });
const token = ({ kind, name, shape }, position, length, tree, isWhole) => ({
  kind,
  name,
  shape,
  position,
  length,
  tree,
  isWhole,
});
const [NUMBER, FRACTION, END] = ['number', 'fraction', 'end'].map((kind) => meaning(kind));

const SYMBOLS = new Map([
  ['√', meaning('function', 'sqrt')],
  ['∛', meaning('function', 'cbrt')],
  ['∞', meaning('constant', 'inf')],
  [':', meaning('/')],
  ...['+', '-', '*', '/', '^', '=', '|', '_', '°', '%', '±'].map((kind) => [kind, meaning(kind)]),
  ...[...'([{'].map((bracket, shape) => [bracket, meaning('open', undefined, shape)]),
  ...[...')]}'].map((bracket, shape) => [bracket, meaning('close', undefined, shape)]),
]);

const NAMES = new Map([
  ...Object.entries(FUNCTIONS).flatMap(([name, { spellings = [] }]) =>
    [name, ...spellings].map((word) => [word, meaning('function', name)]),
  ),
  ...Object.entries({ pi: 'pi', π: 'pi', e: 'e', inf: 'inf', infinity: 'inf' }).map(([word, name]) => [
    word,
    meaning('constant', name),
  ]),
  ['theta', meaning('letter', 'θ')],
]);
const LONGEST_NAME = Math.max(...[...NAMES.keys()].map((word) => word.length));

function nameAt(word, start, position) {
  for (let length = Math.min(LONGEST_NAME, word.length - start); length > 1; length--) {
    const known = NAMES.get(word.substr(start, length));
    if (known) return token(known, position, length);
  }
  const name = SAME_LETTER[word[start]] ?? word[start];
  return token(NAMES.get(name) ?? meaning('letter', name), position, 1);
}

/** A run of letters may hold several names, as in xsinx. */
function readWord(tokens, typed, position, isCalled) {
  const word = /^[a-z]+$/.test(typed) ? typed : typed.replace(/[İı]/g, 'i').toLowerCase();
  let firstLetter;
  for (let start = 0; start < word.length;) {
    const next = nameAt(word, start, position + start);
    if (next.kind === 'letter' && (firstLetter ??= next.name) !== next.name && (isCalled || word.length > 2)) {
      throw new InputError(msg('input.unknownWord', { text: typed }), position, typed.length);
    }
    tokens.push(next);
    start += next.length;
  }
}

function numberToken(numeral, after, position, options) {
  // 0.(3) is a recurring decimal in many schools, and never 0 times 3.
  const recurring = /\D$/.test(numeral) && /^\(\d+\)/.exec(after);
  if (recurring) {
    const text = numeral + recurring[0];
    throw new InputError(msg('input.badNumber', { text }), position, text.length);
  }
  const digits = readNumeral(numeral, position, options);
  const isWhole = !digits.includes('.');
  const tree = literal(Q.fromDecimal(digits), isWhole ? undefined : digits);
  const suffix = after[0] === 'e' || after[0] === 'E' ? SCIENTIFIC.exec(after) : undefined;
  if (!suffix) return token(NUMBER, position, numeral.length, tree, isWhole);
  const length = numeral.length + suffix[0].length;
  const exponent = Number(suffix[1]);
  if (Math.abs(exponent) > MAX_DECIMAL_EXPONENT) {
    throw new InputError(msg('input.exponentRange', { limit: MAX_DECIMAL_EXPONENT }), position, length);
  }
  return token(NUMBER, position, length, mul(tree, pow(num(10), num(exponent))));
}

function runOf(characters, rest) {
  let length = 0;
  while (length < rest.length && characters.includes(rest[length])) length++;
  return [...rest.slice(0, length)].map((character) => characters.indexOf(character));
}

/** The tokens for ½, x² or log₂ at the start of `rest`. Any other character is an error. */
function typographicTokens(rest, position) {
  const [character] = rest;
  if (VULGAR_FRACTIONS[character]) return [token(FRACTION, position, 1, div(...VULGAR_FRACTIONS[character].map(num)))];

  const raised = runOf(SUPERSCRIPTS, rest)
    .map((index) => SUPERSCRIPT_MEANINGS[index])
    .join('');
  if (raised)
    return scan(`^(${raised})`, {}).map((part) => token(part, position, raised.length, part.tree, part.isWhole));
  const lowered = runOf(SUBSCRIPTS, rest).join('');
  if (lowered)
    return [
      token(SYMBOLS.get('_'), position, 1),
      token(NUMBER, position, lowered.length, literal(Q.fromDecimal(lowered))),
    ];

  const key = /[<>≤≥≠]/.test(character) ? 'input.inequality' : 'input.unexpected';
  throw new InputError(msg(key, { text: character }), position, character.length);
}

function symbolAt(text, position, options) {
  const symbol = SYMBOLS.get(text[position]);
  if (!symbol) return undefined;
  if (text[position] === '*' && text[position + 1] === '*') return token(SYMBOLS.get('^'), position, 2);
  const plusMinus = options.plusMinus && /^\+\/?-/.exec(text.slice(position));
  return plusMinus ? token(SYMBOLS.get('±'), position, plusMinus[0].length) : token(symbol, position, 1);
}

/** Adds the tokens that start at `position`, if any do, and returns the position after them. */
function readAt(tokens, text, position, options) {
  const symbol = symbolAt(text, position, options);
  if (symbol) {
    tokens.push(symbol);
    return position + symbol.length;
  }
  const rest = text.slice(position);
  const word = LETTERS.exec(rest)?.[0];
  const numeral = word ? undefined : NUMERAL.exec(rest)?.[0];
  if (word) readWord(tokens, word, position, rest[word.length] === '(');
  else if (numeral) tokens.push(numberToken(numeral, rest.slice(numeral.length), position, options));
  else if (/^\s/.test(rest)) return position + 1;
  else tokens.push(...typographicTokens(rest, position));
  const last = tokens[tokens.length - 1];
  return last.position + last.length;
}

function scan(text, options) {
  const tokens = [];
  for (let position = 0; position < text.length;) position = readAt(tokens, text, position, options);
  return tokens;
}

export function withoutInvisible(typed) {
  const normal = normalizeCharacters(typed);
  return normal.includes(IGNORED) ? normal.split(IGNORED).join('') : normal;
}

/** The text to parse, and for each of its characters the position in the text as typed. */
export function visibleText(typed) {
  const normal = normalizeCharacters(typed);
  const origins = [];
  for (let i = 0; i < normal.length; i++) if (normal[i] !== IGNORED) origins.push(i);
  return { text: withoutInvisible(normal), origins };
}

export function tokenize(text, options) {
  const tokens = scan(text, options);
  tokens.push(token(END, text.length, 0));
  return tokens;
}
