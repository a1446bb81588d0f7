// Turns the cells of a list into an exact column. Plain numerals skip the parser, which is too slow for thousands.
import { spend } from '../number/budget.js';
import { numberMarks } from '../number/locale.js';
import * as Q from '../number/rational.js';
import { InputError, msg } from '../expr/message.js';
import { readNumeral } from '../expr/numeral.js';
import * as C from '../algebra/canonical.js';
import { columnOf } from '../numeric/column.js';
import { readConstant } from './fields.js';

const SAFE_DIGITS = 15;
// Sizes past these go to the parser, which knows the limits.
const MAX_DIGITS = 30;
const MAX_EXPONENT = 60;
const PARSING_COST = 2000;

const [MINUS, POINT, ZERO, NINE] = [...'-.09'].map((character) => character.charCodeAt(0));
const LONG_DECIMAL = /^-?\d+\.\d{4,}$/;
const NUMERAL = /^([-+]?)(\d+(?:[.,'٫]\d+)*|[.٫]\d+)(?:e([-+]?\d+))?(%?)$/i;
const FRACTION = /^(-?\d{1,15})\/([1-9]\d{0,14})$/;
// Dates, times and class intervals would otherwise be worked out as arithmetic.
const NOT_A_VALUE = /^-?[\d.,]+[-:][\d.,]|:|\/.*\/|\)\(/;

const powersOfTen = [];
const tenTo = (power) => (powersOfTen[power] ??= (power <= SAFE_DIGITS ? Number : BigInt)(`1${'0'.repeat(power)}`));

/**
 * A numeral such as -12.50 as a fraction not in lowest terms, or undefined for anything else. `mark` is the code of
 * the locale's decimal mark. A point also counts, unless it could be that locale's thousands mark.
 */
function plainFraction(text, mark) {
  const { length } = text;
  const start = text.charCodeAt(0) === MINUS ? 1 : 0;
  if (length === start || length > SAFE_DIGITS + 1) return undefined;
  let n = 0;
  let places = 0;
  for (let i = start; i < length; i++) {
    const code = text.charCodeAt(i);
    if (code >= ZERO && code <= NINE) n = n * 10 + (code - ZERO);
    else if (places === 0 && i < length - 1 && (code === mark || (code === POINT && length - i !== 4)))
      places = length - i - 1;
    else return undefined;
  }
  return n < 1e15 ? { n: start ? 0 - n : n, d: tenTo(places) } : undefined;
}

/** Signed digits with an optional point, times 10^exponent, as a fraction not in lowest terms. */
function decimalFraction(text, exponent) {
  const point = text.indexOf('.');
  const places = (point < 0 ? 0 : text.length - point - 1) - exponent;
  let digits = point < 0 ? text : text.replace('.', '');
  if (places < 0) digits += '0'.repeat(-places);
  return { n: digits.length <= SAFE_DIGITS ? Number(digits) + 0 : BigInt(digits), d: tenTo(places > 0 ? places : 0) };
}

function nearestDecimal(value) {
  const [digits, exponent] = value.toExponential().split('e');
  return decimalFraction(digits, Number(exponent));
}

function parsedValue({ text, position, length }, place, locale) {
  spend(PARSING_COST);
  const notANumber = () =>
    new InputError(msg('statistics.input.notANumber', { text: text.slice(0, 30), place }), position, length);
  if (/^\([\d.]+\)$/.test(text)) throw new InputError(msg('statistics.input.bracketed', { text }), position, length);
  if (NOT_A_VALUE.test(text)) throw notANumber();
  try {
    return readConstant(text, { locale, percent: true });
  } catch (error) {
    if (!(error instanceof InputError)) throw error;
    const isAboutTheValue = /undefinedValue|numberSize|exponentRange/.test(error.reason.key);
    throw isAboutTheValue ? new InputError(error.reason, position, length) : notANumber();
  }
}

/**
 * Returns a column for each of `count` interleaved series. A column's `notation` tells how its values were typed:
 * 'whole', 'decimal', 'fraction', or 'approximate' where some, such as √2, had to be taken as decimals.
 */
export function readColumns(cells, count, locale) {
  const mark = numberMarks(locale).decimal.charCodeAt(0);
  const parsed = new Map();
  let notation;

  function fractionAt(index) {
    const { text, position } = cells[index];
    if (text.length <= MAX_DIGITS && LONG_DECIMAL.test(text)) return decimalFraction(text, 0);

    const [, sign, numeral, exponent = 0, percent] = NUMERAL.exec(text) ?? [];
    if (numeral?.length <= MAX_DIGITS && Math.abs(exponent) <= MAX_EXPONENT) {
      const digits = plainFraction(numeral, mark)
        ? numeral.replace(',', '.')
        : readNumeral(numeral, position + sign.length, { locale });
      return decimalFraction((sign === '-' ? sign : '') + digits, exponent - (percent ? 2 : 0));
    }
    const [, top, bottom] = FRACTION.exec(text) ?? [];
    if (!numeral) notation ??= 'fraction';
    if (top) return { n: Number(top) + 0, d: Number(bottom) };

    if (!parsed.has(text)) parsed.set(text, parsedValue(cells[index], index + 1, locale));
    const { exact, approx } = parsed.get(text);
    if (C.isNum(exact)) return exact.value;
    notation = 'approximate';
    return nearestDecimal(approx);
  }

  const series = Array.from({ length: count }, () => []);
  for (let i = 0; i < cells.length; i++) series[i % count].push(plainFraction(cells[i].text, mark) ?? fractionAt(i));
  const exact = series.map(columnOf);
  if (exact.includes(undefined)) notation = 'approximate';
  const columns = exact.map(
    (column, i) => column ?? columnOf(series[i].map(({ n, d }) => nearestDecimal(Q.toNumber(Q.of(n, d))))),
  );
  notation ??= columns.every(({ denominator }) => denominator === 1) ? 'whole' : 'decimal';
  return columns.map((column) => ({ ...column, notation }));
}
