// Constructors that keep the canonical tree in normal form, over the reals. They may widen a domain (x/x is 1)
// but never change a value, and throw UNDEFINED for 1/0 and its kin. They do not expand or factor.
import { UNDEFINED, spend } from '../number/budget.js';
import { factorize } from '../number/integers.js';
import * as Q from '../number/rational.js';
import { FUNCTIONS } from '../expr/functions.js';
import {
  E,
  HALF,
  I,
  MINUS_ONE,
  ONE,
  ZERO,
  baseOf,
  branch,
  coefficientOf,
  constantSign,
  contains,
  equals,
  exponentOf,
  factorsOf,
  isConstant,
  isFn,
  isInteger,
  isNonNegative,
  isNum,
  isOne,
  isZero,
  looksNegative,
  num,
  toNumber,
  withoutCoefficient,
} from './nodes.js';
import { createSpecialValues } from './specialValues.js';

export * from './nodes.js';

const byKey = (a, b) => (a.key < b.key ? -1 : 1);

function withCoefficient(coefficient, factors) {
  if (factors.length === 0) return num(coefficient);
  if (Q.isOne(coefficient)) return factors.length === 1 ? factors[0] : branch('mul', factors);
  const args = [num(coefficient)];
  for (let i = 0; i < factors.length; i++) args.push(factors[i]);
  return branch('mul', args);
}

// Sums and products are mostly of two or three parts, so they are kept in order as they are gathered:
// a Map and a sort cost several times as much.

/** The first place in `items`, which are in order of their keys, whose key is not below `key`. */
function placeOf(items, key) {
  let low = 0;
  for (let high = items.length; low < high;) {
    const middle = (low + high) >> 1;
    if (items[middle].key < key) low = middle + 1;
    else high = middle;
  }
  return low;
}

function insertAt(items, place, item) {
  items.push(item);
  for (let i = items.length - 1; i > place; i--) items[i] = items[i - 1];
  items[place] = item;
}

function removeAt(items, place) {
  const item = items[place];
  for (let i = place + 1; i < items.length; i++) items[i - 1] = items[i];
  items.pop();
  return item;
}

/** Adds `scale` times each term to its group of like terms, and returns the sum of those that are numbers. */
function gatherTerms(groups, terms, scale) {
  let number = Q.ZERO;
  spend(terms.length);
  for (let i = 0; i < terms.length; i++) {
    const coefficient = Q.mul(scale, coefficientOf(terms[i]));
    const rest = withoutCoefficient(terms[i]);
    if (rest === ONE) number = Q.add(number, coefficient);
    else if (rest.kind === 'add') number = Q.add(number, gatherTerms(groups, rest.args, coefficient));
    else {
      const { key } = rest;
      const place = placeOf(groups, key);
      if (place < groups.length && groups[place].key === key) {
        groups[place].coefficient = Q.add(groups[place].coefficient, coefficient);
        groups[place].term = undefined;
      } else insertAt(groups, place, { key, rest, coefficient, term: Q.isOne(scale) ? terms[i] : undefined });
    }
  }
  return number;
}

/** Collects like terms. A number times a sum is multiplied out here, so that x − (x + 1) is −1. */
export function add(...terms) {
  const groups = [];
  const number = gatherTerms(groups, terms, Q.ONE);
  const args = Q.isZero(number) ? [] : [num(number)];
  for (let i = 0; i < groups.length; i++) {
    const { rest, coefficient, term } = groups[i];
    if (!Q.isZero(coefficient)) args.push(term ?? withCoefficient(coefficient, factorsOf(rest)));
  }
  return args.length > 1 ? branch('add', args) : args.length ? args[0] : ZERO;
}

/** 2ˣ·√2 stays as it is: a number's roots are kept apart from its other powers. */
function placeOfLikePower(powers, factor) {
  const base = baseOf(factor);
  for (let i = 0; i < powers.length; i++) {
    if (baseOf(powers[i]).key !== base.key) continue;
    if (!isNum(base) || isNum(exponentOf(powers[i])) === isNum(exponentOf(factor))) return i;
  }
  return -1;
}

