// The canonical tree's nodes and the questions asked of them. canonical.js builds them in normal form.
// A node is {kind, args, key, name, value}; two nodes are equal exactly when their keys are.
// It also remembers whether it `hasLetters`, and a product keeps its `rest` once withoutCoefficient has built that.
import { OUT_OF_BUDGET, spend } from '../number/budget.js';
import * as Q from '../number/rational.js';
import { CONSTANT_VALUES, FUNCTIONS, realPower } from '../expr/functions.js';
import { preciseValue } from './preciseValue.js';

const NO_ARGS = [];
const MAX_KEY_LENGTH = 40000;
const SHARED_WHOLES = 64;
// How much one operation on doubles may magnify their rounding.
const WORST_MAGNIFYING = 1e4;
const NUDGE = 1e-12;
// Past this a nudge could skip a whole turn of an angle.
const LARGEST_INPUT = 1e9;

const node = (kind, args, key, name, value, hasLetters) => ({
  kind,
  args,
  key,
  name,
  value,
  hasLetters,
  rest: undefined,
});

/** Builds a node as it is given. Only the constructors in this folder should. */
export function branch(kind, args, name) {
  let key = (name ?? kind[0]) + '(' + args[0].key;
  let { hasLetters } = args[0];
  for (let i = 1; i < args.length; i++) {
    key += ',' + args[i].key;
    hasLetters ||= args[i].hasLetters;
  }
  if (key.length > MAX_KEY_LENGTH) throw OUT_OF_BUDGET;
  spend(1 + key.length / 64);
  return node(kind, args, key + ')', name, undefined, hasLetters);
}

const number = (exact) => node('num', NO_ARGS, Q.toText(exact), undefined, exact, false);
// Each small whole number is one node, so 0 and 1 are known by identity.
const WHOLES = Array.from({ length: 2 * SHARED_WHOLES + 1 }, (_, i) => number(Q.of(i - SHARED_WHOLES)));

/** From a whole double or a fraction. */
export function num(value) {
  const exact = typeof value === 'number' ? Q.of(value) : value;
  const isShared = exact.d === 1 && exact.n >= -SHARED_WHOLES && exact.n <= SHARED_WHOLES;
  return isShared ? WHOLES[exact.n + SHARED_WHOLES] : number(exact);
}
export const ratio = (n, d) => num(Q.of(n, d));
export const sym = (name) => node('sym', NO_ARGS, '$' + name + '$', name, undefined, true);
export const constant = (name) => node('const', NO_ARGS, '#' + name, name, undefined, false);

export const ZERO = num(0);
export const ONE = num(1);
export const TWO = num(2);
export const MINUS_ONE = num(-1);
export const HALF = ratio(1, 2);
export const PI = constant('pi');
export const E = constant('e');
export const I = constant('i');

export const equals = (a, b) => a.key === b.key;
export const isNum = (a) => a.kind === 'num';
export const isZero = (a) => a === ZERO;
export const isOne = (a) => a === ONE;
export const isInteger = (a) => a.kind === 'num' && Q.isInteger(a.value);
export const isFn = (a, name) => a.kind === 'fn' && a.name === name;
export const isConstant = (a) => !a.hasLetters;

/** Whether `part`, a symbol or any larger node, occurs in `a`. */
export function contains(a, part) {
  if (part.hasLetters && !a.hasLetters) return false;
  if (part.kind === 'sym') return a.key.includes(part.key);
  if (a.key.length <= part.key.length) return a.key === part.key;
  for (let i = 0; i < a.args.length; i++) if (contains(a.args[i], part)) return true;
  return false;
}

export function size({ args }) {
  let count = 1;
  for (let i = 0; i < args.length; i++) count += size(args[i]);
  return count;
}

export const termsOf = (a) => (a.kind === 'add' ? a.args : [a]);
export const factorsOf = (a) => (a.kind === 'mul' ? a.args : [a]);
export const baseOf = (a) => (a.kind === 'pow' ? a.args[0] : a);
export const exponentOf = (a) => (a.kind === 'pow' ? a.args[1] : ONE);
/** The fraction in front of a term. */
export const coefficientOf = (a) =>
  a.kind === 'num' ? a.value : a.kind === 'mul' && isNum(a.args[0]) ? a.args[0].value : Q.ONE;
