// Moves on a fraction {top, bottom} of canonical trees. The two are kept apart so that cancelling is a step of its own.
// A move returns the new fraction, `explained` by the key and canonical parameters of its sentence,
// or undefined if it does not apply.
import * as Q from '../../number/rational.js';
import * as C from '../../algebra/canonical.js';
import { expand, needsExpanding } from '../../algebra/expand.js';
import { commonFactorOf, sharedNumber, together } from '../../algebra/fractions.js';
import * as P from '../../algebra/polynomial.js';

const MAX_EXPANDED_TERMS = 64;

export const isSum = (a) => a.kind === 'add';
export const isBelow = (a) => a.kind === 'pow' && C.isNum(a.args[1]) && C.looksNegative(a.args[1]);
/** Kept on the fraction, since most moves ask for it. */
export const valueOf = (fraction) =>
  (fraction.value ??= C.isOne(fraction.bottom) ? fraction.top : C.div(fraction.top, fraction.bottom));

export const fractionOf = (top, bottom, value, interim) => ({
  top,
  bottom,
  value,
  interim,
  key: undefined,
  params: undefined,
  tried: [],
});

export function explained(fraction, key, params) {
  fraction.key = key;
  fraction.params = params;
  return fraction;
}

/** Routes share their first moves and repeat their last, so a fraction remembers what each move gave. */
export function outcomeOf(move, fraction) {
  const { tried } = fraction;
  for (let i = 0; i < tried.length; i++) if (tried[i].move === move) return tried[i].outcome;
  const outcome = move(fraction);
  tried.push({ move, outcome });
  return outcome;
}

export function asFraction(a) {
  const coefficient = C.coefficientOf(a);
  const factors = C.factorsOf(a);
  if (Q.isInteger(coefficient) && !factors.some(isBelow)) return fractionOf(a, C.ONE, a);
  const above = [C.num(Q.numerator(coefficient))];
  const below = [C.num(Q.denominator(coefficient))];
  factors.forEach((factor) => {
    if (isBelow(factor)) below.push(C.pow(factor, C.MINUS_ONE));
    else if (!C.isNum(factor)) above.push(factor);
  });
  return fractionOf(C.mul(...above), C.mul(...below), a);
}

function termCount(a) {
  if (isSum(a)) return a.args.reduce((count, term) => count + termCount(term), 0);
  if (a.kind === 'mul') return a.args.reduce((count, factor) => count * termCount(factor), 1);
  const isWholePower = a.kind === 'pow' && C.isInteger(a.args[1]) && !isBelow(a);
  return isWholePower ? termCount(a.args[0]) ** C.toNumber(a.args[1]) : 1;
}

const expandIfShort = (a) => (!needsExpanding(a) || termCount(a) > MAX_EXPANDED_TERMS ? a : expand(a));
const expandIfSum = (a) => (isSum(a) ? expandIfShort(a) : a);
const hasFraction = (a) =>
  isBelow(a) || (C.isNum(a) ? !C.isInteger(a) : (isSum(a) || a.kind === 'mul') && a.args.some(hasFraction));

/** 1 − (x/3)² is (9 − x²)/9, and the 9 can then leave a root. The sign stays inside. */
function wholeInside(sum, exponent) {
  const expanded = expandIfShort(sum);
  if (!hasFraction(expanded)) {
    if (expanded === sum || C.size(expanded) > C.size(sum)) return sum;
    return C.isInteger(exponent) ? together(expanded) : expanded;
  }
  const { top, bottom } = asFraction(together(expanded));
  const whole = expandIfShort(top);
  const size = C.num(sharedNumber(whole));
  return C.mul(size, C.div(C.add(C.div(whole, size)), bottom));
}

function withWholeInsides(a) {
  if (isSum(a) || a.kind === 'mul') return C.mapArgs(a, withWholeInsides);
  if (a.kind !== 'pow' || !isSum(a.args[0]) || !C.isNum(a.args[1]) || (C.isInteger(a.args[1]) && !isBelow(a))) return a;
  const inside = wholeInside(...a.args);
  return C.equals(inside, a.args[0]) ? a : C.pow(inside, a.args[1]);
}

export function workOutInsides(fraction) {
  const value = valueOf(fraction);
  const changed = withWholeInsides(value);
  return C.equals(changed, value) ? undefined : explained(asFraction(changed), 'derivative.tidy.insides');
}

export function multiplyOutAll(fraction) {
  const value = valueOf(fraction);
  const top = expandIfShort(value);
  if (C.equals(top, value)) return undefined;
  const splits = isSum(fraction.top) && !isSum(value);
  return explained(fractionOf(top, C.ONE), splits ? 'derivative.tidy.split' : 'derivative.tidy.expand');
}

export function multiplyOutSums({ top, bottom }) {
  const expanded = top.kind === 'mul' ? C.mapArgs(top, expandIfSum) : expandIfSum(top);
  return C.equals(expanded, top) ? undefined : explained(fractionOf(expanded, bottom), 'derivative.tidy.expand');
}

/**
 * Puts `outside` times the sum of `terms` in the place of `sum`. Canonical addition would collect the terms at once,
 * so they are also kept as `interim`, to be shown first.
 */
export function replaceSum({ top, bottom }, sum, terms, outside = C.ONE) {
  const others = C.mul(outside, ...C.factorsOf(top).filter((factor) => factor !== sum));
  return fractionOf(C.mul(others, C.add(...terms)), bottom, undefined, { others, terms });
}