/** Merges each factor into `powers`, and returns the product of the numbers that come out. */
function gatherFactors(powers, factors) {
  let coefficient = Q.ONE;
  spend(factors.length);
  for (let i = 0; i < factors.length; i++) {
    const factor = factors[i];
    if (factor.kind === 'num') coefficient = Q.mul(coefficient, factor.value);
    else if (factor.kind === 'mul') coefficient = Q.mul(coefficient, gatherFactors(powers, factor.args));
    else {
      const like = placeOfLikePower(powers, factor);
      if (like < 0) insertAt(powers, placeOf(powers, factor.key), factor);
      else {
        const merged = pow(baseOf(factor), add(exponentOf(removeAt(powers, like)), exponentOf(factor)));
        coefficient = Q.mul(coefficient, gatherFactors(powers, [merged]));
      }
    }
  }
  return coefficient;
}

/** Collects powers of the same base. */
export function mul(...factors) {
  if (factors.length === 2 && (isOne(factors[0]) || isOne(factors[1]))) {
    spend(2);
    return factors[isOne(factors[0]) ? 1 : 0];
  }
  const powers = [];
  const coefficient = gatherFactors(powers, factors);
  return Q.isZero(coefficient) ? ZERO : withCoefficient(coefficient, powers);
}

export const neg = (a) => (a.kind === 'add' ? add(mul(MINUS_ONE, a)) : mul(MINUS_ONE, a));
export const sub = (a, b) => add(a, mul(MINUS_ONE, b));
export const div = (a, b) => mul(a, pow(b, MINUS_ONE));
export const sqrt = (a) => pow(a, HALF);
export const exp = (a) => pow(E, a);
export const abs = (a) => fn('abs', a);

/** A number's root is a fraction times primes to powers between 0 and 1, so √8, 2√2 and 4/√2 are one node. */
function numberPower(base, exponent) {
  if (Q.isZero(base)) {
    if (Q.sign(exponent) < 0) throw UNDEFINED;
    return ZERO;
  }
  if (Q.isInteger(exponent) && Q.isSmall(exponent)) return num(Q.pow(base, exponent.n));
  if (Q.sign(base) < 0) {
    if (Q.hasEvenDenominator(exponent)) throw UNDEFINED;
    const size = numberPower(Q.neg(base), exponent);
    return Q.hasEvenNumerator(exponent) ? size : neg(size);
  }
  let coefficient = Q.ONE;
  const roots = [];
  for (const [whole, direction] of [
    [Q.numerator(base).n, 1],
    [Q.denominator(base).n, -1],
  ]) {
    for (const [prime, count] of factorize(whole)) {
      const power = Q.mul(exponent, Q.of(count * direction));
      const wholePower = Q.floor(power);
      coefficient = Q.mul(coefficient, Q.pow(Q.of(prime), Q.toNumber(wholePower)));
      if (!Q.isInteger(power)) roots.push(branch('pow', [num(Q.of(prime)), num(Q.sub(power, wholePower))]));
    }
  }
  return withCoefficient(coefficient, roots.sort(byKey));
}

/** (bᵐ)ⁿ, or undefined where it is not b^(mn) or |b|^(mn). */
function nestedPower(base, inner, outer) {
  if (isInteger(outer) || isNonNegative(base)) return pow(base, mul(inner, outer));
  if (!isNum(inner) || !isNum(outer)) return undefined;
  const exponent = Q.mul(inner.value, outer.value);
  const losesSign = Q.hasEvenNumerator(inner.value) && !Q.hasEvenNumerator(exponent);
  return pow(losesSign ? abs(base) : base, num(exponent));
}

/** √(ab) is √a·√b only for factors that cannot be negative. Numbers under a root leave it only as a whole. */
function productPower(product, exponent) {
  if (isInteger(exponent)) return mul(...product.args.map((factor) => pow(factor, exponent)));
  if (!isNum(exponent)) return undefined;
  const leaves = (factor) => !Q.hasEvenDenominator(exponent.value) || isNonNegative(factor);
  const outside = product.args.filter(leaves);
  if (outside.length === 0) return undefined;
  return mul(
    ...outside.map((factor) => pow(factor, exponent)),
    pow(mul(...product.args.filter((factor) => !leaves(factor))), exponent),
  );
}

/** e^(k ln u) is uᵏ for a number k. */
function exponential(exponent) {
  const rest = withoutCoefficient(exponent);
  return isFn(rest, 'ln') ? pow(rest.args[0], num(coefficientOf(exponent))) : undefined;
}