export const looksNegative = (a) => coefficientOf(a).n < 0;

/** A term without the fraction in front. */
export function withoutCoefficient(a) {
  if (a.kind === 'num') return ONE;
  if (a.kind !== 'mul' || !isNum(a.args[0])) return a;
  return a.args.length === 2 ? a.args[1] : (a.rest ??= branch('mul', a.args.slice(1)));
}

/** `value`, unless doubles have spoilt it and long numbers can do better. */
const mended = (a, value, isSpoilt) => (isSpoilt && !a.hasLetters ? (preciseValue(a) ?? value) : value);

function sumValue(a, values) {
  let total = 0;
  let scale = 0;
  for (let i = 0; i < a.args.length; i++) {
    const term = toNumber(a.args[i], values);
    total += term;
    scale += Math.abs(term);
  }
  return mended(a, total, scale === Infinity || scale > WORST_MAGNIFYING * Math.abs(total));
}

function productValue(a, values) {
  let product = 1;
  let overflows = false;
  for (let i = 0; i < a.args.length; i++) {
    const factor = toNumber(a.args[i], values);
    product *= factor;
    overflows ||= Math.abs(factor) === Infinity;
  }
  return mended(a, product, overflows);
}

function powerValue(a, values) {
  const base = toNumber(a.args[0], values);
  const exponent = toNumber(a.args[1], values);
  return mended(a, realPower(base, exponent), Math.abs(base) === Infinity || Math.abs(exponent) > WORST_MAGNIFYING);
}

function callValue(a, values) {
  const f = FUNCTIONS[a.name].value;
  const u = toNumber(a.args[0], values);
  const value = f(u);
  const isSteady = Math.abs(f(u * (1 + NUDGE)) - value) <= WORST_MAGNIFYING * NUDGE * Math.abs(value);
  return mended(a, value, Math.abs(u) > LARGEST_INPUT || !(isSteady || Number.isNaN(value)));
}

/** The value as a double, with `values` by letter; NaN where it is undefined or a letter is missing. */
export function toNumber(a, values) {
  switch (a.kind) {
    case 'num':
      return Q.toNumber(a.value);
    case 'const':
      return CONSTANT_VALUES[a.name] ?? NaN;
    case 'sym':
      return values?.[a.name] ?? NaN;
    case 'add':
      return sumValue(a, values);
    case 'mul':
      return productValue(a, values);
    case 'pow':
      return powerValue(a, values);
    default:
      return callValue(a, values);
  }
}

/** The sign of a constant: 1, −1 or 0, or undefined where it has letters or its terms cancel too closely to tell. */
export function constantSign(a) {
  if (a.kind === 'num') return Q.sign(a.value);
  if (!isConstant(a)) return undefined;
  if (a.kind === 'mul') return a.args.reduce((sign, factor) => sign * constantSign(factor), 1) || undefined;
  const values = termsOf(a).map((term) => toNumber(term));
  const total = values.reduce((sum, value) => sum + value);
  const scale = a.kind === 'fn' ? 1 : Math.max(...values.map(Math.abs));
  return Math.abs(total) > 1e-13 * scale ? Math.sign(total) : undefined;
}

const NEVER_NEGATIVE = new Set(['abs', 'cosh', 'sech', 'acos', 'asec', 'acosh']);

/** True only where its form shows that `a` is at least 0 wherever it is defined. */
export function isNonNegative(a) {
  if (isConstant(a)) return constantSign(a) >= 0;
  if (a.kind === 'fn') return NEVER_NEGATIVE.has(a.name);
  if (a.kind !== 'pow') return a.kind !== 'sym' && a.args.every(isNonNegative);
  const exponent = a.args[1];
  return (
    (isNum(exponent) && (Q.hasEvenNumerator(exponent.value) || Q.hasEvenDenominator(exponent.value))) ||
    isNonNegative(a.args[0])
  );
}