export function commonDenominator({ top, bottom }) {
  const sum = C.factorsOf(top).find((factor) => isSum(factor) && hasFraction(factor));
  if (!sum) return undefined;
  const terms = sum.args.map((term) => (hasFraction(asFraction(term).top) ? together(term) : term));
  const { bottom: factor } = asFraction(commonFactorOf(C.add(...terms)));
  if (C.isOne(factor)) return undefined;
  const cleared = terms.map((term) => C.mul(term, factor));
  const key = C.isOne(bottom) ? 'derivative.tidy.commonDenominator' : 'derivative.tidy.clearFractions';
  return explained(replaceSum(fractionOf(top, C.mul(bottom, factor)), sum, cleared), key, { factor });
}

function takeOut(fraction, isWorthIt) {
  const factors = C.factorsOf(fraction.top);
  for (let i = 0; i < factors.length; i++) {
    const sum = factors[i];
    if (!isSum(sum) || hasFraction(sum)) continue;
    const common = commonFactorOf(sum);
    const minusSigns =
      sum.args.filter(C.looksNegative).length + (C.looksNegative(fraction.top) && !C.isOne(common) ? 0.5 : 0);
    const isMostlyNegative = 2 * minusSigns > sum.args.length;
    const factor = isMostlyNegative && !C.looksNegative(common) ? C.neg(common) : common;
    if (!isWorthIt(factor)) continue;
    const inverse = C.pow(factor, C.MINUS_ONE);
    const terms = sum.args.map((term) => C.mul(term, inverse));
    return explained(replaceSum(fraction, sum, terms, factor), 'derivative.tidy.commonFactor', { factor });
  }
  return undefined;
}

export const commonFactor = (fraction) => takeOut(fraction, (common) => !C.isOne(common));

/** A shared bracket comes out before multiplying out would hide it. */
export function commonBracket(fraction) {
  const hasBracket = (term) => C.factorsOf(term).some((factor) => isSum(C.baseOf(factor)));
  const couldShare = C.factorsOf(fraction.top).some((sum) => isSum(sum) && sum.args.every(hasBracket));
  return couldShare ? takeOut(fraction, hasBracket) : undefined;
}

export function cancel(fraction) {
  const { top, bottom } = fraction;
  if (C.isOne(bottom)) return undefined;
  const isAbove = (below) =>
    C.factorsOf(top).some(
      (factor) => C.equals(C.baseOf(factor), C.baseOf(below)) || (C.isNum(factor) && C.isNum(below)),
    );
  if (!C.factorsOf(bottom).some(isAbove)) return undefined;
  const reduced = asFraction(valueOf(fraction));
  if (C.equals(reduced.bottom, bottom)) return undefined;
  return explained(reduced, 'derivative.tidy.cancel', { factor: C.div(bottom, reduced.bottom) });
}

/** The one letter or function that a sum could be a polynomial in. */
function unknownOf(a) {
  if (a.kind === 'sym' || a.kind === 'fn') return a;
  return a.args.reduce((found, arg) => found ?? unknownOf(arg), undefined);
}

function splitShared(sum, below) {
  const base = C.baseOf(below);
  const unknown = unknownOf(base);
  const p = unknown && P.fromCanonical(sum, unknown);
  const q = p && P.fromCanonical(base, unknown);
  if (!p?.length || !q?.length) return undefined;
  const divisor = P.gcd(p, q);
  const isWhole = P.degree(divisor) === P.degree(q);
  if (P.degree(divisor) < 1 || !(isWhole || C.isInteger(C.exponentOf(below)))) return undefined;
  const shared = isWhole ? q : P.primitive(divisor);
  const factor = isWhole ? base : P.toCanonical(shared, unknown);
  const factored = (polynomial) => C.mul(factor, P.toCanonical(P.divide(polynomial, shared).quotient, unknown));
  return { factor, above: factored(p), below: C.pow(factored(q), C.exponentOf(below)) };
}

/** Factorises top and bottom just far enough to show a polynomial that divides both. */
export function revealSharedFactor({ top, bottom }) {
  if (C.isNum(bottom)) return undefined;
  const swap = (product, old, part) => C.mul(...C.factorsOf(product).map((each) => (each === old ? part : each)));
  for (const sum of C.factorsOf(top).filter(isSum)) {
    for (const below of C.factorsOf(bottom).filter((factor) => isSum(C.baseOf(factor)))) {
      const split = splitShared(sum, below);
      if (!split) continue;
      const parts = fractionOf(swap(top, sum, split.above), swap(bottom, below, split.below));
      return explained(parts, 'derivative.tidy.factorise', { factor: split.factor });
    }
  }
  return undefined;
}

/** x²/|x| is |x|. */
export function cancelAbsolute(fraction) {
  const size = C.factorsOf(fraction.bottom).find((factor) => C.isFn(factor, 'abs'));
  const isSquare = (factor) => C.equals(C.baseOf(factor), size.args[0]) && C.toNumber(C.exponentOf(factor)) >= 2;
  if (!size || !C.factorsOf(fraction.top).some(isSquare)) return undefined;
  const square = C.pow(size, C.TWO);
  const cancelled = fractionOf(C.mul(C.div(fraction.top, square), size), C.div(fraction.bottom, size));
  return explained(cancelled, 'derivative.tidy.identity', { from: square, over: size, to: size });
}