function simplerPower(base, exponent) {
  if (isNum(base)) return isNum(exponent) ? numberPower(base.value, exponent.value) : undefined;
  if (base.kind === 'pow') return nestedPower(base.args[0], base.args[1], exponent);
  if (base.kind === 'mul') return productPower(base, exponent);
  if (equals(base, E)) return exponential(exponent);
  if (!isNum(exponent)) return undefined;
  if (equals(base, I) && isInteger(exponent)) return [ONE, I, MINUS_ONE, neg(I)][Q.mod(exponent.value, Q.of(4)).n];
  if (isFn(base, 'abs') && Q.hasEvenNumerator(exponent.value)) return pow(base.args[0], exponent);
  if (Q.hasEvenDenominator(exponent.value) && constantSign(base) < 0) throw UNDEFINED;
  return undefined;
}

export function pow(base, exponent) {
  if (isOne(exponent) || isOne(base)) return base;
  if (isZero(exponent)) {
    if (isZero(base)) throw UNDEFINED;
    return ONE;
  }
  return simplerPower(base, exponent) ?? branch('pow', [base, exponent]);
}

const UNDOES = { sin: 'asin', cos: 'acos', tan: 'atan', sec: 'asec', sinh: 'asinh', cosh: 'acosh', tanh: 'atanh' };
const specialValue = createSpecialValues({ add, mul, div, neg, sqrt });

function simplerAbs(a) {
  if (isNonNegative(a)) return a;
  if (constantSign(a) < 0) return neg(a);
  if (a.kind === 'pow' && isNum(a.args[1])) return pow(abs(a.args[0]), a.args[1]);
  if (a.kind !== 'mul') return undefined;
  const comesOut = (factor) => isNum(factor) || isNonNegative(factor);
  const outside = a.args.filter(comesOut);
  return outside.length
    ? mul(...outside.map(abs), abs(mul(...a.args.filter((factor) => !comesOut(factor)))))
    : undefined;
}

function simplerCall(name, a) {
  if (name === 'abs') return simplerAbs(a);
  if (name === 'ln' && equals(baseOf(a), E)) return exponentOf(a);
  if (a.kind === 'fn' && UNDOES[name] === a.name) return a.args[0];
  const { parity, value } = FUNCTIONS[name];
  if (parity && looksNegative(a)) return parity === 'odd' ? neg(fn(name, neg(a))) : fn(name, neg(a));
  if (!isConstant(a)) return undefined;
  const exact = specialValue(name, a);
  if (!exact && Number.isFinite(toNumber(a)) && Number.isNaN(value(toNumber(a)))) throw UNDEFINED;
  return exact;
}

/** For the functions in the table that have no `definition`: exp, sqrt and cbrt are powers here. */
export const fn = (name, a) => simplerCall(name, a) ?? branch('fn', [a], name);

/** The same kind of node over new children, normalized again. */
export function rebuild(a, args) {
  let kept = 0;
  while (kept < args.length && args[kept] === a.args[kept]) kept++;
  if (kept === args.length) return a;
  if (a.kind === 'add') return add(...args);
  if (a.kind === 'mul') return mul(...args);
  return a.kind === 'pow' ? pow(args[0], args[1]) : fn(a.name, args[0]);
}

export function mapArgs(a, change) {
  const { args } = a;
  let changed;
  for (let i = 0; i < args.length; i++) {
    const arg = change(args[i]);
    if (arg !== args[i]) (changed ??= args.slice())[i] = arg;
  }
  return changed ? rebuild(a, changed) : a;
}

/** Puts `replacement` for every occurrence of `target`, a symbol or any larger node. */
export function substitute(a, target, replacement) {
  if (equals(a, target)) return replacement;
  const isInside = a.key.length > target.key.length && a.key.includes(target.key);
  return isInside ? mapArgs(a, (arg) => substitute(arg, target, replacement)) : a;
}

/** Splits a product into [the factors without `x`, the factors with it]. */
export function splitConstant(a, x) {
  if (a.kind !== 'mul') return contains(a, x) ? [ONE, a] : [a, ONE];
  const factors = a.args;
  return [
    mul(...factors.filter((factor) => !contains(factor, x))),
    mul(...factors.filter((factor) => contains(factor, x))),
  ];
}
